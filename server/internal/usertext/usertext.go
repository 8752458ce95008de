// Package usertext cleans text as users type or paste it.
package usertext

import (
	"strings"
	"unicode"

	"porukam/server/api"
	"porukam/server/internal/apperror"
)

// CleanLine returns value on one line with single spaces, or a field error when it has no visible character.
func CleanLine(field, value string) (string, error) {
	line := strings.Join(strings.FieldsFunc(value, isLineSeparator), " ")
	if !strings.ContainsFunc(line, isVisible) {
		return "", apperror.NewInvalidField(field, api.FieldErrorCodeRequired, field+" must not be blank", nil)
	}
	return line, nil
}

// TrimOptional returns text without surrounding spaces, or nil when it is missing or blank.
func TrimOptional(text *string) *string {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil
	}
	return new(strings.TrimSpace(*text))
}

// RemoveSeparators removes the spaces, dashes and invisible formatting characters from a code or a number.
func RemoveSeparators(value string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
			return -1
		}
		return character
	}, value)
}

func isLineSeparator(character rune) bool {
	return unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Bidi_Control)
}

func isVisible(character rune) bool {
	return unicode.In(character, unicode.Letter, unicode.Number, unicode.Punct, unicode.Symbol)
}
