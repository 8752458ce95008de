package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"porukam/server/api"
	"porukam/server/dev/testserver"
	"porukam/server/internal/app"
)

const year = 365 * 24 * time.Hour

func TestSignOutRevokesTheTokenAndDisconnectsItsSocketsInEveryProcess(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger := server.CreatePassenger()
	peerSocket := server.StartPeer().NewClient(passenger.API.Token).OpenSocket()

	passenger.Post("/auth/sign-out", nil).RequireSuccess()

	peerSocket.WaitForDisconnect()
	passenger.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSignOutKeepsTheUsersOtherSessions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger := server.CreatePassenger()

	server.SignIn(passenger.User.Phone).Post("/auth/sign-out", nil).RequireSuccess()

	passenger.Get("/me").RequireSuccess()
}

func TestTokenExpiresAfterAYear(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	passenger := server.CreatePassenger()

	server.Clock.Advance(year)

	passenger.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestNewSessionSecretRefusesOldTokens(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	token := server.CreatePassenger().API.Token

	peer := server.StartPeer(func(options *app.Options) { options.Auth.SessionSecret = "new-secret" })

	peer.NewClient(token).Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestCleanupDeletesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requestCode(server, phone)
	server.SignIn(phone)
	server.Clock.Advance(year)
	requestCode(server, "+79000000002")
	server.SignIn(phone)

	server.RunJobs()

	assert.Equal(t, 1, server.CountRows("sign_in_codes"))
	assert.Equal(t, 1, server.CountRows("sessions"))
	assert.Equal(t, 3, server.CountRows("attempt_counters"), "the resend, hourly and daily counters of the second phone")
}
