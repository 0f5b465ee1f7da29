package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"os"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
)

const (
	imageQuality = 82
	// minImageWeight lets at most three small images be converted at once.
	minImageWeight = maxPixelCount / 3
)

// convertImage replaces the upload in dir by an upright JPEG and its thumbnails. Encoding from
// pixels is what removes the metadata.
func (s *Service) convertImage(ctx context.Context, dir directory, file *File) error {
	pixelCount, err := readPixelCount(dir.getPath(variantUpload))
	if err != nil {
		return err
	}
	if pixelCount > maxPixelCount {
		return ErrTooManyPixels
	}

	weight := max(pixelCount, minImageWeight)
	if err := s.pixelBudget.Acquire(ctx, weight); err != nil {
		return fmt.Errorf("wait for image conversion: %w", err)
	}
	defer s.pixelBudget.Release(weight)

	original, err := imaging.Open(dir.getPath(variantUpload), imaging.AutoOrientation(true))
	if err != nil {
		return ErrImageUnreadable.WithCause(err)
	}
	picture := flattenOntoWhite(imaging.Fit(original, limits.ImageEdgePixels, limits.ImageEdgePixels, imaging.CatmullRom))
	file.Width, file.Height = picture.Bounds().Dx(), picture.Bounds().Dy()
	file.Status = StatusReady

	encoded, err := encodeJPEG(picture, imageQuality)
	if err != nil {
		return err
	}
	if err := os.WriteFile(dir.getPath(variantImage), encoded, fileMode); err != nil {
		return err
	}
	if err := writeThumbnails(dir, picture); err != nil {
		return err
	}
	return os.Remove(dir.getPath(variantUpload))
}

// readPixelCount reads only the header, so an oversized image is refused before it is decoded.
func readPixelCount(path string) (int64, error) {
	file, err := os.Open(path)
	if err != nil {
		return 0, err
	}
	defer file.Close()
	header, _, err := image.DecodeConfig(file)
	if err != nil || header.Width == 0 || header.Height == 0 {
		return 0, ErrImageUnreadable.WithCause(err)
	}
	return int64(header.Width) * int64(header.Height), nil
}

// flattenOntoWhite keeps transparent areas from turning black in a JPEG.
func flattenOntoWhite(picture *image.NRGBA) *image.NRGBA {
	if picture.Opaque() {
		return picture
	}
	background := imaging.New(picture.Bounds().Dx(), picture.Bounds().Dy(), color.White)
	return imaging.Overlay(background, picture, image.Point{}, 1)
}

func encodeJPEG(picture image.Image, quality int) ([]byte, error) {
	var buffer bytes.Buffer
	if err := imaging.Encode(&buffer, picture, imaging.JPEG, imaging.JPEGQuality(quality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return buffer.Bytes(), nil
}
