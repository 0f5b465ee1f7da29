package spreadsheet

import (
	"bytes"
	"errors"
	"fmt"
	"strconv"

	"github.com/xuri/excelize/v2"

	"belfry/server/internal/importfile"
)

// maxUnzippedBytes is far above what 10,000 rows need; excelize's own default is 16 GB.
const maxUnzippedBytes = 64 << 20

type workbook struct {
	file          *excelize.File
	usesEpoch1904 bool
}

// readWorkbook returns the rows of the first visible worksheet with the most known headers.
func readWorkbook(file importfile.File, isKnownHeader HeaderMatcher) (rows []Row, err error) {
	// excelize indexes shared strings and styles by values from the file.
	defer func() {
		if cause := recover(); cause != nil {
			rows, err = nil, ErrUnreadable.WithCause(fmt.Errorf("read workbook: %v", cause))
		}
	}()
	book, err := openWorkbook(file.Content)
	if err != nil {
		return nil, ErrUnreadable.WithCause(err)
	}
	defer func() { err = errors.Join(err, book.file.Close()) }()
	bestSheet, bestCount := "", -1
	for _, sheet := range book.file.GetSheetList() {
		isVisible, _ := book.file.GetSheetVisible(sheet)
		firstRows, _ := book.readSheet(sheet, headerSearchDepth)
		if count := findHeader(firstRows, isKnownHeader).knownHeaderCount; isVisible && len(firstRows) > 0 && count > bestCount {
			bestSheet, bestCount = sheet, count
		}
	}
	if bestSheet == "" {
		return nil, ErrEmpty
	}
	return book.readSheet(bestSheet, maxRowsRead)
}

func openWorkbook(content []byte) (workbook, error) {
	file, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes})
	if err != nil {
		return workbook{}, err
	}
	properties, err := file.GetWorkbookProps()
	if err == nil && file.SheetCount == 0 {
		err = errors.New("the archive holds no worksheet")
	}
	return workbook{file: file, usesEpoch1904: properties.Date1904 != nil && *properties.Date1904}, err
}

// readSheet returns up to limit rows. It streams the sheet twice in step, because an iterator
// yields either the shown or the stored values.
func (book workbook) readSheet(sheet string, limit int) ([]Row, error) {
	shownRows, shownErr := book.file.Rows(sheet)
	storedRows, storedErr := book.file.Rows(sheet)
	if err := errors.Join(shownErr, storedErr); err != nil {
		return nil, ErrUnreadable.WithCause(err)
	}
	var rows []Row
	for number := 1; len(rows) < limit && shownRows.Next() && storedRows.Next(); number++ {
		shown, shownErr := shownRows.Columns()
		stored, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
		err := errors.Join(shownErr, storedErr)
		if err != nil {
			return nil, ErrUnreadable.WithCause(err)
		}
		if rows, err = appendRow(rows, number, book.buildCells(shown, stored)); err != nil {
			return rows, err
		}
	}
	if err := errors.Join(shownRows.Close(), storedRows.Close()); err != nil {
		return nil, ErrUnreadable.WithCause(err)
	}
	return rows, nil
}

func (book workbook) buildCells(shown, stored []string) []Cell {
	cells := make([]Cell, len(shown))
	for index, text := range shown {
		cells[index] = Cell{Text: normalizeText(text), usesEpoch1904: book.usesEpoch1904}
		if index >= len(stored) || stored[index] == text {
			continue
		}
		if _, err := strconv.ParseFloat(stored[index], 64); err == nil {
			cells[index].Number = stored[index]
		}
	}
	return cells
}
