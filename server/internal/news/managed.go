package news

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"belfry/server/internal/paging"
)

// ListByStatus returns a page for editors: drafts by their last change, scheduled items with the
// next one first, and published items newest first.
func (s *Service) ListByStatus(ctx context.Context, status Status, cursor *string) (paging.Page[Item], error) {
	query := withFiles(s.db.WithContext(ctx))
	switch status {
	case StatusDraft:
		return paging.FindNewestFirst(query.Where("status = 'draft'"), cursor, "updated_at", "id",
			func(item Item) paging.TimeKey { return paging.TimeKey{Time: item.UpdatedAt, ID: item.ID} })
	case StatusScheduled:
		after := func(query *gorm.DB, key paging.TimeKey) *gorm.DB {
			return query.Where("(publish_at, id) > (?, ?)", key.Time, key.ID)
		}
		return paging.Find(query.Where("status = 'scheduled'").Order("publish_at, id"), cursor, after, getPublicationKey)
	default:
		return paging.FindNewestFirst(query.Where("status = 'published'"), cursor, "publish_at", "id", getPublicationKey)
	}
}

// CountUnpublished counts the drafts and the scheduled items.
func (s *Service) CountUnpublished(ctx context.Context) (draftCount, scheduledCount int, err error) {
	err = s.db.WithContext(ctx).Raw(`
		SELECT (SELECT count(*) FROM news_items WHERE status = 'draft'),
		       (SELECT count(*) FROM news_items WHERE status = 'scheduled')`).Row().Scan(&draftCount, &scheduledCount)
	if err != nil {
		return 0, 0, fmt.Errorf("count unpublished news: %w", err)
	}
	return draftCount, scheduledCount, nil
}
