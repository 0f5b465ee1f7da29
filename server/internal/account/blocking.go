package account

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/apperror"
	"belfry/server/internal/audit"
)

// Block keeps a resident from posting. The resident sees reason.
func (u *Users) Block(ctx context.Context, actorID, id uuid.UUID, reason string) (User, error) {
	reason = strings.TrimSpace(reason)
	if reason == "" {
		return User{}, apperror.InvalidField("reason", "required", nil)
	}
	return u.update(ctx, id, func(tx *gorm.DB, user *User) error {
		if user.IsEditor() {
			return errStaffNotBlockable
		}
		if user.BlockReason != nil && *user.BlockReason == reason {
			return nil
		}
		user.Blocked, user.BlockReason = true, &reason
		return recordAction(tx, audit.UserBlocked, &actorID, *user, reason)
	})
}

// Unblock lifts a block, if there is one.
func (u *Users) Unblock(ctx context.Context, actorID, id uuid.UUID) (User, error) {
	return u.update(ctx, id, func(tx *gorm.DB, user *User) error {
		if !user.Blocked {
			return nil
		}
		user.Blocked, user.BlockReason = false, nil
		return recordAction(tx, audit.UserUnblocked, &actorID, *user, "")
	})
}

func recordAction(tx *gorm.DB, action audit.Action, actorID *uuid.UUID, subject User, detail string) error {
	return audit.Record(tx, audit.Entry{
		Action:        action,
		ActorID:       actorID,
		Subject:       subject.getLabel(),
		SubjectUserID: &subject.ID,
		Detail:        detail,
	})
}
