package database

import (
	"context"
	"database/sql"
	"log/slog"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

const (
	commitTimeout   = 30 * time.Second
	rollbackTimeout = 5 * time.Second
)

// The transaction statuses that PostgreSQL reports for a connection.
const (
	idleStatus   = 'I'
	failedStatus = 'E'
)

type transactionKey struct{}

// transaction sends BEGIN and COMMIT itself, because sql.Tx cannot send other statements along with COMMIT.
type transaction struct {
	connection            *sql.Conn
	tx                    *gorm.DB
	atCommitStatements    pgx.Batch
	afterCommitStatements pgx.Batch
	afterCommitCallbacks  []func(context.Context)
	isCommitted           bool
	isFinished            bool
}

func findTransaction(ctx context.Context) (*transaction, bool) {
	current, exists := ctx.Value(transactionKey{}).(*transaction)
	return current, exists
}

// WithContext starts a statement in the transaction that ctx carries, or else on the pool.
func (db *DB) WithContext(ctx context.Context) *gorm.DB {
	if current, exists := findTransaction(ctx); exists {
		return current.tx.WithContext(ctx)
	}
	return db.gorm.WithContext(ctx)
}

// Transact runs body in a transaction. When ctx already carries one, as it does in a request with an
// Idempotency-Key, body joins it, and the outermost call commits or rolls back.
func (db *DB) Transact(ctx context.Context, body func(tx *gorm.DB) error) error {
	if _, exists := findTransaction(ctx); exists {
		return body(db.WithContext(ctx))
	}

	current := &transaction{}
	current.tx = db.gorm.WithContext(context.WithValue(ctx, transactionKey{}, current))
	err := current.run(ctx, db.Pool, body)
	if !current.isCommitted {
		return err
	}
	ctx = context.WithoutCancel(ctx)
	if err != nil {
		db.repeatStatements(ctx, current.afterCommitStatements)
	}
	for _, callback := range current.afterCommitCallbacks {
		callback(ctx)
	}
	return nil
}

// repeatStatements runs batch on another connection. A failure is only logged, because the transaction has committed.
func (db *DB) repeatStatements(ctx context.Context, batch pgx.Batch) {
	ctx, cancel := context.WithTimeout(ctx, commitTimeout)
	defer cancel()
	for _, queued := range batch.QueuedQueries {
		if _, err := db.Pool.ExecContext(ctx, queued.SQL, queued.Arguments...); err != nil {
			slog.ErrorContext(ctx, "a statement after COMMIT failed twice", "error", err)
		}
	}
}

// ExecAtCommit runs a statement with $N placeholders in the same round trip as the COMMIT of tx, just before it. Until then,
// queries do not see its effect, and Transact returns its error. Outside a transaction it runs at once.
func ExecAtCommit(tx *gorm.DB, statement string, args ...any) error {
	current, exists := findTransaction(tx.Statement.Context)
	if !exists {
		return execNow(tx, statement, args)
	}
	_, err := current.queueStatement(&current.atCommitStatements, statement, args)
	return err
}

// ScanAtCommit is ExecAtCommit for a query of one value, which an AfterCommit callback can then read. tx must come from Transact.
func ScanAtCommit(tx *gorm.DB, destination any, query string, args ...any) error {
	current, _ := findTransaction(tx.Statement.Context)
	queued, err := current.queueStatement(&current.atCommitStatements, query, args)
	if err == nil {
		queued.QueryRow(func(row pgx.Row) error { return row.Scan(destination) })
	}
	return err
}

// ExecAfterCommit runs a statement with $N placeholders in the same round trip as the COMMIT of tx, once that has succeeded.
// PostgreSQL therefore runs it even if this process dies during the commit. After a failure it is sent once more, so it must be
// harmless to repeat. Outside a transaction it runs at once.
func ExecAfterCommit(tx *gorm.DB, statement string, args ...any) error {
	current, exists := findTransaction(tx.Statement.Context)
	if !exists {
		return execNow(tx, statement, args)
	}
	_, err := current.queueStatement(&current.afterCommitStatements, statement, args)
	return err
}

func execNow(db *gorm.DB, statement string, args []any) error {
	_, err := db.Statement.ConnPool.ExecContext(db.Statement.Context, statement, args...)
	return err
}

// AfterCommit runs callback once tx, which must come from Transact, has committed.
func AfterCommit(tx *gorm.DB, callback func(ctx context.Context)) {
	current, _ := findTransaction(tx.Statement.Context)
	current.afterCommitCallbacks = append(current.afterCommitCallbacks, callback)
}

func (t *transaction) run(ctx context.Context, pool *sql.DB, body func(tx *gorm.DB) error) (err error) {
	if t.connection, err = pool.Conn(ctx); err != nil {
		return err
	}
	defer t.release(ctx)
	if _, err := t.connection.ExecContext(ctx, "BEGIN"); err != nil {
		return err
	}
	t.tx.Statement.ConnPool = t.connection
	if err := body(t.tx); err != nil {
		return err
	}
	return t.useDriver(func(connection *pgx.Conn) error { return t.commit(ctx, connection) })
}

func (t *transaction) queueStatement(batch *pgx.Batch, statement string, args []any) (*pgx.QueuedQuery, error) {
	if t.isFinished {
		return nil, sql.ErrTxDone
	}
	return batch.Queue(statement, args...), nil
}

func (t *transaction) commit(ctx context.Context, connection *pgx.Conn) error {
	// In a failed transaction, COMMIT rolls back without an error, and the statements after it would run.
	if connection.PgConn().TxStatus() == failedStatus {
		return pgx.ErrTxCommitRollback
	}
	if err := ctx.Err(); err != nil {
		return err
	}
	// A caller who disconnects must not cancel the statements after COMMIT.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), commitTimeout)
	defer cancel()

	t.atCommitStatements.Queue("COMMIT").Exec(func(pgconn.CommandTag) error {
		t.isCommitted = true
		return nil
	})
	return connection.SendBatch(ctx, &pgx.Batch{QueuedQueries: slices.Concat(t.atCommitStatements.QueuedQueries, t.afterCommitStatements.QueuedQueries)}).Close()
}

// release rolls back unless the transaction has ended. If that fails, the pool discards the connection.
func (t *transaction) release(ctx context.Context) {
	t.isFinished = true
	defer t.connection.Close()
	_ = t.useDriver(func(connection *pgx.Conn) error {
		if connection.PgConn().TxStatus() == idleStatus {
			return nil
		}
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), rollbackTimeout)
		defer cancel()
		_, err := connection.Exec(ctx, "ROLLBACK")
		return err
	})
}

func (t *transaction) useDriver(use func(*pgx.Conn) error) error {
	return t.connection.Raw(func(driverConnection any) error { return use(driverConnection.(*stdlib.Conn).Conn()) })
}
