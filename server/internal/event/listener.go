package event

import (
	"context"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"porukam/server/internal/database"
)

const reconnectDelay = 250 * time.Millisecond

// Subscriber takes the events of all processes.
type Subscriber interface {
	DeliverEvent(event Received)
	// HandleMissedEvents is called after each connect and each undecodable batch: events published before it may be lost.
	HandleMissedEvents()
}

// Listener feeds a Subscriber from one dedicated connection.
type Listener struct {
	DB         *database.DB
	Subscriber Subscriber

	isConnected atomic.Bool
	joiner      chunkJoiner
}

// Run listens, and reconnects after failures, until ctx ends.
func (l *Listener) Run(ctx context.Context) {
	listener := pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			l.isConnected.Store(false)
			return l.DB.Connect(ctx)
		},
		ReconnectDelay: reconnectDelay,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				slog.ErrorContext(ctx, "event listener failed", "error", err)
			}
		},
	}
	listener.Handle(channel, l)
	_ = listener.Listen(ctx) // Returns only the context's error.
}

// IsConnected reports whether events are being received.
func (l *Listener) IsConnected() bool {
	return l.isConnected.Load()
}

// HandleBacklog implements pgxlisten.BacklogHandler, which runs after every LISTEN.
func (l *Listener) HandleBacklog(context.Context, string, *pgx.Conn) error {
	l.joiner = chunkJoiner{}
	l.Subscriber.HandleMissedEvents()
	l.isConnected.Store(true)
	return nil
}

// HandleNotification implements pgxlisten.Handler.
func (l *Listener) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	batch, err := l.joiner.addChunk(notification.Payload)
	if err != nil {
		l.Subscriber.HandleMissedEvents()
		return err
	}
	for event := range decodeBatch(batch) {
		l.Subscriber.DeliverEvent(event)
	}
	return nil
}
