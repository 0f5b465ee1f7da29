package testutil

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/clock"
	"belfry/server/internal/database"
	"belfry/server/migrations"
)

const defaultDatabaseURL = "postgres:///postgres"

var getTemplate = sync.OnceValues(func() (string, error) { return ensureTemplate(context.Background()) })

// NewDatabase returns the URL of a migrated database that is dropped when the test ends.
func NewDatabase(t testing.TB) string {
	t.Helper()
	template, err := getTemplate()
	require.NoError(t, err, "TEST_DATABASE_URL must name a PostgreSQL user that may create databases")
	return cloneDatabase(t, template)
}

// NewEmptyDatabase is NewDatabase without the migrations.
func NewEmptyDatabase(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, "template0")
}

func cloneDatabase(t testing.TB, template string) string {
	t.Helper()
	name := "belfry_test_" + strings.ToLower(rand.Text())
	require.NoError(t, executeAsAdministrator("CREATE DATABASE "+name+" TEMPLATE "+template))
	t.Cleanup(func() { require.NoError(t, executeAsAdministrator("DROP DATABASE "+name+" WITH (FORCE)")) })
	databaseURL, err := buildDatabaseURL(name)
	require.NoError(t, err)
	return databaseURL
}

// ensureTemplate returns the name of a database with the current migrations. The name holds their
// hash, so that test runs of different branches can share a PostgreSQL server.
func ensureTemplate(ctx context.Context) (name string, err error) {
	hash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name = "belfry_template_" + hash
	connection, err := pgx.Connect(ctx, getAdministratorURL())
	if err != nil {
		return "", err
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
		return "", err
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	return name, createTemplate(ctx, name)
}

// createTemplate migrates under another name, so that an interrupted run leaves no partial template.
func createTemplate(ctx context.Context, name string) error {
	partialName := name + "_partial"
	if err := executeAsAdministrator("DROP DATABASE IF EXISTS "+partialName, "CREATE DATABASE "+partialName); err != nil {
		return err
	}
	databaseURL, err := buildDatabaseURL(partialName)
	if err != nil {
		return err
	}
	db, err := database.Open(databaseURL, maxConnections, clock.System, slog.Default())
	if err != nil {
		return err
	}
	if err := errors.Join(database.Migrate(ctx, db), database.Close(db)); err != nil {
		return err
	}
	return executeAsAdministrator("ALTER DATABASE " + partialName + " RENAME TO " + name)
}

func hashMigrations() (string, error) {
	paths, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, path := range paths {
		content, err := migrations.Files.ReadFile(path)
		if err != nil {
			return "", err
		}
		hash.Write([]byte(path))
		hash.Write(content)
	}
	return fmt.Sprintf("%x", hash.Sum(nil)[:8]), nil
}

func executeAsAdministrator(statements ...string) (err error) {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, getAdministratorURL())
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()
	for _, statement := range statements {
		if _, err := connection.Exec(ctx, statement); err != nil {
			return fmt.Errorf("%s: %w", statement, err)
		}
	}
	return nil
}

func getAdministratorURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL)
}

func buildDatabaseURL(name string) (string, error) {
	parsed, err := url.Parse(getAdministratorURL())
	if err != nil {
		return "", fmt.Errorf("parse TEST_DATABASE_URL: %w", err)
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}
