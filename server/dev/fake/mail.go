package fake

import (
	"context"
	"log/slog"
)

// Mail is a message sent to the operators.
type Mail struct {
	Subject string
	Body    string
}

// MailSender logs the subject instead of sending the message.
type MailSender struct {
	recorder[Mail]
}

// Send implements mail.Sender.
func (s *MailSender) Send(_ context.Context, subject, body string) error {
	slog.Warn("fake mail", "subject", subject)
	return s.record(Mail{Subject: subject, Body: body})
}
