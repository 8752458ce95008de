package database

import (
	"database/sql"
	"errors"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
	"gorm.io/gorm/callbacks"
)

// errDeferredRowMissing is not gorm.ErrRecordNotFound, which the statement that reports it would take for its own.
var errDeferredRowMissing = errors.New("a deferred Take found no row")

// runQuery replaces GORM's query callback, so that Find and Take in a transaction go through its pipeline.
// GORM still builds the SQL and maps the rows.
func runQuery(db *gorm.DB) {
	switch pipe := db.Statement.ConnPool.(type) {
	case *pipeline:
		if query := buildQuery(db); query != nil {
			query.Query(func(rows pgx.Rows) error {
				gorm.Scan(batchRows{rows}, db, 0)
				return nil // A missing row is an error of this query, not of the transaction.
			})
			if err := pipe.sendStatements(db.Statement.Context, query); err != nil {
				db.Error = err
			}
		}
	case deferringPipeline:
		if query := buildQuery(db); query != nil {
			query.Query(func(rows pgx.Rows) error {
				gorm.Scan(batchRows{rows}, db, 0)
				if errors.Is(db.Error, gorm.ErrRecordNotFound) {
					return errDeferredRowMissing
				}
				return db.Error
			})
			db.Error = pipe.queueStatement(query)
		}
	default:
		callbacks.Query(db)
	}
}

// buildQuery returns nil when db has an error, or is only built as a subquery.
func buildQuery(db *gorm.DB) *pgx.QueuedQuery {
	if db.Error == nil {
		callbacks.BuildQuerySQL(db)
	}
	if db.Error != nil || db.DryRun {
		return nil
	}
	return &pgx.QueuedQuery{SQL: db.Statement.SQL.String(), Arguments: db.Statement.Vars}
}

// batchRows adapts the rows of a batch to gorm.Rows.
type batchRows struct {
	pgx.Rows
}

func (r batchRows) Columns() ([]string, error) {
	if err := r.Err(); err != nil { // The rows of a failed query have no description.
		return nil, err
	}
	names := make([]string, len(r.FieldDescriptions()))
	for index, field := range r.FieldDescriptions() {
		names[index] = field.Name
	}
	return names, nil
}

// ColumnTypes is optional: GORM uses it only to choose the value types of a map destination.
func (batchRows) ColumnTypes() ([]*sql.ColumnType, error) {
	return nil, errors.ErrUnsupported
}

func (r batchRows) Close() error {
	r.Rows.Close()
	return r.Err()
}
