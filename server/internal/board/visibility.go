package board

import (
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/account"
	"belfry/server/internal/audit"
	"belfry/server/internal/media"
)

// SetVisibility records an editor's decision to hide, restore or keep a post, which resolves its
// flags. Hiding needs a reason, which the author sees.
func (s *Service) SetVisibility(ctx context.Context, editor account.User, id uuid.UUID, visibility Visibility, reason string) (Post, error) {
	var hiddenReason *string
	if visibility == Hidden {
		if hiddenReason = trimToNil(reason); hiddenReason == nil {
			return Post{}, errHidingReasonMissing
		}
	}
	post, err := s.changePost(ctx, editor, id, func(tx *gorm.DB, current Post) error {
		resolution := tx.Model(&Flag{}).Where("post_id = ? AND resolved_at IS NULL", id).Update("resolved_at", s.now())
		if resolution.Error != nil {
			return fmt.Errorf("resolve the flags of post %s: %w", id, resolution.Error)
		}
		isRepeat := current.Visibility == visibility && reflect.DeepEqual(current.HiddenReason, hiddenReason)
		if isRepeat && resolution.RowsAffected == 0 {
			return nil
		}
		if err := storeVisibility(tx, current, visibility, hiddenReason); err != nil {
			return err
		}
		return audit.Record(tx, buildAuditEntry(editor, current, hiddenReason))
	})
	if err != nil {
		return Post{}, err
	}
	if visibility == Hidden {
		s.broadcaster.announceDeletion(id)
	} else {
		s.broadcaster.announceUpdate(ctx, id)
	}
	return post, nil
}

// storeVisibility marks a post that is hidden without a reason as hidden automatically.
func storeVisibility(tx *gorm.DB, post Post, visibility Visibility, hiddenReason *string) error {
	if err := media.SetPublic(tx, visibility == Visible, post.Media.ID); err != nil {
		return err
	}
	return updatePostColumns(tx, post.ID, map[string]any{
		"visibility":           visibility,
		"hidden_reason":        hiddenReason,
		"hidden_automatically": visibility == Hidden && hiddenReason == nil,
	})
}

// buildAuditEntry takes the post as it was before the decision. hiddenReason is nil unless the
// decision hides it.
func buildAuditEntry(editor account.User, post Post, hiddenReason *string) audit.Entry {
	entry := audit.Entry{ActorID: &editor.ID, Subject: GetExcerpt(post.Text), SubjectUserID: post.AuthorID}
	switch {
	case hiddenReason != nil:
		entry.Action, entry.Detail = audit.PostHidden, *hiddenReason
	case post.Visibility == Hidden:
		entry.Action = audit.PostRestored
	default:
		entry.Action = audit.PostKept
	}
	return entry
}
