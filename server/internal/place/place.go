// Package place answers address queries from a city's dataset.
package place

import (
	"fmt"

	"porukam/server/api"
	"porukam/server/internal/city"
	"porukam/server/internal/geo"
	"porukam/server/internal/geodata"
	"porukam/server/internal/geodata/search"
)

const (
	maxResultCount   = 15
	maxRoadDistanceM = 150
)

// Search returns the best matches of params.Query. Distances are from the given point, or else from the city centre.
func Search(dataset *geodata.Dataset, params api.SearchPlacesParams) ([]api.PlaceResult, error) {
	area, err := city.FindArea(dataset.CityID)
	if err != nil {
		return nil, err
	}
	origin := area.Center
	if params.Lat != nil && params.Lon != nil {
		origin = geo.Point{Lat: *params.Lat, Lon: *params.Lon}
	}
	return convertResults(dataset.Places.Search(params.Query, origin, maxResultCount)), nil
}

// ListHubs returns the city's stations and airport, with distances from the city centre.
func ListHubs(dataset *geodata.Dataset) ([]api.PlaceResult, error) {
	area, err := city.FindArea(dataset.CityID)
	if err != nil {
		return nil, err
	}
	return convertResults(dataset.Places.ListHubs(area.Center)), nil
}

// ReverseGeocode labels point with the first of these that is near: an address or POI, a named road, a settlement.
// Otherwise the label is the coordinates, in a format that the app recognises and words in each viewer's language.
func ReverseGeocode(dataset *geodata.Dataset, point geo.Point) api.PlaceResult {
	nearest, isFound := findLabelSource(dataset, point)
	if !isFound {
		label := fmt.Sprintf("%.5f, %.5f", point.Lat, point.Lon)
		return api.PlaceResult{Label: label, Lat: point.Lat, Lon: point.Lon, Kind: api.PlaceKindPin}
	}
	nearest.Point = point
	return convertResult(nearest)
}

func findLabelSource(dataset *geodata.Dataset, point geo.Point) (search.Result, bool) {
	if nearest, isFound := dataset.Places.FindNearest(point); isFound {
		return nearest, true
	}
	settlement, isInSettlement := dataset.Places.FindSettlement(point)
	if name, distanceM, isFound := dataset.Router.FindRoadName(point, maxRoadDistanceM); isFound {
		return search.Result{Place: geo.Place{Label: name}, Kind: search.KindStreet, Description: settlement.Label, DistanceM: distanceM}, true
	}
	return settlement, isInSettlement
}

func convertResults(results []search.Result) []api.PlaceResult {
	converted := make([]api.PlaceResult, len(results))
	for index, result := range results {
		converted[index] = convertResult(result)
	}
	return converted
}

func convertResult(result search.Result) api.PlaceResult {
	return api.PlaceResult{
		Label: result.Label, Lat: result.Lat, Lon: result.Lon,
		Kind: api.PlaceKind(result.Kind), Description: result.Description, DistanceM: result.DistanceM,
	}
}
