package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"belfry/server/internal/publicpage"
)

// registerRoutes mounts the routes that openapi.yaml does not describe.
func (h *Handlers) registerRoutes(router fiber.Router) {
	site := publicpage.NewSite(h.Municipality, h.Config.PublicURL, h.Catalog.Localizer(""))
	router.Get("/socket.io", h.newSocketHandler())
	router.Use("/assets", publicpage.ServeAssets())
	router.Get("/legal/:page", site.ServeLegalPage(h.Municipality))
}
