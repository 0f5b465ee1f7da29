package media_test

import (
	"bytes"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/media"
	"belfry/server/internal/realtime/realtimetest"
	"belfry/server/internal/testutil"
)

func postVideo(client *testutil.Client, file media.File) api.Post {
	return testutil.Decode[api.Post](client.Post("/posts", api.PostInput{Category: api.PostCategoryHelp, Text: "Ladder", MediaID: file.ID}))
}

func getStoredPath(server *testutil.Server, file media.File, name string) string {
	return filepath.Join(server.Config.MediaDirectory, file.ID.String(), name)
}

func runTranscodeAttempt(server *testutil.Server) {
	server.Clock.Advance(time.Hour)
	server.RunJobs()
}

func TestTranscode_EmitsThePostWithAPlayableVideo(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	post := postVideo(client, storeVideo(t, server, client.User.ID))
	socket := realtimetest.SubscribeToBoard(t, server.URL, realtimetest.Auth{})

	runTranscodeAttempt(server)

	actual := realtimetest.ReadPayload[api.Post](socket, "post:update")
	assert.Equal(t, post.ID, actual.ID)
	assert.Equal(t, new(false), actual.Media.Processing)
	assert.Nil(t, actual.Media.Unplayable)
	assert.NotEmpty(t, downloadContent(server, actual.Media.URL))
}

func TestTranscode_EmitsThePostWithAnUnplayableVideoAfterTheLastFailure(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	file := storeVideo(t, server, client.User.ID)
	postVideo(client, file)
	socket := realtimetest.SubscribeToBoard(t, server.URL, realtimetest.Auth{})
	require.NoError(t, os.Truncate(getStoredPath(server, file, "source"), 0))

	for range 3 {
		runTranscodeAttempt(server)
	}

	actual := realtimetest.ReadPayload[api.Post](socket, "post:update").Media
	assert.Equal(t, new(true), actual.Unplayable)
	assert.NotEmpty(t, downloadContent(server, actual.ThumbURL))
}

func TestTranscode_IsNotOverwrittenByTheEncoderOfAKilledServer(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	file := storeVideo(t, server, client.User.ID)
	post := postVideo(client, file)
	orphanedOutput, err := os.Create(getStoredPath(server, file, "video.mp4"))
	require.NoError(t, err)
	defer orphanedOutput.Close()
	runTranscodeAttempt(server)

	_, err = orphanedOutput.WriteString("late output")
	require.NoError(t, err)

	assert.False(t, bytes.Contains(downloadContent(server, post.Media.URL), []byte("late output")))
}

func TestCleanUp_RemovesADeletedVideoThatWaitsForTranscoding(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	client.Delete(testutil.BuildPostPath(postVideo(client, storeVideo(t, server, client.User.ID))))

	server.RunJobs()

	assertNothingIsStored(t, server)
}
