package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// Defer returns a session whose Find, Take, Exec and Create are queued and run, in order, in the round trip of the next statement
// of tx or of its commit. That statement reports their failure. Until then, destinations are not filled and arguments must not change.
// RowsAffected stays 0. A Create that reads a column back runs at once, and so does everything outside a transaction.
func Defer(tx *gorm.DB) *gorm.DB {
	pipe, isInTransaction := tx.Statement.ConnPool.(*pipeline)
	if !isInTransaction {
		return tx
	}
	deferred := tx.WithContext(tx.Statement.Context)
	deferred.Statement.ConnPool = deferringPipeline{pipe}
	return deferred
}

// ExecDeferred is Defer(tx).Exec for a statement with $N placeholders, without the cost of GORM's SQL builder.
func ExecDeferred(tx *gorm.DB, statement string, args ...any) error {
	if pipe, isInTransaction := tx.Statement.ConnPool.(*pipeline); isInTransaction {
		return pipe.queueStatement(&pgx.QueuedQuery{SQL: statement, Arguments: args})
	}
	return execNow(tx, statement, args)
}

func execNow(db *gorm.DB, statement string, args []any) error {
	_, err := db.Statement.ConnPool.ExecContext(db.Statement.Context, statement, args...)
	return err
}

// pipeline is the gorm.ConnPool of a transaction: a connection that sends its queued statements along with the next one.
type pipeline struct {
	connection *sql.Conn
	queue      []*pgx.QueuedQuery
	// err refuses all further statements. After a failed round trip, queued ones may never have run, BEGIN included.
	err error
}

func (p *pipeline) queueStatement(statement *pgx.QueuedQuery) error {
	if p.err == nil {
		p.queue = append(p.queue, statement)
	}
	return p.err
}

// sendStatements runs the queued statements and then the given ones in one round trip.
func (p *pipeline) sendStatements(ctx context.Context, statements ...*pgx.QueuedQuery) error {
	batch := &pgx.Batch{QueuedQueries: append(p.queue, statements...)}
	p.queue = nil
	if p.err == nil && batch.Len() > 0 {
		p.err = p.useDriver(func(connection *pgx.Conn) error { return connection.SendBatch(ctx, batch).Close() })
	}
	return p.err
}

// sendQueuedQueries sends the queue if the result of a statement in it is read.
func (p *pipeline) sendQueuedQueries(ctx context.Context) error {
	if slices.ContainsFunc(p.queue, func(statement *pgx.QueuedQuery) bool { return statement.Fn != nil }) {
		return p.sendStatements(ctx)
	}
	return p.err
}

func (p *pipeline) useDriver(use func(*pgx.Conn) error) error {
	return p.connection.Raw(func(driverConnection any) error { return use(driverConnection.(*stdlib.Conn).Conn()) })
}

// ExecContext implements gorm.ConnPool.
func (p *pipeline) ExecContext(ctx context.Context, statement string, args ...any) (sql.Result, error) {
	var rowCount driver.RowsAffected
	queued := &pgx.QueuedQuery{SQL: statement, Arguments: args}
	queued.Exec(func(tag pgconn.CommandTag) error {
		rowCount = driver.RowsAffected(tag.RowsAffected())
		return nil
	})
	err := p.sendStatements(ctx, queued)
	return rowCount, err
}

// QueryContext implements gorm.ConnPool for Rows, Scan and RETURNING. A batch cannot produce sql.Rows, so the queue goes first.
func (p *pipeline) QueryContext(ctx context.Context, query string, args ...any) (*sql.Rows, error) {
	if err := p.sendStatements(ctx); err != nil {
		return nil, err
	}
	return p.connection.QueryContext(ctx, query, args...)
}

// QueryRowContext implements gorm.ConnPool for Row.
func (p *pipeline) QueryRowContext(ctx context.Context, query string, args ...any) *sql.Row {
	if p.sendStatements(ctx) != nil {
		// Only database/sql can put an error into a Row, which it does for a cancelled context.
		var cancel context.CancelFunc
		ctx, cancel = context.WithCancel(ctx)
		cancel()
	}
	return p.connection.QueryRowContext(ctx, query, args...)
}

// PrepareContext implements gorm.ConnPool. Its statement would bypass the queue, and pgx prepares every statement anyway.
func (*pipeline) PrepareContext(context.Context, string) (*sql.Stmt, error) {
	return nil, errors.ErrUnsupported
}

// deferringPipeline is the gorm.ConnPool of a session from Defer.
type deferringPipeline struct {
	*pipeline
}

// ExecContext implements gorm.ConnPool.
func (p deferringPipeline) ExecContext(_ context.Context, statement string, args ...any) (sql.Result, error) {
	return driver.RowsAffected(0), p.queueStatement(&pgx.QueuedQuery{SQL: statement, Arguments: args})
}
