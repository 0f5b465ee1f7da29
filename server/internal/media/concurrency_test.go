package media

import (
	"context"
	"image"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/clock"
)

// newConversionService has no database, which convert does not need. Its directory holds an image.
func newConversionService(t *testing.T) (*Service, directory) {
	t.Helper()
	dir := directory(t.TempDir())
	require.NoError(t, writeThumbnail(dir.getPath(variantUpload), image.NewGray(image.Rect(0, 0, 8, 8)), thumbMaxBytes))
	service, err := NewService(nil, clock.System, Settings{Directory: string(dir)}, func() {})
	require.NoError(t, err)
	return service, dir
}

// startConversions returns once every conversion has ended or is waiting. It must run in synctest.Test.
func startConversions(ctx context.Context, service *Service, dir directory, mediaType Type, count int) <-chan error {
	results := make(chan error, count)
	for range count {
		go func() { results <- service.convertUpload(ctx, dir, format{}, &File{Type: mediaType}) }()
	}
	synctest.Wait()
	return results
}

func TestConvert_WaitsWhileThreeImagesAreBeingConverted(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service, dir := newConversionService(t)
		require.True(t, service.pixelBudget.TryAcquire(3*minImageWeight))

		results := startConversions(t.Context(), service, dir, TypeImage, 1)

		require.Empty(t, results)
		service.pixelBudget.Release(minImageWeight)
		require.NoError(t, <-results)
	})
}

func TestConvert_WaitsWhileTwoVideosAreBeingPrepared(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service, dir := newConversionService(t)
		require.True(t, service.videoSlots.TryAcquire(2))

		results := startConversions(t.Context(), service, dir, TypeVideo, 1)

		require.Empty(t, results)
	})
}

func TestConvert_RefusesAtOnceWhenTheQueueIsFull(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service, dir := newConversionService(t)
		require.True(t, service.pixelBudget.TryAcquire(maxPixelCount))

		results := startConversions(t.Context(), service, dir, TypeImage, maxQueuedConversionCount+1)

		require.Len(t, results, 1)
		require.ErrorIs(t, <-results, ErrConversionQueueFull)
	})
}
