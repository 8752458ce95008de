package order_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
	"porukam/server/dev/testserver"
	"porukam/server/internal/app"
)

func TestQuoteFollowsTheFareFormula(t *testing.T) {
	f := startFixture(t)
	outOfTown := api.Place{Label: "Поляны", Lat: 54.71801, Lon: 39.82932}

	quote := testserver.Decode[api.Quote](f.passenger.Post("/quotes", api.QuoteRequest{Pickup: testserver.Pickup, Dropoff: outOfTown}))

	expectedFare := 60 + 14*float64(quote.DistanceM)/1000 + 4*float64(quote.DurationS)/60
	assert.InDelta(t, expectedFare, quote.SuggestedFare, 0.5)
	assert.Equal(t, 120, quote.MinPrice)
	assert.Equal(t, 10*quote.SuggestedFare, quote.MaxPrice)
}

func TestShortTripIsQuotedAtTheMinimumFare(t *testing.T) {
	f := startFixture(t)

	quote := testserver.Decode[api.Quote](f.passenger.Post("/quotes", api.QuoteRequest{Pickup: testserver.Pickup, Dropoff: getPlaceAt(400)}))

	assert.Equal(t, 120, quote.SuggestedFare)
}

func TestQuoteNamesThePointThatHasNoRoute(t *testing.T) {
	f := startFixture(t)
	ocean := api.Place{Label: "Ocean"}

	f.passenger.Post("/quotes", api.QuoteRequest{Pickup: ocean, Dropoff: testserver.Dropoff}).RequireFieldError("pickup", api.FieldErrorCodeOffRoad)
	f.passenger.Post("/quotes", api.QuoteRequest{Pickup: testserver.Pickup, Dropoff: ocean}).RequireFieldError("dropoff", api.FieldErrorCodeOffRoad)
	f.passenger.Post("/quotes", api.QuoteRequest{Pickup: testserver.Pickup, Dropoff: testserver.Pickup}).RequireFieldError("dropoff", api.FieldErrorCodeSamePlace)
}

func TestPriceOutsideTheLimitsIsRefusedWithTheLimit(t *testing.T) {
	f := startFixture(t)
	quote := testserver.Decode[api.Quote](f.passenger.Post("/quotes", api.QuoteRequest{Pickup: testserver.Pickup, Dropoff: testserver.Dropoff}))

	tooLow := f.passenger.Post("/orders", testserver.NewOrderRequest(119)).RequireFieldError("offeredPrice", api.FieldErrorCodeTooLow)
	tooHigh := f.passenger.Post("/orders", testserver.NewOrderRequest(quote.MaxPrice+1)).RequireFieldError("offeredPrice", api.FieldErrorCodeTooHigh)

	assert.EqualValues(t, 120, tooLow["min"])
	assert.EqualValues(t, quote.MaxPrice, tooHigh["max"])
}

func TestChangedMinimumFareAppliesToTheNextOrder(t *testing.T) {
	f := startFixture(t)
	require.NoError(t, f.DB.WithContext(t.Context()).Exec("UPDATE cities SET min_fare = 250").Error)

	f.passenger.Post("/orders", testserver.NewOrderRequest(249)).RequireFieldError("offeredPrice", api.FieldErrorCodeTooLow)
	f.passenger.Post("/orders", testserver.NewOrderRequest(250)).RequireSuccess()
}

func TestNewOrderIsTheCurrentOrder(t *testing.T) {
	f := startFixture(t)
	require.Equal(t, http.StatusNoContent, f.passenger.Get("/orders/current").Status)

	expected := f.createOrder()

	assert.Equal(t, api.OrderStatusSearching, expected.Status)
	assert.Equal(t, expected, testserver.Decode[api.Order](f.passenger.Get("/orders/current")))
}

func TestOrderTextsAreTrimmed(t *testing.T) {
	f := startFixture(t)
	request := testserver.NewOrderRequest(offeredPrice)
	request.Pickup.Label, request.Comment, request.EntranceNumber = " улица  Ленина, 1\n", new(" Багаж "), new("  ")

	order := f.passenger.CreateOrder(request)

	assert.Equal(t, "улица Ленина, 1", order.Pickup.Label)
	assert.Equal(t, new("Багаж"), order.Comment)
	assert.Nil(t, order.EntranceNumber)
}

func TestSecondActiveOrderIsRefused(t *testing.T) {
	f := startFixture(t)
	f.createOrder()

	requireConflict(f.passenger.Post("/orders", testserver.NewOrderRequest(offeredPrice)), api.ErrorCodeActiveOrderExists)
}

func TestRepeatedCreateRequestReturnsTheSameOrder(t *testing.T) {
	f := startFixture(t)
	request := apiclient.Request{
		Method: http.MethodPost, Path: "/orders", Body: testserver.NewOrderRequest(offeredPrice), Header: apiclient.NewIdempotencyHeader("key"),
	}
	expected := testserver.Decode[api.Order](f.passenger.Send(request))
	postCancel(f.passenger, expected, api.CancelReasonOther).RequireSuccess()

	actual := testserver.Decode[api.Order](f.passenger.Send(request))

	assert.Equal(t, expected, actual)
	assert.Empty(t, listFeed(f.driver))
}

func TestCardOrderNeedsACard(t *testing.T) {
	f := startFixture(t)

	f.passenger.Post("/orders", testserver.NewCardOrderRequest(offeredPrice)).RequireFieldError("paymentMethod", api.FieldErrorCodeCardRequired)
}

func TestCashOnlyServiceRefusesACardOrder(t *testing.T) {
	t.Parallel()
	passenger := testserver.Start(t, func(options *app.Options) { options.Payments = nil }).CreatePassenger()

	requireConflict(passenger.Post("/orders", testserver.NewCardOrderRequest(offeredPrice)), api.ErrorCodeCardsUnavailable)
}

func TestCityWithoutADatasetTakesNoOrders(t *testing.T) {
	f := startFixture(t)
	require.NoError(t, f.DB.WithContext(t.Context()).Exec("UPDATE users SET city_id = 'kasimov'").Error)

	requireConflict(f.passenger.Post("/orders", testserver.NewOrderRequest(offeredPrice)), api.ErrorCodeCityNotOpen)
}
