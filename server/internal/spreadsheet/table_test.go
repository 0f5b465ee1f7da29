package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"belfry/server/internal/apperror"
	"belfry/server/internal/importfile"
	"belfry/server/internal/spreadsheet"
)

func readTable(content string) (spreadsheet.Table, error) {
	return spreadsheet.ReadTable(importfile.File{Content: []byte(content)}, func(text string) bool {
		return text == "Name" || text == "Phone"
	})
}

func readFirstRow(t *testing.T, content string) spreadsheet.Row {
	t.Helper()
	table, err := readTable(content)
	require.NoError(t, err)
	return table.Rows[0]
}

func buildWorkbook(t testing.TB, fill func(file *excelize.File)) string {
	t.Helper()
	file := excelize.NewFile()
	require.NoError(t, file.SetSheetRow("Sheet1", "A1", &[]any{"Name"}))
	fill(file)
	content, err := file.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}

func buildWorkbookWithValue(t testing.TB, value any, numberFormat int) string {
	t.Helper()
	return buildWorkbook(t, func(file *excelize.File) {
		style, err := file.NewStyle(&excelize.Style{NumFmt: numberFormat})
		require.NoError(t, err)
		require.NoError(t, file.SetCellValue("Sheet1", "A2", value))
		require.NoError(t, file.SetCellStyle("Sheet1", "A2", "A2", style))
	})
}

func TestReadTable_ReadsCSVAsSpreadsheetsSaveIt(t *testing.T) {
	cases := map[string]string{
		"commas":               "Name,Phone\n\"Sun, Ltd\",123\n",
		"semicolons":           "Name;Phone\r\nSun, Ltd;123\r\n",
		"tabs":                 "Name\tPhone\nSun, Ltd\t123",
		"carriage returns":     "Name;Phone\rSun, Ltd;123\r",
		"all quoted":           "\"Name\";\"Phone\"\n\"Sun, Ltd\";\"123\"\n",
		"padded cells":         "Name , Phone\n \"Sun, Ltd\", 123 \n",
		"separator line":       "sep=;\nName;Phone\nSun, Ltd;123\n",
		"title and empty rows": "Shops, 2027;\n;\n\nName;Phone\n;\nSun, Ltd;123\n",
		"control characters":   "Name;Phone\nSun,\x1a Ltd;123\n",
		"single column":        "Name\nSun, Ltd\n",
		"unknown headers":      "Shops;;\nWho;What;Where\nSun, Ltd;bread, rolls, cake;here\n",
	}
	for name, content := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, "Sun, Ltd", readFirstRow(t, content).GetCell(0).Text)
		})
	}
}

func TestReadTable_NumbersRowsAsASpreadsheetShowsThem(t *testing.T) {
	actual, err := readTable("Name\n\"two\nlines\"\n\nSun\n")

	require.NoError(t, err)
	assert.Equal(t, []int{2, 4}, []int{actual.Rows[0].Number, actual.Rows[1].Number})
}

func TestReadTable_KeepsTheUnroundedNumber(t *testing.T) {
	const twoDecimals = 2

	actual := readFirstRow(t, buildWorkbookWithValue(t, 49.61865, twoDecimals)).GetCell(0)

	assert.Equal(t, "49.61865", actual.Number)
}

func TestReadTable_ReadsADateCellWhateverItsFormat(t *testing.T) {
	const dayAndMonth = 16
	expected := time.Date(2027, 2, 1, 18, 30, 0, 0, time.UTC)

	actual, _ := readFirstRow(t, buildWorkbookWithValue(t, expected, dayAndMonth)).GetCell(0).GetTime()

	assert.Equal(t, expected, actual)
}

func TestReadTable_ChoosesTheWorksheetWithTheMostKnownHeaders(t *testing.T) {
	content := buildWorkbook(t, func(file *excelize.File) {
		_, err := file.NewSheet("Shops")
		require.NoError(t, err)
		require.NoError(t, file.SetSheetRow("Shops", "A3", &[]any{"Name", "Phone"}))
		require.NoError(t, file.SetSheetRow("Shops", "A5", &[]any{"Sun"}))
	})

	assert.Equal(t, spreadsheet.Row{Number: 5, Cells: []spreadsheet.Cell{{Text: "Sun"}}}, readFirstRow(t, content))
}

func TestReadTable_RefusesAnArchiveThatUnzipsBeyondTheLimit(t *testing.T) {
	valid := buildWorkbookWithValue(t, "Sun", 0)
	source, err := zip.NewReader(strings.NewReader(valid), int64(len(valid)))
	require.NoError(t, err)
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	require.NoError(t, archive.AddFS(source))
	padding, err := archive.Create("padding")
	require.NoError(t, err)
	_, err = padding.Write(make([]byte, 65<<20))
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	_, err = readTable(content.String())

	assert.ErrorIs(t, err, spreadsheet.ErrUnreadable)
}

func TestReadTable_RefusesUnusableFiles(t *testing.T) {
	cases := map[string]struct {
		content  string
		expected error
	}{
		"empty file":       {"", spreadsheet.ErrEmpty},
		"header only":      {"Name;Phone\n", spreadsheet.ErrEmpty},
		"unclosed quote":   {"Name;Phone\n\"Sun;1\nMoon;2\n", spreadsheet.ErrInvalidCSV},
		"damaged workbook": {"PK\x03\x04damaged", spreadsheet.ErrUnreadable},
		"too many rows":    {"Name\n" + strings.Repeat("Sun\n", importfile.MaxItems+1), spreadsheet.ErrTooManyRows},
		"too many columns": {"Name;Phone\n" + strings.Repeat("x;", 201), spreadsheet.ErrTooManyColumns},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := readTable(testCase.content)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func FuzzReadTable(f *testing.F) {
	f.Add("Shops\n\nName;Phone\n\"Sun; \"\"Ltd\"\"\";123\n")
	f.Add(buildWorkbookWithValue(f, 49.61865, 2))
	f.Fuzz(func(t *testing.T, content string) {
		table, err := readTable(content)

		assert.LessOrEqual(t, len(table.Rows), importfile.MaxItems)
		if err != nil {
			assert.ErrorAs(t, err, new(*apperror.Error))
		}
	})
}
