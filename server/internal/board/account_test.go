package board_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func deleteAccount(user *testutil.Client) {
	user.Delete("/me").RequireStatus(http.StatusNoContent)
}

func TestDeleteAccount_DeletesPostsAndWithdrawsAnsweredReports(t *testing.T) {
	f := newFixture(t)
	f.hidePost(f.author.CreatePost(help, "Ladder"))
	answered := f.setStatus(f.author.CreatePost(defect, "Pothole"), inProgress, "Ordered.")

	deleteAccount(f.author)

	require.Equal(t, 1, f.CountRows("posts"))
	require.True(t, getPost(f.anonymous, answered).Report.Withdrawn)
}

func TestDeleteAccount_RemovesThePostsMedia(t *testing.T) {
	f := newFixture(t)
	post := f.createPostWithPicture()

	deleteAccount(f.author)

	f.anonymous.Get(post.Media.URL).RequireStatus(http.StatusNotFound)
}

func TestDeleteAccount_CorrectsHeartCounts(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	addHeart(f.neighbour, post).RequireStatus(http.StatusOK)
	addHeart(f.editor, post).RequireStatus(http.StatusOK)

	deleteAccount(f.neighbour)

	require.Equal(t, 1, getPost(f.anonymous, post).HeartCount)
}

func TestDeleteAccount_RemovesFlagsAndMutes(t *testing.T) {
	f := newFixture(t)
	f.neighbour.FlagPost(f.author.CreatePost(help, "Ladder")).RequireStatus(http.StatusNoContent)
	f.muteAuthor(f.neighbour)

	deleteAccount(f.neighbour)

	require.Zero(t, f.CountRows("flags"))
	require.Zero(t, f.CountRows("mutes"))
}

func TestDeleteAccount_KeepsAnEditorsReplyWithoutTheirID(t *testing.T) {
	f := newFixture(t)
	report := f.setStatus(f.author.CreatePost(defect, "Pothole"), inProgress, "Ordered.")

	deleteAccount(f.editor)

	expected := api.ReportHistoryEntry{Status: inProgress, At: f.Clock.Now(), OfficialReply: new("Ordered.")}
	require.Equal(t, expected, getPost(f.anonymous, report).Report.History[1])
}

func TestDeleteAccount_SucceedsInParallelForUsersWhoHeartedEachOther(t *testing.T) {
	f := newFixture(t)
	users := []*testutil.Client{f.author, f.neighbour, f.editor}
	for _, author := range users {
		post := author.CreatePost(help, "Ladder")
		for _, user := range users {
			addHeart(user, post).RequireStatus(http.StatusOK)
		}
	}

	actual := sendInParallel(len(users), func(index int) *testutil.Response { return users[index].Delete("/me") })

	require.Equal(t, map[int]int{http.StatusNoContent: len(users)}, actual)
}

func TestExportAccount_HoldsTheUsersOwnBoardData(t *testing.T) {
	f := newFixture(t)
	otherPost := f.author.CreatePost(defect, "Pothole")
	f.editor.CreatePost(help, "Own post")
	addHeart(f.editor, otherPost).RequireStatus(http.StatusOK)
	f.editor.FlagPost(otherPost).RequireStatus(http.StatusNoContent)
	f.FlagPostAsNewUsers(otherPost, 1)
	f.muteAuthor(f.editor)
	f.setStatus(otherPost, inProgress, "Ordered.")

	actual := testutil.Decode[map[string]any](f.editor.Get("/me/export"))

	for _, section := range []string{"posts", "hearts", "flags", "mutedUsers", "reportUpdates"} {
		require.Len(t, actual[section], 1, section)
	}
}

func TestExportAccount_KeepsFlaggersAnonymousToTheAuthor(t *testing.T) {
	f := newFixture(t)
	flaggers := f.FlagPostAsNewUsers(f.author.CreatePost(help, "Ladder"), 3)

	actual := f.author.Get("/me/export").RequireStatus(http.StatusOK)

	require.NotContains(t, string(actual.Body), flaggers[0].User.ID.String())
}
