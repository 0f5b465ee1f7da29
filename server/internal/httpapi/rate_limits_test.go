package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

// Each request is invalid, so it counts towards its limit and stores nothing.
func TestRateLimit_AllowsItsCountAndThenRefusesWithRetryAfter(t *testing.T) {
	t.Parallel()
	limits := map[string]struct {
		expectedCount int
		send          func(*testutil.Client) *testutil.Response
	}{
		"sign-in attempts": {1000, func(client *testutil.Client) *testutil.Response {
			return client.Post("/auth/verify", map[string]any{"email": "invalid", "code": "123456"})
		}},
		"device registrations": {10_000, func(client *testutil.Client) *testutil.Response {
			input := map[string]any{"pushToken": "token", "platform": "ios", "topics": []string{}, "villageId": "unknown"}
			return client.WithHeader("Device-Secret", strings.Repeat("s", 64)).Put("/devices/"+uuid.NewString(), input)
		}},
		"post edits": {120, func(client *testutil.Client) *testutil.Response {
			return client.Patch("/posts/"+uuid.NewString(), api.PostUpdate{Text: "Ladder"})
		}},
		"uploads of an editor": {300, func(client *testutil.Client) *testutil.Response {
			return client.Upload("/attachments", "plan.pdf", []byte("not a PDF"))
		}},
	}
	for name, limit := range limits {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			editor := testutil.NewServer(t).SignIn(account.RoleEditor)

			allowedCount := 0
			response := limit.send(editor)
			for ; response.Status != http.StatusTooManyRequests; response = limit.send(editor) {
				allowedCount++
				require.Less(t, allowedCount, 2*limit.expectedCount)
			}

			require.GreaterOrEqual(t, allowedCount, limit.expectedCount)
			response.RequireError(http.StatusTooManyRequests, "rate_limited")
			require.NotEmpty(t, response.Header.Get("Retry-After"))
		})
	}
}
