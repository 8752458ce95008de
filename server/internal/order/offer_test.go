package order_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/event"
)

func TestAcceptedCounterofferSetsThePriceAndWithdrawsTheOthers(t *testing.T) {
	f := startFixture(t)
	rival := f.CreateOnlineDriver()
	passengerSocket, rivalSocket := f.passenger.OpenSocket(), rival.OpenSocket()
	order := f.createOrder()
	f.driver.MakeOffer(order, 260)
	rivalOffer := rival.MakeOffer(order, 300)

	accepted := f.passenger.AcceptOffer(testserver.WaitForEvent[api.Offer](passengerSocket, event.OfferNew))

	assert.Equal(t, api.OrderStatusAccepted, accepted.Status)
	assert.Equal(t, new(260), accepted.FinalPrice)
	assert.Equal(t, new(260), accepted.AmountDue)
	assert.Equal(t, []api.OfferStatus{api.OfferStatusAccepted, api.OfferStatusWithdrawn}, listOfferStatuses(f.passenger, order))
	assert.Equal(t, rivalOffer.ID, testserver.WaitForEvent[api.OfferWithdrawnEvent](rivalSocket, event.OfferWithdrawn).OfferID)
	assert.Nil(t, testserver.WaitForEvent[api.OrderStatusEvent](rivalSocket, event.OrderStatus).Order)
}

func TestOfferAtThePassengersPriceDoesNotAssignTheOrder(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()

	offer := f.driver.MakeOffer(order, offeredPrice)

	assert.Equal(t, api.OfferKindAccept, offer.Kind)
	assert.Equal(t, api.OrderStatusSearching, f.passenger.GetOrder(order.ID).Status)
}

func TestCounterofferIsAboveThePriceAndAtMostThreeTimesIt(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()

	f.driver.TryOffer(order, 199).RequireFieldError("price", api.FieldErrorCodeTooLow)
	assert.EqualValues(t, 600, f.driver.TryOffer(order, 601).RequireFieldError("price", api.FieldErrorCodeTooHigh)["max"])
	assert.Equal(t, api.OfferKindCounter, f.driver.MakeOffer(order, 600).Kind)
}

func TestSecondOpenOfferIsRefused(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()
	f.driver.MakeOffer(order, 260)

	requireConflict(f.driver.TryOffer(order, 250), api.ErrorCodeOfferAlreadyOpen)
}

func TestWithdrawnOfferCannotBeAcceptedAndCanBeReplaced(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()
	offer := f.driver.MakeOffer(order, 260)

	postOfferAction(f.driver, offer, "withdraw").RequireSuccess()

	requireConflict(postOfferAction(f.passenger, offer, "accept"), api.ErrorCodeOfferUnavailable)
	f.driver.TryOffer(order, 300).RequireSuccess()
}

func TestAfterADeclineOnlyALowerPriceIsAllowed(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()

	postOfferAction(f.passenger, f.driver.MakeOffer(order, 260), "decline").RequireSuccess()

	assert.Equal(t, 259, listFeed(f.driver)[0].MaxCounterPrice)
	f.driver.TryOffer(order, 260).RequireFieldError("price", api.FieldErrorCodeTooHigh)
	f.driver.TryOffer(order, 259).RequireSuccess()
}

func TestDriverDeclinedAtThePassengersPriceMayOfferOnlyAfterARaise(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()
	postOfferAction(f.passenger, f.driver.MakeOffer(order, offeredPrice), "decline").RequireSuccess()
	require.False(t, listFeed(f.driver)[0].CanAccept)
	f.driver.TryOffer(order, offeredPrice).RequireFieldError("price", api.FieldErrorCodeTooHigh)

	raised := testserver.Decode[api.Order](f.raisePrice(order, 250))

	assert.True(t, listFeed(f.driver)[0].CanAccept)
	f.driver.TryOffer(raised, 300).RequireSuccess()
}

func TestIneligibleRecipientIsToldWhyTheOfferIsRefused(t *testing.T) {
	f := startFixture(t)
	busy, suspended := f.CreateOnlineDriver(), f.CreateOnlineDriver()
	order := f.createOrder()
	goOffline(f.driver)
	f.AssignOrder(f.CreatePassenger(), busy, testserver.NewOrderRequest(offeredPrice))
	f.suspendDriver(suspended)
	f.RunJobs()

	requireConflict(f.driver.TryOffer(order, 260), api.ErrorCodeDriverOffline)
	requireConflict(busy.TryOffer(order, 260), api.ErrorCodeDriverBusy)
	requireConflict(suspended.TryOffer(order, 260), api.ErrorCodeDriverNotApproved)
}

