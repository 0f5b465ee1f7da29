// Package directory keeps the service portal's categories and entries.
package directory

import (
	"time"

	"gorm.io/gorm"

	"belfry/server/internal/apperror"
	"belfry/server/internal/clock"
	"belfry/server/internal/i18n"
)

// Service reads and edits categories and entries.
type Service struct {
	db      *gorm.DB
	now     clock.Clock
	zone    *time.Location
	catalog *i18n.Catalog
}

// NewService returns the service for a municipality in zone. catalog titles the built-in categories.
func NewService(db *gorm.DB, now clock.Clock, zone *time.Location, catalog *i18n.Catalog) *Service {
	return &Service{db: db, now: now, zone: zone, catalog: catalog}
}

// NewUnknownCategoryError reports that the request's field names no category.
func NewUnknownCategoryError(field string) error {
	return apperror.InvalidField(field, "unknown_category", nil)
}
