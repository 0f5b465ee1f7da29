package board

import (
	"context"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"belfry/server/internal/account"
	"belfry/server/internal/database"
	"belfry/server/internal/paging"
)

// Filter selects and orders the feed. A zero field does not restrict it.
type Filter struct {
	Category Category
	Status   Status
	Search   string
	Order    Order
}

// CategoryActivity is the time of the newest visible post in a category.
type CategoryActivity struct {
	Category     Category
	LatestPostAt time.Time
}

// ListPosts returns a page of the visible posts, without those of authors whom viewer has muted.
func (s *Service) ListPosts(ctx context.Context, viewer *account.User, filter Filter, cursor *string) (paging.Page[Post], error) {
	query := selectFeed(s.db.WithContext(ctx), viewer)
	if filter.Category != "" {
		query = query.Where("posts.category = ?", filter.Category)
	}
	if filter.Status != "" {
		query = query.Where("posts.report_status = ?", filter.Status)
	}
	return findPage(filterBySearch(query, filter.Search), filter.Order, cursor)
}

// filterBySearch keeps the posts that contain every word of search, ignoring case and accents.
// A search such as "128" or "#128" also finds the report with that number.
func filterBySearch(query *gorm.DB, search string) *gorm.DB {
	const containsWord = "posts.search_text LIKE normalize_text(?)"
	if search = strings.TrimSpace(search); search == "" {
		return query
	}
	query = query.Scopes(database.PlanEachCall)
	if number, err := strconv.ParseInt(strings.TrimPrefix(search, "#"), 10, 32); err == nil {
		return query.Where(containsWord+" OR posts.report_number = ?", database.ContainsPattern(search), number)
	}
	for word := range strings.FieldsSeq(search) {
		query = query.Where(containsWord, database.ContainsPattern(word))
	}
	return query
}

// GetPost returns a post. Only its author and the editors find a hidden one.
func (s *Service) GetPost(ctx context.Context, viewer *account.User, id uuid.UUID) (Post, error) {
	return findPost(s.db.WithContext(ctx), viewer, id)
}

// ListOwnPosts returns a page of author's posts, hidden ones included, and their total count.
func (s *Service) ListOwnPosts(ctx context.Context, author account.User, cursor *string) (paging.Page[Post], int, error) {
	db := s.db.WithContext(ctx)
	var totalCount int64
	if err := db.Table("posts").Where("author_id = ?", author.ID).Count(&totalCount).Error; err != nil {
		return paging.Page[Post]{}, 0, fmt.Errorf("count own posts: %w", err)
	}
	page, err := findPage(selectPosts(db, &author).Where("posts.author_id = ?", author.ID), OrderNewest, cursor)
	return page, int(totalCount), err
}

// ListOpenReports returns every report that a new one could duplicate, newest first.
func (s *Service) ListOpenReports(ctx context.Context, viewer *account.User) ([]Post, error) {
	reports, err := scanPosts(selectFeed(s.db.WithContext(ctx), viewer).
		Where("posts.report_status IN ? AND NOT posts.withdrawn", []Status{StatusReceived, StatusInProgress}).
		Order(OrderNewest.getOrderClause()))
	if err != nil {
		return nil, fmt.Errorf("list open reports: %w", err)
	}
	return reports, nil
}

// ListActivity returns an entry for each category that has a visible post.
func (s *Service) ListActivity(ctx context.Context) ([]CategoryActivity, error) {
	var activity []CategoryActivity
	// One index lookup per category; GROUP BY would read every post.
	err := s.db.WithContext(ctx).Raw(`
		SELECT name AS category, latest.created_at AS latest_post_at
		FROM unnest(?::text[]) AS name, LATERAL (
			SELECT created_at FROM posts WHERE category = name AND `+isVisible+`
			ORDER BY created_at DESC LIMIT 1) AS latest`, pq.Array(categories)).Scan(&activity).Error
	if err != nil {
		return nil, fmt.Errorf("list board activity: %w", err)
	}
	return activity, nil
}
