package tbank_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/tbankmock"
)

// startWithSlowCharge returns a fixture whose charge the bank has begun and not finished.
func startWithSlowCharge(t *testing.T) (*fixture, tbankmock.Payment) {
	t.Helper()
	f := startWithRide(t, slowCard)
	f.server.RunJobs()
	return f, f.getLastPayment()
}

func TestConcurrentDuplicateWebhooksPayOnce(t *testing.T) {
	t.Parallel()
	f, charge := startWithSlowCharge(t)
	f.bank.SetPaymentStatus(charge.ID, "CONFIRMED")

	var deliveries sync.WaitGroup
	for range 4 {
		deliveries.Go(func() {
			_, body := f.bank.Notify(f.webhookURL, charge.BuildNotification("CONFIRMED"))
			assert.Equal(t, "OK", body)
		})
	}
	deliveries.Wait()

	f.assertPaidOnce()
}

func TestReorderedWebhookDoesNotUndoThePayment(t *testing.T) {
	t.Parallel()
	f, charge := startWithSlowCharge(t)
	f.bank.SetPaymentStatus(charge.ID, "CONFIRMED")

	f.notify(charge.BuildNotification("CONFIRMED"))
	f.notify(charge.BuildNotification("AUTHORIZED"))

	f.assertPaidOnce()
}

func TestAuthorizationAloneDoesNotPay(t *testing.T) {
	t.Parallel()
	f, charge := startWithSlowCharge(t)

	f.notify(charge.BuildNotification("AUTHORIZED"))

	assert.Equal(t, api.OrderPaymentStatusPending, f.getPaymentStatus())
}

func TestWebhookThatOvertakesTheChargeResponsePaysOnce(t *testing.T) {
	t.Parallel()
	f := startWithRide(t, tbankmock.ApprovedCard)
	hold := f.bank.HoldNext("Charge", tbankmock.AfterExecution)
	jobResult := make(chan error, 1)
	go func() { jobResult <- f.runPaymentJobs(t.Context()) }()
	hold.WaitUntilReached()

	f.notify(f.getLastPayment().BuildNotification("CONFIRMED"))
	hold.Release()

	require.NoError(t, <-jobResult)
	f.assertPaidOnce()
}

func TestRepeatedRejectionDoesNotAffectALaterPayment(t *testing.T) {
	t.Parallel()
	f, charge := startWithSlowCharge(t)
	f.notify(charge.BuildNotification("REJECTED"))
	f.passenger.PayOrder(f.order, api.PaymentRequest{PaymentMethod: api.PaymentMethodCard}).RequireSuccess()

	f.notify(charge.BuildNotification("REJECTED"))

	assert.Equal(t, api.OrderPaymentStatusPending, f.getPaymentStatus())
}

func TestConfirmationOfAFailedPaymentAlertsTheOperators(t *testing.T) {
	t.Parallel()
	f, charge := startWithSlowCharge(t)
	f.notify(charge.BuildNotification("REJECTED"))

	f.notify(charge.BuildNotification("CONFIRMED"))
	f.notify(charge.BuildNotification("REFUNDED"))

	assert.Equal(t, 1, f.server.CountMails("Банк списал деньги после отказа"))
}

func TestWebhookWithABadSignatureIsRefused(t *testing.T) {
	t.Parallel()
	f, charge := startWithSlowCharge(t)
	notification := charge.BuildNotification("CONFIRMED")
	notification.Sign("another password")

	actualStatus, _ := f.bank.Notify(f.webhookURL, notification)

	assert.Equal(t, http.StatusForbidden, actualStatus)
	assert.Equal(t, api.OrderPaymentStatusPending, f.getPaymentStatus())
}

func TestWebhookWithAnotherAmountIsRefused(t *testing.T) {
	t.Parallel()
	f, charge := startWithSlowCharge(t)
	charge.AmountKopecks++

	actualStatus, _ := f.bank.Notify(f.webhookURL, charge.BuildNotification("CONFIRMED"))

	assert.Equal(t, http.StatusConflict, actualStatus)
	assert.Equal(t, api.OrderPaymentStatusPending, f.getPaymentStatus())
}

func TestWebhookOfAnUnknownPaymentIsAcknowledged(t *testing.T) {
	t.Parallel()
	f := start(t)

	_, actualBody := f.bank.Notify(f.webhookURL, tbankmock.Payment{ID: 1, AmountKopecks: 100}.BuildNotification("CONFIRMED"))

	assert.Equal(t, "OK", actualBody)
}

func TestMalformedWebhookIsRefused(t *testing.T) {
	t.Parallel()
	handler := newGateway(t, tbankmock.Start(t).GetConfig()).NewWebhookHandler(nil)
	oversized := `{"Message":"` + strings.Repeat("a", 1<<20) + `"}`

	for body, expectedStatus := range map[string]int{"": 400, "[]": 400, "{": 400, oversized: 400, "null": 403, `{"Token":{}}`: 403} {
		recorder := httptest.NewRecorder()
		handler.ServeHTTP(recorder, httptest.NewRequest(http.MethodPost, "/", strings.NewReader(body)))
		assert.Equal(t, expectedStatus, recorder.Code, "%.20s", body)
	}
}
