package order_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
)

func listOrderIDs(page api.OrderPage) []uuid.UUID {
	var orderIDs []uuid.UUID
	for _, order := range page.Items {
		orderIDs = append(orderIDs, order.ID)
	}
	return orderIDs
}

func TestHistoryPagesHoldFinishedOrdersNewestFirst(t *testing.T) {
	f := startFixture(t)
	oldest := f.CompleteRide(f.passenger, f.driver, testserver.NewOrderRequest(offeredPrice))
	cancelled := testserver.Decode[api.Order](postCancel(f.passenger, f.createOrder(), api.CancelReasonOther))
	newest := f.CompleteRide(f.passenger, f.driver, testserver.NewOrderRequest(offeredPrice))
	f.createOrder()

	firstPage := testserver.Decode[api.OrderPage](f.passenger.Get("/orders?limit=2"))
	require.NotNil(t, firstPage.NextCursor)
	secondPage := testserver.Decode[api.OrderPage](f.passenger.Get("/orders?limit=2&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []uuid.UUID{newest.ID, cancelled.ID}, listOrderIDs(firstPage))
	assert.Equal(t, api.OrderPage{Items: []api.Order{oldest}}, secondPage)
}

func TestDriverHistoryHoldsOnlyAssignedOrders(t *testing.T) {
	f := startFixture(t)
	expected := f.CompleteRide(f.passenger, f.driver, testserver.NewOrderRequest(offeredPrice))
	postCancel(f.passenger, f.createOrder(), api.CancelReasonOther).RequireSuccess()

	assert.Equal(t, []uuid.UUID{expected.ID}, listOrderIDs(testserver.Decode[api.OrderPage](f.driver.Get("/orders"))))
}
