package news

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"belfry/server/internal/audit"
	"belfry/server/internal/media"
	"belfry/server/internal/push"
)

// PublishDue publishes the scheduled items whose time has come, each in its own transaction.
// Instances may run it at the same time: the row lock gives each item to one of them.
func (s *Service) PublishDue(ctx context.Context) error {
	for {
		_, err := s.write(ctx, s.publishNext)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("publish scheduled news: %w", err)
		}
	}
}

func (s *Service) publishNext(tx *gorm.DB) (Item, error) {
	var item Item
	err := withFiles(tx).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
		Order("publish_at").Take(&item, "status = 'scheduled' AND publish_at <= ?", s.now()).Error
	if err != nil {
		return Item{}, err
	}
	item.Status = StatusPublished
	if err := s.storeVersion(tx, &item, StatusScheduled); err != nil {
		return Item{}, err
	}
	return item, media.SetPublic(tx, true, getMediaIDs(item.Files)...)
}

// storeVersion writes item as its next version, together with the push and the audit entry that
// its change of status causes. The caller holds the row lock, or the item is new.
func (s *Service) storeVersion(tx *gorm.DB, item *Item, previousStatus Status) error {
	isPublished := item.Status == StatusPublished
	isFirstPublication := isPublished && item.FirstPublishedAt == nil
	if isFirstPublication {
		item.FirstPublishedAt = new(s.now())
		item.PushSent = item.SendPush
	}
	item.Version++
	if err := tx.Omit(clause.Associations).Save(item).Error; err != nil {
		return fmt.Errorf("save news item %s: %w", item.ID, err)
	}

	if err := s.updatePush(tx, *item, isFirstPublication); err != nil {
		return err
	}
	if !isPublished || previousStatus == StatusPublished {
		return nil
	}
	return audit.Record(tx, audit.Entry{Action: audit.NewsPublished, ActorID: item.EditorID, Subject: item.Title})
}

func (s *Service) updatePush(tx *gorm.DB, item Item, isFirstPublication bool) error {
	if !item.PushSent {
		return nil
	}
	message := push.NewsPush{
		NewsID:     item.ID,
		Title:      item.Title,
		Teaser:     BuildTeaser(item.Body),
		VillageIDs: item.VillageIDs,
		IsUrgent:   item.IsUrgent(s.now()),
	}
	if isFirstPublication {
		return s.pushSender.SendNews(tx, message)
	}
	return s.pushSender.UpdateNews(tx, message, item.Status == StatusPublished)
}
