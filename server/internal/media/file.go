// Package media stores, converts and serves uploaded images, videos and PDF documents.
//
// Every upload has one row and one directory. The row is written first and removed last, so
// whatever a crash leaves on disk is found by RemoveUnused.
package media

import (
	"time"

	"github.com/google/uuid"
)

// Type is the kind of content, as detected from the uploaded bytes.
type Type string

// The types of upload.
const (
	TypeImage    Type = "image"
	TypeVideo    Type = "video"
	TypeDocument Type = "document"
)

// Access says who may download a file.
type Access string

// Unattached and private files need a signed URL. Deleted files are not served.
const (
	AccessUnattached Access = "unattached"
	AccessPrivate    Access = "private"
	AccessPublic     Access = "public"
	AccessDeleted    Access = "deleted"
)

// Status is the progress of an upload's conversion.
type Status string

// Only a video is ever processing or failed. No client learns the id of an uploading file.
const (
	statusUploading  Status = "uploading"
	StatusProcessing Status = "processing"
	StatusReady      Status = "ready"
	StatusFailed     Status = "failed"
)

// File is one upload. Width and Height are those of the upright, converted picture.
type File struct {
	ID          uuid.UUID
	UploaderID  *uuid.UUID
	Type        Type
	Access      Access
	Status      Status
	Width       int
	Height      int
	DurationSec int
	// SizeBytes is the size of the upload, which for a document is also the size of the download.
	SizeBytes int64
	// IdempotencyKey is set once the upload is complete, so a retry can overtake a stalled attempt.
	IdempotencyKey *string
	CreatedAt      time.Time
}

// TableName implements GORM's schema.Tabler.
func (File) TableName() string {
	return "media"
}
