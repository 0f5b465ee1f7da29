package board_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func TestListPosts_ListsNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.author.CreatePost(help, "First")
	f.author.CreatePost(jobs, "Second")

	require.Equal(t, []string{"Second", "First"}, listTexts(f.anonymous, "/posts"))
}

func TestListPosts_FiltersByEachCategory(t *testing.T) {
	f := newFixture(t)
	categories := []string{"help", "jobs", "projects", "leisure", "events", "idea", "defect"}
	for _, category := range categories {
		f.author.CreatePost(api.PostCategory(category), category)
	}

	for _, category := range categories {
		require.Equal(t, []string{category}, listTexts(f.anonymous, "/posts?category="+category))
	}
}

func TestListPosts_CombinesCategoryAndStatus(t *testing.T) {
	f := newFixture(t)
	f.author.CreatePost(defect, "Received defect")
	f.setStatus(f.author.CreatePost(defect, "Started defect"), inProgress, "")
	f.setStatus(f.author.CreatePost(idea, "Started idea"), inProgress, "")

	require.Equal(t, []string{"Started defect"}, listTexts(f.anonymous, "/posts?category=defect&status=in_progress"))
}

func TestListPosts_OrdersByHeartsThenNewest(t *testing.T) {
	f := newFixture(t)
	addHeart(f.neighbour, f.author.CreatePost(idea, "Supported")).RequireStatus(http.StatusOK)
	f.author.CreatePost(idea, "Older")
	f.author.CreatePost(idea, "Newer")

	require.Equal(t, []string{"Supported", "Newer", "Older"}, listTexts(f.anonymous, "/posts?category=idea&order=hearts"))
}

func TestListPosts_Search(t *testing.T) {
	f := newFixture(t)
	const street, cafe, discount = "Laterne in der Müllerstraße", "Helpers for the Café", "Bikes at 50% off"
	f.author.CreatePost(defect, street)
	f.author.CreatePost(help, cafe)
	f.author.CreatePost(jobs, discount)

	cases := map[string]struct {
		query    string
		expected []string
	}{
		"ignores case and accents":            {"q=MULLERSTRASSE", []string{street}},
		"ignores accents in the query":        {"q=h%C3%A9lpers", []string{cafe}},
		"matches words in any order":          {"q=cafe+help", []string{cafe}},
		"requires every word":                 {"q=cafe+bikes", []string{}},
		"treats wildcards as text":            {"q=%25", []string{discount}},
		"treats SQL as text":                  {"q=" + url.QueryEscape(`' OR 1=1 -- \`), []string{}},
		"combines with the category":          {"q=er&category=help", []string{cafe}},
		"finds a report by its number":        {"q=%231", []string{street}},
		"finds a number in the text":          {"q=50", []string{discount}},
		"combines a number with the category": {"q=1&category=help", []string{}},
		"does not filter by a blank search":   {"q=+", []string{discount, cafe, street}},
	}
	for name, testCase := range cases {
		require.Equal(t, testCase.expected, listTexts(f.anonymous, "/posts?"+testCase.query), name)
	}
}

func TestListPosts_SearchByNumberOmitsAHiddenReport(t *testing.T) {
	f := newFixture(t)
	f.hidePost(f.author.CreatePost(defect, "Pothole"))

	require.Empty(t, listTexts(f.anonymous, "/posts?q=1"))
}

func TestListMyPosts_CountsAndListsOnlyOwnPostsIncludingHiddenOnes(t *testing.T) {
	f := newFixture(t)
	f.hidePost(f.author.CreatePost(help, "Hidden"))
	f.author.CreatePost(help, "Visible")
	f.neighbour.CreatePost(help, "Other")

	actual := testutil.Decode[api.MyPostPage](f.author.Get("/me/posts"))

	require.Equal(t, []string{"Visible", "Hidden"}, getTexts(actual.Items))
	require.Equal(t, 2, actual.TotalCount)
}

func TestListOpenReports_ListsVisibleReceivedAndStartedReports(t *testing.T) {
	f := newFixture(t)
	f.author.CreatePost(idea, "Received")
	f.setStatus(f.author.CreatePost(defect, "Started"), inProgress, "")
	f.setStatus(f.author.CreatePost(defect, "Rejected"), rejected, "Private road.")
	f.hidePost(f.author.CreatePost(defect, "Hidden"))
	f.author.CreatePost(help, "Not a report")
	f.createWithdrawnReport()

	require.Equal(t, []string{"Started", "Received"}, listTexts(f.anonymous, "/reports/open"))
}

func TestGetBoardActivity_NamesTheNewestVisiblePostOfEachCategory(t *testing.T) {
	f := newFixture(t)
	f.author.CreatePost(help, "Older")
	newest := f.author.CreatePost(help, "Newest")
	f.hidePost(f.author.CreatePost(help, "Hidden"))

	actual := testutil.Decode[api.BoardActivity](f.anonymous.Get("/board/activity"))

	require.Equal(t, []api.CategoryActivity{{Category: help, LatestPostAt: newest.CreatedAt}}, actual.Items)
}
