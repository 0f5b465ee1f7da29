package news_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func TestSchedule_DoesNotPublishEarly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.scheduleItem(nil)

	f.Clock.Set(item.PublishAt.Add(-time.Microsecond))
	f.RunJobs()

	assert.Empty(t, f.listTitles(""))
}

func TestSchedule_PublishesByItselfWithTheScheduledDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.scheduleItem(nil)

	f.Clock.Advance(2 * time.Hour)
	f.waitUntilPublished(item)

	assert.Equal(t, item.PublishAt, testutil.Decode[api.NewsItem](f.reader.Get(getPath(item))).PublishAt)
}

func TestSchedule_PublishesOnRestart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.scheduleItem(nil)
	f.Stop()
	f.Clock.Advance(time.Hour)

	f.reader = f.StartInstance().Anonymous()

	f.waitUntilPublished(item)
}

func TestSchedule_MakesAnOpenEditorsVersionStale(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.scheduleItem(nil)

	f.Clock.Advance(time.Hour)
	f.RunJobs()

	f.sendUpdate(item, fields{"status": "draft"}).RequireError(http.StatusConflict, "version_conflict")
}
