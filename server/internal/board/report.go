package board

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/account"
	"belfry/server/internal/idempotency"
)

// Status is the progress of a report.
type Status string

// The statuses. Done and rejected are final.
const (
	StatusReceived   Status = "received"
	StatusInProgress Status = "in_progress"
	StatusDone       Status = "done"
	StatusRejected   Status = "rejected"
)

var nextStatuses = map[Status][]Status{
	StatusReceived:   {StatusInProgress, StatusRejected},
	StatusInProgress: {StatusDone, StatusRejected},
}

// ReportUpdate is a change of status, an official reply, or both. Its JSON names are the columns
// of report_updates, which selectPosts reads as JSON.
type ReportUpdate struct {
	PostID        uuid.UUID `json:"post_id"`
	Status        Status    `json:"status"`
	OfficialReply *string   `json:"official_reply"`
	// EditorID is nil for the receipt, and once the editor's account is deleted.
	EditorID  *uuid.UUID `json:"editor_id"`
	CreatedAt time.Time  `json:"created_at"`
}

// StatusChange is an editor's request. OfficialReply may be empty.
type StatusChange struct {
	Status        Status
	OfficialReply string
}

// SetStatus moves a report to another status, or adds a reply under its current one, and notifies
// the author. A repeated call with the same key changes nothing.
func (s *Service) SetStatus(ctx context.Context, editor account.User, id uuid.UUID, change StatusChange, key idempotency.Key) (Post, error) {
	// A key that is reused for another report must not suppress its change.
	key.Operation += " " + id.String()
	update := ReportUpdate{PostID: id, Status: change.Status, OfficialReply: trimToNil(change.OfficialReply), EditorID: &editor.ID}
	post, err := s.changePost(ctx, editor, id, func(tx *gorm.DB, current Post) error {
		if _, isNew, err := idempotency.Claim(tx, key); err != nil || !isNew {
			return err
		}
		if err := validateUpdate(current, update); err != nil {
			return err
		}
		if err := tx.Create(&update).Error; err != nil {
			return fmt.Errorf("insert update of report %s: %w", id, err)
		}
		if err := updatePostColumns(tx, id, map[string]any{"report_status": update.Status}); err != nil {
			return err
		}
		return s.notifyAuthor(tx, current, update)
	})
	if err != nil {
		return Post{}, err
	}
	s.broadcaster.announceReportStatus(ctx, id)
	s.pushSender.EmitPending(ctx)
	return post, nil
}

func validateUpdate(current Post, update ReportUpdate) error {
	isTransition := update.Status != current.ReportStatus
	switch {
	case !current.Category.IsReport():
		return ErrNotReport
	case isTransition && !slices.Contains(nextStatuses[current.ReportStatus], update.Status):
		return ErrInvalidStatusTransition
	case !isTransition && update.OfficialReply == nil:
		return ErrStatusUnchanged
	case update.Status == StatusRejected && update.OfficialReply == nil:
		return errReplyRequired
	default:
		return nil
	}
}

// notifyAuthor takes the report as it was before update.
func (s *Service) notifyAuthor(tx *gorm.DB, report Post, update ReportUpdate) error {
	if report.Withdrawn {
		return nil
	}
	quotedText := report.Text
	if update.OfficialReply != nil {
		quotedText = *update.OfficialReply
	}
	if update.Status == report.ReportStatus {
		return s.pushSender.SendReportReply(tx, buildReportPush(report, quotedText))
	}
	return s.pushSender.SendReportStatus(tx, buildReportPush(report, quotedText), string(update.Status))
}
