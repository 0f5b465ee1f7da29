package audit

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ExportedEntry is an entry in a user's data export. It names no other person.
type ExportedEntry struct {
	Action    Action    `json:"action"`
	IsOwn     bool      `json:"doneByMe"`
	Subject   string    `json:"subject,omitempty"`
	Detail    string    `json:"detail,omitempty"`
	CreatedAt time.Time `json:"at"`
}

// ExportUserEntries returns what a user did, and what was done to the user.
func ExportUserEntries(db *gorm.DB, userID uuid.UUID) ([]ExportedEntry, error) {
	entries := []ExportedEntry{}
	err := db.Raw(`
		SELECT action, created_at, actor_id IS NOT DISTINCT FROM @user AS is_own,
			CASE WHEN subject_user_id <> @user THEN '' ELSE subject END AS subject,
			CASE WHEN subject_user_id <> @user THEN '' ELSE detail END AS detail
		FROM audit_entries WHERE actor_id = @user OR subject_user_id = @user
		ORDER BY id`, map[string]any{"user": userID}).Scan(&entries).Error
	if err != nil {
		return nil, fmt.Errorf("export audit entries: %w", err)
	}
	return entries, nil
}

// EraseSubject removes the name and words of a user from the entries about them.
func EraseSubject(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Exec("UPDATE audit_entries SET subject = '', detail = '', is_erased = true WHERE subject_user_id = ?", userID).Error
	if err != nil {
		return fmt.Errorf("erase audit subject: %w", err)
	}
	return nil
}
