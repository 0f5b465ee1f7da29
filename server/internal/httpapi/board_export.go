package httpapi

import (
	"context"

	"github.com/google/uuid"

	"belfry/server/internal/api"
	"belfry/server/internal/board"
)

// BoardExporter implements account.Exporter. It exports posts in the form that the API serves.
type BoardExporter struct {
	Handlers *Handlers
}

type exportedReportUpdate struct {
	PostID uuid.UUID `json:"postId"`
	api.ReportHistoryEntry
}

// ExportUserData returns the board's sections of the account export.
func (e BoardExporter) ExportUserData(ctx context.Context, userID uuid.UUID) (map[string]any, error) {
	data, err := e.Handlers.Board.GetUserData(ctx, userID)
	if err != nil {
		return nil, err
	}
	return map[string]any{
		"posts":      mapSlice(data.Posts, e.Handlers.toPost),
		"hearts":     data.Hearts,
		"flags":      data.Flags,
		"mutedUsers": mapSlice(data.MutedUsers, toMutedUser),
		"reportUpdates": mapSlice(data.ReportUpdates, func(update board.ReportUpdate) exportedReportUpdate {
			return exportedReportUpdate{PostID: update.PostID, ReportHistoryEntry: toReportHistoryEntry(update)}
		}),
	}, nil
}
