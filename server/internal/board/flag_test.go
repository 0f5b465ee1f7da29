package board_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func TestFlagPost_TwoFlagsLeaveThePostVisible(t *testing.T) {
	f := newFixture(t)

	f.FlagPostAsNewUsers(f.author.CreatePost(help, "Ladder"), 2)

	require.Equal(t, []string{"Ladder"}, listTexts(f.anonymous, "/posts"))
}

func TestFlagPost_ThreeFlagsMoveThePostFromTheFeedToTheQueue(t *testing.T) {
	f := newFixture(t)

	f.FlagPostAsNewUsers(f.author.CreatePost(help, "Ladder"), 3)

	require.Empty(t, listTexts(f.neighbour, "/posts"))
	queue := f.listFlaggedPosts("pending")
	require.Len(t, queue, 1)
	require.Equal(t, &api.Hiding{Automatic: true}, queue[0].Post.Hiding)
}

func TestFlagPost_OneUserCountsOnce(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")

	statuses := sendInParallel(3, func(int) *testutil.Response { return f.neighbour.FlagPost(post) })

	require.Equal(t, map[int]int{http.StatusNoContent: 3}, statuses)
	require.Equal(t, api.VisibilityVisible, getPost(f.anonymous, post).Visibility)
}

func TestFlagPost_ThreeParallelFlagsHideThePost(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	flaggers := []*testutil.Client{f.neighbour, f.editor, f.SignIn(account.RoleResident)}

	sendInParallel(3, func(index int) *testutil.Response { return flaggers[index].FlagPost(post) })

	require.Equal(t, api.VisibilityHidden, getPost(f.author, post).Visibility)
}

func TestFlagPost_ARetryOfTheFlagThatHidThePostSucceeds(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	flaggers := f.FlagPostAsNewUsers(post, 3)

	flaggers[2].FlagPost(post).RequireStatus(http.StatusNoContent)
}

func TestFlagPost_RefusesTheAuthor(t *testing.T) {
	f := newFixture(t)

	f.author.FlagPost(f.author.CreatePost(help, "Ladder")).RequireError(http.StatusUnprocessableEntity, "own_post_flagged")
}

func TestFlagPost_RefusesAWithdrawnReport(t *testing.T) {
	f := newFixture(t)

	f.neighbour.FlagPost(f.createWithdrawnReport()).RequireError(http.StatusUnprocessableEntity, "post_withdrawn")
}

func TestFlagPost_TheSameUsersCannotHideARestoredPostAgain(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	flaggers := f.FlagPostAsNewUsers(post, 3)
	f.showPost(post)

	for _, flagger := range flaggers {
		flagger.FlagPost(post).RequireStatus(http.StatusNoContent)
	}

	require.Empty(t, f.listFlaggedPosts("pending"))
}

func TestFlagPost_ResolvedFlagsDoNotCountTowardsHiding(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	f.FlagPostAsNewUsers(post, 2)
	f.showPost(post)

	f.FlagPostAsNewUsers(post, 2)

	require.Equal(t, api.VisibilityVisible, getPost(f.anonymous, post).Visibility)
}

func TestFlagPost_IsRateLimited(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	for range 30 {
		f.neighbour.FlagPost(post).RequireStatus(http.StatusNoContent)
	}

	f.neighbour.FlagPost(post).RequireError(http.StatusTooManyRequests, "rate_limited")
}
