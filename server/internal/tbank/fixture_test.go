package tbank_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/api"
	"porukam/server/dev/tbankmock"
	"porukam/server/dev/testserver"
	"porukam/server/internal/app"
	"porukam/server/internal/job"
	"porukam/server/internal/payment"
	"porukam/server/internal/tbank"
)

const (
	price        = 300
	priceKopecks = 30_000
	// retryDelay is longer than the longest pause between two attempts.
	retryDelay = 11 * time.Minute
)

// slowCard leaves its charges in progress until the test sets their status.
var slowCard = tbankmock.Card{MaskedNumber: "430000******0777", ChargeStatus: "AUTHORIZING"}

// fixture is a server whose provider is the adapter, pointed at the mock.
type fixture struct {
	t          *testing.T
	bank       *tbankmock.Bank
	gateway    *tbank.Gateway
	server     *testserver.Server
	webhookURL string
	passenger  *testserver.Client
	// driver and order are set by startWithRide.
	driver *testserver.Client
	order  api.Order
}

func newGateway(t *testing.T, config tbank.Config) *tbank.Gateway {
	t.Helper()
	gateway, err := tbank.New(config)
	require.NoError(t, err)
	return gateway
}

func useGateway(gateway payment.Gateway) func(*app.Options) {
	return func(options *app.Options) { options.Payments = gateway }
}

func start(t *testing.T) *fixture {
	t.Helper()
	bank := tbankmock.Start(t)
	gateway := newGateway(t, bank.GetConfig())
	server := testserver.Start(t, useGateway(gateway))
	webhook := httptest.NewServer(gateway.NewWebhookHandler(server.Payments))
	t.Cleanup(webhook.Close)
	return &fixture{t: t, bank: bank, gateway: gateway, server: server, webhookURL: webhook.URL, passenger: server.CreatePassenger()}
}

// startWithRide returns a fixture with a completed order that no job has charged yet.
func startWithRide(t *testing.T, card tbankmock.Card) *fixture {
	t.Helper()
	f := start(t)
	f.bank.LinkCard(f.passenger, card)
	f.driver = f.server.CreateApprovedDriver()
	f.order = f.server.CompleteRide(f.passenger, f.driver, testserver.NewCardOrderRequest(price))
	return f
}

func (f *fixture) runPaymentJobs(ctx context.Context) error {
	return job.RunOnce(ctx, f.server.Payments.ListJobs())
}

// runFailingJobs runs the jobs after delay and requires that they report an error.
func (f *fixture) runFailingJobs(delay time.Duration) {
	f.t.Helper()
	f.server.Clock.Advance(delay)
	require.Error(f.t, f.runPaymentJobs(f.t.Context()))
}

// killAt runs the jobs up to a held call and cancels them there. Like a killed process, they then write nothing more.
func (f *fixture) killAt(method string, phase tbankmock.Phase) *tbankmock.Hold {
	f.t.Helper()
	hold := f.bank.HoldNext(method, phase)
	ctx, kill := context.WithCancel(f.t.Context())
	defer kill()
	jobResult := make(chan error, 1)
	go func() { jobResult <- f.runPaymentJobs(ctx) }()
	hold.WaitUntilReached()
	kill()
	require.ErrorIs(f.t, <-jobResult, context.Canceled)
	return hold
}

func (f *fixture) getPaymentStatus() api.OrderPaymentStatus {
	f.t.Helper()
	return *f.passenger.GetOrder(f.order.ID).PaymentStatus
}

func (f *fixture) getLastPayment() tbankmock.Payment {
	f.t.Helper()
	payments := f.bank.ListPayments()
	require.NotEmpty(f.t, payments)
	return payments[len(payments)-1]
}

// notify delivers a notification and requires its acknowledgement.
func (f *fixture) notify(notification tbank.Message) {
	f.t.Helper()
	status, body := f.bank.Notify(f.webhookURL, notification)
	require.Equal(f.t, http.StatusOK, status, body)
	require.Equal(f.t, "OK", body)
}

func (f *fixture) assertPaidOnce() {
	f.t.Helper()
	assert.Equal(f.t, api.OrderPaymentStatusPaid, f.getPaymentStatus())
	assert.Equal(f.t, []int64{priceKopecks}, f.bank.ListChargedAmounts())
	assert.Equal(f.t, price, f.driver.GetStatistics().OwedAmount)
}
