package audit_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func blockUser(editor, resident *testutil.Client) {
	editor.Put("/manage/users/"+resident.User.ID.String()+"/block", api.BlockInput{Reason: "Spam"}).RequireStatus(http.StatusOK)
}

func listEntries(editor *testutil.Client) []api.AuditEntry {
	return testutil.Decode[api.AuditEntryPage](editor.Get("/manage/log")).Items
}

func TestLog_ListsWhoDidWhatNewestFirst(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	editor := server.SignIn(account.RoleEditor, testutil.Named("Eva Klein"))
	resident := server.SignIn(account.RoleResident, testutil.Named("Anna Berg"))

	blockUser(editor, resident)
	editor.Delete("/manage/users/" + resident.User.ID.String() + "/block")

	actual := listEntries(editor)
	require.Len(t, actual, 2)
	now := server.Clock.Now()
	require.Equal(t, []api.AuditEntry{
		{ID: actual[0].ID, Action: api.AuditActionUserUnblocked, ActorName: new("Eva Klein"), Subject: "Anna Berg", At: now},
		{ID: actual[1].ID, Action: api.AuditActionUserBlocked, ActorName: new("Eva Klein"), Subject: "Anna Berg", Detail: new("Spam"), At: now},
	}, actual)
}

func TestLog_RecordsRetriedActionOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	editor, resident := server.SignIn(account.RoleEditor), server.SignIn(account.RoleResident)

	blockUser(editor, resident)
	blockUser(editor, resident)

	require.Len(t, listEntries(editor), 1)
}

func TestLog_KeepsEntryWithoutNamesOfDeletedAccounts(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	editor, resident := server.SignIn(account.RoleEditor), server.SignIn(account.RoleResident)
	blockUser(editor, resident)

	editor.Delete("/me").RequireStatus(http.StatusNoContent)
	resident.Delete("/me").RequireStatus(http.StatusNoContent)

	actual := listEntries(server.SignIn(account.RoleEditor))[0]
	expected := api.AuditEntry{ID: actual.ID, Action: api.AuditActionUserBlocked, Subject: "Deleted account", At: server.Clock.Now()}
	require.Equal(t, expected, actual)
}
