package model

import (
	"time"

	"github.com/google/uuid"

	"porukam/server/api"
)

// DriverPresence is a driver's online flag and last position.
type DriverPresence struct {
	DriverID   uuid.UUID `gorm:"primaryKey"`
	CityID     string
	Online     bool
	Lat        float64
	Lon        float64
	Heading    *float64
	LastSeenAt time.Time
}

// Order is a passenger's request. It is active while FinishedAt is nil.
type Order struct {
	ID                   uuid.UUID
	Number               int64 `gorm:"default:(-)"`
	Version              int
	PassengerID          uuid.UUID
	CityID               string
	Pickup               api.Place `gorm:"embedded;embeddedPrefix:pickup_"`
	Dropoff              api.Place `gorm:"embedded;embeddedPrefix:dropoff_"`
	EntranceNumber       *string
	Comment              *string
	DistanceM            int
	DurationS            int
	Polyline             string
	UsesFerry            bool
	UsesWinterRoad       bool
	SuggestedFare        int
	OfferedPrice         int
	FinalPrice           *int
	Discount             int
	BonusSpent           int
	AmountDue            *int
	UseBonus             bool
	AutoAccept           bool
	ExcludedDriverID     *uuid.UUID
	PaymentMethod        api.PaymentMethod
	PaymentStatus        *api.OrderPaymentStatus
	IsSwitchedToCash     bool
	NonPaymentReportedAt *time.Time
	Status               api.OrderStatus
	RadiusM              int
	RecipientIDs         IDList // The drivers who have the order in their feed.
	FormerRecipientIDs   IDList // The drivers who had it and stopped being eligible.
	DriverID             *uuid.UUID
	EtaMin               *int
	CancelledBy          *api.Actor
	CancelReason         *api.CancelReason
	CreatedAt            time.Time
	ExpiresAt            time.Time
	FirstOfferAt         *time.Time
	AcceptedAt           *time.Time
	ArrivedAt            *time.Time
	StartedAt            *time.Time
	FinishedAt           *time.Time
}

// Offer is a driver's response to an order. Its Price and EtaMin never change.
type Offer struct {
	ID        uuid.UUID
	OrderID   uuid.UUID
	DriverID  uuid.UUID
	Price     int
	EtaMin    int
	Kind      api.OfferKind
	Status    api.OfferStatus
	CreatedAt time.Time
	// DeclinedAtPrice is the order's OfferedPrice when the passenger declined.
	DeclinedAtPrice *int
}

// TimelineEntry is one step in the history of an order, shown to operators.
type TimelineEntry struct {
	ID        int64
	OrderID   uuid.UUID
	Kind      api.TimelineKind
	Actor     api.Actor
	Status    *api.OrderStatus
	Amount    *int
	DriverID  *uuid.UUID
	CreatedAt time.Time
}
