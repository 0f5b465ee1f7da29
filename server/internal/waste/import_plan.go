package waste

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"belfry/server/internal/apperror"
	"belfry/server/internal/config"
	"belfry/server/internal/i18n"
	"belfry/server/internal/importfile"
)

// maxImportedCollections bounds occurrences times types times villages.
const maxImportedCollections = 50_000

// ErrTooManyCollections means that the file must be imported for fewer villages at a time.
var ErrTooManyCollections = apperror.New(apperror.Invalid, "too_many_collections").
	WithArguments(apperror.Arguments{"Limit": maxImportedCollections})

type importPlan struct {
	rows      []importfile.Row
	additions []Collection
	// revertedIDs are collections that were moved by hand and that an addition replaces.
	revertedIDs []uuid.UUID
}

type importPlanner struct {
	importPlan
	municipality *config.Municipality
	localizer    i18n.Localizer
	today        time.Time
	isInFile     map[Key]bool
	isStored     map[Key]bool
	keysByID     map[uuid.UUID]Key
	corrections  map[Key]correction
}

func (s *Service) planImport(db *gorm.DB, request ImportRequest, summaries []Summary) (importPlan, error) {
	if len(request.VillageIDs) == 0 {
		return importPlan{}, nil
	}
	for _, villageID := range request.VillageIDs {
		if err := s.checkVillage("villageIds", villageID); err != nil {
			return importPlan{}, err
		}
	}
	isInFile, err := collectKeys(summaries, request.VillageIDs)
	if err != nil {
		return importPlan{}, err
	}
	planner := importPlanner{municipality: s.municipality, localizer: request.Localizer, today: s.getToday(), isInFile: isInFile}
	keys := slices.SortedFunc(maps.Keys(isInFile), compareKeys)
	if err := planner.loadStoredState(db, keys); err != nil {
		return importPlan{}, err
	}
	for _, key := range keys {
		planner.planCollection(key)
	}
	for _, summary := range summaries {
		if len(summary.Types) == 0 {
			planner.skipSummary(summary)
		}
	}
	return planner.importPlan, nil
}

func collectKeys(summaries []Summary, villageIDs []string) (map[Key]bool, error) {
	keys := map[Key]bool{}
	for _, summary := range summaries {
		for _, date := range summary.Dates {
			for _, wasteType := range summary.Types {
				for _, villageID := range villageIDs {
					keys[Key{VillageID: villageID, Date: date, Type: wasteType}] = true
				}
			}
			if len(keys) > maxImportedCollections {
				return nil, ErrTooManyCollections
			}
		}
	}
	return keys, nil
}

func compareKeys(left, right Key) int {
	return cmp.Or(left.Date.Compare(right.Date), cmp.Compare(left.Type, right.Type), cmp.Compare(left.VillageID, right.VillageID))
}

// loadStoredState leaves out the collections before sortedKeys, unless a correction moved one there.
func (p *importPlanner) loadStoredState(db *gorm.DB, sortedKeys []Key) error {
	if len(sortedKeys) == 0 {
		return nil
	}
	var collections []Collection
	err := db.Where("date >= ? OR id IN (SELECT collection_id FROM waste_corrections)", sortedKeys[0].Date).Find(&collections).Error
	if err != nil {
		return fmt.Errorf("list waste collections: %w", err)
	}
	var corrections []correction
	if err := db.Find(&corrections).Error; err != nil {
		return fmt.Errorf("list waste corrections: %w", err)
	}
	p.isStored, p.keysByID, p.corrections = map[Key]bool{}, map[uuid.UUID]Key{}, map[Key]correction{}
	for _, collection := range collections {
		p.isStored[collection.Key] = true
		p.keysByID[collection.ID] = collection.Key
	}
	for _, stored := range corrections {
		p.corrections[stored.Key] = stored
	}
	return nil
}

func (p *importPlanner) planCollection(key Key) {
	row := importfile.Row{Label: p.formatKey(key), Outcome: importfile.Unchanged}
	if !p.isStored[key] {
		row.Outcome = importfile.Added
		p.additions = append(p.additions, Collection{ID: uuid.New(), Key: key})
		if previous, found := p.corrections[key]; found {
			p.revertCorrection(previous, &row)
		}
		if key.Date.Before(p.today) {
			row.Notes = append(row.Notes, p.localizer.Translate("waste.import.past", nil))
		}
	}
	p.rows = append(p.rows, row)
}

func (p *importPlanner) revertCorrection(previous correction, row *importfile.Row) {
	row.OverwritesManualEdit = true
	// A collection that was moved to another date of the file stays there.
	if previous.CollectionID == nil || p.isInFile[p.keysByID[*previous.CollectionID]] {
		row.Notes = append(row.Notes, p.localizer.Translate("waste.import.removed", nil))
		return
	}
	target := p.formatKey(p.keysByID[*previous.CollectionID])
	row.Outcome = importfile.Changed
	row.Notes = append(row.Notes, p.localizer.Translate("waste.import.moved", apperror.Arguments{"Target": target}))
	p.revertedIDs = append(p.revertedIDs, *previous.CollectionID)
}

func (p *importPlanner) skipSummary(summary Summary) {
	for _, date := range summary.Dates {
		p.rows = append(p.rows, importfile.Row{
			Label:   p.formatLabel(date, summary.Text),
			Outcome: importfile.Skipped,
			Notes:   []string{p.localizer.Translate("waste.import.no_type", nil)},
		})
	}
}

func (p *importPlanner) formatKey(key Key) string {
	village, _ := p.municipality.FindVillage(key.VillageID)
	return p.formatLabel(key.Date, p.localizer.Translate(key.Type.getMessageID(), nil), village.Name)
}

func (p *importPlanner) formatLabel(date time.Time, details ...string) string {
	return date.Format(p.localizer.Translate("import.date_layout", nil)) + " · " + strings.Join(details, " · ")
}

func (plan importPlan) store(tx *gorm.DB) error {
	if err := tx.Delete(&Collection{}, "id = ANY(?)", pq.Array(plan.revertedIDs)).Error; err != nil {
		return fmt.Errorf("delete moved waste collections: %w", err)
	}
	if err := tx.CreateInBatches(plan.additions, importfile.InsertBatchSize).Error; err != nil {
		return fmt.Errorf("insert waste collections: %w", err)
	}
	return nil
}
