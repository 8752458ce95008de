// Package push notifies users of changes that matter while the app is not on screen.
package push

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"porukam/server/api"
	"porukam/server/internal/database"
	"porukam/server/internal/event"
)

// Sender delivers a notification to a user's phone.
type Sender interface {
	Send(ctx context.Context, userID uuid.UUID, title, body string, data api.PushData) error
}

// Notifier words notifications in the user's language.
type Notifier struct {
	Sender Sender
}

// Notify sends the text of data.Kind, formatted with args, after tx commits.
// A failure to send is only logged, because the app shows the same change when it is opened.
func (n *Notifier) Notify(tx *gorm.DB, userID uuid.UUID, data api.PushData, args ...any) {
	var language string
	if err := database.Defer(tx).Raw("SELECT language FROM users WHERE id = ?", userID).Take(&language).Error; err != nil {
		slog.ErrorContext(tx.Statement.Context, "push notification failed", "kind", data.Kind, "error", err)
		return
	}
	database.AfterCommit(tx, func(ctx context.Context) {
		text := textsByLanguage[api.Language(language)][data.Kind]
		if err := n.Sender.Send(ctx, userID, text.title, fmt.Sprintf(text.bodyFormat, args...), data); err != nil {
			slog.ErrorContext(ctx, "push notification failed", "kind", data.Kind, "error", err)
		}
	})
}

// SocketSender is the production Sender: it emits to the user's sockets, and the app raises a local notification.
type SocketSender struct {
	DB *database.DB
}

// Send implements Sender.
func (s SocketSender) Send(ctx context.Context, userID uuid.UUID, title, body string, data api.PushData) error {
	message := api.PushMessage{Title: title, Body: body, Data: data}
	return event.Publish(s.DB.WithContext(ctx), event.New(event.PushMessage, message, userID))
}
