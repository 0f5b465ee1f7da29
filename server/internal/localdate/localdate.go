// Package localdate represents a calendar day as a time.Time at midnight UTC, which is how
// PostgreSQL's date type is read. Such values can be compared with == and used as map keys.
package localdate

import "time"

// FromTime returns the calendar day on which instant falls in zone.
func FromTime(instant time.Time, zone *time.Location) time.Time {
	year, month, day := instant.In(zone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// GetDayEnd returns the midnight that ends the day on which instant falls in zone.
func GetDayEnd(instant time.Time, zone *time.Location) time.Time {
	year, month, day := instant.In(zone).Date()
	return time.Date(year, month, day+1, 0, 0, 0, 0, zone)
}
