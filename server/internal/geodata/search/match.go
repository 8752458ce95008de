package search

import (
	"slices"
)

// match is a place whose name fits a reading. Its house number is resolved during ranking.
type match struct {
	place   *place
	reading *reading
	penalty int
}

// findMatches scores, for each reading, every document that shares a significant word with it.
func (index *Index) findMatches(readings []reading) []match {
	var matches []match
	patternsByWord := map[queryWord][]pattern{}
	isScored := make([]bool, index.documentCount)
	for readingIndex := range readings {
		reading := &readings[readingIndex]
		patterns := make([][]pattern, len(reading.words))
		for wordIndex, word := range reading.words {
			word.isLast = false
			if patternsByWord[word] == nil {
				patternsByWord[word] = index.vocabulary.listPatterns(word)
			}
			patterns[wordIndex] = patternsByWord[word]
		}

		clear(isScored)
		for _, pattern := range slices.Concat(patterns[:countLeadingWords(reading.words)]...) {
			for _, term := range index.vocabulary.findTerms(pattern) {
				for _, document := range term.documents {
					if isScored[document.id] {
						continue
					}
					isScored[document.id] = true
					if penalty, isMatch := scoreDocument(document, reading, patterns); isMatch {
						matches = append(matches, match{document.place, reading, penalty})
					}
				}
			}
		}
	}
	return matches
}

// countLeadingWords returns the number of words of the most telling class, which come first and select the candidates.
func countLeadingWords(words []queryWord) int {
	if count := slices.IndexFunc(words, func(word queryWord) bool { return word.class != words[0].class }); count >= 0 {
		return count
	}
	return len(words)
}

// scoreDocument pairs each query word with one word of the document. Every number and half of the plain words must pair.
func scoreDocument(document *document, reading *reading, patterns [][]pattern) (penalty int, isMatch bool) {
	place := document.place
	if reading.house.key != "" && place.kind != KindStreet && place.address.key != reading.house.key {
		return 0, false
	}

	var pairedWords uint64
	plainWordBalance, hasKeyword := 0, false
	for wordIndex, word := range reading.words {
		pairIndex, pairPenalty := findPair(document, word, patterns[wordIndex], pairedWords)
		switch {
		case pairIndex >= 0:
			pairedWords |= 1 << pairIndex
			penalty += pairPenalty
			hasKeyword = hasKeyword || document.words[pairIndex].role == roleKeyword
		case word.class == classNumber:
			return 0, false
		default:
			penalty += unmatchedQueryWordPenalties[word.class]
		}
		if word.class == classPlain && pairIndex >= 0 {
			plainWordBalance++
		} else if word.class == classPlain {
			plainWordBalance--
		}
	}
	// A search by category does not mention the name.
	if !hasKeyword {
		penalty += scoreUntypedWords(document, pairedWords)
	}
	return penalty + document.penalty + reading.penalty + getKindPenalty(place), pairedWords != 0 && plainWordBalance >= 0
}

// findPair returns the index of the best unpaired document word, or -1.
func findPair(document *document, word queryWord, patterns []pattern, pairedWords uint64) (pairIndex, penalty int) {
	for _, pattern := range patterns {
		for index, candidate := range document.words {
			// "железнодорожн 2" is an address, not the beginning of a category.
			isUnfinishedKeyword := candidate.role == roleKeyword && pattern.isPrefix && !word.isLast
			if pairedWords&(1<<index) == 0 && !isUnfinishedKeyword && slices.ContainsFunc(candidate.forms, pattern.matches) {
				return index, pattern.penalty
			}
		}
	}
	return -1, 0
}

func scoreUntypedWords(document *document, pairedWords uint64) (penalty int) {
	for index, word := range document.words {
		if pairedWords&(1<<index) == 0 {
			penalty += untypedWordPenalties[word.role]
		}
	}
	return min(penalty, maxUntypedPenalty)
}
