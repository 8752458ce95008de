package user_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
)

func listSavedPlaces(passenger *testserver.Client) []api.SavedPlace {
	return testserver.Decode[api.SavedPlaceList](passenger.Get("/places/saved")).Items
}

func listRecentPlaces(passenger *testserver.Client) []api.RecentPlace {
	return testserver.Decode[api.RecentPlaceList](passenger.Get("/places/recent")).Items
}

func createCancelledOrder(passenger *testserver.Client, dropoff api.Place) {
	request := testserver.NewOrderRequest(500)
	request.Dropoff = dropoff
	passenger.Post(testserver.GetOrderPath(passenger.CreateOrder(request), "/cancel"), api.CancelRequest{}).RequireSuccess()
}

func TestSavingAPlaceReplacesThePreviousOne(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	passenger.Put("/places/saved/work", testserver.Pickup).RequireSuccess()
	passenger.Put("/places/saved/home", testserver.Pickup).RequireSuccess()

	passenger.Put("/places/saved/home", testserver.Dropoff).RequireSuccess()

	expected := []api.SavedPlace{{Kind: api.SavedPlaceKindHome, Place: testserver.Dropoff}, {Kind: api.SavedPlaceKindWork, Place: testserver.Pickup}}
	assert.Equal(t, expected, listSavedPlaces(passenger))
}

func TestDeletingASavedPlaceKeepsAllOthers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger, otherPassenger := server.CreatePassenger(), server.CreatePassenger()
	passenger.Put("/places/saved/home", testserver.Pickup).RequireSuccess()
	passenger.Put("/places/saved/work", testserver.Dropoff).RequireSuccess()
	otherPassenger.Put("/places/saved/home", testserver.Pickup).RequireSuccess()

	passenger.Delete("/places/saved/home").RequireSuccess()

	assert.Equal(t, []api.SavedPlace{{Kind: api.SavedPlaceKindWork, Place: testserver.Dropoff}}, listSavedPlaces(passenger))
	assert.Len(t, listSavedPlaces(otherPassenger), 1)
}

func TestSavedAndRecentPlacesBelongToACity(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	passenger.Put("/places/saved/home", testserver.Pickup).RequireSuccess()
	createCancelledOrder(passenger, testserver.Dropoff)

	passenger.Patch("/me", api.UserUpdate{CityID: new(otherCityID)}).RequireSuccess()
	assert.Empty(t, listSavedPlaces(passenger))
	assert.Empty(t, listRecentPlaces(passenger))

	passenger.Patch("/me", api.UserUpdate{CityID: new(testserver.CityID)}).RequireSuccess()
	assert.Len(t, listSavedPlaces(passenger), 1)
	assert.Len(t, listRecentPlaces(passenger), 1)
}

func TestRecentPlaceHasThePriceOfTheLastCompletedOrder(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger, driver := server.CreatePassenger(), server.CreateApprovedDriver()
	server.CompleteRide(passenger, driver, testserver.NewOrderRequest(200))
	server.CompleteRide(passenger, driver, testserver.NewOrderRequest(250))

	createCancelledOrder(passenger, testserver.Dropoff)

	assert.Equal(t, []api.RecentPlace{{Place: testserver.Dropoff, LastPrice: new(250)}}, listRecentPlaces(passenger))
}

func TestRecentPlacesWithOneLabelAreMergedOnlyWhenNear(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t).CreatePassenger()
	near, far := testserver.Dropoff, testserver.Dropoff
	near.Lat += 0.0005
	far.Lat += 0.005

	for _, dropoff := range []api.Place{testserver.Dropoff, far, near} {
		createCancelledOrder(passenger, dropoff)
	}

	assert.Equal(t, []api.RecentPlace{{Place: near}, {Place: far}}, listRecentPlaces(passenger))
}

func TestOnlyTheTenNewestPlacesAreRecent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger := server.CreatePassenger()
	dropoff := testserver.Dropoff
	for range 11 {
		dropoff.Label += "1"
		createCancelledOrder(passenger, dropoff)
		server.Clock.Advance(time.Minute)
	}

	actual := listRecentPlaces(passenger)

	require.Len(t, actual, 10)
	assert.Equal(t, dropoff, actual[0].Place)
}
