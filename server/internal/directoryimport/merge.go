package directoryimport

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"belfry/server/internal/apperror"
	"belfry/server/internal/directory"
	"belfry/server/internal/importfile"
)

// planEntry adds incoming or merges it into the stored entry, and reports the result in row.
func (p *importPlanner) planEntry(incoming *directory.Entry, row *importfile.Row) {
	key := getKey(incoming)
	previous, wasImported := p.stored.records[key]
	entry := *incoming
	if stored := p.takeStoredEntry(key, previous); stored != nil {
		entry = p.mergeEntry(*stored, incoming, previous, row)
	} else {
		entry.ID, row.Outcome = uuid.New(), importfile.Added
		if wasImported && previous.EntryID == nil {
			row.OverwritesManualEdit = true
			row.Notes = append(row.Notes, translateNote(p.request.Localizer, "deleted_by_hand", nil))
		}
	}
	if row.Outcome != importfile.Unchanged {
		// GORM fills in a zero UpdatedAt.
		entry.UpdatedAt = time.Time{}
		p.entries = append(p.entries, entry)
	}
	p.recordImport(record{Key: key, EntryID: &entry.ID}, incoming, previous)
}

// takeStoredEntry returns the entry with key. Failing that, it returns the entry that was imported
// under key and then renamed or moved by hand, unless another row of the file is about that entry.
func (p *importPlanner) takeStoredEntry(key Key, previous record) *directory.Entry {
	if matches := p.stored.entriesByKey[key]; len(matches) > 0 {
		return matches[0]
	}
	if previous.EntryID == nil {
		return nil
	}
	renamed := p.stored.entriesByID[*previous.EntryID]
	delete(p.stored.entriesByID, *previous.EntryID)
	if renamed == nil || p.rowNumbers[getKey(renamed)] > 0 {
		return nil
	}
	return renamed
}

func (p *importPlanner) mergeEntry(entry directory.Entry, incoming *directory.Entry, previous record, row *importfile.Row) directory.Entry {
	row.Outcome = importfile.Unchanged
	for _, part := range attributes {
		oldValue, newValue := part.format(&entry), part.format(incoming)
		if newValue == "" || newValue == oldValue {
			continue
		}
		part.assign(&entry, incoming)
		row.Outcome = importfile.Changed
		note := p.describeChange(part, oldValue, newValue)
		if oldValue != previous.FieldValues[part.field] {
			row.OverwritesManualEdit = true
			note += " " + translateNote(p.request.Localizer, "edited_by_hand", nil)
		}
		row.Notes = append(row.Notes, note)
	}
	return entry
}

func (p *importPlanner) describeChange(part attribute, oldValue, newValue string) string {
	arguments := apperror.Arguments{"Field": getFieldLabel(p.request.Localizer, part.field), "Old": oldValue, "New": newValue}
	switch {
	case oldValue == "":
		return translateNote(p.request.Localizer, "value_added", arguments)
	case part.isQuoted:
		return translateNote(p.request.Localizer, "value_changed", arguments)
	default:
		return translateNote(p.request.Localizer, "value_replaced", arguments)
	}
}

// recordImport keeps the previous values of the fields that incoming leaves empty.
func (p *importPlanner) recordImport(next record, incoming *directory.Entry, previous record) {
	next.FieldValues = map[Field]string{}
	isSameEntry := previous.EntryID != nil && *previous.EntryID == *next.EntryID
	if isSameEntry {
		maps.Copy(next.FieldValues, previous.FieldValues)
	}
	for _, part := range attributes {
		if value := part.format(incoming); value != "" {
			next.FieldValues[part.field] = value
		}
	}
	if !isSameEntry || !maps.Equal(next.FieldValues, previous.FieldValues) {
		p.records = append(p.records, next)
	}
}
