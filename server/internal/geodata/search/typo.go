package search

import (
	"math/bits"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/agnivade/levenshtein"
)

// Word lengths from which typos are tolerated.
const (
	minLengthForOneTypo    = 4
	minLengthForPrefixTypo = 6
	minLengthForTwoTypos   = 8
)

// computeLetterMask sets one bit for each distinct letter: Russian letters in the low half, others in the high half.
func computeLetterMask(text string) (mask uint64) {
	for _, letter := range text {
		if letter >= 'а' && letter <= 'я' {
			mask |= 1 << (letter - 'а')
		} else {
			mask |= 1 << (32 + letter%32)
		}
	}
	return mask
}

// findMisspelledTerms returns each term of which word is a misspelling or a misspelled beginning.
// A word that isKnown to the vocabulary is probably correct, so it gets one typo at most.
func (v vocabulary) findMisspelledTerms(word string, isKnown bool) []termRange {
	if isLatin(word) {
		word = romanize(word)
	}
	length, letterMask := utf8.RuneCountInString(word), computeLetterMask(word)
	if length < minLengthForOneTypo {
		return nil
	}
	maxTypoCount := 1
	if length >= minLengthForTwoTypos && !isKnown {
		maxTypoCount = 2
	}

	var ranges []termRange
	for index := range v {
		term := &v[index]
		// Each letter that one word has and the other lacks takes an edit, which rules out most terms cheaply.
		foreignLetterCount := bits.OnesCount64(letterMask &^ term.letterMask)
		if foreignLetterCount > maxTypoCount || term.length < length-maxTypoCount {
			continue
		}
		typoCount := maxTypoCount + 1
		if term.length <= length+maxTypoCount && bits.OnesCount64(term.letterMask&^letterMask) <= maxTypoCount {
			typoCount = countTypos(word, term.text)
		}
		switch {
		case typoCount <= 1:
			ranges = append(ranges, termRange{index, index + 1, penaltyTypo, false})
		case typoCount <= maxTypoCount:
			ranges = append(ranges, termRange{index, index + 1, penaltyTwoTypos, false})
		case !isKnown && foreignLetterCount <= 1 && isMisspelledPrefix(word, term.text):
			ranges = append(ranges, termRange{index, index + 1, penaltyTwoTypos, true})
		}
	}
	return ranges
}

// countTypos returns the edit distance, except that a single swap of adjacent letters is one typo.
func countTypos(word, other string) int {
	distance := levenshtein.ComputeDistance(word, other)
	if distance != 2 || len(word) != len(other) {
		return distance
	}
	letters, otherLetters := []rune(word), []rune(other)
	for index := range min(len(letters), len(otherLetters)) - 1 {
		if letters[index] != otherLetters[index] {
			letters[index], letters[index+1] = letters[index+1], letters[index]
			break
		}
	}
	if slices.Equal(letters, otherLetters) {
		return 1
	}
	return distance
}

// isMisspelledPrefix reports whether word is the beginning of text with one typo after the first letter.
func isMisspelledPrefix(word, text string) bool {
	firstLetter, _ := utf8.DecodeRuneInString(word)
	length := utf8.RuneCountInString(word)
	if length < minLengthForPrefixTypo || !strings.HasPrefix(text, string(firstLetter)) {
		return false
	}
	letters := []rune(text)
	for prefixLength := length - 1; prefixLength <= min(length+1, len(letters)); prefixLength++ {
		if countTypos(word, string(letters[:prefixLength])) == 1 {
			return true
		}
	}
	return false
}
