package driver_test

import (
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porukam/server/api"
	"porukam/server/dev/property"
	"porukam/server/internal/apperror"
	"porukam/server/internal/driver"
)

const (
	cyrillicPlateLetters = "АВЕКМНОРСТУХ"
	latinPlateLetters    = "ABEKMHOPCTYX"
	platePattern         = `([АВЕКМНОРСТУХ][0-9]{3}[АВЕКМНОРСТУХ]{2}|[АВЕКМНОРСТУХ]{2}[0-9]{3})[0-9]{2,3}`
)

var platesByInput = map[string]string{
	"a123bc62":          "А123ВС62",
	"А 123 ВС 62":       "А123ВС62",
	"а-123-вс/62":       "А123ВС62",
	"А 123 ВС | 62 rus": "А123ВС62",
	"А123ВС134":         "А123ВС134",
	"АВ12362":           "АВ12362",
}

func TestNormalizePlateAcceptsCommonSpellings(t *testing.T) {
	for input, expected := range platesByInput {
		actual, err := driver.NormalizePlate(input)

		assert.NoError(t, err, input)
		assert.Equal(t, expected, actual, input)
	}
}

func TestNormalizePlateRefusesOtherForms(t *testing.T) {
	for _, input := range []string{"Б123ВС62", "D123BC62", "А123ВС", "А12ВС62", "А123ВС6", "А123ВС6200", "А123ВС62!", " "} {
		_, err := driver.NormalizePlate(input)

		assert.ErrorContains(t, err, "plate must have the form", input)
	}
}

func TestNormalizeLicenceNoAcceptsCommonSpellings(t *testing.T) {
	for input, expected := range map[string]string{
		"6212345678":     "6212345678",
		"62 12 345678":   "6212345678",
		"62-12 № 345678": "6212345678",
		"62 ав 345678":   "62АВ345678",
		"62 AB 345678":   "62АВ345678",
	} {
		actual, err := driver.NormalizeLicenceNo(input)

		assert.NoError(t, err, input)
		assert.Equal(t, expected, actual, input)
	}
}

func TestNormalizeLicenceNoRefusesOtherForms(t *testing.T) {
	for _, input := range []string{"621234567", "62123456789", "62А1345678", "62QW345678", " "} {
		_, err := driver.NormalizeLicenceNo(input)

		assert.ErrorContains(t, err, "licenceNo must have the form", input)
	}
}

func TestNormalizePlateIgnoresAlphabetCaseAndSeparators(t *testing.T) {
	latinByCyrillic := map[rune]rune{}
	for index, letter := range []rune(cyrillicPlateLetters) {
		latinByCyrillic[letter] = rune(latinPlateLetters[index])
	}
	property.Check(t, 100, func(t *rapid.T) {
		expected := rapid.StringMatching(platePattern).Draw(t, "plate")
		var input strings.Builder
		for _, character := range expected {
			if latin, isLetter := latinByCyrillic[character]; isLetter {
				spellings := []rune{character, latin, unicode.ToLower(character), unicode.ToLower(latin)}
				character = rapid.SampledFrom(spellings).Draw(t, "letter")
			}
			input.WriteRune(character)
			input.WriteString(rapid.SampledFrom([]string{"", " ", "-", "\u00a0"}).Draw(t, "separator"))
		}

		actual, err := driver.NormalizePlate(input.String())

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}

func FuzzNormalizePlate(f *testing.F) {
	for input := range platesByInput {
		f.Add(input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		plate, err := driver.NormalizePlate(input)
		if err != nil {
			require.True(t, apperror.HasCode(err, api.ErrorCodeValidationFailed))
			return
		}
		require.Regexp(t, "^"+platePattern+"$", plate)
		renormalized, err := driver.NormalizePlate(plate)
		require.NoError(t, err)
		require.Equal(t, plate, renormalized)
	})
}
