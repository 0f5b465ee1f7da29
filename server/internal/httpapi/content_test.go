package httpapi_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/testutil"
)

const jsonType = "application/json"

func TestContentCheck_ReportsEveryInvalidField(t *testing.T) {
	t.Parallel()
	body := map[string]any{"category": "gossip", "text": "", "location": map[string]any{"lat": 91, "lng": 0}}

	actual := testutil.NewServer(t).SignIn(account.RoleResident).Post("/posts", body).
		RequireError(http.StatusUnprocessableEntity, "validation_failed")

	require.Equal(t, &map[string]string{
		"category":     "This value is not valid.",
		"text":         "Please fill this in.",
		"mediaId":      "Please fill this in.",
		"location.lat": "The value must be at most 90.",
	}, actual.Fields)
}

func TestContentCheck_RefusesFieldInAnotherCase(t *testing.T) {
	t.Parallel()
	body := map[string]any{"displayName": "Anna", "DISPLAYNAME": strings.Repeat("a", 100)}

	testutil.NewServer(t).SignIn(account.RoleResident).Patch("/me", body).RequireStatus(http.StatusUnprocessableEntity)
}

func TestContentCheck_RefusesYearThatCannotBeEncoded(t *testing.T) {
	t.Parallel()
	body := map[string]any{"title": "Title", "body": "Body", "status": "published", "publishAt": "0000-01-01T00:00:00+01:00"}

	testutil.NewServer(t).SignIn(account.RoleEditor).Post("/news", body).RequireFieldError("publishAt")
}

func TestContentCheck_TreatsEmptyQueryValueAsAbsent(t *testing.T) {
	t.Parallel()

	testutil.NewServer(t).SignIn(account.RoleEditor).Get("/manage/users?filter=&cursor=").RequireStatus(http.StatusOK)
}

func TestContentCheck_RefusesCompressedBody(t *testing.T) {
	t.Parallel()
	var body bytes.Buffer
	writer := gzip.NewWriter(&body)
	_, err := writer.Write([]byte(`{"email":"anna@example.org"}`))
	require.NoError(t, err)
	require.NoError(t, writer.Close())

	testutil.NewServer(t).Anonymous().WithHeader("Content-Encoding", "gzip").
		Send(http.MethodPost, "/auth/request-code", jsonType, &body).RequireStatus(http.StatusUnprocessableEntity)
}

func TestContentCheck_LimitsBodyOfUnknownLength(t *testing.T) {
	t.Parallel()
	chunkedBody := io.MultiReader(strings.NewReader(strings.Repeat(" ", 257<<10)))

	testutil.NewServer(t).Anonymous().Send(http.MethodPost, "/auth/request-code", jsonType, chunkedBody).
		RequireError(http.StatusRequestEntityTooLarge, "too_large")
}
