//go:build faults

package faults

import (
	"io"
	"mime/multipart"
	"net/http"
	"slices"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"belfry/server/internal/api"
	"belfry/server/internal/media/mediatest"
	"belfry/server/internal/realtime/realtimetest"
	"belfry/server/internal/testutil"
)

// Publications and account deletions write to this table after all their other changes, so its
// lock holds them just before their commit.
const lastWrittenTable = "audit_entries"

// killAtLock kills the server once it waits for lock, releases the lock and starts the server again.
func (d deployment) killAtLock(lock *gorm.DB) {
	d.t.Helper()
	d.WaitForBlockedQueries(1)
	d.server.stop(syscall.SIGKILL)
	require.NoError(d.t, lock.Rollback().Error)
	d.server.start()
}

// startIncompleteUpload sends content without the end of the form, and waits until it is being stored.
func (d deployment) startIncompleteUpload(client *testutil.Client, content []byte) {
	d.t.Helper()
	reader, writer := io.Pipe()
	form := multipart.NewWriter(writer)
	d.startUnansweredRequest(client, http.MethodPost, "/media", form.FormDataContentType(), reader)
	d.t.Cleanup(func() { assert.NoError(d.t, writer.Close()) })
	part, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(d.t, err)
	_, err = part.Write(content)
	require.NoError(d.t, err)
	testutil.WaitUntil(d.t, func() bool { return len(d.listMediaFiles("upload")) == 1 })
}

func TestKill_DuringAnUploadKeepsEarlierFilesAndAcceptsTheRetry(t *testing.T) {
	d := startDeployment(t)
	earlierPost := d.createPostWithPicture()
	uploader, picture := withIdempotencyKey(d.resident), slices.Concat(mediatest.JPEG(t, 60, 40), make([]byte, 1<<20))
	d.startIncompleteUpload(uploader, picture)

	d.server.stop(syscall.SIGKILL)
	d.server.start()

	d.requirePostIntact(earlierPost)
	retried := testutil.Decode[api.Media](uploader.Upload("/media", "photo.jpg", picture))
	d.anonymous.Get(retried.URL).RequireStatus(http.StatusOK)
	assert.Len(t, d.listMediaFiles("image.jpg"), 2)
}

func TestKill_AfterAVideoUploadStillTranscodesIt(t *testing.T) {
	d := startDeployment(t)
	video := testutil.Decode[api.Media](d.resident.Upload("/media", "video.mp4", mediatest.Video(t, 60)))

	d.server.stop(syscall.SIGKILL)
	d.server.start()

	d.waitForStatus(video.URL, http.StatusOK)
}

func TestKill_DuringAPublicationLeavesItToTheRetry(t *testing.T) {
	d := startDeployment(t)
	phone, editor := d.registerDevice(), withIdempotencyKey(d.editor)
	lock := d.LockTable(lastWrittenTable)
	d.startUnansweredPost(editor, "/news", buildNews())

	d.killAtLock(lock)

	require.Empty(t, d.listNews())
	require.Empty(t, phone.listNotifications())
	d.requirePublishedOnce(testutil.Decode[api.NewsItem](editor.Post("/news", buildNews())), phone)
}

func TestKill_DuringAScheduledPublicationPublishesOnceAfterTheRestart(t *testing.T) {
	d := startDeployment(t)
	phone := d.registerDevice()
	lock := d.LockTable(lastWrittenTable)
	item := d.scheduleNews(0)

	d.killAtLock(lock)

	d.requirePublishedOnce(item, phone)
}

func TestKill_DuringAPushDeliversOneNotificationToEachDevice(t *testing.T) {
	d := startDeployment(t)
	connectedPhone, offlinePhone, editor := d.registerDevice(), d.registerDevice(), withIdempotencyKey(d.editor)
	socket := realtimetest.Connect(t, d.URL, connectedPhone.auth)
	commitLock := d.LockTable(lastWrittenTable)
	d.startUnansweredPost(editor, "/news", buildNews())
	d.WaitForBlockedQueries(1)
	// Granted at the commit, this lock lets the server emit the push but not record that it did.
	emissionLock := d.DB.Begin()
	lockResult := make(chan error, 1)
	go func() { lockResult <- emissionLock.Exec("LOCK TABLE notifications IN SHARE MODE").Error }()
	d.WaitForBlockedQueries(2)
	require.NoError(t, commitLock.Rollback().Error)
	require.NoError(t, <-lockResult)
	emitted := realtimetest.ReadPayload[api.Notification](socket, "notification:new")

	d.killAtLock(emissionLock)

	d.requirePublishedOnce(testutil.Decode[api.NewsItem](editor.Post("/news", buildNews())), offlinePhone)
	assert.Equal(t, []api.Notification{emitted}, connectedPhone.listNotifications())
}

func TestKill_DuringAnAccountDeletionDeletesNothing(t *testing.T) {
	d := startDeployment(t)
	post := d.createPostWithPicture()
	lock := d.LockTable(lastWrittenTable)
	d.startUnansweredRequest(d.resident, http.MethodDelete, "/me", "", nil)

	d.killAtLock(lock)

	d.requirePostIntact(post)
	d.resident.Delete("/me").RequireStatus(http.StatusNoContent)
	d.anonymous.Get(testutil.BuildPostPath(post)).RequireError(http.StatusNotFound, "not_found")
}

func TestKill_AfterAnAccountDeletionStillRemovesTheFiles(t *testing.T) {
	d := startDeployment(t)
	post := d.createPostWithPicture()
	d.resident.Delete("/me").RequireStatus(http.StatusNoContent)

	d.server.stop(syscall.SIGKILL)
	d.server.start()

	d.anonymous.Get(post.Media.URL).RequireStatus(http.StatusNotFound)
	testutil.WaitUntil(t, func() bool { return len(d.listMediaFiles("*")) == 0 })
}
