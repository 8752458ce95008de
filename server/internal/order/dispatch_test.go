package order_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/event"
)

func TestRadiusIncludes3000MetresAndExcludes3001(t *testing.T) {
	f := startFixture(t)
	inside, outside := f.createDriverAt(3000), f.createDriverAt(3001)
	insideSocket, outsideSocket := inside.OpenSocket(), outside.OpenSocket()

	order := f.createOrder()

	item := testserver.WaitForEvent[api.FeedItem](insideSocket, event.OrderNew)
	assert.Equal(t, order.ID, item.ID)
	assert.Equal(t, 3000, item.DistanceToPickupM)
	assert.Equal(t, []api.FeedItem{item}, listFeed(inside))
	assert.Empty(t, f.TakeEventNames(outsideSocket))
	assert.Empty(t, listFeed(outside))
}

func TestFeedItemHasTheDrivingTimeAndTheCounterofferLimits(t *testing.T) {
	f := startFixture(t)
	driver := f.createDriverAt(2000)
	route := testserver.Decode[api.Quote](f.passenger.Post("/quotes", api.QuoteRequest{Pickup: getPlaceAt(2000), Dropoff: testserver.Pickup}))

	f.createOrder()

	item := listFeed(driver)[0]
	assert.Equal(t, (route.DurationS+59)/60, item.EtaMin)
	assert.Equal(t, []int{201, 600}, []int{item.MinCounterPrice, item.MaxCounterPrice})
}

func TestRecipientCanFetchTheRoute(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()

	route := testserver.Decode[api.Route](f.driver.Get("/driver/orders/" + order.ID.String() + "/route"))

	assert.Equal(t, order.Polyline, route.Polyline)
}

func TestIneligibleDriverReceivesNothing(t *testing.T) {
	t.Parallel()
	preparations := map[string]func(fixture){
		"offline":   func(f fixture) { goOffline(f.driver) },
		"suspended": func(f fixture) { f.suspendDriver(f.driver) },
		"stale":     func(f fixture) { f.Clock.Advance(60 * time.Second) },
		"on a trip": func(f fixture) {
			f.AssignOrder(f.CreatePassenger(), f.driver, testserver.NewOrderRequest(offeredPrice))
		},
		"awaiting approval of a new plate": func(f fixture) {
			f.driver.Put("/driver/profile", testserver.NewDriverProfileRequest()).RequireSuccess()
		},
	}
	for name, makeIneligible := range preparations {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			makeIneligible(f)
			socket := f.driver.OpenSocket()

			order := f.createOrder()
			f.RunJobs()

			assert.Zero(t, order.RecipientCount)
			assert.NotContains(t, f.TakeEventNames(socket), event.OrderNew)
		})
	}
}

func TestOrderWithNoRecipientReachesNoOtherSocket(t *testing.T) {
	f := startFixture(t)
	f.driver.GoOnline(getPlaceAt(10_000))
	driverSocket, otherPassengerSocket := f.driver.OpenSocket(), f.CreatePassenger().OpenSocket()

	f.createOrder()

	assert.Empty(t, f.TakeEventNames(driverSocket))
	assert.Empty(t, f.TakeEventNames(otherPassengerSocket))
}

func TestExcludedDriverNeverReceivesTheOrder(t *testing.T) {
	f := startFixture(t)
	request := testserver.NewOrderRequest(offeredPrice)
	request.ExcludedDriverID = &f.driver.User.ID

	order := f.passenger.CreateOrder(request)
	f.advanceClockWithDrivers(time.Minute, f.driver)

	assert.Empty(t, listFeed(f.driver))
	requireNotFound(f.driver.TryOffer(order, offeredPrice))
}

func TestDriverWhoComesOnlineReceivesASearchingOrderOnce(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()
	lateDriver := f.CreateOnlineDriver()
	socket := lateDriver.OpenSocket()

	f.RunJobs()
	f.RunJobs()

	assert.Equal(t, order.ID, testserver.WaitForEvent[api.FeedItem](socket, event.OrderNew).ID)
	assert.NotContains(t, f.TakeEventNames(socket), event.OrderNew)
	assert.Equal(t, 2, f.passenger.GetOrder(order.ID).RecipientCount)
}

