package simulator

import (
	"context"
	"slices"
	"time"

	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/model"
)

const pastRidePeriod = 14 * 24 * time.Hour

// pastRideCounts is the number of rated rides of the first drivers of a city. The others start as "New".
var pastRideCounts = []int{34, 21, 12}

// createPastRides gives new drivers a rating. It writes to the database, because the API cannot create a ride in the past.
func (s *Simulator) createPastRides(ctx context.Context, city *city, passengers, drivers []account) error {
	return s.server.DB.Transact(ctx, func(tx *gorm.DB) error {
		var existingCount int64
		if err := tx.Model(&model.Order{}).Where("passenger_id = ?", passengers[0].user.ID).Count(&existingCount).Error; err != nil || existingCount > 0 {
			return err
		}
		var orders []model.Order
		for index, driver := range drivers[:min(len(drivers), len(pastRideCounts))] {
			for range pastRideCounts[index] {
				passenger := passengers[len(orders)%len(passengers)].user
				trip := city.pickTrip(city.pickPoint(city.center, 0, maxAnchorDistanceM))
				// Two random points may have no route between them.
				if quote, err := s.server.Orders.CreateQuote(tx.Statement.Context, model.User{ID: passenger.ID, CityID: passenger.CityID}, trip); err == nil {
					orders = append(orders, city.newPastOrder(passenger, driver.user, trip, quote))
				}
			}
		}
		slices.SortFunc(orders, func(left, right model.Order) int { return left.CreatedAt.Compare(right.CreatedAt) })
		for _, order := range orders {
			if err := city.storePastOrder(tx, order); err != nil {
				return err
			}
		}
		return nil
	})
}

func (c *city) newPastOrder(passenger, driver api.User, trip api.QuoteRequest, quote api.Quote) model.Order {
	const etaMin = 4
	createdAt := c.clock.Now().Add(-time.Hour - time.Duration(c.random.Int64N(int64(pastRidePeriod))))
	firstOfferAt := createdAt.Add(time.Duration(5+c.random.IntN(30)) * time.Second)
	arrivedAt := firstOfferAt.Add(etaMin * time.Minute)
	startedAt := arrivedAt.Add(time.Minute)
	price := c.pickPrice(quote)
	return model.Order{
		Version: 1, PassengerID: passenger.ID, DriverID: &driver.ID, CityID: passenger.CityID, Pickup: trip.Pickup, Dropoff: trip.Dropoff,
		DistanceM: quote.DistanceM, DurationS: quote.DurationS, Polyline: quote.Polyline,
		SuggestedFare: quote.SuggestedFare, OfferedPrice: price, FinalPrice: &price, AmountDue: &price,
		PaymentMethod: api.PaymentMethodCash, PaymentStatus: new(api.OrderPaymentStatusPaid), Status: api.OrderStatusCompleted,
		RadiusM: 3000, RecipientIDs: model.IDList{driver.ID}, EtaMin: new(etaMin),
		CreatedAt: createdAt, ExpiresAt: createdAt.Add(5 * time.Minute), FirstOfferAt: &firstOfferAt, AcceptedAt: &firstOfferAt,
		ArrivedAt: &arrivedAt, StartedAt: &startedAt, FinishedAt: new(startedAt.Add(time.Duration(quote.DurationS) * time.Second)),
	}
}

func (c *city) storePastOrder(tx *gorm.DB, order model.Order) error {
	order.ID = model.NewID()
	rating := c.pickRating()
	timeline := []model.TimelineEntry{
		{OrderID: order.ID, Kind: api.TimelineKindCreated, Actor: api.ActorPassenger, Amount: &order.OfferedPrice, CreatedAt: order.CreatedAt},
		{OrderID: order.ID, Kind: api.TimelineKindStatusChanged, Actor: api.ActorDriver, Status: &order.Status, CreatedAt: *order.FinishedAt},
	}
	ratingRow := model.Rating{
		ID: model.NewID(), OrderID: order.ID, DriverID: *order.DriverID, CityID: order.CityID,
		Stars: rating.Stars, Comment: rating.Comment, CreatedAt: *order.FinishedAt,
	}
	for _, rows := range []any{&order, timeline, &ratingRow} {
		if err := tx.Create(rows).Error; err != nil {
			return err
		}
	}
	return tx.Exec(`
		UPDATE driver_profiles SET (rating, rating_count) = (SELECT round(avg(stars), 2), count(*) FROM ratings WHERE driver_id = user_id)
		WHERE user_id = ?`, order.DriverID).Error
}
