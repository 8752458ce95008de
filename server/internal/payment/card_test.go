package payment_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/fakebank"
	"porukam/server/dev/testserver"
	"porukam/server/internal/event"
	"porukam/server/internal/model"
)

func setDefaultCard(user *testserver.Client, card api.PaymentCard) testserver.Response {
	return user.Post("/cards/"+card.ID.String()+"/default", nil)
}

func removeCard(user *testserver.Client, card api.PaymentCard) testserver.Response {
	return user.Delete("/cards/" + card.ID.String())
}

func listDefaultFlags(user *testserver.Client) []bool {
	var flags []bool
	for _, card := range user.ListCards() {
		flags = append(flags, card.IsDefault)
	}
	return flags
}

func TestSubmittingTheFormLinksTheCard(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	socket := passenger.OpenSocket()
	session := passenger.CreateCardSession()
	require.Equal(t, api.CardSessionStatusPending, passenger.GetCardSessionStatus(session))

	passenger.SubmitCardForm(session, fakebank.ApproveToken)

	assert.Equal(t, api.AccountResourceCards, testserver.WaitForEvent[api.AccountChangedEvent](socket, event.AccountChanged).Resource)
	assert.Equal(t, api.CardSessionStatusLinked, passenger.GetCardSessionStatus(session))
	cards := passenger.ListCards()
	require.Len(t, cards, 1)
	assert.Equal(t, api.PaymentCard{ID: cards[0].ID, Brand: api.CardBrandMir, Last4: "4417", IsDefault: true}, cards[0])
}

func TestRejectedSessionLinksNoCard(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	session := passenger.CreateCardSession()

	passenger.SubmitCardForm(session, "")

	assert.Equal(t, api.CardSessionStatusRejected, passenger.GetCardSessionStatus(session))
	assert.Empty(t, passenger.ListCards())
}

func TestSameCardIsStoredOnce(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()

	passenger.LinkCard(fakebank.ApproveToken)
	passenger.LinkCard(fakebank.ApproveToken)

	assert.Len(t, passenger.ListCards(), 1)
}

func TestDefaultMovesToTheChosenCard(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	passenger.LinkCard(fakebank.ApproveToken)
	second := passenger.LinkCard(fakebank.SecondApproveToken)
	require.Equal(t, []bool{true, false}, listDefaultFlags(passenger))

	setDefaultCard(passenger, second).RequireSuccess()

	assert.Equal(t, []bool{false, true}, listDefaultFlags(passenger))
}

func TestNewestCardReplacesARemovedDefault(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	first := passenger.LinkCard(fakebank.ApproveToken)
	passenger.LinkCard(fakebank.DeclineToken)
	passenger.LinkCard(fakebank.SecondApproveToken)

	removeCard(passenger, first).RequireSuccess()

	assert.Equal(t, []bool{false, true}, listDefaultFlags(passenger))
}

func TestRemovedCardIsRemovedAtTheProviderOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger := server.CreatePassenger()

	removeCard(passenger, passenger.LinkCard(fakebank.ApproveToken)).RequireSuccess()
	server.RunJobs()
	server.AdvanceClock(time.Hour)

	assert.Equal(t, []string{fakebank.ApproveToken}, server.Bank.ListRemovedTokens())
}

func TestLinkingACardAgainCancelsItsQueuedRemoval(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger := server.CreatePassenger()
	removeCard(passenger, passenger.LinkCard(fakebank.ApproveToken)).RequireSuccess()

	passenger.LinkCard(fakebank.ApproveToken)
	server.RunJobs()

	assert.Empty(t, server.Bank.ListRemovedTokens())
}

func TestActiveCardOrderProtectsOnlyTheDefaultCard(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	defaultCard, otherCard := passenger.LinkCard(fakebank.ApproveToken), passenger.LinkCard(fakebank.SecondApproveToken)
	passenger.CreateOrder(testserver.NewCardOrderRequest(price))

	removeCard(passenger, defaultCard).RequireError(http.StatusConflict, api.ErrorCodeCardInUse)
	removeCard(passenger, otherCard).RequireSuccess()
}