func TestPingInsideTheRadiusBringsTheOrderInTheSameCycle(t *testing.T) {
	f := startFixture(t)
	f.driver.GoOnline(getPlaceAt(3500))
	f.createOrder()

	f.waitForPing(f.driver, f.driver.OpenSocket(), getPlaceAt(2500))

	assert.Len(t, listFeed(f.driver), 1)
}

func TestRecipientLosesTheOrderWhileOfflineAndGetsItBack(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()
	socket := f.driver.OpenSocket()

	goOffline(f.driver)
	f.RunJobs()
	removal := testserver.WaitForEvent[api.OrderStatusEvent](socket, event.OrderStatus)
	assert.Nil(t, removal.Order)
	assert.Zero(t, f.passenger.GetOrder(order.ID).RecipientCount)
	f.TakeEventNames(socket)

	f.driver.GoOnline(testserver.Pickup)
	f.RunJobs()
	assert.Greater(t, testserver.WaitForEvent[api.FeedItem](socket, event.OrderNew).Version, removal.Version)
}

func TestReturningRecipientMustStayBelowADeclinedOffer(t *testing.T) {
	f := startFixture(t)
	const declinedPrice = 400
	offer := f.driver.MakeOffer(f.createOrder(), declinedPrice)
	postOfferAction(f.passenger, offer, "decline")
	goOffline(f.driver)
	f.RunJobs()
	socket := f.driver.OpenSocket()

	f.driver.GoOnline(testserver.Pickup)
	f.RunJobs()

	assert.Equal(t, declinedPrice-1, testserver.WaitForEvent[api.FeedItem](socket, event.OrderNew).MaxCounterPrice)
}

func TestPassengerIsToldOfANewRecipient(t *testing.T) {
	f := startFixture(t)
	f.createOrder()
	socket := f.passenger.OpenSocket()

	f.CreateOnlineDriver()
	f.RunJobs()

	assert.Equal(t, 2, testserver.WaitForEvent[api.OrderStatusEvent](socket, event.OrderStatus).Order.RecipientCount)
}

func TestPassengerIsNotToldWhenOneRecipientReplacesAnother(t *testing.T) {
	f := startFixture(t)
	f.createOrder()
	socket := f.passenger.OpenSocket()

	goOffline(f.driver)
	replacement := f.CreateOnlineDriver()
	f.RunJobs()

	assert.Len(t, listFeed(replacement), 1)
	assert.Empty(t, f.TakeEventNames(socket))
}

func TestRecipientWhoDrivesFarAwayKeepsTheOrder(t *testing.T) {
	f := startFixture(t)
	f.createOrder()

	f.driver.GoOnline(getPlaceAt(30_000))
	f.RunJobs()

	assert.Len(t, listFeed(f.driver), 1)
}

func TestRadiusWidensTo6000MetresAfter60Seconds(t *testing.T) {
	f := startFixture(t)
	inside, outside := f.createDriverAt(6000), f.createDriverAt(6001)
	order := f.createOrder()

	f.advanceClockWithDrivers(59*time.Second, inside, outside)
	require.Empty(t, listFeed(inside))
	f.advanceClockWithDrivers(time.Second, inside, outside)

	assert.Equal(t, 6000, f.passenger.GetOrder(order.ID).RadiusM)
	assert.Len(t, listFeed(inside), 1)
	assert.Empty(t, listFeed(outside))
}

func TestRadiusStaysOnceADriverHasOffered(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()
	f.driver.MakeOffer(order, 260)

	f.advanceClockWithDrivers(time.Minute, f.driver)

	assert.Equal(t, 3000, f.passenger.GetOrder(order.ID).RadiusM)
}

func TestOrderExpiresAfterFiveMinutes(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()
	f.driver.MakeOffer(order, 260)

	f.advanceClockWithDrivers(5*time.Minute-time.Second, f.driver)
	require.Equal(t, api.OrderStatusSearching, f.passenger.GetOrder(order.ID).Status)
	f.AdvanceClock(time.Second)

	assert.Equal(t, api.OrderStatusExpired, f.passenger.GetOrder(order.ID).Status)
	assert.Equal(t, []api.OfferStatus{api.OfferStatusWithdrawn}, listOfferStatuses(f.passenger, order))
	assert.Empty(t, listFeed(f.driver))
	assert.Contains(t, f.ListPushKinds(f.passenger), api.PushKindOrderExpired)
}
