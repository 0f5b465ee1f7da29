package waste

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"belfry/server/internal/apperror"
	"belfry/server/internal/clock"
	"belfry/server/internal/config"
	"belfry/server/internal/idempotency"
	"belfry/server/internal/localdate"
)

// ErrDuplicate means that the village already has that type on that date.
var ErrDuplicate = apperror.New(apperror.Conflict, "waste_collection_exists")

// Service reads, edits and imports collection dates.
type Service struct {
	db           *gorm.DB
	now          clock.Clock
	municipality *config.Municipality
}

// NewService returns the service for the villages of municipality.
func NewService(db *gorm.DB, now clock.Clock, municipality *config.Municipality) *Service {
	return &Service{db: db, now: now, municipality: municipality}
}

// ListUpcoming returns the collections from today on. A nil villageID selects every village.
func (s *Service) ListUpcoming(ctx context.Context, villageID *string) ([]Collection, error) {
	if villageID == nil {
		return s.listFrom(ctx, s.listVillageIDs(), s.getToday())
	}
	if err := s.checkVillage("villageId", *villageID); err != nil {
		return nil, err
	}
	return s.listFrom(ctx, []string{*villageID}, s.getToday())
}

// FindCalendarEnd returns the earliest last date among the villages that have dates, or nil.
func (s *Service) FindCalendarEnd(ctx context.Context) (*time.Time, error) {
	var calendarEnd *time.Time
	err := s.db.WithContext(ctx).Raw(`
		SELECT min((SELECT max(date) FROM waste_collections WHERE village_id = village))
		FROM unnest(?::text[]) AS village`, pq.Array(s.listVillageIDs())).Row().Scan(&calendarEnd)
	if err != nil {
		return nil, fmt.Errorf("find end of waste calendar: %w", err)
	}
	return calendarEnd, nil
}

// Create adds one collection.
func (s *Service) Create(ctx context.Context, idempotencyKey idempotency.Key, key Key) (Collection, error) {
	if err := s.checkVillage("villageId", key.VillageID); err != nil {
		return Collection{}, err
	}
	var collection Collection
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		id, isNew, err := idempotency.Claim(tx, idempotencyKey)
		if err != nil {
			return err
		}
		if !isNew {
			return tx.Take(&collection, "id = ?", id).Error
		}
		collection = Collection{ID: id, Key: key}
		return tx.Create(&collection).Error
	})
	return collection, mapDuplicate(err)
}

// Update moves a collection to key.
func (s *Service) Update(ctx context.Context, id uuid.UUID, key Key) (Collection, error) {
	if err := s.checkVillage("villageId", key.VillageID); err != nil {
		return Collection{}, err
	}
	collection := Collection{ID: id, Key: key}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := recordCorrection(tx, id); err != nil {
			return err
		}
		return tx.Save(&collection).Error
	})
	return collection, mapDuplicate(err)
}

// Delete removes a collection.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := recordCorrection(tx, id); err != nil {
			return err
		}
		return tx.Delete(&Collection{}, "id = ?", id).Error
	})
}

// recordCorrection locks the collection and records its key, which is about to be vacated.
func recordCorrection(tx *gorm.DB, id uuid.UUID) error {
	var collection Collection
	if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&collection, "id = ?", id).Error; err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "village_id"}, {Name: "date"}, {Name: "type"}},
		DoUpdates: clause.AssignmentColumns([]string{"collection_id"}),
	}).Create(&correction{Key: collection.Key, CollectionID: &id}).Error
}

func (s *Service) listFrom(ctx context.Context, villageIDs []string, firstDate time.Time) ([]Collection, error) {
	var collections []Collection
	err := s.db.WithContext(ctx).Where("village_id IN ? AND date >= ?", villageIDs, firstDate).
		Order("date, village_id, type").Find(&collections).Error
	if err != nil {
		return nil, fmt.Errorf("list waste collections: %w", err)
	}
	return collections, nil
}

func (s *Service) listVillageIDs() []string {
	villageIDs := make([]string, len(s.municipality.Villages))
	for index, village := range s.municipality.Villages {
		villageIDs[index] = village.ID
	}
	return villageIDs
}

func (s *Service) checkVillage(field, villageID string) error {
	if _, found := s.municipality.FindVillage(villageID); !found {
		return apperror.InvalidField(field, "unknown_village", nil)
	}
	return nil
}

func (s *Service) getToday() time.Time {
	return localdate.FromTime(s.now(), s.municipality.Location)
}

func mapDuplicate(err error) error {
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrDuplicate
	}
	return err
}
