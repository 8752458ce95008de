package devdb

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func acquireLease(t *testing.T) *Lease {
	template, err := EnsureTemplate(t.Context())
	require.NoError(t, err)
	lease, err := AcquireLease(t.Context(), template)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, lease.Release()) })
	return lease
}

func TestConcurrentLeasesHaveDifferentDatabases(t *testing.T) {
	assert.NotEqual(t, acquireLease(t).URL.Path, acquireLease(t).URL.Path)
}

func TestResetRestoresRowsFaresAndOrderNumbers(t *testing.T) {
	url := acquireLease(t).URL.String()
	connection, err := pgx.Connect(t.Context(), url)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), `
		INSERT INTO users VALUES (gen_random_uuid(), '', '', '', 'driver', 'ryazan', 'ru', now());
		INSERT INTO driver_balances SELECT id, 50 FROM users;
		UPDATE cities SET min_fare = 40;
		SELECT nextval('orders_number_seq')`)
	require.NoError(t, err)

	require.NoError(t, resetDatabase(t.Context(), url))

	var actual []int
	require.NoError(t, connection.QueryRow(t.Context(), `
		SELECT ARRAY[(SELECT count(*) FROM users), (SELECT min(min_fare) FROM cities), nextval('orders_number_seq')]`).Scan(&actual))
	assert.Equal(t, []int{0, 120, 1001}, actual)
}
