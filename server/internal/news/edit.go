package news

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"belfry/server/internal/apperror"
	"belfry/server/internal/audit"
	"belfry/server/internal/idempotency"
	"belfry/server/internal/media"
)

// Create stores a new item by key's user. A repeated key returns the item of the first call.
func (s *Service) Create(ctx context.Context, key idempotency.Key, input Input) (Item, error) {
	return s.write(ctx, func(tx *gorm.DB) (Item, error) {
		id, isNew, err := idempotency.Claim(tx, key)
		if err != nil {
			return Item{}, err
		}
		if !isNew {
			return findItem(tx, id)
		}
		return s.saveItem(tx, Item{ID: id, AuthorID: &key.UserID, Status: StatusDraft}, key.UserID, input)
	})
}

// Update replaces an item, unless it has changed since the editor loaded that version. A
// repeated key changes nothing and returns the stored item.
func (s *Service) Update(ctx context.Context, key idempotency.Key, id uuid.UUID, version int, input Input) (Item, error) {
	// A key that is reused for another item or version must not suppress its change.
	key.Operation += fmt.Sprintf(" %s %d", id, version)
	return s.write(ctx, func(tx *gorm.DB) (Item, error) {
		item, err := lockItem(tx, id)
		if err != nil {
			return Item{}, err
		}
		if _, isNew, err := idempotency.Claim(tx, key); err != nil || !isNew {
			return item, err
		}
		if item.Version != version {
			return Item{}, apperror.ErrVersionConflict
		}
		return s.saveItem(tx, item, key.UserID, input)
	})
}

// Delete removes an item with its files and its unfetched notifications.
func (s *Service) Delete(ctx context.Context, editorID, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		item, err := lockItem(tx, id)
		if err != nil {
			return err
		}
		if err := tx.Delete(&Item{}, "id = ?", id).Error; err != nil {
			return fmt.Errorf("delete news item %s: %w", id, err)
		}
		if err := media.Delete(tx, getMediaIDs(item.Files)...); err != nil {
			return err
		}
		if err := s.pushSender.DeleteNews(tx, id); err != nil {
			return err
		}
		return audit.Record(tx, audit.Entry{Action: audit.NewsDeleted, ActorID: &editorID, Subject: item.Title})
	})
}

// write runs change in a transaction, and afterwards emits any push that it recorded or resumed.
func (s *Service) write(ctx context.Context, change func(tx *gorm.DB) (Item, error)) (Item, error) {
	var item Item
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		item, err = change(tx)
		return err
	})
	if err != nil {
		return Item{}, err
	}
	if item.PushSent {
		s.pushSender.EmitPending(ctx)
	}
	return item, nil
}

func (s *Service) saveItem(tx *gorm.DB, item Item, editorID uuid.UUID, input Input) (Item, error) {
	now := s.now()
	previousStatus := item.Status
	input.applyTo(&item, now)
	item.EditorID = &editorID
	if err := input.validate(item, s.municipality, now); err != nil {
		return Item{}, err
	}
	if err := s.storeVersion(tx, &item, previousStatus); err != nil {
		return Item{}, err
	}
	if err := replaceFiles(tx, item, editorID, input); err != nil {
		return Item{}, err
	}
	return findItem(tx, item.ID)
}

func lockItem(tx *gorm.DB, id uuid.UUID) (Item, error) {
	return findItem(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), id)
}
