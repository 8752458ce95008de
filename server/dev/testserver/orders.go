package testserver

import (
	"slices"

	"github.com/google/uuid"

	"porukam/server/api"
)

// Two points in the demo city, about 2 km apart.
var (
	Pickup  = api.Place{Label: "улица Ленина, 1", Lat: 54.62544, Lon: 39.73586}
	Dropoff = api.Place{Label: "улица Есенина, 9", Lat: 54.6105, Lon: 39.7205}
)

var tripStatuses = []api.TripStatus{
	api.TripStatusDriverArriving, api.TripStatusDriverArrived, api.TripStatusOnTrip, api.TripStatusCompleted,
}

// NewOrderRequest returns a cash order from Pickup to Dropoff.
func NewOrderRequest(offeredPrice int) api.OrderRequest {
	return api.OrderRequest{Pickup: Pickup, Dropoff: Dropoff, OfferedPrice: offeredPrice, PaymentMethod: api.PaymentMethodCash}
}

// GetOrderPath returns the path of an order, followed by suffix.
func GetOrderPath(order api.Order, suffix string) string {
	return "/orders/" + order.ID.String() + suffix
}

// CreateOnlineDriver returns the client of a new, approved driver who is online at Pickup.
func (s *Server) CreateOnlineDriver() *Client {
	s.T.Helper()
	driver := s.CreateApprovedDriver()
	driver.GoOnline(Pickup)
	return driver
}

// GoOnline puts a driver online at a place. It also makes a stale position fresh.
func (c *Client) GoOnline(place api.Place) {
	c.t.Helper()
	c.Put("/driver/presence", api.PresenceRequest{Online: true, Lat: &place.Lat, Lon: &place.Lon}).RequireSuccess()
}

// CreateOrder returns a passenger's new order.
func (c *Client) CreateOrder(request api.OrderRequest) api.Order {
	c.t.Helper()
	return Decode[api.Order](c.Post("/orders", request))
}

// GetOrder returns an order as this client sees it.
func (c *Client) GetOrder(orderID uuid.UUID) api.Order {
	c.t.Helper()
	return Decode[api.Order](c.Get("/orders/" + orderID.String()))
}

// TryOffer sends a driver's offer with an arrival time of 5 minutes.
func (c *Client) TryOffer(order api.Order, price int) Response {
	c.t.Helper()
	return c.Post(GetOrderPath(order, "/offers"), api.OfferRequest{Price: price, EtaMin: 5, OfferedPrice: order.OfferedPrice})
}

// MakeOffer returns a driver's new offer.
func (c *Client) MakeOffer(order api.Order, price int) api.Offer {
	c.t.Helper()
	return Decode[api.Offer](c.TryOffer(order, price))
}

// AcceptOffer returns the order that a passenger has assigned.
func (c *Client) AcceptOffer(offer api.Offer) api.Order {
	c.t.Helper()
	return Decode[api.Order](c.Post("/offers/"+offer.ID.String()+"/accept", nil))
}

// AdvanceTrip sends each status after the order's own, up to target, and returns the order as the driver sees it.
func (c *Client) AdvanceTrip(order api.Order, target api.TripStatus) api.Order {
	c.t.Helper()
	nextIndex := slices.Index(tripStatuses, api.TripStatus(order.Status)) + 1
	for _, status := range tripStatuses[nextIndex : slices.Index(tripStatuses, target)+1] {
		order = Decode[api.Order](c.Post(GetOrderPath(order, "/status"), api.StatusRequest{Status: status}))
	}
	return order
}

// AssignOrder puts the driver online at the pickup and returns an order accepted at the passenger's price.
func (s *Server) AssignOrder(passenger, driver *Client, request api.OrderRequest) api.Order {
	s.T.Helper()
	driver.GoOnline(request.Pickup)
	order := passenger.CreateOrder(request)
	return passenger.AcceptOffer(driver.MakeOffer(order, order.OfferedPrice))
}

// StartRide returns an order in status on_trip, as the passenger sees it.
func (s *Server) StartRide(passenger, driver *Client, request api.OrderRequest) api.Order {
	s.T.Helper()
	return passenger.GetOrder(driver.AdvanceTrip(s.AssignOrder(passenger, driver, request), api.TripStatusOnTrip).ID)
}

// CompleteRide returns a completed order, as the passenger sees it.
func (s *Server) CompleteRide(passenger, driver *Client, request api.OrderRequest) api.Order {
	s.T.Helper()
	return passenger.GetOrder(driver.AdvanceTrip(s.AssignOrder(passenger, driver, request), api.TripStatusCompleted).ID)
}
