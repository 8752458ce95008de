// Package fakebank is the dev payment provider. The outcome of a charge depends only on the card's
// token, and a card session has no state here, so both keep working after a restart.
package fakebank

import (
	"context"
	"crypto/rand"
	"fmt"
	"slices"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"porukam/server/api"
	"porukam/server/internal/payment"
)

// The tokens of the test cards.
const (
	ApproveToken       = "approve"
	SecondApproveToken = "approve-second"
	DeclineToken       = "decline"
)

// Charge is a successful debit.
type Charge struct {
	OrderNumber int64  `json:"orderNumber"`
	Amount      int    `json:"amount"`
	Token       string `json:"token"`
}

// Gateway implements payment.Gateway.
type Gateway struct {
	baseURL string

	mutex             sync.Mutex
	orderNumbersByRef map[string]int64
	resultsByRef      map[string]payment.ChargeResult
	charges           []Charge
	removedTokens     []string
}

// New returns a provider whose hosted form is under baseURL.
func New(baseURL string) *Gateway {
	return &Gateway{baseURL: baseURL, orderNumbersByRef: map[string]int64{}, resultsByRef: map[string]payment.ChargeResult{}}
}

// CreateCardSession implements payment.Gateway. The form is on the host that the caller used, so a phone can reach it too.
func (g *Gateway) CreateCardSession(ctx context.Context, _ uuid.UUID, language api.Language) (payment.CardForm, error) {
	baseURL := g.baseURL
	if c, isRequest := ctx.Value(gin.ContextKey).(*gin.Context); isRequest {
		baseURL = "http://" + c.Request.Host
	}
	sessionRef := rand.Text()
	return payment.CardForm{SessionRef: sessionRef, URL: fmt.Sprintf("%s/dev/bank/forms/%s?language=%s", baseURL, sessionRef, language)}, nil
}

// GetLinkResult implements payment.Gateway. The form reports its result to the service directly, as a webhook would.
func (g *Gateway) GetLinkResult(context.Context, uuid.UUID, string) (payment.LinkResult, error) {
	return payment.LinkResult{Status: api.CardSessionStatusPending}, nil
}

// CreatePayment implements payment.Gateway.
func (g *Gateway) CreatePayment(_ context.Context, invoice payment.Invoice) (string, error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	paymentRef := invoice.ID.String()
	g.orderNumbersByRef[paymentRef] = invoice.OrderNumber
	return paymentRef, nil
}

// Charge implements payment.Gateway. It declines DeclineToken and approves any other token.
// Unlike a real provider it accepts a repeated call, so that tests see every debit that the service asks for.
func (g *Gateway) Charge(_ context.Context, token string, amount int, paymentRef string) (payment.ChargeResult, error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	result := payment.ChargeResult{Status: payment.ChargeDeclined, Failure: api.PaymentFailureInsufficientFunds}
	if token != DeclineToken {
		result = payment.ChargeResult{Status: payment.ChargePaid}
		g.charges = append(g.charges, Charge{OrderNumber: g.orderNumbersByRef[paymentRef], Amount: amount, Token: token})
	}
	g.resultsByRef[paymentRef] = result
	return result, nil
}

// GetChargeResult implements payment.Gateway.
func (g *Gateway) GetChargeResult(_ context.Context, paymentRef string) (payment.ChargeResult, error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if result, isCharged := g.resultsByRef[paymentRef]; isCharged {
		return result, nil
	}
	return payment.ChargeResult{Status: payment.ChargeNotStarted}, nil
}

// RemoveCard implements payment.Gateway.
func (g *Gateway) RemoveCard(_ context.Context, token string) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.removedTokens = append(g.removedTokens, token)
	return nil
}

// RemoveCustomer implements payment.Gateway. The fake keeps no customer records.
func (g *Gateway) RemoveCustomer(context.Context, uuid.UUID) error {
	return nil
}

// ListCharges returns the successful debits for one order.
func (g *Gateway) ListCharges(orderNumber int64) []Charge {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.DeleteFunc(append([]Charge{}, g.charges...), func(charge Charge) bool { return charge.OrderNumber != orderNumber })
}

// ListRemovedTokens returns the tokens that RemoveCard was given, oldest first.
func (g *Gateway) ListRemovedTokens() []string {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.removedTokens)
}
