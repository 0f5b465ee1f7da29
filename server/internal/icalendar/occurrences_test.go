package icalendar_test

import (
	"strings"
	"testing"
	"time"
	_ "time/tzdata"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/apperror"
	"belfry/server/internal/icalendar"
	"belfry/server/internal/importfile"
)

const (
	weeklyEvent = "UID:a\nSUMMARY:Paper\nDTSTART;VALUE=DATE:20270104\nRRULE:FREQ=WEEKLY;COUNT=3"
	customZone  = "BEGIN:VTIMEZONE\nTZID:Custom\nBEGIN:STANDARD\nTZOFFSETTO:+0100\nEND:STANDARD\nEND:VTIMEZONE\n"
)

func buildCalendar(events ...string) string {
	var body strings.Builder
	for _, properties := range events {
		body.WriteString("BEGIN:VEVENT\n" + properties + "\nEND:VEVENT\n")
	}
	return "BEGIN:VCALENDAR\nVERSION:2.0\n" + body.String() + "END:VCALENDAR\n"
}

func addCalendarLines(calendar, lines string) string {
	return strings.Replace(calendar, "VERSION:2.0\n", "VERSION:2.0\n"+lines, 1)
}

func readOccurrences(t *testing.T, content string) ([]icalendar.Occurrence, error) {
	t.Helper()
	berlin, err := time.LoadLocation("Europe/Berlin")
	require.NoError(t, err)
	return icalendar.ReadOccurrences(importfile.File{Content: []byte(content)}, time.Date(2027, 7, 1, 12, 0, 0, 0, berlin))
}

// readDates returns the occurrences as "MM-DD MM-DD".
func readDates(t *testing.T, content string) string {
	t.Helper()
	occurrences, err := readOccurrences(t, content)
	require.NoError(t, err)
	dates := make([]string, len(occurrences))
	for index, occurrence := range occurrences {
		dates[index] = occurrence.Date.Format("01-02")
	}
	return strings.Join(dates, " ")
}

func TestReadOccurrences_UsesTheMunicipalitysCalendarDay(t *testing.T) {
	cases := map[string]struct{ start, expected string }{
		"date":                {"DTSTART;VALUE=DATE:20270104", "01-04"},
		"date with a zone":    {"DTSTART;TZID=Asia/Tokyo;VALUE=DATE:20270104", "01-04"},
		"floating time":       {"DTSTART:20270104T233000", "01-04"},
		"local midnight, UTC": {"DTSTART:20270103T230000Z", "01-04"},
		"foreign zone":        {"DTSTART;TZID=America/New_York:20270103T200000", "01-04"},
		"Windows zone":        {`DTSTART;TZID="Tokyo Standard Time":20270105T060000`, "01-04"},
		"prefixed zone":       {"DTSTART;TZID=/mozilla.org/20050126_1/Asia/Tokyo:20270105T060000", "01-04"},
		"lower-case names":    {"dtstart;tzid=Asia/Tokyo:20270105T060000", "01-04"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, readDates(t, buildCalendar(testCase.start)))
		})
	}
}

func TestReadOccurrences_ResolvesZonesDefinedInTheFile(t *testing.T) {
	for offset, expected := range map[string]string{"+0100": "07-05", "-0500": "07-06"} {
		zone := strings.Replace(customZone, "+0100", offset, 1)
		calendar := addCalendarLines(buildCalendar("DTSTART;TZID=Custom:20270705T233000"), zone)

		assert.Equal(t, expected, readDates(t, calendar), offset)
	}
}

func TestReadOccurrences_ExpandsRecurrence(t *testing.T) {
	const monday = "DTSTART;VALUE=DATE:20270104\n"
	cases := map[string]struct{ properties, expected string }{
		"interval":               {monday + "RRULE:FREQ=WEEKLY;INTERVAL=2;COUNT=3", "01-04 01-18 02-01"},
		"first Monday":           {monday + "RRULE:FREQ=MONTHLY;BYDAY=1MO;COUNT=3", "01-04 02-01 03-01"},
		"start outside the rule": {monday + "RRULE:FREQ=WEEKLY;BYDAY=WE;COUNT=2", "01-04 01-06"},
		"UNTIL date on a time":   {"DTSTART:20270104T060000\nRRULE:FREQ=WEEKLY;UNTIL=20270111", "01-04 01-11"},
		"UTC UNTIL on a date":    {monday + "RRULE:FREQ=WEEKLY;UNTIL=20270117T230000Z", "01-04 01-11"},
		"daylight saving":        {"DTSTART;TZID=Europe/Berlin:20271025T003000\nRRULE:FREQ=WEEKLY;COUNT=2", "10-25 11-01"},
		"EXDATE list":            {weeklyEvent + "\nEXDATE;VALUE=DATE:20270104,20270118", "01-11"},
		"EXDATE date with time":  {weeklyEvent + "\nEXDATE;VALUE=DATE:20270111T000000", "01-04 01-18"},
		"EXDATE in UTC":          {weeklyEvent + "\nEXDATE:20270110T230000Z", "01-04 01-18"},
		"empty EXDATE":           {weeklyEvent + "\nEXDATE:", "01-04 01-11 01-18"},
		"RDATE list":             {monday + "RDATE;VALUE=DATE:20270104,20270109", "01-04 01-09"},
		"RDATE period":           {monday + "RDATE;VALUE=PERIOD:20270109T060000Z/PT1H", "01-04 01-09"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, readDates(t, buildCalendar(testCase.properties)))
		})
	}
}

