package releasetest

import (
	"io"
	"net/http"
	"os"
	"regexp"
	"slices"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/seed"
	"porukam/server/dev/tbankmock"
	"porukam/server/dev/testserver"
	"porukam/server/internal/event"
)

func TestCardRideCompletesAcrossTwoProcesses(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	passenger, driver := deployment.createPassenger(deployment.startProcess()), deployment.createOnlineDriver(deployment.startProcess())
	deployment.bank.LinkCard(passenger, tbankmock.ApprovedCard)
	passengerSocket, driverSocket := passenger.OpenSocket(), driver.OpenSocket()

	order := passenger.CreateOrder(testserver.NewCardOrderRequest(200))
	assert.Equal(t, order.ID, testserver.WaitForEvent[api.FeedItem](driverSocket, event.OrderNew).ID)
	driver.MakeOffer(order, 260)
	order = passenger.AcceptOffer(testserver.WaitForEvent[api.Offer](passengerSocket, event.OfferNew))
	require.NoError(t, driverSocket.SendPing(api.Position{Lat: testserver.Dropoff.Lat, Lon: testserver.Dropoff.Lon}))
	testserver.WaitForEvent[api.DriverLocation](passengerSocket, event.DriverLocation)
	driver.AdvanceTrip(order, api.TripStatusCompleted)

	deployment.waitUntilPaid(passenger, order)
	assert.Equal(t, []int64{26000}, deployment.bank.ListChargedAmounts())
}

func TestApplicationIsMailedToTheOperators(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)

	deployment.createOnlineDriver(deployment.startProcess())

	testserver.WaitUntil(t, "the mail arrives", func() bool { return len(deployment.mail.ListMessages()) == 1 })
}

func TestLogHoldsNoPhoneNameCodeOrToken(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	server := deployment.startProcess()
	passenger := deployment.createPassenger(server)

	actual := server.readLog()

	assert.Contains(t, actual, `"requestId"`)
	assert.NotRegexp(t, `\b`+deployment.getCode(passenger.User.Phone)+`\b`, actual)
	for _, secret := range []string{strings.TrimPrefix(passenger.User.Phone, "+7"), passenger.User.Name, passenger.API.Token} {
		assert.NotContains(t, actual, secret)
	}
}

func TestBinaryHoldsNoDevCode(t *testing.T) {
	t.Parallel()
	binary, err := os.ReadFile(binaryPath)
	require.NoError(t, err)

	for _, marker := range []string{"porukam/server/dev", "/dev/sms", "clock/advance", "dev-session-secret", seed.Logins[0].Phone} {
		assert.False(t, strings.Contains(string(binary), marker), marker)
	}
}

func TestDemoDatasetIsNotServed(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	passenger := deployment.createPassenger(deployment.startProcess("GEODATA_DIR=" + demoDatasetDirectory))

	passenger.Post("/orders", testserver.NewOrderRequest(200)).RequireError(http.StatusConflict, api.ErrorCodeCityNotOpen)
}

func TestServiceWithoutAProviderIsCashOnly(t *testing.T) {
	t.Parallel()
	server := newDeployment(t).startProcess("TBANK_URL=", "TBANK_TERMINAL_KEY=", "TBANK_PASSWORD=")

	assert.False(t, testserver.Decode[api.ServiceConfig](server.newClient("").Get("/config")).CardsEnabled)
}

func TestMetricsHaveTheirOwnAddress(t *testing.T) {
	t.Parallel()
	server := newDeployment(t).startProcess("METRICS_ADDR=127.0.0.1:0")
	address := regexp.MustCompile(`"serving metrics","address":"([^"]+)"`).FindStringSubmatch(server.readLog())[1]

	assert.Contains(t, downloadText(t, "http://"+address+"/metrics"), "porukam_http_request_duration_seconds")
	assert.Contains(t, downloadText(t, server.url+"/metrics"), "not_found")
}

func TestTerminationClosesSocketsAndExitsCleanly(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	server := deployment.startProcess()
	socket := deployment.createPassenger(server).OpenSocket()

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))

	socket.WaitForDisconnect()
	assert.NoError(t, server.command.Wait())
}

func TestMissingConfigurationNamesEveryVariable(t *testing.T) {
	t.Parallel()

	output, err := newCommand([]string{}, "serve").CombinedOutput()

	require.Error(t, err)
	for _, expected := range []string{"DATABASE_URL", "SESSION_SECRET", "PHONE_HASH_SECRET", "KANNEL_URL", "SMTP_HOST"} {
		assert.Contains(t, string(output), expected)
	}
}

func TestShortSecretIsRefused(t *testing.T) {
	t.Parallel()

	output, err := newCommand(slices.Concat(newDeployment(t).environment, []string{"SESSION_SECRET=short"}), "serve").CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "SESSION_SECRET must have at least 32 characters")
}

func TestUnreachableDatabaseGivesOneLineOfAdvice(t *testing.T) {
	t.Parallel()

	output, err := newCommand([]string{"DATABASE_URL=postgres:///porukam?host=" + t.TempDir()}, "migrate").CombinedOutput()

	require.Error(t, err)
	assert.Regexp(t, `^porukam: cannot connect to PostgreSQL .* set DATABASE_URL .*\n$`, string(output))
}

func downloadText(t *testing.T, url string) string {
	response, err := http.Get(url)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return string(body)
}
