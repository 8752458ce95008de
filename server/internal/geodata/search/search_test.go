package search_test

import (
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/internal/geodata/search"
)

func TestSearchUnderstandsInputAsPeopleTypeIt(t *testing.T) {
	index := createCityIndex()
	testCases := []struct {
		name          string
		queries       []string
		expectedLabel string
	}{
		{"street type abbreviation", []string{"ул.Есенина", "Есенина ул", "улица есенина", "на улице Есенина"}, "улица Есенина"},
		{"avenue abbreviation", []string{"Первомайский пр-т, д.10", "пр-кт Первомайский 10", "просп. первомайский дом 10"}, "Первомайский проспект, 10"},
		{"пр as проспект", []string{"первомайский пр 12"}, "Первомайский проспект, 12"},
		{"пр as проезд", []string{"первомайский пр 7", "пр. Первомайский, 7"}, "Первомайский проезд, 7"},
		{"pasted postal address", []string{
			"390000, Рязанская обл., г. Рязань, ул. Есенина, д. 9, кв. 12",
			"Россия, обл. Рязанская, Советский р-н, город Рязань, улица Есенина, дом 9, квартира 10а, 390000",
			"Рязанская область Рязань Есенина 9 кв 1",
			"Ханты-Мансийский АО - Югра, г Рязань, ул Есенина, зд. 9",
		}, "улица Есенина, 9"},
		{"entrance and floor", []string{"ленина 10 подъезд 2", "ленина 10, 2-й подъезд", "ленина 10 2 подъезд", "ленина 10 эт 5", "ленина 10 кв"}, "улица Ленина, 10"},
		{"корпус", []string{"ленина 10к2", "ленина 10 корп. 2", "ленина, д. 10, корпус 2", "lenina 10k2", "lenina 10 korp 2", "ленина 10/2"}, "улица Ленина, 10 к2"},
		{"house letter", []string{"ленина 20А", "ленина 20 лит. А", "ленина 20a", "ленина 20 а", "ленина 20-А", "20 а ленина"}, "улица Ленина, 20А"},
		{"строение", []string{"ленина 15А стр. 1", "ленина 15ас1", "ленина 15 А строение 1", "15А стр. 1 ленина"}, "улица Ленина, 15А с1"},
		{"corner house", []string{"ленина 12/34", "ленина 12-34", "ленина 12 34"}, "улица Ленина, 12/34"},
		{"ordinal", []string{"1-я Красная", "1-ая Красная", "первая красная", "1я красная", "Красная 1-я", "pervaya krasnaya"}, "1-я Красная улица"},
		{"ordinal and house", []string{"2 красная 3", "2-я красная, 3", "вторая красная 3", "3, 2-я Красная"}, "2-я Красная улица, 3"},
		{"street without the ordinal", []string{"красная 3"}, "Красная улица, 3"},
		{"number in the name", []string{"8 марта", "8-го марта", "восьмого марта"}, "улица 8 Марта"},
		{"number in the name and house", []string{"8 марта 8", "ул. 8 Марта, д. 8"}, "улица 8 Марта, 8"},
		{"е for ё", []string{"новоселов 5", "Новосёлов 5", "novosyolov 5", "новосе\u0308лов 5"}, "улица Новосёлов, 5"},
		{"house first", []string{"5 ленина", "5, ул. Ленина"}, "улица Ленина, 5"},
		{"house before initials", []string{"4 Г.К. Жукова"}, "улица им. Маршала Г.К. Жукова, 4"},
		{"case and spaces", []string{"  УЛИЦА   ЛЕНИНА\u00a0 5 ", "ленина5", "ленина,5"}, "улица Ленина, 5"},
		{"keyboard layout", []string{"ktybyf 5", "ek/ Ktybyf? 5", "ek. ktybyf, 5"}, "улица Ленина, 5"},
		{"keyboard layout with letters on punctuation keys", []string{"ujhmrjuj 2,"}, "улица Горького, 2Б"},
		{"transliteration", []string{"Sovetskaya", "sovetskaia ulitsa", "Sovetskaja street"}, "Советская улица"},
		{"transliteration and house", []string{"Sovetskaya 5"}, "Советская улица, 5"},
		{"transliterated soft sign", []string{"gorkogo 2b", "Gor'kogo 2B"}, "улица Горького, 2Б"},
		{"prefix", []string{"есен 9", "ул е 9"}, "улица Есенина, 9"},
		{"typo", []string{"есеина 9", "есеннина 9", "исенина 9", "еснеина 9"}, "улица Есенина, 9"},
		{"typo in an unfinished word", []string{"жилезнодор 2"}, "Железнодорожная улица, 2"},
		{"omitted title", []string{"жукова 4", "маршала жукова 4", "имени жукова 4"}, "улица им. Маршала Г.К. Жукова, 4"},
		{"extra word", []string{"сергея есенина 9"}, "улица Есенина, 9"},
		{"name that is a street type", []string{"набережная 2", "ул. Набережная 2"}, "Набережная улица, 2"},
		{"hyphenated name", []string{"рабоче-крестьянская 6", "рабоче крестьянская 6", "рабочекрестьянская 6"}, "Рабоче-Крестьянская улица, 6"},
		{"unfinished house", []string{"есенина д", "есенина дом"}, "улица Есенина"},
		{"unfinished корпус", []string{"ленина 10 кор"}, "улица Ленина, 10"},
		{"station number", []string{"рязань 2", "Рязань-II", "вокзал рязань 2", "ryazan 2"}, "Рязань-II"},
		{"railway category", []string{"вокзал", "вокз", "жд", "ж/д вокзал", "железнодорожный вокзал", "train station"}, "Рязань-I"},
		{"airport category", []string{"аэропорт", "аэроп", "airport", "aeroport", "турлатово"}, "Аэропорт Турлатово"},
		{"bus station category", []string{"автовокзал", "автостанция", "bus station"}, "Центральный"},
		{"POI name", []string{"премьер", "тц премьер", "premier mall"}, "Премьер"},
		{"POI number", []string{"школа 7", "школа №7"}, "Школа № 7"},
		{"Latin name in Russian letters", []string{"озон"}, "Ozon"},
		{"POI with its address", []string{"аптека есенина", "аптека есенина 9"}, "Аптека"},
		{"settlement", []string{"рыбное", "г. Рыбное", "rybnoye"}, "Рыбное"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			for _, query := range testCase.queries {
				assert.Equal(t, []string{testCase.expectedLabel}, listLabels(index.Search(query, center, 1)), query)
			}
		})
	}
}

