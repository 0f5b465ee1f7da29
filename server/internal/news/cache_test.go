package news_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func TestCache_ShowsAWriteInTheNextReadOnAnotherInstance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.reader = f.StartInstance().Anonymous()
	require.Empty(t, f.listTitles(""))

	item := f.createItem(fields{"title": "Created"})
	assert.Equal(t, []string{"Created"}, f.listTitles(""))

	f.updateItem(item, fields{"title": "Edited"})
	assert.Equal(t, []string{"Edited"}, f.listTitles(""))

	f.editor.Delete(getPath(item))
	assert.Empty(t, f.listTitles(""))
}

func TestCache_ShowsTheEndOfAPin(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(fields{"pinned": true, "pinnedUntil": f.getTimeAfter(time.Hour)})
	require.True(t, testutil.Decode[api.NewsItem](f.reader.Get(getPath(item))).Pinned)

	f.Clock.Set(*item.PinnedUntil)

	assert.False(t, testutil.Decode[api.NewsItem](f.reader.Get(getPath(item))).Pinned)
}

func TestCache_ShowsTheEndOfAnAlert(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.createItem(fields{"title": "Alert", "urgentUntil": f.getTimeAfter(time.Hour)})
	f.createItem(fields{"title": "Newer"})
	require.Equal(t, []string{"Alert", "Newer"}, f.listTitles(""))

	f.Clock.Set(*alert.UrgentUntil)

	assert.Equal(t, []string{"Newer", "Alert"}, f.listTitles(""))
}

func TestCache_AnswersAnUnchangedRefreshWithoutABody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)

	for _, path := range []string{"/news", "/news/manifest", getPath(item)} {
		etag := f.reader.Get(path).Header.Get("ETag")
		f.createItem(fields{"status": "draft"})

		assert.Empty(t, f.reader.WithHeader("If-None-Match", etag).Get(path).RequireStatus(http.StatusNotModified).Body)
	}
}

func TestCache_CompressesOnlyForAClientThatAcceptsIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createItem(nil)

	for acceptedEncoding, expected := range map[string]string{"br, gzip": "gzip", "identity": ""} {
		actual := f.reader.WithHeader("Accept-Encoding", acceptedEncoding).Get("/news")

		assert.Equal(t, expected, actual.Header.Get("Content-Encoding"))
	}
}
