package payment_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/fakebank"
	"porukam/server/dev/testserver"
	"porukam/server/internal/app"
	"porukam/server/internal/event"
	"porukam/server/internal/job"
)

const price = 300

// ride is a completed card order.
type ride struct {
	server    *testserver.Server
	passenger *testserver.Client
	driver    *testserver.Client
	order     api.Order
}

// completeCardRide returns a ride that no job has charged yet.
func completeCardRide(t *testing.T, token string) ride {
	t.Helper()
	server := testserver.Start(t)
	passenger, driver := server.CreatePassenger(), server.CreateApprovedDriver()
	passenger.LinkCard(token)
	return ride{server, passenger, driver, server.CompleteRide(passenger, driver, testserver.NewCardOrderRequest(price))}
}

func (r ride) getOrder() api.Order {
	return r.passenger.GetOrder(r.order.ID)
}

func (r ride) listCharges() []fakebank.Charge {
	return r.server.Bank.ListCharges(r.order.Number)
}

func removeProvider(options *app.Options) {
	options.Payments = nil
}

func TestCompletionLeavesTheChargeToAJob(t *testing.T) {
	t.Parallel()
	ride := completeCardRide(t, fakebank.ApproveToken)

	assert.Equal(t, api.OrderPaymentStatusPending, *ride.order.PaymentStatus)
	assert.Empty(t, ride.listCharges())
}

func TestCardIsChargedTheFinalPriceOnce(t *testing.T) {
	t.Parallel()
	ride := completeCardRide(t, fakebank.ApproveToken)

	ride.server.RunJobs()
	ride.server.AdvanceClock(time.Hour)

	assert.Equal(t, []fakebank.Charge{{OrderNumber: ride.order.Number, Amount: price, Token: fakebank.ApproveToken}}, ride.listCharges())
	actual := ride.getOrder()
	assert.Equal(t, api.OrderPaymentStatusPaid, *actual.PaymentStatus)
	assert.Equal(t, api.PaymentStatusPaid, actual.Payment.Status)
	assert.Equal(t, "4417", actual.Payment.CardLast4)
}

func TestPassengerLearnsTheResultLive(t *testing.T) {
	t.Parallel()
	ride := completeCardRide(t, fakebank.ApproveToken)
	socket := ride.passenger.OpenSocket()

	ride.server.RunJobs()

	testserver.WaitUntil(t, "order:status shows the order as paid", func() bool {
		return *testserver.WaitForEvent[api.OrderStatusEvent](socket, event.OrderStatus).Order.PaymentStatus == api.OrderPaymentStatusPaid
	})
}

func TestCardIsChargedOnlyTheAmountDue(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	invitee := server.CreateInvitee(server.CreatePassenger())
	invitee.LinkCard(fakebank.ApproveToken)
	order := server.CompleteRide(invitee, server.CreateApprovedDriver(), testserver.NewCardOrderRequest(300))

	server.RunJobs()

	assert.Equal(t, []fakebank.Charge{{OrderNumber: order.Number, Amount: 250, Token: fakebank.ApproveToken}}, server.Bank.ListCharges(order.Number))
}

func TestNothingIsChargedWhenTheDiscountCoversTheFare(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	require.NoError(t, server.DB.WithContext(t.Context()).Exec("UPDATE cities SET min_fare = 40").Error)
	invitee := server.CreateInvitee(server.CreatePassenger())
	invitee.LinkCard(fakebank.ApproveToken)
	order := server.CompleteRide(invitee, server.CreateApprovedDriver(), testserver.NewCardOrderRequest(40))

	server.RunJobs()

	assert.Equal(t, api.OrderPaymentStatusPaid, *invitee.GetOrder(order.ID).PaymentStatus)
	assert.Empty(t, server.Bank.ListCharges(order.Number))
}

func TestCardThatIsTheDefaultAtCompletionIsCharged(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger, driver := server.CreatePassenger(), server.CreateApprovedDriver()
	passenger.LinkCard(fakebank.DeclineToken)
	order := server.StartRide(passenger, driver, testserver.NewCardOrderRequest(price))
	setDefaultCard(passenger, passenger.LinkCard(fakebank.ApproveToken)).RequireSuccess()

	driver.AdvanceTrip(order, api.TripStatusCompleted)
	server.RunJobs()

	assert.Equal(t, api.OrderPaymentStatusPaid, *passenger.GetOrder(order.ID).PaymentStatus)
}

func TestTwoProcessesChargeOnce(t *testing.T) {
	t.Parallel()
	ride := completeCardRide(t, fakebank.ApproveToken)
	peer := ride.server.StartPeer(func(options *app.Options) { options.Payments = ride.server.Bank })

	var runs sync.WaitGroup
	for _, server := range []*testserver.Server{ride.server, peer, ride.server, peer} {
		runs.Go(func() { assert.NoError(t, job.RunOnce(t.Context(), server.Payments.ListJobs())) })
	}
	runs.Wait()

	assert.Len(t, ride.listCharges(), 1)
	assert.Equal(t, price, ride.driver.GetStatistics().OwedAmount)
}

func TestPendingPaymentBlocksOrdering(t *testing.T) {
	t.Parallel()
	ride := completeCardRide(t, fakebank.ApproveToken)

	ride.passenger.Post("/orders", testserver.NewOrderRequest(price)).RequireError(http.StatusConflict, api.ErrorCodePaymentPending)
}

func TestPendingPaymentCannotBePaidAgain(t *testing.T) {
	t.Parallel()
	ride := completeCardRide(t, fakebank.ApproveToken)

	for _, request := range []api.PaymentRequest{payByCard, payInCash} {
		ride.passenger.PayOrder(ride.order, request).RequireError(http.StatusConflict, api.ErrorCodePaymentPending)
	}
}

func TestCardOrderBecomesDueWhenTheProviderHasBeenRemoved(t *testing.T) {
	t.Parallel()
	ride := completeCardRide(t, fakebank.ApproveToken)

	ride.server.StartPeer(removeProvider).RunJobs()

	assert.Equal(t, api.OrderPaymentStatusDue, *ride.getOrder().PaymentStatus)
}
