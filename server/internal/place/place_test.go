package place_test

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/geo"
	"porukam/server/internal/geodata/routing"
)

func listPlaces(client *testserver.Client, path string) []api.PlaceResult {
	return testserver.Decode[api.PlaceResultList](client.Get(path)).Items
}

func getSearchPath(query string) string {
	return "/places/search?cityId=ryazan&query=" + url.QueryEscape(query)
}

func reverseGeocode(client *testserver.Client, lat, lon float64) api.PlaceResult {
	return testserver.Decode[api.PlaceResult](client.Get(fmt.Sprintf("/places/reverse?cityId=ryazan&lat=%v&lon=%v", lat, lon)))
}

func TestHubsAreTheCitysStations(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()

	var actualLabels []string
	for _, hub := range listPlaces(passenger, "/places/hubs?cityId=ryazan") {
		actualLabels = append(actualLabels, hub.Label)
	}

	assert.Equal(t, []string{"Рязань-I", "Рязань-II"}, actualLabels)
}

func TestSearchFindsAnAddress(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()

	actual := listPlaces(passenger, getSearchPath("ленина 5"))

	require.NotEmpty(t, actual)
	assert.Equal(t, "улица Ленина, 5", actual[0].Label)
	assert.Equal(t, api.PlaceKindAddress, actual[0].Kind)
}

func TestSearchMeasuresDistanceFromTheGivenPoint(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	fromCenter := listPlaces(passenger, getSearchPath("ленина 5"))[0]

	fromHouse := listPlaces(passenger, getSearchPath("ленина 5")+fmt.Sprintf("&lat=%v&lon=%v", fromCenter.Lat, fromCenter.Lon))[0]

	assert.Positive(t, fromCenter.DistanceM)
	assert.Zero(t, fromHouse.DistanceM)
}

func TestSearchWithoutAMatchIsAnEmptyList(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()

	for _, query := range []string{"", " ", "%", "щщщщщщщщ"} {
		assert.Empty(t, listPlaces(passenger, getSearchPath(query)), query)
	}
}

func TestPinNearAHouseGetsItsAddressAndKeepsItsCoordinates(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	house := listPlaces(passenger, getSearchPath("ленина 5"))[0]
	pinLat := house.Lat + 0.00002

	actual := reverseGeocode(passenger, pinLat, house.Lon)

	assert.Equal(t, house.Label, actual.Label)
	assert.Equal(t, pinLat, actual.Lat)
}

func TestPinOnARoadWithNoHousesIsLabelledWithTheRoad(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	// The demo city's embankment starts outside the ring road.
	roads := server.Datasets[testserver.CityID].Router.ListRoads()
	pin := roads[slices.IndexFunc(roads, func(road routing.Road) bool { return road.Name == "Набережная улица" })].Points[0]

	actual := reverseGeocode(server.CreatePassenger(), pin.Lat, pin.Lon)

	assert.Equal(t, "Набережная улица", actual.Label)
	assert.Equal(t, api.PlaceKindStreet, actual.Kind)
}

func TestPinOutsideAVillageIsLabelledWithTheVillage(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	village := listPlaces(passenger, getSearchPath("поляны"))[0]
	pin := geo.NewPlane(geo.Point{Lat: village.Lat, Lon: village.Lon}).ToPoint(0, 1000)

	actual := reverseGeocode(passenger, pin.Lat, pin.Lon)

	assert.Equal(t, api.PlaceResult{Label: "Поляны", Lat: pin.Lat, Lon: pin.Lon, Kind: api.PlaceKindSettlement, DistanceM: 1000}, actual)
}

func TestPinInOpenCountryIsLabelledWithItsCoordinates(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()

	actual := reverseGeocode(passenger, 55.5, 40.5)

	assert.Equal(t, api.PlaceResult{Label: "55.50000, 40.50000", Lat: 55.5, Lon: 40.5, Kind: api.PlaceKindPin}, actual)
}

func TestCityWithoutADatasetIsRefusedWithTheCause(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()

	for _, path := range []string{"/places/search?query=1&cityId=", "/places/reverse?lat=1&lon=1&cityId=", "/places/hubs?cityId="} {
		passenger.Get(path+"kasimov").RequireError(http.StatusConflict, api.ErrorCodeCityNotOpen)
		passenger.Get(path+"moscow").RequireFieldError("cityId", api.FieldErrorCodeUnknownCity)
	}
}
