package board

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/paging"
)

// Order is the sort order of a list of posts.
type Order string

// The orders. Posts with equally many hearts come newest first.
const (
	OrderNewest Order = "newest"
	OrderOldest Order = "oldest"
	OrderHearts Order = "hearts"
)

// sortKey holds the columns of every order.
type sortKey struct {
	HeartCount int32     `json:"h"`
	CreatedAt  time.Time `json:"t"`
	ID         uuid.UUID `json:"i"`
}

func getSortKey(post Post) sortKey {
	//nolint:gosec // heart_count is an integer column.
	return sortKey{HeartCount: int32(post.HeartCount), CreatedAt: post.CreatedAt, ID: post.ID}
}

func (o Order) getOrderClause() string {
	switch o {
	case OrderOldest:
		return "posts.created_at, posts.id"
	case OrderHearts:
		return "posts.heart_count DESC, posts.created_at DESC, posts.id DESC"
	default:
		return "posts.created_at DESC, posts.id DESC"
	}
}

func (o Order) filterAfter(query *gorm.DB, key sortKey) *gorm.DB {
	switch o {
	case OrderOldest:
		return query.Where("(posts.created_at, posts.id) > (?, ?)", key.CreatedAt, key.ID)
	case OrderHearts:
		return query.Where("(posts.heart_count, posts.created_at, posts.id) < (?, ?, ?)", key.HeartCount, key.CreatedAt, key.ID)
	default:
		return query.Where("(posts.created_at, posts.id) < (?, ?)", key.CreatedAt, key.ID)
	}
}

func findPage(query *gorm.DB, order Order, cursor *string) (paging.Page[Post], error) {
	return paging.Scan(query.Order(order.getOrderClause()), cursor, order.filterAfter, getSortKey, scanPosts)
}
