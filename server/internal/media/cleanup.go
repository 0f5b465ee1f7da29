package media

import (
	"context"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	unattachedLifetime = 24 * time.Hour
	removalBatchSize   = 100
)

// RemoveUnused removes deleted files, the unattached uploads of deleted accounts, and uploads that
// nobody attached within a day, which include those that a crash interrupted.
func (s *Service) RemoveUnused(ctx context.Context) error {
	for {
		var ids []uuid.UUID
		err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			// A video whose transcode is locked is left for the next run, because ffmpeg is writing to its directory.
			err := tx.Model(&File{}).
				Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
				Where("access = 'deleted' OR (access = 'unattached' AND (uploader_id IS NULL OR created_at <= ?))",
					s.now().Add(-unattachedLifetime)).
				Where("status <> ? OR EXISTS (SELECT FROM media_transcodes WHERE media_id = media.id FOR UPDATE SKIP LOCKED)",
					StatusProcessing).
				Limit(removalBatchSize).Pluck("id", &ids).Error
			if err != nil || len(ids) == 0 {
				return err
			}
			return s.remove(tx, ids...)
		})
		if err != nil {
			return fmt.Errorf("remove unused media: %w", err)
		}
		if len(ids) < removalBatchSize {
			return nil
		}
	}
}

// remove deletes the directories before the rows, so an interrupted call can be repeated.
func (s *Service) remove(db *gorm.DB, ids ...uuid.UUID) error {
	for _, id := range ids {
		if err := os.RemoveAll(string(s.getDirectory(id))); err != nil {
			return err
		}
	}
	return db.Delete(&File{}, "id IN ?", ids).Error
}
