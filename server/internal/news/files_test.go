package news_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/media/mediatest"
	"belfry/server/internal/testutil"
)

func (f fixture) uploadImage(description string) api.NewsImageInput {
	f.t.Helper()
	return api.NewsImageInput{ID: mediatest.UploadImage(f.t, f.editor).ID, Description: description}
}

func listImages(images ...api.NewsImageInput) []api.NewsImageInput {
	return images
}

func TestFiles_OfAPublishedItemArePublic(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	attachment := api.AttachmentInput{ID: mediatest.UploadPDF(f.editor).ID, Name: "Stall plan"}

	item := f.createItem(fields{"images": listImages(f.uploadImage("Stalls")), "attachments": []api.AttachmentInput{attachment}})

	assert.NotContains(t, item.ImageUrls[0], "signature")
	f.reader.Get(item.ImageUrls[0]).RequireStatus(http.StatusOK)
	assert.Equal(t, "Stall plan", item.Attachments[0].Name)
	assert.Equal(t, mediatest.PDF, string(f.reader.Get(item.Attachments[0].URL).Body))
}

func TestFiles_NeedASignatureOnceTheItemIsUnpublished(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	images := listImages(f.uploadImage(""))
	published := f.createItem(fields{"images": images})

	draft := f.updateItem(published, fields{"status": "draft", "images": images})

	f.reader.Get(published.ImageUrls[0]).RequireStatus(http.StatusNotFound)
	f.reader.Get(draft.ImageUrls[0]).RequireStatus(http.StatusOK)
}

func TestFiles_BecomePublicOnSchedule(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.scheduleItem(fields{"images": listImages(f.uploadImage(""))})

	f.Clock.Advance(time.Hour)
	f.RunJobs()

	actual := testutil.Decode[api.NewsItem](f.reader.Get(getPath(item)))
	assert.NotContains(t, actual.ImageUrls[0], "signature")
}

func TestFiles_CanBeReorderedByAColleague(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, second := f.uploadImage("First"), f.uploadImage("Second")
	item := f.createItem(fields{"images": listImages(first, second)})
	f.editor = f.SignIn(account.RoleEditor)

	actual := f.updateItem(item, fields{"images": listImages(second, first)})

	require.Len(t, actual.Images, 2)
	assert.Equal(t, []string{"Second", "First"}, []string{actual.Images[0].Description, actual.Images[1].Description})
}

func TestFiles_ThatAnUpdateLeavesOutAreRemoved(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	kept := f.uploadImage("")
	item := f.createItem(fields{"images": listImages(f.uploadImage(""), kept)})

	f.updateItem(item, fields{"images": listImages(kept)})
	f.RunJobs()

	f.reader.Get(item.ImageUrls[0]).RequireStatus(http.StatusNotFound)
	assert.Equal(t, 1, f.CountRows("media"))
}

func TestFiles_AreRemovedWithTheItem(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(fields{"images": listImages(f.uploadImage(""))})

	f.editor.Delete(getPath(item))
	f.RunJobs()

	assert.Zero(t, f.CountRows("media"))
}

func TestFiles_MustBeTheEditorsUnusedUploadsOfTheRightType(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	valid, used := f.uploadImage(""), f.uploadImage("")
	f.createItem(fields{"images": listImages(used)})
	invalidImages := map[string]api.NewsImageInput{
		"another user's": {ID: mediatest.UploadImage(t, f.SignIn(account.RoleResident)).ID},
		"already used":   used,
		"listed twice":   valid,
		"a PDF":          {ID: mediatest.UploadPDF(f.editor).ID},
	}
	for name, invalid := range invalidImages {
		t.Run(name, func(t *testing.T) {
			f.editor.Post("/news", buildInput(fields{"images": listImages(valid, invalid)})).RequireFieldError("images.1.id")

			assert.Equal(t, 1, f.CountRows("news_items"))
		})
	}
}

func TestFiles_OfAnItemThatIsUnpublishedDuringAReadAreNotSigned(t *testing.T) {
	t.Parallel()
	for _, route := range []string{"/news", "/news/ID", "/share/news/ID", "/feeds/news.atom"} {
		t.Run(route, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			item := f.createItem(fields{"images": []api.NewsImageInput{f.uploadImage("Plan")}})
			unpublishing := f.LockTable("news_files")
			read := testutil.SendInBackground(func() *testutil.Response {
				return f.reader.Get(strings.Replace(route, "ID", item.ID.String(), 1))
			})
			f.WaitForBlockedQueries(1)

			require.NoError(t, unpublishing.Exec("UPDATE media SET access = 'private'").Commit().Error)

			assert.NotContains(t, string((<-read).RequireStatus(http.StatusOK).Body), "signature")
		})
	}
}