func TestActiveCashOrderProtectsNoCard(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	card := passenger.LinkCard(fakebank.ApproveToken)
	passenger.CreateOrder(testserver.NewOrderRequest(price))

	removeCard(passenger, card).RequireSuccess()
}

func TestPendingPaymentBlocksCardRemoval(t *testing.T) {
	t.Parallel()
	ride := completeCardRide(t, fakebank.ApproveToken)

	removeCard(ride.passenger, ride.passenger.ListCards()[0]).RequireError(http.StatusConflict, api.ErrorCodePaymentPending)
}

func TestAnotherUsersCardAndSessionAreNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner, other := server.CreatePassenger(), server.CreatePassenger()
	card := owner.LinkCard(fakebank.ApproveToken)

	removeCard(other, card).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	setDefaultCard(other, card).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	other.Get("/card-sessions/"+owner.CreateCardSession().ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func createPassengerWithCards(server *testserver.Server, cardCount int) *testserver.Client {
	passenger := server.CreatePassenger()
	for index := range cardCount {
		card := model.PaymentCard{ID: model.NewID(), UserID: passenger.User.ID, Token: fmt.Sprint(index), Brand: api.CardBrandMir}
		require.NoError(server.T, server.DB.WithContext(server.T.Context()).Create(&card).Error)
	}
	return passenger
}

// openFormBeyondTheLimit returns a form that a passenger opened before linking ApproveToken as the fifth card.
func openFormBeyondTheLimit(server *testserver.Server) (*testserver.Client, api.CardSession) {
	passenger := createPassengerWithCards(server, 4)
	session := passenger.CreateCardSession()
	passenger.LinkCard(fakebank.ApproveToken)
	return passenger, session
}

func TestFormForASixthCardIsRefused(t *testing.T) {
	t.Parallel()
	passenger := createPassengerWithCards(testserver.Start(t), 5)

	passenger.Post("/card-sessions", nil).RequireError(http.StatusConflict, api.ErrorCodeCardLimitReached)
}

func TestSixthCardFromAnOpenFormIsRejected(t *testing.T) {
	t.Parallel()
	passenger, session := openFormBeyondTheLimit(testserver.Start(t))

	passenger.SubmitCardForm(session, fakebank.SecondApproveToken)

	assert.Equal(t, api.CardSessionStatusLimitReached, passenger.GetCardSessionStatus(session))
	assert.Len(t, passenger.ListCards(), 5)
}

func TestRejectedSixthCardIsRemovedAtTheProvider(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger, session := openFormBeyondTheLimit(server)

	passenger.SubmitCardForm(session, fakebank.SecondApproveToken)
	server.RunJobs()

	assert.Equal(t, []string{fakebank.SecondApproveToken}, server.Bank.ListRemovedTokens())
}

func TestRepeatedResultDoesNotLinkARejectedSixthCard(t *testing.T) {
	t.Parallel()
	passenger, session := openFormBeyondTheLimit(testserver.Start(t))
	passenger.SubmitCardForm(session, fakebank.SecondApproveToken)
	removeCard(passenger, passenger.ListCards()[0]).RequireSuccess()

	passenger.SubmitCardForm(session, fakebank.SecondApproveToken)

	assert.Len(t, passenger.ListCards(), 4)
}

func TestStoredCardIsNotCountedAsASixth(t *testing.T) {
	t.Parallel()
	passenger, session := openFormBeyondTheLimit(testserver.Start(t))

	passenger.SubmitCardForm(session, fakebank.ApproveToken)

	assert.Equal(t, api.CardSessionStatusLinked, passenger.GetCardSessionStatus(session))
}

func TestOldCardSessionIsDeleted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger := server.CreatePassenger()
	session := passenger.CreateCardSession()

	server.AdvanceClock(41 * 24 * time.Hour)

	passenger.Get("/card-sessions/"+session.ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestServiceWithoutAProviderIsCashOnly(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t, removeProvider).CreatePassenger()

	assert.False(t, testserver.Decode[api.ServiceConfig](passenger.Get("/config")).CardsEnabled)
	passenger.Post("/card-sessions", nil).RequireError(http.StatusConflict, api.ErrorCodeCardsUnavailable)
}
