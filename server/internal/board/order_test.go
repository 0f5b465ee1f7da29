package board_test

import (
	"encoding/base64"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/paging"
	"belfry/server/internal/testutil"
)

// walkPages returns the ids on all pages, and calls betweenPages before each page but the first.
func walkPages(viewer *testutil.Client, path string, betweenPages func(previousPage []api.Post)) []uuid.UUID {
	var ids []uuid.UUID
	for pagePath := path; ; {
		page := testutil.Decode[api.PostPage](viewer.Get(pagePath))
		ids = append(ids, getIDs(page.Items)...)
		if page.NextCursor == nil {
			return ids
		}
		betweenPages(page.Items)
		pagePath = path + "&cursor=" + *page.NextCursor
	}
}

func getIDs(posts []api.Post) []uuid.UUID {
	ids := make([]uuid.UUID, len(posts))
	for index, post := range posts {
		ids[index] = post.ID
	}
	return ids
}

func TestPaging_ListsPostsWithEqualSortValuesOnceInEveryOrder(t *testing.T) {
	f := newFixture(t)
	var posts []api.Post
	for index := range 2*paging.PageSize + 5 {
		post := testutil.Decode[api.Post](f.author.Post("/posts", f.author.BuildPostInput(idea, "Same instant")))
		if index%2 == 0 {
			addHeart(f.neighbour, post).RequireStatus(http.StatusOK)
		}
		posts = append(posts, post)
	}

	for _, order := range []string{"newest", "oldest", "hearts"} {
		require.ElementsMatch(t, getIDs(posts), walkPages(f.anonymous, "/posts?order="+order, func([]api.Post) {}), order)
	}
}

func TestPaging_ContinuesAfterTheCursorsPostIsDeleted(t *testing.T) {
	f := newFixture(t)
	var posts []api.Post
	for range paging.PageSize + 1 {
		posts = append(posts, f.author.CreatePost(help, "Ladder"))
	}

	actual := walkPages(f.anonymous, "/posts?order=oldest", func(page []api.Post) { f.deletePost(page[len(page)-1]) })

	require.Equal(t, getIDs(posts), actual)
}

func TestPaging_NeitherSkipsNorRepeatsAPostUnderConcurrentWrites(t *testing.T) {
	f := newFixture(t)
	var stablePosts, removedPosts []api.Post
	for range 2 * paging.PageSize {
		stablePosts = slices.Insert(stablePosts, 0, f.author.CreatePost(help, "Stable"))
		removedPosts = append(removedPosts, f.neighbour.CreatePost(help, "Removed"))
	}
	expected := getIDs(stablePosts)

	writesDone := make(chan struct{})
	go func() {
		defer close(writesDone)
		for index, post := range removedPosts {
			f.editor.CreatePost(help, "Added")
			addHeart(f.editor, stablePosts[index])
			f.neighbour.Delete(testutil.BuildPostPath(post))
		}
	}()
	defer func() { <-writesDone }()

	testutil.WaitUntil(t, func() bool {
		listedIDs := walkPages(f.anonymous, "/posts?category=help", func([]api.Post) {})
		actual := slices.DeleteFunc(listedIDs, func(id uuid.UUID) bool { return !slices.Contains(expected, id) })
		require.Equal(t, expected, actual)
		select {
		case <-writesDone:
			return true
		default:
			return false
		}
	})
}

func TestPaging_RefusesAForgedCursor(t *testing.T) {
	f := newFixture(t)

	for _, key := range []string{`x`, `{"h":99999999999}`, `{"t":"yesterday"}`, `{"i":"1 OR 1=1"}`} {
		cursor := base64.RawURLEncoding.EncodeToString([]byte(key))
		f.anonymous.Get("/posts?order=hearts&cursor=" + cursor).RequireFieldError("cursor")
	}
}
