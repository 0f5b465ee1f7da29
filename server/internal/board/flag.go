package board

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/account"
)

// autoHideFlagCount is how many users' unresolved flags hide a post until an editor reviews it.
const autoHideFlagCount = 3

// Flag is a user's complaint about a post. Its JSON form is part of the account export.
type Flag struct {
	PostID    uuid.UUID `json:"postId"`
	UserID    uuid.UUID `json:"-"`
	Reason    string    `json:"reason"`
	Note      *string   `json:"note,omitempty"`
	CreatedAt time.Time `json:"createdAt"`
}

// FlagPost records user's flag on another user's post. Each user can flag a post once: a repeat
// changes nothing, also after an editor has resolved the flag.
func (s *Service) FlagPost(ctx context.Context, user account.User, id uuid.UUID, reason, note string) error {
	var isAutoHidden bool
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		isAutoHidden, err = s.insertFlag(tx, user, Flag{PostID: id, UserID: user.ID, Reason: reason, Note: trimToNil(note)})
		return err
	})
	if err != nil {
		return err
	}
	if isAutoHidden {
		s.broadcaster.announceDeletion(id)
		s.pushSender.EmitPending(ctx)
	}
	return nil
}

func (s *Service) insertFlag(tx *gorm.DB, user account.User, flag Flag) (isAutoHidden bool, err error) {
	if err := lockPost(tx, flag.PostID); err != nil {
		return false, err
	}
	// A repeat is recognized first, because the user's own flag may be the one that hid the post.
	if hasFlagged, err := hasFlaggedPost(tx, user.ID, flag.PostID); err != nil || hasFlagged {
		return false, err
	}
	post, err := findPost(tx, &user, flag.PostID)
	switch {
	case err != nil:
		return false, err
	case post.isAuthoredBy(user.ID):
		return false, ErrOwnPostFlagged
	case post.Withdrawn:
		return false, ErrPostWithdrawn
	}
	if err := tx.Create(&flag).Error; err != nil {
		return false, fmt.Errorf("insert flag on post %s: %w", post.ID, err)
	}
	return s.hideIfFlaggedEnough(tx, post)
}

func hasFlaggedPost(tx *gorm.DB, userID, postID uuid.UUID) (bool, error) {
	var flagCount int64
	if err := tx.Model(&Flag{}).Where("post_id = ? AND user_id = ?", postID, userID).Count(&flagCount).Error; err != nil {
		return false, fmt.Errorf("find flag on post %s: %w", postID, err)
	}
	return flagCount > 0, nil
}

func (s *Service) hideIfFlaggedEnough(tx *gorm.DB, post Post) (bool, error) {
	var flagCount int64
	if err := tx.Model(&Flag{}).Where("post_id = ? AND resolved_at IS NULL", post.ID).Count(&flagCount).Error; err != nil {
		return false, fmt.Errorf("count flags on post %s: %w", post.ID, err)
	}
	if flagCount < autoHideFlagCount || post.Visibility == Hidden {
		return false, nil
	}
	if err := storeVisibility(tx, post, Hidden, nil); err != nil {
		return false, err
	}
	return true, s.pushSender.SendPostHidden(tx, post.ID)
}
