package waste

import (
	"context"

	"belfry/server/internal/apperror"
	"belfry/server/internal/i18n"
	"belfry/server/internal/icalendar"
)

// WriteFeed returns a village's iCalendar feed, which reaches back one month.
func (s *Service) WriteFeed(ctx context.Context, villageID string, localizer i18n.Localizer) ([]byte, error) {
	village, found := s.municipality.FindVillage(villageID)
	if !found {
		return nil, apperror.ErrNotFound
	}
	collections, err := s.listFrom(ctx, []string{villageID}, s.getToday().AddDate(0, -1, 0))
	if err != nil {
		return nil, err
	}
	events := make([]icalendar.FeedEvent, len(collections))
	for index, collection := range collections {
		events[index] = icalendar.FeedEvent{
			UID:        collection.ID.String(),
			Summary:    localizer.Translate(collection.Type.getMessageID(), nil),
			Location:   village.Name,
			ModifiedAt: collection.UpdatedAt,
			Start:      collection.Date,
			End:        collection.Date.AddDate(0, 0, 1),
			IsAllDay:   true,
		}
	}
	return icalendar.WriteFeed(localizer.Translate("waste.feed_name", apperror.Arguments{"Village": village.Name}), events), nil
}
