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

func rankMatches(matches []match, near geo.Point, limit int) []Result {
	results := []Result{}
	if len(matches) == 0 {
		return results
	}
	// No match beyond this bound can come within maxPenaltySpread of the best candidate.
	bestMatch := slices.MinFunc(matches, func(a, b match) int { return a.penalty - b.penalty })
	maxMatchPenalty := bestMatch.penalty + penaltyMissingHouse + maxPenaltySpread
	var candidates []candidate
	for _, match := range matches {
		if match.penalty <= maxMatchPenalty {
			candidates = appendCandidates(candidates, match)
		}
	}
	for index := range candidates {
		candidate := &candidates[index]
		candidate.distanceM = geo.MeasureDistanceM(near, candidate.getPoint())
		candidate.penalty += getDistancePenalty(candidate.place, candidate.distanceM)
	}
	slices.SortFunc(candidates, func(a, b candidate) int {
		return cmp.Or(a.penalty-b.penalty, a.numberGap-b.numberGap, a.distanceM-b.distanceM)
	})

	var chosen []target
	for _, candidate := range candidates {
		if len(chosen) >= limit || candidate.penalty > candidates[0].penalty+maxPenaltySpread {
			break
		}
		if !slices.ContainsFunc(chosen, candidate.isDuplicateOf) {
			chosen = append(chosen, candidate.target)
			results = append(results, candidate.toResult(near))
		}
	}
	return results
}

// appendCandidates appends the matched place or, for a street and a house number, the houses to offer.
func appendCandidates(candidates []candidate, match match) []candidate {
	street, requested := match.place, match.reading.house
	if requested.key == "" || street.kind != KindStreet {
		return append(candidates, candidate{target: target{place: match.place}, penalty: match.penalty})
	}
	addHouse := func(house *house, penalty int) {
		numberGap := max(house.base-requested.base, requested.base-house.base)
		candidates = append(candidates, candidate{target{street, house}, match.penalty + penalty, numberGap, 0})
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
		case match.reading.isHouseLast && strings.HasPrefix(house.key, requested.key):
			addHouse(house, penaltyLongerNumber)
		}
	}
	if isFound {
		return candidates
	}

	position, _ := slices.BinarySearchFunc(street.houses, requested, func(house house, number houseNumber) int { return house.compare(number) })
	start := max(0, min(position-neighbourHouseCount/2, len(street.houses)-neighbourHouseCount))
	for index := start; index < min(start+neighbourHouseCount, len(street.houses)); index++ {
		addHouse(&street.houses[index], penaltyNeighbourHouse)
	}
	return append(candidates, candidate{target: target{place: street}, penalty: match.penalty + penaltyMissingHouse})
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
