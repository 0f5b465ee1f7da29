package news

import (
	"context"
	"fmt"

	"github.com/google/uuid"
)

// manifestSectionSize is the number of items of each section that a phone keeps for offline reading.
const manifestSectionSize = 50

// ManifestEntry lets a phone see whether its copy of an item is current.
type ManifestEntry struct {
	ID      uuid.UUID
	Version int
}

// GetManifest returns the newest items of each section in the order of List. If ids is not empty,
// it returns those of them that are published.
func (s *Service) GetManifest(ctx context.Context, ids []uuid.UUID) ([]ManifestEntry, error) {
	now := s.now()
	var entries []ManifestEntry
	for current := sectionAlerts; current <= sectionLatest; current++ {
		var rows []ManifestEntry
		err := s.querySection(ctx, current, Filter{IDs: ids}, now).Limit(manifestSectionSize).Find(&rows).Error
		if err != nil {
			return nil, fmt.Errorf("list news versions: %w", err)
		}
		entries = append(entries, rows...)
	}
	return entries, nil
}
