package search

import (
	"slices"
	"strings"
)

// maxDocumentWordCount lets a 64-bit mask track the matched words.
const maxDocumentWordCount = 64

// wordRole says what a word of a document is to its place.
type wordRole uint8

const (
	roleName wordRole = iota
	roleNumber
	roleStreetType
	// roleFiller is a part of the name that people leave out, such as "им." or initials.
	roleFiller
	// roleKeyword names the category, such as "вокзал".
	roleKeyword
	// roleContext is a word of the settlement or of a POI's street. It narrows a search but finds nothing alone.
	roleContext
)

type documentWord struct {
	// forms holds the street type or number that the word stands for, if any, then the word and its romanization.
	forms []string
	role  wordRole
}

// document is one name of a place, prepared for matching.
type document struct {
	id    int
	place *place
	words []documentWord
	// penalty is zero for the name that is shown.
	penalty int
}

// documentBuilder shares the forms of repeated words between documents.
type documentBuilder struct {
	formsByWord map[string][]string
	documents   []*document
}

func (b *documentBuilder) addDocument(place *place, name string, penalty int, contexts ...string) {
	words := b.splitName(name, place.kind == KindStreet)
	if place.identity == "" {
		place.identity = computeIdentity(words)
	}
	// Keywords come first, so that "аптека" finds the nearest pharmacy and not the one with the shortest name.
	for keyword := range strings.FieldsSeq(categoryKeywords[place.category]) {
		words = slices.Insert(words, 0, b.newWord(keyword, roleKeyword))
	}
	for _, context := range contexts {
		for _, token := range removeOrdinalEndings(splitTokens(context)) {
			words = append(words, b.newWord(token.text, roleContext))
		}
	}
	words = slices.Clone(words[:min(len(words), maxDocumentWordCount)])
	b.documents = append(b.documents, &document{len(b.documents), place, words, penalty})
}

func (b *documentBuilder) splitName(name string, isStreet bool) []documentWord {
	tokens := removeOrdinalEndings(splitTokens(name))
	typeIndex := -1
	if isStreet {
		typeIndex = findStreetTypeIndex(tokens)
	}
	var words []documentWord
	for index, token := range tokens {
		role := roleName
		switch {
		case index == typeIndex:
			role = roleStreetType
		case token.isNumber() || ordinalNumbers.contains(token.text):
			role = roleNumber
		case token.isLetter() || fillerWords.contains(token.text) || isPartOfRegion(tokens, index):
			role = roleFiller
		}
		words = append(words, b.newWord(token.text, role))
	}
	if isStreet && typeIndex < 0 {
		words = append(words, b.newWord(defaultStreetType, roleStreetType))
	}
	return words
}

// findStreetTypeIndex returns -1 for a name with no type. In "Набережная улица" the type is "улица".
func findStreetTypeIndex(tokens []token) int {
	if len(tokens) == 1 {
		return -1
	}
	if index := slices.IndexFunc(tokens, func(token token) bool { return streetTypes[token.text] == defaultStreetType }); index >= 0 {
		return index
	}
	return slices.IndexFunc(tokens, func(token token) bool { return streetTypes.contains(token.text) })
}

func (b *documentBuilder) newWord(text string, role wordRole) documentWord {
	forms, isKnown := b.formsByWord[text]
	if !isKnown {
		forms = slices.Compact(append(strings.Fields(findMeanings(text)), text, romanize(text)))
		b.formsByWord[text] = forms
	}
	return documentWord{forms, role}
}

// computeIdentity returns the same text for the spellings of one name, such as "улица им. Репина" and "ул. Репина".
func computeIdentity(words []documentWord) string {
	var parts []string
	for _, word := range words {
		if word.role == roleName || word.role == roleNumber || word.role == roleStreetType {
			parts = append(parts, word.forms[0])
		}
	}
	slices.Sort(parts)
	return strings.Join(parts, " ")
}
