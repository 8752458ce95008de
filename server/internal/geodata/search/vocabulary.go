package search

import (
	"cmp"
	"maps"
	"math/bits"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/agnivade/levenshtein"
)

// Word lengths from which a looser comparison is allowed.
const (
	minLengthForSameSound  = 4
	minLengthForOneTypo    = 4
	minLengthForPrefixTypo = 6
	minLengthForTwoTypos   = 8
)

// term is one form of a word, with the documents that it finds.
type term struct {
	text       string
	length     int
	letterMask uint64
	documents  []*document
}

// vocabulary is an inverted index, sorted by text.
type vocabulary []term

func newVocabulary(documents []*document) vocabulary {
	documentsByText := map[string][]*document{}
	for _, document := range documents {
		for _, word := range document.words {
			if word.role == roleContext {
				continue
			}
			for _, form := range word.forms {
				documentsByText[form] = append(documentsByText[form], document)
			}
		}
	}
	terms := make(vocabulary, 0, len(documentsByText))
	for _, text := range slices.Sorted(maps.Keys(documentsByText)) {
		terms = append(terms, term{text, utf8.RuneCountInString(text), computeLetterMask(text), documentsByText[text]})
	}
	return terms
}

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

// pattern is one way in which a query word can match a term.
type pattern struct {
	text     string
	isPrefix bool
	penalty  int
}

func (p pattern) matches(form string) bool {
	return form == p.text || p.isPrefix && strings.HasPrefix(form, p.text)
}

// findTerms returns the terms that match the pattern, which are adjacent.
func (v vocabulary) findTerms(pattern pattern) []term {
	start, _ := slices.BinarySearchFunc(v, pattern.text, func(term term, text string) int { return strings.Compare(term.text, text) })
	end := start
	for end < len(v) && pattern.matches(v[end].text) {
		end++
	}
	return v[start:end]
}

// listPatterns returns the patterns of word, lowest penalty first.
func (v vocabulary) listPatterns(word queryWord) []pattern {
	patterns := []pattern{{text: word.text}}
	if isDigit(rune(word.text[0])) {
		return patterns
	}
	for meaning := range strings.FieldsSeq(findMeanings(word.text)) {
		patterns = append(patterns, pattern{text: meaning})
	}

	// A match must cost less than ignoring the word.
	prefixPenalty := min(penaltyPrefix, unmatchedQueryWordPenalties[word.class]-1)
	patterns = append(patterns, pattern{word.text, true, prefixPenalty})
	for _, romanized := range listRomanizations(word.text) {
		if isLatin(word.text) {
			patterns = append(patterns, pattern{romanized, false, 0}, pattern{romanized, true, prefixPenalty})
		} else if utf8.RuneCountInString(word.text) >= minLengthForSameSound && romanized != "" {
			patterns = append(patterns, pattern{romanized, false, penaltySameSound}, pattern{romanized, true, prefixPenalty + penaltySameSound})
		}
	}
	if word.class == classPlain {
		patterns = append(patterns, v.findMisspelledTerms(word.text)...)
	}
	slices.SortStableFunc(patterns, func(a, b pattern) int { return cmp.Compare(a.penalty, b.penalty) })
	return patterns
}

// findMeanings returns the space-separated street types or the number that word stands for.
func findMeanings(word string) string {
	if types, isStreetType := streetTypes.lookUp(word); isStreetType {
		return types
	}
	number, _ := ordinalNumbers.lookUp(word)
	return number
}

// findMisspelledTerms returns a pattern for each term of which word is a misspelling or a misspelled beginning.
func (v vocabulary) findMisspelledTerms(word string) []pattern {
	if isLatin(word) {
		word = romanize(word)
	}
	length, letterMask := utf8.RuneCountInString(word), computeLetterMask(word)
	if length < minLengthForOneTypo {
		return nil
	}
	maxTypoCount := 1
	if length >= minLengthForTwoTypos {
		maxTypoCount = 2
	}

	var patterns []pattern
	for index := range v {
		term := &v[index]
		// Each letter that one word has and the other lacks takes an edit, which rules out most terms cheaply.
		foreignLetterCount := bits.OnesCount64(letterMask &^ term.letterMask)
		if foreignLetterCount > maxTypoCount || term.length < length-maxTypoCount || strings.HasPrefix(term.text, word) {
			continue
		}
		typoCount := maxTypoCount + 1
		if term.length <= length+maxTypoCount && bits.OnesCount64(term.letterMask&^letterMask) <= maxTypoCount {
			typoCount = countTypos(word, term.text)
		}
		if typoCount == 1 {
			patterns = append(patterns, pattern{text: term.text, penalty: penaltyTypo})
		} else if typoCount <= maxTypoCount || foreignLetterCount <= 1 && isMisspelledPrefix(word, term.text) {
			patterns = append(patterns, pattern{text: term.text, penalty: penaltyTwoTypos})
		}
	}
	return patterns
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
