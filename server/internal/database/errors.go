package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE classes that describe the server's condition instead of a mistake in the query.
const (
	classConnectionException   = "08"
	classTransactionRollback   = "40"
	classInsufficientResources = "53"
	classOperatorIntervention  = "57"
)

// IsUnavailable reports whether err means that PostgreSQL is unreachable, restarting or
// overloaded, or has resolved a deadlock, so that the same request may succeed later.
func IsUnavailable(err error) bool {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(serverError.Code, classConnectionException) ||
			strings.HasPrefix(serverError.Code, classTransactionRollback) ||
			strings.HasPrefix(serverError.Code, classInsufficientResources) ||
			strings.HasPrefix(serverError.Code, classOperatorIntervention)
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}
