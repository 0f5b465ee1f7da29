package board_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/board"
	"belfry/server/internal/testutil"
)

func (f fixture) listFlaggedPosts(queue string) []api.FlaggedPost {
	return testutil.Decode[api.FlaggedPostPage](f.editor.Get("/manage/flagged-posts?queue=" + queue)).Items
}

func TestReportQueue_ListsVisibleReportsOfOneStatusOldestFirst(t *testing.T) {
	f := newFixture(t)
	f.author.CreatePost(defect, "Older")
	f.author.CreatePost(idea, "Newer")
	f.setStatus(f.author.CreatePost(defect, "Started"), inProgress, "")
	f.hidePost(f.author.CreatePost(defect, "Hidden"))

	require.Equal(t, []string{"Older", "Newer"}, listTexts(f.editor, "/manage/reports?status=received"))
}

func TestReportQueue_OrdersByHearts(t *testing.T) {
	f := newFixture(t)
	f.author.CreatePost(defect, "Older")
	addHeart(f.neighbour, f.author.CreatePost(idea, "Supported")).RequireStatus(http.StatusOK)

	require.Equal(t, []string{"Supported", "Older"}, listTexts(f.editor, "/manage/reports?status=received&order=hearts"))
}

func TestReportQueue_IncludesAuthorsWhomTheEditorHasMuted(t *testing.T) {
	f := newFixture(t)
	f.author.CreatePost(defect, "Pothole")

	f.muteAuthor(f.editor)

	require.Equal(t, []string{"Pothole"}, listTexts(f.editor, "/manage/reports?status=received"))
}

func TestFlaggedQueue_ShowsTheReasonAndNoteOfUnresolvedFlags(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	f.FlagPostAsNewUsers(post, 1)
	f.showPost(post)
	input := api.FlagInput{Reason: api.FlagReasonPersonalData, Note: new("My number plate")}
	f.neighbour.Post(testutil.BuildPostPath(post)+"/flags", input).RequireStatus(http.StatusNoContent)

	actual := f.listFlaggedPosts("pending")

	expectedFlag := api.Flag{Reason: input.Reason, Note: input.Note, CreatedAt: f.Clock.Now()}
	require.Equal(t, []api.FlaggedPost{{Post: post, Flags: []api.Flag{expectedFlag}}}, actual)
}

func TestFlaggedQueue_HidingMovesAPostToTheHiddenQueue(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	f.FlagPostAsNewUsers(post, 3)
	require.Empty(t, f.listFlaggedPosts("hidden"))

	f.hidePost(post)

	require.Empty(t, f.listFlaggedPosts("pending"))
	require.Len(t, f.listFlaggedPosts("hidden"), 1)
}

func TestFlaggedQueue_KeepsAnAutoHiddenPostWhoseFlaggersAreDeleted(t *testing.T) {
	f := newFixture(t)

	for _, flagger := range f.FlagPostAsNewUsers(f.author.CreatePost(help, "Ladder"), 3) {
		deleteAccount(flagger)
	}

	require.Len(t, f.listFlaggedPosts("pending"), 1)
}

func TestFlaggedQueue_DropsAWithdrawnReport(t *testing.T) {
	f := newFixture(t)
	report := f.setStatus(f.author.CreatePost(defect, "Pothole"), inProgress, "Ordered.")
	f.FlagPostAsNewUsers(report, 3)

	f.deletePost(report)

	require.Empty(t, f.listFlaggedPosts("pending"))
	require.Empty(t, f.listFlaggedPosts("hidden"))
}

func TestSummarize_CountsWhatTheQueuesList(t *testing.T) {
	f := newFixture(t)
	f.FlagPostAsNewUsers(f.author.CreatePost(defect, "Hidden"), 3)
	oldest := f.author.CreatePost(defect, "Oldest")
	f.author.CreatePost(idea, "Newer")
	f.setStatus(f.author.CreatePost(defect, "Started"), inProgress, "")
	f.deletePost(f.author.CreatePost(defect, "Deleted"))

	actual, err := f.App.Handlers.Board.Summarize(t.Context())

	require.NoError(t, err)
	require.Equal(t, board.Summary{
		ReportCounts:     map[board.Status]int{board.StatusReceived: 2, board.StatusInProgress: 1},
		OldestReceivedAt: &oldest.CreatedAt,
		FlaggedPostCount: 1,
	}, actual)
}
