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

// leaseDatabase returns the URL of an empty, migrated database that only this test uses until it ends.
func leaseDatabase(t testing.TB) string {
	t.Helper()
	template, err := ensureTemplate()
	require.NoError(t, err)
	lease, err := devdb.AcquireLease(t.Context(), template)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, lease.Release()) })

	query := lease.URL.Query()
	query.Set("synchronous_commit", "off") // These commits need not survive a crash of PostgreSQL.
	lease.URL.RawQuery = query.Encode()
	return lease.URL.String()
}

// CreateDatabase returns the URL of a new, migrated database that is dropped when the test ends.
// It is slower than the database of Start, and stays the test's own across a restart of PostgreSQL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	template, err := ensureTemplate()
	require.NoError(t, err)
	url, err := devdb.GetSiblingURL("porukam_test_" + strings.ToLower(rand.Text()))
	require.NoError(t, err)

	require.NoError(t, devdb.CopyTemplate(t.Context(), url.String(), template))
	t.Cleanup(func() { assert.NoError(t, devdb.Drop(context.Background(), url.String())) })
	return url.String()
}
