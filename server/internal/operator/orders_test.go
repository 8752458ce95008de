package operator_test

import (
	"fmt"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porukam/server/api"
	"porukam/server/dev/fakebank"
	"porukam/server/dev/testserver"
)

func TestOrderSearchAcceptsANumberOrEitherPhoneAsTyped(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	passenger, driver := c.CreatePassenger(), c.CreateApprovedDriver()
	order := c.CompleteRide(passenger, driver, testserver.NewOrderRequest(200))
	c.CreatePassenger().CreateOrder(testserver.NewOrderRequest(200))
	phone := passenger.User.Phone

	for _, query := range []string{"1001", " № 1001", "#1 001", phone, fmt.Sprintf("8 (%s) %s", phone[2:5], phone[5:]), driver.User.Phone[2:]} {
		assert.Equal(t, []int64{order.Number}, c.listOrderNumbers("query="+url.QueryEscape(query)), query)
	}
	for _, query := range []string{"Ольга", "+79990000000", "99999999999999999999999"} {
		assert.Empty(t, c.listOrderNumbers("query="+url.QueryEscape(query)), query)
	}
}

func TestEachFilterSelectsItsOrders(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.CreateApprovedDriver()
	completed := c.CompleteRide(c.CreatePassenger(), driver, testserver.NewOrderRequest(200)).Number
	onTrip := c.StartRide(c.CreatePassenger(), driver, testserver.NewOrderRequest(200)).Number
	searching := c.CreatePassenger().CreateOrder(testserver.NewOrderRequest(200)).Number

	assert.Equal(t, []int64{completed}, c.listOrderNumbers("status=completed"))
	assert.Equal(t, []int64{searching, onTrip}, c.listOrderNumbers("flag=active"))
	assert.Equal(t, []int64{onTrip, completed}, c.listOrderNumbers("driverId="+driver.User.ID.String()))
	assert.Empty(t, c.listOrderNumbers("cityId=obninsk"))
}

func TestOrdersArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	request := testserver.NewOrderRequest(200)
	first, second := c.CreatePassenger().CreateOrder(request), c.CreatePassenger().CreateOrder(request)
	c.CreatePassenger().CreateOrder(request)

	cursor := c.getCursorAfterFirstItem("/operator/orders?cityId=ryazan")

	assert.Equal(t, []int64{second.Number, first.Number}, c.listOrderNumbers("cityId=ryazan&cursor="+cursor))
}

func TestUnfinishedOrderIsFlaggedActive(t *testing.T) {
	t.Parallel()
	c := startConsole(t)

	order := c.CreatePassenger().CreateOrder(testserver.NewOrderRequest(200))

	assert.Equal(t, []api.OrderFlag{api.OrderFlagActive}, c.getOrder(order).Summary.Flags)
}

func TestOnlyAFirstRideWithTheInviterIsFlagged(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	inviter := c.CreateApprovedDriver()
	invitee := c.CreateInvitee(inviter)
	firstRide := c.CompleteRide(invitee, inviter, testserver.NewOrderRequest(200))
	secondRide := c.CompleteRide(invitee, inviter, testserver.NewOrderRequest(200))
	c.CompleteRide(c.CreateInvitee(inviter), c.CreateApprovedDriver(), testserver.NewOrderRequest(200))

	assert.Equal(t, []int64{firstRide.Number}, c.listOrderNumbers("flag=driven_by_inviter"))
	assert.Equal(t, []api.OrderFlag{api.OrderFlagDrivenByInviter}, c.getOrder(firstRide).Summary.Flags)
	assert.Empty(t, c.getOrder(secondRide).Summary.Flags)
}

func (c console) completeDeclinedRide(passenger, driver *testserver.Client) api.Order {
	passenger.LinkCard(fakebank.DeclineToken)
	order := c.CompleteRide(passenger, driver, testserver.NewCardOrderRequest(200))
	c.RunJobs()
	return order
}

func TestDeclinedChargeIsFlagged(t *testing.T) {
	t.Parallel()
	c := startConsole(t)

	order := c.completeDeclinedRide(c.CreatePassenger(), c.CreateApprovedDriver())

	assert.Equal(t, []int64{order.Number}, c.listOrderNumbers("flag=payment_due"))
	assert.Equal(t, []api.OrderFlag{api.OrderFlagPaymentDue}, c.getOrder(order).Summary.Flags)
}

func (c console) createNonPaymentReport() api.Order {
	passenger, driver := c.CreatePassenger(), c.CreateApprovedDriver()
	order := c.completeDeclinedRide(passenger, driver)
	passenger.PayOrder(order, api.PaymentRequest{PaymentMethod: api.PaymentMethodCash}).RequireSuccess()
	driver.Post(testserver.GetOrderPath(order, "/non-payment-report"), nil).RequireSuccess()
	return order
}

func TestNonPaymentReportIsFlagged(t *testing.T) {
	t.Parallel()
	c := startConsole(t)

	order := c.createNonPaymentReport()

	assert.Equal(t, []api.OrderFlag{api.OrderFlagNonPayment}, c.getOrder(order).Summary.Flags)
}

func TestNonPaymentReportLeavesOnlyTheCounterAfterAWeek(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	order := c.createNonPaymentReport()
	assert.Equal(t, 1, c.getCounters().NonPaymentReportCount)

	c.Clock.Advance(7 * 24 * time.Hour)
	c.operator = c.CreateOperator()

	assert.Zero(t, c.getCounters().NonPaymentReportCount)
	assert.Equal(t, []int64{order.Number}, c.listOrderNumbers("flag=non_payment"))
}

func TestTimelineListsPricesAndOffersInOrder(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	passenger, driver := c.CreatePassenger(), c.CreateOnlineDriver()
	order := passenger.CreateOrder(testserver.NewOrderRequest(200))
	passenger.AcceptOffer(driver.MakeOffer(order, 260))

	actual := c.getOrder(order)

	var actualKinds []api.TimelineKind
	for _, entry := range actual.Timeline {
		actualKinds = append(actualKinds, entry.Kind)
	}
	assert.Equal(t, []api.TimelineKind{api.TimelineKindCreated, api.TimelineKindOfferMade, api.TimelineKindStatusChanged}, actualKinds)
	assert.Equal(t, new(260), actual.Timeline[1].Amount)
	assert.Equal(t, &driver.User.Name, actual.Timeline[1].DriverName)
	assert.Equal(t, 260, actual.Summary.Price)
}
