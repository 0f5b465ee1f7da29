// Package publicpage serves the script-free HTML pages and the feeds that browsers open. Pages
// are in the municipality's language, like their content.
package publicpage

import (
	"bytes"
	"embed"
	"errors"
	"fmt"
	"html/template"
	"net/http"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/filesystem"

	"belfry/server/internal/apperror"
	"belfry/server/internal/i18n"
)

const assetMaxAgeSeconds = 24 * 60 * 60

//go:embed templates assets
var files embed.FS

var notFoundTemplate = parsePage("not_found.html")

// Link is an entry of the page footer.
type Link struct {
	Title string
	URL   string
}

// Site holds what all pages share.
type Site struct {
	// Name is the municipality's name.
	Name string
	// PublicURL has no trailing slash.
	PublicURL   string
	Location    *time.Location
	Localizer   i18n.Localizer
	FooterLinks []Link
}

// page is the data of one page. Content is passed on to the page's own template.
type page struct {
	Title string
	// Description and ImageURL appear in link previews. Both are optional.
	Description string
	ImageURL    string
	// AppPath, such as "news/ID", adds a button that opens belfry://AppPath.
	AppPath string
	// NoIndex asks search engines to skip the page.
	NoIndex bool
	Content any
}

// view is the dot of every template.
type view struct {
	page
	Site         Site
	CanonicalURL string
	AppURL       template.URL
}

// ServeAssets serves the stylesheet, fonts and icons. Mount it at /assets.
func ServeAssets() fiber.Handler {
	return filesystem.New(filesystem.Config{Root: http.FS(files), PathPrefix: "assets", MaxAge: assetMaxAgeSeconds})
}

// Translate renders a message that takes no arguments.
func (s Site) Translate(id string) string {
	return s.Localizer.Translate(id, nil)
}

// FormatDate returns the date of instant in the municipality's zone and language.
func (s Site) FormatDate(instant time.Time) string {
	year, month, day := instant.In(s.Location).Date()
	return s.Localizer.Translate("page.date", map[string]any{
		"Day":   day,
		"Month": s.Translate(fmt.Sprintf("page.month.%d", month)),
		"Year":  year,
	})
}

// parsePage combines the layout with a file of templates/ that defines "content".
func parsePage(fileName string) *template.Template {
	return template.Must(template.New("layout.html").
		Funcs(template.FuncMap{"parseText": parseText}).
		ParseFS(files, "templates/layout.html", "templates/text.html", "templates/"+fileName))
}

func (s Site) send(c *fiber.Ctx, pageTemplate *template.Template, data page) error {
	var html bytes.Buffer
	err := pageTemplate.Execute(&html, view{
		page:         data,
		Site:         s,
		CanonicalURL: s.PublicURL + c.Path(),
		AppURL:       template.URL("belfry://" + data.AppPath), //nolint:gosec // The scheme is fixed.
	})
	if err != nil {
		return fmt.Errorf("render page: %w", err)
	}
	c.Set(fiber.HeaderContentSecurityPolicy, fmt.Sprintf(
		"default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self' %[1]s/; media-src %[1]s/; "+
			"base-uri 'none'; form-action 'none'; frame-ancestors 'none'", s.PublicURL))
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
	c.Set(fiber.HeaderCacheControl, "no-cache")
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	return c.Send(html.Bytes())
}

// sendError answers apperror.ErrNotFound with the not-found page and returns any other error.
func (s Site) sendError(c *fiber.Ctx, err error) error {
	if !errors.Is(err, apperror.ErrNotFound) {
		return err
	}
	return s.send(c.Status(fiber.StatusNotFound), notFoundTemplate, page{
		Title:   s.Translate("page.not_found.title"),
		NoIndex: true,
	})
}
