package board

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/account"
	"belfry/server/internal/apperror"
)

// postColumns reads a whole Post in one round trip. Its parameter is the viewer's id.
const postColumns = `
	posts.id, posts.author_id, posts.category, posts.text, posts.latitude, posts.longitude,
	posts.heart_count, posts.visibility, posts.hidden_automatically, posts.hidden_reason,
	posts.report_number, posts.report_status, posts.withdrawn, posts.created_at, posts.edited_at,
	posts.media_id, media.type AS media_type, media.access AS media_access, media.status AS media_status,
	media.width AS media_width, media.height AS media_height, media.duration_sec AS media_duration_sec,
	(SELECT display_name FROM users WHERE users.id = posts.author_id) AS author_name,
	(SELECT true FROM hearts WHERE post_id = posts.id AND user_id = ?) AS hearted,
	CASE WHEN posts.report_status IS NOT NULL THEN
		(SELECT json_agg(report_updates ORDER BY id) FROM report_updates WHERE post_id = posts.id)
	END AS report_updates`

// isVisible is a literal, because PostgreSQL cannot match a parameter to a partial index in a
// cached plan.
const isVisible = "posts.visibility = 'visible'"

// selectPosts starts a query for Post values. It does not filter by visibility.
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
	var post Post
	err := selectPosts(db, viewer).Where("posts.id = ?", id).Take(&post).Error
	if errors.Is(err, gorm.ErrRecordNotFound) || err == nil && !post.isVisibleTo(viewer) {
		return Post{}, apperror.ErrNotFound
	}
	if err != nil {
		return Post{}, fmt.Errorf("find post %s: %w", id, err)
	}
	return post, nil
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
