// Package apperror defines the errors that a client is told about. Any other error is an
// internal failure, which is logged and answered with a fixed message.
package apperror

import (
	"errors"
	"fmt"
	"maps"
	"time"
)

// Kind classifies an error. Package httpapi maps each kind to one HTTP status.
type Kind int

// The kinds of error.
const (
	Internal Kind = iota
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	TooLarge
	Invalid
	RateLimited
	Unavailable
)

// Code is the stable identifier that clients branch on. Its text is the message "error.CODE".
type Code string

// Arguments holds the template data of a message.
type Arguments = map[string]any

// FieldError describes one invalid request field. Its text is the message "field.CODE".
type FieldError struct {
	Code      Code
	Arguments Arguments
}

// Error is immutable: the With methods return copies, so it can be a package-level sentinel.
type Error struct {
	Kind       Kind
	Code       Code
	Arguments  Arguments
	Fields     map[string]FieldError
	RetryAfter time.Duration
	cause      error
}

// Errors that are not particular to a feature.
var (
	ErrInternal        = New(Internal, "internal")
	ErrUnauthenticated = New(Unauthenticated, "unauthenticated")
	ErrForbidden       = New(Forbidden, "forbidden")
	ErrNotFound        = New(NotFound, "not_found")
	ErrVersionConflict = New(Conflict, "version_conflict")
	ErrTooLarge        = New(TooLarge, "too_large")
	ErrValidation      = New(Invalid, "validation_failed")
	ErrRateLimited     = New(RateLimited, "rate_limited")
	ErrUnavailable     = New(Unavailable, "unavailable")
)

// New returns an error of the given kind and code.
func New(kind Kind, code Code) *Error {
	return &Error{Kind: kind, Code: code}
}

// InvalidField returns a validation error for one field. arguments may be nil.
func InvalidField(field string, code Code, arguments Arguments) *Error {
	return ErrValidation.WithField(field, code, arguments)
}

// WithArguments returns a copy with the template data of the error's message.
func (e *Error) WithArguments(arguments Arguments) *Error {
	clone := *e
	clone.Arguments = arguments
	return &clone
}

// WithField returns a copy that also reports field as invalid. arguments may be nil.
func (e *Error) WithField(field string, code Code, arguments Arguments) *Error {
	clone := *e
	clone.Fields = map[string]FieldError{field: {Code: code, Arguments: arguments}}
	maps.Copy(clone.Fields, e.Fields)
	return &clone
}

// WithRetryAfter returns a copy that tells the client how long to wait.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	clone := *e
	clone.RetryAfter = delay
	return &clone
}

// WithCause returns a copy that wraps cause, which is logged but never sent to the client.
func (e *Error) WithCause(cause error) *Error {
	clone := *e
	clone.cause = cause
	return &clone
}

func (e *Error) Error() string {
	if e.cause != nil {
		return fmt.Sprintf("%s: %v", e.Code, e.cause)
	}
	return string(e.Code)
}

func (e *Error) Unwrap() error {
	return e.cause
}

// Is compares by code, so that a copy matches the sentinel it was made from.
func (e *Error) Is(target error) bool {
	var other *Error
	return errors.As(target, &other) && other.Code == e.Code
}
