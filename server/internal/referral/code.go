package referral

import (
	"math/rand/v2"
	"regexp"
	"strings"
	"unicode"
)

const (
	codeLength = 6
	// Each letter looks the same in Latin and Cyrillic, so a code can be typed on either keyboard.
	// B, O, 0 and 1 are left out because they are confused with other characters.
	codeAlphabet = "ACEHKMPTXY23456789"
	linkPrefix   = "porukam://invite/"
)

var (
	letterRunPattern = regexp.MustCompile(`[A-Z]{3}`)
	linkPattern      = regexp.MustCompile(`(?i)invite/([^\s/?#]+)`)

	lookAlikeReplacer = strings.NewReplacer(
		"А", "A", "С", "C", "Е", "E", "Н", "H", "К", "K", "М", "M", "Р", "P", "Т", "T", "Х", "X", "У", "Y", "З", "3",
	)
)

// GenerateCode returns a random code with no three letters in a row, so that it never spells a word.
func GenerateCode() string {
	code := make([]byte, codeLength)
	for {
		for index := range code {
			code[index] = codeAlphabet[rand.IntN(len(codeAlphabet))]
		}
		if !letterRunPattern.Match(code) {
			return string(code)
		}
	}
}

// NormalizeCode returns the canonical spelling of a typed code, or of the code in a pasted invite link.
func NormalizeCode(input string) string {
	if match := linkPattern.FindStringSubmatch(input); match != nil {
		input = match[1]
	}
	characters := strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToUpper(character)
		}
		return -1
	}, input)
	return lookAlikeReplacer.Replace(characters)
}
