package operator_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
)

// getOverview signs in again, because these tests outlast a session.
func (c console) getOverview(query string) api.Overview {
	return testserver.Decode[api.Overview](c.CreateOperator().Get("/operator/overview?" + query))
}

func (c console) createOrderWithOffer(firstOfferDelay time.Duration) (*testserver.Client, api.Offer) {
	passenger, driver := c.CreatePassenger(), c.CreateOnlineDriver()
	order := passenger.CreateOrder(testserver.NewOrderRequest(200))
	c.Clock.Advance(firstOfferDelay)
	return passenger, driver.MakeOffer(order, 200)
}

func listOrderCounts(overview api.Overview) (orderCounts []int) {
	for _, day := range overview.Days {
		orderCounts = append(orderCounts, day.OrderCount)
	}
	return orderCounts
}

func TestOverviewCountsOrdersAndTakesTheMedianOfThoseWithOffers(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	c.CreatePassenger().CreateOrder(testserver.NewOrderRequest(200))
	c.createOrderWithOffer(50 * time.Second)
	c.createOrderWithOffer(4 * time.Second)
	passenger, offer := c.createOrderWithOffer(9 * time.Second)
	passenger.AcceptOffer(offer)

	actual := c.getOverview("")

	expected := api.OverviewFigures{OnlineDriverCount: 2, OrderCount: 4, MatchedCount: 1, MedianFirstOfferS: new(9.0)}
	assert.Equal(t, expected, actual.Figures)
	assert.Contains(t, actual.Cities, api.CityOverview{CityID: testserver.CityID, Figures: expected})
	assert.Zero(t, c.getOverview("cityId=obninsk").Figures)
}

func TestDaysChangeAtTheCitysMidnight(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	c.Clock.Advance(12*time.Hour - time.Second)
	c.CreatePassenger().CreateOrder(testserver.NewOrderRequest(200))
	c.Clock.Advance(time.Second)
	c.CreatePassenger().CreateOrder(testserver.NewOrderRequest(200))

	actual := c.getOverview("cityId=ryazan&dayCount=3")

	assert.Equal(t, []int{0, 1, 1}, listOrderCounts(actual))
	assert.Equal(t, "2027-03-11", actual.Days[2].Date.String())
	assert.Equal(t, 1, c.getOverview("dayCount=1").Figures.OrderCount)
}

func TestOverviewOfAllCitiesIncludesACityThatIsPastMidnight(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	c.Clock.Advance(11 * time.Hour)
	c.CreatePassenger().CreateOrder(testserver.NewOrderRequest(200))
	require.NoError(t, c.DB.WithContext(t.Context()).Exec("UPDATE orders SET city_id = 'rubtsovsk'").Error)

	assert.Equal(t, []int{0, 1}, listOrderCounts(c.getOverview("dayCount=2")))
}

func TestStoringSummariesLeavesTheOverviewUnchanged(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	passenger, offer := c.createOrderWithOffer(7 * time.Second)
	passenger.AcceptOffer(offer)
	c.Clock.Advance(24 * time.Hour)
	c.createOrderWithOffer(20 * time.Second)
	expected := c.getOverview("")

	c.RunJobs()
	c.RunJobs()

	assert.Equal(t, 1, c.CountRows("order_summaries"))
	assert.Equal(t, expected, c.getOverview(""))
}
