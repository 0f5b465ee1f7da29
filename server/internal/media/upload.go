package media

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/apperror"
)

// UploadRequest is one file that a user sends.
type UploadRequest struct {
	UploaderID uuid.UUID
	// IdempotencyKey is optional. Sending the same file with the same key returns the first result.
	IdempotencyKey *string
	// AcceptedTypes is compared with the type that is detected from Content.
	AcceptedTypes []Type
	Content       io.Reader
}

// Upload streams a file to disk and converts it. A refused or failed upload leaves neither a row
// nor a file.
func (s *Service) Upload(ctx context.Context, request UploadRequest) (File, error) {
	content := bufio.NewReaderSize(request.Content, sniffLength)
	head, err := content.Peek(sniffLength)
	if err != nil && !errors.Is(err, io.EOF) {
		return File{}, describeReadError(err)
	}
	detected, err := detectFormat(head, request.AcceptedTypes)
	if err != nil {
		return File{}, err
	}

	file := File{
		ID:         uuid.New(),
		UploaderID: &request.UploaderID,
		Type:       detected.mediaType,
		Access:     AccessUnattached,
		Status:     statusUploading,
		CreatedAt:  s.now(),
	}
	if err := s.db.WithContext(ctx).Create(&file).Error; err != nil {
		return File{}, fmt.Errorf("insert media: %w", err)
	}
	file.IdempotencyKey = request.IdempotencyKey
	if err := s.store(ctx, &file, detected, content); err != nil {
		return s.discardUpload(ctx, file, err)
	}
	if file.Status == StatusProcessing {
		s.requestTranscode()
	}
	return file, nil
}

func (s *Service) store(ctx context.Context, file *File, detected format, content io.Reader) error {
	dir := s.getDirectory(file.ID)
	if err := os.Mkdir(string(dir), directoryMode); err != nil {
		return err
	}
	if err := receive(dir, content, file); err != nil {
		return err
	}
	if err := s.convertUpload(ctx, dir, detected, file); err != nil {
		return err
	}
	if err := syncDirectory(dir); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Save(file).Error; err != nil || file.Status != StatusProcessing {
			return err
		}
		return tx.Create(&transcode{MediaID: file.ID, DueAt: s.now()}).Error
	})
}

// discardUpload removes an upload that could not be stored because of cause. If it repeated an earlier
// upload, that one is returned.
func (s *Service) discardUpload(ctx context.Context, file File, cause error) (File, error) {
	if err := s.remove(s.db.WithContext(context.WithoutCancel(ctx)), file.ID); err != nil {
		return File{}, errors.Join(err, cause)
	}
	switch {
	case errors.Is(cause, gorm.ErrDuplicatedKey):
		var first File
		err := s.db.WithContext(ctx).Take(&first, "uploader_id = ? AND idempotency_key = ? AND size_bytes = ?",
			file.UploaderID, file.IdempotencyKey, file.SizeBytes).Error
		return first, err
	case isDiskFull(cause):
		return File{}, ErrStorageFull.WithCause(cause)
	default:
		return File{}, cause
	}
}

// receive stops reading at the first byte past the size limit of the file's type.
func receive(dir directory, content io.Reader, file *File) error {
	limit := sizeLimits[file.Type]
	byteCount, err := writeFile(dir.getPath(variantUpload), io.LimitReader(content, int64(limit.maxBytes)+1))
	var diskError *fs.PathError
	switch {
	case errors.As(err, &diskError):
		return err
	case err != nil:
		return describeReadError(err)
	case byteCount > int64(limit.maxBytes):
		return limit.err
	}
	file.SizeBytes = byteCount
	return nil
}

// describeReadError keeps a reason that the transport has already given.
func describeReadError(err error) error {
	if _, hasReason := errors.AsType[*apperror.Error](err); hasReason {
		return err
	}
	return ErrUploadIncomplete.WithCause(err)
}

func (s *Service) convertUpload(ctx context.Context, dir directory, detected format, file *File) error {
	if file.Type == TypeDocument {
		file.Status = StatusReady
		return os.Rename(dir.getPath(variantUpload), dir.getPath(variantDocument))
	}
	if !s.conversionQueue.TryAcquire(1) {
		return ErrConversionQueueFull
	}
	defer s.conversionQueue.Release(1)
	if file.Type == TypeImage {
		return s.convertImage(ctx, dir, file)
	}
	return s.prepareVideo(ctx, dir, detected.muxer, file)
}
