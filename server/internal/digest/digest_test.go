package digest_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

// firstMorning is 07:00 in the test municipality, two days after the test clock starts.
var firstMorning = time.Date(2027, time.March, 12, 6, 0, 0, 0, time.UTC)

func startWithWaitingReport(t *testing.T) (server *testutil.Server, editor, resident *testutil.Client) {
	t.Helper()
	server = testutil.NewServer(t)
	resident = server.SignIn(account.RoleResident)
	resident.CreatePost(api.PostCategoryDefect, "A pothole")
	return server, server.SignIn(account.RoleEditor), resident
}

// countMailsAt runs the jobs at instant, and returns the number of mails that client has by then.
func countMailsAt(server *testutil.Server, instant time.Time, client *testutil.Client) int {
	server.Clock.Set(instant)
	server.RunJobs()
	return len(server.Inbox.GetMessages(client.User.Email))
}

func TestDigest_SaysWhatWaits(t *testing.T) {
	t.Parallel()
	server, editor, resident := startWithWaitingReport(t)
	server.FlagPostAsNewUsers(resident.CreatePost(api.PostCategoryIdea, "A bench"), 1)

	require.Equal(t, 1, countMailsAt(server, firstMorning, editor))

	expected := "- 2 new reports are waiting.\n- The longest wait is 1 day.\n- 1 flagged post needs a review.\n"
	require.Contains(t, server.Inbox.GetMessages(editor.User.Email)[0].Body, expected)
}

func TestDigest_IsSentOnceEachMorningFromSeven(t *testing.T) {
	t.Parallel()
	server, editor, _ := startWithWaitingReport(t)

	require.Equal(t, 0, countMailsAt(server, firstMorning.Add(-time.Minute), editor))
	require.Equal(t, 1, countMailsAt(server, firstMorning, editor))
	require.Equal(t, 1, countMailsAt(server, firstMorning.Add(time.Hour), editor))
	require.Equal(t, 2, countMailsAt(server, firstMorning.AddDate(0, 0, 1), editor))
}

func TestDigest_IsSentOnceAcrossInstances(t *testing.T) {
	t.Parallel()
	server, editor, _ := startWithWaitingReport(t)
	instances := []*testutil.Server{server, server.StartInstance()}
	server.Clock.Set(firstMorning)

	var runs errgroup.Group
	for _, instance := range instances {
		runs.Go(func() error { return instance.App.Jobs.RunAll(t.Context()) })
	}

	require.NoError(t, runs.Wait())
	require.Len(t, server.Inbox.GetMessages(editor.User.Email), 1)
}

func TestDigest_SkipsResidents(t *testing.T) {
	t.Parallel()
	server, _, resident := startWithWaitingReport(t)

	require.Zero(t, countMailsAt(server, firstMorning, resident))
}

func TestDigest_SkipsEditorWhoTurnedItOff(t *testing.T) {
	t.Parallel()
	server, editor, _ := startWithWaitingReport(t)

	editor.Patch("/me", api.UserUpdate{ReceivesDigest: new(false)})

	require.Zero(t, countMailsAt(server, firstMorning, editor))
}

func TestDigest_SkipsMorningOnWhichNothingWaits(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	editor := server.SignIn(account.RoleEditor)

	require.Zero(t, countMailsAt(server, firstMorning, editor))
}

func TestDigest_RetriesAfterSMTPFailure(t *testing.T) {
	t.Parallel()
	server, editor, _ := startWithWaitingReport(t)
	server.Inbox.SetRecipientStatus(451)
	server.Clock.Set(firstMorning)
	err := server.App.Jobs.RunAll(t.Context())
	require.ErrorContains(t, err, "SMTP status 451")
	server.Inbox.SetRecipientStatus(250)

	require.Equal(t, 1, countMailsAt(server, firstMorning.Add(time.Minute), editor))
}
