package search_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/internal/geodata/search"
)

func TestExtractEntriesClassifiesObjects(t *testing.T) {
	expectedKindsByTags := map[string][]search.Kind{
		"building=yes|addr:street=улица Мира|addr:housenumber=1":          {search.KindAddress},
		"addr:place=Поляны|addr:housenumber=1":                            {search.KindAddress},
		"shop=bakery|name=Хлеб|addr:street=улица Мира|addr:housenumber=1": {search.KindAddress, search.KindPOI},
		"highway=residential|name=улица Мира":                             {search.KindStreet},
		"railway=station|name=Рязань-I":                                   {search.KindRailwayStation},
		"railway=station|station=light_rail|name=Пионерская":              {search.KindPOI},
		"amenity=bus_station":                                     {search.KindBusStation},
		"aeroway=aerodrome|iata=VOG|name=Гумрак":                  {search.KindAirport},
		"aeroway=aerodrome|aerodrome:type=military|name=Дягилево": {search.KindPOI},
		"place=village|name=Поляны":                               {search.KindSettlement},
		"highway=footway|name=Тропа":                              nil,
		"highway=residential":                                     nil,
		"building=yes|addr:housenumber=1":                         nil,
	}
	for tags, expectedKinds := range expectedKindsByTags {
		var actualKinds []search.Kind
		for _, entry := range createObject(0, tags) {
			actualKinds = append(actualKinds, entry.Kind)
		}

		assert.Equal(t, expectedKinds, actualKinds, tags)
		assert.Equal(t, expectedKinds != nil, search.IsSearchable(parseTags(tags)), tags)
	}
}

func TestFindNearest(t *testing.T) {
	index := createIndex(
		createStreet(1000, "улица Мира", "1", "3"),
		createObject(1015, "shop=bakery|name=Хлеб"),
		createObject(1080, "leisure=park|name=Сквер"),
	)
	testCases := []struct {
		name          string
		distanceM     int
		expectedLabel string
	}{
		{"returns the nearest house", 998, "улица Мира, 1"},
		{"prefers a house to the shop in it", 1015, "улица Мира, 3"},
		{"returns a POI that is clearly nearer", 1075, "Сквер"},
		{"reaches 100 m", 900, "улица Мира, 1"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual, isFound := index.FindNearest(getPointNorth(testCase.distanceM))

			require.True(t, isFound)
			assert.Equal(t, testCase.expectedLabel, actual.Label)
		})
	}

	t.Run("finds nothing beyond 100 m", func(t *testing.T) {
		_, isFound := index.FindNearest(getPointNorth(899))

		assert.False(t, isFound)
	})
}

func TestFindSettlement(t *testing.T) {
	index := createIndex(
		createObject(3000, "place=allotments|name=СНТ Ромашка"),
		createObject(20_000, "place=village|name=Поляны"),
		createObject(21_500, "place=hamlet|name=Варские"),
		createObject(40_000, "place=town|name=Рыбное"),
	)
	testCases := []struct {
		name          string
		distanceM     int
		expectedLabel string
	}{
		{"returns the nearer of two settlements", 21_000, "Варские"},
		{"reaches 2 km from a town", 42_000, "Рыбное"},
		{"finds nothing beyond 2 km", 42_001, ""},
		{"reaches 500 m from a district", 3500, "СНТ Ромашка"},
		{"finds no district beyond 500 m", 3501, ""},
		{"leaves out the city itself", 0, ""},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual, isFound := index.FindSettlement(getPointNorth(testCase.distanceM))

			assert.Equal(t, testCase.expectedLabel != "", isFound)
			assert.Equal(t, testCase.expectedLabel, actual.Label)
		})
	}
}

func TestListHubsReturnsOnlyMainStationsAndAirport(t *testing.T) {
	index := createIndex(
		createObject(100, "railway=halt|name=Лагерный"),
		createObject(200, "railway=station|name=Пост 6 км"),
		createObject(300, "railway=station|name=Рязань-Сортировочная"),
		createObject(1000, "railway=station|name=Рязань-I"),
		createObject(1020, "railway=station|name=Рязань 1"),
		createObject(2000, "railway=station|name=Рязань-II"),
		createObject(400, "amenity=bus_station|name=Конечная"),
		createObject(3000, "amenity=bus_station|name=Автовокзал"),
		createObject(9000, "aeroway=aerodrome|iata=RZN|name=Турлатово"),
	)

	assert.Equal(t, []string{"Рязань-I", "Рязань-II", "Автовокзал", "Аэропорт Турлатово"}, listLabels(index.ListHubs(center)))
}

func TestListHubsFallsBackToNearestStation(t *testing.T) {
	index := createIndex(createObject(20_000, "railway=station|name=Обская"), createObject(16_000, "railway=station|name=Лабытнанги"))

	assert.Equal(t, []string{"Лабытнанги"}, listLabels(index.ListHubs(center)))
}

func TestListHubsOmitsAirportOfAnotherCity(t *testing.T) {
	index := createIndex(createObject(150_000, "aeroway=aerodrome|iata=DME|name=Домодедово"))

	assert.Empty(t, index.ListHubs(center))
}

func TestSettlementOfUntaggedHouseComesFromItsNeighbour(t *testing.T) {
	index := createIndex(
		createObject(3000, "addr:city=Поляны|addr:street=улица Мира|addr:housenumber=1"),
		createObject(3010, "addr:street=улица Мира|addr:housenumber=3"),
	)

	actual, _ := index.FindNearest(getPointNorth(3010))

	assert.Equal(t, "Поляны", actual.Description)
}

func TestEmptyIndexFindsNothing(t *testing.T) {
	index := search.NewIndex("Рязань", nil)

	_, isFound := index.FindNearest(center)

	assert.False(t, isFound)
	assert.Empty(t, index.Search("ленина 5", center, 5))
	assert.Empty(t, index.ListHubs(center))
}
