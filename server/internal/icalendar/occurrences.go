// Package icalendar reads the dates of an iCalendar (RFC 5545) file and writes calendar feeds.
package icalendar

import (
	"cmp"
	"slices"
	"time"

	"belfry/server/internal/importfile"
)

// Occurrence is one instance of an event.
type Occurrence struct {
	Summary string
	// Date is the municipality's calendar day on which the instance starts, at midnight UTC.
	Date time.Time
}

// ReadOccurrences returns the distinct occurrences in file, ordered by date and summary.
// localTime is the current time in the municipality's zone. An endless rule is expanded to the
// end of the year after localTime, or after its own start if that is later.
func ReadOccurrences(file importfile.File, localTime time.Time) ([]Occurrence, error) {
	events, err := readEvents(file, localTime)
	if err != nil {
		return nil, err
	}
	expander := &expander{localTime: localTime}
	var occurrences []Occurrence
	for _, group := range groupSeries(events, localTime.Location()) {
		expanded, err := expander.expandSeries(group)
		if err != nil {
			return nil, err
		}
		occurrences = append(occurrences, expanded...)
	}
	if len(occurrences) == 0 {
		return nil, ErrEmpty
	}
	if len(occurrences) > importfile.MaxItems {
		return nil, ErrTooManyOccurrences
	}
	slices.SortFunc(occurrences, func(left, right Occurrence) int {
		return cmp.Or(left.Date.Compare(right.Date), cmp.Compare(left.Summary, right.Summary))
	})
	return slices.Compact(occurrences), nil
}

func readEvents(file importfile.File, localTime time.Time) ([]event, error) {
	calendars, err := parseCalendars(file)
	if err != nil {
		return nil, err
	}
	var events []event
	for _, calendar := range calendars {
		zones := newZoneResolver(calendar, localTime)
		cancelsEvents := isCancellation(calendar)
		for _, component := range calendar.Events() {
			next, err := readEvent(&component.ComponentBase, zones)
			if err != nil {
				return nil, err
			}
			next.isCancelled = next.isCancelled || cancelsEvents
			events = append(events, next)
		}
	}
	return events, nil
}
