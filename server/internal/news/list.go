package news

import (
	"context"
	"database/sql"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/database"
	"belfry/server/internal/paging"
)

const newestFirst = "publish_at DESC, id DESC"

// section is a part of the public list. Each is read by a query of its own, because no index can
// hold an order that changes with the time.
type section uint8

const (
	sectionAlerts section = iota
	sectionPinned
	sectionLatest
)

// Without IS NOT NULL, a generic plan expects many alerts and scans the whole archive for them.
const (
	isCurrentAlert = "urgent_until IS NOT NULL AND urgent_until > @now"
	isCurrentPin   = "pinned AND coalesce(pinned_until, 'infinity') > @now"
)

var sectionConditions = map[section]string{
	sectionAlerts: isCurrentAlert,
	sectionPinned: isCurrentPin + " AND NOT (" + isCurrentAlert + ")",
	sectionLatest: "NOT (" + isCurrentPin + ") AND NOT (" + isCurrentAlert + ")",
}

// Filter restricts the public list. Its zero value selects everything.
type Filter struct {
	// Search holds words that must all occur in the title or the body, in any case and with any accents.
	Search string
	// VillageID keeps the items for that village or for all villages, and every current alert.
	VillageID string
	IDs       []uuid.UUID
}

type listKey struct {
	paging.TimeKey
	Section section `json:"s"`
}

// List returns a page of published items: current alerts, then pinned items, then the rest, each
// section newest first.
func (s *Service) List(ctx context.Context, filter Filter, cursor *string) (paging.Page[Item], error) {
	var after listKey
	if cursor != nil {
		var err error
		if after, err = paging.DecodeCursor[listKey](*cursor); err != nil {
			return paging.Page[Item]{}, err
		}
		if after.Section > sectionLatest {
			return paging.Page[Item]{}, paging.ErrInvalidCursor
		}
	}

	now := s.now()
	var items []Item
	for current := after.Section; current <= sectionLatest && len(items) <= paging.PageSize; current++ {
		query := s.querySection(ctx, current, filter, now)
		if cursor != nil && current == after.Section {
			query = query.Where("(publish_at, id) < (?, ?)", after.Time, after.ID)
		}
		var rows []Item
		if err := withPublicFiles(query).Limit(paging.PageSize + 1 - len(items)).Find(&rows).Error; err != nil {
			return paging.Page[Item]{}, fmt.Errorf("list news: %w", err)
		}
		items = append(items, rows...)
	}
	return paging.NewPage(items, func(item Item) listKey {
		return listKey{TimeKey: getPublicationKey(item), Section: getSection(item, now)}
	})
}

// ListNewest returns the count newest published items, whether pinned or not.
func (s *Service) ListNewest(ctx context.Context, count int) ([]Item, error) {
	var items []Item
	if err := withPublicFiles(s.queryPublished(ctx)).Order(newestFirst).Limit(count).Find(&items).Error; err != nil {
		return nil, fmt.Errorf("list newest news: %w", err)
	}
	return items, nil
}

func (s *Service) querySection(ctx context.Context, current section, filter Filter, now time.Time) *gorm.DB {
	query := s.queryPublished(ctx).Where(sectionConditions[current], sql.Named("now", now)).Order(newestFirst)
	if filter.VillageID != "" && current != sectionAlerts {
		query = query.Where("village_ids = '{}' OR ? = ANY (village_ids)", filter.VillageID)
	}
	if len(filter.IDs) > 0 {
		query = query.Where("id IN ?", filter.IDs)
	}
	for word := range strings.FieldsSeq(filter.Search) {
		query = query.Scopes(database.PlanEachCall).Where("search_text LIKE normalize_text(?)", database.ContainsPattern(word))
	}
	return query
}

func getSection(item Item, now time.Time) section {
	switch {
	case item.IsUrgent(now):
		return sectionAlerts
	case item.IsPinned(now):
		return sectionPinned
	default:
		return sectionLatest
	}
}

func getPublicationKey(item Item) paging.TimeKey {
	return paging.TimeKey{Time: *item.PublishAt, ID: item.ID}
}
