package operator

import (
	"context"

	"porukam/server/api"
)

// ListCities returns every city with the status of the dataset that this process has loaded.
func (s *Service) ListCities(ctx context.Context) ([]api.OperatorCity, error) {
	cities, err := s.Cities.ListCities(ctx)
	return mapRows(cities, func(city api.City) api.OperatorCity {
		item := api.OperatorCity{City: city}
		if dataset, isOpen := s.Cities.Datasets[city.ID]; isOpen {
			item.Dataset = &api.DatasetStatus{
				IsDemo: dataset.IsDemo, ImportedAt: dataset.ImportedAt, RoadCount: dataset.RoadCount, AddressCount: dataset.AddressCount,
			}
		}
		return item
	}), err
}
