package board_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func TestMuteUser_HidesTheAuthorFromThatUserAlone(t *testing.T) {
	f := newFixture(t)
	f.author.CreatePost(defect, "Pothole")

	f.muteAuthor(f.neighbour)

	require.Empty(t, listTexts(f.neighbour, "/posts"))
	require.Empty(t, listTexts(f.neighbour, "/reports/open"))
	require.Equal(t, []string{"Pothole"}, listTexts(f.editor, "/posts"))
}

func TestMuteUser_ListsARepeatedMuteOnce(t *testing.T) {
	f := newFixture(t)
	f.author.CreatePost(help, "Ladder")
	f.muteAuthor(f.neighbour)
	f.muteAuthor(f.neighbour)

	actual := testutil.Decode[api.MutedUserList](f.neighbour.Get("/me/muted-users"))

	require.Equal(t, []api.MutedUser{{ID: f.author.User.ID, DisplayName: "Jonas B."}}, actual.Items)
}

func TestMuteUser_RefusesTheUsersOwnID(t *testing.T) {
	f := newFixture(t)

	f.author.Put("/me/muted-users/"+f.author.User.ID.String(), nil).RequireError(http.StatusUnprocessableEntity, "self_muted")
}

func TestMuteUser_DoesNotRevealTheNameOfAUserWithoutPosts(t *testing.T) {
	f := newFixture(t)

	f.neighbour.Put("/me/muted-users/"+f.editor.User.ID.String(), nil).RequireError(http.StatusNotFound, "not_found")
}

func TestUnmuteUser_ShowsTheAuthorAgain(t *testing.T) {
	f := newFixture(t)
	f.author.CreatePost(help, "Ladder")
	f.muteAuthor(f.neighbour)

	f.neighbour.Delete("/me/muted-users/" + f.author.User.ID.String()).RequireStatus(http.StatusNoContent)

	require.Equal(t, []string{"Ladder"}, listTexts(f.neighbour, "/posts"))
}
