// Package clock lets tests control the current time.
package clock

import "time"

// Clock returns the current time in UTC, truncated to microseconds. PostgreSQL stores no finer
// precision, so a value in memory equals the stored one.
type Clock func() time.Time

// System is the production Clock.
func System() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
