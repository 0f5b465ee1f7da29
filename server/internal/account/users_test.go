package account_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func getUserPath(client *testutil.Client, resource string) string {
	return "/manage/users/" + client.User.ID.String() + "/" + resource
}

func blockUser(editor, resident *testutil.Client) *testutil.Response {
	return editor.Put(getUserPath(resident, "block"), api.BlockInput{Reason: "Repeated spam"})
}

func listUserIDs(editor *testutil.Client, query string) []uuid.UUID {
	var ids []uuid.UUID
	for cursor := new(""); cursor != nil; {
		page := testutil.Decode[api.UserPage](editor.Get("/manage/users?" + query + "&cursor=" + *cursor))
		for _, user := range page.Items {
			ids = append(ids, user.ID)
		}
		cursor = page.NextCursor
	}
	return ids
}

func TestListUsers_PagesThroughUsersCreatedAtTheSameTime(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	editor := server.SignIn(account.RoleEditor)
	expected := []uuid.UUID{editor.User.ID}
	for range 44 {
		expected = append(expected, server.SignIn(account.RoleResident).User.ID)
	}

	require.ElementsMatch(t, expected, listUserIDs(editor, ""))
}

func TestListUsers_SelectsBySearchAndFilter(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	editor := server.SignIn(account.RoleEditor)
	resident := server.SignIn(account.RoleResident, testutil.Named("Jürgen Möller"))
	blocked := server.SignIn(account.RoleResident, testutil.Blocked, testutil.Named("100% honest"))

	for query, expected := range map[string]*testutil.Client{
		"q=MOLLER": resident,
		"q=" + url.QueryEscape(resident.User.Email): resident,
		"q=%25":          blocked,
		"filter=blocked": blocked,
		"filter=staff":   editor,
	} {
		require.Equal(t, []uuid.UUID{expected.User.ID}, listUserIDs(editor, query), query)
	}
}

func TestBlockUser_AppliesToNextRequest(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.SignIn(account.RoleResident)

	blockUser(server.SignIn(account.RoleEditor), resident).RequireStatus(http.StatusOK)

	resident.Post("/posts", api.PostInput{}).RequireError(http.StatusForbidden, "blocked")
}

func TestBlockUser_ShowsReasonToResident(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.SignIn(account.RoleResident)

	blockUser(server.SignIn(account.RoleEditor), resident)

	require.Equal(t, new("Repeated spam"), testutil.Decode[api.User](resident.Get("/me")).BlockReason)
}

func TestBlockUser_RequiresReason(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	path := getUserPath(server.SignIn(account.RoleResident), "block")

	server.SignIn(account.RoleEditor).Put(path, api.BlockInput{Reason: "  "}).RequireFieldError("reason")
}

func TestBlockUser_RefusesStaff(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	blockUser(server.SignIn(account.RoleEditor), server.SignIn(account.RoleMaintainer)).
		RequireError(http.StatusConflict, "staff_not_blockable")
}

func TestUnblockUser_ClearsBlockAndReason(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.SignIn(account.RoleResident, testutil.Blocked)

	server.SignIn(account.RoleEditor).Delete(getUserPath(resident, "block")).RequireStatus(http.StatusOK)

	actual := testutil.Decode[api.User](resident.Get("/me"))
	require.False(t, actual.Blocked)
	require.Nil(t, actual.BlockReason)
}
