package icalendar

import (
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
)

// FeedEvent is one event of a feed.
type FeedEvent struct {
	// UID must be stable, so that a subscribed calendar updates the event instead of adding one.
	UID         string
	Summary     string
	Description string
	Location    string
	URL         string
	ModifiedAt  time.Time
	Start       time.Time
	// End is exclusive, and zero if unknown. An all-day event uses the calendar days of Start and
	// End in their own zones.
	End      time.Time
	IsAllDay bool
}

// WriteEvent returns a calendar with one event, to be added to the reader's own calendar.
func WriteEvent(feedEvent FeedEvent) []byte {
	calendar := newCalendar()
	addEvent(calendar, feedEvent)
	return serializeCalendar(calendar)
}

// WriteFeed returns a calendar called name, to be subscribed to.
func WriteFeed(name string, feedEvents []FeedEvent) []byte {
	calendar := newCalendar()
	calendar.SetName(name)
	calendar.SetXWRCalName(name)
	calendar.SetXPublishedTTL("P1D")
	for _, feedEvent := range feedEvents {
		addEvent(calendar, feedEvent).SetTimeTransparency(ics.TransparencyTransparent)
	}
	return serializeCalendar(calendar)
}

func newCalendar() *ics.Calendar {
	calendar := ics.NewCalendar()
	calendar.SetProductId("-//Belfry//Belfry//EN")
	calendar.SetMethod(ics.MethodPublish)
	return calendar
}

func addEvent(calendar *ics.Calendar, feedEvent FeedEvent) *ics.VEvent {
	component := calendar.AddEvent(feedEvent.UID)
	component.SetDtStampTime(feedEvent.ModifiedAt)
	if feedEvent.IsAllDay {
		component.SetAllDayStartAt(feedEvent.Start)
		component.SetAllDayEndAt(feedEvent.End)
	} else {
		component.SetStartAt(feedEvent.Start)
		if feedEvent.End.After(feedEvent.Start) {
			component.SetEndAt(feedEvent.End)
		}
	}
	setText(component, ics.ComponentPropertySummary, feedEvent.Summary)
	setText(component, ics.ComponentPropertyDescription, feedEvent.Description)
	setText(component, ics.ComponentPropertyLocation, feedEvent.Location)
	setText(component, ics.ComponentPropertyUrl, feedEvent.URL)
	return component
}

// setText drops carriage returns, which the library does not escape.
func setText(component *ics.VEvent, property ics.ComponentProperty, text string) {
	if text != "" {
		component.SetProperty(property, strings.ReplaceAll(text, "\r", ""))
	}
}

func serializeCalendar(calendar *ics.Calendar) []byte {
	return []byte(calendar.Serialize(ics.WithNewLineWindows))
}
