package order_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/dev/testserver"
)

func TestThirdUserGets404AndNoEvent(t *testing.T) {
	f := startFixture(t)
	otherPassenger, otherDriver := f.CreatePassenger(), f.createDriverAt(10_000)
	sockets := []*testserver.Socket{otherPassenger.OpenSocket(), otherDriver.OpenSocket()}
	order := f.createOrder()
	offer := f.driver.MakeOffer(order, 260)

	requireNotFound(postOfferAction(otherPassenger, offer, "accept"))
	requireNotFound(postOfferAction(otherPassenger, offer, "decline"))
	requireNotFound(otherPassenger.Post(testserver.GetOrderPath(order, "/price"), api.PriceRequest{OfferedPrice: 250}))
	requireNotFound(otherDriver.TryOffer(order, 260))
	requireNotFound(otherDriver.Get("/driver/orders/" + order.ID.String() + "/route"))
	f.passenger.AcceptOffer(offer)
	reportPosition(f.driver, testserver.Dropoff)
	requireNotFound(postStatus(otherDriver, order, api.TripStatusDriverArriving))
	for _, other := range []*testserver.Client{otherPassenger, otherDriver} {
		for _, suffix := range []string{"", "/offers", "/driver-location"} {
			requireNotFound(other.Get(testserver.GetOrderPath(order, suffix)))
		}
		requireNotFound(postCancel(other, order, api.CancelReasonOther))
	}

	for _, socket := range sockets {
		assert.Empty(t, f.TakeEventNames(socket))
	}
}

func TestRecipientCannotReadOrCancelTheOrder(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()

	requireNotFound(f.driver.Get(testserver.GetOrderPath(order, "")))
	requireNotFound(postCancel(f.driver, order, api.CancelReasonOther))
}

func TestPhonesAreVisibleOnlyFromAcceptanceToTheEnd(t *testing.T) {
	f := startFixture(t)
	order := f.createOrder()
	offer := f.driver.MakeOffer(order, 260)
	assert.Nil(t, listOffers(f.passenger, order)[0].Driver.Phone)

	order = f.passenger.AcceptOffer(offer)
	assert.Equal(t, &f.driver.User.Phone, order.Driver.Phone)
	assert.Equal(t, &f.passenger.User.Phone, f.driver.GetOrder(order.ID).Passenger.Phone)

	assert.Nil(t, f.driver.AdvanceTrip(order, api.TripStatusCompleted).Passenger.Phone)
	assert.Nil(t, f.passenger.GetOrder(order.ID).Driver.Phone)
}

func TestPhonesStayVisibleWhileThePaymentIsDue(t *testing.T) {
	f := startFixture(t)
	f.passenger.LinkCard("decline")
	order := f.CompleteRide(f.passenger, f.driver, testserver.NewCardOrderRequest(offeredPrice))

	f.RunJobs()

	driverView := f.driver.GetOrder(order.ID)
	require.Equal(t, new(api.OrderPaymentStatusDue), driverView.PaymentStatus)
	assert.Equal(t, &f.passenger.User.Phone, driverView.Passenger.Phone)
	assert.Nil(t, driverView.Payment)
}

func TestAnonymizedOrderKeepsItsAmountsAndLosesItsPlaces(t *testing.T) {
	f := startFixture(t)
	request := testserver.NewOrderRequest(offeredPrice)
	request.Comment, request.EntranceNumber = new("Домофон 12"), new("3")
	order := f.CompleteRide(f.passenger, f.driver, request)

	require.NoError(t, f.DB.Transact(t.Context(), func(tx *gorm.DB) error { return f.Orders.AnonymizeUser(tx, f.passenger.User.ID) }))

	actual := f.driver.GetOrder(order.ID)
	assert.Equal(t, order.FinalPrice, actual.FinalPrice)
	assert.Equal(t, api.Place{Label: "—", Lat: 54.63, Lon: 39.74}, actual.Pickup)
	assert.Equal(t, api.Place{Label: "—", Lat: 54.61, Lon: 39.72}, actual.Dropoff)
	assert.Empty(t, actual.Polyline)
	assert.Nil(t, actual.Comment)
	assert.Nil(t, actual.EntranceNumber)
}
