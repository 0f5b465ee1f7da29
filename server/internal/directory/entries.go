package directory

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/audit"
	"belfry/server/internal/idempotency"
)

// EntryFilter selects entries. The zero value selects all but the events that are over.
type EntryFilter struct {
	CategoryID   *uuid.UUID
	IncludesPast bool
}

// ListEntries returns the events by start, then the other entries by name.
func (s *Service) ListEntries(ctx context.Context, filter EntryFilter) ([]Entry, error) {
	var entries []Entry
	if err := s.selectEntries(ctx, filter).Order("event_start, lower(name), id").Find(&entries).Error; err != nil {
		return nil, fmt.Errorf("list entries: %w", err)
	}
	return entries, nil
}

// CountEntries returns the number of entries that residents see.
func (s *Service) CountEntries(ctx context.Context) (int, error) {
	var count int64
	if err := s.selectEntries(ctx, EntryFilter{}).Count(&count).Error; err != nil {
		return 0, fmt.Errorf("count entries: %w", err)
	}
	return int(count), nil
}

// GetEntry also returns an event that is over.
func (s *Service) GetEntry(ctx context.Context, id uuid.UUID) (Entry, error) {
	var entry Entry
	err := s.db.WithContext(ctx).Take(&entry, "id = ?", id).Error
	return entry, err
}

// CreateEntry stores entry under a new id.
func (s *Service) CreateEntry(ctx context.Context, key idempotency.Key, entry Entry) (Entry, error) {
	if err := s.prepareEntry(&entry); err != nil {
		return Entry{}, err
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		var isNew bool
		if entry.ID, isNew, err = idempotency.Claim(tx, key); err != nil || !isNew {
			return err
		}
		return tx.Create(&entry).Error
	})
	return s.getSavedEntry(ctx, entry.ID, err)
}

// UpdateEntry replaces the entry that has id.
func (s *Service) UpdateEntry(ctx context.Context, id uuid.UUID, entry Entry) (Entry, error) {
	if err := s.prepareEntry(&entry); err != nil {
		return Entry{}, err
	}
	err := s.db.WithContext(ctx).Where("id = ?", id).Select("*").Omit("id").Updates(&entry).Error
	return s.getSavedEntry(ctx, id, err)
}

// DeleteEntry deletes an entry and logs it.
func (s *Service) DeleteEntry(ctx context.Context, actorID, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var entry Entry
		if err := lockRows(tx).Take(&entry, "id = ?", id).Error; err != nil {
			return err
		}
		if err := tx.Delete(&entry).Error; err != nil {
			return fmt.Errorf("delete entry: %w", err)
		}
		return audit.Record(tx, audit.Entry{Action: audit.EntryDeleted, ActorID: &actorID, Subject: entry.Name})
	})
}

// LockEntries makes other writers of entries wait until tx ends; readers do not wait. A transaction
// that writes many entries calls it first, so that two of them cannot deadlock.
func LockEntries(tx *gorm.DB) error {
	if err := tx.Exec("LOCK TABLE directory_entries IN EXCLUSIVE MODE").Error; err != nil {
		return fmt.Errorf("lock entries: %w", err)
	}
	return nil
}

func (s *Service) selectEntries(ctx context.Context, filter EntryFilter) *gorm.DB {
	query := s.db.WithContext(ctx).Model(&Entry{})
	if filter.CategoryID != nil {
		query = query.Where("category_id = ?", *filter.CategoryID)
	}
	if !filter.IncludesPast {
		query = query.Where("expires_at IS NULL OR expires_at > ?", s.now())
	}
	return query
}

func (s *Service) prepareEntry(entry *Entry) error {
	entry.ExpiresAt = entry.Event.GetExpiry(s.zone)
	return normalizeEntry(entry)
}

// getSavedEntry reads an entry back after a write that ended with saveErr.
func (s *Service) getSavedEntry(ctx context.Context, id uuid.UUID, saveErr error) (Entry, error) {
	if errors.Is(saveErr, gorm.ErrForeignKeyViolated) {
		return Entry{}, NewUnknownCategoryError("categoryId")
	}
	if saveErr != nil {
		return Entry{}, fmt.Errorf("save entry: %w", saveErr)
	}
	return s.GetEntry(ctx, id)
}
