package board_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func TestEvents_AnEditNeverFollowsTheConcurrentHidingOfItsPost(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	socket := f.subscribeAnonymously()
	lock := f.LockTable("mutes")
	edit := testutil.SendInBackground(func() *testutil.Response { return editPost(f.author, post, "Insult") })
	f.WaitForBlockedQueries(1)

	hiding := testutil.SendInBackground(func() *testutil.Response {
		input := api.VisibilityInput{Visibility: api.VisibilityHidden, Reason: new("Offensive")}
		return f.editor.Put(testutil.BuildPostPath(post)+"/visibility", input)
	})
	testutil.WaitUntil(t, func() bool { return len(hiding) == 1 || f.CountBlockedQueries() == 2 })
	lock.Rollback()

	(<-edit).RequireStatus(http.StatusOK)
	(<-hiding).RequireStatus(http.StatusOK)
	require.Equal(t, []string{"post:update", "post:delete"}, []string{socket.ReadEvent().Name, socket.ReadEvent().Name})
}

func TestAddHeart_AnswersNotFoundWhenTheAccountIsDeletedMeanwhile(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	deletion := f.LockTable("hearts")
	heart := testutil.SendInBackground(func() *testutil.Response { return addHeart(f.neighbour, post) })
	f.WaitForBlockedQueries(1)

	require.NoError(t, deletion.Exec("DELETE FROM users WHERE id = ?", f.neighbour.User.ID).Commit().Error)

	(<-heart).RequireError(http.StatusNotFound, "not_found")
}

// A heart locks the post and then the user; an account deletion locks them in the opposite order.
func TestDeleteAccount_AsksForARetryAfterADeadlock(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	lock := f.LockTable("hearts")
	heart := testutil.SendInBackground(func() *testutil.Response { return addHeart(f.author, post) })
	f.WaitForBlockedQueries(1)
	deletion := testutil.SendInBackground(func() *testutil.Response { return f.author.Delete("/me") })
	f.WaitForBlockedQueries(2)

	lock.Rollback()

	require.Contains(t, []int{(<-heart).Status, (<-deletion).Status}, http.StatusServiceUnavailable)
}
