package push_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func TestStatusChange_NotifiesTheAuthorWithTheReply(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.resident)
	report := f.resident.CreatePost(api.PostCategoryDefect, "Pothole")

	f.editor.SetReportStatus(report, api.ReportStatusRejected, "Private road.").RequireStatus(http.StatusOK)

	actual := device.listNotifications()
	require.Len(t, actual, 1)
	require.Equal(t, api.Notification{
		ID:        actual[0].ID,
		Kind:      api.NotificationKindReportStatus,
		Title:     "Your report no. 1 was rejected",
		Body:      "Private road.",
		PostID:    &report.ID,
		CreatedAt: f.Clock.Now(),
	}, actual[0])
}

func TestStatusChange_NotifiesOfEachStatusAndEachReply(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.resident)

	report := f.startResidentsReport()
	f.editor.SetReportStatus(report, api.ReportStatusInProgress, "Ordered.").RequireStatus(http.StatusOK)
	f.editor.SetReportStatus(report, api.ReportStatusDone, "").RequireStatus(http.StatusOK)

	expected := []string{"Your report no. 1 is in progress", "The town hall replied to your report no. 1", "Your report no. 1 is done"}
	require.Equal(t, expected, device.listTitles())
}

func TestStatusChange_SkipsDevicesOfOthersAndWithRepliesOff(t *testing.T) {
	f := newFixture(t)
	withRepliesOff := f.registerDevice(f.resident, withTopics(api.PushTopicNews))
	ofNeighbour := f.registerDevice(f.SignIn(account.RoleResident))

	f.startResidentsReport()

	require.Empty(t, withRepliesOff.listNotifications())
	require.Empty(t, ofNeighbour.listNotifications())
}

func TestStatusChange_ARetryNotifiesOnce(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.resident)
	report, editor := f.resident.CreatePost(api.PostCategoryDefect, "Pothole"), f.editor.WithHeader("Idempotency-Key", "reply-1")

	for range 2 {
		editor.SetReportStatus(report, api.ReportStatusInProgress, "Ordered.").RequireStatus(http.StatusOK)
	}

	require.Len(t, device.listNotifications(), 1)
}

func TestNewReport_NotifiesEditorsAndMaintainersWhateverTheirTopics(t *testing.T) {
	f := newFixture(t)
	ofEditor := f.registerDevice(f.editor, withTopics())
	ofMaintainer := f.registerDevice(f.SignIn(account.RoleMaintainer))

	f.resident.CreatePost(api.PostCategoryIdea, "Bench")
	f.resident.CreatePost(api.PostCategoryJobs, "Not a report")

	require.Equal(t, []string{"New report no. 1"}, ofEditor.listTitles())
	require.Equal(t, []string{"New report no. 1"}, ofMaintainer.listTitles())
}

func TestNewReport_SkipsTheEditorWhoWroteIt(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.editor)

	f.editor.CreatePost(api.PostCategoryIdea, "Bench")

	require.Empty(t, device.listNotifications())
}

func TestAutoHiding_NotifiesEditorsOnce(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.editor)
	post := f.resident.CreatePost(api.PostCategoryJobs, "Baker")

	f.FlagPostAsNewUsers(post, 3)
	f.editor.FlagPost(post).RequireStatus(http.StatusNoContent)

	require.Equal(t, []string{"A post was hidden automatically"}, device.listTitles())
}

func TestWithdrawal_DropsNotificationsThatQuoteTheReport(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.editor)
	report := f.resident.CreatePost(api.PostCategoryDefect, "Pothole")
	f.editor.SetReportStatus(report, api.ReportStatusRejected, "Private road.").RequireStatus(http.StatusOK)

	f.resident.Delete(testutil.BuildPostPath(report)).RequireStatus(http.StatusNoContent)

	require.Empty(t, device.listNotifications())
}
