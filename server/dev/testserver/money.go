package testserver

import (
	"net/http"
	"net/url"
	"strings"

	"github.com/stretchr/testify/require"

	"porukam/server/api"
)

// NewCardOrderRequest returns NewOrderRequest with payment by card.
func NewCardOrderRequest(price int) api.OrderRequest {
	request := NewOrderRequest(price)
	request.PaymentMethod = api.PaymentMethodCard
	return request
}

// CreateCardSession starts linking a card.
func (c *Client) CreateCardSession() api.CardSession {
	c.t.Helper()
	return Decode[api.CardSession](c.Post("/card-sessions", nil))
}

// GetCardSessionStatus polls a card session, as the app does.
func (c *Client) GetCardSessionStatus(session api.CardSession) api.CardSessionStatus {
	c.t.Helper()
	return Decode[api.CardSession](c.Get("/card-sessions/" + session.ID.String())).Status
}

// SubmitCardForm chooses the test card with one of the fakebank tokens in the hosted form.
func (c *Client) SubmitCardForm(session api.CardSession, token string) {
	c.t.Helper()
	response, err := c.API.HTTP.PostForm(session.FormURL, url.Values{"token": {token}})
	require.NoError(c.t, err)
	defer response.Body.Close()
	require.Equal(c.t, http.StatusOK, response.StatusCode)
}

// LinkCard links the test card with one of the fakebank tokens and returns the user's newest card.
func (c *Client) LinkCard(token string) api.PaymentCard {
	c.t.Helper()
	c.SubmitCardForm(c.CreateCardSession(), token)
	cards := c.ListCards()
	require.NotEmpty(c.t, cards)
	return cards[len(cards)-1]
}

// ListCards returns the user's cards, oldest first.
func (c *Client) ListCards() []api.PaymentCard {
	c.t.Helper()
	return Decode[api.PaymentCardList](c.Get("/cards")).Items
}

// PayOrder asks to pay a due order.
func (c *Client) PayOrder(order api.Order, request api.PaymentRequest) Response {
	c.t.Helper()
	return c.Post(GetOrderPath(order, "/payment"), request)
}

// RateOrder asks to rate an order.
func (c *Client) RateOrder(order api.Order, request api.RatingRequest) Response {
	c.t.Helper()
	return c.Post(GetOrderPath(order, "/rating"), request)
}

// GetReferrals returns the user's code, credit and invitees.
func (c *Client) GetReferrals() api.Referrals {
	c.t.Helper()
	return Decode[api.Referrals](c.Get("/referrals"))
}

// GetStatistics returns a driver's statistics.
func (c *Client) GetStatistics() api.DriverStatistics {
	c.t.Helper()
	return Decode[api.DriverStatistics](c.Get("/driver/statistics"))
}

// NewInviteeRequest returns the sign-up of a passenger who enters referralCode.
func NewInviteeRequest(referralCode string) api.SignUpRequest {
	return api.SignUpRequest{Name: "Денис", Role: api.RolePassenger, CityID: CityID, ReferralCode: &referralCode}
}

// CreateInvitee returns the client of a new passenger who signed up with the inviter's code.
func (s *Server) CreateInvitee(inviter *Client) *Client {
	s.T.Helper()
	return s.SignUp(NewInviteeRequest(inviter.GetReferrals().Code))
}

// ListPushKinds returns the kinds of the notifications that a user was sent, oldest first.
func (s *Server) ListPushKinds(user *Client) []api.PushKind {
	var kinds []api.PushKind
	for _, push := range s.Push.ListMessages() {
		if push.UserID == user.User.ID {
			kinds = append(kinds, push.Data.Kind)
		}
	}
	return kinds
}

// CountMails delivers the queued mail and counts the messages whose subject starts with subjectPrefix.
func (s *Server) CountMails(subjectPrefix string) int {
	s.T.Helper()
	s.RunJobs()
	mailCount := 0
	for _, mail := range s.Mail.ListMessages() {
		if strings.HasPrefix(mail.Subject, subjectPrefix) {
			mailCount++
		}
	}
	return mailCount
}
