package board

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"belfry/server/internal/account"
)

// ViewerState is what makes a viewer's page of the feed differ from the public one.
type ViewerState struct {
	HeartedPostIDs []uuid.UUID
	MutesAnAuthor  bool
}

// GetViewerState returns which of postIDs viewer has given a heart, and whether they have muted
// the author of any of them.
func (s *Service) GetViewerState(ctx context.Context, viewer account.User, postIDs []uuid.UUID) (ViewerState, error) {
	var state ViewerState
	err := s.db.WithContext(ctx).Raw(`
		SELECT ARRAY(SELECT post_id FROM hearts WHERE user_id = ? AND post_id = ANY(?)),
			EXISTS (SELECT FROM mutes JOIN posts ON posts.author_id = muted_user_id WHERE user_id = ? AND posts.id = ANY(?))`,
		viewer.ID, pq.Array(postIDs), viewer.ID, pq.Array(postIDs)).Row().Scan(pq.Array(&state.HeartedPostIDs), &state.MutesAnAuthor)
	if err != nil {
		return ViewerState{}, fmt.Errorf("get viewer state: %w", err)
	}
	return state, nil
}
