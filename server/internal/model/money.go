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

// Payment is one charge of one card for an order. AttemptCount counts the job runs that worked on it.
type Payment struct {
	ID            uuid.UUID
	OrderID       uuid.UUID
	Amount        int
	Status        api.PaymentStatus
	ProviderRef   *string
	CardToken     *string
	CardBrand     api.CardBrand
	CardLast4     string
	Failure       *api.PaymentFailure
	IsManual      bool
	AttemptCount  int
	NextAttemptAt *time.Time
	CreatedAt     time.Time
}

// Rating is a passenger's rating of the driver of one order.
type Rating struct {
	ID        uuid.UUID
	OrderID   uuid.UUID
	DriverID  uuid.UUID
	CityID    string
	Stars     int
	Comment   *string
	CreatedAt time.Time
}
