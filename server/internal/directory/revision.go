package directory

import (
	"context"
	"fmt"
	"time"
)

// GetRevision returns a token that changes with every write to an entry, on any instance.
func (s *Service) GetRevision(ctx context.Context) (string, error) {
	var token string
	if err := s.db.WithContext(ctx).Raw("SELECT token FROM directory_revision").Row().Scan(&token); err != nil {
		return "", fmt.Errorf("read directory revision: %w", err)
	}
	return token, nil
}

// FindNextExpiry returns when the next event is over, or nil if none is to come. Nothing else
// changes a list of entries without changing the revision.
func (s *Service) FindNextExpiry(ctx context.Context) (*time.Time, error) {
	var expiry *time.Time
	err := s.db.WithContext(ctx).Raw("SELECT min(expires_at) FROM directory_entries WHERE expires_at > ?", s.now()).Row().Scan(&expiry)
	if err != nil {
		return nil, fmt.Errorf("find next end of an event: %w", err)
	}
	return expiry, nil
}
