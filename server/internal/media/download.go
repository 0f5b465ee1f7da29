package media

import (
	"context"
	"errors"
	"fmt"
	"path"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/apperror"
)

const uuidLength = 36

// Download is a file on disk that the requester may read.
type Download struct {
	// Path is relative to the media directory.
	Path     string
	IsPublic bool
}

// FindDownload resolves the last segment of a URL from BuildURLs. A file that the requester may
// not read is reported as not found.
func (s *Service) FindDownload(ctx context.Context, fileName string, signature Signature) (Download, error) {
	id, name, ok := parseFileName(fileName)
	if !ok {
		return Download{}, apperror.ErrNotFound
	}
	var file File
	err := s.db.WithContext(ctx).Take(&file, "id = ? AND access <> ?", id, AccessDeleted).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Download{}, apperror.ErrNotFound
	}
	if err != nil {
		return Download{}, fmt.Errorf("find media %s: %w", id, err)
	}
	isPublic := file.Access == AccessPublic
	isAllowed := isPublic || s.isSignatureValid(fileName, signature)
	if !isAllowed || !file.hasVariant(name) {
		return Download{}, apperror.ErrNotFound
	}
	return Download{Path: path.Join(id.String(), string(name)), IsPublic: isPublic}, nil
}

func parseFileName(fileName string) (uuid.UUID, variant, bool) {
	if len(fileName) <= uuidLength || fileName[uuidLength] != '-' {
		return uuid.Nil, "", false
	}
	id, err := uuid.Parse(fileName[:uuidLength])
	return id, variant(fileName[uuidLength+1:]), err == nil
}
