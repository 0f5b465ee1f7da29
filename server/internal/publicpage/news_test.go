package publicpage_test

import (
	"encoding/xml"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/media/mediatest"
	"belfry/server/internal/testutil"
)

func publishNews(editor *testutil.Client, input api.NewsInput) api.NewsItem {
	input.Status = api.NewsStatusPublished
	return testutil.Decode[api.NewsItem](editor.Post("/news", input))
}

func getNewsPage(server *testutil.Server, item api.NewsItem) *testutil.Response {
	return server.Anonymous().Get("/share/news/" + item.ID.String()).RequireStatus(http.StatusOK)
}

func TestNewsPage_HasALinkPreviewAndOpensTheApp(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	editor := server.SignIn(account.RoleEditor)
	images := api.NewsImageInputs{{ID: mediatest.UploadImage(t, editor).ID}}
	item := publishNews(editor, api.NewsInput{Title: "Market", Body: "Forty stalls.", Images: &images})

	actual := string(getNewsPage(server, item).Body)

	assert.Contains(t, actual, `<meta property="og:title" content="Market">`)
	assert.Contains(t, actual, `<meta property="og:description" content="Forty stalls.">`)
	assert.Contains(t, actual, `<meta property="og:image" content="`+item.Images[0].ThumbURL+`">`)
	assert.Contains(t, actual, `href="belfry://news/`+item.ID.String()+`"`)
}

func TestNewsPage_RunsNoScript(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	const markup = `"><script>alert(1)</script>`
	item := publishNews(server.SignIn(account.RoleEditor), api.NewsInput{Title: markup, Body: markup})

	actual := getNewsPage(server, item)

	assert.NotContains(t, string(actual.Body), "<script")
	assert.Contains(t, actual.Header.Get("Content-Security-Policy"), "default-src 'none'")
}

func TestNewsPage_ShowsTheDateInTheMunicipalitysZone(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	lateInUTC := time.Date(2027, time.January, 31, 23, 30, 0, 0, time.UTC)
	item := publishNews(server.SignIn(account.RoleEditor), api.NewsInput{Title: "Title", Body: "Body", PublishAt: &lateInUTC})

	assert.Contains(t, string(getNewsPage(server, item).Body), "1 February 2027")
}

func TestNewsPage_OfAnUnknownItemIsTheNotFoundPage(t *testing.T) {
	t.Parallel()
	reader := testutil.NewServer(t).Anonymous()

	for _, id := range []string{uuid.NewString(), "cut-off"} {
		actual := reader.Get("/share/news/" + id).RequireStatus(http.StatusNotFound)

		assert.Contains(t, string(actual.Body), "<h1>This is no longer available</h1>")
	}
}

func TestNewsFeed_ListsTheNewestFirstAsText(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	editor := server.SignIn(account.RoleEditor)
	publishNews(editor, api.NewsInput{Title: "Old", Body: "Body", Pinned: new(true)})
	server.Clock.Advance(time.Minute)
	publishNews(editor, api.NewsInput{Title: "Fish & <chips>", Body: "<b>Friday</b>"})

	var actual struct {
		XMLName  xml.Name `xml:"http://www.w3.org/2005/Atom feed"`
		Titles   []string `xml:"entry>title"`
		Contents []string `xml:"entry>content"`
	}
	require.NoError(t, xml.Unmarshal(server.Anonymous().Get("/feeds/news.atom").Body, &actual))

	assert.Equal(t, []string{"Fish & <chips>", "Old"}, actual.Titles)
	assert.Contains(t, actual.Contents[0], "<p>&lt;b&gt;Friday&lt;/b&gt;</p>")
}
