package driver_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/apperror"
	"porukam/server/internal/event"
)

const reason = "Фото не читается"

func approve(server *testserver.Server, driver *testserver.Client) error {
	return server.DB.Transact(server.T.Context(), func(tx *gorm.DB) error { return server.Drivers.Approve(tx, driver.User.ID) })
}

func reject(server *testserver.Server, driver *testserver.Client) error {
	return server.DB.Transact(server.T.Context(), func(tx *gorm.DB) error { return server.Drivers.Reject(tx, driver.User.ID, reason) })
}

func suspend(server *testserver.Server, driver *testserver.Client) error {
	return server.DB.Transact(server.T.Context(), func(tx *gorm.DB) error { return server.Drivers.Suspend(tx, driver.User.ID, reason) })
}

func reinstate(server *testserver.Server, driver *testserver.Client) error {
	return server.DB.Transact(server.T.Context(), func(tx *gorm.DB) error { return server.Drivers.Reinstate(tx, driver.User.ID) })
}

func TestEachDecisionReachesTheDriverLive(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreatePendingDriver()
	socket := driver.OpenSocket()

	for _, step := range []struct {
		decide           func(*testserver.Server, *testserver.Client) error
		expectedStatus   api.DriverStatus
		expectedReason   *string
		expectedPushKind api.PushKind
	}{
		{reject, api.DriverStatusPending, new(reason), api.PushKindDriverRejected},
		{approve, api.DriverStatusApproved, nil, api.PushKindDriverApproved},
		{suspend, api.DriverStatusSuspended, new(reason), api.PushKindDriverSuspended},
		{reinstate, api.DriverStatusApproved, nil, api.PushKindDriverReinstated},
	} {
		require.NoError(t, step.decide(server, driver))

		assert.Equal(t, api.AccountResourceDriverProfile, testserver.WaitForEvent[api.AccountChangedEvent](socket, event.AccountChanged).Resource)
		assert.Equal(t, step.expectedPushKind, testserver.WaitForEvent[api.PushMessage](socket, event.PushMessage).Data.Kind)
		actual := driver.GetDriverProfile()
		assert.Equal(t, step.expectedStatus, actual.Status)
		assert.Equal(t, step.expectedReason, actual.StatusReason)
	}
}

func TestDecisionThatDoesNotFitTheStatusIsAConflict(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	pending, approved := server.CreatePendingDriver(), server.CreateApprovedDriver()

	for _, err := range []error{suspend(server, pending), reinstate(server, pending), approve(server, approved), reject(server, approved)} {
		assert.True(t, apperror.HasCode(err, api.ErrorCodeDriverStatusConflict), "%v", err)
	}
}

func TestDeletedDriverCannotBeApproved(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreatePendingDriver()
	driver.Delete("/me").RequireSuccess()

	assert.True(t, apperror.HasCode(approve(server, driver), api.ErrorCodeNotFound))
}

func TestResubmissionClearsTheReasonAndMailsAgain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreatePendingDriver()
	driver.UploadLicencePhoto(encodePNG(t)).RequireSuccess()
	require.NoError(t, reject(server, driver))

	actual := saveProfile(driver, getCurrentRequest(driver))

	assert.Nil(t, actual.StatusReason)
	assert.Equal(t, 2, server.CountMails(applicationSubject))
}

func TestSuspensionTakesTheDriverOffline(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreateOnlineDriver()

	require.NoError(t, suspend(server, driver))

	assert.False(t, driver.GetDriverProfile().Online)
}

func TestSuspendedDriverFinishesTheActiveTrip(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreateApprovedDriver()
	order := server.StartRide(server.CreatePassenger(), driver, testserver.NewOrderRequest(200))

	require.NoError(t, suspend(server, driver))

	assert.Equal(t, api.OrderStatusCompleted, driver.AdvanceTrip(order, api.TripStatusCompleted).Status)
}

func TestSuspendedDriverCannotReapply(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	driver := server.CreateApprovedDriver()
	require.NoError(t, suspend(server, driver))

	driver.Put("/driver/profile", testserver.NewDriverProfileRequest()).RequireError(http.StatusConflict, api.ErrorCodeDriverStatusConflict)
	driver.UploadLicencePhoto(encodePNG(t)).RequireError(http.StatusConflict, api.ErrorCodeDriverStatusConflict)
}
