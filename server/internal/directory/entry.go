package directory

import (
	"time"

	"github.com/google/uuid"

	"belfry/server/internal/localdate"
	"belfry/server/internal/openinghours"
)

// Entry is an office, business, service or event. An empty text means "not given".
type Entry struct {
	ID           uuid.UUID
	CategoryID   uuid.UUID
	Name         string
	Description  string
	Phone        string
	Email        string
	Website      string
	Address      string
	Latitude     *float64
	Longitude    *float64
	OpeningHours []openinghours.Slot `gorm:"serializer:json"`
	// OpeningHoursText holds hours that have no slots, such as "by appointment".
	OpeningHoursText string
	ClosedPeriods    []ClosedPeriod `gorm:"serializer:json"`
	Event            Event          `gorm:"embedded;embeddedPrefix:event_"`
	// ExpiresAt is Event.GetExpiry, stored for filtering.
	ExpiresAt *time.Time
	UpdatedAt time.Time
}

// TableName implements gorm's Tabler.
func (Entry) TableName() string {
	return "directory_entries"
}

// ClosedPeriod is a holiday or renovation. From and To are calendar days, both inclusive.
type ClosedPeriod struct {
	From time.Time `json:"from"`
	To   time.Time `json:"to"`
	Note string    `json:"note"`
}

// Event is the time of an event. Start is nil for an entry that is no event.
type Event struct {
	Start *time.Time
	End   *time.Time
	// IsAllDay makes the event cover the calendar days from that of Start to that of End.
	IsAllDay bool
}

// GetExpiry returns when the event is over, or nil for no event. Without an end it lasts to the
// end of its day in zone.
func (e Event) GetExpiry(zone *time.Location) *time.Time {
	switch {
	case e.Start == nil:
		return nil
	case e.End == nil:
		return new(localdate.GetDayEnd(*e.Start, zone))
	case e.IsAllDay:
		return new(localdate.GetDayEnd(*e.End, zone))
	default:
		return e.End
	}
}

// EndsBeforeStart reports whether the event has an end that precedes its start.
func (e Event) EndsBeforeStart() bool {
	return e.End != nil && e.End.Before(*e.Start)
}
