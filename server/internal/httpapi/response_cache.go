package httpapi

import (
	"context"
	"time"

	"github.com/gofiber/fiber/v2"

	"belfry/server/internal/responsecache"
)

// cachedResponse answers the most frequent reads with bytes that are already encoded.
type cachedResponse responsecache.Response

// revisionSource tells when the responses built from a feature's data become stale.
type revisionSource interface {
	GetRevision(ctx context.Context) (string, error)
	FindNextExpiry(ctx context.Context) (*time.Time, error)
}

func (h *Handlers) getCachedNews(ctx context.Context, load func(context.Context) (any, error)) (cachedResponse, error) {
	return getCachedResponse(ctx, h.NewsCache, h.News, load)
}

// getCachedResponse returns the response to the current request, whose body load builds on a miss.
// The revision and the expiry are read before the content, so they can only be too old, never too new.
func getCachedResponse(
	ctx context.Context,
	cache *responsecache.Cache,
	source revisionSource,
	load func(context.Context) (any, error),
) (cachedResponse, error) {
	revision, err := cache.ReadRevision(ctx, source.GetRevision)
	if err != nil {
		return cachedResponse{}, err
	}
	// The query has been rewritten to the validated parameters, so a client cannot vary it freely.
	c := getRequestState(ctx).fiber
	key := revision + c.Path() + "?" + string(c.Request().URI().QueryString())

	response, err := cache.Get(ctx, key, func(ctx context.Context) (responsecache.Content, error) {
		expiresAt, err := source.FindNextExpiry(ctx)
		if err != nil {
			return responsecache.Content{}, err
		}
		value, err := load(ctx)
		return responsecache.Content{Value: value, ExpiresAt: expiresAt}, err
	})
	return cachedResponse(response), err
}

func (r cachedResponse) VisitListNewsResponse(c *fiber.Ctx) error {
	return r.send(c)
}

func (r cachedResponse) VisitGetNewsResponse(c *fiber.Ctx) error {
	return r.send(c)
}

func (r cachedResponse) VisitGetNewsManifestResponse(c *fiber.Ctx) error {
	return r.send(c)
}

func (r cachedResponse) VisitListManagedNewsResponse(c *fiber.Ctx) error {
	return r.send(c)
}

func (r cachedResponse) VisitListPostsResponse(c *fiber.Ctx) error {
	return r.send(c)
}

func (r cachedResponse) VisitListEntriesResponse(c *fiber.Ctx) error {
	return r.send(c)
}

func (r cachedResponse) send(c *fiber.Ctx) error {
	c.Vary(fiber.HeaderAcceptEncoding)
	if revalidate(c, r.ETag) {
		return nil
	}
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSON)
	if !c.Request().Header.HasAcceptEncoding("gzip") {
		return c.Send(r.JSON)
	}
	c.Set(fiber.HeaderContentEncoding, "gzip")
	return c.Send(r.GzippedJSON)
}
