package seed_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/seed"
	"porukam/server/dev/testserver"
)

func TestLoginsAreReadyToUse(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.NoError(t, seed.CreateLogins(t.Context(), server.App))

	passenger := testserver.Decode[api.User](server.SignIn("+79000000001").Get("/me"))
	approved := testserver.Decode[api.DriverProfile](server.SignIn("+79000000002").Get("/driver/profile"))
	pending := testserver.Decode[api.DriverProfile](server.SignIn("+79000000003").Get("/driver/profile"))
	assert.Equal(t, api.RolePassenger, passenger.Role)
	assert.Equal(t, api.DriverStatusApproved, approved.Status)
	assert.Equal(t, api.DriverStatusPending, pending.Status)
	assert.True(t, pending.HasLicencePhoto)
}

func TestRestartKeepsChangesToALogin(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	require.NoError(t, seed.CreateLogins(t.Context(), server.App))
	driver := server.SignIn("+79000000002")
	expected := testserver.Decode[api.DriverProfile](driver.Put("/driver/profile", testserver.NewDriverProfileRequest()))

	require.NoError(t, seed.CreateLogins(t.Context(), server.App))

	assert.Equal(t, expected, testserver.Decode[api.DriverProfile](driver.Get("/driver/profile")))
}
