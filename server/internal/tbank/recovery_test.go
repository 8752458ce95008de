package tbank_test

import (
	"context"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/tbankmock"
	"porukam/server/dev/testserver"
	"porukam/server/internal/job"
	"porukam/server/internal/payment"
	"porukam/server/internal/tbank"
)

var phases = []tbankmock.Phase{tbankmock.BeforeExecution, tbankmock.AfterExecution}

// runAtEachStep runs test with a new ride for both phases of both calls of a charge.
func runAtEachStep(t *testing.T, test func(f *fixture, method string, phase tbankmock.Phase)) {
	for _, method := range []string{"Init", "Charge"} {
		for _, phase := range phases {
			t.Run(fmt.Sprint(phase, " ", method), func(t *testing.T) {
				t.Parallel()
				test(startWithRide(t, tbankmock.ApprovedCard), method, phase)
			})
		}
	}
}

// assertRecovers checks that the order is pending, and that a later run pays it with one Charge in all.
func (f *fixture) assertRecovers() {
	f.t.Helper()
	require.Equal(f.t, api.OrderPaymentStatusPending, f.getPaymentStatus())
	f.server.AdvanceClock(retryDelay)
	f.assertPaidOnce()
	assert.Len(f.t, f.bank.ListRequests("Charge"), 1)
}

func TestServerErrorEndsInOneCharge(t *testing.T) {
	t.Parallel()
	runAtEachStep(t, func(f *fixture, method string, phase tbankmock.Phase) {
		f.bank.FailNext(method, phase)

		f.runFailingJobs(0)

		f.assertRecovers()
	})
}

func TestKillEndsInOneCharge(t *testing.T) {
	t.Parallel()
	runAtEachStep(t, func(f *fixture, method string, phase tbankmock.Phase) {
		f.killAt(method, phase)

		f.server = f.server.StartPeer(useGateway(f.gateway))

		f.assertRecovers()
	})
}

// shortChargeTimeout sends only Charge through a client with a short timeout, so that a busy machine fails no other call.
type shortChargeTimeout struct {
	*tbank.Gateway
	chargeGateway *tbank.Gateway
}

func (g shortChargeTimeout) Charge(ctx context.Context, token string, amount int, paymentRef string) (payment.ChargeResult, error) {
	return g.chargeGateway.Charge(ctx, token, amount, paymentRef)
}

func TestChargeTimeoutEndsInOneCharge(t *testing.T) {
	t.Parallel()
	for _, phase := range phases {
		t.Run(string(phase), func(t *testing.T) {
			t.Parallel()
			f := startWithRide(t, tbankmock.ApprovedCard)
			config := f.bank.GetConfig()
			config.Timeout = 300 * time.Millisecond
			peer := f.server.StartPeer(useGateway(shortChargeTimeout{Gateway: f.gateway, chargeGateway: newGateway(t, config)}))
			hold := f.bank.HoldNext("Charge", phase)

			require.ErrorIs(t, job.RunOnce(t.Context(), peer.Payments.ListJobs()), context.DeadlineExceeded)
			hold.Release()

			require.Equal(t, api.OrderPaymentStatusPending, f.getPaymentStatus())
			f.server.AdvanceClock(retryDelay)
			f.assertPaidOnce()
		})
	}
}

func TestKillDuringReconciliationEndsInOneCharge(t *testing.T) {
	t.Parallel()
	f := startWithRide(t, tbankmock.ApprovedCard)
	f.killAt("Charge", tbankmock.AfterExecution)
	f.server.Clock.Advance(retryDelay)

	f.killAt("GetState", tbankmock.AfterExecution)

	f.assertRecovers()
}

func TestChargeThatArrivesAfterItsRetryDebitsNothing(t *testing.T) {
	t.Parallel()
	f := startWithRide(t, tbankmock.ApprovedCard)
	delayedCharge := f.killAt("Charge", tbankmock.BeforeExecution)
	f.server.AdvanceClock(retryDelay)

	delayedCharge.Release()

	testserver.WaitUntil(t, "the delayed Charge has run", func() bool { return len(f.bank.ListRequests("Charge")) == 2 })
	f.assertPaidOnce()
}

func TestSecondProcessLeavesAChargeInFlightAlone(t *testing.T) {
	t.Parallel()
	f := startWithRide(t, tbankmock.ApprovedCard)
	hold := f.bank.HoldNext("Charge", tbankmock.BeforeExecution)
	jobResult := make(chan error, 1)
	go func() { jobResult <- f.runPaymentJobs(t.Context()) }()
	hold.WaitUntilReached()

	f.server.StartPeer(useGateway(f.gateway)).RunJobs()
	hold.Release()

	require.NoError(t, <-jobResult)
	f.assertPaidOnce()
	assert.Len(t, f.bank.ListRequests("Charge"), 1)
}

func TestInternalErrorOfTheBankIsNotADecline(t *testing.T) {
	t.Parallel()
	f := startWithRide(t, tbankmock.ApprovedCard)
	f.bank.RefuseNext("Charge", tbankmock.AfterExecution, "9999")

	f.runFailingJobs(0)

	f.assertRecovers()
}

func TestLostDeclineIsFoundByReconciliation(t *testing.T) {
	t.Parallel()
	f := startWithRide(t, tbankmock.Card{MaskedNumber: "430000******0777", ChargeStatus: "REJECTED"})
	f.killAt("Charge", tbankmock.AfterExecution)

	f.server.AdvanceClock(retryDelay)

	assert.Equal(t, api.OrderPaymentStatusDue, f.getPaymentStatus())
	assert.Len(t, f.bank.ListRequests("Charge"), 1)
}

func TestChargeInProgressIsPolledAndNotRepeated(t *testing.T) {
	t.Parallel()
	f := startWithRide(t, slowCard)
	f.server.RunJobs()
	f.server.AdvanceClock(retryDelay)

	f.bank.SetPaymentStatus(f.getLastPayment().ID, "CONFIRMED")

	f.assertRecovers()
}

func TestUnreachableBankMakesTheOrderDueAfterThreeAttempts(t *testing.T) {
	t.Parallel()
	f := startWithRide(t, tbankmock.ApprovedCard)

	for range 3 {
		require.Equal(t, api.OrderPaymentStatusPending, f.getPaymentStatus())
		f.bank.FailNext("Init", tbankmock.AfterExecution)
		f.runFailingJobs(retryDelay)
	}

	assert.Equal(t, api.OrderPaymentStatusDue, f.getPaymentStatus())
	assert.Empty(t, f.bank.ListRequests("Charge"))
}

func TestOperatorsAreMailedOnceAboutAStuckCharge(t *testing.T) {
	t.Parallel()
	f := startWithRide(t, slowCard)

	for range 9 {
		f.server.AdvanceClock(retryDelay)
	}

	assert.Equal(t, 1, f.server.CountMails("Банк не сообщил результат оплаты"))
}
