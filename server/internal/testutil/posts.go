package testutil

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/media"
)

// BuildPostInput returns a valid request whose picture is an unused upload of the client's user.
// The upload has a row but no files.
func (c *Client) BuildPostInput(category api.PostCategory, text string) api.PostInput {
	c.server.t.Helper()
	upload := media.File{
		ID:         uuid.New(),
		UploaderID: &c.User.ID,
		Type:       media.TypeImage,
		Access:     media.AccessUnattached,
		Status:     media.StatusReady,
		Width:      800,
		Height:     600,
	}
	require.NoError(c.server.t, c.server.DB.Create(&upload).Error)
	return api.PostInput{Category: category, Text: text, MediaID: upload.ID}
}

// CreatePost first advances the clock by a millisecond, so that posts sort in order of creation.
func (c *Client) CreatePost(category api.PostCategory, text string) api.Post {
	c.server.t.Helper()
	c.server.Clock.Advance(time.Millisecond)
	return Decode[api.Post](c.Post("/posts", c.BuildPostInput(category, text)))
}

// SetReportStatus requests a status change. officialReply may be empty.
func (c *Client) SetReportStatus(report api.Post, status api.ReportStatus, officialReply string) *Response {
	c.server.t.Helper()
	return c.Put(BuildPostPath(report)+"/status", api.ReportStatusInput{Status: status, OfficialReply: &officialReply})
}

// FlagPost requests a flag for spam.
func (c *Client) FlagPost(post api.Post) *Response {
	c.server.t.Helper()
	return c.Post(BuildPostPath(post)+"/flags", api.FlagInput{Reason: api.FlagReasonSpam})
}

// FlagPostAsNewUsers has userCount new residents flag post, and returns them.
func (s *Server) FlagPostAsNewUsers(post api.Post, userCount int) []*Client {
	s.t.Helper()
	flaggers := make([]*Client, userCount)
	for index := range flaggers {
		flaggers[index] = s.SignIn(account.RoleResident)
		flaggers[index].FlagPost(post).RequireStatus(http.StatusNoContent)
	}
	return flaggers
}

// BuildPostPath returns the API path of post.
func BuildPostPath(post api.Post) string {
	return "/posts/" + post.ID.String()
}
