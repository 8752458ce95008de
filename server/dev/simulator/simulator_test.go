package simulator_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/simulator"
	"porukam/server/dev/testserver"
)

type simulation struct {
	*testserver.Server
	simulator *simulator.Simulator
}

func startSimulation(t *testing.T, driverCount int) *simulation {
	t.Parallel()
	server := testserver.Start(t)
	return &simulation{Server: server, simulator: simulator.New(server.Server, driverCount)}
}

// stepUntil fails the test unless isMet becomes true within limit of simulated time.
func (s *simulation) stepUntil(limit time.Duration, isMet func() bool) {
	s.T.Helper()
	for range limit / simulator.StepInterval {
		require.NoError(s.T, s.simulator.Step(s.T.Context()))
		s.AdvanceClock(simulator.StepInterval)
		if isMet() {
			return
		}
	}
	s.T.Fatalf("the condition was not met within %s of simulated time", limit)
}

func (s *simulation) waitForOffer(passenger *testserver.Client, order api.Order) api.Offer {
	s.T.Helper()
	var offers []api.Offer
	s.stepUntil(5*time.Second, func() bool {
		offers = testserver.Decode[api.OfferList](passenger.Get(testserver.GetOrderPath(order, "/offers"))).Items
		return len(offers) > 0
	})
	return offers[0]
}

func (s *simulation) waitForStatus(client *testserver.Client, order api.Order, status api.OrderStatus) {
	s.T.Helper()
	s.stepUntil(time.Minute, func() bool { return client.GetOrder(order.ID).Status == status })
}

func TestPassengerSeesCarsNearTheCentre(t *testing.T) {
	s := startSimulation(t, 2)
	passenger := s.CreatePassenger()

	require.NoError(t, s.simulator.Step(t.Context()))

	assert.Equal(t, 2, testserver.Decode[api.NearbyDrivers](passenger.Get("/drivers/nearby?lat=54.62544&lon=39.73586")).DriverCount)
}

func TestPassengerGetsACounterofferAndARideWithinAMinute(t *testing.T) {
	s := startSimulation(t, 1)
	passenger := s.CreatePassenger()
	order := passenger.CreateOrder(testserver.NewOrderRequest(200))

	offer := s.waitForOffer(passenger, order)
	passenger.AcceptOffer(offer)

	assert.Equal(t, 260, offer.Price)
	assert.NotNil(t, offer.Driver.Rating)
	s.waitForStatus(passenger, order, api.OrderStatusCompleted)
}

func TestPassengerOutOfTownGetsAnOffer(t *testing.T) {
	s := startSimulation(t, 1)
	passenger := s.CreatePassenger()
	request := testserver.NewOrderRequest(500)
	request.Pickup = api.Place{Label: "Поляны", Lat: 54.71801, Lon: 39.82932}

	offer := s.waitForOffer(passenger, passenger.CreateOrder(request))

	assert.Equal(t, api.OfferStatusOpen, offer.Status)
}

func TestTripContinuesAfterARestart(t *testing.T) {
	s := startSimulation(t, 1)
	passenger := s.CreatePassenger()
	order := passenger.CreateOrder(testserver.NewOrderRequest(200))
	passenger.AcceptOffer(s.waitForOffer(passenger, order))
	s.waitForStatus(passenger, order, api.OrderStatusDriverArriving)

	s.simulator = simulator.New(s.Server.Server, 1)

	s.waitForStatus(passenger, order, api.OrderStatusDriverArrived)
}

func TestDriverGetsAnOrderAndARating(t *testing.T) {
	s := startSimulation(t, 1)
	driver := s.CreateOnlineDriver()
	var feed []api.FeedItem
	s.stepUntil(10*time.Second, func() bool {
		feed = testserver.Decode[api.FeedItemList](driver.Get("/driver/orders")).Items
		return len(feed) > 0
	})
	order := api.Order{ID: feed[0].ID, OfferedPrice: feed[0].OfferedPrice}

	driver.MakeOffer(order, order.OfferedPrice+20)
	s.stepUntil(5*time.Second, func() bool { return driver.Get("/orders/current").Status == http.StatusOK })
	driver.AdvanceTrip(order, api.TripStatusCompleted)

	s.stepUntil(5*time.Second, func() bool {
		return testserver.Decode[api.DriverProfile](driver.Get("/driver/profile")).RatingCount == 1
	})
}
