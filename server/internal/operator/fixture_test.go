package operator_test

import (
	"testing"

	"github.com/google/uuid"

	"porukam/server/api"
	"porukam/server/dev/seed"
	"porukam/server/dev/testserver"
)

var (
	licencePhoto = seed.DrawLicence("6200000001")
	testReason   = api.ReasonRequest{Reason: "Жалобы пассажиров"}
)

// console is a server with a signed-in operator.
type console struct {
	*testserver.Server
	operator *testserver.Client
}

func startConsole(t *testing.T) console {
	server := testserver.Start(t)
	return console{Server: server, operator: server.CreateOperator()}
}

func getDriverPath(driver *testserver.Client, suffix string) string {
	return "/operator/drivers/" + driver.User.ID.String() + suffix
}

func getOrderPath(order api.Order, suffix string) string {
	return "/operator" + testserver.GetOrderPath(order, suffix)
}

func (c console) createApplicant() *testserver.Client {
	driver := c.CreatePendingDriver()
	driver.UploadLicencePhoto(licencePhoto).RequireSuccess()
	return driver
}

func (c console) createNamedDriver(name string) *testserver.Client {
	driver := c.CreateApprovedDriver()
	driver.Patch("/me", api.UserUpdate{Name: &name}).RequireSuccess()
	return driver
}

func (c console) rateNewRide(driver *testserver.Client, request api.RatingRequest) api.Order {
	passenger := c.CreatePassenger()
	order := c.CompleteRide(passenger, driver, testserver.NewOrderRequest(200))
	passenger.RateOrder(order, request).RequireSuccess()
	return order
}

func (c console) getDriver(driver *testserver.Client) api.OperatorDriverDetail {
	return testserver.Decode[api.OperatorDriverDetail](c.operator.Get(getDriverPath(driver, "")))
}

func (c console) getOrder(order api.Order) api.OperatorOrderDetail {
	return testserver.Decode[api.OperatorOrderDetail](c.operator.Get(getOrderPath(order, "")))
}

func (c console) getCounters() api.OperatorCounters {
	return testserver.Decode[api.OperatorCounters](c.operator.Get("/operator/counters"))
}

func (c console) listDriverIDs(query string) (driverIDs []uuid.UUID) {
	for _, driver := range testserver.Decode[api.OperatorDriverPage](c.operator.Get("/operator/drivers?" + query)).Items {
		driverIDs = append(driverIDs, driver.Profile.UserID)
	}
	return driverIDs
}

func (c console) listOrderNumbers(query string) (numbers []int64) {
	for _, order := range testserver.Decode[api.OperatorOrderPage](c.operator.Get("/operator/orders?" + query)).Items {
		numbers = append(numbers, order.Number)
	}
	return numbers
}

// getCursorAfterFirstItem requires a path that has a query string.
func (c console) getCursorAfterFirstItem(path string) string {
	return testserver.Decode[struct{ NextCursor string }](c.operator.Get(path + "&limit=1")).NextCursor
}

func listUserIDs(clients ...*testserver.Client) (userIDs []uuid.UUID) {
	for _, client := range clients {
		userIDs = append(userIDs, client.User.ID)
	}
	return userIDs
}
