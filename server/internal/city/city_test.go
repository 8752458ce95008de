package city_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/geo"
	"porukam/server/internal/geodata"
)

func listCities(t *testing.T) []api.City {
	guest := testserver.Start(t).SignIn(testserver.NewPhone())
	return testserver.Decode[api.CityList](guest.Get("/cities")).Items
}

func TestTheTenCitiesAreListedByRussianName(t *testing.T) {
	t.Parallel()
	var actual []string

	for _, city := range listCities(t) {
		actual = append(actual, city.NameEn)
	}

	assert.Equal(t, []string{
		"Volgograd", "Kamyshin", "Kasimov", "Nizhnevartovsk", "Obninsk", "Rubtsovsk", "Ryazan", "Salekhard", "Smolensk", "Shadrinsk",
	}, actual)
}

func TestCitiesTableAgreesWithTheImportedAreas(t *testing.T) {
	t.Parallel()
	var actual []geodata.Area

	for _, city := range listCities(t) {
		center := geo.Point{Lat: city.CenterLat, Lon: city.CenterLon}
		actual = append(actual, geodata.Area{CityID: city.ID, Name: city.Name, Center: center, RadiusM: int(1000 * city.RadiusKm)})
	}

	assert.ElementsMatch(t, geodata.ListAreas(), actual)
}

func TestEveryCityHasAKnownTimeZone(t *testing.T) {
	t.Parallel()

	for _, city := range listCities(t) {
		_, err := time.LoadLocation(city.TimeZone)

		assert.NoError(t, err, city.ID)
	}
}
