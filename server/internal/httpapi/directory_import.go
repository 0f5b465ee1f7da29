package httpapi

import (
	"context"
	"mime/multipart"

	"belfry/server/internal/api"
	"belfry/server/internal/directoryimport"
)

func (h *Handlers) PreviewDirectoryImport(ctx context.Context, request api.PreviewDirectoryImportRequestObject) (api.PreviewDirectoryImportResponseObject, error) {
	importRequest, err := h.readDirectoryImport(ctx, request.Body, request.Params.Encoding)
	if err != nil {
		return nil, err
	}
	report, err := h.DirectoryImport.Preview(ctx, importRequest)
	return api.PreviewDirectoryImport200JSONResponse(toAPIDirectoryReport(report)), err
}

func (h *Handlers) ApplyDirectoryImport(ctx context.Context, request api.ApplyDirectoryImportRequestObject) (api.ApplyDirectoryImportResponseObject, error) {
	importRequest, err := h.readDirectoryImport(ctx, request.Body, request.Params.Encoding)
	if err != nil {
		return nil, err
	}
	report, err := h.DirectoryImport.Apply(ctx, getUser(ctx).ID, importRequest)
	return api.ApplyDirectoryImport200JSONResponse(toAPIDirectoryReport(report)), err
}

func (h *Handlers) readDirectoryImport(ctx context.Context, form *multipart.Reader, encoding *api.Encoding) (directoryimport.Request, error) {
	var options api.DirectoryImportOptions
	file, err := readImportUpload(form, encoding, "DirectoryImportOptions", &options)
	if err != nil {
		return directoryimport.Request{}, err
	}
	fields := map[int]directoryimport.Field{}
	for _, column := range valueOrZero(options.Columns) {
		fields[column.Index] = directoryimport.Field(column.Field)
	}
	return directoryimport.Request{
		File:       file,
		CategoryID: options.CategoryID,
		Fields:     fields,
		MaxLengths: getEntryMaxLengths(),
		Localizer:  h.getLocalizer(ctx),
	}, nil
}

// getEntryMaxLengths holds an imported entry to the limits of one that is typed in.
func getEntryMaxLengths() map[directoryimport.Field]int {
	properties := api.GetSchema("DirectoryEntryInput").Properties
	getMaxLength := func(name string) int { return int(*properties[name].Value.MaxLength) } //nolint:gosec // The contract's limits are small.
	return map[directoryimport.Field]int{
		directoryimport.FieldName:         getMaxLength("name"),
		directoryimport.FieldDescription:  getMaxLength("description"),
		directoryimport.FieldPhone:        getMaxLength("phone"),
		directoryimport.FieldEmail:        getMaxLength("email"),
		directoryimport.FieldWebsite:      getMaxLength("website"),
		directoryimport.FieldAddress:      getMaxLength("address"),
		directoryimport.FieldOpeningHours: getMaxLength("openingHoursText"),
	}
}

func toAPIDirectoryReport(report directoryimport.Report) api.DirectoryImportReport {
	columns := make([]api.ImportColumn, len(report.Columns))
	for index, column := range report.Columns {
		columns[index] = api.ImportColumn{Index: index, Header: column.Header, Sample: column.Sample, Field: api.EntryField(column.Field)}
	}
	return api.DirectoryImportReport{Columns: columns, Counts: toAPIImportCounts(report.Rows), Rows: mapSlice(report.Rows, toAPIImportRow)}
}
