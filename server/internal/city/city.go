// Package city holds the served cities and gives access to their datasets.
package city

import (
	"context"

	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/database"
	"porukam/server/internal/geodata"
)

const currency = "RUB"

// Service reads cities.
type Service struct {
	DB       *database.DB
	Datasets geodata.Catalog
}

// ListCities returns all cities, ordered by Russian name.
func (s *Service) ListCities(ctx context.Context) ([]api.City, error) {
	var cities []api.City
	if err := s.DB.WithContext(ctx).Order(`name COLLATE "C"`).Find(&cities).Error; err != nil {
		return nil, err
	}
	for index := range cities {
		s.fillDerivedFields(&cities[index])
	}
	return cities, nil
}

// GetCity returns a city, or a field error for cityId.
func (s *Service) GetCity(tx *gorm.DB, cityID string) (api.City, error) {
	var city api.City
	if _, err := FindArea(cityID); err != nil {
		return city, err
	}
	err := tx.Take(&city, "id = ?", cityID).Error
	s.fillDerivedFields(&city)
	return city, err
}

// GetDataset returns the roads and places of a city that is open.
func (s *Service) GetDataset(cityID string) (*geodata.Dataset, error) {
	if dataset, isOpen := s.Datasets[cityID]; isOpen {
		return dataset, nil
	}
	if _, err := FindArea(cityID); err != nil {
		return nil, err
	}
	return nil, apperror.New(api.ErrorCodeCityNotOpen, "city %s has no dataset", cityID)
}

// FindArea returns the centre and radius of a city, or a field error for cityId.
func FindArea(cityID string) (geodata.Area, error) {
	area, isFound := geodata.FindArea(cityID)
	if !isFound {
		return geodata.Area{}, apperror.NewInvalidField("cityId", api.FieldErrorCodeUnknownCity, "cityId is not one of the served cities", nil)
	}
	return area, nil
}

func (s *Service) fillDerivedFields(city *api.City) {
	city.Currency = currency
	_, city.IsOpen = s.Datasets[city.ID]
}
