// Package database opens the PostgreSQL and Redis connections and applies migrations.
package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"

	"belfry/server/internal/clock"
)

const (
	connectTimeout     = 5 * time.Second
	maxIdleTime        = 5 * time.Minute
	slowQueryThreshold = time.Second
)

// Scan logs through this package-level filter instead of the configured logger, and parameters
// include e-mail addresses.
func init() {
	gormlogger.RecorderParamsFilter = func(_ context.Context, query string, _ ...any) (string, []any) {
		return query, nil
	}
}

// Open connects to PostgreSQL. Constraint violations surface as gorm.ErrDuplicatedKey and
// gorm.ErrForeignKeyViolated, and timestamps are scanned in UTC.
func Open(url string, maxConnections int, now clock.Clock, logger *slog.Logger) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(scanTimestampsInUTC))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		NowFunc:        now,
		TranslateError: true,
		Logger: gormlogger.NewSlogLogger(logger, gormlogger.Config{
			LogLevel:                  gormlogger.Warn,
			SlowThreshold:             slowQueryThreshold,
			ParameterizedQueries:      true,
			IgnoreRecordNotFoundError: true,
		}),
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	db.ClauseBuilders["LIMIT"] = buildLiteralLimit
	return db, nil
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	return pool.Close()
}

func scanTimestampsInUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
