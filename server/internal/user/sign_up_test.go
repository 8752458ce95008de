package user_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"porukam/server/api"
	"porukam/server/dev/testserver"
)

func newSignUpRequest(name string) api.SignUpRequest {
	return api.SignUpRequest{Name: name, Role: api.RolePassenger, CityID: testserver.CityID}
}

func TestSignUpCreatesTheUserOfTheSession(t *testing.T) {
	t.Parallel()
	guest := testserver.Start(t).SignIn("+79000000001")

	guest.Post("/me", newSignUpRequest("Ольга")).RequireSuccess()

	actual := testserver.Decode[api.User](guest.Get("/me"))
	assert.Equal(t, "+79000000001", actual.Phone)
	assert.Equal(t, "Ольга", actual.Name)
	assert.Equal(t, api.LanguageRu, actual.Language)
}

func TestGuestMustSignUpFirst(t *testing.T) {
	t.Parallel()
	guest := testserver.Start(t).SignIn(testserver.NewPhone())

	guest.Get("/me").RequireError(http.StatusForbidden, api.ErrorCodeSignUpRequired)
	guest.Get("/places/saved").RequireError(http.StatusForbidden, api.ErrorCodeSignUpRequired)
}

func TestSecondSignUpIsRefused(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()

	passenger.Post("/me", newSignUpRequest("Анна")).RequireError(http.StatusConflict, api.ErrorCodeAlreadySignedUp)
}

func TestSignUpStoresTheNameOnOneLine(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).SignUp(newSignUpRequest("  Анна\n\u00a0Мария "))

	assert.Equal(t, "Анна Мария", passenger.User.Name)
}

func TestSignUpRefusesABlankName(t *testing.T) {
	t.Parallel()
	guest := testserver.Start(t).SignIn(testserver.NewPhone())

	guest.Post("/me", newSignUpRequest(" \u200b ")).RequireFieldError("name", api.FieldErrorCodeRequired)
}

func TestSignUpRefusesAnUnknownCity(t *testing.T) {
	t.Parallel()
	guest := testserver.Start(t).SignIn(testserver.NewPhone())

	request := api.SignUpRequest{Name: "Ольга", Role: api.RolePassenger, CityID: "moscow"}
	guest.Post("/me", request).RequireFieldError("cityId", api.FieldErrorCodeUnknownCity)
}
