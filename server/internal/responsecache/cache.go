// Package responsecache keeps JSON responses encoded and compressed. Nothing is ever invalidated:
// the caller puts the revision of the data into the key, and old revisions are evicted.
package responsecache

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"time"

	"github.com/maypok86/otter/v2"
	"github.com/valyala/fasthttp"

	"belfry/server/internal/clock"
)

const (
	maxCacheBytes = 8 << 20
	// valueSizeFactor estimates the memory of a value from the length of its JSON.
	valueSizeFactor = 2
)

// Content is what a response is built from.
type Content struct {
	Value any
	// ExpiresAt is set if the content will change at that time without a new revision.
	ExpiresAt *time.Time
}

// Response is shared between requests and must not be modified.
type Response struct {
	// Value is what JSON encodes. It is nil unless the cache comes from NewWithValues.
	Value       any
	JSON        []byte
	GzippedJSON []byte
	ETag        string
	expiresAt   *time.Time
}

// Cache is safe for concurrent use.
type Cache struct {
	now         clock.Clock
	responses   *otter.Cache[string, Response]
	revisions   revisionReader
	keepsValues bool
}

// New returns an empty cache.
func New(now clock.Clock) *Cache {
	return &Cache{now: now, responses: otter.Must(&otter.Options[string, Response]{
		MaximumWeight: maxCacheBytes,
		Weigher: func(key string, response Response) uint32 {
			byteCount := len(key) + cap(response.JSON) + cap(response.GzippedJSON)
			if response.Value != nil {
				byteCount += valueSizeFactor * len(response.JSON)
			}
			return uint32(byteCount) //nolint:gosec // A page is far below 4 GB.
		},
	})}
}

// NewWithValues returns an empty cache whose responses also hold their Value.
func NewWithValues(now clock.Clock) *Cache {
	cache := New(now)
	cache.keepsValues = true
	return cache
}

// ReadRevision returns the result of a call of query that started after ReadRevision was called.
// Concurrent callers share that call, so they must all pass the same query.
func (c *Cache) ReadRevision(ctx context.Context, query func(context.Context) (string, error)) (string, error) {
	return c.revisions.read(ctx, query)
}

// Get returns the response stored under key, or builds it from load. Concurrent calls with the
// same key share one call of load. Errors are not cached.
func (c *Cache) Get(ctx context.Context, key string, load func(context.Context) (Content, error)) (Response, error) {
	loader := otter.LoaderFunc[string, Response](func(ctx context.Context, _ string) (Response, error) {
		content, err := load(ctx)
		if err != nil {
			return Response{}, err
		}
		response, err := encode(content)
		if c.keepsValues {
			response.Value = content.Value
		}
		return response, err
	})
	response, err := c.responses.Get(ctx, key, loader)
	if err != nil || response.expiresAt == nil || c.now().Before(*response.expiresAt) {
		return response, err
	}
	c.responses.Invalidate(key)
	return c.responses.Get(ctx, key, loader)
}

// ComputeETag returns a weak ETag, because it stands for every Content-Encoding of body.
func ComputeETag(body []byte) string {
	digest := sha256.Sum256(body)
	return fmt.Sprintf(`W/"%x"`, digest[:12])
}

func encode(content Content) (Response, error) {
	encoded, err := json.Marshal(content.Value)
	if err != nil {
		return Response{}, fmt.Errorf("encode response: %w", err)
	}
	return Response{
		JSON:        encoded,
		GzippedJSON: fasthttp.AppendGzipBytes(nil, encoded),
		ETag:        ComputeETag(encoded),
		expiresAt:   content.ExpiresAt,
	}, nil
}
