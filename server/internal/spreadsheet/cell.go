package spreadsheet

import (
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode"

	"github.com/xuri/excelize/v2"
	"golang.org/x/text/unicode/norm"
)

// A date whose cell has lost its format shows as a day count; these are the years 2009 to 2064.
var dateSerialPattern = regexp.MustCompile(`^[45]\d{4}(?:\.\d+)?$`)

// Cell is one value of a table.
type Cell struct {
	// Text is what a spreadsheet program shows, trimmed.
	Text string
	// Number is the unrounded value of an .xlsx number that Text shows with a format, or "".
	Number string

	usesEpoch1904 bool
}

// GetTime reads a numeric cell as a date and time of day. The zone UTC stands for "no zone".
func (cell Cell) GetTime() (time.Time, bool) {
	serialText := cell.Number
	if serialText == "" {
		serialText = dateSerialPattern.FindString(cell.Text)
	}
	serial, err := strconv.ParseFloat(serialText, 64)
	if err != nil {
		return time.Time{}, false
	}
	value, err := excelize.ExcelDateToTime(serial, cell.usesEpoch1904)
	return value, err == nil
}

func isFilled(cell Cell) bool {
	return cell.Text != ""
}

// normalizeText drops control characters, and composes accents so that a name saved on macOS equals
// the same name from Windows.
func normalizeText(text string) string {
	printable := strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && !unicode.IsSpace(character) {
			return -1
		}
		return character
	}, text)
	return norm.NFC.String(strings.TrimSpace(printable))
}
