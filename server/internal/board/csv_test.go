package board_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

// The contract validator's own CSV decoder accepts only commas as separators.
func init() {
	openapi3filter.RegisterBodyDecoder("text/csv", openapi3filter.PlainBodyDecoder)
}

func (f fixture) exportReports(language string, separator rune) [][]string {
	f.t.Helper()
	body := f.editor.WithHeader("Accept-Language", language).Get("/manage/reports/export").RequireStatus(http.StatusOK).Body
	content, hasByteOrderMark := bytes.CutPrefix(body, []byte("\uFEFF"))
	require.True(f.t, hasByteOrderMark, "Excel needs the byte order mark to read UTF-8")
	reader := csv.NewReader(bytes.NewReader(content))
	reader.Comma = separator
	records, err := reader.ReadAll()
	require.NoError(f.t, err)
	return records
}

func (f fixture) createLocatedReport() api.Post {
	input := f.author.BuildPostInput(defect, "Große \"Delle\",\nam Bach")
	input.Location = &api.Location{Lat: 50.5, Lng: -1.25}
	return testutil.Decode[api.Post](f.author.Post("/posts", input))
}

func TestExportReports_WritesOneRowForEachReport(t *testing.T) {
	f := newFixture(t)
	report := f.setStatus(f.createLocatedReport(), inProgress, "Ordered.")
	f.author.CreatePost(jobs, "Not a report")

	actual := f.exportReports("en", ',')

	require.Equal(t, [][]string{
		{"No.", "Received on", "Topic", "Status", "Text", "Author", "Hearts", "Latitude", "Longitude", "Official reply", "Remark", "Link"},
		{
			"1", "2027-03-10 12:00", "Defect/Damage", "In progress", report.Text, "Jonas B.", "0", "50.500000", "-1.250000",
			"Ordered.", "", f.Config.PublicURL + "/share" + testutil.BuildPostPath(report),
		},
	}, actual)
}

func TestExportReports_UsesSemicolonsAndDecimalCommasInGerman(t *testing.T) {
	f := newFixture(t)
	f.createLocatedReport()

	actual := f.exportReports("de", ';')

	require.Subset(t, actual[1], []string{"Eingegangen", "50,500000", "-1,250000"})
}

func TestExportReports_MarksWithdrawnAndHiddenReports(t *testing.T) {
	f := newFixture(t)
	f.createWithdrawnReport()
	f.hidePost(f.author.CreatePost(idea, "Bench"))

	actual := f.exportReports("en", ',')

	require.Contains(t, actual[1], "Withdrawn by author")
	require.Contains(t, actual[2], "Hidden")
}

func TestExportReports_EscapesFormulasInEveryFreeTextColumn(t *testing.T) {
	f := newFixture(t)
	author := f.SignIn(account.RoleResident, testutil.Named("@SUM(A1)"))
	f.setStatus(author.CreatePost(defect, "=1+1;=2+2"), inProgress, "+49 30 1234")
	f.setStatus(f.author.CreatePost(defect, "-3+4"), inProgress, "A-road, 5+5 m")

	actual := f.exportReports("en", ',')

	require.Subset(t, actual[1], []string{"'@SUM(A1)", "'=1+1;'=2+2", "'+49 30 1234"})
	require.Subset(t, actual[2], []string{"'-3+4", "A-road, 5+5 m"})
}
