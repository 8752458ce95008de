package search

import (
	"cmp"
	"slices"
	"strings"

	"porukam/server/internal/geo"
)

const (
	neighbourHouseCount = 4
	// Parts of one street or settlement that OSM spells differently can be this far apart.
	duplicateAreaDistanceM = 3000
)

type candidate struct {
	target
	penalty int
	// numberGap is the difference from the requested house number. It orders other houses before distance does.
	numberGap int
	distanceM int
}

func compareCandidates(a, b candidate) int {
	return cmp.Or(a.penalty-b.penalty, a.numberGap-b.numberGap, a.distanceM-b.distanceM)
}

// ranking keeps the best candidates so far, in order and without duplicates.
type ranking struct {
	near  geo.Point
	limit int
	best  []candidate
}

func (r *ranking) listResults() []Result {
	results := []Result{}
	for _, candidate := range r.best {
		if candidate.penalty <= r.best[0].penalty+maxPenaltySpread {
			results = append(results, candidate.toResult(r.near))
		}
	}
	return results
}

// canAccept reports whether a candidate with penalty can still be among the results.
func (r *ranking) canAccept(penalty int) bool {
	if len(r.best) == 0 {
		return r.limit > 0
	}
	return penalty <= r.best[0].penalty+maxPenaltySpread && (len(r.best) < r.limit || penalty <= r.best[r.limit-1].penalty)
}

func (r *ranking) addPlace(place *place, reading *reading, penalty int) {
	if place.kind != KindStreet || reading.house.key == "" {
		r.add(candidate{target: target{place: place}, penalty: penalty})
	} else if r.canAccept(penalty) {
		r.addHouses(place, reading, penalty)
	}
}

func (r *ranking) add(added candidate) {
	if !r.canAccept(added.penalty) {
		return
	}
	added.distanceM = geo.MeasureDistanceM(r.near, added.getPoint())
	// Houses take the distance penalty of their street, which keeps the order among them.
	placeDistanceM := added.distanceM
	if added.house != nil {
		placeDistanceM = geo.MeasureDistanceM(r.near, added.place.point)
	} else if added.place.kind == KindStreet && !added.place.hasRoad {
		added.penalty += penaltyNoRoad
	}
	added.penalty += getDistancePenalty(added.place, placeDistanceM)
	if len(r.best) == r.limit && compareCandidates(added, r.best[r.limit-1]) >= 0 {
		return
	}
	isDuplicate := func(other candidate) bool { return added.isDuplicateOf(other.target) }
	insertionIndex, _ := slices.BinarySearchFunc(r.best, added, compareCandidates)
	if slices.ContainsFunc(r.best[:insertionIndex], isDuplicate) {
		return
	}
	r.best = takeFirst(slices.Insert(slices.DeleteFunc(r.best, isDuplicate), insertionIndex, added), r.limit)
}

// addHouses adds the requested house and the numbers that extend it or, when it is missing, the street and its nearest numbers.
func (r *ranking) addHouses(street *place, reading *reading, streetPenalty int) {
	requested := reading.house
	addHouse := func(house *house, penalty int) {
		numberGap := max(house.base-requested.base, requested.base-house.base)
		r.add(candidate{target: target{street, house}, penalty: streetPenalty + penalty, numberGap: numberGap})
	}

	isFound := false
	for index := range street.houses {
		switch house := &street.houses[index]; {
		case house.key == requested.key:
			isFound = true
			addHouse(house, 0)
		case house.isSlashVariantOf(requested):
			isFound = true
			addHouse(house, penaltySlashVariant)
		case house.base == requested.base:
			addHouse(house, penaltyOtherSuffix)
		case reading.isHouseLast && strings.HasPrefix(house.key, requested.key):
			addHouse(house, penaltyLongerNumber)
		}
	}
	if isFound {
		return
	}

	requestedIndex, _ := slices.BinarySearchFunc(street.houses, requested, func(house house, number houseNumber) int { return house.compare(number) })
	start := max(0, min(requestedIndex-neighbourHouseCount/2, len(street.houses)-neighbourHouseCount))
	for index := start; index < min(start+neighbourHouseCount, len(street.houses)); index++ {
		addHouse(&street.houses[index], penaltyNeighbourHouse)
	}
	r.add(candidate{target: target{place: street}, penalty: streetPenalty + penaltyMissingHouse})
}

// isDuplicateOf reports whether the user would see the two as one place.
func (t target) isDuplicateOf(other target) bool {
	if t.place.identity != other.place.identity || t.place.kind != other.place.kind || (t.house == nil) != (other.house == nil) {
		return false
	}
	if t.house != nil && t.house.key != other.house.key {
		return false
	}
	maxDistanceM := duplicateDistanceM
	if t.house == nil && t.place.kind != KindPOI && t.place.description == other.place.description {
		maxDistanceM = duplicateAreaDistanceM
	}
	return geo.MeasureDistanceM(t.getPoint(), other.getPoint()) <= maxDistanceM
}
