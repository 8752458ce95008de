package auth_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porukam/server/api"
	"porukam/server/dev/property"
	"porukam/server/internal/apperror"
	"porukam/server/internal/auth"
)

var phonesByInput = map[string]string{
	"8 (900) 000-00-01":  "+79000000001",
	"+79000000001":       "+79000000001",
	"79000000001":        "+79000000001",
	"9000000001":         "+79000000001",
	"9770000001":         "+79770000001",
	"+7 8 900 000 00 01": "+79000000001",
	"+8 900 000-00-01":   "+79000000001",
	"тел. 900.000.00.01": "+79000000001",
	// As copied from a phone's contact list.
	"\u202a+7\u00a0900\u00a0000\u201100\u201101\u202c": "+79000000001",
}

var errorCodesByInput = map[string]api.FieldErrorCode{
	"+7 800 000-00-01":     api.FieldErrorCodeNotMobilePhone,
	"8 (4912) 20-00-01":    api.FieldErrorCodeNotMobilePhone,
	"+7 701 000-00-01":     api.FieldErrorCodeInvalidPhone,
	"+375 29 000-00-01":    api.FieldErrorCodeInvalidPhone,
	"900 000-00-0":         api.FieldErrorCodeInvalidPhone,
	"8 900 000-00-0":       api.FieldErrorCodeInvalidPhone,
	"+7 900 000-00-011":    api.FieldErrorCodeInvalidPhone,
	"+7 900 ooo-00-01":     api.FieldErrorCodeInvalidPhone,
	"tel:1;phone-context=": api.FieldErrorCodeInvalidPhone,
	" ":                    api.FieldErrorCodeInvalidPhone,
}

func TestNormalizePhoneAcceptsCommonSpellings(t *testing.T) {
	for input, expected := range phonesByInput {
		actual, err := auth.NormalizePhone(input)

		assert.NoError(t, err, input)
		assert.Equal(t, expected, actual, input)
	}
}

func TestNormalizePhoneNamesTheCauseOfARefusal(t *testing.T) {
	for input, expectedCode := range errorCodesByInput {
		_, err := auth.NormalizePhone(input)

		var actual *apperror.Error
		if assert.ErrorAs(t, err, &actual, input) {
			assert.Equal(t, expectedCode, actual.Fields["phone"].Code, input)
		}
	}
}

func TestNormalizePhoneIgnoresPrefixAndSeparators(t *testing.T) {
	property.Check(t, 100, func(t *rapid.T) {
		digits := rapid.StringMatching(`9[0-9]{9}`).Draw(t, "digits")
		var input strings.Builder
		input.WriteString(rapid.SampledFrom([]string{"", "8", "7", "+7", " +7"}).Draw(t, "prefix"))
		for _, digit := range digits {
			input.WriteString(rapid.SampledFrom([]string{"", " ", "-", "–", "(", ")", ".", "\u00a0"}).Draw(t, "separator"))
			input.WriteRune(digit)
		}

		actual, err := auth.NormalizePhone(input.String())

		require.NoError(t, err)
		require.Equal(t, "+7"+digits, actual)
	})
}

func FuzzNormalizePhone(f *testing.F) {
	for input := range phonesByInput {
		f.Add(input)
	}
	for input := range errorCodesByInput {
		f.Add(input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		phone, err := auth.NormalizePhone(input)
		if err != nil {
			require.True(t, apperror.HasCode(err, api.ErrorCodeValidationFailed))
			return
		}
		require.Regexp(t, `^\+79\d{9}$`, phone)
		renormalized, err := auth.NormalizePhone(phone)
		require.NoError(t, err)
		require.Equal(t, phone, renormalized)
	})
}
