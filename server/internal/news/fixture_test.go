package news_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/config"
	"belfry/server/internal/testutil"
)

// fields are the parts of a request body that a test cares about.
type fields = map[string]any

// fixture is a server with an editor and a resident who has no account.
type fixture struct {
	*testutil.Server
	t      *testing.T
	editor *testutil.Client
	reader *testutil.Client
}

func newFixture(t *testing.T, options ...func(*config.Config)) fixture {
	t.Helper()
	server := testutil.NewServer(t, options...)
	return fixture{Server: server, t: t, editor: server.SignIn(account.RoleEditor), reader: server.Anonymous()}
}

func buildInput(overrides fields) fields {
	input := fields{"title": "Spring market", "body": "Forty stalls open on Saturday.", "status": "published"}
	maps.Copy(input, overrides)
	return input
}

func (f fixture) getTimeAfter(duration time.Duration) time.Time {
	return f.Clock.Now().Add(duration)
}

// createItem advances the clock first, so that a later item is newer.
func (f fixture) createItem(overrides fields) api.NewsItem {
	f.t.Helper()
	f.Clock.Advance(time.Second)
	return testutil.Decode[api.NewsItem](f.editor.Post("/news", buildInput(overrides)))
}

// scheduleItem creates an item that is due in one hour.
func (f fixture) scheduleItem(overrides fields) api.NewsItem {
	f.t.Helper()
	input := fields{"status": "scheduled", "publishAt": f.getTimeAfter(time.Hour)}
	maps.Copy(input, overrides)
	return f.createItem(input)
}

func (f fixture) sendUpdate(item api.NewsItem, overrides fields) *testutil.Response {
	f.t.Helper()
	input := buildInput(overrides)
	input["version"] = item.Version
	return f.editor.Put(getPath(item), input)
}

func (f fixture) updateItem(item api.NewsItem, overrides fields) api.NewsItem {
	f.t.Helper()
	return testutil.Decode[api.NewsItem](f.sendUpdate(item, overrides))
}

func (f fixture) listTitles(query string) []string {
	f.t.Helper()
	return getTitles(testutil.Decode[api.NewsPage](f.reader.Get("/news" + query)).Items)
}

func (f fixture) waitUntilPublished(item api.NewsItem) {
	f.t.Helper()
	testutil.WaitUntil(f.t, func() bool { return f.reader.Get(getPath(item)).Status == http.StatusOK })
}

func getPath(item api.NewsItem) string {
	return "/news/" + item.ID.String()
}

func getTitles(items []api.NewsItem) []string {
	titles := []string{}
	for _, item := range items {
		titles = append(titles, item.Title)
	}
	return titles
}
