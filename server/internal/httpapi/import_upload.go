package httpapi

import (
	"cmp"
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"

	"belfry/server/internal/api"
	"belfry/server/internal/apperror"
	"belfry/server/internal/importfile"
)

const (
	bytesPerMegabyte  = 1 << 20
	maxFileNameLength = 120
)

// readImportUpload reads the part "file", and the JSON part "options" into options once it has
// passed the contract's schema of that name.
func readImportUpload(form *multipart.Reader, encoding *api.Encoding, schemaName string, options any) (importfile.File, error) {
	var file *importfile.File
	for {
		part, err := form.NextPart()
		// A truncated form yields a wrapped io.EOF; only the plain one marks a complete form.
		if err == io.EOF { //nolint:errorlint // See above.
			break
		}
		if err != nil {
			return importfile.File{}, classifyFormError(err)
		}
		content, err := readImportPart(part)
		if err != nil {
			return importfile.File{}, err
		}
		switch part.FormName() {
		case "file":
			file = &importfile.File{Name: getFileName(part), Content: content, Encoding: importfile.Encoding(valueOrZero(encoding))}
		case "options":
			if err := decodeImportOptions(content, schemaName, options); err != nil {
				return importfile.File{}, err
			}
		}
	}
	if file == nil {
		return importfile.File{}, apperror.InvalidField("file", "required", nil)
	}
	return *file, nil
}

func readImportPart(part *multipart.Part) ([]byte, error) {
	maxBytes := api.GetMediaLimits().ImportBytes
	content, err := io.ReadAll(io.LimitReader(part, int64(maxBytes)+1))
	if err != nil {
		return nil, classifyFormError(err)
	}
	if len(content) > maxBytes {
		return nil, importfile.ErrTooLarge.WithArguments(apperror.Arguments{"Limit": maxBytes / bytesPerMegabyte})
	}
	return content, nil
}

func decodeImportOptions(content []byte, schemaName string, options any) error {
	validated, err := validateJSON(content, api.GetSchema(schemaName))
	if err != nil {
		return err
	}
	if err := json.Unmarshal(validated, options); err != nil {
		return apperror.InvalidField("options", "invalid", nil).WithCause(err)
	}
	return nil
}

// classifyFormError keeps the transfer's own errors, and blames the client for any other.
func classifyFormError(err error) error {
	if _, isClientError := errors.AsType[*apperror.Error](err); isClientError {
		return err
	}
	return apperror.InvalidField("file", "invalid", nil).WithCause(err)
}

// getFileName returns a name that the audit log can store.
func getFileName(part *multipart.Part) string {
	name := part.FileName()
	if !isStorableText(name) || len(name) > maxFileNameLength {
		name = ""
	}
	return cmp.Or(name, part.FormName())
}

func toAPIImportRow(row importfile.Row) api.ImportRow {
	return api.ImportRow{
		Row:                  nilIfZero(row.Number),
		Label:                row.Label,
		Outcome:              api.ImportOutcome(row.Outcome),
		Notes:                append([]string{}, row.Notes...),
		OverwritesManualEdit: row.OverwritesManualEdit,
	}
}

func toAPIImportCounts(rows []importfile.Row) api.ImportCounts {
	counts := importfile.CountOutcomes(rows)
	return api.ImportCounts{
		Added:     counts[importfile.Added],
		Changed:   counts[importfile.Changed],
		Unchanged: counts[importfile.Unchanged],
		Skipped:   counts[importfile.Skipped],
	}
}
