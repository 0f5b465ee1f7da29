package testutil

import (
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/database"
)

// OpenRedis returns a client that is closed when the test ends.
func OpenRedis(t testing.TB) *redis.Client {
	t.Helper()
	client, err := database.OpenRedis(getRedisURL())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, client.Close()) })
	return client
}

// WaitForSubscribers returns once expectedCount instances listen to a Redis channel. An instance
// misses what is published earlier.
func WaitForSubscribers(t testing.TB, channel string, expectedCount int64) {
	t.Helper()
	client := OpenRedis(t)
	WaitUntil(t, func() bool { return client.PubSubNumSub(t.Context(), channel).Val()[channel] == expectedCount })
}
