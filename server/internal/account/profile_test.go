package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func TestUpdateMe_ChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).SignIn(account.RoleEditor)
	expected := testutil.Decode[api.User](client.Get("/me"))
	expected.ReceivesDigest = false

	client.Patch("/me", api.UserUpdate{ReceivesDigest: new(false)})

	require.Equal(t, expected, testutil.Decode[api.User](client.Get("/me")))
}

func TestUpdateMe_CollapsesWhiteSpaceInDisplayName(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).SignIn(account.RoleResident)

	actual := testutil.Decode[api.User](client.Patch("/me", api.UserUpdate{DisplayName: new("  Anna \n Berg ")}))

	require.Equal(t, "Anna Berg", *actual.DisplayName)
}

func TestUpdateMe_CountsCodePoints(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).SignIn(account.RoleResident)
	expected := strings.Repeat("🔔", 40)

	actual := testutil.Decode[api.User](client.Patch("/me", api.UserUpdate{DisplayName: &expected}))

	require.Equal(t, expected, *actual.DisplayName)
}

func TestUpdateMe_ExplainsInvalidDisplayName(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).SignIn(account.RoleResident)

	for name, expected := range map[string]string{
		"A\u00a0":               "Please enter at least 2 characters.",
		strings.Repeat("a", 41): "Please enter at most 40 characters.",
		"Anna\u202egreB":        "This contains characters that cannot be saved.",
		"Anna\x00":              "This contains characters that cannot be saved.",
	} {
		require.Equal(t, expected, client.Patch("/me", api.UserUpdate{DisplayName: &name}).RequireFieldError("displayName"))
	}
}

func TestUpdateMe_RefusesNewNameOfBlockedUser(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).SignIn(account.RoleResident, testutil.Blocked)

	client.Patch("/me", api.UserUpdate{DisplayName: new("Buy my tyres")}).RequireError(http.StatusForbidden, "blocked_rename")
}
