package board

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/account"
	"belfry/server/internal/apperror"
)

// isVisible is a literal, because PostgreSQL cannot match a parameter to a partial index in a
// cached plan.
const isVisible = "posts.visibility = 'visible'"

// selectPosts starts a query for scanPosts. It does not filter by visibility.
func selectPosts(db *gorm.DB, viewer *account.User) *gorm.DB {
	var viewerID *uuid.UUID
	if viewer != nil {
		viewerID = &viewer.ID
	}
	return db.Table("posts").Select(postColumns, viewerID).Joins("LEFT JOIN media ON media.id = posts.media_id")
}

// selectFeed starts a query for the visible posts whose authors viewer has not muted.
func selectFeed(db *gorm.DB, viewer *account.User) *gorm.DB {
	query := selectPosts(db, viewer).Where(isVisible)
	if viewer == nil {
		return query
	}
	return query.Where("NOT EXISTS (SELECT FROM mutes WHERE user_id = ? AND muted_user_id = posts.author_id)", viewer.ID)
}

// findPost answers a post that viewer may not see like one that does not exist.
func findPost(db *gorm.DB, viewer *account.User, id uuid.UUID) (Post, error) {
	posts, err := scanPosts(selectPosts(db, viewer).Where("posts.id = ?", id))
	if err != nil {
		return Post{}, fmt.Errorf("find post %s: %w", id, err)
	}
	if len(posts) == 0 || !posts[0].isVisibleTo(viewer) {
		return Post{}, apperror.ErrNotFound
	}
	return posts[0], nil
}

// lockPost serializes the changes to one post. Read the post afterwards: the subqueries of a
// locking SELECT would miss what the previous holder of the lock has committed.
func lockPost(tx *gorm.DB, id uuid.UUID) error {
	if err := tx.Exec("SELECT FROM posts WHERE id = ? FOR NO KEY UPDATE", id).Error; err != nil {
		return fmt.Errorf("lock post %s: %w", id, err)
	}
	return nil
}

func findLockedPost(tx *gorm.DB, viewer *account.User, id uuid.UUID) (Post, error) {
	if err := lockPost(tx, id); err != nil {
		return Post{}, err
	}
	return findPost(tx, viewer, id)
}

func updatePostColumns(tx *gorm.DB, id uuid.UUID, columns map[string]any) error {
	if err := tx.Table("posts").Where("id = ?", id).Updates(columns).Error; err != nil {
		return fmt.Errorf("update post %s: %w", id, err)
	}
	return nil
}
