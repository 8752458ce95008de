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

// wordForms is shared by all occurrences of a word.
type wordForms struct {
	// texts holds the street type or number that the word stands for, if any, then the word and its romanization.
	texts []string
	// termIDs has one element per text. newVocabulary fills it in.
	termIDs []int
}

type documentWord struct {
	termIDs []int
	role    wordRole
}

// document is one name of a place, prepared for matching.
type document struct {
	id    int
	place *place
	words []documentWord
	// penalty ranks the kind of the place and, unless this name is the one shown, the name.
	penalty int
}

type documentBuilder struct {
	formsByWord map[string]wordForms
	documents   []*document
}

func (b *documentBuilder) addDocument(place *place, name string, penalty int, contexts ...string) {
	var words []documentWord
	var identityParts []string
	addWord := func(text string, role wordRole) {
		forms := b.getForms(text)
		words = append(words, documentWord{forms.termIDs, role})
		if role == roleName || role == roleNumber || role == roleStreetType {
			identityParts = append(identityParts, forms.texts[0])
		}
	}

	// Keywords come first, so that "аптека" finds the nearest pharmacy and not the one with the shortest name.
	for keyword := range strings.FieldsSeq(categoryKeywords[place.category]) {
		addWord(keyword, roleKeyword)
	}
	tokens := removeOrdinalEndings(splitTokens(name))
	typeIndex := -1
	if place.kind == KindStreet {
		if typeIndex = findStreetTypeIndex(tokens); typeIndex < 0 {
			addWord(defaultStreetType, roleStreetType)
		}
	}
	for index, token := range tokens {
		addWord(token.text, findNameRole(tokens, index, typeIndex))
	}
	for _, context := range contexts {
		for _, token := range removeOrdinalEndings(splitTokens(context)) {
			addWord(token.text, roleContext)
		}
	}

	if place.identity == "" {
		slices.Sort(identityParts)
		place.identity = strings.Join(identityParts, " ")
	}
	b.documents = append(b.documents, &document{len(b.documents), place, slices.Clone(takeFirst(words, maxDocumentWordCount)), penalty})
}

func findNameRole(tokens []token, index, typeIndex int) wordRole {
	switch token := tokens[index]; {
	case index == typeIndex:
		return roleStreetType
	case token.isNumber() || ordinalNumbers.contains(token.text):
		return roleNumber
	case token.isLetter() || fillerWords.contains(token.text) || isPartOfRegion(tokens, index):
		return roleFiller
	}
	return roleName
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

func (b *documentBuilder) getForms(word string) wordForms {
	forms, isKnown := b.formsByWord[word]
	if !isKnown {
		forms.texts = slices.Compact(append(strings.Fields(findMeanings(word)), word, romanize(word)))
		forms.termIDs = make([]int, len(forms.texts))
		b.formsByWord[word] = forms
	}
	return forms
}
