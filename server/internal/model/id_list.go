package model

import (
	"database/sql/driver"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// IDList is a uuid[] column.
type IDList []uuid.UUID

// Value implements driver.Valuer.
func (l IDList) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(l).Strings(), ",") + "}", nil
}

// Scan implements sql.Scanner.
func (l *IDList) Scan(value any) error {
	text, isText := value.(string)
	if !isText {
		return fmt.Errorf("cannot scan %T into IDList", value)
	}
	*l = nil
	if text == "{}" {
		return nil
	}
	*l = make(IDList, 0, strings.Count(text, ",")+1)
	for element := range strings.SplitSeq(strings.Trim(text, "{}"), ",") {
		id, err := uuid.Parse(element)
		if err != nil {
			return err
		}
		*l = append(*l, id)
	}
	return nil
}

// SetDimensions implements pgtype.ArraySetter, through which a query in a transaction reads the binary format.
func (l *IDList) SetDimensions(dimensions []pgtype.ArrayDimension) error {
	*l = nil
	if len(dimensions) > 0 {
		*l = make(IDList, dimensions[0].Length)
	}
	return nil
}

// ScanIndex implements pgtype.ArraySetter.
func (l *IDList) ScanIndex(index int) any {
	return (*[16]byte)(&(*l)[index])
}

// ScanIndexType implements pgtype.ArraySetter.
func (*IDList) ScanIndexType() any {
	return new([16]byte)
}
