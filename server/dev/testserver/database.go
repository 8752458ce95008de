package testserver

import (
	"context"
	"crypto/rand"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porukam/server/dev/devdb"
)

var ensureTemplate = sync.OnceValues(func() (string, error) { return devdb.EnsureTemplate(context.Background()) })

// CreateDatabase returns the URL of a new, migrated database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	template, err := ensureTemplate()
	require.NoError(t, err)
	url, err := devdb.GetSiblingURL("porukam_test_" + strings.ToLower(rand.Text()))
	require.NoError(t, err)
	query := url.Query()
	query.Set("synchronous_commit", "off") // Few tests need their commits to survive a crash of PostgreSQL.
	url.RawQuery = query.Encode()

	require.NoError(t, devdb.CopyTemplate(t.Context(), url.String(), template))
	t.Cleanup(func() { assert.NoError(t, devdb.Drop(context.Background(), url.String())) })
	return url.String()
}
