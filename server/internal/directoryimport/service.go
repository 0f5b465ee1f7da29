// Package directoryimport previews and applies a spreadsheet of directory entries.
package directoryimport

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/audit"
	"belfry/server/internal/clock"
	"belfry/server/internal/directory"
	"belfry/server/internal/i18n"
	"belfry/server/internal/importfile"
	"belfry/server/internal/spreadsheet"
)

// Request is a file with the maintainer's choices.
type Request struct {
	File importfile.File
	// CategoryID receives the rows that name no category.
	CategoryID *uuid.UUID
	// Fields overrides the matching by header, by column index.
	Fields map[int]Field
	// MaxLengths holds the limit of each text field, in code points.
	MaxLengths map[Field]int
	Localizer  i18n.Localizer
}

// Report says what an import changes.
type Report struct {
	Columns []Column
	Rows    []importfile.Row
}

// Service imports entries.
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

// Preview reports what Apply would do.
func (s *Service) Preview(ctx context.Context, request Request) (Report, error) {
	table, err := spreadsheet.ReadTable(request.File, isKnownHeader)
	if err != nil {
		return Report{}, err
	}
	plan, err := s.planImport(s.db.WithContext(ctx), request, table)
	return plan.report, err
}

// Apply adds and updates entries in one transaction. It deletes none, and an empty cell keeps the
// entry's current value.
func (s *Service) Apply(ctx context.Context, actorID uuid.UUID, request Request) (Report, error) {
	table, err := spreadsheet.ReadTable(request.File, isKnownHeader)
	if err != nil {
		return Report{}, err
	}
	var plan importPlan
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := directory.LockEntries(tx); err != nil {
			return err
		}
		if plan, err = s.planImport(tx, request, table); err != nil {
			return err
		}
		if err := plan.store(tx); err != nil || len(plan.entries) == 0 {
			return err
		}
		return audit.Record(tx, audit.Entry{Action: audit.ImportApplied, ActorID: &actorID, Subject: request.File.Name})
	})
	return plan.report, err
}
