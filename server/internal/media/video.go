package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image/png"
	"os"
	"time"
)

// preparationTimeout keeps a file that stalls ffmpeg from occupying a slot.
const preparationTimeout = time.Minute

// prepareVideo replaces the upload in dir by a source without metadata and its thumbnails.
func (s *Service) prepareVideo(ctx context.Context, dir directory, muxer string, file *File) error {
	if err := s.videoSlots.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for video preparation: %w", err)
	}
	defer s.videoSlots.Release(1)
	ctx, cancel := context.WithTimeout(ctx, preparationTimeout)
	defer cancel()

	info, err := stripVideo(ctx, dir, muxer)
	if err == nil {
		err = writePoster(ctx, dir, info, file)
	}
	if errors.Is(err, errRejectedByFFmpeg) {
		return ErrVideoUnreadable.WithCause(err)
	}
	file.DurationSec = max(1, info.getRoundedSeconds())
	file.Status = StatusProcessing
	return err
}

// stripVideo measures the rewritten container, whose duration ffmpeg has derived from the frames:
// the upload's own header could claim any duration.
func stripVideo(ctx context.Context, dir directory, muxer string) (videoInfo, error) {
	if err := copyStreams(ctx, dir.getPath(variantUpload), dir.getPath(variantSource), muxer); err != nil {
		return videoInfo{}, err
	}
	if err := os.Remove(dir.getPath(variantUpload)); err != nil {
		return videoInfo{}, err
	}
	info, err := probeVideo(ctx, dir.getPath(variantSource))
	switch {
	case err != nil:
		return videoInfo{}, err
	// A camera that is set to stop at 60 s records a few frames more.
	case info.getRoundedSeconds() > limits.VideoSeconds:
		return videoInfo{}, ErrVideoTooLong
	case info.pixelCount > maxPixelCount:
		return videoInfo{}, ErrTooManyPixels
	}
	return info, nil
}

func writePoster(ctx context.Context, dir directory, info videoInfo, file *File) error {
	encoded, err := extractFirstFrame(ctx, dir.getPath(variantSource), info)
	if err != nil {
		return err
	}
	frame, err := png.Decode(bytes.NewReader(encoded))
	if err != nil {
		return ErrVideoUnreadable.WithCause(err)
	}
	file.Width, file.Height = frame.Bounds().Dx(), frame.Bounds().Dy()
	return writeThumbnails(dir, frame)
}
