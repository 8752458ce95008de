package payment

import (
	"context"

	"github.com/google/uuid"

	"porukam/server/api"
)

// Gateway is a payment provider. An error means that the outcome of the call is unknown; a decline is a result.
type Gateway interface {
	// CreateCardSession opens the hosted form in which a user links a card.
	CreateCardSession(ctx context.Context, userID uuid.UUID, language api.Language) (CardForm, error)
	GetLinkResult(ctx context.Context, userID uuid.UUID, sessionRef string) (LinkResult, error)

	// CreatePayment registers a payment and returns the provider's id for it. It moves no money.
	CreatePayment(ctx context.Context, invoice Invoice) (paymentRef string, err error)
	// Charge debits amount roubles from a card. The provider debits one paymentRef at most once.
	Charge(ctx context.Context, token string, amount int, paymentRef string) (ChargeResult, error)
	GetChargeResult(ctx context.Context, paymentRef string) (ChargeResult, error)

	// RemoveCard and RemoveCustomer succeed when there is nothing to remove.
	RemoveCard(ctx context.Context, token string) error
	RemoveCustomer(ctx context.Context, userID uuid.UUID) error
}

// CardForm is an open hosted form.
type CardForm struct {
	SessionRef string
	URL        string
}

// LinkResult is the state of a card session. Card is set when Status is linked.
type LinkResult struct {
	Status api.CardSessionStatus
	Card   Card
}

// Card is all that the service learns about a card.
type Card struct {
	Token string
	Brand api.CardBrand
	Last4 string
}

// Invoice describes a payment to the provider.
type Invoice struct {
	// ID differs in every call of CreatePayment.
	ID          uuid.UUID
	OrderNumber int64
	// Amount is in roubles.
	Amount int
	// Phone is where the provider sends the receipt.
	Phone string
	// IsManual is true when the passenger, not the service, started the payment.
	IsManual bool
}

// ChargeStatus is the state of a payment at the provider.
type ChargeStatus string

// Paid and declined are final.
const (
	ChargeNotStarted ChargeStatus = "not_started"
	ChargeInProgress ChargeStatus = "in_progress"
	ChargePaid       ChargeStatus = "paid"
	ChargeDeclined   ChargeStatus = "declined"
)

// ChargeResult is the provider's answer about a payment. Failure is set when Status is ChargeDeclined.
type ChargeResult struct {
	Status  ChargeStatus
	Failure api.PaymentFailure
}

// IsFinal reports whether the result can no longer change.
func (r ChargeResult) IsFinal() bool {
	return r.Status == ChargePaid || r.Status == ChargeDeclined
}
