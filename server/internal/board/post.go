// Package board implements the community board: posts, hearts, reports to the town hall, flags
// and mutes.
package board

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"belfry/server/internal/account"
	"belfry/server/internal/media"
)

// Category is the topic of a post.
type Category string

// The categories. Ideas and defects are reports to the town hall.
const (
	CategoryHelp     Category = "help"
	CategoryJobs     Category = "jobs"
	CategoryProjects Category = "projects"
	CategoryLeisure  Category = "leisure"
	CategoryEvents   Category = "events"
	CategoryIdea     Category = "idea"
	CategoryDefect   Category = "defect"
)

var categories = []Category{
	CategoryHelp, CategoryJobs, CategoryProjects, CategoryLeisure, CategoryEvents, CategoryIdea, CategoryDefect,
}

// IsReport reports whether posts of this category have a number and a status.
func (c Category) IsReport() bool {
	return c == CategoryIdea || c == CategoryDefect
}

// Visibility says who sees a post.
type Visibility string

// Only its author and the editors see a hidden post.
const (
	Visible Visibility = "visible"
	Hidden  Visibility = "hidden"
)

// Post is a post as one viewer sees it; scanPosts fills it. A withdrawn report has an empty Text
// and no author, media or location.
type Post struct {
	ID         uuid.UUID
	AuthorID   *uuid.UUID
	AuthorName *string
	Category   Category
	Text       string
	Media      media.File
	Latitude   *float64
	Longitude  *float64
	HeartCount int
	// Hearted is whether the viewer has given a heart.
	Hearted bool

	Visibility          Visibility
	HiddenAutomatically bool
	HiddenReason        *string

	// ReportNumber and ReportStatus are zero unless the category is a report.
	ReportNumber  int
	ReportStatus  Status
	ReportUpdates []ReportUpdate
	Withdrawn     bool

	CreatedAt time.Time
	EditedAt  *time.Time
}

// GetHistory returns the timeline of a report, starting with its receipt.
func (p Post) GetHistory() []ReportUpdate {
	return append([]ReportUpdate{{Status: StatusReceived, CreatedAt: p.CreatedAt}}, p.ReportUpdates...)
}

// GetOfficialReply returns the latest reply to a report, or nil.
func (p Post) GetOfficialReply() *string {
	for _, update := range slices.Backward(p.ReportUpdates) {
		if update.OfficialReply != nil {
			return update.OfficialReply
		}
	}
	return nil
}

func (p Post) isAuthoredBy(userID uuid.UUID) bool {
	return p.AuthorID != nil && *p.AuthorID == userID
}

// isVisibleTo takes nil for a viewer who is not signed in.
func (p Post) isVisibleTo(viewer *account.User) bool {
	return p.Visibility == Visible || viewer != nil && (viewer.IsEditor() || p.isAuthoredBy(viewer.ID))
}
