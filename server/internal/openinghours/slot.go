// Package openinghours holds weekly opening hours and reads them from English and German text.
package openinghours

import (
	"fmt"
	"time"
)

const (
	minutesPerHour = 60
	minutesPerDay  = 24 * minutesPerHour
	daysPerWeek    = 7
)

// Slot is one opening period. A slot whose Close is not after its Open runs past midnight.
type Slot struct {
	Weekday time.Weekday `json:"weekday"`
	Open    string       `json:"open"`
	Close   string       `json:"close"`
}

// interval counts minutes from midnight; end exceeds minutesPerDay when it runs past midnight.
type interval struct {
	start, end int
}

func (period interval) toSlot(weekday time.Weekday) Slot {
	return Slot{Weekday: weekday, Open: formatMinutes(period.start), Close: formatMinutes(period.end)}
}

func formatMinutes(minutes int) string {
	return fmt.Sprintf("%02d:%02d", minutes%minutesPerDay/minutesPerHour, minutes%minutesPerHour)
}
