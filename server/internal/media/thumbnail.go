package media

import (
	"image"
	"math"
	"os"

	"github.com/disintegration/imaging"
)

// The byte budgets keep a first screen of news, with one wide and five square pictures, under
// 150 kB.
const (
	// thumbPixelCount is an area, so that portrait and panorama cost the same: 3:2 is 840 × 560.
	thumbPixelCount = 840 * 560
	thumbMaxBytes   = 60_000

	// squareThumbEdge is 88 points on a 3× screen.
	squareThumbEdge     = 264
	squareThumbMaxBytes = 12_000

	thumbMaxQuality  = 80
	thumbMinQuality  = 20
	thumbQualityStep = 6
)

func writeThumbnails(dir directory, picture image.Image) error {
	width, height := picture.Bounds().Dx(), picture.Bounds().Dy()

	scale := min(1, math.Sqrt(thumbPixelCount/float64(width*height)))
	thumb := imaging.Resize(picture, int(math.Round(float64(width)*scale)), 0, imaging.CatmullRom)
	if err := writeThumbnail(dir.getPath(variantThumb), thumb, thumbMaxBytes); err != nil {
		return err
	}

	shortEdge := min(width, height)
	edge := min(shortEdge, squareThumbEdge)
	square := imaging.Resize(imaging.CropCenter(picture, shortEdge, shortEdge), edge, edge, imaging.CatmullRom)
	return writeThumbnail(dir.getPath(variantSquareThumb), square, squareThumbMaxBytes)
}

// writeThumbnail uses the highest quality that fits maxBytes, or else thumbMinQuality.
func writeThumbnail(path string, picture image.Image, maxBytes int) error {
	for quality := thumbMaxQuality; ; quality -= thumbQualityStep {
		encoded, err := encodeJPEG(picture, quality)
		if err != nil {
			return err
		}
		if len(encoded) <= maxBytes || quality <= thumbMinQuality {
			return os.WriteFile(path, encoded, fileMode)
		}
	}
}
