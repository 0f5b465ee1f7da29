package board_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func TestAddHeart_CountsOncePerUser(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	addHeart(f.neighbour, post).RequireStatus(http.StatusOK)

	actual := testutil.Decode[api.HeartState](addHeart(f.neighbour, post))

	require.Equal(t, api.HeartState{PostID: post.ID, Hearted: true, HeartCount: 1}, actual)
}

func TestAddHeart_MarksThePostForThatUserOnly(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")

	addHeart(f.neighbour, post).RequireStatus(http.StatusOK)

	require.True(t, getPost(f.neighbour, post).Hearted)
	require.False(t, getPost(f.author, post).Hearted)
	require.False(t, getPost(f.anonymous, post).Hearted)
}

func TestRemoveHeart_DeletesTheRow(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	addHeart(f.neighbour, post).RequireStatus(http.StatusOK)

	actual := testutil.Decode[api.HeartState](removeHeart(f.neighbour, post))

	require.Equal(t, api.HeartState{PostID: post.ID}, actual)
	require.Zero(t, f.CountRows("hearts"))
}

func TestRemoveHeart_LeavesOtherUsersHearts(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	addHeart(f.neighbour, post).RequireStatus(http.StatusOK)

	actual := testutil.Decode[api.HeartState](removeHeart(f.editor, post))

	require.Equal(t, 1, actual.HeartCount)
}

func TestAddHeart_DoesNotRevealAHiddenPost(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	f.hidePost(post)

	addHeart(f.neighbour, post).RequireError(http.StatusNotFound, "not_found")
}

func TestAddHeart_RefusesAWithdrawnReport(t *testing.T) {
	f := newFixture(t)

	addHeart(f.neighbour, f.createWithdrawnReport()).RequireError(http.StatusUnprocessableEntity, "post_withdrawn")
}

func TestAddHeart_Counts200ParallelHeartsAcrossTwoInstances(t *testing.T) {
	f := newFixture(t)
	instances := []*testutil.Server{f.Server, f.StartInstance()}
	post := f.author.CreatePost(idea, "Bench")
	users := make([]*testutil.Client, 200)
	for index := range users {
		users[index] = instances[index%2].SignIn(account.RoleResident)
	}

	statuses := sendInParallel(len(users), func(index int) *testutil.Response { return addHeart(users[index], post) })

	require.Equal(t, map[int]int{http.StatusOK: 200}, statuses)
	require.Equal(t, 200, f.CountRows("hearts"))
	require.Equal(t, 200, getPost(f.anonymous, post).HeartCount)
}

func TestHeartCount_EqualsTheRowsAfterOneUsersParallelToggles(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(idea, "Bench")

	statuses := sendInParallel(40, func(index int) *testutil.Response {
		if index%2 == 0 {
			return addHeart(f.neighbour, post)
		}
		return removeHeart(f.neighbour, post)
	})

	require.Equal(t, map[int]int{http.StatusOK: 40}, statuses)
	require.Equal(t, f.CountRows("hearts"), getPost(f.anonymous, post).HeartCount)
}
