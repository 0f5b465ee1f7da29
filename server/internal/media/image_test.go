package media_test

import (
	"image"
	"image/color"
	"math/rand/v2"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"

	"belfry/server/internal/media/mediatest"
)

func getBrightness(picture image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(picture.At(x, y)).(color.Gray).Y
}

func TestImage_IsScaledTo2048Pixels(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)

	actual := upload(client, mediatest.JPEG(t, 4096, 1024))

	expected := image.Pt(2048, 512)
	assert.Equal(t, expected, image.Pt(actual.Width, actual.Height))
	assert.Equal(t, expected, downloadImage(t, server, actual.URL).Bounds().Size())
}

func TestImage_IsRotatedUpright(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	const rotateClockwise = 6

	uploaded := upload(client, mediatest.AddEXIF(mediatest.JPEG(t, 60, 40), rotateClockwise))

	actual := downloadImage(t, server, uploaded.URL)
	assert.Equal(t, image.Pt(40, 60), actual.Bounds().Size())
	assert.Less(t, getBrightness(actual, 35, 5), getBrightness(actual, 35, 55), "the black half is on top")
}

func TestImage_KeepsNoMetadataOnDisk(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)

	upload(client, mediatest.AddEXIF(mediatest.JPEG(t, 60, 40), 1))

	assertNoFileHasLocation(t, server)
}

func TestImage_TurnsTransparencyWhite(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)

	uploaded := upload(client, mediatest.Encode(t, imaging.New(8, 8, color.Transparent), imaging.PNG))

	assert.Equal(t, uint8(255), getBrightness(downloadImage(t, server, uploaded.URL), 4, 4))
}

func TestImage_AcceptsWebP(t *testing.T) {
	t.Parallel()
	_, client := startServer(t)
	const onePixel = "RIFF\x1a\x00\x00\x00WEBPVP8L\x0d\x00\x00\x00\x2f\x00\x00\x00\x10\x07\x10\x11\x11\x88\x88\xfe\x07\x00"

	actual := upload(client, []byte(onePixel))

	assert.Equal(t, 1, actual.Width)
}

func TestThumbnails_HaveTheirDimensions(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)

	uploaded := upload(client, mediatest.JPEG(t, 1800, 1200))

	assert.Equal(t, image.Pt(840, 560), downloadImage(t, server, uploaded.ThumbURL).Bounds().Size())
	assert.Equal(t, image.Pt(264, 264), downloadImage(t, server, uploaded.SquareThumbURL).Bounds().Size())
}

func TestThumbnails_OfADetailedPictureFitTheFirstScreen(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	random := rand.New(rand.NewPCG(1, 1))
	noise := image.NewGray(image.Rect(0, 0, 1800, 1200))
	for index := range noise.Pix {
		noise.Pix[index] = uint8(random.IntN(256))
	}

	uploaded := upload(client, mediatest.Encode(t, noise, imaging.PNG))

	actualBytes := len(downloadContent(server, uploaded.ThumbURL)) + 5*len(downloadContent(server, uploaded.SquareThumbURL))
	assert.LessOrEqual(t, actualBytes, 120_000)
}
