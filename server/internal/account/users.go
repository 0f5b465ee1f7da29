package account

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"belfry/server/internal/database"
	"belfry/server/internal/paging"
)

// Users reads and changes accounts.
type Users struct {
	db *gorm.DB
}

// NewUsers returns the service for the accounts in db.
func NewUsers(db *gorm.DB) *Users {
	return &Users{db: db}
}

// UserQuery selects a page of accounts.
type UserQuery struct {
	// Search matches any part of the display name or the e-mail address.
	Search      string
	OnlyStaff   bool
	OnlyBlocked bool
	Cursor      *string
}

// List returns the matching accounts, newest first.
func (u *Users) List(ctx context.Context, userQuery UserQuery) (paging.Page[User], error) {
	query := u.db.WithContext(ctx).Model(&User{})
	if search := strings.TrimSpace(userQuery.Search); search != "" {
		query = query.Scopes(database.PlanEachCall).Where(
			"normalize_text(coalesce(display_name, '') || ' ' || email) LIKE normalize_text(?)",
			database.ContainsPattern(search))
	}
	if userQuery.OnlyStaff {
		query = query.Where("role <> 'resident'")
	}
	if userQuery.OnlyBlocked {
		query = query.Where("blocked")
	}
	return paging.FindNewestFirst(query, userQuery.Cursor, "created_at", "id", func(user User) paging.TimeKey {
		return paging.TimeKey{Time: user.CreatedAt, ID: user.ID}
	})
}

// update locks a user, applies change to it and saves it, in one transaction.
func (u *Users) update(ctx context.Context, id uuid.UUID, change func(tx *gorm.DB, user *User) error) (User, error) {
	var user User
	err := u.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&user, "id = ?", id).Error; err != nil {
			return err
		}
		if err := change(tx, &user); err != nil {
			return err
		}
		return tx.Select("*").Omit("id", "email", "created_at").Updates(&user).Error
	})
	if err != nil {
		return User{}, fmt.Errorf("update user %s: %w", id, err)
	}
	return user, nil
}

// findOrCreateUser returns the account of a normalized address. isBlocked applies to a new one.
func findOrCreateUser(tx *gorm.DB, email string, isBlocked bool) (User, error) {
	created := User{ID: uuid.New(), Email: email, Role: RoleResident, ReceivesDigest: true, Blocked: isBlocked}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&created).Error; err != nil {
		return User{}, fmt.Errorf("create user: %w", err)
	}
	var user User
	if err := tx.Take(&user, "email = ?", email).Error; err != nil {
		return User{}, fmt.Errorf("load user: %w", err)
	}
	return user, nil
}
