//go:build faults

package faults

import (
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/media/mediatest"
	"belfry/server/internal/testutil"
)

const diskBytes = 4 << 20

// startWithSmallDisk gives the server a mount namespace in which the media directory is a tmpfs.
// That needs no root, but it needs Linux with unprivileged user namespaces.
func startWithSmallDisk(t *testing.T) deployment {
	t.Helper()
	script := fmt.Sprintf(`mount -t tmpfs -o size=%d tmpfs "$MEDIA_DIRECTORY" && exec "$@"`, diskBytes)
	launcher := []string{"unshare", "--map-root-user", "--mount", "sh", "-c", script, "sh"}
	probe := exec.CommandContext(t.Context(), launcher[0], append(launcher[1:], "true")...)
	probe.Env = append(os.Environ(), "MEDIA_DIRECTORY="+t.TempDir())
	if output, err := probe.CombinedOutput(); err != nil {
		t.Skipf("cannot mount a tmpfs in a user namespace: %v: %s", err, output)
	}
	d := startDeployment(t, launcher...)
	// From outside the namespace, the tmpfs is visible only under this path.
	d.Config.MediaDirectory = fmt.Sprintf("/proc/%d/root%s", d.server.command.Process.Pid, d.Config.MediaDirectory)
	return d
}

// fillDisk leaves freeBytes, and returns the function that frees the disk again.
func (d deployment) fillDisk(freeBytes int) (free func()) {
	d.t.Helper()
	path := filepath.Join(d.Config.MediaDirectory, "filler")
	require.ErrorIs(d.t, os.WriteFile(path, make([]byte, diskBytes+1), 0o600), syscall.ENOSPC)
	filler, err := os.Stat(path)
	require.NoError(d.t, err)
	require.NoError(d.t, os.Truncate(path, filler.Size()-int64(freeBytes)))
	return func() { require.NoError(d.t, os.Remove(path)) }
}

func TestFullDisk_RefusesAnUploadUntilThereIsSpace(t *testing.T) {
	t.Parallel()
	picture, video := mediatest.JPEG(t, 60, 40), mediatest.Video(t, 60)
	uploads := map[string]struct {
		content   []byte
		freeBytes int
	}{
		"while receiving":          {slices.Concat(picture, make([]byte, 1<<20)), 0},
		"while converting a photo": {picture, len(picture) + os.Getpagesize()},
		"while preparing a video":  {video, len(video) + os.Getpagesize()},
	}
	for name, upload := range uploads {
		t.Run(name, func(t *testing.T) {
			d := startWithSmallDisk(t)
			uploader := withIdempotencyKey(d.resident)
			free := d.fillDisk(upload.freeBytes)

			uploader.Upload("/media", "upload", upload.content).RequireError(http.StatusServiceUnavailable, "storage_full")

			require.Empty(t, d.listMediaFiles("*"))
			free()
			d.waitForStatus(testutil.Decode[api.Media](uploader.Upload("/media", "upload", upload.content)).URL, http.StatusOK)
		})
	}
}

func TestFullDisk_StopsNeitherReadingNorPublishing(t *testing.T) {
	d := startWithSmallDisk(t)
	post, phone := d.createPostWithPicture(), d.registerDevice()

	d.fillDisk(0)

	d.requirePostIntact(post)
	d.requirePublishedOnce(d.scheduleNews(0), phone)
}
