package auth_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
	"porukam/server/dev/testserver"
	"porukam/server/internal/app"
	"porukam/server/internal/auth"
)

func enableIPLimit(options *app.Options) {
	options.Auth.IsIPLimitDisabled = false
}

func requireRetryDelay(response testserver.Response) time.Duration {
	params := *response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited).Params
	return time.Duration(params["retryAfterS"].(float64)) * time.Second
}

func TestResendIsAllowedAfterSixtySeconds(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requestCode(server, phone)

	server.Clock.Advance(59 * time.Second)
	assert.Equal(t, time.Second, requireRetryDelay(tryRequestCode(server, "8 900 000 00 01")))
	server.Clock.Advance(time.Second)
	tryRequestCode(server, phone).RequireSuccess()
}

func TestConcurrentRequestsSendOneSMSAndCountOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	actual := countOutcomes(10, func() testserver.Response { return tryRequestCode(server, phone) })

	assert.Equal(t, map[string]int{"OK": 1, "Too Many Requests": 9}, actual)
	assert.Len(t, server.SMS.ListMessages(), 1)
	server.Clock.Advance(time.Minute)
	tryRequestCode(server, phone).RequireSuccess()
}

func TestServerProcessesShareTheLimits(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	requestCode(server, phone)

	assert.Equal(t, time.Minute, requireRetryDelay(tryRequestCode(server.StartPeer(), phone)))
}

func TestPhoneGetsFiveCodesAnHour(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 5 {
		requestCode(server, phone)
		server.Clock.Advance(time.Minute)
	}

	assert.Equal(t, 55*time.Minute, requireRetryDelay(tryRequestCode(server, phone)))
}

func TestPhoneGetsFifteenCodesADay(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 15 {
		requestCode(server, phone)
		server.Clock.Advance(time.Hour)
	}

	assert.Equal(t, 9*time.Hour, requireRetryDelay(tryRequestCode(server, phone)))
}

func TestIPAddressGetsThirtyCodesAnHour(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, enableIPLimit)
	for range 30 {
		requestCode(server, testserver.NewPhone())
	}

	assert.Equal(t, time.Hour, requireRetryDelay(tryRequestCode(server, phone)))
}

func TestIPAddressGetsALimitedNumberOfVerifications(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, enableIPLimit)

	actual := countOutcomes(151, func() testserver.Response { return verifyCode(server, phone, "000000") })

	assert.Equal(t, map[string]int{"code_expired": 150, "Too Many Requests": 1}, actual)
}

func TestForwardedAddressCountsOnlyFromATrustedProxy(t *testing.T) {
	t.Parallel()
	const forwardedIP = "192.0.2.1"

	for expectedSubject, trustedProxies := range map[string][]string{"127.0.0.1": nil, forwardedIP: {"127.0.0.1"}} {
		server := testserver.Start(t, enableIPLimit, func(options *app.Options) { options.HTTP.TrustedProxies = trustedProxies })

		server.NewClient("").Send(apiclient.Request{
			Method: http.MethodPost, Path: "/auth/code", Body: api.SignInCodeRequest{Phone: phone}, Header: http.Header{"X-Forwarded-For": {forwardedIP}},
		}).RequireSuccess()

		var actualSubject string
		require.NoError(t, server.DB.Pool.QueryRow("SELECT subject FROM attempt_counters WHERE limit_name = 'code_ip'").Scan(&actualSubject))
		assert.Equal(t, expectedSubject, actualSubject)
	}
}

func TestSMSFailureUsesNoLimitOfThePhone(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SMS.SetFailure(errors.New("gateway is down"))
	for range 6 {
		tryRequestCode(server, phone).RequireError(http.StatusServiceUnavailable, api.ErrorCodeSmsUnavailable)
	}
	server.SMS.SetFailure(nil)
	server.Clock.Advance(10 * time.Second)

	requestCode(server, phone)

	assert.Equal(t, time.Minute, requireRetryDelay(tryRequestCode(server, phone)))
}

func TestSMSFailureKeepsThePreviousCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server, phone)
	server.Clock.Advance(time.Minute)
	server.SMS.SetFailure(errors.New("gateway is down"))

	tryRequestCode(server, phone).RequireError(http.StatusServiceUnavailable, api.ErrorCodeSmsUnavailable)

	verifyCode(server, phone, code).RequireSuccess()
}

func TestIPSubjectIsAnIPv4AddressOrAnIPv6Network(t *testing.T) {
	for clientIP, expected := range map[string]string{
		"192.0.2.1":            "192.0.2.1",
		"::ffff:192.0.2.1":     "192.0.2.1",
		"2001:db8:1:2:3:4:5:6": "2001:db8:1:2::/64",
	} {
		assert.Equal(t, expected, auth.GetIPSubject(clientIP))
	}
}
