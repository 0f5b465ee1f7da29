package board

import (
	"database/sql"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"
)

// postColumns reads a whole Post in one round trip, in the order of scanPost. Its parameter is the
// viewer's id.
const postColumns = `
	posts.id, posts.author_id, (SELECT display_name FROM users WHERE users.id = posts.author_id),
	posts.category, posts.text, posts.latitude, posts.longitude, posts.created_at, posts.edited_at,
	posts.heart_count, (SELECT true FROM hearts WHERE post_id = posts.id AND user_id = ?) IS NOT NULL,
	posts.visibility, posts.hidden_automatically, posts.hidden_reason,
	posts.media_id, coalesce(media.type, ''), coalesce(media.access, ''), coalesce(media.status, ''),
	coalesce(media.width, 0), coalesce(media.height, 0), coalesce(media.duration_sec, 0),
	coalesce(posts.report_number, 0), coalesce(posts.report_status, ''), posts.withdrawn,
	CASE WHEN posts.report_status IS NOT NULL THEN
		(SELECT json_agg(report_updates ORDER BY id) FROM report_updates WHERE post_id = posts.id)
	END`

// scanPosts runs a query that selectPosts started. GORM's Find would spend a fifth of a feed
// request on reflection.
func scanPosts(query *gorm.DB) ([]Post, error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer func() { _ = rows.Close() }()
	var posts []Post
	for rows.Next() {
		posts = append(posts, Post{})
		if err := scanPost(rows, &posts[len(posts)-1]); err != nil {
			return nil, fmt.Errorf("scan post: %w", err)
		}
	}
	return posts, rows.Err()
}

func scanPost(rows *sql.Rows, post *Post) error {
	var reportUpdates []byte
	err := rows.Scan(
		&post.ID, &post.AuthorID, &post.AuthorName,
		&post.Category, &post.Text, &post.Latitude, &post.Longitude, &post.CreatedAt, &post.EditedAt,
		&post.HeartCount, &post.Hearted,
		&post.Visibility, &post.HiddenAutomatically, &post.HiddenReason,
		&post.Media.ID, &post.Media.Type, &post.Media.Access, &post.Media.Status,
		&post.Media.Width, &post.Media.Height, &post.Media.DurationSec,
		&post.ReportNumber, &post.ReportStatus, &post.Withdrawn,
		&reportUpdates,
	)
	if err != nil || reportUpdates == nil {
		return err
	}
	return json.Unmarshal(reportUpdates, &post.ReportUpdates)
}
