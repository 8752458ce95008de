package search_test

import (
	"maps"
	"math/rand/v2"
	"regexp"
	"slices"
	"strings"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata/search"
)

// address is the input of a queryStyle. name is the street without its type, in lower case.
type address struct{ street, name, house string }

type queryStyle func(address address, random *rand.Rand) string

var (
	streetTypePattern = regexp.MustCompile(`(^| )(улица|проспект|переулок|проезд|шоссе|бульвар|площадь)( |$)`)
	// ordinaryHousePattern excludes free text such as "у д. 5".
	ordinaryHousePattern = regexp.MustCompile(`^\d+[А-Я]?(/\d+| [кс]\d+)?$`)
	houseLetterPattern   = regexp.MustCompile(`(\d)([А-Я])`)

	abbreviations  = strings.NewReplacer("улица", "ул.", "проспект", "пр-кт", "переулок", "пер", "проезд", "пр-д", "шоссе", "ш.", "бульвар", "б-р")
	longHouseParts = strings.NewReplacer(" к", ", корпус ", " с", " стр.")
)

// The two romanisation systems differ from each other and from the one in the reference queries.
var (
	passportLatin = newLetterReplacer("a b v g d e e zh z i i k l m n o p r s t u f kh ts ch sh shch ie y _ e iu ia")
	informalLatin = newLetterReplacer("a b v g d e jo zh z i j k l m n o p r s t u f h c ch sh sch _ y ' e ju ja")
	latinKeyboard = newLetterReplacer("f , d u l t ` ; p b q r k v y j g h c n e a [ w x i o ] s m ' . z")
)

func newLetterReplacer(replacements string) *strings.Replacer {
	var pairs []string
	for index, letter := range []rune("абвгдеёжзийклмнопрстуфхцчшщъыьэюя") {
		pairs = append(pairs, string(letter), strings.Trim(strings.Fields(replacements)[index], "_"))
	}
	return strings.NewReplacer(pairs...)
}

func formatShort(address address) string {
	return address.name + " " + strings.ToLower(address.house)
}

// editLastWord returns a style that edits the name's last word at a random letter. Short words stay as they are.
func editLastWord(edit func(letters []rune, index int) []rune) queryStyle {
	return func(address address, random *rand.Rand) string {
		const minLength = 7
		wordStart := strings.LastIndexAny(address.name, " .-") + 1
		if letters := []rune(address.name[wordStart:]); len(letters) >= minLength {
			address.name = address.name[:wordStart] + string(edit(letters, random.IntN(len(letters)-1)))
		}
		return formatShort(address)
	}
}

var queryStyles = map[string]queryStyle{
	"exact":       func(a address, _ *rand.Rand) string { return a.street + ", " + a.house },
	"short":       func(a address, _ *rand.Rand) string { return strings.ReplaceAll(formatShort(a), "ё", "е") },
	"house_first": func(a address, _ *rand.Rand) string { return a.house + ", " + abbreviations.Replace(a.street) },
	"spelled_out": func(a address, _ *rand.Rand) string {
		return a.street + " дом " + longHouseParts.Replace(houseLetterPattern.ReplaceAllString(a.house, "$1 литера $2"))
	},
	"pasted": func(a address, _ *rand.Rand) string {
		return "Россия, Московская область, " + abbreviations.Replace(a.street) + ", д. " + a.house + ", подъезд 2, кв. 7, 101000"
	},
	"passport_latin": func(a address, _ *rand.Rand) string { return passportLatin.Replace(formatShort(a)) },
	"informal_latin": func(a address, _ *rand.Rand) string { return informalLatin.Replace(formatShort(a)) },
	"keyboard_layout": func(a address, _ *rand.Rand) string {
		return latinKeyboard.Replace(strings.ReplaceAll(formatShort(a), ".", "/"))
	},
	"prefix":         editLastWord(func(letters []rune, _ int) []rune { return letters[:len(letters)-2] }),
	"missing_letter": editLastWord(func(letters []rune, index int) []rune { return slices.Delete(letters, index, index+1) }),
	"extra_letter":   editLastWord(func(letters []rune, index int) []rune { return slices.Insert(letters, index, 'р') }),
	"wrong_letter":   editLastWord(func(letters []rune, index int) []rune { return slices.Replace(letters, index, index+1, 'о') }),
	"swapped_letters": editLastWord(func(letters []rune, index int) []rune {
		letters[index], letters[index+1] = letters[index+1], letters[index]
		return letters
	}),
}

// generateCases writes countPerStyle random addresses in each style. The seed is fixed.
func generateCases(entries []search.Entry, countPerStyle int) []searchCase {
	candidates := listUnambiguousAddresses(entries)
	random := rand.New(rand.NewPCG(1, 2))
	var cases []searchCase
	for _, kind := range slices.Sorted(maps.Keys(queryStyles)) {
		for range countPerStyle {
			entry := candidates[random.IntN(len(candidates))]
			cases = append(cases, searchCase{kind, queryStyles[kind](newAddress(entry), random), entry.Point})
		}
	}
	return cases
}

func newAddress(entry search.Entry) address {
	name := strings.ToLower(strings.TrimSpace(streetTypePattern.ReplaceAllString(entry.Street, " ")))
	return address{entry.Street, name, entry.HouseNumber}
}

// listUnambiguousAddresses omits addresses whose short form names two distant buildings, since no search can tell them apart.
func listUnambiguousAddresses(entries []search.Entry) []search.Entry {
	addresses := slices.DeleteFunc(slices.Clone(entries), func(entry search.Entry) bool {
		return entry.Kind != search.KindAddress || !ordinaryHousePattern.MatchString(entry.HouseNumber)
	})
	pointsByQuery := map[string][]geo.Point{}
	for _, entry := range addresses {
		query := formatShort(newAddress(entry))
		pointsByQuery[query] = append(pointsByQuery[query], entry.Point)
	}
	return slices.DeleteFunc(addresses, func(entry search.Entry) bool {
		return slices.ContainsFunc(pointsByQuery[formatShort(newAddress(entry))], func(point geo.Point) bool {
			return geo.MeasureDistanceM(point, entry.Point) > maxErrorDistanceM
		})
	})
}
