package icalendar

import (
	"belfry/server/internal/apperror"
	"belfry/server/internal/importfile"
)

// Errors of ReadOccurrences.
var (
	ErrNotCalendar        = apperror.New(apperror.Invalid, "calendar_unreadable")
	ErrTruncated          = apperror.New(apperror.Invalid, "calendar_truncated")
	ErrEmpty              = apperror.New(apperror.Invalid, "calendar_empty")
	ErrInvalidEvent       = apperror.New(apperror.Invalid, "calendar_event_invalid")
	ErrTooManyOccurrences = apperror.New(apperror.Invalid, "too_many_occurrences").
				WithArguments(apperror.Arguments{"Limit": importfile.MaxItems})
)

func newInvalidEventError(summary, property string, cause error) error {
	return ErrInvalidEvent.WithArguments(apperror.Arguments{"Summary": summary, "Property": property}).WithCause(cause)
}
