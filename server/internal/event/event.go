// Package event relays socket events between server processes through PostgreSQL's LISTEN/NOTIFY.
package event

import (
	"bytes"
	"sync"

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

var batchBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

// Event is a message for all sockets of some users.
type Event struct {
	Name    Name
	Payload any
	UserIDs uuid.UUIDs
}

// New returns an event for userIDs.
func New(name Name, payload any, userIDs ...uuid.UUID) Event {
	return Event{Name: name, Payload: payload, UserIDs: userIDs}
}

// NewAccountChanged returns the event that makes a user's app refetch resource.
func NewAccountChanged(userID uuid.UUID, resource api.AccountResource) Event {
	return New(AccountChanged, api.AccountChangedEvent{Resource: resource}, userID)
}

// Publish sends events, in order, if and when tx commits. Those of two transactions can arrive in either order.
//
// NOTIFY follows COMMIT because PostgreSQL commits one notifying transaction at a time, disk flush included:
// inside the transaction, it would make every request of every process wait for the flushes of the others.
func Publish(tx *gorm.DB, events ...Event) error {
	return notify(tx, database.ExecAfterCommit, events)
}

// PublishRevocations disconnects the sockets of sessionIDs in every process. Unlike Publish, it notifies inside tx:
// no refetch makes up for a lost revocation, so the two must fail together.
func PublishRevocations(tx *gorm.DB, sessionIDs []uuid.UUID) error {
	var events []Event
	for _, sessionID := range sessionIDs {
		events = append(events, New(SessionRevoked, sessionID))
	}
	return notify(tx, database.ExecDeferred, events)
}

func notify(tx *gorm.DB, exec func(tx *gorm.DB, statement string, args ...any) error, events []Event) error {
	if len(events) == 0 {
		return nil
	}
	batch := batchBuffers.Get().(*bytes.Buffer)
	defer batchBuffers.Put(batch)
	batch.Reset()
	if err := encodeBatch(batch, events); err != nil {
		return err
	}
	chunks := splitIntoChunks(batch.Bytes())
	if len(chunks) == 1 { // The usual case spares the driver the copies of an array.
		return exec(tx, "SELECT pg_notify($1, $2)", channel, chunks[0])
	}
	return exec(tx, "SELECT pg_notify($1, chunk) FROM unnest($2::text[]) AS chunk", channel, chunks)
}