func TestOpenOffersAreWithdrawnWhenTheDriverBecomesIneligible(t *testing.T) {
	t.Parallel()
	causes := map[string]func(fixture){
		"offline":   func(f fixture) { goOffline(f.driver) },
		"suspended": func(f fixture) { f.suspendDriver(f.driver) },
		"stale":     func(f fixture) { f.AdvanceClock(60 * time.Second) },
		"accepted by another passenger": func(f fixture) {
			f.AssignOrder(f.CreatePassenger(), f.driver, testserver.NewOrderRequest(offeredPrice))
		},
	}
	for name, makeIneligible := range causes {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			order := f.createOrder()
			offer := f.driver.MakeOffer(order, 260)
			socket := f.passenger.OpenSocket()

			makeIneligible(f)

			assert.Equal(t, offer.ID, testserver.WaitForEvent[api.OfferWithdrawnEvent](socket, event.OfferWithdrawn).OfferID)
			assert.Equal(t, []api.OfferStatus{api.OfferStatusWithdrawn}, listOfferStatuses(f.passenger, order))
		})
	}
}

func TestAcceptanceRechecksThePositionAgeBeforeTheJobRuns(t *testing.T) {
	f := startFixture(t)
	offer := f.driver.MakeOffer(f.createOrder(), 260)

	f.Clock.Advance(60 * time.Second)

	requireConflict(postOfferAction(f.passenger, offer, "accept"), api.ErrorCodeOfferUnavailable)
}

func TestAcceptanceRechecksTheDeadlineBeforeTheJobRuns(t *testing.T) {
	f := startFixture(t)
	offer := f.driver.MakeOffer(f.createOrder(), 260)

	f.Clock.Advance(5 * time.Minute)
	f.driver.GoOnline(testserver.Pickup)

	requireConflict(postOfferAction(f.passenger, offer, "accept"), api.ErrorCodeOrderNotSearching)
}

func TestBestOfferIsByPriceThenRatingThenArrivalTime(t *testing.T) {
	f := startFixture(t)
	// From worst to best, so each new offer must become the best.
	offers := []struct {
		price       int
		rating      float64
		ratingCount int
		etaMin      int
	}{{300, 5, 50, 1}, {250, 5, 4, 1}, {250, 4.5, 50, 2}, {250, 4.9, 50, 9}, {250, 4.9, 50, 8}}
	order := f.createOrder()

	for _, offer := range offers {
		driver := f.CreateOnlineDriver()
		f.setRating(driver, offer.rating, offer.ratingCount)
		f.RunJobs()
		request := api.OfferRequest{Price: offer.price, EtaMin: offer.etaMin, OfferedPrice: offeredPrice}
		expected := testserver.Decode[api.Offer](driver.Post(testserver.GetOrderPath(order, "/offers"), request))

		assert.Equal(t, []uuid.UUID{expected.ID}, listBestOfferIDs(f.passenger, order), "%+v", offer)
	}
}

func TestBestOfferMovesWhenItIsDeclined(t *testing.T) {
	f := startFixture(t)
	rival := f.CreateOnlineDriver()
	order := f.createOrder()
	cheapest, expected := f.driver.MakeOffer(order, 210), rival.MakeOffer(order, 300)

	postOfferAction(f.passenger, cheapest, "decline").RequireSuccess()

	assert.Equal(t, []uuid.UUID{expected.ID}, listBestOfferIDs(f.passenger, order))
}

func TestDriverSeesAndControlsOnlyOwnOffers(t *testing.T) {
	f := startFixture(t)
	rival := f.CreateOnlineDriver()
	order := f.createOrder()
	own, rivalOffer := f.driver.MakeOffer(order, 210), rival.MakeOffer(order, 300)

	assert.Equal(t, []api.Offer{own}, listOffers(f.driver, order))
	assert.Equal(t, http.StatusNotFound, postOfferAction(f.driver, rivalOffer, "withdraw").Status)
}
