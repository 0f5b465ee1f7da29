package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/config"
	"belfry/server/internal/testutil"
)

func TestRead_AnswersMatchingETagWithoutBody(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).Anonymous()
	etag := client.Get("/municipality").Header.Get("ETag")

	actual := client.WithHeader("If-None-Match", etag).Get("/municipality")

	require.Empty(t, actual.RequireStatus(http.StatusNotModified).Body)
}

func TestRead_IsCompressedOnRequest(t *testing.T) {
	t.Parallel()

	actual := testutil.NewServer(t).Anonymous().WithHeader("Accept-Encoding", "gzip").Get("/municipality")

	require.Equal(t, "gzip", actual.Header.Get("Content-Encoding"))
}

func TestRead_IsRevalidatedWhenPublic(t *testing.T) {
	t.Parallel()

	require.Equal(t, "no-cache", testutil.NewServer(t).Anonymous().Get("/municipality").Header.Get("Cache-Control"))
}

func TestRead_IsNotStoredWhenPersonal(t *testing.T) {
	t.Parallel()

	require.Equal(t, "no-store", testutil.NewServer(t).SignIn(account.RoleResident).Get("/me").Header.Get("Cache-Control"))
}

func TestError_FollowsAcceptLanguage(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).Anonymous().WithHeader("Accept-Language", "de-DE")

	actual := client.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")

	require.Equal(t, "Bitte melden Sie sich an, um fortzufahren.", actual.Message)
}

func TestError_CoversUnknownRoute(t *testing.T) {
	t.Parallel()

	testutil.NewServer(t).Anonymous().Get("/unknown").RequireError(http.StatusNotFound, "not_found")
}

func TestError_HidesInternalCause(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	require.NoError(t, server.DB.Exec("DROP TABLE audit_entries").Error)

	actual := server.SignIn(account.RoleEditor).Get("/manage/log").RequireError(http.StatusInternalServerError, "internal")

	require.Equal(t, api.Error{Code: "internal", Message: "Something went wrong on our side. Please try again in a moment."}, actual)
}

func TestRequestID_IsNotTakenFromClient(t *testing.T) {
	t.Parallel()

	actual := testutil.NewServer(t).Anonymous().WithHeader("X-Request-ID", "chosen").Get("/health")

	require.NoError(t, uuid.Validate(actual.Header.Get("X-Request-ID")))
}

func TestRequestLog_OmitsQuery(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	server.SignIn(account.RoleEditor).Get("/manage/users?q=anna@example.org").RequireStatus(http.StatusOK)

	require.Contains(t, server.GetLog(), "route=/manage/users")
	require.NotContains(t, server.GetLog(), "anna")
}

func TestCORS_AllowsOnlyConfiguredOrigin(t *testing.T) {
	t.Parallel()
	const allowedOrigin = "http://localhost:5173"
	server := testutil.NewServer(t, func(settings *config.Config) { settings.CORSOrigins = []string{allowedOrigin} })

	for origin, expected := range map[string]string{allowedOrigin: allowedOrigin, "https://example.org": ""} {
		actual := server.Anonymous().WithHeader("Origin", origin).Get("/me")

		require.Equal(t, expected, actual.Header.Get("Access-Control-Allow-Origin"))
	}
}
