package search

import (
	"slices"
	"strings"
	"unicode/utf8"
)

// Text beyond these limits is ignored. A full postal address has about 90 characters and 15 tokens.
const (
	maxQueryLength         = 200
	maxQueryTokenCount     = 24
	maxHouseCandidateCount = 4
)

// wordClass says how much a query word tells about the place, from most to least.
type wordClass int

const (
	classPlain wordClass = iota
	classNumber
	// classFirstLetters is the last word while it has only one or two letters.
	classFirstLetters
	classStreetType
	classCity
	classFiller
)

type queryWord struct {
	text  string
	class wordClass
	// isLast marks the word that the user may still be typing.
	isLast bool
}

// reading is one way to understand a query. "8 марта 8" has three: either number is the house, or neither is.
type reading struct {
	words []queryWord
	house houseNumber
	// isHouseLast is true when the user may still be typing the house number.
	isHouseLast bool
	penalty     int
}

// parseQuery returns every reading of query. cityWord is the romanized name of the city.
func parseQuery(query, cityWord string) []reading {
	if characters := []rune(query); len(characters) > maxQueryLength {
		query = string(characters[:maxQueryLength])
	}
	readings := listReadings(query, cityWord, 0)
	for _, corrected := range listLayoutCorrections(query) {
		readings = append(readings, listReadings(corrected, cityWord, penaltyKeyboardLayout)...)
	}
	return readings
}

func listReadings(query, cityWord string, penalty int) []reading {
	tokens := takeFirst(removePostalDetails(splitTokens(query)), maxQueryTokenCount)
	var readings []reading
	addReading := func(house houseNumber, start, end int) {
		if start > 0 && house.key != "" && houseWords.contains(tokens[start-1].text) {
			start--
		}
		isHouseLast := house.key != "" && end == len(tokens)
		words := classifyWords(slices.Concat(tokens[:start], tokens[end:]), cityWord, !isHouseLast)
		if len(words) > 0 {
			readings = append(readings, reading{words, house, isHouseLast, penalty})
		}
	}

	addReading(houseNumber{}, 0, 0)
	for start := 0; start < len(tokens) && len(readings) <= maxHouseCandidateCount; start++ {
		if !canStartHouseNumber(tokens, start) {
			continue
		}
		house, end := readHouseNumber(tokens, start)
		addReading(house, start, end)
		// A token after a space may instead be an initial ("5 В. Обнинского") or the house itself ("линия 4 12").
		if next := getToken(tokens, start+1); end > start+1 && strings.Contains(next.separator, " ") {
			if next.isLetter() && end < len(tokens) && end == start+2 {
				bareNumber, _ := readHouseNumber(tokens[:start+1], start)
				addReading(bareNumber, start, start+1)
			}
			if next.isNumber() {
				continue
			}
		}
		start = end - 1
	}
	if len(readings) > 1 {
		readings[0].penalty += penaltyNumberAsName
	}
	return readings
}

func canStartHouseNumber(tokens []token, index int) bool {
	next := getToken(tokens, index+1).text
	// "Е" is the only ordinal ending that is also a common house letter.
	isOrdinal := ordinalEndings.contains(next) && romanize(next) != "e"
	return tokens[index].isNumber() && len(tokens[index].text) <= maxHouseNumberDigits && !isOrdinal
}

// removePostalDetails removes the postal code, and the apartment, entrance or floor that follows the house number.
func removePostalDetails(tokens []token) []token {
	const postalCodeLength = 6
	var result []token
	numberCount := 0
	for index := 0; index < len(tokens); index++ {
		current := tokens[index]
		switch {
		case current.isNumber() && len(current.text) == postalCodeLength:
		case numberCount == 0 || !apartmentWords.contains(current.text):
			result = append(result, current)
			if current.isNumber() {
				numberCount++
			}
		case getToken(tokens, index+1).isNumber():
			index++
			if letter := getToken(tokens, index+1); letter.isLetter() && letter.separator == "" {
				index++
			}
		case numberCount > 1:
			result = removeTrailingOrdinal(result)
		}
	}
	return result
}

// removeTrailingOrdinal removes the "2" or "2-й" of "ленина 5, 2-й подъезд", but not that of "ленина 5/2 подъезд".
func removeTrailingOrdinal(tokens []token) []token {
	last := len(tokens) - 1
	if ordinalEndings.contains(getToken(tokens, last).text) {
		last--
	}
	number, previous := getToken(tokens, last), getToken(tokens, last-1)
	if number.isNumber() && strings.HasSuffix(number.separator, " ") && (previous.isNumber() || strings.HasPrefix(number.separator, ",")) {
		return tokens[:last]
	}
	return tokens
}

func classifyWords(tokens []token, cityWord string, endsQuery bool) []queryWord {
	const maxInitialsLength = 2
	tokens = removeOrdinalEndings(tokens)
	words := make([]queryWord, len(tokens))
	for index, current := range tokens {
		word := queryWord{text: current.text, isLast: endsQuery && index == len(tokens)-1}
		isShort := utf8.RuneCountInString(word.text) <= maxInitialsLength
		switch {
		case current.isNumber() || ordinalNumbers.contains(word.text):
			word.class = classNumber
		case streetTypes.contains(word.text):
			word.class = classStreetType
		case isPartOfRegion(tokens, index) || fillerWords.contains(word.text):
			word.class = classFiller
		case romanize(word.text) == cityWord:
			word.class = classCity
		case isShort && word.isLast:
			word.class = classFirstLetters
		case isShort:
			word.class = classFiller
		}
		words[index] = word
	}
	// The most telling words choose their counterparts in a name first.
	slices.SortStableFunc(words, func(a, b queryWord) int { return int(a.class - b.class) })
	return words
}

// isPartOfRegion recognises both words of "Калужская обл." and of "обл. Калужская,".
func isPartOfRegion(tokens []token, index int) bool {
	isJoined := func(index int) bool { return !strings.Contains(getToken(tokens, index).separator, ",") }
	isRegionWord := func(index int) bool { return regionWords.contains(getToken(tokens, index).text) }
	isRegionWordFirst := isRegionWord(index-1) && isJoined(index) && (index == 1 || !isJoined(index-1))
	// Two words precede the region word in "Ханты-Мансийский АО".
	isFirstHalf := getToken(tokens, index+1).separator == "-" && isRegionWord(index+2) && isJoined(index+2)
	return isRegionWord(index) || isRegionWord(index+1) && isJoined(index+1) || isRegionWordFirst || isFirstHalf
}
