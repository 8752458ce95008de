package simulator

import (
	"context"
	"net/http"
	"slices"
	"time"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
)

const (
	orderingInterval = 6 * time.Second
	decisionDelay    = 2 * time.Second
	raiseDelay       = 45 * time.Second
	// Counteroffers above this multiple of the passenger's price are declined.
	maxAcceptedPriceFactor = 1.6
)

var orderComments = []string{"", "", "Багаж", "Детское кресло", "Жду у шлагбаума"}

// passenger orders near a real driver who is online and free.
type passenger struct {
	*city
	account
	index int

	// mayHaveOrder starts as true, because an order may remain from before a restart.
	mayHaveOrder bool
	nextOrderAt  time.Time
}

func newPassenger(city *city, account account, index int) *passenger {
	return &passenger{city: city, account: account, index: index, mayHaveOrder: true}
}

func (p *passenger) step(ctx context.Context, demand demand) error {
	if !p.mayHaveOrder {
		return p.createOrder(ctx, demand)
	}
	order, err := get[*api.Order](ctx, p.account, "/orders/current")
	switch {
	case err != nil:
		return err
	case order == nil:
		p.mayHaveOrder, p.nextOrderAt = false, p.clock.Now().Add(time.Duration(p.index)*orderingInterval)
		return p.rateLastRide(ctx)
	case order.Status != api.OrderStatusSearching:
		return nil
	case len(demand.onlineDrivers) == 0 || (order.RecipientCount == 0 && p.clock.Since(order.CreatedAt) >= orderingInterval):
		return p.send(ctx, http.MethodPost, "/orders/"+order.ID.String()+"/cancel", api.CancelRequest{Reason: new(api.CancelReasonPlansChanged)})
	default:
		return p.negotiate(ctx, *order)
	}
}

func (p *passenger) createOrder(ctx context.Context, demand demand) error {
	freeDrivers := slices.DeleteFunc(slices.Clone(demand.onlineDrivers), func(driver onlineDriver) bool { return driver.IsBusy })
	if len(freeDrivers) == 0 {
		p.nextOrderAt = p.clock.Now().Add(time.Duration(p.index) * orderingInterval)
		return nil
	}
	if p.clock.Now().Before(p.nextOrderAt) {
		return nil
	}

	trip := p.pickTrip(freeDrivers[p.random.IntN(len(freeDrivers))].Point)
	quote, err := apiclient.Call[api.Quote](ctx, p.client, apiclient.Request{Method: http.MethodPost, Path: "/quotes", Body: trip})
	if hasStatus(err, http.StatusUnprocessableEntity) {
		return nil // The next step picks other points.
	}
	if err != nil {
		return err
	}
	p.mayHaveOrder = true
	return p.send(ctx, http.MethodPost, "/orders", api.OrderRequest{
		Pickup: trip.Pickup, Dropoff: trip.Dropoff, OfferedPrice: p.pickPrice(quote), PaymentMethod: api.PaymentMethodCash,
		Comment: &orderComments[p.random.IntN(len(orderComments))],
	})
}

// negotiate answers the oldest open offer. Without one, it raises the price once.
func (p *passenger) negotiate(ctx context.Context, order api.Order) error {
	orderPath := "/orders/" + order.ID.String()
	offers, err := get[api.OfferList](ctx, p.account, orderPath+"/offers")
	if err != nil {
		return err
	}
	index := slices.IndexFunc(offers.Items, func(offer api.Offer) bool { return offer.Status == api.OfferStatusOpen })
	if index < 0 {
		if raisedPrice := (order.SuggestedFare/10 + 10) * 10; order.OfferedPrice < raisedPrice && p.clock.Since(order.CreatedAt) >= raiseDelay {
			return p.send(ctx, http.MethodPost, orderPath+"/price", api.PriceRequest{OfferedPrice: raisedPrice})
		}
		return nil
	}

	offer := offers.Items[index]
	switch {
	case p.clock.Since(offer.CreatedAt) < decisionDelay:
		return nil
	case float64(offer.Price) > maxAcceptedPriceFactor*float64(order.OfferedPrice):
		return p.send(ctx, http.MethodPost, "/offers/"+offer.ID.String()+"/decline", nil)
	default:
		return p.send(ctx, http.MethodPost, "/offers/"+offer.ID.String()+"/accept", nil)
	}
}

func (p *passenger) rateLastRide(ctx context.Context) error {
	history, err := get[api.OrderPage](ctx, p.account, "/orders?limit=1")
	if err != nil || len(history.Items) == 0 || history.Items[0].RateableUntil == nil {
		return err
	}
	rating := p.pickRating()
	return p.send(ctx, http.MethodPost, "/orders/"+history.Items[0].ID.String()+"/rating", rating)
}
