package board

import (
	"context"
	"fmt"
	"time"
)

// GetRevision returns a token that changes with every write that the feed shows, on any instance.
func (s *Service) GetRevision(ctx context.Context) (string, error) {
	var token string
	if err := s.db.WithContext(ctx).Raw("SELECT token FROM board_revision").Row().Scan(&token); err != nil {
		return "", fmt.Errorf("read board revision: %w", err)
	}
	return token, nil
}

// FindNextExpiry returns nil, because time alone changes no page of the feed.
func (*Service) FindNextExpiry(context.Context) (*time.Time, error) {
	return nil, nil
}
