package order

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/database"
	"porukam/server/internal/model"
)

// ListOffers returns the offers on an order, oldest first: all of them to its passenger, and their own to a recipient.
func (s *Service) ListOffers(ctx context.Context, userID, orderID uuid.UUID) ([]api.Offer, error) {
	db := s.DB.WithContext(ctx)
	var order model.Order
	if err := db.Take(&order, "id = ?", orderID).Error; err != nil {
		return nil, database.MapNotFound(err, "order")
	}
	switch {
	case order.PassengerID == userID:
		offers, err := loadOfferViews(db.Where("order_id = ?", orderID))
		markBestOffer(offers)
		return offers, err
	case wasSentTo(order, userID):
		return loadOfferViews(db.Where("order_id = ? AND driver_id = ?", orderID, userID))
	default:
		return nil, errOrderNotFound
	}
}

// loadOfferViews returns the offers that match the conditions of query, oldest first.
func loadOfferViews(query *gorm.DB) ([]api.Offer, error) {
	var rows []struct {
		Offer  model.Offer `gorm:"embedded"`
		Driver party       `gorm:"embedded"`
	}
	err := query.Table("offers").Select("offers.*, " + partyColumns).
		Joins("JOIN users ON users.id = driver_id JOIN driver_profiles ON user_id = driver_id").
		Order("offers.id").Find(&rows).Error

	views := make([]api.Offer, len(rows))
	for index, row := range rows {
		offer := row.Offer
		views[index] = api.Offer{
			ID: offer.ID, OrderID: offer.OrderID, DriverID: offer.DriverID, Driver: row.Driver.toDriverSummary(),
			Price: offer.Price, EtaMin: offer.EtaMin, Kind: offer.Kind, Status: offer.Status, CreatedAt: offer.CreatedAt,
		}
	}
	return views, err
}

// markBestOffer marks one open offer: the lowest price, then the highest rating, then the lowest EtaMin, then the oldest.
func markBestOffer(offers []api.Offer) {
	var best *api.Offer
	for index, offer := range offers {
		if offer.Status == api.OfferStatusOpen && (best == nil || compareOffers(offer, *best) < 0) {
			best = &offers[index]
		}
	}
	if best != nil {
		best.IsBest = true
	}
}

func compareOffers(left, right api.Offer) int {
	return cmp.Or(
		cmp.Compare(left.Price, right.Price),
		cmp.Compare(getRatingOrZero(right.Driver), getRatingOrZero(left.Driver)),
		cmp.Compare(left.EtaMin, right.EtaMin),
	)
}

func getRatingOrZero(driver api.DriverSummary) float64 {
	if driver.Rating == nil {
		return 0
	}
	return *driver.Rating
}
