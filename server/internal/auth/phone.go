package auth

import (
	"github.com/nyaruka/phonenumbers"

	"porukam/server/api"
	"porukam/server/internal/apperror"
)

const phoneRegion = "RU"

// NormalizePhone returns a Russian mobile number in E.164 format, or a field error for phone.
func NormalizePhone(input string) (string, error) {
	number, err := phonenumbers.Parse(input, phoneRegion)
	if err != nil || !phonenumbers.IsValidNumberForRegion(number, phoneRegion) {
		return "", apperror.NewInvalidField("phone", api.FieldErrorCodeInvalidPhone, "phone must be a Russian number of 10 digits after +7", nil)
	}
	if phonenumbers.GetNumberType(number) != phonenumbers.MOBILE {
		return "", apperror.NewInvalidField("phone", api.FieldErrorCodeNotMobilePhone, "phone must be a mobile number", nil)
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}
