package board_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func getFirstPost(viewer *testutil.Client) api.Post {
	return testutil.Decode[api.PostPage](viewer.Get("/posts")).Items[0]
}

// createCachedReport returns a report whose page of the feed has been read once.
func (f fixture) createCachedReport() api.Post {
	f.author.CreatePost(defect, "Pothole")
	return getFirstPost(f.anonymous)
}

func TestListPosts_ShowsAHeartGivenOnAnotherInstance(t *testing.T) {
	f := newFixture(t)
	report := f.createCachedReport()

	addHeart(f.neighbour.WithServer(f.StartInstance()), report).RequireStatus(http.StatusOK)

	require.Equal(t, 1, getFirstPost(f.anonymous).HeartCount)
}

func TestListPosts_ShowsAReplyAddedAfterTheLastRead(t *testing.T) {
	f := newFixture(t)

	f.setStatus(f.createCachedReport(), api.ReportStatusReceived, "We are looking into it.")

	require.Equal(t, new("We are looking into it."), getFirstPost(f.anonymous).Report.OfficialReply)
}

func TestListPosts_ShowsANameChangedAfterTheLastRead(t *testing.T) {
	f := newFixture(t)
	f.createCachedReport()

	f.author.Patch("/me", api.UserUpdate{DisplayName: new("Renamed")}).RequireStatus(http.StatusOK)

	require.Equal(t, new("Renamed"), getFirstPost(f.anonymous).AuthorName)
}

func TestListPosts_OmitsAPostHiddenAfterTheLastRead(t *testing.T) {
	f := newFixture(t)

	f.hidePost(f.createCachedReport())

	require.Empty(t, listTexts(f.anonymous, "/posts"))
}

func TestListPosts_MarksAHeartForItsGiverAlone(t *testing.T) {
	f := newFixture(t)
	addHeart(f.neighbour, f.createCachedReport()).RequireStatus(http.StatusOK)

	actual := []bool{getFirstPost(f.neighbour).Hearted, getFirstPost(f.author).Hearted, getFirstPost(f.anonymous).Hearted}

	require.Equal(t, []bool{true, false, false}, actual)
}
