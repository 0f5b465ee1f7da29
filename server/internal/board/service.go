package board

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/account"
	"belfry/server/internal/clock"
	"belfry/server/internal/push"
)

// PushSender stores notifications in the transaction of their cause. EmitPending delivers them
// after the commit.
type PushSender interface {
	SendNewReport(tx *gorm.DB, report push.ReportPush) error
	SendReportStatus(tx *gorm.DB, report push.ReportPush, status string) error
	SendReportReply(tx *gorm.DB, report push.ReportPush) error
	SendPostHidden(tx *gorm.DB, postID uuid.UUID) error
	DeletePost(tx *gorm.DB, postID uuid.UUID) error
	EmitPending(ctx context.Context)
}

// Service enforces the rules of the board. A viewer parameter is nil for an anonymous reader.
type Service struct {
	db          *gorm.DB
	now         clock.Clock
	pushSender  PushSender
	broadcaster *Broadcaster
}

// NewService returns a Service.
func NewService(db *gorm.DB, now clock.Clock, pushSender PushSender, broadcaster *Broadcaster) *Service {
	return &Service{db: db, now: now, pushSender: pushSender, broadcaster: broadcaster}
}

// changePost runs change in a transaction that holds the lock on the post, and returns the post as
// actor sees it afterwards.
func (s *Service) changePost(
	ctx context.Context,
	actor account.User,
	id uuid.UUID,
	change func(tx *gorm.DB, current Post) error,
) (Post, error) {
	var changed Post
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := findLockedPost(tx, &actor, id)
		if err != nil {
			return err
		}
		if err := change(tx, current); err != nil {
			return err
		}
		changed, err = findPost(tx, &actor, id)
		return err
	})
	return changed, err
}
