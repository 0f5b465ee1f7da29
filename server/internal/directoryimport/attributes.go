package directoryimport

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"belfry/server/internal/directory"
)

// attribute is a part of an entry that an import replaces as a whole.
type attribute struct {
	field Field
	// format returns a text that is equal for equal values, and "" if the entry has no value.
	format func(entry *directory.Entry) string
	assign func(target, source *directory.Entry)
	// isQuoted is set when a note can show the result of format to the maintainer.
	isQuoted bool
}

var attributes = []attribute{
	newTextAttribute(FieldName, true, func(entry *directory.Entry) *string { return &entry.Name }),
	newTextAttribute(FieldDescription, false, func(entry *directory.Entry) *string { return &entry.Description }),
	newTextAttribute(FieldPhone, true, func(entry *directory.Entry) *string { return &entry.Phone }),
	newTextAttribute(FieldEmail, true, func(entry *directory.Entry) *string { return &entry.Email }),
	newTextAttribute(FieldWebsite, true, func(entry *directory.Entry) *string { return &entry.Website }),
	newTextAttribute(FieldAddress, true, func(entry *directory.Entry) *string { return &entry.Address }),
	{
		field:  FieldCategory,
		format: func(entry *directory.Entry) string { return entry.CategoryID.String() },
		assign: func(target, source *directory.Entry) { target.CategoryID = source.CategoryID },
	},
	{
		field:  FieldCoordinates,
		format: formatLocation,
		assign: func(target, source *directory.Entry) {
			target.Latitude, target.Longitude = source.Latitude, source.Longitude
		},
	},
	{
		field:  FieldOpeningHours,
		format: formatOpeningHours,
		assign: func(target, source *directory.Entry) {
			target.OpeningHours, target.OpeningHoursText = source.OpeningHours, source.OpeningHoursText
		},
	},
	{
		field:  FieldEventStart,
		format: formatEvent,
		assign: func(target, source *directory.Entry) { target.Event, target.ExpiresAt = source.Event, source.ExpiresAt },
	},
}

func newTextAttribute(field Field, isQuoted bool, locate func(entry *directory.Entry) *string) attribute {
	return attribute{
		field:    field,
		isQuoted: isQuoted,
		format:   func(entry *directory.Entry) string { return *locate(entry) },
		assign:   func(target, source *directory.Entry) { *locate(target) = *locate(source) },
	}
}

// formatLocation rounds to about 10 cm, because a spreadsheet program drops digits when it saves.
func formatLocation(entry *directory.Entry) string {
	if entry.Latitude == nil {
		return ""
	}
	return fmt.Sprintf("%.6f %.6f", *entry.Latitude, *entry.Longitude)
}

// formatOpeningHours ignores the order of the slots, which an edit in the app may change.
func formatOpeningHours(entry *directory.Entry) string {
	slots := make([]string, len(entry.OpeningHours))
	for index, slot := range entry.OpeningHours {
		slots[index] = fmt.Sprint(slot)
	}
	slices.Sort(slots)
	return strings.Join(slots, "") + entry.OpeningHoursText
}

func formatEvent(entry *directory.Entry) string {
	if entry.Event.Start == nil {
		return ""
	}
	return fmt.Sprint(entry.Event.Start.UTC().Format(time.RFC3339), entry.ExpiresAt.UTC().Format(time.RFC3339), entry.Event.IsAllDay)
}
