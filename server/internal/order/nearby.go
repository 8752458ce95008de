package order

import (
	"cmp"
	"context"
	"math"
	"slices"

	"porukam/server/api"
	"porukam/server/internal/geo"
)

const (
	maxNearbyCarCount = 20
	// The grid of coarse positions: about 110 m by 130 m in Ryazan.
	latCellsPerDegree = 1000
	lonCellsPerDegree = 500
)

// ListNearbyDrivers returns the eligible drivers within the widest dispatch radius, without identity or exact position.
func (s *Service) ListNearbyDrivers(ctx context.Context, center geo.Point) (api.NearbyDrivers, error) {
	drivers, err := s.findEligibleDriversAround(s.DB.WithContext(ctx), center, widenedRadiusM)
	cars := make([]api.Position, len(drivers))
	for index, driver := range drivers {
		cars[index] = api.Position{
			Lat:     math.Round(driver.Point.Lat*latCellsPerDegree) / latCellsPerDegree,
			Lon:     math.Round(driver.Point.Lon*lonCellsPerDegree) / lonCellsPerDegree,
			Heading: driver.Heading,
		}
	}
	measureDistanceM := func(car api.Position) int { return geo.MeasureDistanceM(center, geo.Point{Lat: car.Lat, Lon: car.Lon}) }
	slices.SortFunc(cars, func(left, right api.Position) int {
		return cmp.Compare(measureDistanceM(left), measureDistanceM(right))
	})
	return api.NearbyDrivers{Items: cars[:min(len(cars), maxNearbyCarCount)], DriverCount: len(cars), RadiusM: widenedRadiusM}, err
}
