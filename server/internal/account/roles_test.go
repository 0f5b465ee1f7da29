package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func setRole(maintainer, subject *testutil.Client, role api.Role) *testutil.Response {
	return maintainer.Put(getUserPath(subject, "role"), api.RoleInput{Role: role})
}

func TestSetUserRole_AppliesToNextRequest(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	editor := server.SignIn(account.RoleEditor)
	editor.Get("/manage/users").RequireStatus(http.StatusOK)

	setRole(server.SignIn(account.RoleMaintainer), editor, api.RoleResident).RequireStatus(http.StatusOK)

	editor.Get("/manage/users").RequireError(http.StatusForbidden, "forbidden")
}

func TestSetUserRole_KeepsLastMaintainer(t *testing.T) {
	t.Parallel()
	maintainer := testutil.NewServer(t).SignIn(account.RoleMaintainer)

	setRole(maintainer, maintainer, api.RoleEditor).RequireError(http.StatusConflict, "last_maintainer")
}

func TestSetUserRole_KeepsOneMaintainerWhenAllResignInParallel(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	maintainers := make([]*testutil.Client, 4)
	for index := range maintainers {
		maintainers[index] = server.SignIn(account.RoleMaintainer)
	}

	actual := countInParallel(len(maintainers), func(index int) int {
		return setRole(maintainers[index], maintainers[index], api.RoleEditor).Status
	})

	require.Equal(t, map[int]int{http.StatusOK: 3, http.StatusConflict: 1}, actual)
}

func TestSetUserRole_RefusesBlockedUser(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	setRole(server.SignIn(account.RoleMaintainer), server.SignIn(account.RoleResident, testutil.Blocked), api.RoleEditor).
		RequireError(http.StatusConflict, "blocked_not_grantable")
}
