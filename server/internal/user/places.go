package user

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"porukam/server/api"
	"porukam/server/internal/auth"
	"porukam/server/internal/geo"
	"porukam/server/internal/model"
	"porukam/server/internal/usertext"
)

const (
	maxRecentPlaceCount = 10
	recentOrderCount    = 100
	// Dropoffs with one label within this distance are one place. Farther apart, they are two shops of a chain.
	samePlaceDistanceM = 150
)

type savedPlace struct {
	UserID uuid.UUID          `gorm:"primaryKey"`
	CityID string             `gorm:"primaryKey"`
	Kind   api.SavedPlaceKind `gorm:"primaryKey"`
	Place  api.Place          `gorm:"embedded"`
}

// ListSavedPlaces returns Home and Work in the user's current city.
func (s *Service) ListSavedPlaces(ctx context.Context, user model.User) ([]api.SavedPlace, error) {
	var rows []savedPlace
	err := s.DB.WithContext(ctx).Order("kind").Find(&rows, "user_id = ? AND city_id = ?", user.ID, user.CityID).Error
	places := make([]api.SavedPlace, len(rows))
	for index, row := range rows {
		places[index] = api.SavedPlace{Kind: row.Kind, Place: row.Place}
	}
	return places, err
}

// SavePlace sets Home or Work in the user's current city.
func (s *Service) SavePlace(ctx context.Context, userID uuid.UUID, kind api.SavedPlaceKind, place api.Place) (api.SavedPlace, error) {
	var err error
	if place.Label, err = usertext.CleanLine("label", place.Label); err != nil {
		return api.SavedPlace{}, err
	}
	return api.SavedPlace{Kind: kind, Place: place}, s.DB.Transact(ctx, func(tx *gorm.DB) error {
		user, err := auth.LockUser(tx, userID)
		if err != nil {
			return err
		}
		row := savedPlace{UserID: userID, CityID: user.CityID, Kind: kind, Place: place}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
	})
}

// DeleteSavedPlace removes Home or Work in the user's current city, if it is set.
func (s *Service) DeleteSavedPlace(ctx context.Context, user model.User, kind api.SavedPlaceKind) error {
	return s.DB.WithContext(ctx).Delete(&savedPlace{UserID: user.ID, CityID: user.CityID, Kind: kind}).Error
}

// ListRecentPlaces returns the distinct dropoffs of the user's latest orders in the current city, newest first.
func (s *Service) ListRecentPlaces(ctx context.Context, user model.User) ([]api.RecentPlace, error) {
	var orders []model.Order
	err := s.DB.WithContext(ctx).Select("dropoff_label", "dropoff_lat", "dropoff_lon", "status", "final_price").
		Order("number DESC").Limit(recentOrderCount).Find(&orders, "passenger_id = ? AND city_id = ?", user.ID, user.CityID).Error
	if err != nil {
		return nil, err
	}

	places := []api.RecentPlace{}
	for _, order := range orders {
		index := slices.IndexFunc(places, func(recent api.RecentPlace) bool { return isSamePlace(recent.Place, order.Dropoff) })
		if index < 0 {
			index, places = len(places), append(places, api.RecentPlace{Place: order.Dropoff})
		}
		if places[index].LastPrice == nil && order.Status == api.OrderStatusCompleted {
			places[index].LastPrice = order.FinalPrice
		}
	}
	return places[:min(len(places), maxRecentPlaceCount)], nil
}

func isSamePlace(a, b api.Place) bool {
	return a.Label == b.Label && geo.MeasureDistanceM(geo.Point{Lat: a.Lat, Lon: a.Lon}, geo.Point{Lat: b.Lat, Lon: b.Lon}) <= samePlaceDistanceM
}
