package releasetest

import (
	"net/http"
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/apiclient"
	"porukam/server/dev/tbankmock"
	"porukam/server/dev/testserver"
)

// cluster is a deployment with one process for the passenger and one for the driver.
type cluster struct {
	*deployment
	passengerProcess, driverProcess *process
}

func TestRideSurvivesKillsOfThePassengersProcess(t *testing.T) {
	checkRideSurvives(t, func(c cluster) { c.passengerProcess.killAndRestart() })
}

func TestRideSurvivesKillsOfTheDriversProcess(t *testing.T) {
	checkRideSurvives(t, func(c cluster) { c.driverProcess.killAndRestart() })
}

// Either process may claim the charge; this test is certain to kill the one that did.
func TestRideSurvivesKillsOfBothProcesses(t *testing.T) {
	checkRideSurvives(t, func(c cluster) {
		c.passengerProcess.kill()
		c.driverProcess.killAndRestart()
		c.passengerProcess.start()
	})
}

func TestRideSurvivesDatabaseRestarts(t *testing.T) {
	checkRideSurvives(t, cluster.restartDatabase)
}

// checkRideSurvives injects a fault in mid-search, in mid-trip and in mid-charge of an invitee's first
// ride by card. After a fault the client repeats its request, as it does when a response is lost.
func checkRideSurvives(t *testing.T, injectFault func(cluster)) {
	t.Parallel()
	deployment := newDeployment(t)
	c := cluster{deployment, deployment.startProcess(), deployment.startProcess()}
	inviter := c.createPassenger(c.passengerProcess)
	passenger := c.signUp(c.passengerProcess, testserver.NewInviteeRequest(inviter.GetReferrals().Code))
	driver := c.createOnlineDriver(c.driverProcess)
	c.bank.LinkCard(passenger, tbankmock.ApprovedCard)

	creation := newRepeatableRequest("/orders", testserver.NewCardOrderRequest(300))
	order := testserver.Decode[api.Order](passenger.Send(creation))
	offer := driver.MakeOffer(order, 300)
	injectFault(c)
	require.Equal(t, order.ID, testserver.Decode[api.Order](passenger.Send(creation)).ID)

	driver.AdvanceTrip(passenger.AcceptOffer(offer), api.TripStatusOnTrip)
	injectFault(c)
	require.Equal(t, api.OrderStatusOnTrip, passenger.GetOrder(order.ID).Status)

	charge := c.bank.HoldNext("Charge", tbankmock.AfterExecution)
	completion := newRepeatableRequest(testserver.GetOrderPath(order, "/status"), api.StatusRequest{Status: api.TripStatusCompleted})
	driver.Send(completion).RequireSuccess()
	charge.WaitUntilReached()
	injectFault(c)
	charge.Release()
	driver.Send(completion).RequireSuccess()

	c.skipPaymentRetryDelay()
	c.waitUntilPaid(passenger, order)
	assert.Len(t, testserver.Decode[api.OrderPage](passenger.Get("/orders")).Items, 1)
	assert.Equal(t, []int64{25000}, c.bank.ListChargedAmounts())
	assert.Equal(t, 50, inviter.GetReferrals().BonusBalance)
}

func newRepeatableRequest(path string, body any) apiclient.Request {
	return apiclient.Request{Method: http.MethodPost, Path: path, Body: body, Header: apiclient.NewIdempotencyHeader(path)}
}

func (c cluster) restartDatabase() {
	if command := os.Getenv("POSTGRES_RESTART_COMMAND"); command != "" {
		require.NoError(c.t, exec.Command("sh", "-c", command).Run())
	} else {
		c.execute("SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()")
	}
	c.passengerProcess.waitUntilReady()
	c.driverProcess.waitUntilReady()
}

// skipPaymentRetryDelay ends the claim that an interrupted process still holds on a payment.
func (c cluster) skipPaymentRetryDelay() {
	c.execute("UPDATE payments SET next_attempt_at = now() WHERE status = 'pending'")
}

// execute retries, because a restart also ends the test's own connection.
func (c cluster) execute(statement string) {
	testserver.WaitUntil(c.t, "the statement succeeds", func() bool { return c.db.WithContext(c.t.Context()).Exec(statement).Error == nil })
}
