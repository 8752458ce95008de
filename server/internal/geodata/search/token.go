package search

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// token is a run of letters or a run of digits, in lower case.
type token struct {
	text string
	// separator is the text between the previous token and this one.
	separator string
}

func (t token) isNumber() bool {
	return t.text != "" && isDigit(rune(t.text[0]))
}

func (t token) isLetter() bool {
	return !t.isNumber() && utf8.RuneCountInString(t.text) == 1
}

// getToken returns an empty token when index is out of range.
func getToken(tokens []token, index int) token {
	if index < 0 || index >= len(tokens) {
		return token{}
	}
	return tokens[index]
}

func isDigit(character rune) bool {
	return character >= '0' && character <= '9'
}

func isLatin(word string) bool {
	return word != "" && word[0] >= 'a' && word[0] <= 'z'
}

// splitTokens is the only way in which names, house numbers and queries become words.
func splitTokens(text string) []token {
	var tokens []token
	for rest := strings.Map(foldCharacter, norm.NFC.String(text)); ; {
		start := strings.IndexFunc(rest, func(character rune) bool { return isDigit(character) || unicode.IsLetter(character) })
		if start < 0 {
			return convertRomanNumeral(tokens)
		}
		separator, word := rest[:start], rest[start:]
		if isDigit(rune(word[0])) {
			rest = strings.TrimLeftFunc(word, isDigit)
		} else {
			rest = strings.TrimLeftFunc(word, unicode.IsLetter)
		}
		tokens = appendToken(tokens, token{word[:len(word)-len(rest)], separator})
	}
}

func foldCharacter(character rune) rune {
	switch character = unicode.ToLower(character); {
	case character == 'ё':
		return 'е'
	// Apostrophes stand for the soft sign in "Gor'kogo"; marks are stress accents and soft hyphens.
	case character == '\'' || character == '’' || unicode.In(character, unicode.Mn, unicode.Cf):
		return -1
	}
	return character
}

// appendToken joins the halves of an abbreviation such as "пр-т".
func appendToken(tokens []token, next token) []token {
	if last := len(tokens) - 1; last >= 0 && len(next.separator) == 1 {
		if joined, isAbbreviation := splitAbbreviations.lookUp(tokens[last].text + next.separator + next.text); isAbbreviation {
			tokens[last].text = joined
			return tokens
		}
	}
	return append(tokens, next)
}

// convertRomanNumeral turns the end of a name such as "Рязань-II" into a number.
func convertRomanNumeral(tokens []token) []token {
	last := len(tokens) - 1
	if last > 0 && !tokens[last-1].isNumber() {
		if index := slices.Index([]string{"i", "ii", "iii"}, tokens[last].text); index >= 0 {
			tokens[last].text = string(rune('1' + index))
		}
	}
	return tokens
}

// removeOrdinalEndings turns "1-я" and "1ая" into "1".
func removeOrdinalEndings(tokens []token) []token {
	var result []token
	for index, current := range tokens {
		if !getToken(tokens, index-1).isNumber() || !ordinalEndings.contains(current.text) {
			result = append(result, current)
		}
	}
	return result
}
