package operator

import (
	"context"

	"porukam/server/api"
)

// ListCities returns every city with the status of the dataset that this process has loaded, and the latest fare changes.
func (s *Service) ListCities(ctx context.Context) (api.OperatorCityList, error) {
	cities, err := s.Cities.ListCities(ctx)
	if err != nil {
		return api.OperatorCityList{}, err
	}
	cityIDs := mapSlice(cities, func(city api.City) string { return city.ID })
	auditLog, err := listAuditEntries(s.DB.WithContext(ctx), cityIDs...)
	return api.OperatorCityList{Items: mapSlice(cities, s.buildCityView), AuditLog: auditLog}, err
}

func (s *Service) buildCityView(city api.City) api.OperatorCity {
	view := api.OperatorCity{City: city}
	if dataset, isOpen := s.Cities.Datasets[city.ID]; isOpen {
		view.Dataset = &api.DatasetStatus{
			IsDemo: dataset.IsDemo, ImportedAt: dataset.ImportedAt, RoadCount: dataset.RoadCount, AddressCount: dataset.AddressCount,
		}
	}
	return view
}
