package search

import (
	"cmp"
	"slices"
	"strconv"
	"strings"
)

const maxHouseNumberDigits = 4

// houseNumber is the parsed form of "10", "20 лит. А" or "15А стр. 1".
type houseNumber struct {
	// key is equal for all spellings of one building: "10", "20а", "15ас1". It is empty for no house number.
	key string
	// base is the leading number.
	base int
}

// A Latin letter after a number is either a transliteration or a look-alike of a Russian one.
var houseLetters = strings.NewReplacer(
	"a", "а", "b", "б", "v", "в", "g", "г", "d", "д", "e", "е", "i", "и", "k", "к", "l", "л", "m", "м", "n", "н",
	"p", "п", "r", "р", "c", "с", "t", "т",
)

// parseHouseNumber parses the value of an addr:housenumber tag.
func parseHouseNumber(text string) houseNumber {
	tokens := splitTokens(text)
	start := slices.IndexFunc(tokens, token.isNumber)
	if start < 0 {
		return houseNumber{}
	}
	number, end := readHouseNumber(tokens, start)
	// Text that no rule covers still distinguishes this building from the plain number.
	for _, rest := range tokens[end:] {
		number.key += rest.text
	}
	return number
}

// readHouseNumber reads the longest house number that starts with the number tokens[start], and returns where it ends.
func readHouseNumber(tokens []token, start int) (number houseNumber, end int) {
	number.key = tokens[start].text
	// A number that overflows has no neighbours, and its key still compares.
	number.base, _ = strconv.Atoi(number.key)
	for end = start + 1; end < len(tokens); {
		suffix, tokenCount := readHouseSuffix(tokens, end)
		if tokenCount == 0 {
			break
		}
		number.key += suffix
		end += tokenCount
	}
	return number, end
}

func readHouseSuffix(tokens []token, index int) (suffix string, tokenCount int) {
	current, next := tokens[index], getToken(tokens, index+1)
	isLast := index == len(tokens)-1
	if current.isNumber() {
		if separator := strings.TrimSpace(current.separator); separator == "/" || separator == "-" || isLast {
			return "/" + current.text, 1
		}
		return "", 0
	}

	letters := houseLetters.Replace(current.text)
	part := cmp.Or(buildingParts[letters], buildingParts[romanize(current.text)])
	canBeLetter := tokens[index-1].isNumber() || letterWords.contains(tokens[index-1].text)
	switch {
	case part != "" && next.isNumber():
		return part + next.text, 2
	case part != "" && next.isLetter() && !current.isLetter():
		return part + houseLetters.Replace(next.text), 2
	case letterWords.contains(current.text) || part != "" && isLast && !current.isLetter():
		// "лит." adds nothing to the key, and neither does a "корпус" whose number is not typed yet.
		return "", 1
	case canBeLetter && current.isLetter() && !strings.Contains(current.separator, ","):
		return letters, 1
	case canBeLetter && next.isNumber() && isLetterWithPart(letters):
		return letters + next.text, 2
	}
	return "", 0
}

// isLetterWithPart recognises the "ас" of "15Ас1".
func isLetterWithPart(word string) bool {
	letters := []rune(word)
	return len(letters) == 2 && buildingParts.contains(string(letters[1]))
}

// isSlashVariantOf reports whether the two differ only as "10/2" and "10 к2" do, which people use interchangeably.
func (n houseNumber) isSlashVariantOf(other houseNumber) bool {
	return n.base == other.base && strings.Replace(n.key, "к", "/", 1) == strings.Replace(other.key, "к", "/", 1)
}

func (n houseNumber) compare(other houseNumber) int {
	return cmp.Or(cmp.Compare(n.base, other.base), strings.Compare(n.key, other.key))
}
