// Package event relays socket events between server processes through PostgreSQL's LISTEN/NOTIFY.
package event

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/database"
)

// Name is a Socket.IO event name. The ServerEvents schema in the OpenAPI file gives each payload.
type Name string

// The events that clients receive.
const (
	OrderNew       Name = "order:new"
	OrderStatus    Name = "order:status"
	OfferNew       Name = "offer:new"
	OfferWithdrawn Name = "offer:withdrawn"
	DriverLocation Name = "driver:location"
	AccountChanged Name = "account:changed"
	PushMessage    Name = "push:message"
)

// SessionRevoked is not sent to clients: it disconnects the sockets of the session whose id is the payload.
const SessionRevoked Name = "session:revoked"

const channel = "porukam_events"

// Event is a message for all sockets of one user.
type Event struct {
	UserID  uuid.UUID `json:"userId"`
	Name    Name      `json:"name"`
	Payload any       `json:"payload"`
}

// NewAccountChanged returns the event that makes a user's app refetch resource.
func NewAccountChanged(userID uuid.UUID, resource api.AccountResource) Event {
	return Event{UserID: userID, Name: AccountChanged, Payload: api.AccountChangedEvent{Resource: resource}}
}

// NewSessionRevoked returns the event that disconnects a session's sockets in every process.
func NewSessionRevoked(sessionID uuid.UUID) Event {
	return Event{Name: SessionRevoked, Payload: sessionID}
}

// Publish sends events, in order, if and when tx commits. It runs one statement for any number and size of events.
func Publish(tx *gorm.DB, events ...Event) error {
	if len(events) == 0 {
		return nil
	}
	batch, err := json.Marshal(events)
	if err != nil {
		return fmt.Errorf("encode events: %w", err)
	}
	chunks := database.NewArray(splitIntoChunks(string(batch)))
	return tx.Exec("SELECT pg_notify(?, chunk) FROM unnest(?::text[]) AS chunk", channel, chunks).Error
}
