package responsecache

import (
	"context"
	"strconv"
	"sync"
	"sync/atomic"

	"golang.org/x/sync/singleflight"
)

// revisionReader runs one query at a time. The callers that arrive meanwhile share the next one,
// never the running one, which may have started before their write was committed.
type revisionReader struct {
	startedCount atomic.Uint64
	running      sync.Mutex
	waiting      singleflight.Group
}

func (r *revisionReader) read(ctx context.Context, query func(context.Context) (string, error)) (string, error) {
	key := strconv.FormatUint(r.startedCount.Load(), 10)
	revision, err, _ := r.waiting.Do(key, func() (any, error) {
		r.running.Lock()
		defer r.running.Unlock()
		r.startedCount.Add(1)
		return query(ctx)
	})
	return revision.(string), err
}
