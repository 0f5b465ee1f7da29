// Package paging implements keyset pagination with opaque cursors.
package paging

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/apperror"
)

// PageSize is the number of items on a full page.
const PageSize = 20

// ErrInvalidCursor reports a cursor that this server did not issue.
var ErrInvalidCursor = apperror.InvalidField("cursor", "invalid", nil)

// Page is one page of a list. Items is never nil, and NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// TimeKey is the sort key of a list ordered by a timestamp, with the id as tie-breaker. A list
// with another order declares its own key struct.
type TimeKey struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"i"`
}

// Find runs query, which must be ordered by the sort key, and returns the page after cursor; a nil
// cursor selects the first page. after restricts the query to the rows that follow a key.
func Find[Item, Key any](
	query *gorm.DB,
	cursor *string,
	after func(*gorm.DB, Key) *gorm.DB,
	getKey func(Item) Key,
) (Page[Item], error) {
	return Scan(query, cursor, after, getKey, func(query *gorm.DB) (rows []Item, err error) {
		err = query.Find(&rows).Error
		return rows, err
	})
}

// Scan is Find for items that scanRows reads in place of GORM.
func Scan[Item, Key any](
	query *gorm.DB,
	cursor *string,
	after func(*gorm.DB, Key) *gorm.DB,
	getKey func(Item) Key,
	scanRows func(*gorm.DB) ([]Item, error),
) (Page[Item], error) {
	if cursor != nil {
		key, err := DecodeCursor[Key](*cursor)
		if err != nil {
			return Page[Item]{}, err
		}
		query = after(query, key)
	}
	rows, err := scanRows(query.Limit(PageSize + 1))
	if err != nil {
		return Page[Item]{}, fmt.Errorf("query page: %w", err)
	}
	return NewPage(rows, getKey)
}

// FindNewestFirst is Find for a list in descending order of timeColumn and idColumn.
func FindNewestFirst[Item any](
	query *gorm.DB,
	cursor *string,
	timeColumn, idColumn string,
	getKey func(Item) TimeKey,
) (Page[Item], error) {
	after := func(query *gorm.DB, key TimeKey) *gorm.DB {
		return query.Where(fmt.Sprintf("(%s, %s) < (?, ?)", timeColumn, idColumn), key.Time, key.ID)
	}
	return Find(query.Order(timeColumn+" DESC, "+idColumn+" DESC"), cursor, after, getKey)
}

// NewPage builds a page from the result of a query limited to PageSize+1 rows.
func NewPage[Item, Key any](rows []Item, getKey func(Item) Key) (Page[Item], error) {
	if len(rows) <= PageSize {
		return Page[Item]{Items: append([]Item{}, rows...)}, nil
	}
	encoded, err := json.Marshal(getKey(rows[PageSize-1]))
	if err != nil {
		return Page[Item]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[Item]{Items: rows[:PageSize], NextCursor: new(base64.RawURLEncoding.EncodeToString(encoded))}, nil
}

// DecodeCursor returns the sort key in cursor. A client can forge it, so each field of Key must
// have the range of its column: int32 for an integer column, for example.
func DecodeCursor[Key any](cursor string) (Key, error) {
	var key Key
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || bytes.Contains(encoded, []byte(`\u0000`)) {
		return key, ErrInvalidCursor
	}
	decoder := json.NewDecoder(bytes.NewReader(encoded))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(&key); err != nil {
		return key, ErrInvalidCursor
	}
	return key, nil
}
