package board

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/account"
)

// DeleteUserData implements account.Deleter: it deletes the user's posts by the rule of
// DeletePost. The foreign keys remove the user's hearts, flags and mutes.
func (s *Service) DeleteUserData(tx *gorm.DB, userID uuid.UUID) (afterCommit func(), err error) {
	// Locking in id order keeps two concurrent account deletions from deadlocking on heart counts.
	var affectedPostIDs []uuid.UUID
	err = tx.Raw(`
		SELECT id FROM posts
		WHERE id IN (SELECT id FROM posts WHERE author_id = ? UNION SELECT post_id FROM hearts WHERE user_id = ?)
		ORDER BY id FOR NO KEY UPDATE`, userID, userID).Scan(&affectedPostIDs).Error
	if err != nil {
		return nil, fmt.Errorf("lock the posts that the user wrote or hearted: %w", err)
	}
	ownPosts, err := listAllPostsOf(tx, userID)
	if err != nil {
		return nil, err
	}
	for _, post := range ownPosts {
		if err := s.removePost(tx, post); err != nil {
			return nil, err
		}
	}
	ctx := tx.Statement.Context
	return func() {
		for _, post := range ownPosts {
			s.announceRemoval(ctx, post)
		}
		s.broadcaster.queueHeartCounts(affectedPostIDs...)
	}, nil
}

func listAllPostsOf(db *gorm.DB, authorID uuid.UUID) ([]Post, error) {
	posts, err := scanPosts(selectPosts(db, &account.User{ID: authorID}).Where("posts.author_id = ?", authorID).Order(OrderOldest.getOrderClause()))
	if err != nil {
		return nil, fmt.Errorf("list the user's posts: %w", err)
	}
	return posts, nil
}
