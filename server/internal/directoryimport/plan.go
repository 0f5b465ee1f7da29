package directoryimport

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"belfry/server/internal/apperror"
	"belfry/server/internal/directory"
	"belfry/server/internal/importfile"
	"belfry/server/internal/spreadsheet"
)

type importPlan struct {
	report Report
	// entries holds the added and the changed entries.
	entries []directory.Entry
	records []record
}

type importPlanner struct {
	importPlan
	service *Service
	request Request
	stored  storedState
	// rowNumbers holds the first usable row of each key in the file.
	rowNumbers map[Key]int
}

func (s *Service) planImport(db *gorm.DB, request Request, table spreadsheet.Table) (importPlan, error) {
	stored, err := loadStoredState(db, s.catalog)
	if err != nil {
		return importPlan{}, err
	}
	if request.CategoryID != nil && !stored.isCategory[*request.CategoryID] {
		return importPlan{}, directory.NewUnknownCategoryError("categoryId")
	}
	planner := importPlanner{service: s, request: request, stored: stored, rowNumbers: map[Key]int{}}
	planner.report.Columns = matchColumns(table, request.Fields)
	// Every row is read first, because planning one needs the keys of the whole file.
	readers := planner.readRows(table)
	if err := stored.loadMatches(db, maps.Keys(planner.rowNumbers)); err != nil {
		return importPlan{}, err
	}
	for index, reader := range readers {
		row := importfile.Row{Number: table.Rows[index].Number, Label: reader.entry.Name, Outcome: importfile.Skipped, Notes: reader.notes}
		if !reader.isSkipped {
			planner.planEntry(&reader.entry, &row)
		}
		planner.report.Rows = append(planner.report.Rows, row)
	}
	return planner.importPlan, nil
}

func (p *importPlanner) readRows(table spreadsheet.Table) []*rowReader {
	texts := make([]map[Field]string, len(table.Rows))
	for index, row := range table.Rows {
		texts[index] = readTexts(row, p.report.Columns)
	}
	dateLayouts := chooseDateLayouts(texts)
	readers := make([]*rowReader, len(table.Rows))
	for index, row := range table.Rows {
		reader := &rowReader{
			texts:       texts[index],
			maxLengths:  p.request.MaxLengths,
			dateLayouts: dateLayouts,
			zone:        p.service.zone,
			localizer:   p.request.Localizer,
			isLastRow:   index == len(table.Rows)-1,
		}
		if slices.Equal(row.Cells, table.Header.Cells) {
			reader.skipRow("repeated_header", nil)
		}
		reader.readEntry()
		p.checkEntry(reader, row.Number)
		readers[index] = reader
	}
	return readers
}

// checkEntry applies the rules that depend on the stored directory or on the earlier rows.
func (p *importPlanner) checkEntry(reader *rowReader, rowNumber int) {
	reader.entry.CategoryID = p.findCategory(reader)
	reader.entry.ExpiresAt = reader.entry.Event.GetExpiry(p.service.zone)
	if expiry := reader.entry.ExpiresAt; expiry != nil && !expiry.After(p.service.now()) {
		reader.addNote("past_event", nil)
	}
	key := getKey(&reader.entry)
	if firstRowNumber, found := p.rowNumbers[key]; found {
		reader.skipRow("duplicate", apperror.Arguments{"Row": firstRowNumber})
	}
	if len(p.stored.entriesByKey[key]) > 1 {
		reader.skipRow("several_matches", nil)
	}
	if !reader.isSkipped {
		p.rowNumbers[key] = rowNumber
	}
}

func (p *importPlanner) findCategory(reader *rowReader) uuid.UUID {
	label := reader.texts[FieldCategory]
	if label == "" && p.request.CategoryID != nil {
		return *p.request.CategoryID
	}
	if label == "" {
		reader.skipRow("no_category", nil)
		return uuid.Nil
	}
	categoryID, found := p.stored.categoryIDs[normalizeCategory(label)]
	if !found {
		reader.skipRow("unknown_category", apperror.Arguments{"Value": label})
	}
	return categoryID
}

func (plan importPlan) store(tx *gorm.DB) error {
	upsert := clause.OnConflict{UpdateAll: true}
	if err := tx.Clauses(upsert).CreateInBatches(plan.entries, importfile.InsertBatchSize).Error; err != nil {
		return fmt.Errorf("save imported entries: %w", err)
	}
	if err := tx.Clauses(upsert).CreateInBatches(plan.records, importfile.InsertBatchSize).Error; err != nil {
		return fmt.Errorf("save import records: %w", err)
	}
	return nil
}
