// Package spreadsheet reads a CSV or .xlsx file into a table.
package spreadsheet

import (
	"bytes"
	"slices"

	"belfry/server/internal/apperror"
	"belfry/server/internal/importfile"
)

const (
	maxColumns = 200
	// headerSearchDepth is the number of non-empty rows among which the header must be.
	headerSearchDepth = 20
	// maxRowsRead is enough to tell that a file exceeds the limit wherever its header is.
	maxRowsRead = importfile.MaxItems + headerSearchDepth + 1
)

// Errors of ReadTable.
var (
	ErrUnreadable  = apperror.New(apperror.Invalid, "spreadsheet_unreadable")
	ErrInvalidCSV  = apperror.New(apperror.Invalid, "spreadsheet_invalid_csv")
	ErrEmpty       = apperror.New(apperror.Invalid, "spreadsheet_empty")
	ErrTooManyRows = apperror.New(apperror.Invalid, "too_many_rows").
			WithArguments(apperror.Arguments{"Limit": importfile.MaxItems})
	ErrTooManyColumns = apperror.New(apperror.Invalid, "too_many_columns").
				WithArguments(apperror.Arguments{"Limit": maxColumns})
)

// Row is a row with at least one non-empty cell.
type Row struct {
	// Number is the row number that a spreadsheet program shows.
	Number int
	Cells  []Cell
}

// Table holds the header and the rows below it.
type Table struct {
	Header Row
	Rows   []Row
}

// HeaderMatcher reports whether text is a column header that the caller knows.
type HeaderMatcher func(text string) bool

// ReadTable reads file as .xlsx if it is a ZIP archive, and otherwise as CSV. isKnownHeader tells
// the header row from title rows, and picks the CSV delimiter and the worksheet.
func ReadTable(file importfile.File, isKnownHeader HeaderMatcher) (Table, error) {
	readRows := readCSV
	if bytes.HasPrefix(file.Content, []byte("PK\x03\x04")) {
		readRows = readWorkbook
	}
	rows, err := readRows(file, isKnownHeader)
	if err != nil {
		return Table{}, err
	}
	headerIndex := findHeader(rows, isKnownHeader).index
	if len(rows) <= headerIndex+1 {
		return Table{}, ErrEmpty
	}
	table := Table{Header: rows[headerIndex], Rows: rows[headerIndex+1:]}
	if len(table.Rows) > importfile.MaxItems {
		return Table{}, ErrTooManyRows
	}
	return table, nil
}

// GetCell returns an empty cell when the row ends before index.
func (row Row) GetCell(index int) Cell {
	if index >= len(row.Cells) {
		return Cell{}
	}
	return row.Cells[index]
}

// appendRow appends cells to rows unless all of them are empty.
func appendRow(rows []Row, number int, cells []Cell) ([]Row, error) {
	if !slices.ContainsFunc(cells, isFilled) {
		return rows, nil
	}
	if len(cells) > maxColumns {
		if slices.ContainsFunc(cells[maxColumns:], isFilled) {
			return rows, ErrTooManyColumns
		}
		cells = slices.Clone(cells[:maxColumns])
	}
	return append(rows, Row{Number: number, Cells: cells}), nil
}
