package icalendar

import (
	"regexp"
	"slices"
	"strings"

	ics "github.com/arran4/golang-ical"

	"belfry/server/internal/importfile"
)

var (
	foldPattern          = regexp.MustCompile(`(?:\r\n|\r|\n)[ \t]`)
	calendarBeginPattern = regexp.MustCompile(`(?i)^\s*BEGIN:VCALENDAR`)
	calendarEndPattern   = regexp.MustCompile(`(?im)^END:VCALENDAR`)
)

// parseCalendars returns every calendar of file; RFC 5545 allows several in one stream.
func parseCalendars(file importfile.File) ([]*ics.Calendar, error) {
	// Lines are unfolded before decoding, because a fold may split a multi-byte character.
	text, err := importfile.DecodeText(foldPattern.ReplaceAll(file.Content, nil), file.Encoding)
	if err != nil {
		return nil, err
	}
	if !calendarBeginPattern.MatchString(text) {
		return nil, ErrNotCalendar
	}
	bodies := calendarEndPattern.Split(strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(text), -1)
	// The library accepts a calendar that lacks its END line.
	if calendarBeginPattern.MatchString(bodies[len(bodies)-1]) {
		return nil, ErrTruncated
	}
	var calendars []*ics.Calendar
	for _, body := range bodies[:len(bodies)-1] {
		calendar, err := ics.ParseCalendarWithOptions(strings.NewReader(body),
			ics.WithPropertyParser(parseContentLine),
			ics.WithUnknownPropertyHandler(ics.AcceptUnknownPropertyHandler))
		if err != nil {
			return nil, ErrNotCalendar.WithCause(err)
		}
		calendars = append(calendars, calendar)
	}
	return calendars, nil
}

// parseContentLine converts names to upper case, which the library requires and RFC 5545 does not.
func parseContentLine(line ics.ContentLine) (*ics.BaseProperty, error) {
	text := strings.TrimSpace(string(line))
	if text == "" {
		return nil, ics.ErrPropertySkipped
	}
	nameEnd := max(strings.IndexAny(text, ";:"), 0)
	name := strings.ToUpper(text[:nameEnd])
	if name == "BEGIN" || name == "END" {
		return ics.ParseProperty(ics.ContentLine(strings.ToUpper(text)))
	}
	return ics.ParseProperty(ics.ContentLine(name + text[nameEnd:]))
}

// getValue returns the value of the first property called name, or "".
func getValue(component *ics.ComponentBase, name ics.ComponentProperty) string {
	if property := component.GetProperty(name); property != nil {
		return strings.TrimSpace(property.Value)
	}
	return ""
}

// getParameter returns the value of the parameter called name, or "".
func getParameter(property *ics.IANAProperty, name string) string {
	for key, values := range property.ICalParameters {
		if strings.EqualFold(key, name) {
			return strings.Join(values, ",")
		}
	}
	return ""
}

func isCancellation(calendar *ics.Calendar) bool {
	return slices.ContainsFunc(calendar.CalendarProperties, func(property ics.CalendarProperty) bool {
		return property.IANAToken == "METHOD" && strings.EqualFold(property.Value, "CANCEL")
	})
}
