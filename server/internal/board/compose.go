package board

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/account"
	"belfry/server/internal/idempotency"
	"belfry/server/internal/media"
	"belfry/server/internal/push"
)

const editWindow = 24 * time.Hour

// Location is a WGS 84 position.
type Location struct {
	Latitude  float64
	Longitude float64
}

// Draft is a post to be created.
type Draft struct {
	Category Category
	Text     string
	MediaID  uuid.UUID
	Location *Location
}

// CreatePost publishes a post. A repeated call with the same key returns the first call's post.
func (s *Service) CreatePost(ctx context.Context, author account.User, draft Draft, key idempotency.Key) (Post, error) {
	if err := validateDraft(author, draft); err != nil {
		return Post{}, err
	}
	var post Post
	var isNew bool
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		var id uuid.UUID
		id, isNew, err = idempotency.Claim(tx, key)
		if err != nil {
			return err
		}
		if isNew {
			post, err = s.insertPost(tx, author, id, draft)
		} else {
			post, err = findPost(tx, &author, id)
		}
		return err
	})
	if err != nil {
		return Post{}, err
	}
	if isNew {
		s.broadcaster.announceCreation(ctx, post.ID)
		s.pushSender.EmitPending(ctx)
	}
	return post, nil
}

func validateDraft(author account.User, draft Draft) error {
	switch {
	case author.DisplayName == nil || !author.AcceptsRules:
		return ErrProfileIncomplete
	case trimToNil(draft.Text) == nil:
		return errTextRequired
	case draft.Location != nil && !draft.Category.IsReport():
		return errLocationNotAllowed
	default:
		return nil
	}
}

func (s *Service) insertPost(tx *gorm.DB, author account.User, id uuid.UUID, draft Draft) (Post, error) {
	if _, err := media.Attach(tx, draft.MediaID, author.ID, media.TypeImage, media.TypeVideo); err != nil {
		return Post{}, err
	}
	if err := media.SetPublic(tx, true, draft.MediaID); err != nil {
		return Post{}, err
	}
	if err := tx.Table("posts").Create(s.buildPostColumns(author, id, draft)).Error; err != nil {
		return Post{}, fmt.Errorf("insert post: %w", err)
	}
	post, err := findPost(tx, &author, id)
	if err != nil || !post.Category.IsReport() {
		return post, err
	}
	return post, s.pushSender.SendNewReport(tx, buildReportPush(post, post.Text))
}

func (s *Service) buildPostColumns(author account.User, id uuid.UUID, draft Draft) map[string]any {
	columns := map[string]any{
		"id":         id,
		"author_id":  author.ID,
		"category":   draft.Category,
		"text":       trimToNil(draft.Text),
		"media_id":   draft.MediaID,
		"created_at": s.now(),
	}
	if draft.Category.IsReport() {
		columns["report_number"] = gorm.Expr("nextval('report_numbers')")
		columns["report_status"] = StatusReceived
	}
	if draft.Location != nil {
		columns["latitude"] = draft.Location.Latitude
		columns["longitude"] = draft.Location.Longitude
	}
	return columns
}

// buildReportPush requires a report that has not been withdrawn.
func buildReportPush(report Post, quotedText string) push.ReportPush {
	return push.ReportPush{
		PostID:   report.ID,
		AuthorID: *report.AuthorID,
		Number:   report.ReportNumber,
		Excerpt:  GetExcerpt(quotedText),
	}
}

// EditPost replaces the text of author's post within editWindow. A hidden post stays hidden.
func (s *Service) EditPost(ctx context.Context, author account.User, id uuid.UUID, text string) (Post, error) {
	trimmedText := trimToNil(text)
	post, err := s.changePost(ctx, author, id, func(tx *gorm.DB, current Post) error {
		switch {
		case !current.isAuthoredBy(author.ID):
			return ErrNotAuthor
		case s.now().Sub(current.CreatedAt) > editWindow:
			return ErrEditWindowClosed
		case trimmedText == nil:
			return errTextRequired
		case *trimmedText == current.Text:
			return nil
		default:
			return updatePostColumns(tx, id, map[string]any{"text": trimmedText, "edited_at": s.now()})
		}
	})
	if err != nil {
		return Post{}, err
	}
	s.broadcaster.announceUpdate(ctx, id)
	return post, nil
}
