package order_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
	"porukam/server/dev/testserver"
	"porukam/server/internal/event"
	"porukam/server/internal/model"
)

func TestBothPartiesReceiveEveryStatusInOrder(t *testing.T) {
	f := startFixture(t)
	order := f.assignOrder()
	sockets := []*testserver.Socket{f.passenger.OpenSocket(), f.driver.OpenSocket()}

	f.driver.AdvanceTrip(order, api.TripStatusCompleted)

	expectedStatuses := []api.OrderStatus{api.OrderStatusDriverArriving, api.OrderStatusDriverArrived, api.OrderStatusOnTrip, api.OrderStatusCompleted}
	for _, socket := range sockets {
		for index, expected := range expectedStatuses {
			actual := testserver.WaitForEvent[api.OrderStatusEvent](socket, event.OrderStatus)
			assert.Equal(t, expected, actual.Order.Status)
			assert.Equal(t, order.Version+index+1, actual.Version)
		}
	}
}

func TestStatusCannotBeSkippedOrRepeated(t *testing.T) {
	f := startFixture(t)
	order := f.driver.AdvanceTrip(f.assignOrder(), api.TripStatusDriverArriving)

	requireConflict(postStatus(f.driver, order, api.TripStatusOnTrip), api.ErrorCodeInvalidTransition)
	requireConflict(postStatus(f.driver, order, api.TripStatusDriverArriving), api.ErrorCodeInvalidTransition)
}

func TestStartAfterACancellationIsRefusedWithTheStatus(t *testing.T) {
	f := startFixture(t)
	order := f.driver.AdvanceTrip(f.assignOrder(), api.TripStatusDriverArrived)
	postCancel(f.passenger, order, api.CancelReasonPlansChanged).RequireSuccess()

	body := requireConflict(postStatus(f.driver, order, api.TripStatusOnTrip), api.ErrorCodeInvalidTransition)

	assert.EqualValues(t, api.OrderStatusCancelled, (*body.Params)["status"])
}

func TestCashRideIsPaidAndRateableAtCompletion(t *testing.T) {
	f := startFixture(t)

	order := f.CompleteRide(f.passenger, f.driver, testserver.NewOrderRequest(offeredPrice))

	assert.Equal(t, new(api.OrderPaymentStatusPaid), order.PaymentStatus)
	assert.WithinDuration(t, testserver.StartTime.Add(24*time.Hour), *order.RateableUntil, 0)
}

func TestRepeatedCompletionTakesEffectOnce(t *testing.T) {
	f := startFixture(t)
	order := f.StartRide(f.passenger, f.driver, testserver.NewOrderRequest(offeredPrice))
	request := apiclient.Request{
		Method: http.MethodPost, Path: testserver.GetOrderPath(order, "/status"),
		Body: api.StatusRequest{Status: api.TripStatusCompleted}, Header: apiclient.NewIdempotencyHeader("key"),
	}
	complete := func() testserver.Response { return f.driver.Send(request) }

	assert.Equal(t, []int{http.StatusOK, http.StatusOK}, sendConcurrently(complete, complete))
	assert.Equal(t, order.Version+1, f.passenger.GetOrder(order.ID).Version)
}

func TestSuspendedDriverWithAStalePositionFinishesTheTrip(t *testing.T) {
	f := startFixture(t)
	order := f.assignOrder()
	f.suspendDriver(f.driver)
	f.AdvanceClock(time.Hour)

	assert.Equal(t, api.OrderStatusCompleted, f.driver.AdvanceTrip(order, api.TripStatusCompleted).Status)
}

func TestCancellationRecordsWhoAndWhyAndNotifiesTheOtherParty(t *testing.T) {
	f := startFixture(t)
	order := f.assignOrder()

	postCancel(f.driver, order, api.CancelReasonCarProblem).RequireSuccess()

	cancelled := f.passenger.GetOrder(order.ID)
	assert.Equal(t, new(api.ActorDriver), cancelled.CancelledBy)
	assert.Equal(t, new(api.CancelReasonCarProblem), cancelled.CancelReason)
	assert.Contains(t, f.ListPushKinds(f.passenger), api.PushKindOrderCancelled)
	assert.NotContains(t, f.ListPushKinds(f.driver), api.PushKindOrderCancelled)
}

