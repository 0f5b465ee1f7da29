package httpapi

import (
	"path"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"

	"belfry/server/internal/media"
)

// A URL's content never changes. No shared cache may store it, because a proxy would keep serving
// the picture of a post that has since been hidden.
const (
	publicMediaCacheControl = "private, max-age=31536000, immutable"
	signedMediaCacheControl = "private, max-age=900"
)

type downloadPathKey struct{}

// newMediaDownload serves GET /media/:file with byte ranges. Fiber's SendFile is not used, because
// it keeps files open and serves them after their deletion.
func (h *Handlers) newMediaDownload() fiber.Handler {
	files := &fasthttp.FS{
		Root:            h.Config.MediaDirectory,
		AcceptByteRange: true,
		SkipCache:       true,
		PathRewrite: func(request *fasthttp.RequestCtx) []byte {
			return []byte("/" + request.UserValue(downloadPathKey{}).(string))
		},
	}
	serveFile := files.NewRequestHandler()

	return func(c *fiber.Ctx) error {
		signature := media.Signature{Expires: int64(c.QueryInt("expires")), Value: c.Query("signature")}
		download, err := h.Media.FindDownload(c.UserContext(), c.Params("file"), signature)
		if err != nil {
			return err
		}
		c.Locals(downloadPathKey{}, download.Path)
		serveFile(c.Context())
		if c.Response().StatusCode() >= fiber.StatusBadRequest {
			return nil
		}
		// Without a system MIME table, Go knows no type for ".mp4".
		c.Type(path.Ext(download.Path))
		c.Set(fiber.HeaderCacheControl, signedMediaCacheControl)
		if download.IsPublic {
			c.Set(fiber.HeaderCacheControl, publicMediaCacheControl)
		}
		return nil
	}
}
