package httpapi

import (
	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"belfry/server/internal/apperror"
)

func (h *Handlers) serveEventCalendar(c *fiber.Ctx) error {
	id, err := uuid.Parse(c.Params("id"))
	if err != nil {
		return apperror.ErrNotFound
	}
	content, err := h.Directory.WriteEventCalendar(c.UserContext(), id)
	if err != nil {
		return err
	}
	return sendCalendar(c, content)
}

func (h *Handlers) serveWasteFeed(c *fiber.Ctx) error {
	content, err := h.Waste.WriteFeed(c.UserContext(), c.Params("villageId"), h.getLocalizer(c.UserContext()))
	if err != nil {
		return err
	}
	c.Vary(fiber.HeaderAcceptLanguage)
	return sendCalendar(c, content)
}

func sendCalendar(c *fiber.Ctx, content []byte) error {
	c.Set(fiber.HeaderContentType, "text/calendar; charset=utf-8")
	c.Set(fiber.HeaderCacheControl, "no-cache")
	return c.Send(content)
}
