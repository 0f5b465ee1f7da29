package board

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/apperror"
)

// MutedUser is an author whose posts one user does not want to see.
type MutedUser struct {
	ID          uuid.UUID
	DisplayName string
}

// MuteUser hides authorID's posts from userID alone. Only someone who has a post can be muted,
// because the list of mutes would otherwise reveal the name behind any user id.
func (s *Service) MuteUser(ctx context.Context, userID, authorID uuid.UUID) error {
	if userID == authorID {
		return ErrSelfMuted
	}
	// The no-op update counts a repeated mute as an affected row.
	insertion := s.db.WithContext(ctx).Exec(`
		INSERT INTO mutes (user_id, muted_user_id, created_at)
		SELECT ?, author_id, ? FROM posts WHERE author_id = ? LIMIT 1
		ON CONFLICT (user_id, muted_user_id) DO UPDATE SET created_at = mutes.created_at`,
		userID, s.now(), authorID)
	if insertion.Error != nil {
		return fmt.Errorf("mute user %s: %w", authorID, insertion.Error)
	}
	if insertion.RowsAffected == 0 {
		return apperror.ErrNotFound
	}
	return nil
}

// UnmuteUser reverts MuteUser. A repeat changes nothing.
func (s *Service) UnmuteUser(ctx context.Context, userID, authorID uuid.UUID) error {
	err := s.db.WithContext(ctx).Exec("DELETE FROM mutes WHERE user_id = ? AND muted_user_id = ?", userID, authorID).Error
	if err != nil {
		return fmt.Errorf("unmute user %s: %w", authorID, err)
	}
	return nil
}

// ListMutedUsers returns the authors whom userID has muted, by name.
func (s *Service) ListMutedUsers(ctx context.Context, userID uuid.UUID) ([]MutedUser, error) {
	return listMutedUsers(s.db.WithContext(ctx), userID)
}

func listMutedUsers(db *gorm.DB, userID uuid.UUID) ([]MutedUser, error) {
	mutedUsers := []MutedUser{}
	err := db.Table("mutes").Select("users.id, users.display_name").
		Joins("JOIN users ON users.id = muted_user_id").Where("user_id = ?", userID).
		Order("normalize_text(users.display_name), users.id").Find(&mutedUsers).Error
	if err != nil {
		return nil, fmt.Errorf("list muted users: %w", err)
	}
	return mutedUsers, nil
}
