package news

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

type exportedItem struct {
	ID        uuid.UUID `json:"id"`
	Title     string    `json:"title"`
	Status    Status    `json:"status"`
	UpdatedAt time.Time `json:"updatedAt"`
}

// ExportUserData implements account.Exporter. It names the items that the user wrote or saved last.
func (s *Service) ExportUserData(ctx context.Context, userID uuid.UUID) (map[string]any, error) {
	items := []exportedItem{}
	err := s.db.WithContext(ctx).Model(&Item{}).Order("updated_at").
		Find(&items, "author_id = ? OR editor_id = ?", userID, userID).Error
	if err != nil {
		return nil, fmt.Errorf("export news: %w", err)
	}
	return map[string]any{"news": items}, nil
}
