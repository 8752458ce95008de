package search

import (
	"slices"
	"strings"
	"unicode"
)

var cyrillicToLatin = strings.NewReplacer(
	"а", "a", "б", "b", "в", "v", "г", "g", "д", "d", "е", "e", "ж", "zh", "з", "z", "и", "i", "й", "i", "к", "k",
	"л", "l", "м", "m", "н", "n", "о", "o", "п", "p", "р", "r", "с", "s", "т", "t", "у", "u", "ф", "f", "х", "h",
	"ц", "ts", "ч", "ch", "ш", "sh", "щ", "shch", "ъ", "", "ы", "i", "ь", "", "э", "e", "ю", "iu", "я", "ia",
	"y", "i", "j", "i", "w", "v", "x", "ks", "q", "k",
)

// latinVariants removes the differences between romanisation systems.
var latinVariants = strings.NewReplacer(
	"shch", "sh", "sch", "sh", "ch", "ch", "kh", "h", "tz", "ts", "ci", "tsi", "ce", "tse", "c", "k", "ie", "e", "io", "e",
)

// romanize returns the Latin form that a Russian word shares with its usual transliterations:
// "горького", "gorkogo" and "gor'kogo" have one form, and so do "зеленый", "zelyonyy" and "zelenyj".
func romanize(word string) string {
	if word == "" || isDigit(rune(word[0])) {
		return word
	}
	removeDoubles := func(text string) string { return string(slices.Compact([]rune(text))) }
	return removeDoubles(latinVariants.Replace(removeDoubles(cyrillicToLatin.Replace(word))))
}

var letterCAsTs = strings.NewReplacer("ch", "ch", "c", "ts")

// listRomanizations returns a second form for a word with "c", which is к in "Sovetscaia" and ц in "Cvetnoj".
func listRomanizations(word string) []string {
	return slices.Compact([]string{romanize(word), romanize(letterCAsTs.Replace(word))})
}

const (
	latinKeys   = "qwertyuiop[]asdfghjkl;'zxcvbnm,.`{}:\"<>~/?|"
	russianKeys = "йцукенгшщзхъфывапролджэячсмитьбюёхъжэбюё.,/"
)

// listLayoutCorrections returns what the keys of query give in the Russian keyboard layout.
// The comma and the full stop are letters there, so a second reading keeps them as punctuation.
func listLayoutCorrections(query string) []string {
	query = strings.ToLower(query)
	isRussian := strings.ContainsFunc(query, func(character rune) bool { return unicode.Is(unicode.Cyrillic, character) })
	if isRussian || !strings.ContainsFunc(query, unicode.IsLetter) {
		return nil
	}
	withPunctuation := strings.NewReplacer(".", "/", ", ", "? ").Replace(query)
	return slices.Compact([]string{switchLayout(query), switchLayout(withPunctuation)})
}

func switchLayout(text string) string {
	russianCharacters := []rune(russianKeys)
	return strings.Map(func(character rune) rune {
		if index := strings.IndexRune(latinKeys, character); index >= 0 {
			return russianCharacters[index]
		}
		return character
	}, text)
}
