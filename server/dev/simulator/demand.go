package simulator

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"porukam/server/internal/geo"
	"porukam/server/internal/model"
)

const maxDriverSilence = 30 * time.Second

// demand is what the real users of one city are doing.
type demand struct {
	// searchingOrders are oldest first.
	searchingOrders []model.Order
	onlineDrivers   []onlineDriver
}

type onlineDriver struct {
	CityID string
	Point  geo.Point `gorm:"embedded"`
	IsBusy bool
}

func (d demand) hasOrder(orderID uuid.UUID) bool {
	return slices.ContainsFunc(d.searchingOrders, func(order model.Order) bool { return order.ID == orderID })
}

// loadDemand returns an entry for each open city with a real user.
func (s *Simulator) loadDemand(ctx context.Context) (map[string]*demand, error) {
	const isRealUser = "NOT deleted AND phone NOT LIKE '" + phonePrefix + "%'"
	db := s.server.DB.WithContext(ctx)

	var orders []model.Order
	err := db.Order("number").Find(&orders, "status = 'searching' AND passenger_id IN (SELECT id FROM users WHERE "+isRealUser+")").Error
	if err != nil {
		return nil, err
	}
	var drivers []onlineDriver
	err = db.Raw(`
		SELECT city_id, lat, lon, EXISTS (SELECT FROM orders WHERE driver_id = presences.driver_id AND finished_at IS NULL) AS is_busy
		FROM driver_presences AS presences
		WHERE online AND last_seen_at > ? AND driver_id IN (SELECT id FROM users WHERE `+isRealUser+`)`,
		s.server.Clock.Now().Add(-maxDriverSilence)).Find(&drivers).Error
	if err != nil {
		return nil, err
	}
	var cityIDs []string
	if err := db.Model(&model.User{}).Where(isRealUser).Distinct().Pluck("city_id", &cityIDs).Error; err != nil {
		return nil, err
	}

	demandByCityID := map[string]*demand{}
	for _, cityID := range cityIDs {
		if s.server.Datasets[cityID] != nil {
			demandByCityID[cityID] = &demand{}
		}
	}
	for _, order := range orders {
		if demand := demandByCityID[order.CityID]; demand != nil {
			demand.searchingOrders = append(demand.searchingOrders, order)
		}
	}
	for _, driver := range drivers {
		if demand := demandByCityID[driver.CityID]; demand != nil {
			demand.onlineDrivers = append(demand.onlineDrivers, driver)
		}
	}
	return demandByCityID, nil
}
