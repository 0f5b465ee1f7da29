package publicpage

import (
	"fmt"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"belfry/server/internal/apperror"
	"belfry/server/internal/board"
	"belfry/server/internal/media"
)

var postTemplate = parsePage("post.html")

var statusColours = map[board.Status]string{
	board.StatusReceived:   "blue",
	board.StatusInProgress: "amber",
	board.StatusDone:       "green",
	board.StatusRejected:   "slate",
}

var videoNotices = map[media.Status]string{
	media.StatusProcessing: "board.page.video_processing",
	media.StatusFailed:     "board.page.video_unplayable",
}

// PostPages serves the page behind a shared link to a post.
type PostPages struct {
	Site  Site
	Board *board.Service
	Media *media.Service
}

type postContent struct {
	board.Post
	URLs media.URLs
}

// ServePost answers GET /share/posts/:id. The page omits the author and is kept from search engines.
func (p PostPages) ServePost(c *fiber.Ctx) error {
	id, err := uuid.Parse(c.Params("id"))
	if err != nil {
		return p.Site.sendError(c, apperror.ErrNotFound)
	}
	post, err := p.Board.GetPost(c.UserContext(), nil, id)
	if err != nil {
		return p.Site.sendError(c, err)
	}
	content := postContent{Post: post}
	if !post.Withdrawn {
		content.URLs = p.Media.BuildURLs(post.Media)
	}
	return p.Site.send(c, postTemplate, page{
		Title:       p.buildTitle(post),
		Description: board.GetExcerpt(post.Text),
		ImageURL:    content.URLs.Thumb,
		AppPath:     "posts/" + post.ID.String(),
		NoIndex:     true,
		Content:     content,
	})
}

func (p PostPages) buildTitle(post board.Post) string {
	category := p.Site.Translate("board.category." + string(post.Category))
	if !post.Category.IsReport() {
		return category
	}
	return p.Site.Localizer.Translate("board.page.report_title", map[string]any{"Number": post.ReportNumber, "Category": category})
}

// IsPlayable reports whether the post has a video that has been transcoded.
func (c postContent) IsPlayable() bool {
	return c.Media.Type == media.TypeVideo && c.Media.Status == media.StatusReady
}

// GetVideoNotice returns the id of the message that says why a video cannot be played, or "".
func (c postContent) GetVideoNotice() string {
	return videoNotices[c.Media.Status]
}

// GetStatusColour returns the stylesheet's class for status.
func (postContent) GetStatusColour(status board.Status) string {
	return statusColours[status]
}

// BuildMapURL returns a link to the report's position, or "" if it has none.
func (c postContent) BuildMapURL() string {
	if c.Latitude == nil {
		return ""
	}
	return fmt.Sprintf("https://www.openstreetmap.org/?mlat=%.6f&mlon=%.6f&zoom=18", *c.Latitude, *c.Longitude)
}
