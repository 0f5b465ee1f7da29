package directory

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"belfry/server/internal/apperror"
	"belfry/server/internal/audit"
	"belfry/server/internal/idempotency"
)

const defaultColor = "slate"

// Errors of the category operations.
var (
	ErrCategoryNotEmpty = apperror.New(apperror.Invalid, "category_not_empty").WithField("moveTo", "required", nil)
	ErrOrderOutdated    = apperror.New(apperror.Conflict, "category_order_outdated")
)

// CategoryInput holds what a maintainer sets. An empty Color keeps the current or default colour.
type CategoryInput struct {
	Title string
	Icon  string
	Color string
}

// ListCategories returns every category in order.
func (s *Service) ListCategories(ctx context.Context) ([]Category, error) {
	var categories []Category
	if err := s.db.WithContext(ctx).Order("position, id").Find(&categories).Error; err != nil {
		return nil, fmt.Errorf("list categories: %w", err)
	}
	return categories, nil
}

// CreateCategory adds a category at the end.
func (s *Service) CreateCategory(ctx context.Context, key idempotency.Key, input CategoryInput) (Category, error) {
	var category Category
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		id, isNew, err := idempotency.Claim(tx, key)
		if err != nil {
			return err
		}
		if !isNew {
			return tx.Take(&category, "id = ?", id).Error
		}
		category = Category{ID: id, Key: id.String(), Color: defaultColor}
		if err := s.applyInput(&category, input); err != nil {
			return err
		}
		if err := tx.Raw("SELECT coalesce(max(position) + 1, 0) FROM categories").Scan(&category.Position).Error; err != nil {
			return err
		}
		return tx.Create(&category).Error
	})
	return category, err
}

// UpdateCategory replaces the title, icon and colour.
func (s *Service) UpdateCategory(ctx context.Context, id uuid.UUID, input CategoryInput) (Category, error) {
	var category Category
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockRows(tx).Take(&category, "id = ?", id).Error; err != nil {
			return err
		}
		if err := s.applyInput(&category, input); err != nil {
			return err
		}
		return tx.Save(&category).Error
	})
	return category, err
}

// SetCategoryOrder orders the categories as ids does, which must name each of them once.
func (s *Service) SetCategoryOrder(ctx context.Context, ids []uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var categories []Category
		if err := lockRows(tx).Order("id").Find(&categories).Error; err != nil {
			return fmt.Errorf("lock categories: %w", err)
		}
		if len(ids) != len(categories) {
			return ErrOrderOutdated
		}
		for _, category := range categories {
			position := slices.Index(ids, category.ID)
			if position < 0 {
				return ErrOrderOutdated
			}
			if err := tx.Model(&category).Update("position", position).Error; err != nil {
				return fmt.Errorf("update category position: %w", err)
			}
		}
		return nil
	})
}

// DeleteCategory moves the category's entries to moveTo, which is required if there are any.
func (s *Service) DeleteCategory(ctx context.Context, actorID, id uuid.UUID, moveTo *uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := LockEntries(tx); err != nil {
			return err
		}
		var category Category
		if err := tx.Take(&category, "id = ?", id).Error; err != nil {
			return err
		}
		if moveTo != nil {
			if err := moveEntries(tx, id, *moveTo); err != nil {
				return err
			}
		}
		if err := tx.Delete(&category).Error; errors.Is(err, gorm.ErrForeignKeyViolated) {
			return ErrCategoryNotEmpty
		} else if err != nil {
			return fmt.Errorf("delete category: %w", err)
		}
		title := category.GetTitle(s.catalog.Localizer(""))
		return audit.Record(tx, audit.Entry{Action: audit.CategoryDeleted, ActorID: &actorID, Subject: title})
	})
}

func moveEntries(tx *gorm.DB, sourceID, targetID uuid.UUID) error {
	err := tx.Model(&Entry{}).Where("category_id = ?", sourceID).Update("category_id", targetID).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return NewUnknownCategoryError("moveTo")
	}
	return err
}

// applyInput keeps a built-in category translated while its title is one of the translations.
func (s *Service) applyInput(category *Category, input CategoryInput) error {
	title := strings.TrimSpace(input.Title)
	if title == "" {
		return apperror.InvalidField("title", "required", nil)
	}
	category.Title = &title
	if slices.Contains(category.ListBuiltInTitles(s.catalog), title) {
		category.Title = nil
	}
	category.Icon = input.Icon
	category.Color = cmp.Or(input.Color, category.Color)
	return nil
}

func lockRows(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate})
}
