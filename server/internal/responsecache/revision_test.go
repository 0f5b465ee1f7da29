package responsecache

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestReadRevision_DoesNotShareRunningQuery(t *testing.T) {
	var reader revisionReader
	started, arrived := make(chan struct{}), make(chan struct{})
	go func() {
		_, _ = reader.read(t.Context(), func(context.Context) (string, error) {
			close(started)
			<-arrived
			return "before the write", nil
		})
	}()
	<-started
	go close(arrived)

	actual, err := reader.read(t.Context(), func(context.Context) (string, error) { return "after the write", nil })

	require.NoError(t, err)
	assert.Equal(t, "after the write", actual)
}
