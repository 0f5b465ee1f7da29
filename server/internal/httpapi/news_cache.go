package httpapi

import (
	"context"
	"strings"

	"github.com/gofiber/fiber/v2"

	"belfry/server/internal/responsecache"
)

// cachedResponse answers the public news operations with bytes that are already encoded.
type cachedResponse responsecache.Response

// getCachedNews returns the response to the current request, whose body load builds on a miss. The
// revision and the expiry are read before the content, so they can only be too old, never too new.
func (h *Handlers) getCachedNews(ctx context.Context, load func(context.Context) (any, error)) (cachedResponse, error) {
	revision, err := h.News.GetRevision(ctx)
	if err != nil {
		return cachedResponse{}, err
	}
	// The query has been rewritten to the validated parameters, so a client cannot vary it freely.
	c := getRequestState(ctx).fiber
	key := revision + c.Path() + "?" + string(c.Request().URI().QueryString())

	response, err := h.NewsCache.Get(ctx, key, func(ctx context.Context) (responsecache.Content, error) {
		expiresAt, err := h.News.FindNextExpiry(ctx)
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

func (r cachedResponse) send(c *fiber.Ctx) error {
	c.Set(fiber.HeaderETag, r.ETag)
	c.Vary(fiber.HeaderAcceptEncoding)
	if strings.Contains(c.Get(fiber.HeaderIfNoneMatch), r.ETag) {
		c.Status(fiber.StatusNotModified)
		return nil
	}
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSON)
	if !c.Request().Header.HasAcceptEncoding("gzip") {
		return c.Send(r.JSON)
	}
	c.Set(fiber.HeaderContentEncoding, "gzip")
	return c.Send(r.GzippedJSON)
}
