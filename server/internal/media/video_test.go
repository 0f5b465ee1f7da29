package media_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/media"
	"belfry/server/internal/media/mediatest"
	"belfry/server/internal/testutil"
)

// probeTranscoded returns the comma-separated entries of the transcoded video's stream.
func probeTranscoded(t *testing.T, server *testutil.Server, video api.Media, entries string) string {
	t.Helper()
	server.RunJobs()
	command := exec.CommandContext(t.Context(), "ffprobe", "-v", "error", "-show_entries", "stream="+entries, "-of", "csv=p=0", "-")
	command.Stdin = bytes.NewReader(downloadContent(server, video.URL))
	output, err := command.Output()
	require.NoError(t, err)
	return strings.TrimSpace(string(output))
}

// rotateClockwise sets the track matrix of an MP4, as a phone does that is held upright.
func rotateClockwise(video []byte) []byte {
	const matrixOffset = 44
	matrix := video[bytes.Index(video, []byte("tkhd"))+matrixOffset:]
	for index, value := range []uint32{0, 0x00010000, 0, 0xffff0000, 0} {
		binary.BigEndian.PutUint32(matrix[4*index:], value)
	}
	return video
}

// storeVideo uploads a video through a service that requests no transcoding, and postpones the
// periodic job for it until the clock has advanced by an hour.
func storeVideo(t *testing.T, server *testutil.Server, uploaderID uuid.UUID) media.File {
	t.Helper()
	inOneHour := func() time.Time { return server.Clock.Now().Add(time.Hour) }
	service, err := media.NewService(server.DB, inOneHour, media.Settings{Directory: server.Config.MediaDirectory}, func() {})
	require.NoError(t, err)
	file, err := service.Upload(t.Context(), media.UploadRequest{
		UploaderID:    uploaderID,
		AcceptedTypes: []media.Type{media.TypeVideo},
		Content:       bytes.NewReader(mediatest.Video(t, 1)),
	})
	require.NoError(t, err)
	return file
}

func getStatus(t *testing.T, server *testutil.Server, file media.File) media.Status {
	t.Helper()
	require.NoError(t, server.DB.Take(&file).Error)
	return file.Status
}

func TestVideo_IsMeasuredAtUpload(t *testing.T) {
	t.Parallel()
	_, client := startServer(t)

	actual := upload(client, mediatest.Video(t, 60))

	assert.Equal(t, api.MediaTypeVideo, actual.Type)
	assert.Equal(t, new(60), actual.DurationSec)
	assert.Equal(t, new(true), actual.Processing)
}

func TestVideo_IsMeasuredByItsFramesAndNotItsHeader(t *testing.T) {
	t.Parallel()
	_, client := startServer(t)
	const durationOffset = 20
	video := mediatest.Video(t, 90, "-use_editlist", "0")
	for _, header := range []string{"mvhd", "mdhd"} {
		binary.BigEndian.PutUint32(video[bytes.Index(video, []byte(header))+durationOffset:], 1000)
	}

	client.Upload("/media", "video.mp4", video).RequireError(http.StatusUnprocessableEntity, "video_too_long")
}

func TestVideo_IsTranscodedToUprightH264(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)

	video := upload(client, rotateClockwise(mediatest.Video(t, 1)))

	assert.Equal(t, image.Pt(48, 64), downloadImage(t, server, video.ThumbURL).Bounds().Size())
	assert.Equal(t, "h264,48,64", probeTranscoded(t, server, video, "codec_name,width,height"))
}

func TestVideo_InHDRIsToneMapped(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)

	video := upload(client, mediatest.Video(t, 1, "-c:v", "libx264", "-vf",
		"format=yuv420p10le,setparams=color_trc=arib-std-b67:color_primaries=bt2020:colorspace=bt2020nc",
		"-color_trc", "arib-std-b67", "-color_primaries", "bt2020", "-colorspace", "bt2020nc"))

	assert.Equal(t, "yuv420p,bt709", probeTranscoded(t, server, video, "pix_fmt,color_transfer"))
}

func TestVideo_KeepsNoLocationWhileItWaits(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)

	storeVideo(t, server, client.User.ID)

	assertNoFileHasLocation(t, server)
}

func TestVideo_KeepsNoLocationAfterTranscoding(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	upload(client, mediatest.Video(t, 1))

	server.RunJobs()

	assertNoFileHasLocation(t, server)
}

func TestVideo_IsTranscodedWithoutItsTask(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	file := storeVideo(t, server, client.User.ID)

	server.Clock.Advance(time.Hour)
	server.RunJobs()

	assert.Equal(t, media.StatusReady, getStatus(t, server, file))
}

func TestVideo_FailsAfterThreeAttempts(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	file := storeVideo(t, server, client.User.ID)
	require.NoError(t, os.Truncate(filepath.Join(server.Config.MediaDirectory, file.ID.String(), "source"), 0))

	var actual []media.Status
	for range 3 {
		server.Clock.Advance(time.Hour)
		server.RunJobs()
		actual = append(actual, getStatus(t, server, file))
	}

	assert.Equal(t, []media.Status{media.StatusProcessing, media.StatusProcessing, media.StatusFailed}, actual)
}
