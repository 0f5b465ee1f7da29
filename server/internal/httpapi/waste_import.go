package httpapi

import (
	"context"
	"mime/multipart"

	"belfry/server/internal/api"
	"belfry/server/internal/waste"
)

func (h *Handlers) PreviewWasteImport(ctx context.Context, request api.PreviewWasteImportRequestObject) (api.PreviewWasteImportResponseObject, error) {
	importRequest, err := h.readWasteImport(ctx, request.Body, request.Params.Encoding)
	if err != nil {
		return nil, err
	}
	report, err := h.Waste.PreviewImport(ctx, importRequest)
	return api.PreviewWasteImport200JSONResponse(toAPIWasteReport(report)), err
}

func (h *Handlers) ApplyWasteImport(ctx context.Context, request api.ApplyWasteImportRequestObject) (api.ApplyWasteImportResponseObject, error) {
	importRequest, err := h.readWasteImport(ctx, request.Body, request.Params.Encoding)
	if err != nil {
		return nil, err
	}
	report, err := h.Waste.ApplyImport(ctx, getUser(ctx).ID, importRequest)
	return api.ApplyWasteImport200JSONResponse(toAPIWasteReport(report)), err
}

func (h *Handlers) readWasteImport(ctx context.Context, form *multipart.Reader, encoding *api.Encoding) (waste.ImportRequest, error) {
	var options api.WasteImportOptions
	file, err := readImportUpload(form, encoding, "WasteImportOptions", &options)
	if err != nil {
		return waste.ImportRequest{}, err
	}
	mappings := map[string][]waste.Type{}
	for _, mapping := range valueOrZero(options.Mappings) {
		mappings[mapping.Text] = mapSlice(mapping.Types, func(wasteType api.WasteType) waste.Type { return waste.Type(wasteType) })
	}
	return waste.ImportRequest{File: file, VillageIDs: options.VillageIds, Mappings: mappings, Localizer: h.getLocalizer(ctx)}, nil
}

func toAPIWasteReport(report waste.ImportReport) api.WasteImportReport {
	return api.WasteImportReport{
		Summaries: mapSlice(report.Summaries, toAPIWasteSummary),
		Counts:    toAPIImportCounts(report.Rows),
		Rows:      mapSlice(report.Rows, toAPIImportRow),
	}
}

func toAPIWasteSummary(summary waste.Summary) api.WasteSummary {
	return api.WasteSummary{
		Text:  summary.Text,
		Dates: mapSlice(summary.Dates, toAPIDate),
		Types: mapSlice(summary.Types, func(wasteType waste.Type) api.WasteType { return api.WasteType(wasteType) }),
	}
}
