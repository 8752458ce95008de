package database_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"porukam/server/dev/testserver"
	"porukam/server/internal/database"
	"porukam/server/internal/model"
)

func TestEveryKindOfStatementSeesADeferredWrite(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB
	readers := map[string]func(tx *gorm.DB, fare *int) error{
		"Take": func(tx *gorm.DB, fare *int) error { return tx.Raw(selectFare).Take(fare).Error },
		"Scan": func(tx *gorm.DB, fare *int) error { return tx.Raw(selectFare).Scan(fare).Error },
		"Row":  func(tx *gorm.DB, fare *int) error { return tx.Raw(selectFare).Row().Scan(fare) },
	}
	for name, readFare := range readers {
		t.Run(name, func(t *testing.T) {
			expectedFare := getFare(t, db) + 1
			var actualFare int

			err := db.Transact(t.Context(), func(tx *gorm.DB) error {
				require.NoError(t, database.Defer(tx).Exec(raiseFares).Error)
				return readFare(tx, &actualFare)
			})

			require.NoError(t, err)
			assert.Equal(t, expectedFare, actualFare)
		})
	}
}

func TestDeferredQueryRunsBeforeTheNextStatement(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB
	expectedFare := getFare(t, db)

	require.NoError(t, db.Transact(t.Context(), func(tx *gorm.DB) error {
		var fare int
		require.NoError(t, database.Defer(tx).Raw(selectFare).Take(&fare).Error)
		assert.Zero(t, fare)
		require.NoError(t, tx.Exec(raiseFares).Error)
		assert.Equal(t, expectedFare, fare)
		return nil
	}))
}

func TestDeferOutsideATransactionRunsAtOnce(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB
	expectedFare := getFare(t, db) + 1

	require.NoError(t, database.Defer(db.WithContext(t.Context())).Exec(raiseFares).Error)

	assert.Equal(t, expectedFare, getFare(t, db))
}

func TestMissingRowLeavesTheTransactionUsable(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB
	expectedFare := getFare(t, db) + 1

	err := db.Transact(t.Context(), func(tx *gorm.DB) error {
		require.ErrorIs(t, tx.Take(&model.User{}, "id = ?", uuid.New()).Error, gorm.ErrRecordNotFound)
		return tx.Exec(raiseFares).Error
	})

	require.NoError(t, err)
	assert.Equal(t, expectedFare, getFare(t, db))
}

func TestQueryThatTimesOutOnALockReportsAnUnavailableDatabase(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB
	ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
	defer cancel()
	lockCity := func(tx *gorm.DB) error { return tx.Raw(selectFare + " FOR UPDATE").Take(new(int)).Error }

	err := db.Transact(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, lockCity(tx))
		return db.Transact(ctx, lockCity)
	})

	assert.True(t, database.IsUnavailable(err), "error: %v", err)
}

func TestFailedQueryReturnsTheErrorOfPostgreSQL(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB

	err := db.Transact(t.Context(), func(tx *gorm.DB) error {
		return tx.Raw("UPDATE cities SET id = 'ryazan' RETURNING *").Find(&[]struct{ ID string }{}).Error
	})

	assert.True(t, database.IsUniqueViolation(err, "cities_pkey"), "error: %v", err)
}

func TestDeferredTakeWithoutARowRollsBack(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB
	expectedFare := getFare(t, db)

	err := db.Transact(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, tx.Exec(raiseFares).Error)
		return database.Defer(tx).Take(&model.User{}, "id = ?", uuid.New()).Error
	})

	require.EqualError(t, err, "a deferred Take found no row")
	assert.Equal(t, expectedFare, getFare(t, db))
}

// PostgreSQL refuses the first statement while preparing it, so the BEGIN of the same round trip never runs.
func TestNoStatementRunsAfterBeginWasLost(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB
	expectedFare := getFare(t, db)
	const raiseAndReturnFares = raiseFares + " RETURNING min_fare"

	err := db.Transact(t.Context(), func(tx *gorm.DB) error {
		require.Error(t, tx.Exec("SELECT FROM missing_table").Error)
		assert.Error(t, tx.Exec(raiseFares).Error)
		assert.Error(t, tx.Raw(raiseAndReturnFares).Find(new(int)).Error)
		assert.Error(t, tx.Raw(raiseAndReturnFares).Scan(new(int)).Error)
		assert.Error(t, tx.Raw(raiseAndReturnFares).Row().Scan(new(int)))
		return nil
	})

	require.Error(t, err)
	assert.Equal(t, expectedFare, getFare(t, db))
}

func hasBlockedStatement(t *testing.T, db *database.DB) (isBlocked bool) {
	t.Helper()
	const query = "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')"
	require.NoError(t, db.Pool.QueryRow(query).Scan(&isBlocked))
	return isBlocked
}

func TestQueryAfterADeferredLockSeesWhatItsPreviousHolderCommitted(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB
	expectedFare := getFare(t, db) + 1
	var actualFare int
	result := make(chan error, 1)
	readFareUnderLock := func() {
		result <- db.Transact(t.Context(), func(tx *gorm.DB) error {
			database.Defer(tx).Exec("SELECT FROM cities FOR UPDATE")
			return tx.Raw(selectFare).Take(&actualFare).Error
		})
	}

	require.NoError(t, db.Transact(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, tx.Exec(raiseFares).Error)
		go readFareUnderLock()
		testserver.WaitUntil(t, "the reader waits for the lock", func() bool { return hasBlockedStatement(t, db) })
		return nil
	}))

	require.NoError(t, <-result)
	assert.Equal(t, expectedFare, actualFare)
}

func TestIDListReadsTheSameInAndOutsideATransaction(t *testing.T) {
	t.Parallel()
	db := testserver.Start(t).DB
	for _, expectedIDs := range []model.IDList{nil, {uuid.New()}, {uuid.New(), uuid.New(), uuid.New()}} {
		checkIDs := func(tx *gorm.DB) error {
			var row struct{ RecipientIDs model.IDList }
			err := tx.Raw("SELECT ?::uuid[] AS recipient_ids", expectedIDs).Take(&row).Error
			assert.Equal(t, expectedIDs, row.RecipientIDs)
			return err
		}

		require.NoError(t, checkIDs(db.WithContext(t.Context())))
		require.NoError(t, db.Transact(t.Context(), checkIDs))
	}
}
