package httpapi

import (
	"strings"

	"github.com/gofiber/fiber/v2"

	"belfry/server/internal/responsecache"
)

// setETag lets a client revalidate a read whose handler has set no ETag. Fiber's etag middleware
// uses a CRC without hardware support, which takes 6 % of a board request.
func setETag(c *fiber.Ctx) error {
	if err := c.Next(); err != nil {
		return err
	}
	response := c.Response()
	if response.StatusCode() == fiber.StatusOK && len(response.Header.Peek(fiber.HeaderETag)) == 0 {
		revalidate(c, responsecache.ComputeETag(response.Body()))
	}
	return nil
}

// revalidate sets etag, and turns the response into a 304 if the client has that version.
func revalidate(c *fiber.Ctx, etag string) (isUnchanged bool) {
	c.Set(fiber.HeaderETag, etag)
	isUnchanged = strings.Contains(c.Get(fiber.HeaderIfNoneMatch), etag)
	if isUnchanged {
		c.Status(fiber.StatusNotModified).Response().ResetBody()
	}
	return isUnchanged
}
