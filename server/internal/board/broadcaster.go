package board

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/apperror"
)

// EventPublisher sends live events to the readers of the board. It must not block. mutingUserIDs
// are the users who have muted the post's author, and who must not receive the event.
type EventPublisher interface {
	PublishPostCreated(post Post, mutingUserIDs []uuid.UUID)
	PublishPostUpdated(post Post, mutingUserIDs []uuid.UUID)
	PublishReportStatus(report Post, mutingUserIDs []uuid.UUID)
	PublishPostDeleted(postID uuid.UUID)
	PublishHeartCount(postID uuid.UUID, count int)
}

// Broadcaster turns committed changes into events. It reads each post again as an anonymous
// reader, so an event cannot carry a hidden post or one viewer's state. It only logs a failure,
// because the change has succeeded and readers get it with their next request.
type Broadcaster struct {
	db        *gorm.DB
	publisher EventPublisher
	logger    *slog.Logger

	mutex sync.Mutex
	// heartedPostIDs holds the posts whose heart count has changed since it was last published.
	heartedPostIDs map[uuid.UUID]struct{}
}

// NewBroadcaster returns a Broadcaster. Heart counts are published only while Run runs.
func NewBroadcaster(db *gorm.DB, publisher EventPublisher, logger *slog.Logger) *Broadcaster {
	return &Broadcaster{db: db, publisher: publisher, logger: logger, heartedPostIDs: map[uuid.UUID]struct{}{}}
}

// AnnounceTranscoding publishes the post, if there is one, whose video has been transcoded.
func (b *Broadcaster) AnnounceTranscoding(ctx context.Context, mediaID uuid.UUID) error {
	var postIDs []uuid.UUID
	if err := b.db.WithContext(ctx).Table("posts").Where("media_id = ?", mediaID).Pluck("id", &postIDs).Error; err != nil {
		return fmt.Errorf("find the post of media %s: %w", mediaID, err)
	}
	for _, id := range postIDs {
		b.announceUpdate(ctx, id)
	}
	return nil
}

func (b *Broadcaster) announceCreation(ctx context.Context, id uuid.UUID) {
	b.announcePost(ctx, id, b.publisher.PublishPostCreated)
}

func (b *Broadcaster) announceUpdate(ctx context.Context, id uuid.UUID) {
	b.announcePost(ctx, id, b.publisher.PublishPostUpdated)
}

func (b *Broadcaster) announceReportStatus(ctx context.Context, id uuid.UUID) {
	b.announcePost(ctx, id, b.publisher.PublishReportStatus)
}

// announceDeletion also serves a post that has been hidden.
func (b *Broadcaster) announceDeletion(id uuid.UUID) {
	b.publisher.PublishPostDeleted(id)
}

// announcePost publishes under a lock on the post, so that the event cannot follow the one that a
// concurrent hiding or deletion causes.
func (b *Broadcaster) announcePost(ctx context.Context, id uuid.UUID, publish func(Post, []uuid.UUID)) {
	err := b.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		post, err := findLockedPost(tx, nil, id)
		if err != nil {
			return err
		}
		var mutingUserIDs []uuid.UUID
		if err := tx.Table("mutes").Where("muted_user_id = ?", post.AuthorID).Pluck("user_id", &mutingUserIDs).Error; err != nil {
			return err
		}
		publish(post, mutingUserIDs)
		return nil
	})
	if err != nil && !errors.Is(err, apperror.ErrNotFound) {
		b.logger.WarnContext(ctx, "announce post", "postId", id, "error", err)
	}
}
