package auth

import (
	"regexp"
	"strings"

	"github.com/nyaruka/phonenumbers"

	"porukam/server/api"
	"porukam/server/internal/apperror"
)

const phoneRegion = "RU"

// phonenumbers would read letters as keypad digits, and it refuses the invisible marks in a number copied from a contact.
var nonDialCharacterPattern = regexp.MustCompile(`[^+\d]`)

// NormalizePhone returns a Russian mobile number in E.164 format, or a field error for phone.
func NormalizePhone(input string) (string, error) {
	dialString := nonDialCharacterPattern.ReplaceAllString(input, "")
	// No country code starts with 89, so this is a plus typed before the trunk prefix.
	dialString = strings.Replace(dialString, "+89", "89", 1)
	number, err := phonenumbers.Parse(dialString, phoneRegion)
	if err != nil || !phonenumbers.IsValidNumberForRegion(number, phoneRegion) {
		return "", apperror.NewInvalidField("phone", api.FieldErrorCodeInvalidPhone, "phone must be a Russian number of 10 digits after +7", nil)
	}
	if phonenumbers.GetNumberType(number) != phonenumbers.MOBILE {
		return "", apperror.NewInvalidField("phone", api.FieldErrorCodeNotMobilePhone, "phone must be a mobile number", nil)
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}
