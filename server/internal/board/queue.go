package board

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"belfry/server/internal/account"
	"belfry/server/internal/paging"
)

// pendingPostIDs selects the posts that wait for an editor's review. An automatically hidden post
// waits even after the accounts that flagged it have been deleted with their flags.
const pendingPostIDs = `
	SELECT post_id FROM flags WHERE resolved_at IS NULL
	UNION SELECT id FROM posts WHERE visibility = 'hidden' AND hidden_automatically`

// FlaggedPost is a post with the flags that an editor needs to judge it, oldest first.
type FlaggedPost struct {
	Post  Post
	Flags []Flag
}

// Summary counts what waits for the town hall. Hidden reports count as flagged posts only.
type Summary struct {
	ReportCounts map[Status]int
	// OldestReceivedAt is nil when no report has the status received.
	OldestReceivedAt *time.Time
	FlaggedPostCount int
}

// ListReportQueue returns a page of the visible reports with status, whomever editor has muted.
func (s *Service) ListReportQueue(ctx context.Context, editor account.User, status Status, order Order, cursor *string) (paging.Page[Post], error) {
	query := selectPosts(s.db.WithContext(ctx), &editor).Where(isVisible).Where("posts.report_status = ?", status)
	return findPage(query, order, cursor)
}

// ListPendingPosts returns a page of the posts that wait for review, oldest first, with their
// unresolved flags.
func (s *Service) ListPendingPosts(ctx context.Context, editor account.User, cursor *string) (paging.Page[FlaggedPost], error) {
	db := s.db.WithContext(ctx)
	page, err := findPage(selectPosts(db, &editor).Where("posts.id IN ("+pendingPostIDs+")"), OrderOldest, cursor)
	if err != nil {
		return paging.Page[FlaggedPost]{}, err
	}
	return attachFlags(page, db.Where("resolved_at IS NULL"))
}

// ListHiddenPosts returns a page of the posts that an editor has hidden, newest first, with all
// their flags.
func (s *Service) ListHiddenPosts(ctx context.Context, editor account.User, cursor *string) (paging.Page[FlaggedPost], error) {
	db := s.db.WithContext(ctx)
	query := selectPosts(db, &editor).Where("posts.visibility = 'hidden' AND NOT posts.hidden_automatically AND NOT posts.withdrawn")
	page, err := findPage(query, OrderNewest, cursor)
	if err != nil {
		return paging.Page[FlaggedPost]{}, err
	}
	return attachFlags(page, db)
}

func attachFlags(page paging.Page[Post], flagQuery *gorm.DB) (paging.Page[FlaggedPost], error) {
	postIDs := make([]uuid.UUID, len(page.Items))
	for index, post := range page.Items {
		postIDs[index] = post.ID
	}
	var flags []Flag
	if err := flagQuery.Where("post_id = ANY(?)", pq.Array(postIDs)).Order("created_at").Find(&flags).Error; err != nil {
		return paging.Page[FlaggedPost]{}, fmt.Errorf("list flags: %w", err)
	}
	flagsByPostID := map[uuid.UUID][]Flag{}
	for _, flag := range flags {
		flagsByPostID[flag.PostID] = append(flagsByPostID[flag.PostID], flag)
	}
	items := make([]FlaggedPost, len(page.Items))
	for index, post := range page.Items {
		items[index] = FlaggedPost{Post: post, Flags: flagsByPostID[post.ID]}
	}
	return paging.Page[FlaggedPost]{Items: items, NextCursor: page.NextCursor}, nil
}

// Summarize counts the report queue and the posts that wait for review.
func (s *Service) Summarize(ctx context.Context) (Summary, error) {
	var row struct {
		ReportCounts     map[Status]int `gorm:"serializer:json"`
		OldestReceivedAt *time.Time
		FlaggedPostCount int
	}
	err := s.db.WithContext(ctx).Raw(`
		SELECT
			(SELECT json_object_agg(report_status, report_count) FROM (
				SELECT report_status, count(*) AS report_count FROM posts
				WHERE ` + isVisible + ` AND report_status IS NOT NULL GROUP BY report_status) AS counts) AS report_counts,
			(SELECT min(created_at) FROM posts WHERE ` + isVisible + ` AND report_status = 'received') AS oldest_received_at,
			(SELECT count(*) FROM (` + pendingPostIDs + `) AS pending) AS flagged_post_count`).Scan(&row).Error
	if err != nil {
		return Summary{}, fmt.Errorf("summarize board: %w", err)
	}
	return Summary(row), nil
}
