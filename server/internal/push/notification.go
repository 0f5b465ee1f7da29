package push

import (
	"time"

	"github.com/google/uuid"

	"belfry/server/internal/i18n"
)

// Kind tells the app what a notification opens.
type Kind string

// The kinds of notification.
const (
	KindNews         Kind = "news"
	KindAlert        Kind = "alert"
	KindReportStatus Kind = "report_status"
	KindNewReport    Kind = "new_report"
	KindPostHidden   Kind = "post_hidden"
)

// Notification is a message in the language of one device. All devices get the same ID.
type Notification struct {
	ID        uuid.UUID  `json:"id"`
	Kind      Kind       `json:"kind"`
	Title     string     `json:"title"`
	Body      string     `json:"body"`
	NewsID    *uuid.UUID `json:"newsId,omitempty"`
	PostID    *uuid.UUID `json:"postId,omitempty"`
	CreatedAt time.Time  `json:"createdAt"`
}

// storedNotification is a row of notifications. Its texts are the messages MessageID+".title"
// and MessageID+".body", rendered on delivery, so they follow a change of the device's language.
type storedNotification struct {
	ID          uuid.UUID
	Kind        Kind
	Topic       *Topic
	NewsID      *uuid.UUID
	PostID      *uuid.UUID
	MessageID   string
	Arguments   map[string]any `gorm:"serializer:json"`
	DeviceCount int
	Suspended   bool
	Emitted     bool
	CreatedAt   time.Time
}

func (storedNotification) TableName() string {
	return "notifications"
}

func (n storedNotification) localize(localizer i18n.Localizer) Notification {
	return Notification{
		ID:        n.ID,
		Kind:      n.Kind,
		Title:     localizer.Translate(n.MessageID+".title", n.Arguments),
		Body:      localizer.Translate(n.MessageID+".body", n.Arguments),
		NewsID:    n.NewsID,
		PostID:    n.PostID,
		CreatedAt: n.CreatedAt,
	}
}
