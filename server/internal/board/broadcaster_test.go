package board_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/realtime/realtimetest"
	"belfry/server/internal/testutil"
)

func (f fixture) subscribeAnonymously() *realtimetest.Socket {
	return realtimetest.SubscribeToBoard(f.t, f.URL, realtimetest.Auth{})
}

func (f fixture) subscribeAs(user *testutil.Client) *realtimetest.Socket {
	return realtimetest.SubscribeToBoard(f.t, f.URL, realtimetest.Auth{Token: user.GetAccessToken()})
}

// requireNoEvent relies on the order of events: a marker post that arrives first proves that
// nothing was sent before it.
func (f fixture) requireNoEvent(socket *realtimetest.Socket) {
	f.t.Helper()
	marker := f.editor.CreatePost(help, "Marker")
	require.Equal(f.t, marker.ID, realtimetest.ReadPayload[api.Post](socket, "post:new").ID)
}

func TestEvents_ANewPostReachesAReaderOnAnotherInstance(t *testing.T) {
	f := newFixture(t)
	socket := realtimetest.SubscribeToBoard(t, f.StartInstance().URL, realtimetest.Auth{})
	testutil.WaitForSubscribers(t, f.Config.RedisNamespace+":realtime", 2)

	expected := f.author.CreatePost(jobs, "Baker")

	require.Equal(t, expected, realtimetest.ReadPayload[api.Post](socket, "post:new"))
}

func TestEvents_ANewPostReachesAReaderWithoutRedis(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t, testutil.WithoutRedis(t))
	socket := realtimetest.SubscribeToBoard(t, server.URL, realtimetest.Auth{})

	expected := server.SignIn(account.RoleResident).CreatePost(jobs, "Baker")

	require.Equal(t, expected, realtimetest.ReadPayload[api.Post](socket, "post:new"))
}

func TestEvents_ARetriedCreationSendsNoSecondEvent(t *testing.T) {
	f := newFixture(t)
	author, input := f.author.WithHeader("Idempotency-Key", "draft-1"), f.author.BuildPostInput(jobs, "Baker")
	author.Post("/posts", input).RequireStatus(http.StatusCreated)
	socket := f.subscribeAnonymously()

	author.Post("/posts", input).RequireStatus(http.StatusCreated)

	f.requireNoEvent(socket)
}

func TestEvents_AMutedAuthorsPostsReachNoSocketOfTheMutingUser(t *testing.T) {
	f := newFixture(t)
	f.author.CreatePost(help, "Ladder")
	socket := f.subscribeAs(f.neighbour)
	f.muteAuthor(f.neighbour)

	editPost(f.author, f.author.CreatePost(jobs, "Baker"), "Two bakers").RequireStatus(http.StatusOK)

	f.requireNoEvent(socket)
}

func TestEvents_AnEditCarriesThePostAsAnAnonymousReaderSeesIt(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(jobs, "Baker")
	// Hearting by SQL queues no heart:count event.
	require.NoError(t, f.DB.Exec("INSERT INTO hearts VALUES (?, ?, now())", post.ID, f.author.User.ID).Error)
	socket := f.subscribeAnonymously()

	editPost(f.author, post, "Two bakers").RequireStatus(http.StatusOK)

	require.Equal(t, getPost(f.anonymous, post), realtimetest.ReadPayload[api.Post](socket, "post:update"))
}

func TestEvents_ChangesToAHiddenPostAreNotSent(t *testing.T) {
	f := newFixture(t)
	report := f.author.CreatePost(defect, "Pothole")
	f.hidePost(report)
	socket := f.subscribeAnonymously()

	editPost(f.author, report, "Deep pothole").RequireStatus(http.StatusOK)
	f.setStatus(report, inProgress, "Ordered.")
	f.deletePost(report)

	f.requireNoEvent(socket)
}

func TestEvents_EveryWayOfRemovingAPostSendsPostDelete(t *testing.T) {
	t.Parallel()
	removals := map[string]func(fixture, api.Post){
		"deletion":         fixture.deletePost,
		"hiding":           fixture.hidePost,
		"three flags":      func(f fixture, post api.Post) { f.FlagPostAsNewUsers(post, 3) },
		"account deletion": func(f fixture, _ api.Post) { deleteAccount(f.author) },
	}
	for name, removePost := range removals {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			post := f.author.CreatePost(jobs, "Baker")
			socket := f.subscribeAnonymously()

			removePost(f, post)

			require.Equal(t, post.ID, realtimetest.ReadPayload[api.PostDeletedEvent](socket, "post:delete").PostID)
		})
	}
}

func TestEvents_AWithdrawalSendsTheEmptiedReport(t *testing.T) {
	f := newFixture(t)
	report := f.setStatus(f.author.CreatePost(defect, "Pothole"), inProgress, "Ordered.")
	socket := f.subscribeAnonymously()

	f.deletePost(report)

	require.Equal(t, getPost(f.anonymous, report), realtimetest.ReadPayload[api.Post](socket, "post:update"))
}

func TestEvents_RestoringSendsThePost(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(jobs, "Baker")
	f.hidePost(post)
	socket := f.subscribeAnonymously()

	f.showPost(post)

	require.Equal(t, post, realtimetest.ReadPayload[api.Post](socket, "post:update"))
}

func TestEvents_AStatusChangeSendsTheReport(t *testing.T) {
	f := newFixture(t)
	report := f.author.CreatePost(defect, "Pothole")
	socket := f.subscribeAnonymously()

	expected := api.ReportStatusEvent{PostID: report.ID, Report: *f.setStatus(report, inProgress, "Ordered.").Report}

	require.Equal(t, expected, realtimetest.ReadPayload[api.ReportStatusEvent](socket, "report:status"))
}

func TestEvents_ParallelHeartsSendRisingCountsUpToTheFinalOne(t *testing.T) {
	f := newFixture(t)
	post := f.author.CreatePost(idea, "Bench")
	users := make([]*testutil.Client, 30)
	for index := range users {
		users[index] = f.SignIn(account.RoleResident)
	}
	socket := f.subscribeAnonymously()

	sendInParallel(len(users), func(index int) *testutil.Response { return addHeart(users[index], post) })

	for count := 0; count < len(users); {
		actual := realtimetest.ReadPayload[api.HeartCountEvent](socket, "heart:count")
		require.GreaterOrEqual(t, actual.Count, count)
		count = actual.Count
	}
}

func TestEvents_AccountDeletionEndsTheUsersSockets(t *testing.T) {
	f := newFixture(t)
	socket := f.subscribeAs(f.neighbour)

	deleteAccount(f.neighbour)

	require.Equal(t, "41", socket.ReadFrame())
	socket.RequireClosed()
}
