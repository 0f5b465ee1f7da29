package httpapi

import (
	"bytes"
	"cmp"
	"context"

	"belfry/server/internal/api"
	"belfry/server/internal/board"
)

func (h *Handlers) ListOpenReports(ctx context.Context, _ api.ListOpenReportsRequestObject) (api.ListOpenReportsResponseObject, error) {
	reports, err := h.Board.ListOpenReports(ctx, findUser(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListOpenReports200JSONResponse{Items: mapSlice(reports, h.toPost)}, nil
}

func (h *Handlers) ListManagedReports(ctx context.Context, request api.ListManagedReportsRequestObject) (api.ListManagedReportsResponseObject, error) {
	order := cmp.Or(board.Order(valueOrZero(request.Params.Order)), board.OrderOldest)
	page, err := h.Board.ListReportQueue(ctx, getUser(ctx), board.Status(request.Params.Status), order, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return api.ListManagedReports200JSONResponse(h.toPostPage(page)), nil
}

func (h *Handlers) SetReportStatus(ctx context.Context, request api.SetReportStatusRequestObject) (api.SetReportStatusResponseObject, error) {
	change := board.StatusChange{Status: board.Status(request.Body.Status), OfficialReply: valueOrZero(request.Body.OfficialReply)}
	post, err := h.Board.SetStatus(ctx, getUser(ctx), request.ID, change, getIdempotencyKey(ctx))
	if err != nil {
		return nil, err
	}
	return api.SetReportStatus200JSONResponse(h.toPost(post)), nil
}

func (h *Handlers) ExportReports(ctx context.Context, _ api.ExportReportsRequestObject) (api.ExportReportsResponseObject, error) {
	content, err := h.Board.ExportReports(ctx, board.CSVFormat{
		Localizer: h.getLocalizer(ctx),
		TimeZone:  h.Municipality.Location,
		PublicURL: h.Config.PublicURL,
	})
	if err != nil {
		return nil, err
	}
	return api.ExportReports200TextCsvResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}
