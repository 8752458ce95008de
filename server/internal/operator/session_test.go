package operator_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
	"porukam/server/dev/testserver"
	"porukam/server/internal/app"
	"porukam/server/internal/operator"
)

const sessionPath = "/operator/session"

func trySignIn(server *testserver.Server, login, password string) testserver.Response {
	return server.NewClient("").Post(sessionPath, api.OperatorCredentials{Login: login, Password: password})
}

func signInForCookie(t *testing.T, server *testserver.Server) *http.Cookie {
	credentials := server.CreateOperatorAccount()
	cookie, err := http.ParseSetCookie(trySignIn(server, credentials.Login, credentials.Password).Header.Get("Set-Cookie"))
	require.NoError(t, err)
	return cookie
}

func TestCookieIsHTTPOnlyStrictAndSecure(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(options *app.Options) { options.HTTP.IsCookieInsecure = false })

	cookie := signInForCookie(t, server)

	assert.True(t, cookie.HttpOnly)
	assert.True(t, cookie.Secure)
	assert.Equal(t, http.SameSiteStrictMode, cookie.SameSite)
}

func TestLoginIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	credentials := server.CreateOperatorAccount()

	client := server.SignInOperator(api.OperatorCredentials{Login: " " + strings.ToUpper(credentials.Login) + " ", Password: credentials.Password})

	assert.Equal(t, credentials.Login, testserver.Decode[api.Operator](client.Get(sessionPath)).Login)
}

func TestWrongPasswordAndUnknownLoginGetTheSameError(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	credentials := server.CreateOperatorAccount()

	wrongPassword := trySignIn(server, credentials.Login, "wrong").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	unknownLogin := trySignIn(server, "unknown", credentials.Password).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)

	assert.Equal(t, wrongPassword, unknownLogin)
}

func TestTenFailuresBlockALoginForFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	credentials := server.CreateOperatorAccount()
	for range 10 {
		trySignIn(server, credentials.Login, "wrong").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	}

	trySignIn(server, credentials.Login, credentials.Password).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	server.AdvanceClock(15 * time.Minute)
	trySignIn(server, credentials.Login, credentials.Password).RequireSuccess()
}

func TestThirtyFailuresBlockAnIPAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(options *app.Options) { options.Auth.IsIPLimitDisabled = false })
	for index := range 30 {
		trySignIn(server, fmt.Sprint("login", index), "wrong").RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	}

	trySignIn(server, "another", "wrong").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestSuccessfulSignInsAreNotLimited(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	credentials := server.CreateOperatorAccount()

	for range 11 {
		trySignIn(server, credentials.Login, credentials.Password).RequireSuccess()
	}
}

func TestSessionExpires(t *testing.T) {
	t.Parallel()
	c := startConsole(t)

	c.Clock.Advance(operator.SessionLifetime)

	c.operator.Get(sessionPath).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestExpiredSessionIsDeleted(t *testing.T) {
	t.Parallel()
	c := startConsole(t)
	c.Clock.Advance(operator.SessionLifetime)

	c.RunJobs()

	assert.Zero(t, c.CountRows("operator_sessions"))
}

func TestSignOutRevokesTheToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	cookie := signInForCookie(t, server)
	sendWithCookie := func(method string) testserver.Response {
		header := http.Header{"Cookie": {cookie.Name + "=" + cookie.Value}}
		return server.NewClient("").Send(apiclient.Request{Method: method, Path: sessionPath, Header: header})
	}

	sendWithCookie(http.MethodDelete).RequireSuccess()

	sendWithCookie(http.MethodGet).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}
