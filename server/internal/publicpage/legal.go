package publicpage

import (
	"github.com/gofiber/fiber/v2"

	"belfry/server/internal/apperror"
	"belfry/server/internal/config"
	"belfry/server/internal/i18n"
)

var legalTemplate = parsePage("legal.html")

// NewSite returns the site of municipality, whose footer links to the legal pages.
func NewSite(municipality *config.Municipality, publicURL string, localizer i18n.Localizer) Site {
	site := Site{Name: municipality.Name, PublicURL: publicURL, Location: municipality.Location, Localizer: localizer}
	for _, id := range config.LegalPageIDs {
		site.FooterLinks = append(site.FooterLinks, Link{Title: site.Translate("legal." + id), URL: publicURL + "/legal/" + id})
	}
	return site
}

// ServeLegalPage serves the text that the route parameter "page" names.
func (s Site) ServeLegalPage(municipality *config.Municipality) fiber.Handler {
	return func(c *fiber.Ctx) error {
		id := c.Params("page")
		text, found := municipality.FindLegalText(id, s.Localizer.Language)
		if !found {
			return s.sendError(c, apperror.ErrNotFound)
		}
		return s.send(c, legalTemplate, page{Title: s.Translate("legal." + id), Content: text})
	}
}
