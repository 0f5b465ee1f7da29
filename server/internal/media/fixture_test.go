package media_test

import (
	"bytes"
	"image"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/media/mediatest"
	"belfry/server/internal/testutil"
)

func startServer(t *testing.T) (*testutil.Server, *testutil.Client) {
	t.Helper()
	server := testutil.NewServer(t)
	return server, server.SignIn(account.RoleEditor)
}

func upload(client *testutil.Client, content []byte) api.Media {
	return testutil.Decode[api.Media](client.Upload("/media", "upload", content))
}

func downloadContent(server *testutil.Server, url string) []byte {
	return server.Anonymous().Get(url).RequireStatus(http.StatusOK).Body
}

func downloadImage(t *testing.T, server *testutil.Server, url string) image.Image {
	t.Helper()
	picture, err := imaging.Decode(bytes.NewReader(downloadContent(server, url)))
	require.NoError(t, err)
	return picture
}

func listStoredFiles(t *testing.T, server *testutil.Server) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(server.Config.MediaDirectory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func assertNothingIsStored(t *testing.T, server *testutil.Server) {
	t.Helper()
	entries, err := os.ReadDir(server.Config.MediaDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
	assert.Zero(t, server.CountRows("media"))
}

func assertNoFileHasLocation(t *testing.T, server *testutil.Server) {
	t.Helper()
	paths := listStoredFiles(t, server)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		assert.False(t, bytes.Contains(content, []byte(mediatest.LocationTag)), path)
	}
}
