package media

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	transcodeTimeout    = 10 * time.Minute
	transcodeRetryDelay = time.Minute
	maxFailureCount     = 3
)

// transcode records that a video still has to be converted.
type transcode struct {
	MediaID      uuid.UUID `gorm:"primaryKey"`
	FailureCount int
	DueAt        time.Time
}

func (transcode) TableName() string {
	return "media_transcodes"
}

// TranscodeDue converts waiting videos to H.264, one after another.
func (s *Service) TranscodeDue(ctx context.Context) error {
	for {
		err := s.transcodeNext(ctx)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
	}
}

func (s *Service) transcodeNext(ctx context.Context) error {
	var job transcode
	var status Status
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
			Order("due_at").Take(&job, "due_at <= ?", s.now()).Error
		if err != nil {
			return err
		}
		if status, err = s.attemptTranscode(ctx, &job); err != nil {
			return err
		}
		return saveOutcome(tx, job, status)
	})
	if err != nil {
		return fmt.Errorf("transcode video %s: %w", job.MediaID, err)
	}
	if status == StatusProcessing {
		return nil
	}
	removeError := os.Remove(s.getDirectory(job.MediaID).getPath(variantSource))
	return errors.Join(removeError, s.onTranscoded(ctx, job.MediaID))
}

// attemptTranscode returns the video's new status. A failure that is not the video's fault, such
// as a full disk or a shutdown, is returned as an error and not counted.
func (s *Service) attemptTranscode(ctx context.Context, job *transcode) (Status, error) {
	err := encodeSource(ctx, s.getDirectory(job.MediaID))
	if err == nil {
		return StatusReady, nil
	}
	isVideoAtFault := errors.Is(err, errRejectedByFFmpeg) || errors.Is(err, context.DeadlineExceeded)
	if !isVideoAtFault || ctx.Err() != nil {
		return "", err
	}
	job.FailureCount++
	job.DueAt = s.now().Add(transcodeRetryDelay)
	slog.WarnContext(ctx, "transcode video", "mediaId", job.MediaID, "failureCount", job.FailureCount, "error", err)
	if job.FailureCount < maxFailureCount {
		return StatusProcessing, nil
	}
	return StatusFailed, nil
}

func encodeSource(ctx context.Context, dir directory) error {
	ctx, cancel := context.WithTimeout(ctx, transcodeTimeout)
	defer cancel()
	info, err := probeVideo(ctx, dir.getPath(variantSource))
	if err != nil {
		return err
	}
	// The ffmpeg of a killed server may still be writing. Unlinking its file keeps it out of the new one.
	if err := os.RemoveAll(dir.getPath(variantVideo)); err != nil {
		return err
	}
	if err := encodeH264(ctx, dir.getPath(variantSource), dir.getPath(variantVideo), info); err != nil {
		return errors.Join(err, os.RemoveAll(dir.getPath(variantVideo)))
	}
	return syncDirectory(dir)
}

func saveOutcome(tx *gorm.DB, job transcode, status Status) error {
	if status == StatusProcessing {
		return tx.Save(&job).Error
	}
	if err := tx.Model(&File{ID: job.MediaID}).Update("status", status).Error; err != nil {
		return err
	}
	return tx.Delete(&job).Error
}
