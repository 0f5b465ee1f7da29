package media_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/media"
	"belfry/server/internal/media/mediatest"
	"belfry/server/internal/testutil"
)

func removeSignature(url string) string {
	unsigned, _, _ := strings.Cut(url, "?")
	return unsigned
}

func publishImage(t *testing.T, server *testutil.Server, client *testutil.Client) (media.File, string) {
	t.Helper()
	uploaded := mediatest.UploadImage(t, client)
	file, err := media.Attach(server.DB, uploaded.ID, client.User.ID, media.TypeImage)
	require.NoError(t, err)
	require.NoError(t, media.SetPublic(server.DB, true, file.ID))
	return file, removeSignature(uploaded.URL)
}

func TestDownload_OfAPublicFileIsCachedForAYear(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	_, url := publishImage(t, server, client)

	actual := server.Anonymous().Get(url).RequireStatus(http.StatusOK)

	assert.Equal(t, "image/jpeg", actual.Header.Get("Content-Type"))
	assert.Contains(t, actual.Header.Get("Cache-Control"), "max-age=31536000")
}

func TestDownload_ServesAByteRange(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	attachment := mediatest.UploadPDF(client)

	actual := server.Anonymous().WithHeader("Range", "bytes=1-3").Get(attachment.URL).RequireStatus(http.StatusPartialContent)

	assert.Equal(t, "PDF", string(actual.Body))
	assert.Equal(t, "application/pdf", actual.Header.Get("Content-Type"))
}

func TestDownload_OfAnUnattachedFileNeedsItsOwnSignature(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	uploaded, other := mediatest.UploadImage(t, client), mediatest.UploadImage(t, client)

	for _, url := range []string{
		removeSignature(uploaded.URL),
		strings.Replace(other.URL, other.ID.String(), uploaded.ID.String(), 1),
		strings.Replace(uploaded.URL, "expires=1", "expires=2", 1),
	} {
		assert.Equal(t, http.StatusNotFound, server.Anonymous().Get(url).Status, url)
	}
}

func TestDownload_RefusesAnExpiredSignature(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	uploaded := mediatest.UploadImage(t, client)

	server.Clock.Advance(30 * time.Minute)

	server.Anonymous().Get(uploaded.URL).RequireStatus(http.StatusNotFound)
}

func TestDownload_StopsAtDeletion(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	file, url := publishImage(t, server, client)
	downloadContent(server, url)

	require.NoError(t, media.Delete(server.DB, file.ID))

	server.Anonymous().Get(url).RequireStatus(http.StatusNotFound)
}

func TestDownload_ServesOnlyKnownVariants(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	file, _ := publishImage(t, server, client)

	for _, suffix := range []string{"", "-upload", "-source", "-video.mp4", "-..%2fimage.jpg"} {
		assert.Equal(t, http.StatusNotFound, server.Anonymous().Get("/media/"+file.ID.String()+suffix).Status, suffix)
	}
}
