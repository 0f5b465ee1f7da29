package publicpage

import (
	"fmt"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"belfry/server/internal/apperror"
	"belfry/server/internal/clock"
	"belfry/server/internal/config"
	"belfry/server/internal/media"
	"belfry/server/internal/news"
)

var newsTemplate = parsePage("news.html")

// NewsPages serves the page behind a shared news link, and the news feed.
type NewsPages struct {
	Site         Site
	Now          clock.Clock
	Municipality *config.Municipality
	News         *news.Service
	Media        *media.Service
}

type newsContent struct {
	Body         string
	PublishAt    time.Time
	IsUrgent     bool
	VillageNames []string
	Cover        *newsFile
	Gallery      []newsFile
	Attachments  []newsFile
}

type newsFile struct {
	news.File
	URLs media.URLs
}

// ServeItem answers GET /share/news/:id.
func (p NewsPages) ServeItem(c *fiber.Ctx) error {
	id, err := uuid.Parse(c.Params("id"))
	if err != nil {
		return p.Site.sendError(c, apperror.ErrNotFound)
	}
	item, err := p.News.GetPublished(c.UserContext(), id)
	if err != nil {
		return p.Site.sendError(c, err)
	}

	content := p.buildContent(item)
	data := page{
		Title:       item.Title,
		Description: news.BuildTeaser(item.Body),
		AppPath:     "news/" + item.ID.String(),
		Content:     content,
	}
	if content.Cover != nil {
		data.ImageURL = content.Cover.URLs.Thumb
	}
	return p.Site.send(c, newsTemplate, data)
}

func (p NewsPages) buildContent(item news.Item) newsContent {
	content := newsContent{
		Body:        item.Body,
		PublishAt:   *item.PublishAt,
		IsUrgent:    item.IsUrgent(p.Now()),
		Attachments: p.addURLs(item.GetFiles(media.TypeDocument)),
	}
	if images := p.addURLs(item.GetFiles(media.TypeImage)); len(images) > 0 {
		content.Cover, content.Gallery = &images[0], images[1:]
	}
	for _, id := range item.VillageIDs {
		if village, ok := p.Municipality.FindVillage(id); ok {
			content.VillageNames = append(content.VillageNames, village.Name)
		}
	}
	return content
}

func (p NewsPages) addURLs(files []news.File) []newsFile {
	result := make([]newsFile, len(files))
	for index, file := range files {
		result[index] = newsFile{File: file, URLs: p.Media.BuildURLs(file.Media)}
	}
	return result
}

// FormatSize rounds up to whole units, which read the same in every language.
func (f newsFile) FormatSize() string {
	kilobytes := (f.Media.SizeBytes + 999) / 1000
	if kilobytes < 1000 {
		return fmt.Sprintf("%d kB", kilobytes)
	}
	return fmt.Sprintf("%d MB", (kilobytes+999)/1000)
}
