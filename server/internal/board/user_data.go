package board

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// Heart is one user's heart on a post. Its JSON form is part of the account export.
type Heart struct {
	PostID    uuid.UUID `json:"postId"`
	CreatedAt time.Time `json:"createdAt"`
}

// UserData is all that the board holds on a user. It leaves out the flags on the user's posts,
// whose authors stay anonymous.
type UserData struct {
	Posts      []Post
	Hearts     []Heart
	Flags      []Flag
	MutedUsers []MutedUser
	// ReportUpdates are those that the user made as an editor.
	ReportUpdates []ReportUpdate
}

// GetUserData reads the board's part of the account export.
func (s *Service) GetUserData(ctx context.Context, userID uuid.UUID) (UserData, error) {
	db := s.db.WithContext(ctx)
	var data UserData
	var postsErr, mutesErr error
	data.Posts, postsErr = listAllPostsOf(db, userID)
	data.MutedUsers, mutesErr = listMutedUsers(db, userID)
	err := errors.Join(
		postsErr,
		mutesErr,
		db.Where("user_id = ?", userID).Order("created_at").Find(&data.Hearts).Error,
		db.Where("user_id = ?", userID).Order("created_at").Find(&data.Flags).Error,
		db.Where("editor_id = ?", userID).Order("id").Find(&data.ReportUpdates).Error,
	)
	if err != nil {
		return UserData{}, fmt.Errorf("read the user's board data: %w", err)
	}
	return data, nil
}
