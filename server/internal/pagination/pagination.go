// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"

	"porukam/server/api"
	"porukam/server/internal/apperror"
)

// Request asks for Limit rows after the row whose sort key is After, or from the start when After is nil.
type Request[Key any] struct {
	After *Key
	Limit int
}

// ParseRequest decodes the query parameters. Request validation has already given limit its default.
func ParseRequest[Key any](cursor *string, limit *int) (Request[Key], error) {
	request := Request[Key]{Limit: *limit}
	if cursor == nil || *cursor == "" {
		return request, nil
	}
	encoded, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encoded, &request.After) != nil {
		return request, apperror.NewInvalidField("cursor", api.FieldErrorCodeInvalid, "cursor is not the nextCursor of a previous page", nil)
	}
	return request, nil
}

// GetQueryLimit returns the number of rows to select: one extra row shows that a next page exists.
func (r Request[Key]) GetQueryLimit() int {
	return r.Limit + 1
}

// CutPage drops the extra row of GetQueryLimit and returns the cursor of the next page, if there is one.
func CutPage[Row, Key any](rows []Row, request Request[Key], getKey func(Row) Key) ([]Row, *string) {
	if len(rows) <= request.Limit {
		return rows, nil
	}
	rows = rows[:request.Limit]
	encoded, _ := json.Marshal(getKey(rows[len(rows)-1])) // Keys are numbers, ids and times, which always encode.
	return rows, new(base64.RawURLEncoding.EncodeToString(encoded))
}
