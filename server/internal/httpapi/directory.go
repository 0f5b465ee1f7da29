package httpapi

import (
	"context"
	"time"

	openapitypes "github.com/oapi-codegen/runtime/types"

	"belfry/server/internal/api"
	"belfry/server/internal/directory"
	"belfry/server/internal/openinghours"
)

func (h *Handlers) ListEntries(ctx context.Context, request api.ListEntriesRequestObject) (api.ListEntriesResponseObject, error) {
	filter := directory.EntryFilter{CategoryID: request.Params.CategoryID, IncludesPast: valueOrZero(request.Params.IncludePast)}
	return getCachedResponse(ctx, h.DirectoryCache, h.Directory, func(ctx context.Context) (any, error) {
		entries, err := h.Directory.ListEntries(ctx, filter)
		return api.DirectoryEntryList{Items: mapSlice(entries, toAPIEntry)}, err
	})
}

func (h *Handlers) GetEntry(ctx context.Context, request api.GetEntryRequestObject) (api.GetEntryResponseObject, error) {
	entry, err := h.Directory.GetEntry(ctx, request.ID)
	return api.GetEntry200JSONResponse(toAPIEntry(entry)), err
}

func (h *Handlers) CreateEntry(ctx context.Context, request api.CreateEntryRequestObject) (api.CreateEntryResponseObject, error) {
	entry, err := h.Directory.CreateEntry(ctx, getIdempotencyKey(ctx), fromAPIEntry(request.Body))
	return api.CreateEntry201JSONResponse(toAPIEntry(entry)), err
}

func (h *Handlers) UpdateEntry(ctx context.Context, request api.UpdateEntryRequestObject) (api.UpdateEntryResponseObject, error) {
	entry, err := h.Directory.UpdateEntry(ctx, request.ID, fromAPIEntry(request.Body))
	return api.UpdateEntry200JSONResponse(toAPIEntry(entry)), err
}

func (h *Handlers) DeleteEntry(ctx context.Context, request api.DeleteEntryRequestObject) (api.DeleteEntryResponseObject, error) {
	return api.DeleteEntry204Response{}, h.Directory.DeleteEntry(ctx, getUser(ctx).ID, request.ID)
}

func fromAPIEntry(input *api.DirectoryEntryInput) directory.Entry {
	entry := directory.Entry{
		CategoryID:       input.CategoryID,
		Name:             input.Name,
		Description:      valueOrZero(input.Description),
		Phone:            valueOrZero(input.Phone),
		Email:            valueOrZero(input.Email),
		Website:          valueOrZero(input.Website),
		Address:          valueOrZero(input.Address),
		OpeningHoursText: valueOrZero(input.OpeningHoursText),
		OpeningHours: mapSlice(valueOrZero(input.OpeningHours), func(slot api.OpeningSlot) openinghours.Slot {
			return openinghours.Slot{Weekday: time.Weekday(slot.Weekday), Open: slot.Open, Close: slot.Close}
		}),
		ClosedPeriods: mapSlice(valueOrZero(input.ClosedPeriods), func(period api.ClosedPeriod) directory.ClosedPeriod {
			return directory.ClosedPeriod{From: period.From.Time, To: period.To.Time, Note: period.Note}
		}),
	}
	if location := input.Location; location != nil {
		entry.Latitude, entry.Longitude = &location.Lat, &location.Lng
	}
	if event := input.Event; event != nil {
		entry.Event = directory.Event{Start: &event.Start, End: event.End, IsAllDay: valueOrZero(event.AllDay)}
	}
	return entry
}

func toAPIEntry(entry directory.Entry) api.DirectoryEntry {
	result := api.DirectoryEntry{
		ID:               entry.ID,
		CategoryID:       entry.CategoryID,
		Name:             entry.Name,
		Description:      entry.Description,
		Phone:            nilIfZero(entry.Phone),
		Email:            nilIfZero(entry.Email),
		Website:          nilIfZero(entry.Website),
		Address:          nilIfZero(entry.Address),
		OpeningHoursText: nilIfZero(entry.OpeningHoursText),
		OpeningHours: mapSlice(entry.OpeningHours, func(slot openinghours.Slot) api.OpeningSlot {
			return api.OpeningSlot{Weekday: int(slot.Weekday), Open: slot.Open, Close: slot.Close}
		}),
		ClosedPeriods: mapSlice(entry.ClosedPeriods, func(period directory.ClosedPeriod) api.ClosedPeriod {
			return api.ClosedPeriod{From: toAPIDate(period.From), To: toAPIDate(period.To), Note: period.Note}
		}),
		UpdatedAt: entry.UpdatedAt,
	}
	if entry.Latitude != nil {
		result.Location = &api.Location{Lat: *entry.Latitude, Lng: *entry.Longitude}
	}
	if event := entry.Event; event.Start != nil {
		result.Event = &api.EventTime{Start: *event.Start, End: event.End, AllDay: nilIfZero(event.IsAllDay)}
	}
	return result
}

func toAPIDate(date time.Time) openapitypes.Date {
	return openapitypes.Date{Time: date}
}