func TestSearchNeverTakesBuildingPartForHouse(t *testing.T) {
	index := createIndex(createStreet(100, "улица Ленина", "1", "13", "14", "15", "16", "17"))

	assert.NotContains(t, searchLabels(index, "ленина 15А стр. 1"), "улица Ленина, 1")
}

func TestSearchOffersLongerNumbersAfterExactHouse(t *testing.T) {
	index := createIndex(createStreet(100, "улица Курчатова", "3", "4", "4А", "14", "40", "41"))

	expected := []string{"улица Курчатова, 4", "улица Курчатова, 4А", "улица Курчатова, 40", "улица Курчатова, 41"}
	assert.Equal(t, expected, searchLabels(index, "курчатова 4"))
}

func TestSearchOffersStreetAndNearestNumbersForMissingHouse(t *testing.T) {
	index := createIndex(createStreet(100, "улица Мира", "1", "20", "29", "32", "35", "90"))

	expected := []string{"улица Мира", "улица Мира, 29", "улица Мира, 32", "улица Мира, 35", "улица Мира, 20"}
	assert.Equal(t, expected, searchLabels(index, "мира 30"))
}

func TestSearchRanksRequestedStreetAboveHouseOnSimilarStreet(t *testing.T) {
	for _, similarStreet := range []string{"Лесной переулок", "2-я Лесная улица", "Большая Лесная улица", "Весная улица"} {
		index := createIndex(createStreet(900, "Лесная улица", "1"), createStreet(100, similarStreet, "30"))

		assert.Equal(t, "Лесная улица", searchLabels(index, "ул. лесная 30")[0], similarStreet)
	}
}

func TestSearchRanksHouseAboveStreetWithThatOrdinal(t *testing.T) {
	index := createIndex(createStreet(100, "2-я Лесная улица"), createStreet(900, "Лесная улица", "2"))

	assert.Equal(t, []string{"Лесная улица, 2", "2-я Лесная улица"}, searchLabels(index, "лесная 2")[:2])
}

func TestSearchFindsHouseAfterNameThatEndsWithNumber(t *testing.T) {
	index := createIndex(createStreet(100, "СНТ «Химик-2»", "2", "14"))

	for _, query := range []string{"СНТ «Химик-2», 14", "химик 2 14"} {
		assert.Equal(t, "СНТ «Химик-2», 14", searchLabels(index, query)[0], query)
	}
}

