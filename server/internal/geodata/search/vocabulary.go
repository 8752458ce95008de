package search

import (
	"cmp"
	"iter"
	"slices"
	"sort"
	"strings"
	"unicode/utf8"
)

// minLengthForSameSound is the length from which a Russian word also matches by its romanization.
const minLengthForSameSound = 4

// term is one form of a word, with the documents that it finds.
type term struct {
	text       string
	length     int
	letterMask uint64
	documents  []*document
}

// vocabulary is an inverted index, sorted by text. A term's ID is its index.
type vocabulary []term

// newVocabulary indexes documents, and fills in the term IDs of their words.
func newVocabulary(formsByWord map[string]wordForms, documents []*document) vocabulary {
	var texts []string
	for _, forms := range formsByWord {
		texts = append(texts, forms.texts...)
	}
	slices.Sort(texts)
	texts = slices.Compact(texts)

	terms := make(vocabulary, len(texts))
	for termID, text := range texts {
		terms[termID] = term{text: text, length: utf8.RuneCountInString(text), letterMask: computeLetterMask(text)}
	}
	for _, forms := range formsByWord {
		for index, text := range forms.texts {
			forms.termIDs[index], _ = slices.BinarySearch(texts, text)
		}
	}
	for _, document := range documents {
		for _, word := range document.words {
			if word.role == roleContext {
				continue
			}
			for _, termID := range word.termIDs {
				terms[termID].documents = append(terms[termID].documents, document)
			}
		}
	}
	return terms
}

// termRange holds the terms from start to before end, which all match a query word equally well.
type termRange struct {
	start, end int
	penalty    int
	// isPartial is true when the query word is only the beginning of the terms.
	isPartial bool
}

// wordMatches holds the terms that one query word matches, both to enumerate and to look up.
type wordMatches struct {
	ranges []termRange
	// qualities is indexed by term ID.
	qualities []matchQuality
}

type matchQuality struct {
	isMatch, isPartial bool
	penalty            uint8
}

func (v vocabulary) matchWord(word queryWord) *wordMatches {
	matches := &wordMatches{v.findMatchingTerms(word), make([]matchQuality, len(v))}
	for _, termRange := range slices.Backward(matches.ranges) {
		for termID := termRange.start; termID < termRange.end; termID++ {
			matches.qualities[termID] = matchQuality{true, termRange.isPartial, uint8(termRange.penalty)}
		}
	}
	return matches
}

// iterateDocuments yields the documents of the matched terms, with repeats, and the penalty of each match.
func (v vocabulary) iterateDocuments(words []*wordMatches) iter.Seq2[*document, int] {
	return func(yield func(*document, int) bool) {
		for _, word := range words {
			for _, termRange := range word.ranges {
				for _, term := range v[termRange.start:termRange.end] {
					for _, document := range term.documents {
						if !yield(document, termRange.penalty) {
							return
						}
					}
				}
			}
		}
	}
}

// findMatchingTerms returns the terms that word can mean, lowest penalty first.
func (v vocabulary) findMatchingTerms(word queryWord) []termRange {
	ranges := v.appendExact(nil, word.text, 0)
	if isDigit(rune(word.text[0])) {
		return ranges
	}
	for meaning := range strings.FieldsSeq(findMeanings(word.text)) {
		ranges = v.appendExact(ranges, meaning, 0)
	}

	// A match must cost less than ignoring the word.
	prefixPenalty := min(penaltyPrefix, unmatchedQueryWordPenalties[word.class]-1)
	ranges = v.appendPrefix(ranges, word.text, prefixPenalty)
	soundPenalty := penaltySameSound
	if isLatin(word.text) {
		soundPenalty = 0
	}
	if isLatin(word.text) || utf8.RuneCountInString(word.text) >= minLengthForSameSound {
		for _, romanized := range listRomanizations(word.text) {
			ranges = v.appendExact(ranges, romanized, soundPenalty)
			ranges = v.appendPrefix(ranges, romanized, soundPenalty+prefixPenalty)
		}
	}
	if word.class == classPlain {
		ranges = append(ranges, v.findMisspelledTerms(word.text, len(ranges) > 0)...)
	}
	slices.SortStableFunc(ranges, func(a, b termRange) int { return cmp.Compare(a.penalty, b.penalty) })
	return slices.Compact(ranges)
}

func (v vocabulary) findTermID(text string) (termID int, isFound bool) {
	return slices.BinarySearchFunc(v, text, func(term term, text string) int { return strings.Compare(term.text, text) })
}

func (v vocabulary) appendExact(ranges []termRange, text string, penalty int) []termRange {
	if termID, isFound := v.findTermID(text); isFound {
		return append(ranges, termRange{termID, termID + 1, penalty, false})
	}
	return ranges
}

func (v vocabulary) appendPrefix(ranges []termRange, prefix string, penalty int) []termRange {
	start, _ := v.findTermID(prefix)
	count := sort.Search(len(v)-start, func(offset int) bool { return !strings.HasPrefix(v[start+offset].text, prefix) })
	// A word of soft signs romanizes to an empty prefix.
	if count == 0 || prefix == "" {
		return ranges
	}
	return append(ranges, termRange{start, start + count, penalty, true})
}

// findMeanings returns the space-separated street types or the number that word stands for.
func findMeanings(word string) string {
	if types, isStreetType := streetTypes.lookUp(word); isStreetType {
		return types
	}
	number, _ := ordinalNumbers.lookUp(word)
	return number
}
