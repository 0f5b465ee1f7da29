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

	item := f.create(fields{"title": "Created"})
	assert.Equal(t, []string{"Created"}, f.listTitles(""))

	f.update(item, fields{"title": "Edited"})
	assert.Equal(t, []string{"Edited"}, f.listTitles(""))

	f.editor.Delete(getPath(item))
	assert.Empty(t, f.listTitles(""))
}

func TestCache_ShowsTheEndOfAPin(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.create(fields{"pinned": true, "pinnedUntil": f.after(time.Hour)})
	require.True(t, testutil.Decode[api.NewsItem](f.reader.Get(getPath(item))).Pinned)

	f.Clock.Set(*item.PinnedUntil)

	assert.False(t, testutil.Decode[api.NewsItem](f.reader.Get(getPath(item))).Pinned)
}

func TestCache_ShowsTheEndOfAnAlert(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	alert := f.create(fields{"title": "Alert", "urgentUntil": f.after(time.Hour)})
	f.create(fields{"title": "Newer"})
	require.Equal(t, []string{"Alert", "Newer"}, f.listTitles(""))

	f.Clock.Set(*alert.UrgentUntil)

	assert.Equal(t, []string{"Newer", "Alert"}, f.listTitles(""))
}

func TestCache_AnswersAnUnchangedRefreshWithoutABody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.create(nil)

	for _, path := range []string{"/news", "/news/manifest", getPath(item)} {
		etag := f.reader.Get(path).Header.Get("ETag")
		f.create(fields{"status": "draft"})

		assert.Empty(t, f.reader.WithHeader("If-None-Match", etag).Get(path).RequireStatus(http.StatusNotModified).Body)
	}
}

func TestCache_CompressesOnlyForAClientThatAcceptsIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.create(nil)

	for acceptedEncoding, expected := range map[string]string{"br, gzip": "gzip", "identity": ""} {
		actual := f.reader.WithHeader("Accept-Encoding", acceptedEncoding).Get("/news")

		assert.Equal(t, expected, actual.Header.Get("Content-Encoding"))
	}
}
