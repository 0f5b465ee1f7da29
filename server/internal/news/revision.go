package news

import (
	"context"
	"fmt"
	"time"
)

// GetRevision returns a token that changes with every write to the news, on any instance.
func (s *Service) GetRevision(ctx context.Context) (string, error) {
	var token string
	if err := s.db.WithContext(ctx).Raw("SELECT token FROM news_revision").Row().Scan(&token); err != nil {
		return "", fmt.Errorf("read news revision: %w", err)
	}
	return token, nil
}

// FindNextExpiry returns when the next pin or alert ends, or nil if none does. Nothing else
// changes what residents read without changing the revision.
func (s *Service) FindNextExpiry(ctx context.Context) (*time.Time, error) {
	var expiry *time.Time
	err := s.db.WithContext(ctx).Raw(`
		SELECT least(
			(SELECT min(urgent_until) FROM news_items WHERE `+isCurrentAlert+`),
			(SELECT min(pinned_until) FROM news_items WHERE `+isCurrentPin+`))`,
		map[string]any{"now": s.now()}).Row().Scan(&expiry)
	if err != nil {
		return nil, fmt.Errorf("find next end of a pin or an alert: %w", err)
	}
	return expiry, nil
}
