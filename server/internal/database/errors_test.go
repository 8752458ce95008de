package database_test

import (
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"porukam/server/internal/database"
)

func TestOnlyTemporaryServerErrorsMeanUnavailable(t *testing.T) {
	for name, testCase := range map[string]struct {
		code     string
		expected bool
	}{
		"shutting down":        {"57P01", true},
		"starting up":          {"57P03", true},
		"too many connections": {"53300", true},
		"unique violation":     {"23505", false},
	} {
		err := fmt.Errorf("query: %w", &pgconn.PgError{Code: testCase.code})

		assert.Equal(t, testCase.expected, database.IsUnavailable(err), name)
	}
}
