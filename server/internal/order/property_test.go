package order_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/model"
)

// violationQueries select the rows that break each invariant.
var violationQueries = map[string]string{
	"an open offer is on a searching order, at or above its price": `
		SELECT FROM offers JOIN orders ON orders.id = order_id
		WHERE offers.status = 'open' AND (orders.status <> 'searching' OR price < offered_price OR price > 3 * offered_price)`,
	"an open offer belongs to an online driver without a trip": `
		SELECT FROM offers JOIN driver_presences USING (driver_id)
		WHERE status = 'open' AND (NOT online OR driver_id IN (SELECT driver_id FROM orders WHERE finished_at IS NULL))`,
	"the driver and the final price are those of the accepted offer": `
		SELECT FROM orders LEFT JOIN offers ON order_id = orders.id AND offers.status = 'accepted'
		WHERE (orders.driver_id, final_price) IS DISTINCT FROM (offers.driver_id, price)`,
	"only a recipient has offered": `
		SELECT FROM offers JOIN orders ON orders.id = order_id WHERE offers.driver_id <> ALL (recipient_ids || former_recipient_ids)`,
	"a searching or expired order has no driver, and a trip has one": `
		SELECT FROM orders WHERE status <> 'cancelled' AND (driver_id IS NULL) <> (status IN ('searching', 'expired'))`,
	"an order is accepted before its deadline, which never moves": `
		SELECT FROM orders WHERE accepted_at >= expires_at OR expires_at <> created_at + interval '5 minutes'`,
	"a completed order went through every step, and only it is paid": `
		SELECT FROM orders WHERE (status = 'completed') <> (payment_status IS NOT NULL)
			OR (status = 'completed' AND (accepted_at <= arrived_at AND arrived_at <= started_at AND started_at <= finished_at) IS NOT TRUE)`,
	"a started trip is not cancelled":   `SELECT FROM orders WHERE status = 'cancelled' AND started_at IS NOT NULL`,
	"the price stays within its limits": `SELECT FROM orders WHERE offered_price NOT BETWEEN 120 AND 10 * suggested_fare`,
	"auto-accept leaves no open offer that was made at the passenger's price": `
		SELECT FROM offers JOIN orders ON orders.id = order_id WHERE auto_accept AND offers.status = 'open' AND kind = 'accept'`,
	"the timeline ends at the current status": `
		SELECT FROM orders WHERE status <> coalesce(
			(SELECT status FROM timeline_entries WHERE order_id = orders.id AND kind = 'status_changed' ORDER BY id DESC LIMIT 1), 'searching')`,
}

// actionPicker draws requests that are mostly plausible for the current state, so that sequences reach every status.
type actionPicker struct {
	fixture
	random              *rand.Rand
	passengers, drivers []*testserver.Client
}

func pickElement[T any](random *rand.Rand, elements []T) T {
	return elements[random.IntN(len(elements))]
}

func (p actionPicker) sendAction() testserver.Response {
	passenger, driver := pickElement(p.random, p.passengers), pickElement(p.random, p.drivers)
	order := testserver.Decode[*api.Order](passenger.Get("/orders/current"))
	switch draw := p.random.IntN(20); {
	case draw == 0:
		body := map[string]int{"durationS": pickElement(p.random, []int{1, 1, 1, 30, 61, 240})}
		return passenger.Post("/dev/clock/advance", body)
	case draw <= 4:
		place := getPlaceAt(pickElement(p.random, []int{0, 500, 2000, 5000}))
		body := api.PresenceRequest{Online: draw > 1, Lat: &place.Lat, Lon: &place.Lon}
		return driver.Put("/driver/presence", body)
	case order == nil:
		body := testserver.NewOrderRequest(pickElement(p.random, []int{100, 150, 200, 250}))
		body.AutoAccept = new(p.random.IntN(2) == 0)
		return passenger.Post("/orders", body)
	case draw == 5:
		return pickElement(p.random, []*testserver.Client{passenger, driver}).Post(testserver.GetOrderPath(*order, "/cancel"), nil)
	case order.DriverID != nil:
		return p.sendTripAction(*order)
	default:
		return p.sendSearchAction(passenger, driver, *order)
	}
}

func (p actionPicker) sendSearchAction(passenger, driver *testserver.Client, order api.Order) testserver.Response {
	offers := listOffers(passenger, order)
	draw := p.random.IntN(10)
	switch {
	case draw == 0:
		return passenger.Post(testserver.GetOrderPath(order, "/price"), api.PriceRequest{OfferedPrice: order.OfferedPrice + 50})
	case draw <= 5 || len(offers) == 0:
		price := order.OfferedPrice + pickElement(p.random, []int{0, 50, 50, 100, 1000})
		return driver.TryOffer(order, price)
	}
	offer := pickElement(p.random, offers)
	if draw == 6 {
		return p.findDriver(offer.DriverID).Post("/offers/"+offer.ID.String()+"/withdraw", nil)
	}
	return passenger.Post("/offers/"+offer.ID.String()+pickElement(p.random, []string{"/accept", "/accept", "/decline"}), nil)
}

func (p actionPicker) sendTripAction(order api.Order) testserver.Response {
	nextStatuses := map[api.OrderStatus]api.TripStatus{
		api.OrderStatusAccepted: api.TripStatusDriverArriving, api.OrderStatusDriverArriving: api.TripStatusDriverArrived,
		api.OrderStatusDriverArrived: api.TripStatusOnTrip, api.OrderStatusOnTrip: api.TripStatusCompleted,
	}
	next := nextStatuses[order.Status]
	status := pickElement(p.random, []api.TripStatus{next, next, next, api.TripStatusCompleted})
	return p.findDriver(*order.DriverID).Post(testserver.GetOrderPath(order, "/status"), api.StatusRequest{Status: status})
}

func (p actionPicker) findDriver(driverID uuid.UUID) *testserver.Client {
	return p.drivers[slices.IndexFunc(p.drivers, func(driver *testserver.Client) bool { return driver.User.ID == driverID })]
}

func TestRandomActionsKeepEveryInvariant(t *testing.T) {
	t.Parallel()
	const stepCount = 120
	for seed := range 3 {
		t.Run("seed "+strconv.Itoa(seed), func(t *testing.T) {
			f := startFixture(t)
			picker := actionPicker{
				fixture: f, random: rand.New(rand.NewPCG(uint64(seed), 0)),
				passengers: []*testserver.Client{f.passenger, f.CreatePassenger()},
				drivers:    []*testserver.Client{f.driver, f.CreateOnlineDriver(), f.CreateOnlineDriver()},
			}
			db := f.DB.WithContext(t.Context())

			for step := range stepCount {
				require.Less(t, picker.sendAction().Status, http.StatusInternalServerError, "step %d", step)
				for invariant, query := range violationQueries {
					result := db.Exec(query)
					require.NoError(t, result.Error)
					require.Zero(t, result.RowsAffected, "step %d broke the invariant: %s", step, invariant)
				}
			}

			var statuses []api.OrderStatus
			require.NoError(t, db.Model(&model.Order{}).Pluck("status", &statuses).Error)
			assert.Contains(t, statuses, api.OrderStatusCompleted, "the sequence is too short to test a whole ride")
		})
	}
}
