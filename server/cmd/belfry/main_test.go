package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/testutil"
)

func runWithDatabase(t *testing.T, databaseURL string, arguments ...string) error {
	t.Helper()
	return runCommand(t.Context(), arguments, map[string]string{"DATABASE_URL": databaseURL})
}

func TestGrantRole_CreatesAccount(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	require.NoError(t, runWithDatabase(t, server.Config.Database.URL, "grant-role", " Eva@Example.org", "maintainer"))

	var actual account.User
	require.NoError(t, server.DB.Take(&actual, "email = ?", "eva@example.org").Error)
	require.Equal(t, account.RoleMaintainer, actual.Role)
}

func TestGrantRole_RefusesUnknownRole(t *testing.T) {
	t.Parallel()

	err := runWithDatabase(t, testutil.NewDatabase(t), "grant-role", "eva@example.org", "mayor")

	require.EqualError(t, err, `role must be resident, editor or maintainer, got "mayor"`)
}

func TestGrantRole_KeepsLastMaintainer(t *testing.T) {
	t.Parallel()
	databaseURL := testutil.NewDatabase(t)
	require.NoError(t, runWithDatabase(t, databaseURL, "grant-role", "eva@example.org", "maintainer"))

	err := runWithDatabase(t, databaseURL, "grant-role", "eva@example.org", "editor")

	require.ErrorContains(t, err, "eva@example.org is the only maintainer")
}

func TestGrantRole_RequiresMigrate(t *testing.T) {
	t.Parallel()
	databaseURL := testutil.NewEmptyDatabase(t)
	require.ErrorContains(t, runWithDatabase(t, databaseURL, "grant-role", "eva@example.org", "editor"), "belfry migrate")

	require.NoError(t, runWithDatabase(t, databaseURL, "migrate"))

	require.NoError(t, runWithDatabase(t, databaseURL, "grant-role", "eva@example.org", "editor"))
}

func TestRunCommand_RefusesUnknownCommand(t *testing.T) {
	t.Parallel()

	require.ErrorIs(t, runCommand(t.Context(), []string{"start"}, nil), errUsage)
}
