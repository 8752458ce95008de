package operator

import (
	"fmt"
	"maps"
	"slices"
	"strconv"
	"strings"
)

// histogram is an integer[][] column of pairs, flattened: value, count, value, count.
// It reads only the text format, so it cannot be queried in a transaction.
type histogram []int

// GormDataType tells GORM that the slice is a column and not an association.
func (histogram) GormDataType() string { return "integer[][]" }

// Scan implements sql.Scanner for text such as {{7,3},{8,12}}. Decoding JSON took most of the overview's time.
func (h *histogram) Scan(value any) error {
	*h = nil
	text, isText := value.(string)
	if !isText && value != nil {
		return fmt.Errorf("cannot scan %T into histogram", value)
	}
	for element := range strings.FieldsFuncSeq(text, func(r rune) bool { return r == '{' || r == ',' || r == '}' }) {
		number, err := strconv.Atoi(element)
		if err != nil {
			return err
		}
		*h = append(*h, number)
	}
	return nil
}

// calculateMedian returns the lower median of all the counted values, or nil when there is none.
func calculateMedian(histograms []histogram) *float64 {
	var totalCount, runningCount int
	countsByValue := map[int]int{}
	for _, pairs := range histograms {
		for pair := range slices.Chunk(pairs, 2) {
			countsByValue[pair[0]] += pair[1]
			totalCount += pair[1]
		}
	}
	for _, value := range slices.Sorted(maps.Keys(countsByValue)) {
		if runningCount += countsByValue[value]; 2*runningCount >= totalCount {
			return new(float64(value))
		}
	}
	return nil
}