func TestSearchShowsStreetAsItsRoadSpellsIt(t *testing.T) {
	index := createIndex(createObject(100, "addr:street=Репина|addr:housenumber=3"), createStreet(500, "улица Репина"))

	assert.Equal(t, []string{"улица Репина"}, searchLabels(index, "репина"))
}

func TestSearchFindsStreetByFormerName(t *testing.T) {
	index := createIndex(createObject(100, "highway=primary|name=Соборная улица|old_name=улица Революции"))

	assert.Equal(t, []string{"Соборная улица"}, searchLabels(index, "революции"))
}

func TestSearchRanksCurrentNameAboveFormerName(t *testing.T) {
	index := createIndex(createObject(100, "highway=primary|name=Соборная улица|old_name=улица Мира"), createStreet(900, "улица Мира"))

	assert.Equal(t, "улица Мира", searchLabels(index, "мира")[0])
}

func TestSearchRanksNearestFirstAmongEquals(t *testing.T) {
	index := createCityIndex()

	assert.Equal(t, []string{"Будь здоров", "Аптека"}, listLabels(index.Search("аптека", center, 5)))
	assert.Equal(t, []string{"Аптека", "Будь здоров"}, listLabels(index.Search("аптека", getPointNorth(600), 5)))
}

func TestSearchUsesSettlementInQuery(t *testing.T) {
	results := createCityIndex().Search("рыбное ленина 5", center, 1)

	require.Len(t, results, 1)
	assert.Equal(t, "улица Ленина, 5", results[0].Label)
	assert.Equal(t, "Рыбное", results[0].Description)
}

func TestSearchRanksOwnStreetAboveHouseInDistantTown(t *testing.T) {
	results := createIndex(
		createStreet(100, "улица Ленина", "5"),
		createObject(60_000, "place=town|name=Спасск"),
		createStreet(60_000, "улица Ленина", "77"),
	).Search("ленина 77", center, 1)

	require.Len(t, results, 1)
	assert.Equal(t, search.KindStreet, results[0].Kind)
}

func TestSearchDescribesResult(t *testing.T) {
	results := createCityIndex().Search("будь здоров", center, 1)

	require.Len(t, results, 1)
	assert.Equal(t, search.KindPOI, results[0].Kind)
	assert.Equal(t, "улица Ленина, 5", results[0].Description)
	assert.Equal(t, getPointNorth(210), results[0].Point)
	assert.Equal(t, 210, results[0].DistanceM)
}

func TestSearchMergesSpellingsOfOneAddress(t *testing.T) {
	index := createIndex(
		createStreet(100, "улица Репина", "3"),
		createObject(120, "addr:street=ул. им. Репина|addr:housenumber=3"),
		createObject(130, "addr:street=улица Репина|addr:housenumber=3"),
	)

	assert.Equal(t, []string{"улица Репина, 3"}, searchLabels(index, "репина 3"))
}

func TestSearchKeepsOnlyCentreOfSettlementThatIsMappedTwice(t *testing.T) {
	results := createIndex(createObject(6000, "place=city|name=Рязань")).Search("рязань", getPointNorth(6000), 5)

	require.Len(t, results, 1)
	assert.Equal(t, center, results[0].Point)
}

func TestSearchKeepsDistantBuildingsWithOneAddress(t *testing.T) {
	index := createIndex(createStreet(100, "улица Репина", "3"), createStreet(5000, "улица Репина", "3"))

	assert.Len(t, searchLabels(index, "репина 3"), 2)
}

func TestSearchFindsNothingForUnrelatedText(t *testing.T) {
	index := createCityIndex()
	for _, query := range []string{"", "   ", "?!", "🚕", "\x00\xff", "фыщфыщ 5", "390000", strings.Repeat("щ", 100_000)} {
		assert.Empty(t, searchLabels(index, query), "%.20q", query)
	}
}

func TestSearchRespectsLimit(t *testing.T) {
	index := createCityIndex()

	assert.Len(t, index.Search("улица", center, 3), 3)
	assert.Empty(t, index.Search("улица", center, 0))
}

func TestSearchIsSafeForConcurrentUse(t *testing.T) {
	index := createCityIndex()
	expected := searchLabels(index, "ленина 1")

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() { assert.Equal(t, expected, searchLabels(index, "ленина 1")) })
	}
	group.Wait()
}
