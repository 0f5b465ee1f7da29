package icalendar

import (
	"strconv"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
)

const (
	dateLayout     = "20060102"
	dateTimeLayout = "20060102T150405"
)

// event holds the properties of a VEVENT that decide its dates.
type event struct {
	uid         string
	summary     string
	sequence    int
	isCancelled bool
	isAllDay    bool
	start       time.Time
	rules       []string
	additions   []time.Time
	exclusions  []time.Time
	// recurrenceID is the original start of the occurrence that this event replaces, or zero.
	recurrenceID time.Time
	// replacesFuture is set by RANGE=THISANDFUTURE.
	replacesFuture bool
}

func readEvent(component *ics.ComponentBase, zones *zoneResolver) (event, error) {
	result := event{
		uid:         getValue(component, ics.ComponentPropertyUniqueId),
		summary:     getValue(component, ics.ComponentPropertySummary),
		isCancelled: strings.EqualFold(getValue(component, ics.ComponentPropertyStatus), "CANCELLED"),
	}
	result.sequence, _ = strconv.Atoi(getValue(component, ics.ComponentPropertySequence))
	for index := range component.Properties {
		property := &component.Properties[index]
		if property.Value == "" {
			continue
		}
		if err := result.readProperty(property, zones); err != nil {
			return event{}, newInvalidEventError(result.summary, property.IANAToken, err)
		}
	}
	if result.start.IsZero() && !result.isCancelled {
		return event{}, newInvalidEventError(result.summary, "DTSTART", ics.ErrPropertyNotFound)
	}
	return result, nil
}

func (e *event) readProperty(property *ics.IANAProperty, zones *zoneResolver) (err error) {
	switch property.IANAToken {
	case "DTSTART":
		e.start, err = readTime(property, property.Value, zones)
		e.isAllDay = isDateValue(property, property.Value)
	case "RECURRENCE-ID":
		e.recurrenceID, err = readTime(property, property.Value, zones)
		e.replacesFuture = strings.EqualFold(getParameter(property, "RANGE"), "THISANDFUTURE")
	case "RDATE":
		e.additions, err = appendTimes(e.additions, property, zones)
	case "EXDATE":
		e.exclusions, err = appendTimes(e.exclusions, property, zones)
	case "RRULE":
		e.rules = append(e.rules, strings.ToUpper(property.Value))
	case "EXRULE":
		err = errExclusionRule
	}
	return err
}

func appendTimes(times []time.Time, property *ics.IANAProperty, zones *zoneResolver) ([]time.Time, error) {
	for value := range strings.FieldsFuncSeq(property.Value, func(character rune) bool { return character == ',' }) {
		periodStart, _, _ := strings.Cut(value, "/")
		parsed, err := readTime(property, periodStart, zones)
		if err != nil {
			return nil, err
		}
		times = append(times, parsed)
	}
	return times, nil
}

// readTime reads a date as midnight, and a floating time as a time, in the municipality's zone.
func readTime(property *ics.IANAProperty, value string, zones *zoneResolver) (time.Time, error) {
	value = strings.ToUpper(strings.TrimSpace(value))
	if isDateValue(property, value) {
		date, _, _ := strings.Cut(value, "T")
		return time.ParseInLocation(dateLayout, date, zones.localTime.Location())
	}
	zone, err := zones.resolveZone(getParameter(property, "TZID"))
	if err != nil {
		return time.Time{}, err
	}
	return parseDateTime(value, zone)
}

// isDateValue also accepts "VALUE=DATE:20260105T000000", which some providers write.
func isDateValue(property *ics.IANAProperty, value string) bool {
	isDeclaredDate := strings.EqualFold(getParameter(property, "VALUE"), "DATE")
	return len(value) == len(dateLayout) || isDeclaredDate && !strings.HasSuffix(value, "Z")
}

func parseDateTime(value string, zone *time.Location) (time.Time, error) {
	if utcValue, isUTC := strings.CutSuffix(value, "Z"); isUTC {
		return time.Parse(dateTimeLayout, utcValue)
	}
	return time.ParseInLocation(dateTimeLayout, value, zone)
}
