package database

import (
	"context"
	"database/sql"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

const rollbackTimeout = 5 * time.Second

type transactionKey struct{}

// transaction sends BEGIN and COMMIT itself, because sql.Tx cannot send other statements along with COMMIT.
type transaction struct {
	connection  *sql.Conn
	tx          *gorm.DB
	atCommit    pgx.Batch
	afterCommit []func(context.Context)
	isFinished  bool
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
	if err := current.run(ctx, db.Pool, body); err != nil {
		return err
	}
	for _, callback := range current.afterCommit {
		callback(context.WithoutCancel(ctx))
	}
	return nil
}

// ExecAtCommit runs a statement with $N placeholders in the same round trip as the COMMIT of tx. Until then,
// queries do not see its effect, and Transact returns its error. Outside a transaction it runs at once.
func ExecAtCommit(tx *gorm.DB, statement string, args ...any) error {
	current, exists := findTransaction(tx.Statement.Context)
	if !exists {
		_, err := tx.Statement.ConnPool.ExecContext(tx.Statement.Context, statement, args...)
		return err
	}
	if current.isFinished {
		return sql.ErrTxDone
	}
	current.atCommit.Queue(statement, args...)
	return nil
}

// ScanAtCommit is ExecAtCommit for a query of one value, which an AfterCommit callback can then read. tx must come from Transact.
func ScanAtCommit(tx *gorm.DB, destination any, query string, args ...any) {
	current, _ := findTransaction(tx.Statement.Context)
	current.atCommit.Queue(query, args...).QueryRow(func(row pgx.Row) error { return row.Scan(destination) })
}

// AfterCommit runs callback once tx, which must come from Transact, has committed.
func AfterCommit(tx *gorm.DB, callback func(ctx context.Context)) {
	current, _ := findTransaction(tx.Statement.Context)
	current.afterCommit = append(current.afterCommit, callback)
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
	return t.commit(ctx)
}

func (t *transaction) commit(ctx context.Context) error {
	t.atCommit.Queue("COMMIT").Exec(func(tag pgconn.CommandTag) error {
		// PostgreSQL answers so, without an error, when an earlier statement has failed.
		if tag.String() == "ROLLBACK" {
			return pgx.ErrTxCommitRollback
		}
		return nil
	})
	return t.useDriver(func(connection *pgx.Conn) error { return connection.SendBatch(ctx, &t.atCommit).Close() })
}

// release rolls back unless the transaction has ended. If that fails, the pool discards the connection.
func (t *transaction) release(ctx context.Context) {
	t.isFinished = true
	defer t.connection.Close()
	_ = t.useDriver(func(connection *pgx.Conn) error {
		const idleStatus = 'I'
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
