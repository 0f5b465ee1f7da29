package directoryimport

import (
	"errors"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"belfry/server/internal/apperror"
	"belfry/server/internal/directory"
	"belfry/server/internal/i18n"
	"belfry/server/internal/openinghours"
)

const (
	maxLatitude  = 90
	maxLongitude = 180
)

var totalLabels = []string{"total", "sum", "summe", "gesamt", "insgesamt"}

// rowReader turns the texts of one row into an entry. A value that cannot be read is left out with
// a note; a row without a usable name or event time is skipped.
type rowReader struct {
	texts       map[Field]string
	maxLengths  map[Field]int
	dateLayouts []string
	zone        *time.Location
	localizer   i18n.Localizer
	isLastRow   bool

	entry     directory.Entry
	notes     []string
	isSkipped bool
}

func (r *rowReader) readEntry() {
	r.readName()
	r.entry.Description = r.limitLength(FieldDescription, r.texts[FieldDescription])
	r.entry.Address = r.limitLength(FieldAddress, joinAddress(r.texts[FieldAddress], r.texts[FieldPostalCode], r.texts[FieldCity]))
	r.entry.Phone = r.readValue(FieldPhone, parsePhone)
	r.entry.Email = r.readValue(FieldEmail, parseEmail)
	r.entry.Website = r.readValue(FieldWebsite, parseWebsite)
	r.readLocation()
	r.readOpeningHours()
	r.readEvent()
}

func (r *rowReader) readName() {
	r.entry.Name = strings.Join(strings.Fields(r.texts[FieldName]), " ")
	switch label := normalizeLabel(r.entry.Name); {
	case label == "":
		r.skipRow("no_name", nil)
	case r.isLastRow && slices.Contains(totalLabels, label):
		r.skipRow("total", nil)
	case utf8.RuneCountInString(r.entry.Name) > r.maxLengths[FieldName]:
		r.skipRow("name_too_long", apperror.Arguments{"Limit": r.maxLengths[FieldName]})
	}
}

func (r *rowReader) readValue(field Field, parse func(text string) (string, bool)) string {
	if r.texts[field] == "" {
		return ""
	}
	value, isValid := parse(r.texts[field])
	if !isValid {
		r.addUnreadableNote(field, r.texts[field])
		return ""
	}
	return r.limitLength(field, value)
}

func (r *rowReader) limitLength(field Field, text string) string {
	if utf8.RuneCountInString(text) <= r.maxLengths[field] {
		return text
	}
	r.addNote("too_long", apperror.Arguments{"Field": getFieldLabel(r.localizer, field), "Limit": r.maxLengths[field]})
	return ""
}

func (r *rowReader) readLocation() {
	latitudeText, longitudeText := r.texts[FieldLatitude], r.texts[FieldLongitude]
	text := strings.TrimSpace(latitudeText + " " + longitudeText)
	if text == "" {
		text = r.texts[FieldCoordinates]
		latitudeText, longitudeText = splitCoordinates(text)
	}
	latitude, isLatitude := parseDegrees(latitudeText, maxLatitude)
	longitude, isLongitude := parseDegrees(longitudeText, maxLongitude)
	// Exports write 0, 0 for an unknown position.
	if isLatitude && isLongitude && (latitude != 0 || longitude != 0) {
		r.entry.Latitude, r.entry.Longitude = &latitude, &longitude
	} else if text != "" {
		r.addUnreadableNote(FieldCoordinates, text)
	}
}

func (r *rowReader) readOpeningHours() {
	text := r.limitLength(FieldOpeningHours, r.texts[FieldOpeningHours])
	if slots, isReadable := openinghours.Parse(text); isReadable {
		r.entry.OpeningHours = slots
	} else if text != "" {
		r.entry.OpeningHoursText = text
		r.addNote("hours_as_text", apperror.Arguments{"Value": text})
	}
}

func (r *rowReader) readEvent() {
	if r.texts[FieldEventStart] == "" {
		if r.texts[FieldEventEnd] != "" {
			r.skipRow("no_start", nil)
		}
		return
	}
	start := r.readEventTime(FieldEventStart, time.Time{})
	if start == nil {
		return
	}
	r.entry.Event = buildEvent(*start, r.readEventTime(FieldEventEnd, start.instant))
	if r.entry.Event.EndsBeforeStart() {
		r.skipRow("ends_before_start", apperror.Arguments{"Start": r.texts[FieldEventStart], "End": r.texts[FieldEventEnd]})
	}
}

// readEventTime returns nil for an empty text, and for an unreadable one, which skips the row.
func (r *rowReader) readEventTime(field Field, defaultDay time.Time) *eventTime {
	if r.texts[field] == "" {
		return nil
	}
	parsed, err := parseEventTime(r.texts[field], defaultDay, r.dateLayouts, r.zone)
	switch {
	case err == nil:
		return &parsed
	case errors.Is(err, errAmbiguousDate):
		r.skipRow("ambiguous_date", apperror.Arguments{"Value": r.texts[field]})
	default:
		r.skipRow("unreadable_date", apperror.Arguments{"Value": r.texts[field]})
	}
	return nil
}

func (r *rowReader) addUnreadableNote(field Field, text string) {
	r.addNote("unreadable", apperror.Arguments{"Field": getFieldLabel(r.localizer, field), "Value": text})
}

func (r *rowReader) addNote(note string, arguments apperror.Arguments) {
	if !r.isSkipped {
		r.notes = append(r.notes, translateNote(r.localizer, note, arguments))
	}
}

// skipRow replaces the notes with the first reason to skip the row.
func (r *rowReader) skipRow(reason string, arguments apperror.Arguments) {
	if !r.isSkipped {
		r.notes, r.isSkipped = []string{translateNote(r.localizer, reason, arguments)}, true
	}
}

func translateNote(localizer i18n.Localizer, note string, arguments apperror.Arguments) string {
	return localizer.Translate("directory.import."+note, arguments)
}

func getFieldLabel(localizer i18n.Localizer, field Field) string {
	return localizer.Translate("directory.field."+string(field), nil)
}
