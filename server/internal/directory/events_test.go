package directory_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

// buildUTCTime returns a time in March 2027. Berlin is one hour ahead until the 28th, then two.
func buildUTCTime(day, hour int) time.Time {
	return time.Date(2027, time.March, day, hour, 0, 0, 0, time.UTC)
}

func withEvent(event api.EventTime) func(*api.DirectoryEntryInput) {
	return func(input *api.DirectoryEntryInput) { input.Event = &event }
}

func TestListEntries_KeepsAnEventUntilItEnds(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		event       api.EventTime
		expectedEnd time.Time
	}{
		"with an end":             {api.EventTime{Start: buildUTCTime(12, 18), End: new(buildUTCTime(14, 16))}, buildUTCTime(14, 16)},
		"without an end":          {api.EventTime{Start: buildUTCTime(12, 18)}, buildUTCTime(12, 23)},
		"all day, several days":   {api.EventTime{Start: buildUTCTime(11, 23), End: new(buildUTCTime(13, 23)), AllDay: new(true)}, buildUTCTime(14, 23)},
		"all day, clocks forward": {api.EventTime{Start: buildUTCTime(27, 23), AllDay: new(true)}, buildUTCTime(28, 22)},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, maintainer := testutil.NewServerWithMaintainer(t)
			maintainer.CreateEntry(withEvent(testCase.event))

			server.Clock.Set(testCase.expectedEnd.Add(-time.Second))
			assert.Len(t, server.Anonymous().ListEntries(""), 1)
			server.Clock.Set(testCase.expectedEnd)
			assert.Empty(t, server.Anonymous().ListEntries(""))
		})
	}
}

func TestListEntries_IncludesPastEventsOnRequest(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	maintainer.CreateEntry(withEvent(api.EventTime{Start: buildUTCTime(1, 18)}))

	assert.Empty(t, maintainer.ListEntries(""))
	assert.Len(t, maintainer.ListEntries("?includePast=true"), 1)
}

func TestListEntries_OrdersEventsByStart(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	later := maintainer.CreateEntry(withEvent(api.EventTime{Start: buildUTCTime(20, 18)}))
	earlier := maintainer.CreateEntry(withEvent(api.EventTime{Start: buildUTCTime(12, 18)}))

	assert.Equal(t, []api.DirectoryEntry{earlier, later}, maintainer.ListEntries(""))
}

func TestEventCalendar_StatesTheEventsTime(t *testing.T) {
	t.Parallel()
	server, maintainer := testutil.NewServerWithMaintainer(t)
	cases := map[string]api.EventTime{
		"DTSTART:20270312T180000Z\r\nDTEND:20270312T200000Z\r\n":       {Start: buildUTCTime(12, 18), End: new(buildUTCTime(12, 20))},
		"DTSTART:20270312T180000Z\r\nSUMMARY:Bakery Sun\r\n":           {Start: buildUTCTime(12, 18)},
		"DTSTART;VALUE=DATE:20270312\r\nDTEND;VALUE=DATE:20270315\r\n": {Start: buildUTCTime(11, 23), End: new(buildUTCTime(13, 23)), AllDay: new(true)},
	}

	for expected, event := range cases {
		actual := server.Anonymous().Get("/feeds/events/" + maintainer.CreateEntry(withEvent(event)).ID.String() + ".ics")

		assert.Contains(t, string(actual.Body), expected)
	}
}

func TestEventCalendar_IsAbsentForOtherEntries(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	maintainer.Get("/feeds/events/" + maintainer.CreateEntry().ID.String() + ".ics").RequireStatus(http.StatusNotFound)
}
