package operator_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porukam/server/api"
	"porukam/server/dev/testserver"
)

func (c console) listRatedOrderNumbers(query string) (numbers []int64) {
	for _, rating := range testserver.Decode[api.OperatorRatingPage](c.operator.Get("/operator/ratings?" + query)).Items {
		numbers = append(numbers, rating.OrderNumber)
	}
	return numbers
}

func TestEachFilterSelectsItsRatings(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.CreateApprovedDriver()
	fiveStars := c.rateNewRide(driver, api.RatingRequest{Stars: 5}).Number
	oneStar := c.rateNewRide(driver, api.RatingRequest{Stars: 1}).Number
	c.rateNewRide(c.CreateApprovedDriver(), api.RatingRequest{Stars: 5})

	assert.Equal(t, []int64{oneStar}, c.listRatedOrderNumbers("stars=1"))
	assert.Equal(t, []int64{oneStar, fiveStars}, c.listRatedOrderNumbers("driverId="+driver.User.ID.String()))
	assert.Empty(t, c.listRatedOrderNumbers("cityId=obninsk"))
}

func TestRatingsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver, rating := c.CreateApprovedDriver(), api.RatingRequest{Stars: 5}
	first, second := c.rateNewRide(driver, rating), c.rateNewRide(driver, rating)
	c.rateNewRide(driver, rating)

	cursor := c.getCursorAfterFirstItem("/operator/ratings?cityId=ryazan")

	assert.Equal(t, []int64{second.Number, first.Number}, c.listRatedOrderNumbers("cityId=ryazan&cursor="+cursor))
}
