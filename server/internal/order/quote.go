package order

import (
	"context"
	"errors"
	"math"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/geo"
	"porukam/server/internal/geodata/routing"
	"porukam/server/internal/model"
)

const (
	baseFare       = 60
	farePerKm      = 14
	farePerMinute  = 4
	maxPriceFactor = 10

	minTripDistanceM = 20
)

// CreateQuote returns the route, the suggested fare and the price limits of a trip in the passenger's city.
func (s *Service) CreateQuote(ctx context.Context, passenger model.User, request api.QuoteRequest) (api.Quote, error) {
	db := s.DB.WithContext(ctx)
	city, err := s.Cities.GetCity(db, passenger.CityID)
	if err != nil {
		return api.Quote{}, err
	}
	quote, err := s.calculateQuote(city.ID, city.MinFare, request.Pickup, request.Dropoff)
	if err != nil {
		return quote, err
	}
	credit, err := s.Referrals.GetCredit(db, passenger.ID)
	quote.AvailableDiscount, quote.BonusBalance = credit.AvailableDiscount, credit.BonusBalance
	return quote, err
}

func (s *Service) calculateQuote(cityID string, minFare int, pickup, dropoff api.Place) (api.Quote, error) {
	dataset, err := s.Cities.GetDataset(cityID)
	if err != nil {
		return api.Quote{}, err
	}
	route, err := dataset.Router.FindRoute(toPoint(pickup), toPoint(dropoff))
	if err != nil {
		return api.Quote{}, describeRouteError(err)
	}
	// One-way streets can give two adjacent points a long route, and two distant points can snap to one.
	if min(route.DistanceM, geo.MeasureDistanceM(toPoint(pickup), toPoint(dropoff))) < minTripDistanceM {
		return api.Quote{}, apperror.NewInvalidField("dropoff", api.FieldErrorCodeSamePlace, "dropoff is at the pickup", nil)
	}
	suggestedFare := calculateSuggestedFare(minFare, route.DistanceM, route.DurationS)
	return api.Quote{
		DistanceM: route.DistanceM, DurationS: route.DurationS, Polyline: route.EncodePolyline(),
		UsesFerry: route.UsesFerry, UsesWinterRoad: route.UsesWinterRoad,
		SuggestedFare: suggestedFare, MinPrice: minFare, MaxPrice: calculateMaxPrice(suggestedFare),
	}, nil
}

func describeRouteError(err error) error {
	switch {
	case errors.Is(err, routing.ErrOriginOffRoad):
		return apperror.NewInvalidField("pickup", api.FieldErrorCodeOffRoad, err.Error(), nil)
	case errors.Is(err, routing.ErrDestinationOffRoad):
		return apperror.NewInvalidField("dropoff", api.FieldErrorCodeOffRoad, err.Error(), nil)
	case errors.Is(err, routing.ErrNoRoute):
		return apperror.NewInvalidField("dropoff", api.FieldErrorCodeNoRoute, err.Error(), nil)
	default:
		return err
	}
}

func calculateSuggestedFare(minFare, distanceM, durationS int) int {
	fare := baseFare + float64(farePerKm*distanceM)/1000 + float64(farePerMinute*durationS)/60
	return max(minFare, int(math.Round(fare)))
}

func calculateMaxPrice(suggestedFare int) int {
	return maxPriceFactor * suggestedFare
}

func toPoint(place api.Place) geo.Point {
	return geo.Point{Lat: place.Lat, Lon: place.Lon}
}
