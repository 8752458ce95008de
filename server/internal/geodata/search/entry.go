// Package search finds addresses, streets, POIs, stations and settlements by typed text or by coordinate.
package search

import (
	"slices"
	"strings"

	"github.com/paulmach/osm"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata/osmtag"
)

// Kind is the type of a search entry.
type Kind string

// The kinds of search entries.
const (
	KindAddress        Kind = "address"
	KindStreet         Kind = "street"
	KindPOI            Kind = "poi"
	KindRailwayStation Kind = "railway_station"
	KindBusStation     Kind = "bus_station"
	KindAirport        Kind = "airport"
	KindSettlement     Kind = "settlement"
)

// Entry is one searchable OSM object, as a dataset stores it. NewIndex merges duplicates.
type Entry struct {
	Kind  Kind
	Point geo.Point
	// Name is empty for an address.
	Name string
	// OtherNames are searched but never shown.
	OtherNames []string
	// Category is the OSM tag value that classifies the object, such as "pharmacy", "halt" or "village".
	Category    string
	Street      string
	HouseNumber string
	Settlement  string
}

// Categories that this package gives a meaning to.
const (
	categoryBuilding = "building"
	categoryHalt     = "halt"
)

var (
	poiKeys       = []string{"amenity", "shop", "tourism", "leisure", "healthcare", "office", "historic", "craft"}
	otherNameKeys = []string{"name", "name:en", "alt_name", "short_name", "official_name", "loc_name", "old_name", "brand"}
	placeTypes    = []string{"city", "town", "village", "hamlet", "suburb", "quarter", "neighbourhood", "allotments"}
	// Aerodromes of other types and without an IATA code have no passenger flights.
	passengerAerodromeTypes = []string{"international", "regional", "public"}
	// Platforms, paths and planned roads carry names of streets or routes that no car can reach.
	nonStreetHighways = []string{"platform", "path", "footway", "cycleway", "steps", "proposed", "construction", "corridor"}
)

// IsSearchable reports whether ExtractEntries returns an entry for tags.
func IsSearchable(tags osm.Tags) bool {
	return len(ExtractEntries(tags, geo.Point{})) > 0
}

// ExtractEntries returns the entries of one OSM object. point is a node's position, a road's midpoint or an area's centre.
func ExtractEntries(tags osm.Tags, point geo.Point) []Entry {
	if len(tags) == 0 {
		return nil
	}
	address := Entry{
		Kind:        KindAddress,
		Point:       point,
		Street:      osmtag.FindFirstValue(tags, "addr:street", "addr:place"),
		HouseNumber: osmtag.FindFirstValue(tags, "addr:housenumber"),
		Settlement:  osmtag.FindFirstValue(tags, "addr:city"),
	}
	if tags.Find("building") != "" {
		address.Category = categoryBuilding
	}
	var entries []Entry
	if address.Street != "" && address.HouseNumber != "" {
		entries = append(entries, address)
	}

	named := address
	named.Name = osmtag.FindName(tags)
	named.Kind, named.Category = classifyObject(tags)
	if named.Kind == KindBusStation && named.Name == "" {
		named.Name = "Автостанция"
	}
	if named.Kind != "" && named.Name != "" {
		named.OtherNames = listOtherNames(tags, named.Name)
		entries = append(entries, named)
	}
	return entries
}

// classifyObject returns an empty kind for an object that is not searched by name.
func classifyObject(tags osm.Tags) (kind Kind, category string) {
	highway, railway, aeroway := tags.Find("highway"), tags.Find("railway"), tags.Find("aeroway")
	switch {
	case aeroway == "aerodrome" && !hasPassengerFlights(tags):
		return KindPOI, aeroway
	case aeroway == "aerodrome":
		return KindAirport, aeroway
	case railway == "tram_stop" || railway == "station" && slices.Contains([]string{"light_rail", "subway"}, tags.Find("station")):
		return KindPOI, "tram_stop"
	case railway == "station" || railway == categoryHalt:
		return KindRailwayStation, railway
	case tags.Find("amenity") == "bus_station":
		return KindBusStation, "bus_station"
	case slices.Contains(placeTypes, tags.Find("place")):
		return KindSettlement, tags.Find("place")
	case highway == "bus_stop":
		return KindPOI, highway
	case highway != "" && !slices.Contains(nonStreetHighways, highway):
		return KindStreet, ""
	}
	if category := osmtag.FindFirstValue(tags, poiKeys...); category != "" {
		return KindPOI, category
	}
	if tags.Find("building") != "" {
		return KindPOI, categoryBuilding
	}
	return "", ""
}

func hasPassengerFlights(tags osm.Tags) bool {
	aerodromeType := osmtag.FindFirstValue(tags, "aerodrome:type", "aerodrome")
	return slices.Contains(passengerAerodromeTypes, aerodromeType) || tags.Find("iata") != "" && aerodromeType != "military"
}

func listOtherNames(tags osm.Tags, name string) []string {
	var names []string
	for _, key := range otherNameKeys {
		for otherName := range strings.SplitSeq(tags.Find(key), ";") {
			if otherName != "" && otherName != name && !slices.Contains(names, otherName) {
				names = append(names, otherName)
			}
		}
	}
	return names
}
