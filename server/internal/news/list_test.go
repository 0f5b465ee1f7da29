package news_test

import (
	"encoding/base64"
	"net/http"
	"net/url"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

// readAllTitles follows the cursors, and calls betweenPages after each page.
func (f fixture) readAllTitles(betweenPages func()) []string {
	f.t.Helper()
	var titles []string
	for cursor := new(""); cursor != nil; betweenPages() {
		page := testutil.Decode[api.NewsPage](f.reader.Get("/news?cursor=" + *cursor))
		titles, cursor = append(titles, getTitles(page.Items)...), page.NextCursor
	}
	return titles
}

// createMany returns the titles, newest first.
func (f fixture) createMany(prefix string, count int, overrides fields) []string {
	f.t.Helper()
	titles := make([]string, count)
	for index := range count {
		input := buildInput(overrides)
		input["title"] = prefix + strconv.Itoa(index)
		titles[count-1-index] = f.createItem(input).Title
	}
	return titles
}

func TestList_PutsAlertsThenPinsBeforeTheLatest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createItem(fields{"title": "Pinned alert", "pinned": true, "urgentUntil": f.getTimeAfter(time.Hour)})
	f.createItem(fields{"title": "Old pin", "pinned": true})
	f.createItem(fields{"title": "Old"})
	f.createItem(fields{"title": "New pin", "pinned": true, "pinnedUntil": f.getTimeAfter(time.Hour)})
	f.createItem(fields{"title": "New"})

	assert.Equal(t, []string{"Pinned alert", "New pin", "Old pin", "New", "Old"}, f.listTitles(""))
}

func TestUnpublishedItems_AppearInNoPublicResponse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, item := range []api.NewsItem{f.createItem(fields{"status": "draft", "pinned": true}), f.scheduleItem(nil)} {
		id := item.ID.String()
		for _, path := range []string{"/news", "/news?q=market", "/news?ids=" + id, "/news/manifest", "/news/manifest?ids=" + id, "/feeds/news.atom"} {
			assert.NotContains(t, string(f.reader.Get(path).RequireStatus(http.StatusOK).Body), id, path)
		}
		f.editor.Get("/news/" + id).RequireStatus(http.StatusNotFound)
		f.reader.Get("/share/news/" + id).RequireStatus(http.StatusNotFound)
	}
}

func TestList_PagesAcrossSections(t *testing.T) {
	t.Parallel()
	for _, pinCount := range []int{19, 20, 21} {
		t.Run(strconv.Itoa(pinCount)+" pins", func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			expected := append(f.createMany("Pin ", pinCount, fields{"pinned": true}), f.createMany("Item ", 22, nil)...)

			assert.Equal(t, expected, f.readAllTitles(func() {}))
		})
	}
}

func TestList_PagesThroughItemsOfTheSameInstant(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.createMany("Item ", 25, fields{"publishAt": f.Clock.Now()})

	assert.ElementsMatch(t, expected, f.readAllTitles(func() {}))
}

func TestList_RepeatsNothingWhenNewsArrivesBetweenPages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.createMany("Item ", 25, nil)

	assert.Equal(t, expected, f.readAllTitles(func() { f.createItem(nil) }))
}

func TestList_RefusesAForgedCursor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, key := range []string{"text", `{"s":3}`, `{"s":-1}`, `{"t":"yesterday"}`} {
		f.reader.Get("/news?cursor=" + base64.RawURLEncoding.EncodeToString([]byte(key))).RequireFieldError("cursor")
	}
}

func TestList_ForAVillageKeepsGeneralNewsAndEveryAlert(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createItem(fields{"title": "General"})
	f.createItem(fields{"title": "Millfield", "villageIds": []string{"millfield", "ammerbrook"}})
	f.createItem(fields{"title": "Millfield draft", "villageIds": []string{"millfield"}, "status": "draft"})
	f.createItem(fields{"title": "Ashgrove", "villageIds": []string{"ashgrove"}})
	f.createItem(fields{"title": "Ashgrove alert", "villageIds": []string{"ashgrove"}, "urgentUntil": f.getTimeAfter(time.Hour)})

	assert.Equal(t, []string{"Ashgrove alert", "Millfield", "General"}, f.listTitles("?villageId=millfield"))
}

func TestList_Searches(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createItem(fields{"title": "Café", "body": "Opens in the Mühlstraße with 10% off."})
	f.createItem(fields{"title": "Bus", "body": "Line 10 stops at the cafe."})
	cases := map[string]struct {
		search   string
		expected []string
	}{
		"ignores case and accents": {"CAFÉ", []string{"Bus", "Café"}},
		"finds part of a word":     {"muhlstrasse", []string{"Café"}},
		"requires every word":      {"stops  cafe", []string{"Bus"}},
		"takes wildcards as text":  {"10%", []string{"Café"}},
		"takes quotes as text":     {`'\`, []string{}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, f.listTitles("?q="+url.QueryEscape(testCase.search)))
		})
	}
}

func TestList_SelectsByIDs(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, _, third := f.createItem(fields{"title": "First"}), f.createItem(nil), f.createItem(fields{"title": "Third"})

	assert.Equal(t, []string{"Third", "First"}, f.listTitles("?ids="+first.ID.String()+","+third.ID.String()))
}

func TestManifest_HoldsThePinsAndTheNewestFifty(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pin := f.updateItem(f.createItem(nil), fields{"pinned": true})
	f.createMany("Item ", 51, nil)

	actual := testutil.Decode[api.NewsManifest](f.reader.Get("/news/manifest")).Items

	assert.Len(t, actual, 51)
	assert.Equal(t, api.NewsVersion{ID: pin.ID, Version: 2}, actual[0])
}

func TestManagedList_HoldsOneStatusInItsOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createItem(fields{"title": "Published"})
	f.scheduleItem(fields{"title": "Later", "publishAt": f.getTimeAfter(2 * time.Hour)})
	f.scheduleItem(fields{"title": "Next"})
	f.createMany("Draft ", 2, fields{"status": "draft"})

	for status, expected := range map[string][]string{
		"published": {"Published"},
		"scheduled": {"Next", "Later"},
		"draft":     {"Draft 1", "Draft 0"},
	} {
		actual := testutil.Decode[api.NewsPage](f.editor.Get("/manage/news?status=" + status))
		assert.Equal(t, expected, getTitles(actual.Items))
	}
}
