package board

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// Every event goes to every reader, so a burst of hearts is coalesced into a bounded rate.
const (
	heartCountInterval     = 100 * time.Millisecond
	heartCountsPerInterval = 5
)

// Run publishes the changed heart counts until ctx ends. It reads each count when it sends it, so
// the last event holds the final count in whatever order the hearts were committed.
func (b *Broadcaster) Run(ctx context.Context) {
	ticker := time.NewTicker(heartCountInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			b.publishHeartCounts(ctx)
		}
	}
}

func (b *Broadcaster) queueHeartCounts(postIDs ...uuid.UUID) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, id := range postIDs {
		b.heartedPostIDs[id] = struct{}{}
	}
}

func (b *Broadcaster) dequeueHeartCounts() []uuid.UUID {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	var postIDs []uuid.UUID
	for id := range b.heartedPostIDs {
		if len(postIDs) == heartCountsPerInterval {
			break
		}
		postIDs = append(postIDs, id)
		delete(b.heartedPostIDs, id)
	}
	return postIDs
}

func (b *Broadcaster) publishHeartCounts(ctx context.Context) {
	postIDs := b.dequeueHeartCounts()
	if len(postIDs) == 0 {
		return
	}
	var posts []struct {
		ID         uuid.UUID
		HeartCount int
	}
	err := b.db.WithContext(ctx).Table("posts").Select("id", "heart_count").Where("id IN ?", postIDs).Where(isVisible).Find(&posts).Error
	if err != nil {
		b.logger.WarnContext(ctx, "read heart counts", "error", err)
		return
	}
	for _, post := range posts {
		b.publisher.PublishHeartCount(post.ID, post.HeartCount)
	}
}
