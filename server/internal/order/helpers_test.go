package order_test

import (
	"fmt"
	"math"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/model"
)

const offeredPrice = 200

// fixture is a server with one passenger and one driver who is online at the pickup.
type fixture struct {
	*testserver.Server
	passenger, driver *testserver.Client
}

func startFixture(t *testing.T) fixture {
	t.Parallel()
	server := testserver.Start(t)
	return fixture{Server: server, passenger: server.CreatePassenger(), driver: server.CreateOnlineDriver()}
}

func (f fixture) createOrder() api.Order {
	f.T.Helper()
	return f.passenger.CreateOrder(testserver.NewOrderRequest(offeredPrice))
}

func (f fixture) createAutoAcceptOrder() api.Order {
	f.T.Helper()
	request := testserver.NewOrderRequest(offeredPrice)
	request.AutoAccept = new(true)
	return f.passenger.CreateOrder(request)
}

func (f fixture) assignOrder() api.Order {
	f.T.Helper()
	return f.AssignOrder(f.passenger, f.driver, testserver.NewOrderRequest(offeredPrice))
}

func (f fixture) raisePrice(order api.Order, price int) testserver.Response {
	f.T.Helper()
	return f.passenger.Post(testserver.GetOrderPath(order, "/price"), api.PriceRequest{OfferedPrice: price})
}

// createDriverAt returns a driver who is online distanceM north of the pickup.
func (f fixture) createDriverAt(distanceM int) *testserver.Client {
	f.T.Helper()
	driver := f.CreateApprovedDriver()
	driver.GoOnline(getPlaceAt(distanceM))
	return driver
}

// advanceClockWithDrivers moves the clock while drivers keep their positions fresh, and runs the jobs.
func (f fixture) advanceClockWithDrivers(duration time.Duration, drivers ...*testserver.Client) {
	f.T.Helper()
	f.Clock.Advance(duration)
	for _, driver := range drivers {
		profile := testserver.Decode[api.DriverProfile](driver.Get("/driver/profile"))
		reportPosition(driver, api.Place{Lat: *profile.Lat, Lon: *profile.Lon})
	}
	f.RunJobs()
}

func (f fixture) suspendDriver(driver *testserver.Client) {
	f.T.Helper()
	require.NoError(f.T, f.DB.Transact(f.T.Context(), func(tx *gorm.DB) error { return f.Drivers.Suspend(tx, driver.User.ID, "Low rating") }))
}

func (f fixture) setRating(driver *testserver.Client, rating float64, ratingCount int) {
	f.T.Helper()
	changes := model.DriverProfile{Rating: rating, RatingCount: ratingCount}
	require.NoError(f.T, f.DB.WithContext(f.T.Context()).Where("user_id = ?", driver.User.ID).Updates(changes).Error)
}

// waitForPing sends a position over a socket and runs the jobs until the server has stored it.
func (f fixture) waitForPing(driver *testserver.Client, socket *testserver.Socket, place api.Place) {
	f.T.Helper()
	require.NoError(f.T, socket.SendPing(api.Position{Lat: place.Lat, Lon: place.Lon}))
	testserver.WaitUntil(f.T, "the position is stored", func() bool {
		f.RunJobs()
		return *testserver.Decode[api.DriverProfile](driver.Get("/driver/profile")).Lat == place.Lat
	})
}

// getPlaceAt returns the point distanceM north of the pickup.
func getPlaceAt(distanceM int) api.Place {
	latOffset := float64(distanceM) / orb.EarthRadius * 180 / math.Pi
	return api.Place{Label: fmt.Sprintf("%d m north", distanceM), Lat: testserver.Pickup.Lat + latOffset, Lon: testserver.Pickup.Lon}
}

func reportPosition(driver *testserver.Client, place api.Place) api.Shift {
	return testserver.Decode[api.Shift](driver.Post("/driver/position", api.Position{Lat: place.Lat, Lon: place.Lon}))
}

func goOffline(driver *testserver.Client) {
	driver.Put("/driver/presence", api.PresenceRequest{}).RequireSuccess()
}

func listFeed(driver *testserver.Client) []api.FeedItem {
	return testserver.Decode[api.FeedItemList](driver.Get("/driver/orders")).Items
}

func listOffers(client *testserver.Client, order api.Order) []api.Offer {
	return testserver.Decode[api.OfferList](client.Get(testserver.GetOrderPath(order, "/offers"))).Items
}

func listOfferStatuses(client *testserver.Client, order api.Order) []api.OfferStatus {
	var statuses []api.OfferStatus
	for _, offer := range listOffers(client, order) {
		statuses = append(statuses, offer.Status)
	}
	return statuses
}

func listBestOfferIDs(client *testserver.Client, order api.Order) []uuid.UUID {
	var offerIDs []uuid.UUID
	for _, offer := range listOffers(client, order) {
		if offer.IsBest {
			offerIDs = append(offerIDs, offer.ID)
		}
	}
	return offerIDs
}

// postOfferAction sends accept, decline or withdraw.
func postOfferAction(client *testserver.Client, offer api.Offer, action string) testserver.Response {
	return client.Post("/offers/"+offer.ID.String()+"/"+action, nil)
}

func postStatus(driver *testserver.Client, order api.Order, status api.TripStatus) testserver.Response {
	return driver.Post(testserver.GetOrderPath(order, "/status"), api.StatusRequest{Status: status})
}

func postCancel(client *testserver.Client, order api.Order, reason api.CancelReason) testserver.Response {
	return client.Post(testserver.GetOrderPath(order, "/cancel"), api.CancelRequest{Reason: &reason})
}

func requireConflict(response testserver.Response, expectedCode api.ErrorCode) api.ErrorBody {
	return response.RequireError(http.StatusConflict, expectedCode)
}

func requireNotFound(response testserver.Response) {
	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

// sendConcurrently starts all requests together and returns their statuses.
func sendConcurrently(requests ...func() testserver.Response) []int {
	statuses := make([]int, len(requests))
	start := make(chan struct{})
	var group sync.WaitGroup
	for index, request := range requests {
		group.Go(func() {
			<-start
			statuses[index] = request().Status
		})
	}
	close(start)
	group.Wait()
	return statuses
}
