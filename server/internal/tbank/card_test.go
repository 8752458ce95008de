package tbank_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/tbankmock"
	"porukam/server/internal/payment"
	"porukam/server/internal/tbank"
)

// linkCard links a card through the adapter alone.
func linkCard(t *testing.T, bank *tbankmock.Bank, gateway *tbank.Gateway, card tbankmock.Card) payment.Card {
	t.Helper()
	userID := uuid.New()
	form, err := gateway.CreateCardSession(t.Context(), userID, api.LanguageRu)
	require.NoError(t, err)
	bank.SubmitForm(form.URL, card)
	result, err := gateway.GetLinkResult(t.Context(), userID, form.SessionRef)
	require.NoError(t, err)
	require.Equal(t, api.CardSessionStatusLinked, result.Status)
	return result.Card
}

func TestBrandComesFromTheMaskedNumber(t *testing.T) {
	t.Parallel()
	bank := tbankmock.Start(t)
	gateway := newGateway(t, bank.GetConfig())

	for prefix, expected := range map[string]api.CardBrand{
		"220070": api.CardBrandMir, "430000": api.CardBrandVisa, "553691": api.CardBrandMastercard,
		"222100": api.CardBrandMastercard, "623000": api.CardBrandUnionpay, "371449": api.CardBrandOther,
	} {
		actual := linkCard(t, bank, gateway, tbankmock.Card{MaskedNumber: prefix + "******0777"})
		assert.Equal(t, expected, actual.Brand, prefix)
		assert.Equal(t, "0777", actual.Last4)
	}
}

func TestRemovingWhatIsAlreadyGoneSucceeds(t *testing.T) {
	t.Parallel()
	bank := tbankmock.Start(t)
	gateway := newGateway(t, bank.GetConfig())
	card := linkCard(t, bank, gateway, tbankmock.ApprovedCard)
	require.NoError(t, gateway.RemoveCard(t.Context(), card.Token))

	assert.NoError(t, gateway.RemoveCard(t.Context(), card.Token))
	assert.NoError(t, gateway.RemoveCustomer(t.Context(), uuid.New()))
}

func TestRepeatedLinkWebhookStoresOneCard(t *testing.T) {
	t.Parallel()
	f := start(t)
	notification := f.bank.SubmitForm(f.passenger.CreateCardSession().FormURL, tbankmock.ApprovedCard)

	f.notify(notification)
	f.notify(notification)

	cards := f.passenger.ListCards()
	require.Len(t, cards, 1)
	assert.Equal(t, "4417", cards[0].Last4)
}

func TestLateLinkWebhookDoesNotRestoreARemovedCard(t *testing.T) {
	t.Parallel()
	f := start(t)
	notification := f.bank.SubmitForm(f.passenger.CreateCardSession().FormURL, tbankmock.ApprovedCard)
	f.notify(notification)
	f.passenger.Delete("/cards/" + f.passenger.ListCards()[0].ID.String()).RequireSuccess()

	f.notify(notification)

	assert.Empty(t, f.passenger.ListCards())
}

func TestExistingCustomerLinksASecondCard(t *testing.T) {
	t.Parallel()
	f := start(t)

	f.bank.LinkCard(f.passenger, tbankmock.ApprovedCard)
	f.bank.LinkCard(f.passenger, slowCard)

	assert.Len(t, f.passenger.ListCards(), 2)
}

func TestRejectedFormRejectsTheSession(t *testing.T) {
	t.Parallel()
	f := start(t)
	polled, notified := f.passenger.CreateCardSession(), f.passenger.CreateCardSession()

	f.bank.RejectForm(polled.FormURL)
	f.notify(f.bank.RejectForm(notified.FormURL))

	assert.Equal(t, api.CardSessionStatusRejected, f.passenger.GetCardSessionStatus(polled))
	assert.Equal(t, api.CardSessionStatusRejected, f.passenger.GetCardSessionStatus(notified))
	assert.Len(t, f.bank.ListRequests("GetAddCardState"), 1)
}

func TestSessionStaysPendingWhileTheBankFails(t *testing.T) {
	t.Parallel()
	f := start(t)
	session := f.passenger.CreateCardSession()
	f.bank.FailNext("GetAddCardState", tbankmock.BeforeExecution)

	assert.Equal(t, api.CardSessionStatusPending, f.passenger.GetCardSessionStatus(session))
}

func TestFailingBankOpensNoForm(t *testing.T) {
	t.Parallel()
	f := start(t)
	f.bank.FailNext("AddCard", tbankmock.BeforeExecution)

	f.passenger.Post("/card-sessions", nil).RequireError(http.StatusServiceUnavailable, api.ErrorCodeProviderUnavailable)
}

func TestCardRemovalIsRetriedUntilItSucceeds(t *testing.T) {
	t.Parallel()
	f := start(t)
	f.bank.LinkCard(f.passenger, tbankmock.ApprovedCard)
	f.passenger.Delete("/cards/" + f.passenger.ListCards()[0].ID.String()).RequireSuccess()
	for range 25 {
		f.bank.FailNext("RemoveCard", tbankmock.BeforeExecution)
		f.runFailingJobs(retryDelay)
	}

	f.server.AdvanceClock(retryDelay)

	assert.Zero(t, f.bank.CountActiveCards())
}

func TestAccountDeletionRemovesTheCardsAndTheCustomer(t *testing.T) {
	t.Parallel()
	f := start(t)
	f.bank.LinkCard(f.passenger, tbankmock.ApprovedCard)

	f.passenger.Delete("/me").RequireSuccess()
	f.server.RunJobs()

	assert.Len(t, f.bank.ListRequests("RemoveCard"), 1)
	assert.False(t, f.bank.HasCustomer(f.passenger.User.ID))
}

func TestCardLinkedAfterAccountDeletionIsRemoved(t *testing.T) {
	t.Parallel()
	f := start(t)
	session := f.passenger.CreateCardSession()
	f.passenger.Delete("/me").RequireSuccess()
	f.server.RunJobs()

	f.notify(f.bank.SubmitForm(session.FormURL, tbankmock.ApprovedCard))
	f.server.RunJobs()

	assert.Zero(t, f.bank.CountActiveCards())
}
