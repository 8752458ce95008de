package referral_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"porukam/server/dev/property"
	"porukam/server/internal/referral"
)

func TestCodeAsPeopleTypeItIsTheSameCode(t *testing.T) {
	t.Parallel()
	for name, input := range map[string]string{
		"lower case":               "k7m3px",
		"spaces":                   " K7M 3PX\u00a0",
		"dash and quotes":          "«K7M-3PX»",
		"invisible character":      "K7M\u200b3PX",
		"Cyrillic":                 "К7МЗРХ",
		"lower-case Cyrillic":      "к7м3рх",
		"link":                     "porukam://invite/K7M3PX",
		"link with a query":        "Porukam://Invite/k7m3px/?from=chat",
		"link inside a message":    "50 ₽ на первую поездку: porukam://invite/K7M3PX. До встречи!",
		"link on a line of a text": "Join me\nporukam://invite/K7M3PX\n",
	} {
		assert.Equal(t, "K7M3PX", referral.NormalizeCode(input), name)
	}
}

func TestEveryCodeLetterHasACyrillicLookAlike(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "ACEHKMPTXY", referral.NormalizeCode("асенкмртху"))
}

func TestGeneratedCodeHasNoConfusableCharacterAndSpellsNoWord(t *testing.T) {
	t.Parallel()
	for range 200 {
		code := referral.GenerateCode()
		assert.Regexp(t, `^[ACEHKMPTXY2-9]{6}$`, code)
		assert.NotRegexp(t, `\D{3}`, code)
	}
}

func TestNormalizingTwiceChangesNothing(t *testing.T) {
	t.Parallel()
	property.Check(t, 100, func(t *rapid.T) {
		normalized := referral.NormalizeCode(rapid.String().Draw(t, "input"))

		assert.Equal(t, normalized, referral.NormalizeCode(normalized))
	})
}
