package database_test

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"belfry/server/internal/clock"
	"belfry/server/internal/database"
	"belfry/server/internal/testutil"
)

func openDatabase(t *testing.T, url string) *gorm.DB {
	t.Helper()
	db, err := database.Open(url, 2, clock.System, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

func TestMigrate_SerializesConcurrentRuns(t *testing.T) {
	t.Parallel()
	url := testutil.NewEmptyDatabase(t)
	first, second := openDatabase(t, url), openDatabase(t, url)
	var runs errgroup.Group

	runs.Go(func() error { return database.Migrate(t.Context(), first) })
	runs.Go(func() error { return database.Migrate(t.Context(), second) })

	require.NoError(t, runs.Wait())
	require.NoError(t, database.CheckMigrated(t.Context(), first))
}

func TestOpen_LogsNoQueryParameters(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	const query, email = "SELECT id FROM missing_table WHERE email = ?", "anna@example.org"

	require.Error(t, server.DB.Exec(query, email).Error)
	require.Error(t, server.DB.Raw(query, email).Scan(new(string)).Error)

	require.Contains(t, server.GetLog(), "missing_table")
	require.NotContains(t, server.GetLog(), email)
}

func TestIsUnavailable_HoldsForTerminatedConnection(t *testing.T) {
	t.Parallel()
	db := openDatabase(t, testutil.NewEmptyDatabase(t))

	require.True(t, database.IsUnavailable(db.Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error))
}

func TestIsUnavailable_DoesNotHoldForInvalidQuery(t *testing.T) {
	t.Parallel()
	db := openDatabase(t, testutil.NewEmptyDatabase(t))

	require.False(t, database.IsUnavailable(db.Exec("SELECT 1 / 0").Error))
}

func TestOpenRedis_OmitsPasswordFromError(t *testing.T) {
	t.Parallel()

	_, err := database.OpenRedis("redis://:top%secret@127.0.0.1")

	require.ErrorContains(t, err, "REDIS_URL")
	require.NotContains(t, err.Error(), "secret")
}
