package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

// sendAs builds the request before it blocks the caller or drops the token, so that such a caller
// also has resources to refer to.
func (f *fixture) sendAs(kind callerKind, role account.Role, operation contractOperation) *testutil.Response {
	f.signInCaller(role)
	request := operationTable[operation.OperationID].buildRequest(f)
	if kind == anonymousCaller {
		return operation.send(f.server.Anonymous().WithHeader("Device-Secret", deviceSecret), request)
	}
	if kind == blockedCaller {
		f.maintainer.Put("/manage/users/"+f.caller.User.ID.String()+"/block", api.BlockInput{Reason: "Spam"}).RequireStatus(http.StatusOK)
	}
	return operation.send(f.caller, request)
}

func TestOperationTable_HasRowForEveryOperation(t *testing.T) {
	t.Parallel()

	require.Equal(t, slices.Sorted(maps.Keys(listOperations())), slices.Sorted(maps.Keys(operationTable)))
}

func TestPermissions(t *testing.T) {
	t.Parallel()
	for name, caller := range map[string]struct {
		kind          callerKind
		role          account.Role
		refusalStatus int
	}{
		"anonymous":        {anonymousCaller, account.RoleResident, http.StatusUnauthorized},
		"blocked resident": {blockedCaller, account.RoleResident, http.StatusForbidden},
		"resident":         {residentCaller, account.RoleResident, http.StatusForbidden},
		"editor":           {editorCaller, account.RoleEditor, http.StatusForbidden},
		"maintainer":       {maintainerCaller, account.RoleMaintainer, http.StatusForbidden},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture, operations := newFixture(t), listOperations()
			for _, id := range slices.Sorted(maps.Keys(operationTable)) {
				actual := fixture.sendAs(caller.kind, caller.role, operations[id])

				if caller.kind >= operationTable[id].permitted {
					assert.Less(t, actual.Status, http.StatusMultipleChoices, "%s: %s", id, actual.Body)
				} else {
					assert.Equal(t, caller.refusalStatus, actual.Status, "%s: %s", id, actual.Body)
				}
			}
		})
	}
}

func TestAccessCheck_PrecedesContentCheck(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	server.Anonymous().Put("/news/invalid", object{}).RequireStatus(http.StatusUnauthorized)
	server.SignIn(account.RoleResident).Put("/news/invalid", object{}).RequireStatus(http.StatusForbidden)
	server.SignIn(account.RoleEditor).Put("/news/invalid", object{}).RequireStatus(http.StatusUnprocessableEntity)
}

func TestAccessCheck_RefusesInvalidTokenWhereTokenIsOptional(t *testing.T) {
	t.Parallel()

	testutil.NewServer(t).Anonymous().WithHeader("Authorization", "Bearer invalid").Get("/posts").RequireStatus(http.StatusUnauthorized)
}
