//go:build faults

package faults

import (
	"net/http"
	"syscall"
	"testing"
	"time"

	"belfry/server/internal/api"
	"belfry/server/internal/media/mediatest"
	"belfry/server/internal/testutil"
)

// The signals of PostgreSQL's shutdown modes. An immediate shutdown amounts to a crash.
const (
	fastShutdown      = syscall.SIGINT
	immediateShutdown = syscall.SIGQUIT
)

func (d deployment) restartPostgres() {
	d.t.Helper()
	d.postgres.start()
	d.waitForStatus("/news", http.StatusOK)
}

func requireUnavailable(response *testutil.Response) {
	response.RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestPostgres_OutageIsAnsweredWithUnavailable(t *testing.T) {
	d := startDeployment(t)
	post := d.createPostWithPicture()

	d.postgres.stop(fastShutdown)

	for _, path := range []string{"/news", "/posts", "/directory", "/me", post.Media.URL} {
		requireUnavailable(d.resident.Get(path))
	}
	requireUnavailable(d.editor.Post("/news", buildNews()))
	requireUnavailable(d.resident.Upload("/media", "photo.jpg", mediatest.JPEG(t, 60, 40)))
	requireUnavailable(d.requestCode(email))
}

func TestPostgres_CrashLosesNeitherAPostNorASession(t *testing.T) {
	d := startDeployment(t)
	post := d.createPostWithPicture()

	d.postgres.stop(immediateShutdown)
	d.restartPostgres()

	d.requirePostIntact(post)
	d.resident.Get("/me").RequireStatus(http.StatusOK)
}

func TestPostgres_CrashDuringAPublicationLeavesItToTheRetry(t *testing.T) {
	d := startDeployment(t)
	phone, editor := d.registerDevice(), withIdempotencyKey(d.editor)
	d.LockTable(lastWrittenTable)
	publication := testutil.SendInBackground(func() *testutil.Response { return editor.Post("/news", buildNews()) })
	d.WaitForBlockedQueries(1)

	d.postgres.stop(immediateShutdown)

	requireUnavailable(<-publication)
	d.restartPostgres()
	d.requirePublishedOnce(testutil.Decode[api.NewsItem](editor.Post("/news", buildNews())), phone)
}

func TestPostgres_NewsThatFallsDueDuringAnOutageIsPublishedOnce(t *testing.T) {
	d := startDeployment(t)
	phone := d.registerDevice()
	item := d.scheduleNews(2 * time.Second)

	d.postgres.stop(fastShutdown)
	testutil.WaitUntil(t, func() bool { return time.Now().After(*item.PublishAt) })
	d.restartPostgres()

	d.requirePublishedOnce(item, phone)
}
