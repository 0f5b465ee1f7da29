package news_test

import (
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func TestCreate_IsReadableWithoutAnAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	expected := f.createItem(fields{"villageIds": []string{"millfield"}})

	assert.Equal(t, expected, testutil.Decode[api.NewsItem](f.reader.Get(getPath(expected))))
	assert.Equal(t, []api.NewsItem{expected}, testutil.Decode[api.NewsPage](f.reader.Get("/news")).Items)
}

func TestCreate_TrimsTheText(t *testing.T) {
	t.Parallel()

	actual := newFixture(t).createItem(fields{"title": " Spring\nmarket ", "body": " One\r\n\r\nTwo\n"})

	assert.Equal(t, "Spring market", actual.Title)
	assert.Equal(t, "One\n\nTwo", actual.Body)
}

func TestCreate_CountsCodePoints(t *testing.T) {
	t.Parallel()
	expected := strings.Repeat("🔔", 120)

	actual := newFixture(t).createItem(fields{"title": expected, "body": strings.Repeat("🔔", 10_000)})

	assert.Equal(t, expected, actual.Title)
}

func TestCreate_NamesTheInvalidField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cases := map[string]struct {
		input         fields
		expectedField string
	}{
		"blank title":          {fields{"title": " "}, "title"},
		"long title":           {fields{"title": strings.Repeat("a", 121)}, "title"},
		"blank body":           {fields{"body": "\n"}, "body"},
		"unknown village":      {fields{"villageIds": []string{"atlantis"}}, "villageIds"},
		"schedule has no time": {fields{"status": "scheduled"}, "publishAt"},
		"schedule in the past": {fields{"status": "scheduled", "publishAt": f.getTimeAfter(-time.Hour)}, "publishAt"},
		"pin already ended":    {fields{"pinned": true, "pinnedUntil": f.getTimeAfter(-time.Hour)}, "pinnedUntil"},
		"alert ends before it starts": {
			fields{"status": "scheduled", "publishAt": f.getTimeAfter(2 * time.Hour), "urgentUntil": f.getTimeAfter(time.Hour)}, "urgentUntil",
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(*testing.T) {
			f.editor.Post("/news", buildInput(testCase.input)).RequireFieldError(testCase.expectedField)
		})
	}
}

func TestCreate_CanBackdate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.getTimeAfter(-48 * time.Hour)

	actual := f.createItem(fields{"publishAt": expected})

	assert.Equal(t, &expected, actual.PublishAt)
}

func TestCreate_NeverDatesAPublishedItemInTheFuture(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := f.createItem(fields{"publishAt": f.getTimeAfter(time.Hour)})

	assert.Equal(t, new(f.Clock.Now()), actual.PublishAt)
}

func TestUpdate_KeepsThePublicationDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)
	f.Clock.Advance(time.Hour)

	actual := f.updateItem(item, fields{"title": "Corrected"})

	assert.Equal(t, item.PublishAt, actual.PublishAt)
	assert.Equal(t, f.Clock.Now(), actual.UpdatedAt)
}

func TestUpdate_ClearsFlagsThatAreLeftOut(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(fields{"pinned": true, "urgentUntil": f.getTimeAfter(time.Hour), "villageIds": []string{"ashgrove"}})

	actual := f.updateItem(item, nil)

	assert.False(t, actual.Pinned)
	assert.Nil(t, actual.UrgentUntil)
	assert.Empty(t, actual.VillageIds)
}

func TestUpdate_RefusesAStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)
	f.updateItem(item, fields{"title": "Colleague's title"})

	f.sendUpdate(item, fields{"title": "My title"}).RequireError(http.StatusConflict, "version_conflict")

	assert.Equal(t, []string{"Colleague's title"}, f.listTitles(""))
}

func TestUpdate_AnswersARetryWithoutAConflict(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)
	f.editor = f.editor.WithHeader("Idempotency-Key", "save-1")
	expected := f.updateItem(item, fields{"title": "Corrected"})

	actual := f.updateItem(item, fields{"title": "Corrected"})

	assert.Equal(t, expected, actual)
}

func TestUpdate_AcceptsOneOfSeveralParallelSaves(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)

	statuses := make([]int, 4)
	var saves sync.WaitGroup
	for index := range statuses {
		saves.Go(func() { statuses[index] = f.sendUpdate(item, nil).Status })
	}
	saves.Wait()

	assert.Equal(t, []int{200, 409, 409, 409}, slices.Sorted(slices.Values(statuses)))
}

func TestDelete_RemovesTheItem(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)

	f.editor.Delete(getPath(item)).RequireStatus(http.StatusNoContent)

	f.editor.Get("/manage" + getPath(item)).RequireStatus(http.StatusNotFound)
}

func TestAuditLog_RecordsPublicationAndDeletionButNoEdit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.updateItem(f.updateItem(f.createItem(fields{"status": "draft"}), nil), nil)
	f.editor.Delete(getPath(item))

	actual := testutil.Decode[api.AuditEntryPage](f.SignIn(account.RoleMaintainer).Get("/manage/log")).Items

	require.Len(t, actual, 2)
	assert.Equal(t, api.AuditActionNewsDeleted, actual[0].Action)
	assert.Equal(t, api.AuditActionNewsPublished, actual[1].Action)
	assert.Equal(t, f.editor.User.DisplayName, actual[1].ActorName)
}

func TestDeleteAccount_KeepsTheEditorsNewsWithoutAuthor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)
	f.reader.Get(getPath(item))

	f.editor.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Nil(t, testutil.Decode[api.NewsItem](f.reader.Get(getPath(item))).AuthorID)
}

func TestExport_NamesTheEditorsNews(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)

	actual := f.editor.Get("/me/export").RequireStatus(http.StatusOK)

	assert.Contains(t, string(actual.Body), item.ID.String())
}
