package httpapi

import (
	"context"

	"belfry/server/internal/api"
	"belfry/server/internal/board"
)

func (h *Handlers) GetManageSummary(ctx context.Context, _ api.GetManageSummaryRequestObject) (api.GetManageSummaryResponseObject, error) {
	boardSummary, err := h.Board.Summarize(ctx)
	if err != nil {
		return nil, err
	}
	draftCount, scheduledCount, err := h.News.CountUnpublished(ctx)
	if err != nil {
		return nil, err
	}
	entryCount, err := h.Directory.CountEntries(ctx)
	if err != nil {
		return nil, err
	}
	calendarEnd, err := h.Waste.FindCalendarEnd(ctx)
	if err != nil {
		return nil, err
	}

	summary := api.GetManageSummary200JSONResponse{
		ReportCounts: api.ReportCounts{
			Received:   boardSummary.ReportCounts[board.StatusReceived],
			InProgress: boardSummary.ReportCounts[board.StatusInProgress],
			Done:       boardSummary.ReportCounts[board.StatusDone],
			Rejected:   boardSummary.ReportCounts[board.StatusRejected],
		},
		OldestReceivedAt: boardSummary.OldestReceivedAt,
		FlaggedPostCount: boardSummary.FlaggedPostCount,
		DraftCount:       draftCount,
		ScheduledCount:   scheduledCount,
		EntryCount:       entryCount,
	}
	if calendarEnd != nil {
		summary.WasteCalendarEndsOn = new(toAPIDate(*calendarEnd))
	}
	return summary, nil
}
