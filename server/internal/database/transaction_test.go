package database_test

import (
	"context"
	"database/sql"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porukam/server/dev/testserver"
	"porukam/server/internal/database"
)

const (
	selectFare = "SELECT min_fare FROM cities WHERE id = 'ryazan'"
	raiseFares = "UPDATE cities SET min_fare = min_fare + 1"
)

func getFare(t *testing.T, db *database.DB) (fare int) {
	t.Helper()
	require.NoError(t, db.Pool.QueryRow(selectFare).Scan(&fare))
	return fare
}

func TestCommitRunsQueuedStatementsInOrder(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB

	err := db.Transact(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, database.ExecDeferred(tx, "UPDATE cities SET min_fare = $1", 200))
		return database.ExecDeferred(tx, raiseFares)
	})

	require.NoError(t, err)
	assert.Equal(t, 201, getFare(t, db))
}

func TestUnfinishedTransactionChangesNothing(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB
	expectedFare := getFare(t, db)
	endings := map[string]func(tx *gorm.DB, cancel context.CancelFunc) error{
		"body fails":                func(*gorm.DB, context.CancelFunc) error { return assert.AnError },
		"queued statement fails":    func(tx *gorm.DB, _ context.CancelFunc) error { return database.ExecDeferred(tx, "SELECT 1 / 0") },
		"body ignores a failed one": func(tx *gorm.DB, _ context.CancelFunc) error { tx.Exec("SELECT 1 / 0"); return nil },
		"context is cancelled":      func(_ *gorm.DB, cancel context.CancelFunc) error { cancel(); return nil },
	}
	for name, endBody := range endings {
		t.Run(name, func(t *testing.T) {
			ctx, cancel := context.WithCancel(t.Context())
			defer cancel()

			err := db.Transact(ctx, func(tx *gorm.DB) error {
				require.NoError(t, tx.Exec(raiseFares).Error)
				require.NoError(t, database.ExecAfterCommit(tx, raiseFares))
				database.AfterCommit(tx, func(context.Context) { t.Error("the AfterCommit callback ran") })
				return endBody(tx, cancel)
			})

			require.Error(t, err)
			assert.Equal(t, expectedFare, getFare(t, db))
		})
	}
}

func TestStatementAfterCommitRunsOutsideTheTransaction(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB

	err := db.Transact(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, database.ExecAfterCommit(tx, "SELECT 1 / 0"))
		return tx.Exec("UPDATE cities SET min_fare = 200").Error
	})

	require.NoError(t, err)
	assert.Equal(t, 200, getFare(t, db))
}

func TestStatementAfterCommitSurvivesTheLossOfItsConnection(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB

	err := db.Transact(t.Context(), func(tx *gorm.DB) error {
		var processID int
		require.NoError(t, tx.Raw("SELECT pg_backend_pid()").Scan(&processID).Error)
		require.NoError(t, database.ExecAfterCommit(tx, "SELECT pg_terminate_backend($1) WHERE pg_backend_pid() = $1", processID))
		require.NoError(t, database.ExecAfterCommit(tx, raiseFares))
		return tx.Exec("UPDATE cities SET min_fare = 200").Error
	})

	require.NoError(t, err)
	assert.Equal(t, 201, getFare(t, db))
}

func TestStatementQueuedAfterTheCommitIsRefused(t *testing.T) {
	t.Parallel()
	var committed *gorm.DB
	require.NoError(t, testserver.Start(t).DB.Transact(t.Context(), func(tx *gorm.DB) error {
		committed = tx
		return nil
	}))

	assert.ErrorIs(t, database.ExecDeferred(committed, raiseFares), sql.ErrTxDone)
}

func TestPanicReleasesTheLocksOfATransaction(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB

	require.Panics(t, func() {
		_ = db.Transact(t.Context(), func(tx *gorm.DB) error {
			require.NoError(t, tx.Exec(raiseFares).Error)
			panic("the body failed")
		})
	})

	assert.NoError(t, db.WithContext(t.Context()).Exec("SELECT FROM cities FOR UPDATE NOWAIT").Error)
}