func TestReadOccurrences_AppliesLaterEventsOfTheSameUID(t *testing.T) {
	const second = "UID:a\nSUMMARY:Paper\nRECURRENCE-ID;VALUE=DATE:20270111\n"
	const future = "UID:a\nSUMMARY:Paper\nRECURRENCE-ID;RANGE=THISANDFUTURE:20270111\n"
	cases := map[string]struct{ properties, expected string }{
		"moved occurrence":     {second + "DTSTART:20270112", "01-04 01-12 01-18"},
		"cancelled occurrence": {second + "STATUS:CANCELLED", "01-04 01-18"},
		"moved future":         {future + "DTSTART:20270112", "01-04 01-12 01-19"},
		"cancelled future":     {future + "STATUS:CANCELLED", "01-04"},
		"newer revision":       {"UID:a\nSEQUENCE:1\nDTSTART:20270105", "01-05"},
		"reused UID":           {"UID:a\nDTSTART:20270105", "01-04 01-05 01-11 01-18"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, readDates(t, buildCalendar(weeklyEvent, testCase.properties)))
		})
	}
}

func TestReadOccurrences_OmitsCancelledSeriesWithItsOverrides(t *testing.T) {
	calendar := buildCalendar(weeklyEvent+"\nSTATUS:CANCELLED", "UID:a\nRECURRENCE-ID:20270111\nDTSTART:20270112", "DTSTART:20270301")

	assert.Equal(t, "03-01", readDates(t, calendar))
}

func TestReadOccurrences_EndsEndlessRuleWithTheNextYear(t *testing.T) {
	actual, err := readOccurrences(t, buildCalendar("DTSTART:20270104\nRRULE:FREQ=DAILY"))

	require.NoError(t, err)
	assert.Equal(t, "2028-12-31", actual[len(actual)-1].Date.Format(time.DateOnly))
}

func TestReadOccurrences_ReadsConcatenatedCalendars(t *testing.T) {
	assert.Equal(t, "01-04 01-05", readDates(t, buildCalendar("DTSTART:20270104")+buildCalendar("DTSTART:20270105")))
}

func TestReadOccurrences_UnfoldsInsideAMultiByteCharacter(t *testing.T) {
	actual, err := readOccurrences(t, buildCalendar("DTSTART:20270104\nSUMMARY: Restm\xc3\r\n \xbcll\\, Bio"))

	require.NoError(t, err)
	assert.Equal(t, "Restmüll, Bio", actual[0].Summary)
}

func TestReadOccurrences_AcceptsExactlyTheLimit(t *testing.T) {
	actual, err := readOccurrences(t, buildCalendar("DTSTART:20270104\nRRULE:FREQ=DAILY;COUNT=10000"))

	require.NoError(t, err)
	assert.Len(t, actual, importfile.MaxItems)
}

func TestReadOccurrences_RefusesUnusableFiles(t *testing.T) {
	buildRule := func(rule string) string { return buildCalendar("DTSTART:20270104T060000\nRRULE:" + rule) }
	cases := map[string]struct {
		content  string
		expected error
	}{
		"web page":           {"<html></html>", icalendar.ErrNotCalendar},
		"missing end":        {strings.TrimSuffix(buildCalendar(weeklyEvent), "END:VCALENDAR\n"), icalendar.ErrTruncated},
		"no events":          {buildCalendar(), icalendar.ErrEmpty},
		"cancellation":       {addCalendarLines(buildCalendar(weeklyEvent), "METHOD:CANCEL\n"), icalendar.ErrEmpty},
		"no start":           {buildCalendar("SUMMARY:Paper"), icalendar.ErrInvalidEvent},
		"impossible date":    {buildCalendar("DTSTART:20270230"), icalendar.ErrInvalidEvent},
		"unknown zone":       {buildCalendar("DTSTART;TZID=Nowhere:20270104T060000"), icalendar.ErrInvalidEvent},
		"hourly rule":        {buildRule("FREQ=HOURLY;INTERVAL=2;BYHOUR=1"), icalendar.ErrInvalidEvent},
		"impossible ordinal": {buildRule("FREQ=MONTHLY;BYDAY=53MO"), icalendar.ErrInvalidEvent},
		"rule without match": {buildRule("FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30"), icalendar.ErrInvalidEvent},
		"over the limit":     {buildRule("FREQ=DAILY;COUNT=10001"), icalendar.ErrTooManyOccurrences},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := readOccurrences(t, testCase.content)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func FuzzReadOccurrences(f *testing.F) {
	f.Add(buildCalendar(weeklyEvent+"\nEXDATE:20270110T230000Z", "UID:a\nRECURRENCE-ID;RANGE=THISANDFUTURE:20270111\nDTSTART:20270112"))
	f.Add(addCalendarLines(buildCalendar("DTSTART;TZID=Custom:20270705T233000\nRRULE:FREQ=MONTHLY;BYDAY=-1FR;BYSETPOS=1"), customZone))
	f.Fuzz(func(t *testing.T, content string) {
		occurrences, err := readOccurrences(t, content)

		assert.LessOrEqual(t, len(occurrences), importfile.MaxItems)
		if err != nil {
			assert.ErrorAs(t, err, new(*apperror.Error))
		}
	})
}
