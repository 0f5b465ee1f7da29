package publicpage

import (
	"fmt"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gorilla/feeds"

	"belfry/server/internal/news"
)

const feedEntryCount = 50

// ServeFeed answers GET /feeds/news.atom.
func (p NewsPages) ServeFeed(c *fiber.Ctx) error {
	items, err := p.News.ListNewest(c.UserContext(), feedEntryCount)
	if err != nil {
		return err
	}

	feedURL := p.Site.PublicURL + "/feeds/news.atom"
	feed := &feeds.AtomFeed{
		Xmlns:  "http://www.w3.org/2005/Atom",
		Id:     feedURL,
		Title:  p.Site.Localizer.Translate("page.news.feed_title", map[string]any{"Name": p.Site.Name}),
		Link:   &feeds.AtomLink{Href: feedURL, Rel: "self"},
		Author: &feeds.AtomAuthor{AtomPerson: feeds.AtomPerson{Name: p.Site.Name}},
		Icon:   p.Site.PublicURL + "/assets/icon.png",
	}
	// An empty feed has a fixed time, so that its ETag does not change.
	updatedAt := time.Unix(0, 0).UTC()
	for _, item := range items {
		entry, err := p.buildFeedEntry(item)
		if err != nil {
			return err
		}
		feed.Entries = append(feed.Entries, entry)
		if item.UpdatedAt.After(updatedAt) {
			updatedAt = item.UpdatedAt
		}
	}
	feed.Updated = updatedAt.Format(time.RFC3339)

	c.Set(fiber.HeaderContentType, "application/atom+xml; charset=utf-8")
	c.Set(fiber.HeaderCacheControl, "no-cache")
	return feeds.WriteXML(feed, c)
}

func (p NewsPages) buildFeedEntry(item news.Item) (*feeds.AtomEntry, error) {
	var html strings.Builder
	if err := newsTemplate.ExecuteTemplate(&html, "feed entry", p.buildContent(item)); err != nil {
		return nil, fmt.Errorf("render feed entry %s: %w", item.ID, err)
	}
	return &feeds.AtomEntry{
		Id:        item.ID.URN(),
		Title:     item.Title,
		Published: item.PublishAt.Format(time.RFC3339),
		Updated:   item.UpdatedAt.Format(time.RFC3339),
		Links:     []feeds.AtomLink{{Href: p.Site.PublicURL + "/share/news/" + item.ID.String(), Rel: "alternate"}},
		Summary:   &feeds.AtomSummary{Type: "text", Content: news.BuildTeaser(item.Body)},
		Content:   &feeds.AtomContent{Type: "html", Content: html.String()},
	}, nil
}
