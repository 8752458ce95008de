package rating_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/apperror"
	"porukam/server/internal/model"
)

const lowRatingSubject = "Низкий рейтинг водителя"

type fixture struct {
	t         *testing.T
	server    *testserver.Server
	passenger *testserver.Client
	driver    *testserver.Client
	// order is completed and not rated.
	order api.Order
}

func startWithRide(t *testing.T) fixture {
	t.Helper()
	server := testserver.Start(t)
	f := fixture{t: t, server: server, passenger: server.CreatePassenger(), driver: server.CreateApprovedDriver()}
	f.order = server.CompleteRide(f.passenger, f.driver, testserver.NewOrderRequest(200))
	return f
}

// copyOrder stores another completed order of the same passenger and driver, which is quicker than a ride.
func (f fixture) copyOrder() api.Order {
	f.t.Helper()
	db := f.server.DB.WithContext(f.t.Context())
	var stored model.Order
	require.NoError(f.t, db.Take(&stored, f.order.ID).Error)
	stored.ID, stored.Number = model.NewID(), 0
	require.NoError(f.t, db.Create(&stored).Error)
	return api.Order{ID: stored.ID}
}

func (f fixture) rateNewOrders(orderCount, stars int) {
	f.t.Helper()
	for range orderCount {
		_, err := f.server.Ratings.RateOrder(f.t.Context(), f.passenger.User.ID, f.copyOrder().ID, api.RatingRequest{Stars: stars})
		require.NoError(f.t, err)
	}
}

func (f fixture) rate(stars int) testserver.Response {
	return f.passenger.RateOrder(f.order, api.RatingRequest{Stars: stars})
}

func (f fixture) isFlagged() bool {
	f.t.Helper()
	var profile model.DriverProfile
	require.NoError(f.t, f.server.DB.WithContext(f.t.Context()).Take(&profile, f.driver.User.ID).Error)
	return profile.IsFlagged
}

func TestOrderShowsItsRatingWithATrimmedComment(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)

	f.passenger.RateOrder(f.order, api.RatingRequest{Stars: 4, Comment: new(" Чистая машина\n")}).RequireSuccess()

	actual := f.passenger.GetOrder(f.order.ID)
	assert.Equal(t, 4, actual.Rating.Stars)
	assert.Equal(t, "Чистая машина", *actual.Rating.Comment)
	assert.Greater(t, actual.Version, f.order.Version)
}

func TestBlankCommentIsNotStored(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)

	actual := testserver.Decode[api.Rating](f.passenger.RateOrder(f.order, api.RatingRequest{Stars: 5, Comment: new("  ")}))

	assert.Nil(t, actual.Comment)
}

func TestSecondRatingIsRefused(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)
	f.rate(5).RequireSuccess()

	f.rate(1).RequireError(http.StatusConflict, api.ErrorCodeAlreadyRated)
}

func TestConcurrentRatingsCountOncePerOrder(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)
	orders := []api.Order{f.order, f.copyOrder(), f.copyOrder(), f.copyOrder(), f.copyOrder()}

	var requests sync.WaitGroup
	for index, order := range slices.Concat(orders, orders) {
		requests.Go(func() { f.passenger.RateOrder(order, api.RatingRequest{Stars: index%len(orders) + 1}) })
	}
	requests.Wait()

	actual := f.driver.GetStatistics()
	assert.Equal(t, 5, actual.RatingCount)
	assert.Equal(t, new(3.0), actual.Rating)
}

func TestRatingIsPossibleFor24Hours(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)
	lateOrder := f.copyOrder()

	f.server.AdvanceClock(24 * time.Hour)
	f.rate(5).RequireSuccess()
	f.server.AdvanceClock(time.Second)

	f.passenger.RateOrder(lateOrder, api.RatingRequest{Stars: 5}).RequireError(http.StatusConflict, api.ErrorCodeRatingUnavailable)
}

func TestUnfinishedRideCannotBeRated(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)
	f.order = f.server.StartRide(f.passenger, f.driver, testserver.NewOrderRequest(200))

	f.rate(5).RequireError(http.StatusConflict, api.ErrorCodeRatingUnavailable)
}

func TestAnotherPassengerCannotRate(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)

	f.server.CreatePassenger().RateOrder(f.order, api.RatingRequest{Stars: 1}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDriverIsNewUntilTheFifthRating(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)
	f.rateNewOrders(4, 5)
	require.Nil(t, f.driver.GetStatistics().Rating)

	f.rate(5).RequireSuccess()

	assert.Equal(t, new(5.0), f.driver.GetStatistics().Rating)
}

func TestMeanIsRoundedToTwoDecimals(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)
	f.rateNewOrders(10, 5)

	f.rate(3).RequireSuccess()

	assert.Equal(t, new(4.82), f.driver.GetStatistics().Rating)
}

func TestMeanCoversTheLast100Ratings(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)
	f.rateNewOrders(2, 1)

	f.rateNewOrders(99, 5)

	actual := f.driver.GetStatistics()
	assert.Equal(t, new(4.96), actual.Rating)
	assert.Equal(t, 101, actual.RatingCount)
}

func TestLowMeanIsFlaggedFromThe20thRating(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)
	f.rateNewOrders(19, 3)
	require.False(t, f.isFlagged())

	f.rate(3).RequireSuccess()

	assert.True(t, f.isFlagged())
}

func TestOperatorsAreMailedOnceWhileTheMeanStaysLow(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)

	f.rateNewOrders(22, 3)

	assert.Equal(t, 1, f.server.CountMails(lowRatingSubject))
}

func TestFlagClearsWhenTheMeanReturnsToFour(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)
	f.rateNewOrders(19, 4)
	f.rateNewOrders(1, 3)
	require.True(t, f.isFlagged())

	f.rate(5).RequireSuccess()

	assert.False(t, f.isFlagged())
}

func TestDeletedDriverIsNotFlagged(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)
	f.rateNewOrders(19, 3)
	f.driver.Delete("/me").RequireSuccess()

	f.rate(3).RequireSuccess()

	assert.False(t, f.isFlagged())
}

func TestCommentAboutADeletedDriverIsNotStored(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)
	f.driver.Delete("/me").RequireSuccess()

	f.passenger.RateOrder(f.order, api.RatingRequest{Stars: 5, Comment: new("Спасибо, Сергей")}).RequireSuccess()

	assert.Nil(t, f.passenger.GetOrder(f.order.ID).Rating.Comment)
}

func TestRequestAuthenticatedBeforeDeletionStoresNoRating(t *testing.T) {
	t.Parallel()
	f := startWithRide(t)
	f.passenger.Delete("/me").RequireSuccess()

	_, err := f.server.Ratings.RateOrder(t.Context(), f.passenger.User.ID, f.order.ID, api.RatingRequest{Stars: 5, Comment: new("Это Ольга")})

	assert.True(t, apperror.HasCode(err, api.ErrorCodeUnauthorized), "%v", err)
}
