package simulator

import (
	"context"
	"math"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
	"porukam/server/internal/geo"
)

const (
	cruiseSpeedMPS = 10
	// A leg takes at most this long, whatever its length.
	pickupLegDuration = 15 * time.Second
	tripLegDuration   = 25 * time.Second
	boardingDuration  = 6 * time.Second

	cruiseRadiusM = 1300
	// maxAnchorDistanceM keeps free cars inside the first dispatch radius.
	maxAnchorDistanceM = 2500
	idleReportInterval = 4 * time.Second
	reactionInterval   = 1500 * time.Millisecond
)

// priceFactors are what the first drivers of a city ask, relative to the passenger's price. The others only cruise.
var priceFactors = []float64{1.3, 1.15, 1, 1.5}

// driver follows its shift over HTTP, as the app's background task does. It answers only real passengers.
type driver struct {
	*city
	account
	index int

	car car
	// reportedAt is zero until the first report.
	reportedAt   time.Time
	hasOpenOffer bool
	// leg is nil while the car cruises.
	leg *leg
}

// leg is the order and status that a car's path was planned for.
type leg struct {
	orderID uuid.UUID
	status  api.OrderStatus
}

func (d *driver) step(ctx context.Context, demand demand) error {
	if d.reportedAt.IsZero() {
		if err := d.restorePosition(ctx); err != nil {
			return err
		}
	}
	if d.leg == nil {
		d.cruise(demand)
	}
	d.car.move()
	if d.leg == nil && len(demand.searchingOrders) == 0 && !d.hasOpenOffer && d.clock.Since(d.reportedAt) < idleReportInterval {
		return nil
	}

	position := d.car.getPosition()
	shift, err := apiclient.Call[api.Shift](ctx, d.client, apiclient.Request{Method: http.MethodPost, Path: "/driver/position", Body: position})
	if err != nil {
		return err
	}
	d.reportedAt, d.hasOpenOffer = d.clock.Now(), slices.ContainsFunc(shift.Feed, isOfferOpen)
	if shift.CurrentOrder != nil {
		return d.driveTrip(ctx, *shift.CurrentOrder)
	}
	if d.leg != nil {
		d.leg, d.car.path = nil, nil
	}
	if !shift.Online {
		return d.send(ctx, http.MethodPut, "/driver/presence", api.PresenceRequest{Online: true, Lat: &position.Lat, Lon: &position.Lon, Heading: position.Heading})
	}
	return d.answerFeed(ctx, shift.Feed, demand)
}

// restorePosition continues from where the car was before a restart.
func (d *driver) restorePosition(ctx context.Context) error {
	profile, err := get[api.DriverProfile](ctx, d.account, "/driver/profile")
	if err != nil {
		return err
	}
	d.car.point = d.pickPoint(d.center, 150, cruiseRadiusM)
	if profile.Lat != nil && profile.Lon != nil {
		d.car.point = geo.Point{Lat: *profile.Lat, Lon: *profile.Lon}
	}
	order, err := get[*api.Order](ctx, d.account, "/orders/current")
	if order != nil {
		d.planLeg(*order)
	}
	return err
}

// cruise keeps a free car near the newest real order, or else near the centre. A car that is too far away jumps there.
func (d *driver) cruise(demand demand) {
	anchor := d.center
	if orders := demand.searchingOrders; len(orders) > 0 {
		anchor = toPoint(orders[len(orders)-1].Pickup)
	}
	if geo.MeasureDistanceM(d.car.point, anchor) > maxAnchorDistanceM && !d.hasOpenOffer {
		d.car = car{point: d.pickPoint(anchor, 400, cruiseRadiusM)}
	}
	if d.car.hasArrived() && !d.hasOpenOffer {
		d.planPath(d.pickPoint(anchor, 150, cruiseRadiusM), math.MaxInt64)
	}
}

func isOfferOpen(item api.FeedItem) bool {
	return item.Offer != nil && item.Offer.Status == api.OfferStatusOpen
}

// answerFeed makes one offer. The feed item's limit stops a declined price from being offered again.
func (d *driver) answerFeed(ctx context.Context, feed []api.FeedItem, demand demand) error {
	if d.index >= len(priceFactors) {
		return nil
	}
	for _, item := range feed {
		price := item.OfferedPrice
		if factor := priceFactors[d.index]; factor > 1 {
			price = int(math.Round(float64(price)*factor/10)) * 10
		}
		hasReacted := d.clock.Since(item.CreatedAt) >= time.Duration(d.index+1)*reactionInterval
		if hasReacted && demand.hasOrder(item.ID) && !isOfferOpen(item) && price <= item.MaxCounterPrice {
			d.hasOpenOffer = true
			request := api.OfferRequest{Price: max(price, item.OfferedPrice), EtaMin: item.EtaMin, OfferedPrice: item.OfferedPrice}
			return d.send(ctx, http.MethodPost, "/orders/"+item.ID.String()+"/offers", request)
		}
	}
	return nil
}

func (d *driver) driveTrip(ctx context.Context, order api.Order) error {
	d.planLeg(order)
	var nextStatus api.TripStatus
	switch {
	case order.Status == api.OrderStatusAccepted:
		nextStatus = api.TripStatusDriverArriving
	case order.Status == api.OrderStatusDriverArriving && d.car.hasArrived():
		nextStatus = api.TripStatusDriverArrived
	case order.Status == api.OrderStatusDriverArrived && d.clock.Since(*order.ArrivedAt) >= boardingDuration:
		nextStatus = api.TripStatusOnTrip
	case order.Status == api.OrderStatusOnTrip && d.car.hasArrived():
		nextStatus = api.TripStatusCompleted
	default:
		return nil
	}
	return d.send(ctx, http.MethodPost, "/orders/"+order.ID.String()+"/status", api.StatusRequest{Status: nextStatus})
}

// planLeg plans a path once for each status of an order.
func (d *driver) planLeg(order api.Order) {
	current := leg{orderID: order.ID, status: order.Status}
	if d.leg != nil && *d.leg == current {
		return
	}
	d.leg = &current
	if order.Status == api.OrderStatusOnTrip {
		d.planPath(toPoint(order.Dropoff), tripLegDuration)
	} else if order.Status != api.OrderStatusDriverArrived {
		d.planPath(toPoint(order.Pickup), pickupLegDuration)
	}
}

// planPath leaves the path empty, which counts as arrival, when there is no route.
func (d *driver) planPath(target geo.Point, maxDuration time.Duration) {
	route, _ := d.dataset.Router.FindRoute(d.car.point, target)
	d.car.path, d.car.speedMPS = route.Points, max(cruiseSpeedMPS, float64(route.DistanceM)/maxDuration.Seconds())
}
