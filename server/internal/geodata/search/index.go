package search

import (
	"cmp"
	"slices"
	"strings"

	"porukam/server/internal/geo"
)

const maxNearestDistanceM = 150

// Result is a found place.
type Result struct {
	geo.Place
	Kind Kind
	// Description is the settlement, or a POI's address.
	Description string
	// DistanceM is the straight-line distance from the point that the caller passed.
	DistanceM int
}

// Index answers queries over one dataset. It is immutable, so it is safe for concurrent use.
type Index struct {
	results []Result
}

// NewIndex indexes the entries of the city named cityName.
func NewIndex(cityName string, entries []Entry) *Index {
	index := &Index{}
	for _, entry := range entries {
		label := cmp.Or(entry.Name, entry.Street+", "+entry.HouseNumber)
		place := geo.Place{Label: label, Point: entry.Point}
		index.results = append(index.results, Result{Place: place, Kind: entry.Kind, Description: cmp.Or(entry.Settlement, cityName)})
	}
	return index
}

// Search returns at most limit matches of query, best first and nearest to near among equals.
func (index *Index) Search(query string, near geo.Point, limit int) []Result {
	words := strings.Fields(strings.ToLower(query))
	results := index.listNearest(near, func(result Result) bool {
		label := strings.ToLower(result.Label)
		return !slices.ContainsFunc(words, func(word string) bool { return !strings.Contains(label, word) })
	})
	return results[:min(limit, len(results))]
}

// FindNearest returns the address or POI nearest to point, or false when none is near.
func (index *Index) FindNearest(point geo.Point) (Result, bool) {
	results := index.listNearest(point, func(result Result) bool { return result.Kind != KindStreet && result.Kind != KindSettlement })
	if len(results) == 0 || results[0].DistanceM > maxNearestDistanceM {
		return Result{}, false
	}
	return results[0], true
}

// ListHubs returns the city's main railway stations, bus station and airport.
func (index *Index) ListHubs(near geo.Point) []Result {
	return index.listNearest(near, func(result Result) bool {
		return result.Kind == KindRailwayStation || result.Kind == KindBusStation || result.Kind == KindAirport
	})
}

func (index *Index) listNearest(near geo.Point, isMatch func(Result) bool) []Result {
	var results []Result
	for _, result := range index.results {
		if isMatch(result) {
			result.DistanceM = geo.MeasureDistanceM(near, result.Point)
			results = append(results, result)
		}
	}
	slices.SortFunc(results, func(a, b Result) int { return a.DistanceM - b.DistanceM })
	return results
}
