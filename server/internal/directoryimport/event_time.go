package directoryimport

import (
	"errors"
	"regexp"
	"strings"
	"time"

	"belfry/server/internal/directory"
)

const (
	minEventYear = 1900
	maxEventYear = 2999
)

var (
	errUnreadableDate = errors.New("the text matches no date layout")
	errAmbiguousDate  = errors.New("the day and the month can be swapped")

	zonedLayouts = []string{time.RFC3339, "2006-01-02 15:04:05Z07:00", "2006-01-02T15:04Z07:00", "2006-01-02T15:04:05Z0700"}
	clockLayouts = []string{"15:04", "15:04:05", "15.04", "15", "3:04pm", "3:04:05pm", "3pm"}

	clockPattern   = regexp.MustCompile(`(?:^|\s|\dt)(\d{1,2}(?::\d\d){1,2}(?: ?[ap]m| ?uhr)?|\d{1,2}(?:\.\d\d)? ?(?:[ap]m|uhr))(?:\s|$)`)
	weekdayPattern = regexp.MustCompile(`^(?:mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*\.? `)
	germanMonths   = strings.NewReplacer("januar ", "jan ", "februar ", "feb ", "märz", "mar", "mai", "may", "juni", "jun",
		"juli", "jul", "oktober", "oct", "dezember", "dec")
)

// eventTime is the start or the end of an event.
type eventTime struct {
	instant time.Time
	isDate  bool
}

// parseEventTime reads a date, a time of day or both in zone. A time of day alone is on defaultDay,
// and is refused if that is zero.
func parseEventTime(text string, defaultDay time.Time, dateLayouts []string, zone *time.Location) (eventTime, error) {
	for _, layout := range zonedLayouts {
		if instant, err := time.Parse(layout, text); err == nil && isSupportedYear(instant) {
			// Open data portals export a date as midnight UTC.
			isMidnight := instant.Equal(instant.Truncate(24 * time.Hour))
			return eventTime{instant: instant.In(zone), isDate: isMidnight && instant.In(zone).Day() == instant.UTC().Day()}, nil
		}
	}
	dateText, clockText := splitClock(text)
	day, err := defaultDay, error(nil)
	if dateText != "" || defaultDay.IsZero() {
		day, err = parseUnambiguously(dateText, dateLayouts)
	}
	var clock time.Time
	if err == nil && clockText != "" {
		clock, err = parseUnambiguously(clockText, clockLayouts)
	}
	if err == nil && !isSupportedYear(day) {
		err = errUnreadableDate
	}
	instant := time.Date(day.Year(), day.Month(), day.Day(), clock.Hour(), clock.Minute(), 0, 0, zone)
	return eventTime{instant: instant, isDate: clockText == ""}, err
}

func splitClock(text string) (dateText, clockText string) {
	dateText = germanMonths.Replace(strings.ToLower(strings.ReplaceAll(text, ",", " ")))
	dateText = strings.Join(strings.Fields(dateText), " ")
	if match := clockPattern.FindStringSubmatchIndex(dateText); match != nil {
		clockText = strings.NewReplacer("uhr", "", " ", "").Replace(dateText[match[2]:match[3]])
		dateText = strings.TrimRight(dateText[:match[2]], "t ") + dateText[match[3]:]
	}
	return weekdayPattern.ReplaceAllString(strings.TrimSpace(dateText), ""), clockText
}

// parseUnambiguously refuses text that two layouts read differently, such as "01/02/2027".
func parseUnambiguously(text string, layouts []string) (time.Time, error) {
	result, resultErr := time.Time{}, errUnreadableDate
	for _, layout := range layouts {
		parsed, err := time.Parse(layout, text)
		if err != nil {
			continue
		}
		if resultErr == nil && !parsed.Equal(result) {
			return time.Time{}, errAmbiguousDate
		}
		result, resultErr = parsed, nil
	}
	return result, resultErr
}

func isSupportedYear(value time.Time) bool {
	return value.Year() >= minEventYear && value.Year() <= maxEventYear
}

// buildEvent takes a nil end for an event without one.
func buildEvent(start eventTime, end *eventTime) directory.Event {
	event := directory.Event{Start: &start.instant, IsAllDay: start.isDate && (end == nil || end.isDate)}
	if end == nil {
		return event
	}
	event.End = &end.instant
	// An end without a time of day includes that day.
	if isMidnight := end.instant.Hour() == 0; end.isDate && isMidnight && !event.IsAllDay {
		event.End = new(end.instant.AddDate(0, 0, 1).Add(-time.Minute))
	}
	return event
}
