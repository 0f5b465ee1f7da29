package media

import (
	"context"
	"fmt"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"belfry/server/internal/clock"
)

const (
	maxParallelVideoCount = 2
	// maxQueuedConversionCount is about what a small server converts within the app's timeout.
	maxQueuedConversionCount = 32
)

// Settings configures a Service.
type Settings struct {
	// Directory holds one subdirectory for each upload. All instances must share it.
	Directory string
	// PublicURL is the server's external address, without a trailing slash.
	PublicURL string
	// Secret signs the URLs of files that are not public.
	Secret string
}

// Service stores and serves uploads.
type Service struct {
	db       *gorm.DB
	now      clock.Clock
	settings Settings
	// requestTranscode asks a worker to call TranscodeDue soon.
	requestTranscode func()
	onTranscoded     func(ctx context.Context, mediaID uuid.UUID) error

	// pixelBudget bounds memory use: a decoded image takes up to 8 bytes for each pixel.
	pixelBudget *semaphore.Weighted
	videoSlots  *semaphore.Weighted
	// conversionQueue counts the uploads that hold or wait for pixelBudget or videoSlots.
	conversionQueue *semaphore.Weighted
}

// NewService creates settings.Directory if it is missing.
func NewService(db *gorm.DB, now clock.Clock, settings Settings, requestTranscode func()) (*Service, error) {
	// ffmpeg would read a relative path such as "media:1/source" as a protocol.
	absoluteDirectory, err := filepath.Abs(settings.Directory)
	if err != nil {
		return nil, fmt.Errorf("resolve media directory %q: %w", settings.Directory, err)
	}
	settings.Directory = absoluteDirectory
	if err := os.MkdirAll(settings.Directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create media directory: %w", err)
	}
	return &Service{
		db:               db,
		now:              now,
		settings:         settings,
		requestTranscode: requestTranscode,
		onTranscoded:     func(context.Context, uuid.UUID) error { return nil },
		pixelBudget:      semaphore.NewWeighted(maxPixelCount),
		videoSlots:       semaphore.NewWeighted(maxParallelVideoCount),
		conversionQueue:  semaphore.NewWeighted(maxQueuedConversionCount),
	}, nil
}

// OnTranscoded sets the function that is called once a video has become ready or has failed.
// Call it during wiring, before any job runs.
func (s *Service) OnTranscoded(listener func(ctx context.Context, mediaID uuid.UUID) error) {
	s.onTranscoded = listener
}
