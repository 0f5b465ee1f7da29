package publicpage_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func getPostPage(server *testutil.Server, post api.Post) *testutil.Response {
	return server.Anonymous().Get("/share" + testutil.BuildPostPath(post))
}

func TestPostPage_ShowsAReportWithItsStatusAndReply(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	report := server.SignIn(account.RoleResident).CreatePost(api.PostCategoryDefect, "Deep pothole")
	server.SignIn(account.RoleEditor).SetReportStatus(report, api.ReportStatusInProgress, "Ordered.").RequireStatus(http.StatusOK)

	actual := string(getPostPage(server, report).RequireStatus(http.StatusOK).Body)

	for _, expected := range []string{"Report no. 1", "Deep pothole", "In progress", "Ordered.", report.Media.ThumbURL} {
		require.Contains(t, actual, expected)
	}
}

func TestPostPage_OmitsTheAuthorAndIsNotIndexed(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	post := server.SignIn(account.RoleResident, testutil.Named("Jonas B.")).CreatePost(api.PostCategoryHelp, "Ladder")

	actual := string(getPostPage(server, post).RequireStatus(http.StatusOK).Body)

	require.NotContains(t, actual, "Jonas")
	require.Contains(t, actual, `<meta name="robots" content="noindex">`)
}

func TestPostPage_EscapesMarkup(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	post := server.SignIn(account.RoleResident).CreatePost(api.PostCategoryHelp, `"><script>alert(1)</script>`)

	actual := string(getPostPage(server, post).RequireStatus(http.StatusOK).Body)

	require.NotContains(t, actual, "<script")
}

func TestPostPage_SaysThatAReportIsWithdrawn(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	author := server.SignIn(account.RoleResident)
	report := author.CreatePost(api.PostCategoryDefect, "Deep pothole")
	server.SignIn(account.RoleEditor).SetReportStatus(report, api.ReportStatusRejected, "Private road.").RequireStatus(http.StatusOK)
	author.Delete(testutil.BuildPostPath(report)).RequireStatus(http.StatusNoContent)

	actual := string(getPostPage(server, report).RequireStatus(http.StatusOK).Body)

	require.Contains(t, actual, "Withdrawn by author")
}

func TestPostPage_AnswersAHiddenPostWithNotFound(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	post := server.SignIn(account.RoleResident).CreatePost(api.PostCategoryHelp, "Ladder")
	server.FlagPostAsNewUsers(post, 3)

	getPostPage(server, post).RequireStatus(http.StatusNotFound)
}

func TestPostPage_SaysThatAVideoIsUnplayable(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	post := server.SignIn(account.RoleResident).CreatePost(api.PostCategoryHelp, "Ladder")
	require.NoError(t, server.DB.Exec("UPDATE media SET type = 'video', status = 'failed'").Error)

	actual := string(getPostPage(server, post).RequireStatus(http.StatusOK).Body)

	require.Contains(t, actual, "cannot be played")
	require.NotContains(t, actual, "<video")
}
