// Package i18n holds the text that the server shows to people, in English and German.
// Each feature has one file per language: messages/FEATURE.LANGUAGE.yaml.
package i18n

import (
	"embed"
	"fmt"
	"io/fs"
	"log/slog"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"go.yaml.in/yaml/v3"
	"golang.org/x/text/language"
)

//go:embed messages/*.yaml
var messageFiles embed.FS

// Catalog holds the messages of every language. It is safe for concurrent use.
type Catalog struct {
	bundle    *goi18n.Bundle
	matcher   language.Matcher
	languages []language.Tag
}

// NewCatalog loads the embedded messages. defaultLanguage, "en" or "de", serves readers who
// prefer neither.
func NewCatalog(defaultLanguage string) (*Catalog, error) {
	defaultTag, err := language.Parse(defaultLanguage)
	if err != nil {
		return nil, fmt.Errorf("parse default language %q: %w", defaultLanguage, err)
	}
	bundle := goi18n.NewBundle(defaultTag)
	bundle.RegisterUnmarshalFunc("yaml", yaml.Unmarshal)
	paths, err := fs.Glob(messageFiles, "messages/*.yaml")
	if err != nil {
		return nil, fmt.Errorf("list message files: %w", err)
	}
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(messageFiles, path); err != nil {
			return nil, fmt.Errorf("load %s: %w", path, err)
		}
	}
	languages := bundle.LanguageTags()
	return &Catalog{bundle: bundle, matcher: language.NewMatcher(languages), languages: languages}, nil
}

// Localizer returns a localizer for preference, which is a language code or an Accept-Language
// value. An empty or unsupported preference selects the default language.
func (c *Catalog) Localizer(preference string) Localizer {
	_, index := language.MatchStrings(c.matcher, preference)
	code := c.languages[index].String()
	return Localizer{Language: code, localizer: goi18n.NewLocalizer(c.bundle, code)}
}

// Localizer renders messages in one language.
type Localizer struct {
	// Language is "en" or "de".
	Language  string
	localizer *goi18n.Localizer
}

// Translate renders the message id as plain text. arguments may be nil; its "Count" entry selects
// the plural form. A missing message is logged and rendered as its id.
func (l Localizer) Translate(id string, arguments map[string]any) string {
	text, err := l.localizer.Localize(&goi18n.LocalizeConfig{
		MessageID:    id,
		TemplateData: arguments,
		PluralCount:  arguments["Count"],
	})
	if err != nil {
		slog.Error("render message", "id", id, "language", l.Language, "error", err)
		return id
	}
	return text
}
