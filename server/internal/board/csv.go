package board

import (
	"bytes"
	"context"
	"encoding/csv"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"belfry/server/internal/i18n"
)

const (
	// byteOrderMark makes Excel read the file as UTF-8.
	byteOrderMark = "\uFEFF"
	csvTimeLayout = "2006-01-02 15:04"
)

var csvColumns = []string{
	"number", "created_at", "category", "status", "text", "author", "hearts",
	"latitude", "longitude", "official_reply", "remark", "link",
}

// formulaStart also matches after a separator, because a spreadsheet that expects another
// separator than the file's splits a cell there.
var formulaStart = regexp.MustCompile(`(^\s*|[,;\t\r\n]"*)([=+\-@])`)

// CSVFormat holds what the text of the export depends on.
type CSVFormat struct {
	Localizer i18n.Localizer
	TimeZone  *time.Location
	PublicURL string
}

// ExportReports returns all reports as CSV, by number, in the dialect that Excel expects in the
// language of format.
func (s *Service) ExportReports(ctx context.Context, format CSVFormat) ([]byte, error) {
	reports, err := scanPosts(selectPosts(s.db.WithContext(ctx), nil).
		Where("posts.report_number IS NOT NULL").Order("posts.report_number"))
	if err != nil {
		return nil, fmt.Errorf("list reports: %w", err)
	}
	records := [][]string{format.buildHeader()}
	for _, report := range reports {
		records = append(records, format.buildRecord(report))
	}
	output := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	if format.usesDecimalComma() {
		writer.Comma = ';'
	}
	if err := writer.WriteAll(records); err != nil {
		return nil, fmt.Errorf("write CSV: %w", err)
	}
	return output.Bytes(), nil
}

func (f CSVFormat) usesDecimalComma() bool {
	return f.Localizer.Language == "de"
}

func (f CSVFormat) buildHeader() []string {
	header := make([]string, len(csvColumns))
	for index, column := range csvColumns {
		header[index] = f.Localizer.Translate("board.csv."+column, nil)
	}
	return header
}

func (f CSVFormat) buildRecord(report Post) []string {
	return []string{
		strconv.Itoa(report.ReportNumber),
		report.CreatedAt.In(f.TimeZone).Format(csvTimeLayout),
		f.Localizer.Translate("board.category."+string(report.Category), nil),
		f.Localizer.Translate("board.status."+string(report.ReportStatus), nil),
		escapeFormulas(&report.Text),
		escapeFormulas(report.AuthorName),
		strconv.Itoa(report.HeartCount),
		f.formatCoordinate(report.Latitude),
		f.formatCoordinate(report.Longitude),
		escapeFormulas(report.GetOfficialReply()),
		f.formatRemark(report),
		f.PublicURL + "/share/posts/" + report.ID.String(),
	}
}

func (f CSVFormat) formatCoordinate(degrees *float64) string {
	if degrees == nil {
		return ""
	}
	text := strconv.FormatFloat(*degrees, 'f', 6, 64)
	if f.usesDecimalComma() {
		return strings.Replace(text, ".", ",", 1)
	}
	return text
}

func (f CSVFormat) formatRemark(report Post) string {
	switch {
	case report.Withdrawn:
		return f.Localizer.Translate("board.withdrawn", nil)
	case report.Visibility == Hidden:
		return f.Localizer.Translate("board.hidden", nil)
	default:
		return ""
	}
}

// escapeFormulas puts an apostrophe before whatever a spreadsheet would evaluate.
func escapeFormulas(text *string) string {
	if text == nil {
		return ""
	}
	return formulaStart.ReplaceAllString(*text, "$1'$2")
}
