package search

import (
	"cmp"
	"slices"

	"porukam/server/internal/geo"
)

// Objects with one name or address within this distance are one place, such as a building and a shop inside it.
const duplicateDistanceM = 150

// place is a street with its houses, or a named object.
type place struct {
	kind        Kind
	category    string
	label       string
	description string
	// identity is equal for places whose names differ only in spelling, such as "улица им. Репина" and "ул. Репина".
	identity string
	point    geo.Point
	// address is the house number of a POI.
	address houseNumber
	// houses are sorted by number.
	houses  []house
	hasRoad bool
	isHub   bool
}

type house struct {
	houseNumber
	// label is the number as OSM spells it.
	label      string
	point      geo.Point
	isBuilding bool
}

// target is one possible result: a place, or one house of a street.
type target struct {
	place *place
	house *house
}

func (t target) getPoint() geo.Point {
	if t.house != nil {
		return t.house.point
	}
	return t.place.point
}

func (t target) toResult(near geo.Point) Result {
	result := Result{
		Place:       geo.Place{Label: t.place.label, Point: t.getPoint()},
		Kind:        t.place.kind,
		Description: t.place.description,
		DistanceM:   geo.MeasureDistanceM(near, t.getPoint()),
	}
	if t.house != nil {
		result.Label, result.Kind = formatAddress(t.place.label, t.house.label), KindAddress
	}
	return result
}

func formatAddress(street, houseNumber string) string {
	return street + ", " + houseNumber
}

// streetGroup holds the addresses and road sections that have one street name in one settlement.
type streetGroup struct {
	name, settlement string
	entries          []*Entry
}

func groupStreets(entries []Entry, settlements *settlementLocator) []*streetGroup {
	var groups []*streetGroup
	groupsByName := map[[2]string]*streetGroup{}
	for index := range entries {
		entry := &entries[index]
		if entry.Kind != KindAddress && entry.Kind != KindStreet {
			continue
		}
		key := [2]string{cmp.Or(entry.Name, entry.Street), settlements.findName(entry)}
		if groupsByName[key] == nil {
			groupsByName[key] = &streetGroup{name: key[0], settlement: key[1]}
			groups = append(groups, groupsByName[key])
		}
		groupsByName[key].entries = append(groupsByName[key].entries, entry)
	}
	return groups
}

// newStreet also returns the street's other names. parsedNumbers caches parseHouseNumber.
func newStreet(group *streetGroup, parsedNumbers map[string]houseNumber) (street *place, otherNames []string) {
	street = &place{kind: KindStreet, label: group.name, description: group.settlement}
	var roadPoints, housePoints []geo.Point
	for _, entry := range group.entries {
		if entry.Kind == KindStreet {
			roadPoints = append(roadPoints, entry.Point)
			otherNames = append(otherNames, entry.OtherNames...)
			continue
		}
		number, isParsed := parsedNumbers[entry.HouseNumber]
		if !isParsed {
			number = parseHouseNumber(entry.HouseNumber)
			parsedNumbers[entry.HouseNumber] = number
		}
		housePoints = append(housePoints, entry.Point)
		street.houses = append(street.houses, house{number, entry.HouseNumber, entry.Point, entry.Category == categoryBuilding})
	}
	street.hasRoad = len(roadPoints) > 0
	if !street.hasRoad {
		roadPoints = housePoints
	}
	street.point = findMiddlePoint(roadPoints)
	street.houses = mergeHouses(street.houses)
	slices.Sort(otherNames)
	return street, slices.Compact(otherNames)
}

// findMiddlePoint returns the one of points that is nearest to their mean.
func findMiddlePoint(points []geo.Point) geo.Point {
	var mean geo.Point
	for _, point := range points {
		mean.Lat += point.Lat / float64(len(points))
		mean.Lon += point.Lon / float64(len(points))
	}
	return slices.MinFunc(points, func(a, b geo.Point) int { return compareDistances(mean, a, b) })
}

func compareDistances(origin, a, b geo.Point) int {
	return cmp.Compare(geo.MeasureDistanceM(origin, a), geo.MeasureDistanceM(origin, b))
}

// mergeHouses sorts houses and keeps one of each set of duplicates, a building if there is one.
func mergeHouses(houses []house) []house {
	slices.SortStableFunc(houses, func(a, b house) int {
		return cmp.Or(a.compare(b.houseNumber), compareFlags(a.isBuilding, b.isBuilding))
	})
	return slices.Clone(slices.CompactFunc(houses, func(a, b house) bool {
		return a.key == b.key && geo.MeasureDistanceM(a.point, b.point) <= duplicateDistanceM
	}))
}

// compareFlags sorts true before false.
func compareFlags(a, b bool) int {
	switch {
	case a == b:
		return 0
	case a:
		return -1
	}
	return 1
}

func newNamedPlace(entry *Entry, settlement string) *place {
	named := &place{kind: entry.Kind, category: entry.Category, label: entry.Name, description: settlement, point: entry.Point}
	if entry.Street != "" && entry.HouseNumber != "" {
		named.description = formatAddress(entry.Street, entry.HouseNumber)
		named.address = parseHouseNumber(entry.HouseNumber)
	}
	if named.description == named.label {
		named.description = ""
	}
	if entry.Kind == KindAirport && !containsAny(entry.Name, "аэропорт") {
		named.label = "Аэропорт " + entry.Name
	}
	return named
}
