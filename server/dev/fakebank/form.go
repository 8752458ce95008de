package fakebank

import (
	_ "embed"
	"html/template"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"porukam/server/api"
	"porukam/server/internal/httpapi"
	"porukam/server/internal/payment"
)

//go:embed form.html
var formSource string

var formTemplate = template.Must(template.New("form").Parse(formSource))

var testCards = []payment.Card{
	{Token: ApproveToken, Brand: api.CardBrandMir, Last4: "4417"},
	{Token: SecondApproveToken, Brand: api.CardBrandVisa, Last4: "4242"},
	{Token: DeclineToken, Brand: api.CardBrandMastercard, Last4: "0002"},
}

var textsByLanguage = map[api.Language]map[string]string{
	api.LanguageRu: {
		"badge": "Тестовая форма", "title": "Выберите карту", "note": "Деньги не списываются. Номер настоящей карты не нужен.",
		"approves": "Оплата проходит", "declines": "Оплата не проходит", "reject": "Проверить отказ в привязке",
		"linked": "Карта привязана", "rejected": "Карта не привязана", "return": "Можно вернуться в приложение.",
		"mir": "Мир", "visa": "Visa", "mastercard": "Mastercard",
	},
	api.LanguageEn: {
		"badge": "Test form", "title": "Choose a card", "note": "No money moves. You don’t need a real card number.",
		"approves": "Payments succeed", "declines": "Payments fail", "reject": "Try a refused link",
		"linked": "Card linked", "rejected": "Card not linked", "return": "You can return to the app.",
		"mir": "Mir", "visa": "Visa", "mastercard": "Mastercard",
	},
}

// RegisterRoutes adds the hosted form and the list of charges to the /dev group.
// Posting a test card's token to the form links that card; any other token rejects the session.
func (g *Gateway) RegisterRoutes(routes gin.IRouter, payments *payment.Service) {
	routes.GET("/bank/forms/:sessionRef", func(c *gin.Context) { renderForm(c, api.CardSessionStatusPending) })
	routes.POST("/bank/forms/:sessionRef", func(c *gin.Context) { submitForm(c, payments) })
	routes.GET("/bank/charges", g.respondWithCharges)
}

func submitForm(c *gin.Context, payments *payment.Service) {
	result := payment.LinkResult{Status: api.CardSessionStatusRejected}
	if index := slices.IndexFunc(testCards, func(card payment.Card) bool { return card.Token == c.PostForm("token") }); index >= 0 {
		result = payment.LinkResult{Status: api.CardSessionStatusLinked, Card: testCards[index]}
	}
	if err := payments.ApplyLinkResult(c.Request.Context(), c.Param("sessionRef"), result); err != nil {
		httpapi.AbortWithError(c, err)
		return
	}
	renderForm(c, result.Status)
}

func renderForm(c *gin.Context, status api.CardSessionStatus) {
	language := api.LanguageRu
	if c.Query("language") == string(api.LanguageEn) {
		language = api.LanguageEn
	}
	c.Render(http.StatusOK, render.HTML{Template: formTemplate, Data: gin.H{
		"Language": language, "Texts": textsByLanguage[language], "Status": string(status), "Cards": testCards, "DeclineToken": DeclineToken,
	}})
}

func (g *Gateway) respondWithCharges(c *gin.Context) {
	var query struct {
		OrderNumber int64 `form:"orderNumber" binding:"required"`
	}
	if c.BindQuery(&query) == nil {
		c.JSON(http.StatusOK, gin.H{"items": g.ListCharges(query.OrderNumber)})
	}
}
