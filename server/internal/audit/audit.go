// Package audit keeps the log of what the town hall's staff did.
package audit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/paging"
)

// Action is what was done.
type Action string

// The actions, as the contract's AuditAction lists them.
const (
	NewsPublished   Action = "news_published"
	NewsDeleted     Action = "news_deleted"
	PostHidden      Action = "post_hidden"
	PostRestored    Action = "post_restored"
	PostKept        Action = "post_kept"
	UserBlocked     Action = "user_blocked"
	UserUnblocked   Action = "user_unblocked"
	RoleChanged     Action = "role_changed"
	EntryDeleted    Action = "entry_deleted"
	CategoryDeleted Action = "category_deleted"
	ImportApplied   Action = "import_applied"
)

// Entry describes one action.
type Entry struct {
	Action Action
	// ActorID is nil for the command line.
	ActorID *uuid.UUID
	// Subject is the title or name of what was acted on.
	Subject string
	// SubjectUserID is the user whose name or words Subject quotes. Deleting that account clears
	// Subject and Detail.
	SubjectUserID *uuid.UUID
	// Detail is the reason or the new role, if there is one.
	Detail string
}

// LoggedEntry is an entry as it is read back.
type LoggedEntry struct {
	Entry
	ID        int64
	PublicID  uuid.UUID
	ActorName *string
	// IsErased is true once the account of SubjectUserID has been deleted.
	IsErased  bool
	CreatedAt time.Time
}

type sequenceKey struct {
	ID int64 `json:"i"`
}

// Record logs entry in tx, the transaction that performs the action.
func Record(tx *gorm.DB, entry Entry) error {
	err := tx.Exec(`
		INSERT INTO audit_entries (action, actor_id, subject, subject_user_id, detail, created_at)
		VALUES (?, ?, ?, ?, ?, ?)`,
		entry.Action, entry.ActorID, entry.Subject, entry.SubjectUserID, entry.Detail, tx.NowFunc()).Error
	if err != nil {
		return fmt.Errorf("record %s in audit log: %w", entry.Action, err)
	}
	return nil
}

// Log reads the entries.
type Log struct {
	db *gorm.DB
}

// NewLog returns the log stored in db.
func NewLog(db *gorm.DB) *Log {
	return &Log{db: db}
}

// List returns a page of entries, newest first.
func (l *Log) List(ctx context.Context, cursor *string) (paging.Page[LoggedEntry], error) {
	query := l.db.WithContext(ctx).Table("audit_entries").
		Select("audit_entries.*, coalesce(users.display_name, users.email) AS actor_name").
		Joins("LEFT JOIN users ON users.id = audit_entries.actor_id").
		Order("audit_entries.id DESC")
	return paging.Find(query, cursor,
		func(query *gorm.DB, key sequenceKey) *gorm.DB { return query.Where("audit_entries.id < ?", key.ID) },
		func(entry LoggedEntry) sequenceKey { return sequenceKey{ID: entry.ID} })
}
