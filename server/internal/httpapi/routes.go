package httpapi

import (
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/compress"

	"belfry/server/internal/publicpage"
)

// registerRoutes mounts the routes that openapi.yaml does not describe.
func (h *Handlers) registerRoutes(router fiber.Router) {
	site := publicpage.NewSite(h.Municipality, h.Config.PublicURL, h.Catalog.Localizer(""))
	router.Get("/socket.io", h.newSocketHandler())
	router.Get("/media/:file", h.newMediaDownload())
	router.Use("/assets", publicpage.ServeAssets())
	router.Get("/legal/:page", site.ServeLegalPage(h.Municipality))

	newsPages := publicpage.NewsPages{Site: site, Now: h.Now, Municipality: h.Municipality, News: h.News, Media: h.Media}
	router.Get("/share/news/:id", newsPages.ServeItem)
	router.Get("/share/posts/:id", publicpage.PostPages{Site: site, Board: h.Board, Media: h.Media}.ServePost)
	router.Get("/feeds/news.atom", compress.New(), setETag, newsPages.ServeFeed)
	router.Get("/feeds/events/:id.ics", h.serveEventCalendar)
	router.Get("/feeds/waste/:villageId.ics", h.serveWasteFeed)
}
