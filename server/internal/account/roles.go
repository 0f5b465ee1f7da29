package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/audit"
)

// SetRole assigns role to a user on behalf of a maintainer.
func (u *Users) SetRole(ctx context.Context, actorID, id uuid.UUID, role Role) (User, error) {
	return u.changeRole(ctx, &actorID, id, role)
}

// GrantRole assigns role on behalf of the command line, and creates the account if needed.
func (u *Users) GrantRole(ctx context.Context, email string, role Role) (User, error) {
	if !role.IsValid() {
		return User{}, fmt.Errorf("role must be %s, %s or %s, got %q", RoleResident, RoleEditor, RoleMaintainer, role)
	}
	normalized, err := normalizeEmail(email)
	if err != nil {
		return User{}, fmt.Errorf("%q is not a valid e-mail address", email)
	}
	user, err := findOrCreateUser(u.db.WithContext(ctx), normalized, false)
	if err != nil {
		return User{}, err
	}
	user, err = u.changeRole(ctx, nil, user.ID, role)
	switch {
	case errors.Is(err, errLastMaintainer):
		return User{}, fmt.Errorf("%s is the only maintainer: grant that role to another account first", normalized)
	case errors.Is(err, errBlockedNotGrantable):
		return User{}, fmt.Errorf("%s is blocked: unblock the account first", normalized)
	default:
		return user, err
	}
}

func (u *Users) changeRole(ctx context.Context, actorID *uuid.UUID, id uuid.UUID, role Role) (User, error) {
	return u.update(ctx, id, func(tx *gorm.DB, user *User) error {
		if user.Role == role {
			return nil
		}
		if user.Blocked {
			return errBlockedNotGrantable
		}
		if err := checkNotLastMaintainer(tx, *user); err != nil {
			return err
		}
		user.Role = role
		return recordAction(tx, audit.RoleChanged, actorID, *user, string(role))
	})
}

// checkNotLastMaintainer must precede the demotion or deletion of user in tx. Its lock keeps two
// maintainers from removing each other at the same time.
func checkNotLastMaintainer(tx *gorm.DB, user User) error {
	if user.Role != RoleMaintainer {
		return nil
	}
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended('maintainers', 0))").Error; err != nil {
		return fmt.Errorf("lock maintainers: %w", err)
	}
	var otherCount int64
	if err := tx.Model(&User{}).Where("role = 'maintainer' AND id <> ?", user.ID).Count(&otherCount).Error; err != nil {
		return fmt.Errorf("count maintainers: %w", err)
	}
	if otherCount == 0 {
		return errLastMaintainer
	}
	return nil
}
