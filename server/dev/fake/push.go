package fake

import (
	"context"

	"github.com/google/uuid"

	"porukam/server/api"
	"porukam/server/internal/push"
)

// Push is a sent notification.
type Push struct {
	UserID uuid.UUID
	api.PushMessage
}

// PushSender records notifications and hands them to Next, so that the app still shows them.
type PushSender struct {
	recorder[Push]
	Next push.Sender
}

// Send implements push.Sender.
func (s *PushSender) Send(ctx context.Context, userID uuid.UUID, title, body string, data api.PushData) error {
	if err := s.record(Push{UserID: userID, PushMessage: api.PushMessage{Title: title, Body: body, Data: data}}); err != nil {
		return err
	}
	return s.Next.Send(ctx, userID, title, body, data)
}
