package order_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/event"
)

func TestRaiseWithdrawsOnlyTheOffersBelowTheNewPrice(t *testing.T) {
	f := startFixture(t)
	equal, above := f.CreateOnlineDriver(), f.CreateOnlineDriver()
	order := f.createOrder()
	f.driver.MakeOffer(order, 249)
	equal.MakeOffer(order, 250)
	above.MakeOffer(order, 251)

	f.raisePrice(order, 250).RequireSuccess()

	assert.Equal(t, []api.OfferStatus{api.OfferStatusWithdrawn, api.OfferStatusOpen, api.OfferStatusOpen}, listOfferStatuses(f.passenger, order))
}

func TestRaiseSendsTheOrderAgainWithTheSameDeadline(t *testing.T) {
	f := startFixture(t)
	socket := f.driver.OpenSocket()
	order := f.createOrder()
	first := testserver.WaitForEvent[api.FeedItem](socket, event.OrderNew)
	f.Clock.Advance(30 * time.Second)

	f.raisePrice(order, 250).RequireSuccess()

	second := testserver.WaitForEvent[api.FeedItem](socket, event.OrderNew)
	assert.Equal(t, 250, second.OfferedPrice)
	assert.Greater(t, second.Version, first.Version)
	assert.WithinDuration(t, first.ExpiresAt, second.ExpiresAt, 0)
}

func TestRaiseMustBeHigherAndWithinTheMaximum(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()

	f.raisePrice(order, offeredPrice).RequireFieldError("offeredPrice", api.FieldErrorCodeTooLow)
	f.raisePrice(order, order.MaxPrice+1).RequireFieldError("offeredPrice", api.FieldErrorCodeTooHigh)
	f.raisePrice(order, order.MaxPrice).RequireSuccess()
}

func TestRaiseAfterAcceptanceIsRefused(t *testing.T) {
	f := startFixture(t)

	requireConflict(f.raisePrice(f.assignOrder(), 250), api.ErrorCodeOrderNotSearching)
}

func TestOfferOnAStalePriceIsRefusedWithTheCurrentPrice(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()
	f.raisePrice(order, 250).RequireSuccess()

	body := requireConflict(f.driver.TryOffer(order, 260), api.ErrorCodePriceChanged)

	assert.EqualValues(t, 250, (*body.Params)["offeredPrice"])
}

func TestAutoAcceptTakesAnOfferAtThePassengersPriceOnly(t *testing.T) {
	f := startFixture(t)
	counterofferer := f.CreateOnlineDriver()
	order := f.createAutoAcceptOrder()

	counterofferer.MakeOffer(order, 201)
	offer := f.driver.MakeOffer(order, offeredPrice)

	assert.Equal(t, api.OfferStatusAccepted, offer.Status)
	assert.Equal(t, &f.driver.User.ID, f.passenger.GetOrder(order.ID).DriverID)
}

func TestAutoAcceptAfterARaiseTakesTheOldestOfferOfAnEligibleDriver(t *testing.T) {
	f := startFixture(t)
	second, third := f.CreateOnlineDriver(), f.CreateOnlineDriver()
	order := f.createAutoAcceptOrder()
	for _, driver := range []*testserver.Client{f.driver, second, third} {
		driver.MakeOffer(order, 250)
	}
	f.Clock.Advance(60 * time.Second)
	third.GoOnline(testserver.Pickup)
	second.GoOnline(testserver.Pickup)

	raised := testserver.Decode[api.Order](f.raisePrice(order, 250))

	assert.Equal(t, &second.User.ID, raised.DriverID)
	assert.Equal(t, new(250), raised.FinalPrice)
}
