package media

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Upload streams content to disk and converts it. The type is detected from the bytes and must be
// one of acceptedTypes. A refused or failed upload leaves neither a row nor a file.
func (s *Service) Upload(ctx context.Context, uploaderID uuid.UUID, content io.Reader, acceptedTypes ...Type) (File, error) {
	buffered := bufio.NewReaderSize(content, sniffLength)
	head, err := buffered.Peek(sniffLength)
	if err != nil && !errors.Is(err, io.EOF) {
		return File{}, ErrUploadIncomplete.WithCause(err)
	}
	detected, err := detectFormat(head, acceptedTypes)
	if err != nil {
		return File{}, err
	}

	file := File{
		ID:         uuid.New(),
		UploaderID: &uploaderID,
		Type:       detected.mediaType,
		Access:     AccessUnattached,
		Status:     statusUploading,
		CreatedAt:  s.now(),
	}
	if err := s.db.WithContext(ctx).Create(&file).Error; err != nil {
		return File{}, fmt.Errorf("insert media: %w", err)
	}
	if err := s.store(ctx, &file, detected, buffered); err != nil {
		if err := s.remove(s.db.WithContext(context.WithoutCancel(ctx)), file.ID); err != nil {
			slog.ErrorContext(ctx, "remove failed upload", "mediaId", file.ID, "error", err)
		}
		if isDiskFull(err) {
			return File{}, ErrStorageFull.WithCause(err)
		}
		return File{}, err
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
	if err := s.convert(ctx, dir, detected, file); err != nil {
		return err
	}
	if err := syncDirectory(dir); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Model(file).Select("status", "width", "height", "duration_sec", "size_bytes").Updates(file).Error
		if err != nil || file.Status != StatusProcessing {
			return err
		}
		return tx.Create(&transcode{MediaID: file.ID, DueAt: s.now()}).Error
	})
}

// receive stops reading at the first byte past the size limit of the file's type.
func receive(dir directory, content io.Reader, file *File) error {
	limit := sizeLimits[file.Type]
	byteCount, err := writeFile(dir.getPath(variantUpload), io.LimitReader(content, limit.maxBytes+1))
	var diskError *fs.PathError
	switch {
	case errors.As(err, &diskError):
		return err
	case err != nil:
		return ErrUploadIncomplete.WithCause(err)
	case byteCount > limit.maxBytes:
		return limit.err
	}
	file.SizeBytes = byteCount
	return nil
}

func (s *Service) convert(ctx context.Context, dir directory, detected format, file *File) error {
	switch file.Type {
	case TypeImage:
		return s.convertImage(ctx, dir, file)
	case TypeVideo:
		return s.prepareVideo(ctx, dir, detected.muxer, file)
	default:
		file.Status = StatusReady
		return os.Rename(dir.getPath(variantUpload), dir.getPath(variantDocument))
	}
}
