package order

import (
	"context"
	"math"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/database"
	"porukam/server/internal/event"
	"porukam/server/internal/geo"
	"porukam/server/internal/model"
)

const (
	maxCounterFactor = 3
	maxEtaMin        = 120
	// offRoadSpeedMPS gives an arrival time to a driver from whose position there is no route.
	offRoadSpeedMPS = 5
)

// ListFeed returns the searching orders that were sent to a driver, oldest first. It is empty while the driver is not eligible.
func (s *Service) ListFeed(ctx context.Context, driverID uuid.UUID) ([]api.FeedItem, error) {
	db := s.DB.WithContext(ctx)
	items := []api.FeedItem{}
	drivers, err := s.findEligibleDrivers(db, driverID)
	if err != nil || len(drivers) == 0 {
		return items, err
	}
	var orders []model.Order
	if err := s.queryFeed(db, driverID).Omit("polyline").Order("number").Find(&orders).Error; err != nil {
		return nil, err
	}
	offers, err := listOwnOffers(db, orders, driverID)
	if err != nil {
		return nil, err
	}
	for _, order := range orders {
		items = append(items, s.buildFeedItem(order, drivers[0], offers[ownOfferKey{order.ID, driverID}]))
	}
	return items, nil
}

// GetFeedItemRoute returns the route of an order in the driver's feed.
func (s *Service) GetFeedItemRoute(ctx context.Context, driverID, orderID uuid.UUID) (api.Route, error) {
	var order model.Order
	err := s.queryFeed(s.DB.WithContext(ctx), driverID).Take(&order, "id = ?", orderID).Error
	return api.Route{DistanceM: order.DistanceM, DurationS: order.DurationS, Polyline: order.Polyline}, database.MapNotFound(err, "order")
}

func (s *Service) queryFeed(db *gorm.DB, driverID uuid.UUID) *gorm.DB {
	return db.Where("status = 'searching' AND expires_at > ? AND ? = ANY(recipient_ids)", s.getTime(), driverID)
}

func (c *change) addFeedEvents(order model.Order, recipients []eligibleDriver, offers map[ownOfferKey][]model.Offer) {
	for _, driver := range recipients {
		c.addEvent(event.OrderNew, c.buildFeedItem(order, driver, offers[ownOfferKey{order.ID, driver.DriverID}]), driver.DriverID)
	}
}

type ownOfferKey struct {
	orderID, driverID uuid.UUID
}

// listOwnOffers returns each driver's offers on each order, oldest first.
func listOwnOffers(tx *gorm.DB, orders []model.Order, driverIDs ...uuid.UUID) (map[ownOfferKey][]model.Offer, error) {
	var orderIDs []uuid.UUID
	for _, order := range orders {
		if order.FirstOfferAt != nil {
			orderIDs = append(orderIDs, order.ID)
		}
	}
	if len(orderIDs) == 0 || len(driverIDs) == 0 {
		return nil, nil
	}
	var offers []model.Offer
	err := tx.Order("id").Find(&offers, "order_id IN ? AND driver_id IN ?", orderIDs, driverIDs).Error
	offersByKey := map[ownOfferKey][]model.Offer{}
	for _, offer := range offers {
		key := ownOfferKey{offer.OrderID, offer.DriverID}
		offersByKey[key] = append(offersByKey[key], offer)
	}
	return offersByKey, err
}

func (s *Service) buildFeedItem(order model.Order, driver eligibleDriver, ownOffers []model.Offer) api.FeedItem {
	maxOfferPrice := calculateMaxOfferPrice(order, ownOffers)
	item := api.FeedItem{
		ID: order.ID, Version: order.Version, Pickup: order.Pickup, Dropoff: order.Dropoff, Comment: order.Comment,
		DistanceM: order.DistanceM, DurationS: order.DurationS, UsesFerry: order.UsesFerry, UsesWinterRoad: order.UsesWinterRoad,
		OfferedPrice: order.OfferedPrice, PaymentMethod: order.PaymentMethod,
		DistanceToPickupM: geo.MeasureDistanceM(driver.Point, toPoint(order.Pickup)),
		EtaMin:            s.estimateArrivalMin(order, driver.Point),
		CanAccept:         order.OfferedPrice <= maxOfferPrice, MinCounterPrice: order.OfferedPrice + 1, MaxCounterPrice: maxOfferPrice,
		CreatedAt: order.CreatedAt, ExpiresAt: order.ExpiresAt,
	}
	if len(ownOffers) > 0 {
		latest := ownOffers[len(ownOffers)-1]
		item.Offer = &api.OwnOffer{ID: latest.ID, Price: latest.Price, EtaMin: latest.EtaMin, Status: latest.Status}
	}
	return item
}

// calculateMaxOfferPrice keeps a driver below every offer of theirs that was declined since the last raise.
func calculateMaxOfferPrice(order model.Order, ownOffers []model.Offer) int {
	maxPrice := maxCounterFactor * order.OfferedPrice
	for _, offer := range ownOffers {
		if offer.DeclinedAtPrice != nil && *offer.DeclinedAtPrice == order.OfferedPrice {
			maxPrice = min(maxPrice, offer.Price-1)
		}
	}
	return maxPrice
}

func (s *Service) estimateArrivalMin(order model.Order, from geo.Point) int {
	durationS := geo.MeasureDistanceM(from, toPoint(order.Pickup)) / offRoadSpeedMPS
	if dataset, isOpen := s.Cities.Datasets[order.CityID]; isOpen {
		if drivingS, err := dataset.Router.EstimateDurationS(from, toPoint(order.Pickup)); err == nil {
			durationS = drivingS
		}
	}
	return min(max(int(math.Ceil(float64(durationS)/60)), 1), maxEtaMin)
}
