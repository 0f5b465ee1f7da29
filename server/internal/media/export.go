package media

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

type exportedFile struct {
	ID        uuid.UUID `json:"id"`
	Type      Type      `json:"type"`
	URL       string    `json:"url"`
	CreatedAt time.Time `json:"createdAt"`
}

// ExportUserData implements account.Exporter.
func (s *Service) ExportUserData(ctx context.Context, userID uuid.UUID) (map[string]any, error) {
	var files []File
	err := s.db.WithContext(ctx).Order("created_at").
		Find(&files, "uploader_id = ? AND access <> ? AND status <> ?", userID, AccessDeleted, statusUploading).Error
	if err != nil {
		return nil, fmt.Errorf("export uploads: %w", err)
	}
	exported := make([]exportedFile, len(files))
	for index, file := range files {
		exported[index] = exportedFile{ID: file.ID, Type: file.Type, URL: s.BuildURLs(file).Full, CreatedAt: file.CreatedAt}
	}
	return map[string]any{"uploads": exported}, nil
}
