package board_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func TestCreatePost_PublishesTrimmedTextUnderTheAuthorsName(t *testing.T) {
	f := newFixture(t)

	actual := getPost(f.anonymous, f.author.CreatePost(jobs, "  Baker wanted\n"))

	require.Equal(t, "Baker wanted", actual.Text)
	require.Equal(t, new("Jonas B."), actual.AuthorName)
	require.Nil(t, actual.Report)
}

func TestCreatePost_MakesThePicturePublic(t *testing.T) {
	f := newFixture(t)

	post := f.createPostWithPicture()

	require.NotContains(t, post.Media.ThumbURL, "signature")
	f.anonymous.Get(post.Media.ThumbURL).RequireStatus(http.StatusOK)
}

func TestCreatePost_GivesReportsConsecutiveNumbersAndAReceipt(t *testing.T) {
	f := newFixture(t)
	f.author.CreatePost(idea, "Bench")
	f.author.CreatePost(jobs, "Baker")

	actual := f.author.CreatePost(defect, "Pothole")

	expected := &api.Report{Number: 2, Status: received, History: []api.ReportHistoryEntry{{Status: received, At: actual.CreatedAt}}}
	require.Equal(t, expected, actual.Report)
}

func TestCreatePost_StoresTheLocationOfAReport(t *testing.T) {
	f := newFixture(t)
	input := f.author.BuildPostInput(defect, "Pothole")
	input.Location = &api.Location{Lat: 50.0123456, Lng: 0}

	actual := testutil.Decode[api.Post](f.author.Post("/posts", input))

	require.Equal(t, input.Location, actual.Location)
}

func TestCreatePost_RefusesALocationOutsideReports(t *testing.T) {
	f := newFixture(t)
	input := f.author.BuildPostInput(help, "Ladder")
	input.Location = &api.Location{Lat: 50, Lng: 11}

	f.author.Post("/posts", input).RequireFieldError("location")
}

func TestCreatePost_RefusesBlankText(t *testing.T) {
	f := newFixture(t)

	f.author.Post("/posts", f.author.BuildPostInput(help, " \n\t")).RequireFieldError("text")
}

func TestCreatePost_CountsTheTextLimitInCodePoints(t *testing.T) {
	f := newFixture(t)
	longestText := strings.Repeat("🌻", 2000)

	f.author.Post("/posts", f.author.BuildPostInput(help, longestText)).RequireStatus(http.StatusCreated)
	f.author.Post("/posts", f.author.BuildPostInput(help, longestText+"x")).RequireFieldError("text")
}

func TestCreatePost_RefusesAnotherUsersUpload(t *testing.T) {
	f := newFixture(t)

	response := f.author.Post("/posts", f.neighbour.BuildPostInput(help, "Ladder"))

	response.RequireError(http.StatusUnprocessableEntity, "media_not_attachable")
}

func TestCreatePost_RefusesABlockedUser(t *testing.T) {
	f := newFixture(t)
	user := f.SignIn(account.RoleResident, testutil.Blocked)

	user.Post("/posts", user.BuildPostInput(help, "Ladder")).RequireError(http.StatusForbidden, "blocked")
}

func TestCreatePost_RequiresADisplayName(t *testing.T) {
	f := newFixture(t)
	user := f.SignIn(account.RoleResident, func(user *account.User) { user.DisplayName = nil })

	user.Post("/posts", user.BuildPostInput(help, "Ladder")).RequireError(http.StatusUnprocessableEntity, "profile_incomplete")
}

func TestCreatePost_RequiresAcceptanceOfTheRules(t *testing.T) {
	f := newFixture(t)
	user := f.SignIn(account.RoleResident, func(user *account.User) { user.AcceptsRules = false })

	user.Post("/posts", user.BuildPostInput(help, "Ladder")).RequireError(http.StatusUnprocessableEntity, "profile_incomplete")
}

func TestCreatePost_ParallelRetriesMakeOnePost(t *testing.T) {
	f := newFixture(t)
	author, input := f.author.WithHeader("Idempotency-Key", "draft-1"), f.author.BuildPostInput(defect, "Pothole")

	actual := sendInParallel(8, func(int) *testutil.Response { return author.Post("/posts", input) })

	require.Equal(t, map[int]int{http.StatusCreated: 8}, actual)
	require.Equal(t, 1, f.CountRows("posts"))
}

func TestCreatePost_LimitsEachUserSeparately(t *testing.T) {
	f := newFixture(t)
	for range 60 {
		f.author.CreatePost(help, "Ladder")
	}

	f.author.Post("/posts", f.author.BuildPostInput(help, "Ladder")).RequireError(http.StatusTooManyRequests, "rate_limited")
	f.neighbour.Post("/posts", f.neighbour.BuildPostInput(help, "Ladder")).RequireStatus(http.StatusCreated)
}

func TestEditPost_SetsTextAndEditedAtUntilTheWindowCloses(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	f.Clock.Advance(24 * time.Hour)

	actual := testutil.Decode[api.Post](editPost(f.author, post, " Long ladder "))

	require.Equal(t, "Long ladder", actual.Text)
	require.Equal(t, new(f.Clock.Now()), actual.EditedAt)
}

func TestEditPost_RefusesAfter24Hours(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	f.Clock.Advance(24*time.Hour + time.Second)

	actual := editPost(f.author, post, "Long ladder").RequireError(http.StatusUnprocessableEntity, "edit_window_closed")

	require.Contains(t, actual.Message, "24 hours")
}

func TestEditPost_UnchangedTextIsNotAnEdit(t *testing.T) {
	f := newFixture(t)

	actual := testutil.Decode[api.Post](editPost(f.author, f.author.CreatePost(help, "Ladder"), "Ladder "))

	require.Nil(t, actual.EditedAt)
}

func TestEditPost_RefusesBlankText(t *testing.T) {
	f := newFixture(t)

	editPost(f.author, f.author.CreatePost(help, "Ladder"), " ").RequireFieldError("text")
}

func TestEditPost_RefusesEvenAnEditorWhoIsNotTheAuthor(t *testing.T) {
	f := newFixture(t)

	editPost(f.editor, f.author.CreatePost(help, "Ladder"), "Other").RequireError(http.StatusForbidden, "not_author")
}

func TestEditPost_LeavesAHiddenPostHidden(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(help, "Ladder")
	f.hidePost(post)

	actual := testutil.Decode[api.Post](editPost(f.author, post, "Long ladder"))

	require.Equal(t, api.VisibilityHidden, actual.Visibility)
}
