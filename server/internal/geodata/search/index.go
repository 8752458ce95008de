package search

import (
	"regexp"
	"slices"

	"github.com/tidwall/rtree"

	"porukam/server/internal/geo"
)

// hyphenatedWord matches the joint of "Рабоче-Крестьянская", which people also write as one word.
var hyphenatedWord = regexp.MustCompile(`(\pL)-(\pL)`)

// Result is a found place.
type Result struct {
	geo.Place
	Kind Kind
	// Description is the settlement, or a POI's address. It may be empty.
	Description string
	// DistanceM is the straight-line distance from the point that the caller passed.
	DistanceM int
}

// Index answers queries over one dataset. It is immutable, so it is safe for concurrent use.
type Index struct {
	cityWord      string
	vocabulary    vocabulary
	documentCount int
	targetsByArea rtree.RTreeG[target]
	// settlementsByExtent leaves out the city itself, whose name would not tell its parts apart.
	settlementsByExtent rtree.RTreeG[*place]
	hubs                []*place
}

// NewIndex indexes the entries of the city named cityName.
func NewIndex(cityName string, entries []Entry) *Index {
	settlements := newSettlementLocator(cityName, entries)
	builder := documentBuilder{formsByWord: map[string]wordForms{}}
	index := &Index{cityWord: romanize(getToken(splitTokens(cityName), 0).text)}
	index.addStreets(entries, settlements, &builder)
	namedPlaces := index.addNamedPlaces(entries, settlements, &builder)
	index.vocabulary, index.documentCount = newVocabulary(builder.formsByWord, builder.documents), len(builder.documents)

	index.hubs = selectHubs(namedPlaces, cityName, findCityCenter(cityName, entries))
	for _, hub := range index.hubs {
		hub.isHub = true
	}
	for _, document := range builder.documents {
		document.penalty += getKindPenalty(document.place)
	}
	return index
}

func (index *Index) addStreets(entries []Entry, settlements *settlementLocator, builder *documentBuilder) {
	parsedNumbers := map[string]houseNumber{}
	for _, group := range groupStreets(entries, settlements) {
		street, otherNames := newStreet(group, parsedNumbers)
		builder.addDocument(street, street.label, 0, group.settlement)
		if joinedName := hyphenatedWord.ReplaceAllString(street.label, "$1$2"); joinedName != street.label {
			builder.addDocument(street, joinedName, penaltyOtherName, group.settlement)
		}
		for _, name := range otherNames {
			builder.addDocument(street, name, penaltyOtherStreetName, group.settlement)
		}
		for houseIndex := range street.houses {
			index.insertTarget(target{street, &street.houses[houseIndex]})
		}
	}
}

func (index *Index) addNamedPlaces(entries []Entry, settlements *settlementLocator, builder *documentBuilder) []*place {
	var places []*place
	for entryIndex := range entries {
		entry := &entries[entryIndex]
		if entry.Kind == KindAddress || entry.Kind == KindStreet || settlements.isRepeated(entry) {
			continue
		}
		settlement := settlements.findName(entry)
		named := newNamedPlace(entry, settlement)
		places = append(places, named)
		builder.addDocument(named, entry.Name, 0, settlement, entry.Street)
		for _, name := range entry.OtherNames {
			builder.addDocument(named, name, penaltyOtherName, settlement, entry.Street)
		}
		if entry.Kind != KindSettlement {
			index.insertTarget(target{place: named})
		} else if entry.Name != settlements.cityName {
			index.insertSettlement(named)
		}
	}
	return places
}

// findCityCenter returns the city's own point or, in an extract that lacks it, the middle of the entries.
func findCityCenter(cityName string, entries []Entry) geo.Point {
	isCity := func(entry Entry) bool {
		return entry.Name == cityName && (entry.Category == "city" || entry.Category == "town")
	}
	if cityIndex := slices.IndexFunc(entries, isCity); cityIndex >= 0 {
		return entries[cityIndex].Point
	}
	if len(entries) == 0 {
		return geo.Point{}
	}
	points := make([]geo.Point, len(entries))
	for entryIndex, entry := range entries {
		points[entryIndex] = entry.Point
	}
	return findMiddlePoint(points)
}

// Search returns at most limit matches of query: best first, and nearest to near among equals.
// When a street lacks the requested house, the street itself precedes the houses with the nearest numbers.
func (index *Index) Search(query string, near geo.Point, limit int) []Result {
	ranking := ranking{near: near, limit: limit}
	index.rankDocuments(parseQuery(query, index.cityWord), &ranking)
	return ranking.listResults()
}

// ListHubs returns the city's main railway stations (at most two), bus station and airport, in that order.
func (index *Index) ListHubs(near geo.Point) []Result {
	results := make([]Result, len(index.hubs))
	for hubIndex, hub := range index.hubs {
		results[hubIndex] = target{place: hub}.toResult(near)
	}
	return results
}
