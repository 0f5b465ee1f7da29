package board_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func TestDeletePost_RemovesHeartsFlagsAndStatusAtAnyAge(t *testing.T) {
	f := newFixture(t)
	report := f.author.CreatePost(defect, "Pothole")
	addHeart(f.neighbour, report).RequireStatus(http.StatusOK)
	f.FlagPostAsNewUsers(report, 1)
	f.setStatus(report, inProgress, "")
	f.Clock.Advance(25 * time.Hour)

	f.deletePost(report)

	for _, table := range []string{"posts", "hearts", "flags", "report_updates"} {
		require.Zero(t, f.CountRows(table), table)
	}
}

func TestDeletePost_RemovesTheMedia(t *testing.T) {
	f := newFixture(t)
	post := f.createPostWithPicture()

	f.deletePost(post)

	f.anonymous.Get(post.Media.URL).RequireStatus(http.StatusNotFound)
	f.RunJobs()
	require.Zero(t, f.CountRows("media"))
}

func TestDeletePost_RefusesAnotherUser(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")

	f.neighbour.Delete(testutil.BuildPostPath(post)).RequireError(http.StatusForbidden, "not_author")
}

func TestDeletePost_WithdrawsAReportThatHasAReply(t *testing.T) {
	f := newFixture(t)
	input := f.author.BuildPostInput(defect, "Pothole at my house")
	input.Location = &api.Location{Lat: 50, Lng: 11}
	report := testutil.Decode[api.Post](f.author.Post("/posts", input))
	f.setStatus(report, inProgress, "Ordered.")
	expectedReport := f.setStatus(report, done, "").Report
	expectedReport.Withdrawn = true

	f.deletePost(report)

	expected := api.Post{ID: report.ID, Category: defect, Visibility: api.VisibilityVisible, Report: expectedReport, CreatedAt: report.CreatedAt}
	require.Equal(t, expected, getPost(f.anonymous, report))
}

func TestDeletePost_RemovesTheMediaOfAWithdrawnReport(t *testing.T) {
	f := newFixture(t)
	report := f.createPostWithPicture()
	f.setStatus(report, rejected, "Private road.")

	f.deletePost(report)

	f.anonymous.Get(report.Media.URL).RequireStatus(http.StatusNotFound)
}

func TestDeletePost_MakesAWithdrawnTextUnsearchable(t *testing.T) {
	f := newFixture(t)

	f.createWithdrawnReport()

	require.Empty(t, listTexts(f.anonymous, "/posts?q=pothole"))
}
