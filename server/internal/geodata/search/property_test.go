package search_test

import (
	"fmt"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porukam/server/dev/property"
	"porukam/server/internal/geodata/search"
)

func drawOneOf(t *rapid.T, label string, values ...string) string {
	return rapid.SampledFrom(values).Draw(t, label)
}

func TestEverySpellingOfAddressFindsItsBuilding(t *testing.T) {
	property.Check(t, 500, func(t *rapid.T) {
		number := strconv.Itoa(rapid.IntRange(1, 200).Draw(t, "number"))
		letter := drawOneOf(t, "letter", "", "А", "Б", "В", "Д", "Е")
		part := drawOneOf(t, "part", "", "1", "2")
		name := drawOneOf(t, "name", "Ленина", "8 Марта", "50 лет Октября", "Льва Толстого")
		house, typedHouse := number+letter, drawOneOf(t, "house word", "", "д.", "дом ")+number
		if letter != "" {
			typedHouse += drawOneOf(t, "letter word", "", " ", "-", " лит. ") + letter
		}
		if part != "" {
			house += " к" + part
			typedHouse += drawOneOf(t, "part word", "к", " к ", " корп. ", ", корпус ") + part
		}
		typedStreet := fmt.Sprintf(drawOneOf(t, "street format", "%s", "ул.%s", "улица %s", "%s ул"), name)
		query := drawOneOf(t, "prefix", "", "Рязань, ", "390000, Рязанская обл., г. Рязань, ") +
			typedStreet + drawOneOf(t, "separator", " ", ", ", "   ") + typedHouse +
			drawOneOf(t, "suffix", "", " ", ", кв. 2", " подъезд 1")
		if rapid.Bool().Draw(t, "is upper case") {
			query = strings.ToUpper(query)
		}
		index := createIndex(createStreet(100, "улица "+name, "1", "2", "8", "50", number, number+"Г", number+" к3", house))

		assert.Equal(t, []string{"улица " + name + ", " + house}, listLabels(index.Search(query, center, 1)), query)
	})
}

func TestFirstResultIsNeverAnotherHouse(t *testing.T) {
	property.Check(t, 500, func(t *rapid.T) {
		houseGenerator := rapid.StringMatching(`[1-9][0-2]?[АБ]?( с[12])?`)
		houses := rapid.SliceOfN(houseGenerator, 0, 30).Draw(t, "houses")
		requested := houseGenerator.Draw(t, "requested")
		index := createIndex(createStreet(100, "улица Мира", houses...))

		actual := searchLabels(index, "мира "+requested)

		require.NotEmpty(t, actual)
		assert.Contains(t, []string{"улица Мира", "улица Мира, " + requested}, actual[0])
	})
}

// FuzzSearch passes arbitrary text through the parser, both as a query and as OSM data.
func FuzzSearch(f *testing.F) {
	for _, seed := range []string{
		"", "ь", "ленина 15А стр. 1", "390000, Рязанская обл., ул. 8 Марта, д. 8, кв. 1", "ktybyf 2,", "1-я 2 3 подъезд", "10 корп",
		"ж/д", "Рязань-II", "99999999999999999999999", "\xff\x00", strings.Repeat("1 а ", 100),
	} {
		f.Add(seed)
	}
	cityIndex := createCityIndex()
	f.Fuzz(func(t *testing.T, text string) {
		const limit = 5
		ownIndex := search.NewIndex(text, []search.Entry{
			{Kind: search.KindAddress, Point: center, Street: "улица " + text, HouseNumber: text},
			{Kind: search.KindPOI, Point: center, Name: "Кафе " + text, OtherNames: []string{text}},
		})
		for _, index := range []*search.Index{cityIndex, ownIndex} {
			labels := listLabels(index.Search(text, center, limit))

			assert.LessOrEqual(t, len(labels), limit)
			assert.NotContains(t, labels, "")
			assert.Equal(t, labels, listLabels(index.Search(text, center, limit)), "the same query gives the same results")
		}
	})
}
