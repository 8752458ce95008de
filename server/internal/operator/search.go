package operator

import (
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"gorm.io/gorm/clause"

	"porukam/server/internal/auth"
	"porukam/server/internal/driver"
	"porukam/server/internal/usertext"
)

var (
	phonePunctuation = strings.NewReplacer("+", "", "(", "", ")", "")
	digitsPattern    = regexp.MustCompile(`^\d+$`)
)

func getSearchText(query *string) string {
	if query == nil {
		return ""
	}
	return strings.TrimSpace(*query)
}

// buildDriverSearch matches a part of the name, the phone or the plate.
func buildDriverSearch(text string) clause.Expression {
	var wordMatches []clause.Expression
	for word := range strings.FieldsSeq(text) {
		wordMatches = append(wordMatches, clause.Expr{SQL: "name ~ ?", Vars: []any{buildWordPattern(word)}})
	}
	matches := []clause.Expression{clause.And(wordMatches...)}
	if plate := driver.NormalizeDocumentNumber(text); plate != "" {
		matches = append(matches, clause.Expr{SQL: "strpos(plate, ?) > 0", Vars: []any{plate}})
	}
	for _, fragment := range listPhoneFragments(text) {
		matches = append(matches, clause.Expr{SQL: "strpos(phone, ?) > 0", Vars: []any{fragment}})
	}
	return clause.And(clause.Or(matches...))
}

// buildWordPattern ignores letter case and the difference between е and ё. ILIKE would depend on the database's locale.
func buildWordPattern(word string) string {
	var pattern strings.Builder
	for _, character := range strings.ToLower(word) {
		switch {
		case character == 'е' || character == 'ё':
			pattern.WriteString("[еЕёЁ]")
		case unicode.IsLetter(character):
			pattern.WriteString("[" + string(character) + string(unicode.ToUpper(character)) + "]")
		default:
			pattern.WriteString(regexp.QuoteMeta(string(character)))
		}
	}
	return pattern.String()
}

// listPhoneFragments returns what text may stand for within a phone in E.164 format.
func listPhoneFragments(text string) []string {
	if phone, err := auth.NormalizePhone(text); err == nil {
		return []string{phone}
	}
	digits := phonePunctuation.Replace(usertext.RemoveSeparators(text))
	if !digitsPattern.MatchString(digits) {
		return nil
	}
	if afterTrunkPrefix, hasPrefix := strings.CutPrefix(digits, "89"); hasPrefix {
		return []string{digits, "+79" + afterTrunkPrefix}
	}
	return []string{digits}
}

// parseOrderNumber reads "1024", "№ 1024" or "#1 024".
func parseOrderNumber(text string) (number int64, isNumber bool) {
	number, err := strconv.ParseInt(strings.TrimLeft(usertext.RemoveSeparators(text), "№#"), 10, 64)
	return number, err == nil
}
