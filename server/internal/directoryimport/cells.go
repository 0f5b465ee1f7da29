package directoryimport

import (
	"cmp"
	"strings"
	"time"

	"belfry/server/internal/spreadsheet"
)

// separators joins the columns that share a field. Of any other field the first value counts.
var separators = map[Field]string{
	FieldDescription:  "\n",
	FieldAddress:      " ",
	FieldOpeningHours: "\n",
	FieldEventStart:   " ",
	FieldEventEnd:     " ",
}

func isJoined(field Field) bool {
	return separators[field] != ""
}

// readTexts returns the non-empty text of each field in row.
func readTexts(row spreadsheet.Row, columns []Column) map[Field]string {
	texts := map[Field]string{}
	for index, column := range columns {
		text := getCellText(row.GetCell(index), column.Field)
		switch {
		case isPlaceholder(text):
		case texts[column.Field] == "":
			texts[column.Field] = text
		case isJoined(column.Field):
			texts[column.Field] += separators[column.Field] + text
		}
	}
	return texts
}

// getCellText bypasses the display format where it would round a coordinate or obscure a date.
func getCellText(cell spreadsheet.Cell, field Field) string {
	switch field {
	case FieldLatitude, FieldLongitude:
		return cmp.Or(cell.Number, cell.Text)
	case FieldEventStart, FieldEventEnd:
		if value, isDate := cell.GetTime(); isDate {
			return formatCellTime(value.Round(time.Minute))
		}
		return cell.Text
	default:
		return cell.Text
	}
}

func formatCellTime(value time.Time) string {
	// A spreadsheet stores a time of day as a time on day 0, in 1899 or 1904.
	const lastEpochYear = 1904
	switch {
	case value.Year() <= lastEpochYear:
		return value.Format("15:04")
	case value.Hour() == 0 && value.Minute() == 0:
		return value.Format(time.DateOnly)
	default:
		return value.Format("2006-01-02 15:04")
	}
}

func isPlaceholder(text string) bool {
	switch strings.ToLower(text) {
	case "", "-", "–", "—", "n/a", "#n/a", "#nv", "k.a.", "k. a.", "null":
		return true
	default:
		return false
	}
}
