package waste

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/apperror"
	"belfry/server/internal/audit"
	"belfry/server/internal/i18n"
	"belfry/server/internal/icalendar"
	"belfry/server/internal/importfile"
)

// ImportRequest is a provider's calendar with the maintainer's choices.
type ImportRequest struct {
	File       importfile.File
	VillageIDs []string
	// Mappings replaces the suggested types of a summary; an empty list ignores the summary.
	Mappings  map[string][]Type
	Localizer i18n.Localizer
}

// Summary holds the occurrences that share an event summary.
type Summary struct {
	Text  string
	Dates []time.Time
	Types []Type
}

// ImportReport says what an import changes, with one row for each village, date and type.
type ImportReport struct {
	Summaries []Summary
	Rows      []importfile.Row
}

// PreviewImport reports what ApplyImport would do.
func (s *Service) PreviewImport(ctx context.Context, request ImportRequest) (ImportReport, error) {
	summaries, err := s.readSummaries(request)
	if err != nil {
		return ImportReport{}, err
	}
	plan, err := s.planImport(s.db.WithContext(ctx), request, summaries)
	return ImportReport{Summaries: summaries, Rows: plan.rows}, err
}

// ApplyImport adds the file's dates in one transaction. It removes no date that the file lacks.
func (s *Service) ApplyImport(ctx context.Context, actorID uuid.UUID, request ImportRequest) (ImportReport, error) {
	if len(request.VillageIDs) == 0 {
		return ImportReport{}, apperror.InvalidField("villageIds", "too_few", apperror.Arguments{"Limit": 1})
	}
	summaries, err := s.readSummaries(request)
	if err != nil {
		return ImportReport{}, err
	}
	var plan importPlan
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Other writers wait, so the plan stays true until it is stored; readers do not.
		if err := tx.Exec("LOCK TABLE waste_collections IN EXCLUSIVE MODE").Error; err != nil {
			return fmt.Errorf("lock waste collections: %w", err)
		}
		if plan, err = s.planImport(tx, request, summaries); err != nil || len(plan.additions) == 0 {
			return err
		}
		if err := plan.store(tx); err != nil {
			return err
		}
		return audit.Record(tx, audit.Entry{Action: audit.ImportApplied, ActorID: &actorID, Subject: request.File.Name})
	})
	return ImportReport{Summaries: summaries, Rows: plan.rows}, err
}

// readSummaries orders the summaries by their first date.
func (s *Service) readSummaries(request ImportRequest) ([]Summary, error) {
	occurrences, err := icalendar.ReadOccurrences(request.File, s.now().In(s.municipality.Location))
	if err != nil {
		return nil, err
	}
	var summaries []Summary
	indexByText := map[string]int{}
	for _, occurrence := range occurrences {
		index, found := indexByText[occurrence.Summary]
		if !found {
			index = len(summaries)
			indexByText[occurrence.Summary] = index
			summaries = append(summaries, Summary{Text: occurrence.Summary, Types: request.getTypes(occurrence.Summary)})
		}
		summaries[index].Dates = append(summaries[index].Dates, occurrence.Date)
	}
	return summaries, nil
}

func (request ImportRequest) getTypes(summary string) []Type {
	if types, found := request.Mappings[summary]; found {
		return types
	}
	return SuggestTypes(summary)
}
