package board_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

const (
	help   = api.PostCategoryHelp
	jobs   = api.PostCategoryJobs
	idea   = api.PostCategoryIdea
	defect = api.PostCategoryDefect

	received   = api.ReportStatusReceived
	inProgress = api.ReportStatusInProgress
	done       = api.ReportStatusDone
	rejected   = api.ReportStatusRejected
)

// fixture is a server with one user in each position towards a post.
type fixture struct {
	*testutil.Server
	t         *testing.T
	author    *testutil.Client
	neighbour *testutil.Client
	editor    *testutil.Client
	anonymous *testutil.Client
}

// newFixture also marks the test as parallel.
func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := testutil.NewServer(t)
	return fixture{
		Server:    server,
		t:         t,
		author:    server.SignIn(account.RoleResident, testutil.Named("Jonas B.")),
		neighbour: server.SignIn(account.RoleResident),
		editor:    server.SignIn(account.RoleEditor),
		anonymous: server.Anonymous(),
	}
}

// createPostWithPicture uploads a real picture, for tests that download it.
func (f fixture) createPostWithPicture() api.Post {
	f.t.Helper()
	var picture bytes.Buffer
	require.NoError(f.t, png.Encode(&picture, image.NewGray(image.Rect(0, 0, 8, 8))))
	upload := testutil.Decode[api.Media](f.author.Upload("/media", "picture.png", picture.Bytes()))
	return testutil.Decode[api.Post](f.author.Post("/posts", api.PostInput{Category: defect, Text: "Pothole", MediaID: upload.ID}))
}

func (f fixture) setStatus(report api.Post, status api.ReportStatus, officialReply string) api.Post {
	f.t.Helper()
	return testutil.Decode[api.Post](f.editor.SetReportStatus(report, status, officialReply))
}

func (f fixture) createWithdrawnReport() api.Post {
	f.t.Helper()
	report := f.author.CreatePost(defect, "Pothole")
	f.setStatus(report, inProgress, "Ordered.")
	f.deletePost(report)
	return report
}

func (f fixture) deletePost(post api.Post) {
	f.t.Helper()
	f.author.Delete(testutil.BuildPostPath(post)).RequireStatus(http.StatusNoContent)
}

func (f fixture) hidePost(post api.Post) {
	f.t.Helper()
	input := api.VisibilityInput{Visibility: api.VisibilityHidden, Reason: new("Advertising")}
	f.editor.Put(testutil.BuildPostPath(post)+"/visibility", input).RequireStatus(http.StatusOK)
}

func (f fixture) showPost(post api.Post) {
	f.t.Helper()
	input := api.VisibilityInput{Visibility: api.VisibilityVisible}
	f.editor.Put(testutil.BuildPostPath(post)+"/visibility", input).RequireStatus(http.StatusOK)
}

func (f fixture) muteAuthor(user *testutil.Client) {
	f.t.Helper()
	user.Put("/me/muted-users/"+f.author.User.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

func getPost(viewer *testutil.Client, post api.Post) api.Post {
	return testutil.Decode[api.Post](viewer.Get(testutil.BuildPostPath(post)))
}

func editPost(user *testutil.Client, post api.Post, text string) *testutil.Response {
	return user.Patch(testutil.BuildPostPath(post), api.PostUpdate{Text: text})
}

func addHeart(user *testutil.Client, post api.Post) *testutil.Response {
	return user.Put(testutil.BuildPostPath(post)+"/heart", nil)
}

func removeHeart(user *testutil.Client, post api.Post) *testutil.Response {
	return user.Delete(testutil.BuildPostPath(post) + "/heart")
}

// listTexts returns the text of each post on the page at path.
func listTexts(viewer *testutil.Client, path string) []string {
	return getTexts(testutil.Decode[api.PostPage](viewer.Get(path)).Items)
}

func getTexts(posts []api.Post) []string {
	texts := make([]string, len(posts))
	for index, post := range posts {
		texts[index] = post.Text
	}
	return texts
}

// sendInParallel returns how many of the requests were answered with each status.
func sendInParallel(requestCount int, send func(index int) *testutil.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
