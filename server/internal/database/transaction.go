package database

import (
	"cmp"
	"context"
	"database/sql"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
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

// transaction sends BEGIN and COMMIT itself, because sql.Tx cannot send other statements along with them.
type transaction struct {
	pipeline              pipeline
	tx                    *gorm.DB
	afterCommitStatements []*pgx.QueuedQuery
	afterCommitCallbacks  []func(context.Context)
	isCommitted           bool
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

// repeatStatements runs statements on another connection. A failure is only logged, because the transaction has committed.
func (db *DB) repeatStatements(ctx context.Context, statements []*pgx.QueuedQuery) {
	ctx, cancel := context.WithTimeout(ctx, commitTimeout)
	defer cancel()
	for _, queued := range statements {
		if _, err := db.Pool.ExecContext(ctx, queued.SQL, queued.Arguments...); err != nil {
			slog.ErrorContext(ctx, "a statement after COMMIT failed twice", "error", err)
		}
	}
}

// ExecAfterCommit runs a statement with $N placeholders in the same round trip as the COMMIT of tx, once that has succeeded.
// PostgreSQL therefore runs it even if this process dies during the commit. After a failure it is sent once more, so it must be
// harmless to repeat. Outside a transaction it runs at once.
func ExecAfterCommit(tx *gorm.DB, statement string, args ...any) error {
	current, exists := findTransaction(tx.Statement.Context)
	if !exists {
		return execNow(tx, statement, args)
	}
	current.afterCommitStatements = append(current.afterCommitStatements, &pgx.QueuedQuery{SQL: statement, Arguments: args})
	return current.pipeline.err
}

// AfterCommit runs callback once tx, which must come from Transact, has committed.
func AfterCommit(tx *gorm.DB, callback func(ctx context.Context)) {
	current, _ := findTransaction(tx.Statement.Context)
	current.afterCommitCallbacks = append(current.afterCommitCallbacks, callback)
}

func (t *transaction) run(ctx context.Context, pool *sql.DB, body func(tx *gorm.DB) error) error {
	connection, err := pool.Conn(ctx)
	if err != nil {
		return err
	}
	t.pipeline = pipeline{connection: connection, queue: []*pgx.QueuedQuery{{SQL: "BEGIN"}}}
	defer t.release(ctx)
	t.tx.Statement.ConnPool = &t.pipeline
	if err := body(t.tx); err != nil {
		return err
	}
	return t.commit(ctx)
}

func (t *transaction) commit(ctx context.Context) error {
	// Reading a result can fail in this process, when it would be too late to hold back a COMMIT in the same round trip.
	if err := t.pipeline.sendQueuedQueries(ctx); err != nil {
		return err
	}
	// In a failed transaction, COMMIT rolls back without an error, and the statements after it would run.
	if err := cmp.Or(t.pipeline.useDriver(checkNotFailed), ctx.Err()); err != nil {
		return err
	}
	// A caller who disconnects must not cancel the statements after COMMIT.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), commitTimeout)
	defer cancel()

	commit := &pgx.QueuedQuery{SQL: "COMMIT"}
	commit.Exec(func(pgconn.CommandTag) error {
		t.isCommitted = true
		return nil
	})
	return t.pipeline.sendStatements(ctx, append([]*pgx.QueuedQuery{commit}, t.afterCommitStatements...)...)
}

func checkNotFailed(connection *pgx.Conn) error {
	if connection.PgConn().TxStatus() == failedStatus {
		return pgx.ErrTxCommitRollback
	}
	return nil
}

// release rolls back unless the transaction has ended. If that fails, the pool discards the connection.
func (t *transaction) release(ctx context.Context) {
	t.pipeline.err = sql.ErrTxDone
	defer t.pipeline.connection.Close()
	_ = t.pipeline.useDriver(func(connection *pgx.Conn) error {
		if connection.PgConn().TxStatus() == idleStatus {
			return nil
		}
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), rollbackTimeout)
		defer cancel()
		_, err := connection.Exec(ctx, "ROLLBACK")
		return err
	})
}
