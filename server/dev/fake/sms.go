package fake

import (
	"context"
	"log/slog"
	"regexp"
	"slices"
)

var codePattern = regexp.MustCompile(`\d{6}`)

// SMS is a sent text message and the sign-in code in it.
type SMS struct {
	Phone string `json:"phone"`
	Text  string `json:"text"`
	Code  string `json:"code"`
}

// SMSGateway logs sign-in codes instead of sending them.
type SMSGateway struct {
	recorder[SMS]
}

// Send implements auth.SMSGateway.
func (g *SMSGateway) Send(_ context.Context, phone, text string) error {
	message := SMS{Phone: phone, Text: text, Code: codePattern.FindString(text)}
	slog.Warn("fake SMS", "phone", phone, "code", message.Code)
	return g.record(message)
}

// FindLastSMS returns the last message to phone, or to anyone when phone is empty.
func (g *SMSGateway) FindLastSMS(phone string) (SMS, bool) {
	for _, message := range slices.Backward(g.ListMessages()) {
		if phone == "" || message.Phone == phone {
			return message, true
		}
	}
	return SMS{}, false
}
