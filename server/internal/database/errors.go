package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"porukam/server/internal/apperror"
)

const (
	uniqueViolationCode       = "23505"
	tooManyConnectionsCode    = "53300"
	operatorInterventionClass = "57"
)

// IsUniqueViolation reports whether err violates the named unique constraint or index.
func IsUniqueViolation(err error, constraint string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == uniqueViolationCode && pgError.ConstraintName == constraint
}

// IsUnavailable reports whether err means that the database is down, restarting, out of connections or too slow.
func IsUnavailable(err error) bool {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(pgError.Code, operatorInterventionClass) || pgError.Code == tooManyConnectionsCode
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.DeadlineExceeded)
}

// MapNotFound turns GORM's missing-row error into a not-found error for resource. Other errors pass through.
func MapNotFound(err error, resource string) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NewNotFound(resource)
	}
	return err
}
