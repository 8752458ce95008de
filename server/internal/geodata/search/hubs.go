package search

import (
	"cmp"
	"slices"
	"strings"

	"porukam/server/internal/geo"
)

const (
	maxHubDistanceM        = 30_000
	maxRailwayStationCount = 2
)

var freightStationMarkers = []string{"сортировочн", "товарн", "грузов", "порт"}

// selectHubs returns the city's main railway stations, its bus station and its airport.
func selectHubs(places []*place, cityName string, center geo.Point) []*place {
	listNearest := func(kind Kind) []*place {
		var found []*place
		for _, place := range places {
			if place.kind == kind && place.category != categoryHalt && geo.MeasureDistanceM(center, place.point) <= maxHubDistanceM {
				found = append(found, place)
			}
		}
		slices.SortStableFunc(found, func(a, b *place) int { return compareDistances(center, a.point, b.point) })
		return found
	}

	// Ends of city bus lines are tagged as bus stations too.
	busStations := listNearest(KindBusStation)
	slices.SortStableFunc(busStations, func(a, b *place) int {
		return cmp.Or(
			compareFlags(containsAny(a.label, "вокзал"), containsAny(b.label, "вокзал")),
			compareFlags(containsAny(a.label, "автостанция"), containsAny(b.label, "автостанция")),
		)
	})
	return slices.Concat(
		selectMainStations(listNearest(KindRailwayStation), cityName),
		takeFirst(busStations, 1),
		takeFirst(listNearest(KindAirport), 1),
	)
}

// selectMainStations returns the passenger stations that are named after the city, or else the nearest station.
func selectMainStations(stations []*place, cityName string) []*place {
	var mainStations []*place
	for _, station := range stations {
		isListed := slices.ContainsFunc(mainStations, func(other *place) bool { return other.identity == station.identity })
		if strings.HasPrefix(station.label, cityName) && !containsAny(station.label, freightStationMarkers...) && !isListed {
			mainStations = append(mainStations, station)
		}
	}
	if len(mainStations) == 0 {
		return takeFirst(stations, 1)
	}
	return takeFirst(mainStations, maxRailwayStationCount)
}

func containsAny(label string, parts ...string) bool {
	return slices.ContainsFunc(parts, func(part string) bool { return strings.Contains(strings.ToLower(label), part) })
}

func takeFirst[T any](values []T, count int) []T {
	return values[:min(count, len(values))]
}
