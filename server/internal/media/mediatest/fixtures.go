// Package mediatest generates small files to upload in tests.
package mediatest

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strconv"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

// LocationTag is the position that Video and AddEXIF write into a file's metadata.
const LocationTag = "+50.0183+011.5011/"

// PDF is an empty document.
const PDF = "%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n"

// UploadImage uploads a small picture as client.
func UploadImage(t testing.TB, client *testutil.Client) api.Media {
	t.Helper()
	return testutil.Decode[api.Media](client.Upload("/media", "photo.jpg", JPEG(t, 60, 40)))
}

// UploadPDF uploads PDF as client, who must be an editor.
func UploadPDF(client *testutil.Client) api.Attachment {
	return testutil.Decode[api.Attachment](client.Upload("/attachments", "plan.pdf", []byte(PDF)))
}

// JPEG returns a picture whose left half is black and whose right half is white.
func JPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	picture := imaging.Paste(imaging.New(width, height, color.White), imaging.New(width/2, height, color.Black), image.Point{})
	return Encode(t, picture, imaging.JPEG)
}

// Encode returns picture in format.
func Encode(t testing.TB, picture image.Image, format imaging.Format) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, picture, format))
	return encoded.Bytes()
}

// AddEXIF returns jpeg with an EXIF segment that holds orientation and LocationTag.
func AddEXIF(jpeg []byte, orientation byte) []byte {
	exif := slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01"),
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0},
		[]byte(LocationTag),
	)
	header := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(exif)+2))
	return slices.Concat(jpeg[:2], header, exif, jpeg[2:])
}

// Video returns a 64 × 48 MP4 that is not H.264 and has LocationTag. outputArguments go to ffmpeg.
func Video(t testing.TB, seconds int, outputArguments ...string) []byte {
	t.Helper()
	path := filepath.Join(t.TempDir(), "video.mp4")
	arguments := slices.Concat([]string{
		"-v", "error", "-f", "lavfi", "-i", "testsrc=size=64x48:rate=2:duration=" + strconv.Itoa(seconds),
		"-c:v", "mpeg4", "-metadata", "location=" + LocationTag, "-metadata", "comment=" + LocationTag,
	}, outputArguments, []string{path})
	output, err := exec.CommandContext(t.Context(), "ffmpeg", arguments...).CombinedOutput()
	require.NoError(t, err, "ffmpeg: %s", output)
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}
