package board_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func TestSetStatus_AllowsExactlyTheDefinedTransitions(t *testing.T) {
	f := newFixture(t)
	stepsByStatus := map[api.ReportStatus][]api.ReportStatus{
		received: {}, inProgress: {inProgress}, done: {inProgress, done}, rejected: {rejected},
	}

	var actual []string
	for from, steps := range stepsByStatus {
		for to := range stepsByStatus {
			report := f.author.CreatePost(defect, "Pothole")
			for _, step := range steps {
				f.setStatus(report, step, "Noted.")
			}
			if response := f.editor.SetReportStatus(report, to, "Noted."); response.Status != http.StatusOK {
				response.RequireError(http.StatusUnprocessableEntity, "invalid_status_transition")
			} else if from != to {
				actual = append(actual, fmt.Sprintf("%s to %s", from, to))
			}
		}
	}

	expected := []string{"received to in_progress", "received to rejected", "in_progress to done", "in_progress to rejected"}
	require.ElementsMatch(t, expected, actual)
}

func TestSetStatus_RejectionRequiresANewReply(t *testing.T) {
	f := newFixture(t)
	report := f.author.CreatePost(defect, "Pothole")
	f.setStatus(report, inProgress, "We will have a look.")

	f.editor.SetReportStatus(report, rejected, " ").RequireFieldError("officialReply")
}

func TestSetStatus_RecordsEachStatusWithItsReply(t *testing.T) {
	f := newFixture(t)
	report := f.author.CreatePost(defect, "Pothole")
	f.Clock.Advance(time.Hour)
	f.setStatus(report, inProgress, " Ordered. ")
	f.Clock.Advance(time.Hour)
	f.setStatus(report, done, "")

	actual := getPost(f.anonymous, report).Report

	require.Equal(t, &api.Report{Number: 1, Status: done, OfficialReply: new("Ordered."), History: []api.ReportHistoryEntry{
		{Status: received, At: report.CreatedAt},
		{Status: inProgress, At: report.CreatedAt.Add(time.Hour), OfficialReply: new("Ordered."), EditorID: &f.editor.User.ID},
		{Status: done, At: report.CreatedAt.Add(2 * time.Hour), EditorID: &f.editor.User.ID},
	}}, actual)
}

func TestSetStatus_AddsAReplyUnderAFinalStatus(t *testing.T) {
	f := newFixture(t)
	report := f.author.CreatePost(defect, "Pothole")
	f.setStatus(report, rejected, "Private road.")

	actual := f.setStatus(report, rejected, "We have told the owner.").Report

	require.Equal(t, new("We have told the owner."), actual.OfficialReply)
}

func TestSetStatus_RefusesTheSameStatusWithoutAReply(t *testing.T) {
	f := newFixture(t)

	response := f.editor.SetReportStatus(f.author.CreatePost(defect, "Pothole"), received, "")

	response.RequireError(http.StatusUnprocessableEntity, "status_unchanged")
}

func TestSetStatus_RefusesAPostThatIsNoReport(t *testing.T) {
	f := newFixture(t)

	response := f.editor.SetReportStatus(f.author.CreatePost(jobs, "Baker"), inProgress, "")

	response.RequireError(http.StatusUnprocessableEntity, "not_a_report")
}

func TestSetStatus_RefusesTheAuthor(t *testing.T) {
	f := newFixture(t)

	f.author.SetReportStatus(f.author.CreatePost(defect, "Pothole"), inProgress, "").RequireStatus(http.StatusForbidden)
}

func TestSetStatus_ARetryAddsNoSecondReply(t *testing.T) {
	f := newFixture(t)
	report, editor := f.author.CreatePost(defect, "Pothole"), f.editor.WithHeader("Idempotency-Key", "reply-1")
	editor.SetReportStatus(report, inProgress, "Ordered.").RequireStatus(http.StatusOK)

	actual := testutil.Decode[api.Post](editor.SetReportStatus(report, inProgress, "Ordered."))

	require.Len(t, actual.Report.History, 2)
}

func TestSetStatus_OnlyOneOfTwoParallelFinalStatusesSucceeds(t *testing.T) {
	f := newFixture(t)
	report := f.setStatus(f.author.CreatePost(defect, "Pothole"), inProgress, "")
	finalStatuses := []api.ReportStatus{done, rejected}

	actual := sendInParallel(2, func(index int) *testutil.Response {
		return f.editor.SetReportStatus(report, finalStatuses[index], "Closed.")
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 1}, actual)
}

func TestSetStatus_CompletesAWithdrawnReport(t *testing.T) {
	f := newFixture(t)

	actual := f.setStatus(f.createWithdrawnReport(), done, "Filled.")

	require.Equal(t, done, actual.Report.Status)
}
