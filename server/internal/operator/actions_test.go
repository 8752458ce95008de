package operator_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/testserver"
)

func (c console) approve(driver *testserver.Client) testserver.Response {
	return c.operator.Post(getDriverPath(driver, "/approve"), api.ApprovalRequest{SubmittedAt: c.getDriver(driver).Driver.SubmittedAt})
}

func (c console) reject(driver *testserver.Client, reason string) testserver.Response {
	request := api.RejectionRequest{SubmittedAt: c.getDriver(driver).Driver.SubmittedAt, Reason: reason}
	return c.operator.Post(getDriverPath(driver, "/reject"), request)
}

func TestApprovalLetsTheDriverGoOnline(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.createApplicant()

	c.approve(driver).RequireSuccess()

	driver.GoOnline(testserver.Pickup)
	assert.True(t, c.getDriver(driver).Driver.Profile.Online)
}

func TestApplicationChangedDuringReviewIsNotApproved(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.createApplicant()
	reviewed := api.ApprovalRequest{SubmittedAt: c.getDriver(driver).Driver.SubmittedAt}
	c.Clock.Advance(time.Second)
	driver.Put("/driver/profile", testserver.NewDriverProfileRequest()).RequireSuccess()

	c.operator.Post(getDriverPath(driver, "/approve"), reviewed).RequireError(http.StatusConflict, api.ErrorCodeApplicationChanged)

	assert.Empty(t, c.getDriver(driver).AuditLog)
}

func TestApplicationWithoutAPhotoIsNotApproved(t *testing.T) {
	t.Parallel()
	c := startConsole(t)

	c.approve(c.CreatePendingDriver()).RequireError(http.StatusConflict, api.ErrorCodeDriverStatusConflict)
}

func TestRejectionShowsTheDriverItsReason(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.createApplicant()

	c.reject(driver, testReason.Reason).RequireSuccess()

	assert.Equal(t, &testReason.Reason, driver.GetDriverProfile().StatusReason)
}

func TestApplicationChangedDuringReviewIsNotRejected(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.createApplicant()
	reviewed := api.RejectionRequest{SubmittedAt: c.getDriver(driver).Driver.SubmittedAt, Reason: testReason.Reason}
	c.Clock.Advance(time.Second)
	driver.Put("/driver/profile", testserver.NewDriverProfileRequest()).RequireSuccess()

	c.operator.Post(getDriverPath(driver, "/reject"), reviewed).RequireError(http.StatusConflict, api.ErrorCodeApplicationChanged)

	assert.Nil(t, driver.GetDriverProfile().StatusReason)
}

func TestSecondRejectionIsAConflict(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.createApplicant()
	c.reject(driver, testReason.Reason).RequireSuccess()

	c.reject(driver, testReason.Reason).RequireError(http.StatusConflict, api.ErrorCodeDriverStatusConflict)
}

func TestSuspendedDriverIsOfflineAndReceivesNoOrder(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.CreateOnlineDriver()

	c.operator.Post(getDriverPath(driver, "/suspend"), testReason).RequireSuccess()

	assert.False(t, driver.GetDriverProfile().Online)
	assert.Zero(t, c.CreatePassenger().CreateOrder(testserver.NewOrderRequest(200)).RecipientCount)
}

func TestAuditLogListsAuthorAndReasonNewestFirst(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver := c.createApplicant()
	c.approve(driver).RequireSuccess()
	c.operator.Post(getDriverPath(driver, "/suspend"), testReason).RequireSuccess()
	c.operator.Post(getDriverPath(driver, "/reinstate"), api.ReasonRequest{Reason: " Прошёл\nобучение "}).RequireSuccess()

	actual := c.getDriver(driver).AuditLog

	require.Len(t, actual, 3)
	assert.Equal(t, []api.AuditAction{api.AuditActionReinstateDriver, api.AuditActionSuspendDriver, api.AuditActionApproveDriver},
		[]api.AuditAction{actual[0].Action, actual[1].Action, actual[2].Action})
	assert.Equal(t, testserver.OperatorName, actual[0].OperatorName)
	assert.Equal(t, new("Прошёл обучение"), actual[0].Reason)
}

func TestBlankReasonIsRefused(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driver, order := c.CreateApprovedDriver(), c.CreatePassenger().CreateOrder(testserver.NewOrderRequest(200))

	c.reject(driver, " \t").RequireFieldError("reason", api.FieldErrorCodeRequired)
	for _, path := range []string{getDriverPath(driver, "/suspend"), getDriverPath(driver, "/reinstate"), getOrderPath(order, "/close")} {
		c.operator.Post(path, api.ReasonRequest{Reason: " \t"}).RequireFieldError("reason", api.FieldErrorCodeRequired)
	}
}

func TestUnknownSubjectIsNotFound(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	driverPath, orderPath := "/operator/drivers/"+uuid.NewString(), "/operator/orders/"+uuid.NewString()

	for _, response := range []testserver.Response{
		c.operator.Get(driverPath),
		c.operator.Get(driverPath + "/licence-photo"),
		c.operator.Post(driverPath+"/suspend", testReason),
		c.operator.Post(driverPath+"/payouts", api.PayoutRequest{Amount: 1, OwedAmount: 1}),
		c.operator.Get(orderPath),
		c.operator.Post(orderPath+"/close", testReason),
		c.operator.Patch("/operator/cities/moscow", api.CityUpdate{MinFare: 150}),
	} {
		response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestOperatorClosesAnOrderThatIsOnTrip(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	order := c.StartRide(c.CreatePassenger(), c.CreateApprovedDriver(), testserver.NewOrderRequest(200))

	c.operator.Post(getOrderPath(order, "/close"), testReason).RequireSuccess()

	actual := c.getOrder(order)
	assert.Equal(t, new(api.ActorOperator), actual.Order.CancelledBy)
	require.Len(t, actual.AuditLog, 1)
	assert.Equal(t, &testReason.Reason, actual.AuditLog[0].Reason)
}

func TestFinishedOrderCannotBeClosed(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	order := c.CompleteRide(c.CreatePassenger(), c.CreateApprovedDriver(), testserver.NewOrderRequest(200))

	c.operator.Post(getOrderPath(order, "/close"), testReason).RequireError(http.StatusConflict, api.ErrorCodeInvalidTransition)
}
