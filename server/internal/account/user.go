// Package account implements sign-in, sessions, profiles, roles, blocking and account deletion.
package account

import (
	"time"

	"github.com/google/uuid"
)

// Role is a set of rights.
type Role string

// The roles, in ascending order of rights.
const (
	RoleResident   Role = "resident"
	RoleEditor     Role = "editor"
	RoleMaintainer Role = "maintainer"
)

var roleRanks = map[Role]int{RoleResident: 1, RoleEditor: 2, RoleMaintainer: 3}

// IsValid reports whether r is one of the declared roles.
func (r Role) IsValid() bool {
	return roleRanks[r] > 0
}

// Includes reports whether r has every right of other.
func (r Role) Includes(other Role) bool {
	return other.IsValid() && roleRanks[r] >= roleRanks[other]
}

// User is a row of the table users.
type User struct {
	ID    uuid.UUID
	Email string
	// DisplayName is nil until the user chooses one.
	DisplayName    *string
	Role           Role
	AcceptsRules   bool
	ReceivesDigest bool
	Blocked        bool
	BlockReason    *string
	CreatedAt      time.Time
}

// IsEditor reports whether the user is an editor or a maintainer.
func (u User) IsEditor() bool {
	return u.Role.Includes(RoleEditor)
}

// getLabel names the user for the town hall's staff.
func (u User) getLabel() string {
	if u.DisplayName != nil {
		return *u.DisplayName
	}
	return u.Email
}
