package search

// Results are ordered by the sum of these penalties. A missing house costs less than any doubt about the street
// (a prefix, a typo, a former name, another type, an extra word), so a house on a similar street never outranks the requested street.
const (
	penaltyKeyboardLayout = 1
	penaltyOtherName      = 2
	// "Лесная 2" is a house before it is "2-я Лесная".
	penaltyNumberAsName    = 2
	penaltySameSound       = 5
	penaltyPrefix          = 14
	penaltyOtherStreetName = 15
	penaltyTypo            = 22
	penaltyTwoTypos        = 28

	// "Садовая 30" is not "Большая Садовая, 30" while there is a Садовая.
	penaltyUntypedWordInAddress = 14

	penaltySlashVariant = 4
	penaltyMissingHouse = 9
	// A street that only addresses mention is often a careless spelling of a mapped one.
	penaltyNoRoad = 1
	// Other houses follow their street: the same number with a suffix, longer numbers, then the nearest numbers.
	penaltyOtherSuffix    = penaltyMissingHouse + 2
	penaltyLongerNumber   = penaltyMissingHouse + 3
	penaltyNeighbourHouse = penaltyMissingHouse + 4

	// Matches that are this much worse than the best one are noise.
	maxPenaltySpread = 20
)

// unmatchedQueryWordPenalties is the cost of a typed word that the place does not have. A number must match.
var unmatchedQueryWordPenalties = [...]int{
	classPlain: 36, classNumber: 36, classFirstLetters: 16, classStreetType: 16, classCity: 12, classFiller: 2,
}

// untypedWordPenalties is the cost of a word of the name that the query does not have.
var untypedWordPenalties = [...]int{roleName: 6, roleNumber: 14, roleStreetType: 0, roleFiller: 1, roleKeyword: 0, roleContext: 0}

// maxUntypedPenalty keeps a long official name findable by one word.
const maxUntypedPenalty = 18

// minorCategories often repeat the name of the street or the place that the user means.
var minorCategories = map[string]bool{
	"bus_stop": true, "tram_stop": true, "memorial": true, "tomb": true, "artwork": true, categoryBuilding: true, categoryHalt: true,
}

// getKindPenalty orders equally good matches by how often people go to such a place.
func getKindPenalty(place *place) int {
	switch {
	case place.isHub:
		return 0
	case place.kind == KindSettlement && settlementRadiiM[place.category] >= settlementRadiiM["town"]:
		return 1
	case place.kind == KindStreet || place.kind == KindAirport:
		return 2
	case minorCategories[place.category]:
		return 9
	}
	return 4
}

// getDistancePenalty prefers the user's own town to a slightly better match far away.
func getDistancePenalty(place *place, distanceM int) int {
	const freeDistanceM, metresPerPoint, maxPenalty = 10_000, 3000, 15
	if place.kind == KindSettlement || place.kind == KindAirport || place.isHub {
		return 0
	}
	return min(max(distanceM-freeDistanceM, 0)/metresPerPoint, maxPenalty)
}
