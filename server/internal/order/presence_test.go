package order_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/event"
)

func isOnline(driver *testserver.Client) bool {
	return testserver.Decode[api.DriverProfile](driver.Get("/driver/profile")).Online
}

func listNearbyDrivers(f fixture) api.NearbyDrivers {
	return testserver.Decode[api.NearbyDrivers](f.passenger.Get(fmt.Sprintf("/drivers/nearby?lat=%v&lon=%v", testserver.Pickup.Lat, testserver.Pickup.Lon)))
}

func TestGoingOnlineNeedsApproval(t *testing.T) {
	f := startFixture(t)
	request := api.PresenceRequest{Online: true, Lat: &testserver.Pickup.Lat, Lon: &testserver.Pickup.Lon}

	requireConflict(f.CreatePendingDriver().Put("/driver/presence", request), api.ErrorCodeDriverNotApproved)
}

func TestGoingOnlineNeedsAPosition(t *testing.T) {
	f := startFixture(t)

	f.driver.Put("/driver/presence", api.PresenceRequest{Online: true}).RequireFieldError("lat", api.FieldErrorCodeRequired)
}

func TestPositionOfAnOfflineDriverIsNotStored(t *testing.T) {
	f := startFixture(t)
	goOffline(f.driver)

	shift := reportPosition(f.driver, testserver.Dropoff)

	assert.False(t, shift.Online)
	assert.NotEqual(t, &testserver.Dropoff.Lat, testserver.Decode[api.DriverProfile](f.driver.Get("/driver/profile")).Lat)
}

func TestPingOfAPassengerIsIgnored(t *testing.T) {
	f := startFixture(t)

	f.Orders.RecordPosition(f.passenger.User.ID, api.Position{Lat: testserver.Pickup.Lat, Lon: testserver.Pickup.Lon})
	f.RunJobs()

	assert.Equal(t, 1, listNearbyDrivers(f).DriverCount)
}

func TestBufferedPingDoesNotReplaceANewerPosition(t *testing.T) {
	f := startFixture(t)
	f.Orders.RecordPosition(f.driver.User.ID, api.Position{Lat: 50, Lon: 40})
	f.Clock.Advance(time.Second)
	reportPosition(f.driver, testserver.Dropoff)

	f.RunJobs()

	assert.Equal(t, &testserver.Dropoff.Lat, testserver.Decode[api.DriverProfile](f.driver.Get("/driver/profile")).Lat)
}

func TestPingMakesAStaleDriverEligibleAgain(t *testing.T) {
	f := startFixture(t)
	f.AdvanceClock(3 * time.Minute)
	f.createOrder()

	f.waitForPing(f.driver, f.driver.OpenSocket(), getPlaceAt(100))

	assert.Len(t, reportPosition(f.driver, getPlaceAt(100)).Feed, 1)
}

func TestClosingAnOldSocketKeepsTheDriverOnline(t *testing.T) {
	f := startFixture(t)
	oldSocket, newSocket := f.driver.OpenSocket(), f.driver.OpenSocket()

	oldSocket.Close()
	oldSocket.WaitForDisconnect()
	order := f.createOrder()

	assert.True(t, isOnline(f.driver))
	assert.Equal(t, order.ID, testserver.WaitForEvent[api.FeedItem](newSocket, event.OrderNew).ID)
}

func TestNearbyCarsAreCoarseAndWithin6000Metres(t *testing.T) {
	f := startFixture(t)
	f.createDriverAt(6000)
	f.createDriverAt(6001)

	nearby := listNearbyDrivers(f)

	assert.Equal(t, 2, nearby.DriverCount)
	assert.Equal(t, api.Position{Lat: 54.625, Lon: 39.736}, nearby.Items[0])
}

func TestDriverLocationHasTheRouteToThePickupAndThenToTheDropoff(t *testing.T) {
	f := startFixture(t)
	order := f.assignOrder()
	socket := f.passenger.OpenSocket()
	toPickup := testserver.Decode[api.Quote](f.passenger.Post("/quotes", api.QuoteRequest{Pickup: getPlaceAt(800), Dropoff: testserver.Pickup}))

	reportPosition(f.driver, getPlaceAt(800))
	f.driver.AdvanceTrip(order, api.TripStatusOnTrip)
	reportPosition(f.driver, testserver.Pickup)

	assert.Equal(t, toPickup.Polyline, testserver.WaitForEvent[api.DriverLocation](socket, event.DriverLocation).Route.Polyline)
	assert.Equal(t, order.Polyline, testserver.WaitForEvent[api.DriverLocation](socket, event.DriverLocation).Route.Polyline)
}

func TestDriverFarFromAnyRoadHasALocationWithoutARoute(t *testing.T) {
	f := startFixture(t)
	order := f.assignOrder()

	reportPosition(f.driver, api.Place{Lat: 1, Lon: 1})

	location := testserver.Decode[api.DriverLocation](f.passenger.Get(testserver.GetOrderPath(order, "/driver-location")))
	assert.InDelta(t, 1, location.Lat, 0)
	assert.Nil(t, location.Route)
}

func TestDriverSuspendedDuringATripIsStillTracked(t *testing.T) {
	f := startFixture(t)
	f.assignOrder()
	socket := f.passenger.OpenSocket()
	f.suspendDriver(f.driver)

	shift := reportPosition(f.driver, testserver.Dropoff)

	assert.False(t, shift.Online)
	assert.NotNil(t, shift.CurrentOrder)
	assert.InDelta(t, testserver.Dropoff.Lat, testserver.WaitForEvent[api.DriverLocation](socket, event.DriverLocation).Lat, 0)
}

func TestTrackingEndsWithTheTrip(t *testing.T) {
	f := startFixture(t)
	order := f.CompleteRide(f.passenger, f.driver, testserver.NewOrderRequest(offeredPrice))
	socket := f.passenger.OpenSocket()

	reportPosition(f.driver, testserver.Dropoff)

	assert.NotContains(t, f.TakeEventNames(socket), event.DriverLocation)
	assert.Equal(t, http.StatusNoContent, f.passenger.Get(testserver.GetOrderPath(order, "/driver-location")).Status)
}

func TestPositionsAndStatusesResumeAfterBothPartiesReconnect(t *testing.T) {
	f := startFixture(t)
	oldSockets := []*testserver.Socket{f.passenger.OpenSocket(), f.driver.OpenSocket()}
	order := f.assignOrder()
	for _, socket := range oldSockets {
		socket.Close()
	}
	// The passenger comes back on another server process.
	peer := f.StartPeer()
	passenger := peer.NewClient(f.passenger.API.Token)
	passengerSocket, driverSocket := passenger.OpenSocket(), f.driver.OpenSocket()

	f.waitForPing(f.driver, driverSocket, getPlaceAt(500))
	f.driver.AdvanceTrip(order, api.TripStatusDriverArriving)

	require.Equal(t, order.ID, testserver.WaitForEvent[api.DriverLocation](passengerSocket, event.DriverLocation).OrderID)
	assert.Equal(t, api.OrderStatusDriverArriving, testserver.WaitForEvent[api.OrderStatusEvent](passengerSocket, event.OrderStatus).Status)
}
