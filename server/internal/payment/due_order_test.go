package payment_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
	"porukam/server/dev/fakebank"
	"porukam/server/dev/testserver"
)

var (
	payByCard = api.PaymentRequest{PaymentMethod: api.PaymentMethodCard}
	payInCash = api.PaymentRequest{PaymentMethod: api.PaymentMethodCash}
)

func completeDeclinedRide(t *testing.T) ride {
	t.Helper()
	ride := completeCardRide(t, fakebank.DeclineToken)
	ride.server.RunJobs()
	return ride
}

// linkApprovedCard returns the request that pays with the new card.
func (r ride) linkApprovedCard() api.PaymentRequest {
	return api.PaymentRequest{PaymentMethod: api.PaymentMethodCard, CardID: new(r.passenger.LinkCard(fakebank.ApproveToken).ID)}
}

func (r ride) reportNonPayment(driver *testserver.Client) testserver.Response {
	return driver.Post(testserver.GetOrderPath(r.order, "/non-payment-report"), nil)
}

func TestDeclinedChargeMakesTheOrderDue(t *testing.T) {
	t.Parallel()
	ride := completeDeclinedRide(t)

	actual := testserver.Decode[api.Order](ride.passenger.Get("/orders/unpaid"))

	assert.Equal(t, api.OrderPaymentStatusDue, *actual.PaymentStatus)
	assert.Equal(t, api.PaymentFailureInsufficientFunds, *actual.Payment.Failure)
}

func TestPassengerIsToldOfTheDecline(t *testing.T) {
	t.Parallel()
	ride := completeDeclinedRide(t)

	assert.Contains(t, ride.server.ListPushKinds(ride.passenger), api.PushKindPaymentDue)
}

func TestDuePaymentBlocksOrdering(t *testing.T) {
	t.Parallel()
	ride := completeDeclinedRide(t)

	ride.passenger.Post("/orders", testserver.NewOrderRequest(price)).RequireError(http.StatusConflict, api.ErrorCodePaymentDue)
}

func TestPayingWithAnotherCardUnblocksOrdering(t *testing.T) {
	t.Parallel()
	ride := completeDeclinedRide(t)

	ride.passenger.PayOrder(ride.order, ride.linkApprovedCard()).RequireSuccess()
	ride.server.RunJobs()

	assert.Len(t, ride.listCharges(), 1)
	assert.Equal(t, http.StatusNoContent, ride.passenger.Get("/orders/unpaid").Status)
	ride.passenger.CreateOrder(testserver.NewOrderRequest(price))
}

func TestSecondDeclineLeavesTheOrderDue(t *testing.T) {
	t.Parallel()
	ride := completeDeclinedRide(t)

	started := testserver.Decode[api.Order](ride.passenger.PayOrder(ride.order, payByCard))
	ride.server.RunJobs()

	assert.Equal(t, api.OrderPaymentStatusPending, *started.PaymentStatus)
	assert.Equal(t, api.OrderPaymentStatusDue, *ride.getOrder().PaymentStatus)
}

func TestSwitchingToCashUnblocksOrdering(t *testing.T) {
	t.Parallel()
	ride := completeDeclinedRide(t)

	actual := testserver.Decode[api.Order](ride.passenger.PayOrder(ride.order, payInCash))

	assert.Equal(t, api.PaymentMethodCash, actual.PaymentMethod)
	assert.True(t, actual.IsSwitchedToCash)
	ride.passenger.CreateOrder(testserver.NewOrderRequest(price))
}

func TestDriverIsToldOfTheSwitchToCash(t *testing.T) {
	t.Parallel()
	ride := completeDeclinedRide(t)

	ride.passenger.PayOrder(ride.order, payInCash).RequireSuccess()

	assert.Contains(t, ride.server.ListPushKinds(ride.driver), api.PushKindSwitchedToCash)
}

func TestRepeatedPayRequestChargesOnce(t *testing.T) {
	t.Parallel()
	ride := completeDeclinedRide(t)
	request := apiclient.Request{
		Method: http.MethodPost, Path: testserver.GetOrderPath(ride.order, "/payment"),
		Body: ride.linkApprovedCard(), Header: apiclient.NewIdempotencyHeader("pay"),
	}

	for range 2 {
		ride.passenger.Send(request).RequireSuccess()
		ride.server.RunJobs()
	}

	assert.Len(t, ride.listCharges(), 1)
}

func TestOnlyOneOfConcurrentPayRequestsSucceeds(t *testing.T) {
	t.Parallel()
	ride := completeDeclinedRide(t)
	payWithNewCard := ride.linkApprovedCard()

	statuses := make([]int, 3)
	var requests sync.WaitGroup
	for index, request := range []api.PaymentRequest{payWithNewCard, payInCash, payWithNewCard} {
		requests.Go(func() { statuses[index] = ride.passenger.PayOrder(ride.order, request).Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict}, statuses)
}

func TestPaidOrderCannotBePaidAgain(t *testing.T) {
	t.Parallel()
	ride := completeCardRide(t, fakebank.ApproveToken)
	ride.server.RunJobs()

	ride.passenger.PayOrder(ride.order, payByCard).RequireError(http.StatusConflict, api.ErrorCodePaymentNotDue)
}

func TestAnotherUsersCardCannotPay(t *testing.T) {
	t.Parallel()
	ride := completeDeclinedRide(t)
	card := ride.server.CreatePassenger().LinkCard(fakebank.ApproveToken)

	response := ride.passenger.PayOrder(ride.order, api.PaymentRequest{PaymentMethod: api.PaymentMethodCard, CardID: &card.ID})

	response.RequireFieldError("cardId", api.FieldErrorCodeCardRequired)
}

func TestOtherUsersCannotPayOrReportTheOrder(t *testing.T) {
	t.Parallel()
	ride := completeDeclinedRide(t)

	ride.server.CreatePassenger().PayOrder(ride.order, payInCash).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	ride.reportNonPayment(ride.server.CreateApprovedDriver()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRepeatedNonPaymentReportMailsTheOperatorsOnce(t *testing.T) {
	t.Parallel()
	ride := completeDeclinedRide(t)
	ride.passenger.PayOrder(ride.order, payInCash).RequireSuccess()

	for range 2 {
		require.True(t, testserver.Decode[api.Order](ride.reportNonPayment(ride.driver)).IsNonPaymentReported)
	}

	assert.Equal(t, 1, ride.server.CountMails(fmt.Sprintf("Водитель не получил оплату: заказ № %d", ride.order.Number)))
}

func TestNonPaymentCannotBeReportedBeforeTheSwitchToCash(t *testing.T) {
	t.Parallel()
	ride := completeDeclinedRide(t)

	ride.reportNonPayment(ride.driver).RequireError(http.StatusConflict, api.ErrorCodeReportUnavailable)
}
