package push

import (
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/account"
)

// ReportPush describes a report. Excerpt is the start of its text or of its latest reply.
type ReportPush struct {
	PostID   uuid.UUID
	AuthorID uuid.UUID
	Number   int
	Excerpt  string
}

// SendNewReport notifies the editors, except for one who is the report's author.
func (s *Sender) SendNewReport(tx *gorm.DB, report ReportPush) error {
	notification := report.buildNotification(KindNewReport, "push.new_report")
	return storeNotification(tx, notification, selectEditorDevices(tx).Where("user_id <> ?", report.AuthorID))
}

// SendReportStatus tells the report's author its new status.
func (s *Sender) SendReportStatus(tx *gorm.DB, report ReportPush, status string) error {
	return sendToAuthor(tx, report, "push.report_"+status)
}

// SendReportReply tells the report's author of a reply that left the status unchanged.
func (s *Sender) SendReportReply(tx *gorm.DB, report ReportPush) error {
	return sendToAuthor(tx, report, "push.report_reply")
}

// SendPostHidden tells the editors that flags have hidden a post. It quotes none of the post.
func (s *Sender) SendPostHidden(tx *gorm.DB, postID uuid.UUID) error {
	return storeNotification(tx, storedNotification{
		Kind:      KindPostHidden,
		PostID:    &postID,
		MessageID: "push.post_hidden",
		Arguments: map[string]any{},
	}, selectEditorDevices(tx))
}

// DeletePost drops the notifications about a post, which may quote its text.
func (s *Sender) DeletePost(tx *gorm.DB, postID uuid.UUID) error {
	if err := tx.Where("post_id = ?", postID).Delete(&storedNotification{}).Error; err != nil {
		return fmt.Errorf("delete the notifications of post %s: %w", postID, err)
	}
	return nil
}

func sendToAuthor(tx *gorm.DB, report ReportPush, messageID string) error {
	notification := report.buildNotification(KindReportStatus, messageID)
	notification.Topic = new(TopicReplies)
	return storeNotification(tx, notification, selectSubscribers(tx, TopicReplies).Where("user_id = ?", report.AuthorID))
}

func (r ReportPush) buildNotification(kind Kind, messageID string) storedNotification {
	return storedNotification{
		Kind:      kind,
		PostID:    &r.PostID,
		MessageID: messageID,
		// A JSON number would be read back as a float and printed with an exponent.
		Arguments: map[string]any{"Number": strconv.Itoa(r.Number), "Excerpt": r.Excerpt},
	}
}

func selectEditorDevices(db *gorm.DB) *gorm.DB {
	return db.Model(&Device{}).Where("user_id IN (SELECT id FROM users WHERE role <> ?)", account.RoleResident)
}
