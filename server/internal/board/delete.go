package board

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/account"
	"belfry/server/internal/media"
)

// DeletePost deletes author's post with its media, hearts and status. A report that has an
// official reply is withdrawn instead, so that the town hall's answer stays public.
func (s *Service) DeletePost(ctx context.Context, author account.User, id uuid.UUID) error {
	var post Post
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if post, err = findLockedPost(tx, &author, id); err != nil {
			return err
		}
		if !post.isAuthoredBy(author.ID) {
			return ErrNotAuthor
		}
		return s.removePost(tx, post)
	})
	if err != nil {
		return err
	}
	s.announceRemoval(ctx, post)
	return nil
}

// removePost requires the lock on post.
func (s *Service) removePost(tx *gorm.DB, post Post) error {
	if err := s.pushSender.DeletePost(tx, post.ID); err != nil {
		return err
	}
	if err := media.Delete(tx, post.Media.ID); err != nil {
		return err
	}
	if post.GetOfficialReply() != nil {
		return withdrawReport(tx, post.ID)
	}
	if err := tx.Exec("DELETE FROM posts WHERE id = ?", post.ID).Error; err != nil {
		return fmt.Errorf("delete post %s: %w", post.ID, err)
	}
	return nil
}

// withdrawReport also removes the flags and the reason for hiding, which concern the removed content.
func withdrawReport(tx *gorm.DB, id uuid.UUID) error {
	if err := tx.Exec("DELETE FROM flags WHERE post_id = ?", id).Error; err != nil {
		return fmt.Errorf("delete the flags of post %s: %w", id, err)
	}
	return updatePostColumns(tx, id, map[string]any{
		"withdrawn":            true,
		"text":                 "",
		"author_id":            nil,
		"media_id":             nil,
		"latitude":             nil,
		"longitude":            nil,
		"edited_at":            nil,
		"hidden_automatically": false,
		"hidden_reason":        nil,
	})
}

// announceRemoval takes the post as it was before removePost.
func (s *Service) announceRemoval(ctx context.Context, post Post) {
	if post.GetOfficialReply() != nil {
		s.broadcaster.announceUpdate(ctx, post.ID)
	} else {
		s.broadcaster.announceDeletion(post.ID)
	}
}
