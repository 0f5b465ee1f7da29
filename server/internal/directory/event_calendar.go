package directory

import (
	"context"

	"github.com/google/uuid"

	"belfry/server/internal/apperror"
	"belfry/server/internal/icalendar"
)

// WriteEventCalendar returns an event as an iCalendar file.
func (s *Service) WriteEventCalendar(ctx context.Context, id uuid.UUID) ([]byte, error) {
	entry, err := s.GetEntry(ctx, id)
	if err != nil {
		return nil, err
	}
	if entry.Event.Start == nil {
		return nil, apperror.ErrNotFound
	}
	feedEvent := icalendar.FeedEvent{
		UID:         entry.ID.String(),
		Summary:     entry.Name,
		Description: entry.Description,
		Location:    entry.Address,
		URL:         entry.Website,
		ModifiedAt:  entry.UpdatedAt,
		Start:       entry.Event.Start.In(s.zone),
		IsAllDay:    entry.Event.IsAllDay,
	}
	if entry.Event.IsAllDay || entry.Event.End != nil {
		feedEvent.End = entry.ExpiresAt.In(s.zone)
	}
	return icalendar.WriteEvent(feedEvent), nil
}
