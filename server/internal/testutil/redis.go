package testutil

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

const (
	defaultRedisURL = "redis://127.0.0.1:6379/1"
	scanBatchSize   = 1000
)

func getRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), defaultRedisURL)
}

// newRedisNamespace returns a prefix that no other test uses, and deletes its keys afterwards.
func newRedisNamespace(t testing.TB) string {
	t.Helper()
	namespace := "belfry_test_" + rand.Text()
	t.Cleanup(func() { deleteRedisNamespace(t, namespace) })
	return namespace
}

// deleteRedisNamespace has the effect of a flush on the servers that use namespace.
func deleteRedisNamespace(t testing.TB, namespace string) {
	t.Helper()
	ctx := context.Background()
	options, err := redis.ParseURL(getRedisURL())
	require.NoError(t, err)
	client := redis.NewClient(options)
	defer func() { require.NoError(t, client.Close()) }()

	keys := client.Scan(ctx, 0, "*"+namespace+"*", scanBatchSize).Iterator()
	for key := range keys.Vals(ctx) {
		require.NoError(t, client.Del(ctx, key).Err())
	}
	require.NoError(t, keys.Err(), "TEST_REDIS_URL must name a running Redis server")
	require.NoError(t, client.SRem(ctx, "asynq:queues", namespace).Err())
}
