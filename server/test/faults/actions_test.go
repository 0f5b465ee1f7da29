//go:build faults

package faults

import (
	"crypto/rand"
	"net/http"
	"regexp"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/media/mediatest"
	"belfry/server/internal/realtime/realtimetest"
	"belfry/server/internal/testutil"
)

const email = "anna@example.org"

var codePattern = regexp.MustCompile(`\d{6}`)

// device is subscribed to the news.
type device struct {
	client *testutil.Client
	path   string
	auth   realtimetest.Auth
}

func (d deployment) registerDevice() device {
	d.t.Helper()
	id, secret := uuid.NewString(), rand.Text()+rand.Text()
	registered := device{
		client: d.anonymous.WithHeader("Device-Secret", secret),
		path:   "/devices/" + id,
		auth:   realtimetest.Auth{DeviceID: id, DeviceSecret: secret},
	}
	input := map[string]any{"pushToken": id, "platform": "android", "topics": []string{"news"}}
	registered.client.Put(registered.path, input).RequireStatus(http.StatusNoContent)
	return registered
}

func (d device) listNotifications() []api.Notification {
	return testutil.Decode[api.ListNotifications200JSONResponse](d.client.Get(d.path + "/notifications")).Items
}

// withIdempotencyKey returns a client whose repeated request is a retry.
func withIdempotencyKey(client *testutil.Client) *testutil.Client {
	return client.WithHeader("Idempotency-Key", uuid.NewString())
}

func buildNews() api.NewsInput {
	return api.NewsInput{Title: "Bridge closed", Body: "Use the ford.", Status: api.NewsStatusPublished, SendPush: new(true)}
}

func buildScheduledNews(delay time.Duration) api.NewsInput {
	input := buildNews()
	input.Status, input.PublishAt = api.NewsStatusScheduled, new(time.Now().Add(delay))
	return input
}

func (d deployment) scheduleNews(delay time.Duration) api.NewsItem {
	d.t.Helper()
	return testutil.Decode[api.NewsItem](d.editor.Post("/news", buildScheduledNews(delay)))
}

func (d deployment) listNews() []api.NewsItem {
	d.t.Helper()
	return testutil.Decode[api.NewsPage](d.anonymous.Get("/news")).Items
}

// requirePublishedOnce waits for item, which must be the only news, and checks its one push to
// phone and its one audit entry.
func (d deployment) requirePublishedOnce(item api.NewsItem, phone device) {
	d.t.Helper()
	d.waitForStatus("/news/"+item.ID.String(), http.StatusOK)
	require.Len(d.t, d.listNews(), 1)
	notifications := phone.listNotifications()
	require.Len(d.t, notifications, 1)
	require.Equal(d.t, &item.ID, notifications[0].NewsID)
	require.Equal(d.t, 1, d.CountRows("audit_entries"))
}

func (d deployment) createPostWithPicture() api.Post {
	d.t.Helper()
	input := api.PostInput{Category: api.PostCategoryHelp, Text: "Ladder", MediaID: mediatest.UploadImage(d.t, d.resident).ID}
	return testutil.Decode[api.Post](d.resident.Post("/posts", input))
}

func (d deployment) requirePostIntact(expected api.Post) {
	d.t.Helper()
	require.Equal(d.t, expected, testutil.Decode[api.Post](d.anonymous.Get(testutil.BuildPostPath(expected))))
	d.anonymous.Get(expected.Media.URL).RequireStatus(http.StatusOK)
}

func (d deployment) requestCode(address string) *testutil.Response {
	d.t.Helper()
	return d.anonymous.Post("/auth/request-code", api.CodeRequest{Email: address})
}

// requireSignIn waits for the mail to address, which must be the only one, and uses its code.
func (d deployment) requireSignIn(address string) {
	d.t.Helper()
	testutil.WaitUntil(d.t, func() bool { return len(d.Inbox.GetMessages(address)) > 0 })
	code := codePattern.FindString(d.Inbox.GetMessages(address)[0].Subject)
	d.anonymous.Post("/auth/verify", map[string]any{"email": address, "code": code}).RequireStatus(http.StatusOK)
	require.Len(d.t, d.Inbox.GetMessages(address), 1)
}
