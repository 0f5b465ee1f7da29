package board

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/account"
)

// AddHeart gives user's heart to a post and returns the post. A repeat changes nothing.
func (s *Service) AddHeart(ctx context.Context, user account.User, id uuid.UUID) (Post, error) {
	return s.changeHeart(ctx, user, id, func(tx *gorm.DB, current Post) error {
		if current.Hearted {
			return nil
		}
		if current.Withdrawn {
			return ErrPostWithdrawn
		}
		return tx.Exec("INSERT INTO hearts (post_id, user_id, created_at) VALUES (?, ?, ?)", id, user.ID, s.now()).Error
	})
}

// RemoveHeart takes user's heart back and returns the post. A repeat changes nothing.
func (s *Service) RemoveHeart(ctx context.Context, user account.User, id uuid.UUID) (Post, error) {
	return s.changeHeart(ctx, user, id, func(tx *gorm.DB, _ Post) error {
		return tx.Exec("DELETE FROM hearts WHERE post_id = ? AND user_id = ?", id, user.ID).Error
	})
}

// changeHeart leaves heart_count to the triggers on hearts.
func (s *Service) changeHeart(ctx context.Context, user account.User, id uuid.UUID, change func(*gorm.DB, Post) error) (Post, error) {
	post, err := s.changePost(ctx, user, id, change)
	if err != nil {
		return Post{}, fmt.Errorf("change heart on post %s: %w", id, err)
	}
	s.broadcaster.queueHeartCounts(id)
	return post, nil
}
