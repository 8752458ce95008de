package driver

import (
	"regexp"
	"strings"

	"porukam/server/api"
	"porukam/server/internal/apperror"
	"porukam/server/internal/usertext"
)

var (
	// Plates use only the Cyrillic letters that have a Latin look-alike.
	latinToCyrillic = strings.NewReplacer(
		"A", "А", "B", "В", "E", "Е", "K", "К", "M", "М", "H", "Н", "O", "О", "P", "Р", "C", "С", "T", "Т", "Y", "У", "X", "Х")
	// An ordinary plate, А123ВС62, or a taxi plate, АВ12362. The region has two or three digits.
	platePattern = regexp.MustCompile(`^([АВЕКМНОРСТУХ]\d{3}[АВЕКМНОРСТУХ]{2}|[АВЕКМНОРСТУХ]{2}\d{3})\d{2,3}$`)
	// Ten digits or, on an older licence, two digits, two letters and six digits.
	licenceNoPattern = regexp.MustCompile(`^\d{2}(\d{2}|[А-Я]{2})\d{6}$`)
	// What users copy from the plate or the licence along with the number.
	decorationPattern = regexp.MustCompile(`[|/.№]|RUS$`)
)

// NormalizePlate returns a plate in Cyrillic capitals without separators, or a field error for plate.
func NormalizePlate(input string) (string, error) {
	plate := NormalizeDocumentNumber(input)
	if !platePattern.MatchString(plate) {
		return "", apperror.NewInvalidField("plate", api.FieldErrorCodeInvalidPlate, "plate must have the form А123ВС62 or АВ12362", nil)
	}
	return plate, nil
}

// NormalizeLicenceNo returns a licence number in Cyrillic capitals without separators, or a field error for licenceNo.
func NormalizeLicenceNo(input string) (string, error) {
	licenceNo := NormalizeDocumentNumber(input)
	if !licenceNoPattern.MatchString(licenceNo) {
		return "", apperror.NewInvalidField("licenceNo", api.FieldErrorCodeInvalidLicenceNo, "licenceNo must have the form 6212345678 or 62АВ345678", nil)
	}
	return licenceNo, nil
}

// NormalizeDocumentNumber returns any part of a plate or a licence number in the form that is stored.
func NormalizeDocumentNumber(input string) string {
	compact := strings.ToUpper(usertext.RemoveSeparators(input))
	return latinToCyrillic.Replace(decorationPattern.ReplaceAllString(compact, ""))
}
