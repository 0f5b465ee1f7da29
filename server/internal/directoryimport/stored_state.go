package directoryimport

import (
	"errors"
	"fmt"
	"iter"
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"belfry/server/internal/directory"
	"belfry/server/internal/i18n"
)

// Key identifies an entry in an import.
type Key struct {
	CategoryID uuid.UUID `gorm:"primaryKey"`
	NameKey    string    `gorm:"primaryKey"`
}

// record is what imports last wrote for Key. An entry that differs from it was edited by hand.
type record struct {
	Key
	// EntryID is nil once the entry was deleted.
	EntryID     *uuid.UUID
	FieldValues map[Field]string `gorm:"serializer:json"`
}

// TableName implements gorm's Tabler.
func (record) TableName() string {
	return "directory_import_records"
}

type storedState struct {
	// categoryIDs maps each normalized key, title and translation to its category.
	categoryIDs map[string]uuid.UUID
	isCategory  map[uuid.UUID]bool
	// An entry has only its id, category and name until loadMatches has loaded it.
	entriesByKey map[Key][]*directory.Entry
	entriesByID  map[uuid.UUID]*directory.Entry
	records      map[Key]record
}

// getKey ignores case and spacing.
func getKey(entry *directory.Entry) Key {
	name := strings.Join(strings.Fields(strings.ToLower(entry.Name)), " ")
	return Key{CategoryID: entry.CategoryID, NameKey: norm.NFC.String(name)}
}

func loadStoredState(db *gorm.DB, catalog *i18n.Catalog) (storedState, error) {
	var categories []directory.Category
	var entries []*directory.Entry
	if err := errors.Join(
		db.Order("position").Find(&categories).Error,
		db.Select("id", "category_id", "name").Find(&entries).Error,
	); err != nil {
		return storedState{}, fmt.Errorf("load directory: %w", err)
	}
	state := storedState{
		categoryIDs:  indexCategories(categories, catalog),
		isCategory:   map[uuid.UUID]bool{},
		entriesByKey: map[Key][]*directory.Entry{},
		entriesByID:  map[uuid.UUID]*directory.Entry{},
		records:      map[Key]record{},
	}
	for _, category := range categories {
		state.isCategory[category.ID] = true
	}
	for _, entry := range entries {
		key := getKey(entry)
		state.entriesByKey[key] = append(state.entriesByKey[key], entry)
		state.entriesByID[entry.ID] = entry
	}
	return state, nil
}

// loadMatches loads the records of keys, and the entries that keys or their records refer to.
func (s storedState) loadMatches(db *gorm.DB, keys iter.Seq[Key]) error {
	var nameKeys []string
	var entryIDs []uuid.UUID
	for key := range keys {
		nameKeys = append(nameKeys, key.NameKey)
		for _, entry := range s.entriesByKey[key] {
			entryIDs = append(entryIDs, entry.ID)
		}
	}
	var records []record
	if err := db.Where("name_key = ANY(?)", pq.Array(nameKeys)).Find(&records).Error; err != nil {
		return fmt.Errorf("load import records: %w", err)
	}
	for _, stored := range records {
		s.records[stored.Key] = stored
		if stored.EntryID != nil {
			entryIDs = append(entryIDs, *stored.EntryID)
		}
	}
	var entries []directory.Entry
	if err := db.Where("id = ANY(?)", pq.Array(entryIDs)).Find(&entries).Error; err != nil {
		return fmt.Errorf("load matching entries: %w", err)
	}
	for _, entry := range entries {
		// A preview holds no lock, so the entry may be newer than the state.
		if partial := s.entriesByID[entry.ID]; partial != nil {
			*partial = entry
		}
	}
	return nil
}

// indexCategories lets a title that a maintainer gave win over a built-in one.
func indexCategories(categories []directory.Category, catalog *i18n.Catalog) map[string]uuid.UUID {
	categoryIDs := map[string]uuid.UUID{}
	for _, category := range categories {
		for _, label := range append(category.ListBuiltInTitles(catalog), category.Key) {
			categoryIDs[normalizeCategory(label)] = category.ID
		}
	}
	for _, category := range categories {
		if category.Title != nil {
			categoryIDs[normalizeCategory(*category.Title)] = category.ID
		}
	}
	return categoryIDs
}

// normalizeCategory also makes "Leisure & sport" and "Leisure and sport" equal.
func normalizeCategory(label string) string {
	return normalizeLabel(conjunctions.Replace(strings.ToLower(label)))
}

var conjunctions = strings.NewReplacer(" and ", "", " und ", "")
