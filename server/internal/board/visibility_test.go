package board_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func (f fixture) listAuditActions() []api.AuditAction {
	var actions []api.AuditAction
	for _, entry := range testutil.Decode[api.AuditEntryPage](f.editor.Get("/manage/log")).Items {
		actions = append(actions, entry.Action)
	}
	return actions
}

func TestHidePost_RequiresAReason(t *testing.T) {
	f := newFixture(t)
	path := testutil.BuildPostPath(f.author.CreatePost(help, "Ladder")) + "/visibility"

	f.editor.Put(path, api.VisibilityInput{Visibility: api.VisibilityHidden, Reason: new(" ")}).RequireFieldError("reason")
}

func TestHidePost_ShowsTheReasonToTheAuthorAndEditors(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")

	f.hidePost(post)

	expected := &api.Hiding{Reason: new("Advertising")}
	require.Equal(t, expected, getPost(f.author, post).Hiding)
	require.Equal(t, expected, getPost(f.editor, post).Hiding)
}

func TestHidePost_AnswersOtherReadersWithNotFound(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")

	f.hidePost(post)

	f.neighbour.Get(testutil.BuildPostPath(post)).RequireError(http.StatusNotFound, "not_found")
	f.anonymous.Get(testutil.BuildPostPath(post)).RequireError(http.StatusNotFound, "not_found")
}

func TestHidePost_ServesTheMediaOnlyBySignedURL(t *testing.T) {
	f := newFixture(t)
	post := f.createPostWithPicture()

	f.hidePost(post)

	f.anonymous.Get(post.Media.URL).RequireStatus(http.StatusNotFound)
	f.anonymous.Get(getPost(f.author, post).Media.URL).RequireStatus(http.StatusOK)
}

func TestHidePost_ReplacesAnAutomaticHiding(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	f.FlagPostAsNewUsers(post, 3)

	f.hidePost(post)

	require.Equal(t, &api.Hiding{Reason: new("Advertising")}, getPost(f.author, post).Hiding)
}

func TestRestorePost_ReturnsThePostAndItsMediaToThePublic(t *testing.T) {
	f := newFixture(t)
	post := f.createPostWithPicture()
	f.hidePost(post)

	f.showPost(post)

	require.Equal(t, post, getPost(f.anonymous, post))
	f.anonymous.Get(post.Media.URL).RequireStatus(http.StatusOK)
}

func TestSetVisibility_LogsEachDecision(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	f.FlagPostAsNewUsers(post, 1)

	f.showPost(post)
	f.hidePost(post)
	f.showPost(post)

	expected := []api.AuditAction{api.AuditActionPostRestored, api.AuditActionPostHidden, api.AuditActionPostKept}
	require.Equal(t, expected, f.listAuditActions())
}

func TestSetVisibility_LogsARetryOnce(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")

	f.hidePost(post)
	f.hidePost(post)

	require.Len(t, f.listAuditActions(), 1)
}
