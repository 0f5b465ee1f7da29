package directory

import (
	"github.com/google/uuid"

	"belfry/server/internal/i18n"
)

var titleLanguages = []string{"en", "de"}

// Category groups entries.
type Category struct {
	ID uuid.UUID
	// Key names a built-in category; a maintainer's own category has its id as key.
	Key string
	// Title is nil while a built-in category has not been renamed.
	Title    *string
	Icon     string
	Color    string
	Position int
}

// GetTitle returns the title for a reader of localizer's language.
func (c Category) GetTitle(localizer i18n.Localizer) string {
	if c.Title != nil {
		return *c.Title
	}
	return localizer.Translate("category."+c.Key, nil)
}

// ListBuiltInTitles returns the original title in every language, or nil for a maintainer's own
// category.
func (c Category) ListBuiltInTitles(catalog *i18n.Catalog) []string {
	if c.Key == c.ID.String() {
		return nil
	}
	c.Title = nil
	titles := make([]string, len(titleLanguages))
	for index, language := range titleLanguages {
		titles[index] = c.GetTitle(catalog.Localizer(language))
	}
	return titles
}
