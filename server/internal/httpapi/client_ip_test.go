package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/config"
	"belfry/server/internal/testutil"
)

// The addresses below are reserved for documentation, and appear only in a header.

func trustLoopbackProxy(settings *config.Config) {
	settings.TrustedProxies = []string{"127.0.0.1"}
}

// isRateLimited uses an invalid address, which counts towards the limit but sends no mail.
func isRateLimited(server *testutil.Server, forwardedFor string) bool {
	client := server.Anonymous().WithHeader("X-Forwarded-For", forwardedFor)
	return client.Post("/auth/request-code", api.CodeRequest{Email: "invalid"}).Status == http.StatusTooManyRequests
}

func exhaustLimit(t *testing.T, server *testutil.Server, forwardedFor string) {
	t.Helper()
	for range 300 {
		require.False(t, isRateLimited(server, forwardedFor))
	}
	testutil.WaitUntil(t, func() bool { return isRateLimited(server, forwardedFor) })
}

// isLimitShared asks twice, because an exhausted limit regains one request every few seconds.
func isLimitShared(server *testutil.Server, forwardedFor string) bool {
	first, second := isRateLimited(server, forwardedFor), isRateLimited(server, forwardedFor)
	return first || second
}

func TestIPLimit_IgnoresForwardedAddressWithoutTrustedProxy(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	exhaustLimit(t, server, "192.0.2.1")

	require.True(t, isLimitShared(server, "192.0.2.2"))
}

func TestIPLimit_CountsLastEntryFromTrustedProxy(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t, trustLoopbackProxy)
	exhaustLimit(t, server, "192.0.2.1")

	require.True(t, isLimitShared(server, "192.0.2.2, 192.0.2.1"))
	require.False(t, isLimitShared(server, "192.0.2.1, 192.0.2.2"))
}

func TestIPLimit_CountsIPv6Network(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t, trustLoopbackProxy)
	exhaustLimit(t, server, "2001:db8::1")

	require.True(t, isLimitShared(server, "2001:db8::2"))
}

func TestIPLimit_HoldsAcrossInstances(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	otherInstance := server.StartInstance()
	exhaustLimit(t, server, "")

	require.True(t, isLimitShared(otherInstance, ""))
}
