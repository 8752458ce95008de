// Package database opens PostgreSQL and scopes transactions.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout     = 5 * time.Second
	slowQueryThreshold = 500 * time.Millisecond
)

// DB is a connection pool.
type DB struct {
	// Pool serves the libraries that need database/sql.
	Pool   *sql.DB
	gorm   *gorm.DB
	config *pgx.ConnConfig
}

// Open connects to the database at url with at most poolSize connections.
func Open(ctx context.Context, url string, poolSize int) (*DB, error) {
	config, err := ParseURL(url)
	if err != nil {
		return nil, err
	}
	// Compiling a query takes longer than any query of this service runs.
	config.RuntimeParams["jit"] = "off"

	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(registerUUIDEncoding))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	if err := pool.PingContext(ctx); err != nil {
		pool.Close()
		return nil, DescribeConnectError(config, err)
	}

	gormDB, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		Logger: slowQueryLogger{logger.NewSlogLogger(slog.Default(), logger.Config{
			LogLevel:      logger.Warn,
			SlowThreshold: slowQueryThreshold,
		})},
	})
	if err == nil {
		err = gormDB.Callback().Query().Replace("gorm:query", runQuery)
	}
	if err != nil {
		pool.Close()
		return nil, err
	}
	return &DB{Pool: pool, gorm: gormDB, config: config}, nil
}

// ParseURL parses the value of DATABASE_URL. Its error never repeats the password.
func ParseURL(url string) (*pgx.ConnConfig, error) {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, errors.New("DATABASE_URL is not a PostgreSQL address; use postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	config.ConnectTimeout = connectTimeout
	return config, nil
}

// DescribeConnectError turns a connection failure into one line that says what to do.
func DescribeConnectError(config *pgx.ConnConfig, err error) error {
	lines := strings.Split(err.Error(), "\n")
	cause := strings.TrimSpace(lines[len(lines)-1])
	return fmt.Errorf("cannot connect to PostgreSQL at %s:%d; start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE (%s)",
		config.Host, config.Port, cause)
}

// Close closes the pool.
func (db *DB) Close() error {
	return db.Pool.Close()
}

// Connect opens a connection outside the pool, for LISTEN.
func (db *DB) Connect(ctx context.Context) (*pgx.Conn, error) {
	return pgx.ConnectConfig(ctx, db.config)
}

// NewArray wraps values as one array parameter, as in "id = ANY(?)". GORM would expand a plain slice
// into one parameter per element, which makes a new prepared statement for every length.
func NewArray[T any](values []T) pgtype.Array[T] {
	dimension := pgtype.ArrayDimension{Length: int32(len(values)), LowerBound: 1}
	return pgtype.Array[T]{Elements: values, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}

// slowQueryLogger logs slow statements without their values. Callers report failed statements.
type slowQueryLogger struct {
	logger.Interface
}

func (l slowQueryLogger) Trace(ctx context.Context, begin time.Time, describe func() (string, int64), _ error) {
	// GORM's logger formats every statement before it compares the duration.
	if time.Since(begin) > slowQueryThreshold {
		l.Interface.Trace(ctx, begin, describe, nil)
	}
}

func (slowQueryLogger) ParamsFilter(_ context.Context, sql string, _ ...any) (string, []any) {
	return sql, nil
}

func init() {
	// Scan records its statement with a logger of its own, which has a separate filter.
	logger.RecorderParamsFilter = slowQueryLogger{}.ParamsFilter
}
