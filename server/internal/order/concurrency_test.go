package order_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
)

// raceRoundCount stays below the limit of ten orders a minute.
const raceRoundCount = 6

func newAcceptRequest(passenger *testserver.Client, offer api.Offer) func() testserver.Response {
	return func() testserver.Response { return postOfferAction(passenger, offer, "accept") }
}

// cancelCurrentOrders prepares the next round of a race.
func cancelCurrentOrders(passengers ...*testserver.Client) {
	for _, passenger := range passengers {
		if order := testserver.Decode[*api.Order](passenger.Get("/orders/current")); order != nil {
			postCancel(passenger, *order, api.CancelReasonOther).RequireSuccess()
		}
	}
}

func TestConcurrentOrdersOfOnePassengerCreateOne(t *testing.T) {
	f := startFixture(t)
	create := func() testserver.Response {
		return f.passenger.Post("/orders", testserver.NewOrderRequest(offeredPrice))
	}

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict, http.StatusConflict}, sendConcurrently(create, create, create))
}

func TestPassengerAcceptingTwoOffersAtOnceGetsOne(t *testing.T) {
	f := startFixture(t)
	rival := f.CreateOnlineDriver()
	for range raceRoundCount {
		order := f.createOrder()
		first, second := f.driver.MakeOffer(order, 250), rival.MakeOffer(order, 260)

		statuses := sendConcurrently(newAcceptRequest(f.passenger, first), newAcceptRequest(f.passenger, second))

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
		assert.ElementsMatch(t, []api.OfferStatus{api.OfferStatusAccepted, api.OfferStatusWithdrawn}, listOfferStatuses(f.passenger, order))
		cancelCurrentOrders(f.passenger)
	}
}

func TestTwoPassengersAcceptingOneDriverLeaveOneSearching(t *testing.T) {
	f := startFixture(t)
	other := f.CreatePassenger()
	for range raceRoundCount {
		first, second := f.createOrder(), other.CreateOrder(testserver.NewOrderRequest(offeredPrice))

		statuses := sendConcurrently(newAcceptRequest(f.passenger, f.driver.MakeOffer(first, 250)), newAcceptRequest(other, f.driver.MakeOffer(second, 250)))

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
		assert.ElementsMatch(t, []api.OrderStatus{api.OrderStatusAccepted, api.OrderStatusSearching},
			[]api.OrderStatus{f.passenger.GetOrder(first.ID).Status, other.GetOrder(second.ID).Status})
		cancelCurrentOrders(f.passenger, other)
	}
}

func TestAcceptancesThatWithdrawEachOthersOffersDoNotDeadlock(t *testing.T) {
	f := startFixture(t)
	other, rival := f.CreatePassenger(), f.CreateOnlineDriver()
	for range raceRoundCount {
		first, second := f.createOrder(), other.CreateOrder(testserver.NewOrderRequest(offeredPrice))
		f.driver.MakeOffer(second, 250)
		rival.MakeOffer(first, 250)

		statuses := sendConcurrently(newAcceptRequest(f.passenger, f.driver.MakeOffer(first, 250)), newAcceptRequest(other, rival.MakeOffer(second, 250)))

		assert.Equal(t, []int{http.StatusOK, http.StatusOK}, statuses)
		cancelCurrentOrders(f.passenger, other)
	}
}

func TestOfferRacingACancellationLeavesNothingOpen(t *testing.T) {
	f := startFixture(t)
	for range raceRoundCount {
		order := f.createOrder()

		statuses := sendConcurrently(
			func() testserver.Response { return f.driver.TryOffer(order, 250) },
			func() testserver.Response { return postCancel(f.passenger, order, api.CancelReasonOther) })

		assert.Contains(t, []int{http.StatusCreated, http.StatusConflict}, statuses[0])
		assert.NotContains(t, listOfferStatuses(f.passenger, order), api.OfferStatusOpen)
		assert.Empty(t, listFeed(f.driver))
		requireConflict(f.driver.TryOffer(order, 250), api.ErrorCodeOrderNotSearching)
	}
}

func TestOfferAfterTheDeadlineIsRefusedBeforeTheJobRuns(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()
	f.Clock.Advance(5 * time.Minute)
	f.driver.GoOnline(testserver.Pickup)

	requireConflict(f.driver.TryOffer(order, 250), api.ErrorCodeOrderNotSearching)
	assert.Empty(t, listFeed(f.driver))
}

func TestOfferRacingARaiseIsRefusedOrWithdrawn(t *testing.T) {
	f := startFixture(t)
	for range raceRoundCount {
		order := f.createOrder()

		statuses := sendConcurrently(
			func() testserver.Response { return f.driver.TryOffer(order, offeredPrice) },
			func() testserver.Response { return f.raisePrice(order, 250) })

		require.Equal(t, http.StatusOK, statuses[1])
		if statuses[0] == http.StatusCreated {
			assert.Equal(t, []api.OfferStatus{api.OfferStatusWithdrawn}, listOfferStatuses(f.passenger, order))
		} else {
			assert.Equal(t, http.StatusConflict, statuses[0])
		}
		cancelCurrentOrders(f.passenger)
	}
}

func TestExpiryRacingAnAcceptanceTakesEffectOnlyIfTheAcceptanceFails(t *testing.T) {
	f := startFixture(t)
	expectedStatuses := map[int]api.OrderStatus{http.StatusOK: api.OrderStatusAccepted, http.StatusConflict: api.OrderStatusExpired}
	for range raceRoundCount {
		order := f.createOrder()
		f.advanceClockWithDrivers(5*time.Minute-time.Second, f.driver)

		statuses := sendConcurrently(
			newAcceptRequest(f.passenger, f.driver.MakeOffer(order, 250)),
			func() testserver.Response {
				return f.passenger.Post("/dev/clock/advance", map[string]int{"durationS": 1})
			})
		f.RunJobs()

		require.Equal(t, http.StatusOK, statuses[1])
		assert.Equal(t, expectedStatuses[statuses[0]], f.passenger.GetOrder(order.ID).Status)
		cancelCurrentOrders(f.passenger)
	}
}

func TestOfferRacingGoingOfflineLeavesNothingOpen(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()
	for range raceRoundCount {
		f.driver.GoOnline(testserver.Pickup)

		sendConcurrently(
			func() testserver.Response { return f.driver.TryOffer(order, 250) },
			func() testserver.Response { return f.driver.Put("/driver/presence", api.PresenceRequest{}) })

		assert.NotContains(t, listOfferStatuses(f.passenger, order), api.OfferStatusOpen)
	}
}

func TestTwoProcessesDispatchToALateDriverOnce(t *testing.T) {
	f := startFixture(t)
	peer := f.StartPeer().NewClient("")
	order := f.createOrder()
	f.CreateOnlineDriver()

	statuses := sendConcurrently(
		func() testserver.Response { return f.passenger.Post("/dev/clock/advance", struct{}{}) },
		func() testserver.Response { return peer.Post("/dev/clock/advance", struct{}{}) })

	require.Equal(t, []int{http.StatusOK, http.StatusOK}, statuses)
	actual := f.passenger.GetOrder(order.ID)
	assert.Equal(t, 2, actual.RecipientCount)
	assert.Equal(t, order.Version+1, actual.Version)
}
