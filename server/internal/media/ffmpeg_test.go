package media

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestProbeVideo_DoesNotFollowAPlaylist(t *testing.T) {
	t.Parallel()
	path := filepath.Join(t.TempDir(), "upload")
	require.NoError(t, os.WriteFile(path, []byte("ffconcat version 1.0\nfile other.mp4\n"), fileMode))

	_, err := probeVideo(t.Context(), path)

	require.ErrorContains(t, err, "Format not on whitelist")
}
