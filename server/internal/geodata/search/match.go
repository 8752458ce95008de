package search

import (
	"math"
	"slices"
	"unicode/utf8"
)

// rankDocuments scores, for each reading, the documents that have one of its leading words.
func (index *Index) rankDocuments(readings []reading, ranking *ranking) {
	matchesByWord := map[queryWord]*wordMatches{}
	isScored := make([]bool, index.documentCount)
	for readingIndex := range readings {
		reading := &readings[readingIndex]
		var readingMatches []*wordMatches
		for _, word := range reading.words {
			word.isLast = false
			if matchesByWord[word] == nil {
				matchesByWord[word] = index.vocabulary.matchWord(word)
			}
			readingMatches = append(readingMatches, matchesByWord[word])
		}

		clear(isScored)
		for document, wordPenalty := range index.vocabulary.iterateDocuments(readingMatches[:countLeadingWords(reading.words)]) {
			if isScored[document.id] || !ranking.canAccept(reading.penalty+document.penalty+wordPenalty) {
				continue
			}
			isScored[document.id] = true
			if penalty, isMatch := scoreDocument(document, reading, readingMatches); isMatch {
				ranking.addPlace(document.place, reading, penalty)
			}
		}
	}
}

// countLeadingWords returns the number of words of the most telling class, which come first and select the candidates.
func countLeadingWords(words []queryWord) int {
	if count := slices.IndexFunc(words, func(word queryWord) bool { return word.class != words[0].class }); count >= 0 {
		return count
	}
	return len(words)
}

// scoreDocument pairs each query word with one word of the document. Every number and half of the plain words must pair.
func scoreDocument(document *document, reading *reading, readingMatches []*wordMatches) (penalty int, isMatch bool) {
	place := document.place
	if reading.house.key != "" && place.kind != KindStreet && place.address.key != reading.house.key {
		return 0, false
	}

	var pairedWords uint64
	plainWordBalance, hasKeyword := 0, false
	for wordIndex, word := range reading.words {
		pairIndex, pairPenalty := findPair(document, word, readingMatches[wordIndex], pairedWords)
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
		penalty += scoreUntypedWords(document, pairedWords, reading.house.key != "")
	}
	return penalty + document.penalty + reading.penalty, pairedWords != 0 && plainWordBalance >= 0
}

// findPair returns the index of the best unpaired document word, or -1.
func findPair(document *document, word queryWord, matches *wordMatches, pairedWords uint64) (pairIndex, penalty int) {
	pairIndex, penalty = -1, math.MaxInt
	for index, candidate := range document.words {
		for _, termID := range candidate.termIDs {
			quality := matches.qualities[termID]
			if !quality.isMatch || int(quality.penalty) >= penalty || pairedWords&(1<<index) != 0 {
				continue
			}
			if candidate.role != roleKeyword || !quality.isPartial || canBeginKeyword(word) {
				pairIndex, penalty = index, int(quality.penalty)
			}
		}
	}
	return pairIndex, penalty
}

// canBeginKeyword accepts "вок", but neither "с" nor the first word of the address "железнодорожн 2".
func canBeginKeyword(word queryWord) bool {
	const minLength = 3
	return word.isLast && utf8.RuneCountInString(word.text) >= minLength
}

func scoreUntypedWords(document *document, pairedWords uint64, hasHouse bool) (penalty int) {
	for index, word := range document.words {
		switch {
		case pairedWords&(1<<index) != 0:
		case hasHouse && word.role == roleName:
			penalty += penaltyUntypedWordInAddress
		default:
			penalty += untypedWordPenalties[word.role]
		}
	}
	return min(penalty, maxUntypedPenalty)
}
