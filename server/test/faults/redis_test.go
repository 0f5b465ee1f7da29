//go:build faults

package faults

import (
	"net/http"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/realtime/realtimetest"
	"belfry/server/internal/testutil"
)

func TestRedis_OutageStopsNoFeature(t *testing.T) {
	t.Parallel()
	faults := map[string]func(deployment){
		"killed": func(d deployment) { d.redis.stop(syscall.SIGKILL) },
		"frozen": func(d deployment) { d.redis.sendSignal(syscall.SIGSTOP) },
	}
	for name, injectFault := range faults {
		t.Run(name, func(t *testing.T) {
			d := startDeployment(t)
			socket := realtimetest.SubscribeToBoard(t, d.URL, realtimetest.Auth{})

			injectFault(d)

			post := d.createPostWithPicture()
			d.requirePostIntact(post)
			require.Equal(t, post, realtimetest.ReadPayload[api.Post](socket, "post:new"))
			d.requestCode(email).RequireStatus(http.StatusNoContent)
			d.requireSignIn(email)
			phone := d.registerDevice()
			d.requirePublishedOnce(d.scheduleNews(0), phone)
		})
	}
}

func TestRedis_RestartRestoresJobsEventsAndRateLimits(t *testing.T) {
	d := startDeployment(t)
	phone := d.registerDevice()

	d.redis.stop(syscall.SIGKILL)
	d.redis.start()

	channel := d.Config.RedisNamespace + ":realtime"
	testutil.WaitUntil(t, func() bool { return d.redis.client.PubSubNumSub(t.Context(), channel).Val()[channel] == 1 })
	testutil.WaitUntil(t, func() bool {
		return d.resident.FlagPost(api.Post{ID: uuid.New()}).Status == http.StatusTooManyRequests
	})
	d.requirePublishedOnce(d.scheduleNews(0), phone)
}

func TestRedis_FlushDuringAJobNeitherLosesNorRepeatsWork(t *testing.T) {
	d := startDeployment(t)
	phone := d.registerDevice()
	lock := d.LockTable(lastWrittenTable)
	item := d.scheduleNews(0)
	d.WaitForBlockedQueries(1)
	d.requestCode(email).RequireStatus(http.StatusNoContent)

	require.NoError(t, d.redis.client.FlushAll(t.Context()).Err())
	require.NoError(t, lock.Rollback().Error)

	d.requirePublishedOnce(item, phone)
	d.requireSignIn(email)
}

func TestRedis_OutageDoesNotPreventARestartOfTheServer(t *testing.T) {
	d := startDeployment(t)
	phone := d.registerDevice()
	item := d.scheduleNews(time.Second)
	d.redis.stop(syscall.SIGKILL)

	require.Zero(t, d.server.stop(syscall.SIGTERM))
	d.server.start()

	d.requirePublishedOnce(item, phone)
}
