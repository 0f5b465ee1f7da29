// Package news holds the town hall's news: editing, publishing, and the lists that residents read.
package news

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"belfry/server/internal/media"
)

// Status is the stage of an item's publication.
type Status string

// Residents see only published items.
const (
	StatusDraft     Status = "draft"
	StatusScheduled Status = "scheduled"
	StatusPublished Status = "published"
)

// Item is one piece of news.
type Item struct {
	ID uuid.UUID
	// Version rises with every save and with a scheduled publication.
	Version int
	Title   string
	Body    string
	// VillageIDs is empty for an item that concerns all villages.
	VillageIDs  pq.StringArray `gorm:"type:text[]"`
	Pinned      bool
	PinnedUntil *time.Time
	UrgentUntil *time.Time
	Status      Status
	// PublishAt is the date that residents see. Only a draft can lack it.
	PublishAt *time.Time
	// FirstPublishedAt marks that the item's one chance of a push has passed.
	FirstPublishedAt *time.Time
	SendPush         bool
	PushSent         bool
	AuthorID         *uuid.UUID
	EditorID         *uuid.UUID
	UpdatedAt        time.Time
	// Files is in the editor's order.
	Files []File
}

// File is an image or an attachment of an item.
type File struct {
	MediaID  uuid.UUID `gorm:"primaryKey"`
	ItemID   uuid.UUID
	Position int
	// Label is an image's description or an attachment's name.
	Label string
	Media media.File
}

// TableName implements GORM's schema.Tabler.
func (Item) TableName() string {
	return "news_items"
}

// TableName implements GORM's schema.Tabler.
func (File) TableName() string {
	return "news_files"
}

// IsPinned reports whether the item has a pin that has not ended at now.
func (i Item) IsPinned(now time.Time) bool {
	return i.Pinned && (i.PinnedUntil == nil || i.PinnedUntil.After(now))
}

// IsUrgent reports whether the item is an alert that has not ended at now.
func (i Item) IsUrgent(now time.Time) bool {
	return i.UrgentUntil != nil && i.UrgentUntil.After(now)
}

// GetFiles returns the item's images or its attachments.
func (i Item) GetFiles(mediaType media.Type) []File {
	var files []File
	for _, file := range i.Files {
		if file.Media.Type == mediaType {
			files = append(files, file)
		}
	}
	return files
}

func getMediaIDs(files []File) []uuid.UUID {
	ids := make([]uuid.UUID, len(files))
	for index, file := range files {
		ids[index] = file.MediaID
	}
	return ids
}