func TestCancellationNeedsNoBody(t *testing.T) {
	f := startFixture(t)

	cancelled := testserver.Decode[api.Order](f.passenger.Post(testserver.GetOrderPath(f.createOrder(), "/cancel"), nil))

	assert.Equal(t, api.OrderStatusCancelled, cancelled.Status)
}

func TestOnlyAnOperatorCancelsAStartedTrip(t *testing.T) {
	f := startFixture(t)
	order := f.StartRide(f.passenger, f.driver, testserver.NewOrderRequest(offeredPrice))

	requireConflict(postCancel(f.passenger, order, api.CancelReasonOther), api.ErrorCodeInvalidTransition)
	requireConflict(postCancel(f.driver, order, api.CancelReasonOther), api.ErrorCodeInvalidTransition)
	require.NoError(t, f.DB.Transact(t.Context(), func(tx *gorm.DB) error { return f.Orders.CloseOrder(tx, order.ID) }))

	assert.Equal(t, new(api.ActorOperator), f.driver.GetOrder(order.ID).CancelledBy)
}

func TestNoShowIsAllowedFiveMinutesAfterArrival(t *testing.T) {
	f := startFixture(t)
	order := f.assignOrder()
	requireConflict(postCancel(f.driver, order, api.CancelReasonPassengerNoShow), api.ErrorCodeNoShowTooEarly)
	order = f.driver.AdvanceTrip(order, api.TripStatusDriverArrived)

	f.Clock.Advance(5*time.Minute - time.Second)
	requireConflict(postCancel(f.driver, order, api.CancelReasonPassengerNoShow), api.ErrorCodeNoShowTooEarly)
	f.Clock.Advance(time.Second)

	assert.WithinDuration(t, f.Clock.Now(), *order.NoShowAllowedAt, 0)
	postCancel(f.passenger, order, api.CancelReasonPassengerNoShow).RequireFieldError("reason", api.FieldErrorCodeInvalid)
	postCancel(f.driver, order, api.CancelReasonPassengerNoShow).RequireSuccess()
}

func TestRideSendsItsPushNotifications(t *testing.T) {
	f := startFixture(t)

	f.CompleteRide(f.passenger, f.driver, testserver.NewOrderRequest(offeredPrice))

	assert.Equal(t, []api.PushKind{api.PushKindOfferReceived, api.PushKindDriverArrived}, f.ListPushKinds(f.passenger))
	assert.Equal(t, []api.PushKind{api.PushKindDriverApproved, api.PushKindOfferAccepted}, f.ListPushKinds(f.driver))
}

func TestTimelineRecordsEveryStep(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()
	f.advanceClockWithDrivers(time.Minute, f.driver)
	postOfferAction(f.passenger, f.driver.MakeOffer(order, 300), "decline").RequireSuccess()
	f.driver.MakeOffer(order, 220)
	order = testserver.Decode[api.Order](f.raisePrice(order, 250))
	f.passenger.AcceptOffer(f.driver.MakeOffer(order, 250))

	var actual []api.TimelineKind
	require.NoError(t, f.DB.WithContext(t.Context()).Model(&model.TimelineEntry{}).Order("id").Pluck("kind", &actual).Error)

	assert.Equal(t, []api.TimelineKind{
		api.TimelineKindCreated, api.TimelineKindRadiusWidened, api.TimelineKindOfferMade, api.TimelineKindOfferDeclined, api.TimelineKindOfferMade,
		api.TimelineKindPriceRaised, api.TimelineKindOfferWithdrawn, api.TimelineKindOfferMade, api.TimelineKindStatusChanged,
	}, actual)
}
