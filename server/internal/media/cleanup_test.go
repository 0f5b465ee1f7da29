package media_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/media"
	"belfry/server/internal/media/mediatest"
)

func TestCleanUp_KeepsAnUnusedUploadForADay(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	mediatest.UploadImage(t, client)

	server.Clock.Advance(24*time.Hour - time.Second)
	server.RunJobs()

	assert.NotEmpty(t, listStoredFiles(t, server))
}

func TestCleanUp_RemovesAnUnusedUploadAfterADay(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	mediatest.UploadImage(t, client)

	server.Clock.Advance(24 * time.Hour)
	server.RunJobs()

	assertNothingIsStored(t, server)
}

func TestCleanUp_RemovesAnUploadThatACrashInterrupted(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	mediatest.UploadImage(t, client)
	require.NoError(t, server.DB.Exec("UPDATE media SET status = 'uploading'").Error)

	server.Clock.Advance(24 * time.Hour)
	server.RunJobs()

	assertNothingIsStored(t, server)
}

func TestCleanUp_KeepsAnAttachedFile(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	_, url := publishImage(t, server, client)

	server.Clock.Advance(48 * time.Hour)
	server.RunJobs()

	server.Anonymous().Get(url).RequireStatus(http.StatusOK)
}

func TestCleanUp_RemovesADeletedFile(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	file, _ := publishImage(t, server, client)

	require.NoError(t, media.Delete(server.DB, file.ID))
	server.RunJobs()

	assertNothingIsStored(t, server)
}

func TestCleanUp_RemovesTheUnusedUploadsOfADeletedAccount(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	mediatest.UploadImage(t, client)

	client.Delete("/me").RequireStatus(http.StatusNoContent)
	server.RunJobs()

	assertNothingIsStored(t, server)
}
