package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image/color"
	"io"
	"io/fs"
	"net/http"
	"slices"
	"strings"
	"syscall"
	"testing"
	"testing/iotest"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/media"
	"belfry/server/internal/media/mediatest"
	"belfry/server/internal/testutil"
)

func padContent(content []byte, byteCount int) []byte {
	return slices.Concat(content, make([]byte, byteCount-len(content)))
}

// buildPNGHeader returns a PNG that declares its dimensions and ends before its pixels.
func buildPNGHeader(width, height uint32) []byte {
	chunk := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32([]byte("IHDR"), width), height)
	chunk = append(chunk, 8, 0, 0, 0, 0)
	return slices.Concat([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk)))
}

func TestUpload_RefusesAndLeavesNothing(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	limits, jpeg, pdf := api.GetMediaLimits(), mediatest.JPEG(t, 600, 400), []byte(mediatest.PDF)
	const mp4Header = "\x00\x00\x00\x18ftypisom\x00\x00\x00\x00isommp42"
	cases := map[string]struct {
		path           string
		content        []byte
		expectedStatus int
		expectedCode   string
		expectedCause  string
	}{
		"HEIC":             {"/media", []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"), 422, "unsupported_heic", "HEIC"},
		"GIF":              {"/media", mediatest.Encode(t, imaging.New(1, 1, color.White), imaging.GIF), 422, "unsupported_media", "GIF"},
		"SVG":              {"/media", []byte(`<svg xmlns="http://www.w3.org/2000/svg"></svg>`), 422, "unsupported_media", "SVG"},
		"PDF as a picture": {"/media", pdf, 422, "unsupported_media", "PDF"},
		"playlist":         {"/media", []byte("ffconcat version 1.0\nfile other.mp4\n"), 422, "unsupported_media", "TXT"},
		"empty file":       {"/media", nil, 422, "unsupported_media", "JPEG"},
		"truncated JPEG":   {"/media", jpeg[:len(jpeg)/2], 422, "image_unreadable", "damaged"},
		"61 megapixels":    {"/media", buildPNGHeader(10_000, 6_100), 422, "too_many_pixels", "60 megapixels"},
		"oversized image":  {"/media", padContent(jpeg, limits.ImageBytes+1), 413, "image_too_large", "10 MB"},
		"damaged video":    {"/media", []byte(mp4Header), 422, "video_unreadable", "damaged"},
		"90-second video":  {"/media", mediatest.Video(t, 90), 422, "video_too_long", "60 seconds"},
		"oversized video":  {"/media", padContent([]byte(mp4Header), limits.VideoBytes+1), 413, "video_too_large", "100 MB"},
		"picture as a PDF": {"/attachments", jpeg, 422, "unsupported_document", "JPG"},
		"oversized PDF":    {"/attachments", padContent(pdf, limits.AttachmentBytes+1), 413, "document_too_large", "20 MB"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			response := client.Upload(testCase.path, "photo.jpg", testCase.content)

			actual := response.RequireError(testCase.expectedStatus, testCase.expectedCode)
			assert.Contains(t, actual.Message, testCase.expectedCause)
			assertNothingIsStored(t, server)
		})
	}
}

func TestUpload_AcceptsAnImageOfExactlyTheLimit(t *testing.T) {
	t.Parallel()
	_, client := startServer(t)

	response := client.Upload("/media", "photo.jpg", padContent(mediatest.JPEG(t, 60, 40), api.GetMediaLimits().ImageBytes))

	response.RequireStatus(http.StatusCreated)
}

func TestUpload_RequiresTheFilePart(t *testing.T) {
	t.Parallel()
	_, client := startServer(t)
	const form = "--b\r\nContent-Disposition: form-data; name=\"other\"\r\n\r\nvalue\r\n--b--\r\n"

	response := client.Send(http.MethodPost, "/media", "multipart/form-data; boundary=b", strings.NewReader(form))

	response.RequireFieldError("file")
}

func TestUpload_RefusesAFormThatEndsInsideTheFile(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	form := "--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n" + mediatest.PDF + strings.Repeat(" ", 10_000)

	response := client.Send(http.MethodPost, "/attachments", "multipart/form-data; boundary=b", strings.NewReader(form))

	response.RequireError(http.StatusUnprocessableEntity, "upload_incomplete")
	assertNothingIsStored(t, server)
}

func TestUpload_ReportsAFullDiskAndLeavesNothing(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	// io.Copy returns a failed read exactly as it returns a failed write.
	fullDisk := iotest.ErrReader(&fs.PathError{Op: "write", Path: "upload", Err: syscall.ENOSPC})

	_, err := server.App.Handlers.Media.Upload(t.Context(), media.UploadRequest{
		UploaderID:    client.User.ID,
		AcceptedTypes: []media.Type{media.TypeDocument},
		Content:       io.MultiReader(bytes.NewReader(padContent([]byte(mediatest.PDF), 10_000)), fullDisk),
	})

	require.ErrorIs(t, err, media.ErrStorageFull)
	assertNothingIsStored(t, server)
}

func TestUpload_RetryReturnsTheFirstUpload(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	client = client.WithHeader("Idempotency-Key", "draft-1")
	expected := mediatest.UploadImage(t, client)

	actual := mediatest.UploadImage(t, client)

	assert.Equal(t, expected, actual)
	assert.Equal(t, 1, server.CountRows("media"))
}

func TestUpload_StoresAnotherFileUnderTheSameKey(t *testing.T) {
	t.Parallel()
	_, client := startServer(t)
	client = client.WithHeader("Idempotency-Key", "draft-1")
	upload(client, mediatest.JPEG(t, 60, 40))

	actual := upload(client, mediatest.JPEG(t, 600, 400))

	assert.Equal(t, 600, actual.Width)
}

func TestUpload_IsRateLimitedForResidents(t *testing.T) {
	t.Parallel()
	resident := testutil.NewServer(t).SignIn(account.RoleResident)
	for range 60 {
		resident.Upload("/media", "empty", nil)
	}

	response := resident.Upload("/media", "empty", nil)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestUploadAttachment_SuggestsAName(t *testing.T) {
	t.Parallel()
	_, client := startServer(t)
	expectedByFileName := map[string]string{
		"Stall plan.pdf":         "Stall plan.pdf",
		"Geb%C3%BChren%00.pdf":   "Gebühren .pdf",
		"":                       "PDF",
		strings.Repeat("ä", 200): strings.Repeat("ä", 120),
	}
	for fileName, expected := range expectedByFileName {
		actual := testutil.Decode[api.Attachment](client.Upload("/attachments", fileName, []byte(mediatest.PDF)))

		assert.Equal(t, expected, actual.Name)
	}
}
