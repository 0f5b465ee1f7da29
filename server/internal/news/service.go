package news

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/apperror"
	"belfry/server/internal/clock"
	"belfry/server/internal/config"
	"belfry/server/internal/media"
	"belfry/server/internal/push"
)

// PushSender records pushes in the caller's transaction, so that a push exists exactly if the
// publication was committed.
type PushSender interface {
	SendNews(tx *gorm.DB, message push.NewsPush) error
	// UpdateNews corrects, holds back or resumes the notifications that were not yet fetched.
	UpdateNews(tx *gorm.DB, message push.NewsPush, isPublished bool) error
	DeleteNews(tx *gorm.DB, newsID uuid.UUID) error
	// EmitPending tells connected devices about what has been committed.
	EmitPending(ctx context.Context)
}

// Service edits, publishes and reads news.
type Service struct {
	db           *gorm.DB
	now          clock.Clock
	municipality *config.Municipality
	pushSender   PushSender
}

// NewService returns the news stored in db.
func NewService(db *gorm.DB, now clock.Clock, municipality *config.Municipality, pushSender PushSender) *Service {
	return &Service{db: db, now: now, municipality: municipality, pushSender: pushSender}
}

// Get returns an item of any status, for editors.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (Item, error) {
	return findItem(s.db.WithContext(ctx), id)
}

// GetPublished reports a draft or a scheduled item as not found.
func (s *Service) GetPublished(ctx context.Context, id uuid.UUID) (Item, error) {
	return takeItem(withPublicFiles(s.queryPublished(ctx)), id)
}

// The status is a literal, so that a prepared statement can use the partial indexes.
func (s *Service) queryPublished(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Model(&Item{}).Where("status = 'published'")
}

func findItem(query *gorm.DB, id uuid.UUID) (Item, error) {
	return takeItem(withFiles(query), id)
}

func takeItem(query *gorm.DB, id uuid.UUID) (Item, error) {
	var item Item
	err := query.Take(&item, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Item{}, apperror.ErrNotFound
	}
	if err != nil {
		return Item{}, fmt.Errorf("find news item %s: %w", id, err)
	}
	return item, nil
}

// withFiles loads each item's files that meet mediaConditions, and leaves out the search_text column.
func withFiles(query *gorm.DB, mediaConditions ...any) *gorm.DB {
	return query.Session(&gorm.Session{QueryFields: true}).Preload("Files", func(files *gorm.DB) *gorm.DB {
		return files.InnerJoins("Media", mediaConditions...).Order("position")
	})
}

// withPublicFiles is withFiles for residents. The files are read after the item, which may have
// become a draft in between; its files would then be handed out with signed URLs.
func withPublicFiles(query *gorm.DB) *gorm.DB {
	return withFiles(query, query.Session(&gorm.Session{NewDB: true}).Where(&media.File{Access: media.AccessPublic}))
}
