package tbank

import (
	"crypto/sha256"
	"crypto/subtle"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"slices"
)

const maxMessageSize = 256 << 10

// Message is the JSON object of a request, a response or a notification.
type Message map[string]any

// GetText returns a scalar field as text, or "". The bank sends the same id as a number or as a string.
func (m Message) GetText(key string) string {
	switch value := m[key].(type) {
	case string, json.Number, bool, int, int64:
		return fmt.Sprint(value)
	default:
		return ""
	}
}

// Sign sets the Token field.
func (m Message) Sign(password string) {
	m["Token"] = m.calculateToken(password)
}

// IsSignedWith verifies the Token field.
func (m Message) IsSignedWith(password string) bool {
	return subtle.ConstantTimeCompare([]byte(m.GetText("Token")), []byte(m.calculateToken(password))) == 1
}

// calculateToken hashes the password and the top-level scalar fields, ordered by key.
func (m Message) calculateToken(password string) string {
	signed := Message{}
	maps.Copy(signed, m)
	delete(signed, "Token")
	signed["Password"] = password

	hash := sha256.New()
	for _, key := range slices.Sorted(maps.Keys(signed)) {
		hash.Write([]byte(signed.GetText(key)))
	}
	return hex.EncodeToString(hash.Sum(nil))
}

// DecodeJSON keeps the digits of numbers, which float64 would round or print with an exponent.
func DecodeJSON(body io.Reader, target any) error {
	decoder := json.NewDecoder(io.LimitReader(body, maxMessageSize))
	decoder.UseNumber()
	return decoder.Decode(target)
}
