package model

import (
	"time"

	"github.com/google/uuid"

	"porukam/server/api"
)

// PaymentCard is a card linked at the payment provider.
type PaymentCard struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Token     string
	Last4     string
	Brand     api.CardBrand
	IsDefault bool
	CreatedAt time.Time
}

// Payment is one attempt to charge a card for an order.
type Payment struct {
	ID          uuid.UUID
	OrderID     uuid.UUID
	Amount      int
	Status      api.PaymentStatus
	ProviderRef *string
	CardBrand   api.CardBrand
	CardLast4   string
	Failure     *api.PaymentFailure
	CreatedAt   time.Time
}

// Rating is a passenger's rating of the driver of one order.
type Rating struct {
	ID        uuid.UUID
	OrderID   uuid.UUID
	DriverID  uuid.UUID
	Stars     int
	Comment   *string
	CreatedAt time.Time
}
