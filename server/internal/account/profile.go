package account

import (
	"context"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/api"
	"belfry/server/internal/apperror"
)

// ProfileUpdate holds the fields to change. A nil field keeps its value.
type ProfileUpdate struct {
	DisplayName    *string
	AcceptsRules   *bool
	ReceivesDigest *bool
}

// UpdateProfile applies a user's own changes.
func (u *Users) UpdateProfile(ctx context.Context, id uuid.UUID, update ProfileUpdate) (User, error) {
	return u.update(ctx, id, func(_ *gorm.DB, user *User) error {
		if update.DisplayName != nil {
			name, err := normalizeDisplayName(*update.DisplayName)
			if err != nil {
				return err
			}
			// The name appears on the user's earlier posts, so a new one would be a way to post.
			if user.Blocked && user.DisplayName != nil && *user.DisplayName != name {
				return errBlockedRename
			}
			user.DisplayName = &name
		}
		if update.AcceptsRules != nil {
			user.AcceptsRules = *update.AcceptsRules
		}
		if update.ReceivesDigest != nil {
			user.ReceivesDigest = *update.ReceivesDigest
		}
		return nil
	})
}

// normalizeDisplayName collapses white space, and refuses the characters that would garble the
// text around the name.
func normalizeDisplayName(name string) (string, error) {
	name = strings.Join(strings.Fields(name), " ")
	minLength := api.GetSchema("UserUpdate").Properties["displayName"].Value.MinLength
	if uint64(utf8.RuneCountInString(name)) < minLength { //nolint:gosec // A count is never negative.
		return "", apperror.InvalidField("displayName", "too_short", apperror.Arguments{"Limit": minLength})
	}
	if strings.ContainsFunc(name, func(character rune) bool { return unicode.In(character, unicode.Cc, unicode.Bidi_Control) }) {
		return "", apperror.InvalidField("displayName", "invalid_characters", nil)
	}
	return name, nil
}
