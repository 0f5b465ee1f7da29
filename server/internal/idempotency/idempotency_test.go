package idempotency_test

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"belfry/server/internal/account"
	"belfry/server/internal/idempotency"
	"belfry/server/internal/testutil"
)

func buildKey(server *testutil.Server, value string) idempotency.Key {
	return idempotency.Key{UserID: server.SignIn(account.RoleResident).User.ID, Operation: "createPost", Value: value}
}

func claimIsNew(t *testing.T, db *gorm.DB, key idempotency.Key) bool {
	t.Helper()
	_, isNew, err := idempotency.Claim(db, key)
	require.NoError(t, err)
	return isNew
}

func TestClaim_ReturnsFirstIDToRetry(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	key := buildKey(server, "key")
	expected, _, err := idempotency.Claim(server.DB, key)
	require.NoError(t, err)

	actual, _, err := idempotency.Claim(server.DB, key)

	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func TestClaim_IsNewForOneOfManyParallelCalls(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	key := buildKey(server, "key")
	var newCount atomic.Int32
	var calls errgroup.Group

	for range 10 {
		calls.Go(func() error {
			return server.DB.Transaction(func(tx *gorm.DB) error {
				_, isNew, err := idempotency.Claim(tx, key)
				if isNew {
					newCount.Add(1)
				}
				return err
			})
		})
	}

	require.NoError(t, calls.Wait())
	require.Equal(t, int32(1), newCount.Load())
}

func TestClaim_IsNewAfterRollback(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	key := buildKey(server, "key")
	tx := server.DB.Begin()
	claimIsNew(t, tx, key)
	require.NoError(t, tx.Rollback().Error)

	require.True(t, claimIsNew(t, server.DB, key))
}

func TestClaim_SeparatesUsers(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	claimIsNew(t, server.DB, buildKey(server, "key"))

	require.True(t, claimIsNew(t, server.DB, buildKey(server, "key")))
}

func TestClaim_IsAlwaysNewWithoutValue(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	key := buildKey(server, "")
	claimIsNew(t, server.DB, key)

	require.True(t, claimIsNew(t, server.DB, key))
}

func TestKeys_ExpireAfterOneWeek(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	claimIsNew(t, server.DB, buildKey(server, "key"))

	server.Clock.Advance(7*24*time.Hour + time.Second)
	server.RunJobs()

	require.Zero(t, server.CountRows("idempotency_keys"))
}
