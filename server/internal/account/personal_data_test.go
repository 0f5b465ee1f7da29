package account_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

type failingDeleter struct{}

func (failingDeleter) DeleteUserData(*gorm.DB, uuid.UUID) (func(), error) {
	return nil, errors.New("injected failure")
}

func deleteAccount(client *testutil.Client) {
	client.Delete("/me").RequireStatus(http.StatusNoContent)
}

// findTablesContaining returns the tables in which any row contains text.
func findTablesContaining(t *testing.T, server *testutil.Server, text string) []string {
	t.Helper()
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	var matches []string
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, server.DB.Table(table).Where("strpos("+table+"::text, ?) > 0", text).Count(&rowCount).Error)
		if rowCount > 0 {
			matches = append(matches, table)
		}
	}
	return matches
}

func TestExportMe_HoldsAccountAndLogEntries(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.SignIn(account.RoleResident, testutil.Named("Anna Berg"))
	blockUser(server.SignIn(account.RoleEditor), resident)

	actual := testutil.Decode[api.AccountExport](resident.Get("/me/export"))

	require.Subset(t, actual["account"], map[string]any{"email": resident.User.Email, "blockReason": "Repeated spam"})
	require.Equal(t, []any{map[string]any{
		"action": "user_blocked", "doneByMe": false, "subject": "Anna Berg", "detail": "Repeated spam", "at": "2027-03-10T11:00:00Z",
	}}, actual["townHallLog"])
}

func TestExportMe_NamesNoOtherPerson(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	editor := server.SignIn(account.RoleEditor)
	blockUser(editor, server.SignIn(account.RoleResident, testutil.Named("Anna Berg")))

	actual := string(editor.Get("/me/export").RequireStatus(http.StatusOK).Body)

	require.NotContains(t, actual, "Anna Berg")
}

func TestDeleteMe_EndsEverySession(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.SignIn(account.RoleResident)
	otherSession := signInByMail(t, server, resident.User.Email)

	deleteAccount(resident)

	getMe(server, otherSession.AccessToken).RequireStatus(http.StatusUnauthorized)
	refresh(server, otherSession.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestDeleteMe_LeavesNoIdentifyingValueInAnyTable(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.SignIn(account.RoleResident, testutil.Named("Anna Berg"))
	blockUser(server.SignIn(account.RoleEditor), resident)
	receiveCode(t, server, resident.User.Email)
	require.ElementsMatch(t, []string{"users", "code_requests"}, findTablesContaining(t, server, resident.User.Email))

	deleteAccount(resident)

	for _, value := range []string{resident.User.Email, resident.User.ID.String(), "Anna Berg", "Repeated spam"} {
		require.Empty(t, findTablesContaining(t, server, value), value)
	}
}

func TestDeleteMe_ChangesNothingWhenAFeatureFails(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.SignIn(account.RoleResident)
	personalData := *server.App.Handlers.PersonalData
	personalData.Deleters = []account.Deleter{failingDeleter{}}

	require.Error(t, personalData.Delete(t.Context(), resident.User.ID))

	resident.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeleteMe_RefusesLastMaintainer(t *testing.T) {
	t.Parallel()

	testutil.NewServer(t).SignIn(account.RoleMaintainer).Delete("/me").RequireError(http.StatusConflict, "last_maintainer")
}

func TestDeleteMe_KeepsNoHashOfUnblockedUser(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	deleteAccount(server.SignIn(account.RoleResident))

	require.Zero(t, server.CountRows("blocked_addresses"))
}

func TestDeleteMe_DoesNotLiftBlock(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.SignIn(account.RoleResident, testutil.Blocked)

	deleteAccount(resident)

	require.True(t, signInByMail(t, server, resident.User.Email).User.Blocked)
}

func TestDeleteMe_ForgetsBlockAfterOneYear(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	deleteAccount(server.SignIn(account.RoleResident, testutil.Blocked))

	server.Clock.Set(server.Clock.Now().AddDate(1, 0, 0))
	server.RunJobs()

	require.Zero(t, server.CountRows("blocked_addresses"))
}
