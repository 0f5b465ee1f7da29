package directoryimport_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func TestApply_ReadsGermanColumns(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	actual := importEntry(maintainer, "Firma;Rubrik;Straße;Hausnr.;PLZ;Ort;Tel.;E-Mail;Homepage;Koordinaten;Öffnungszeiten\n"+
		"Bäckerei;Gastronomie;Schulweg;4;01234;Au;Tel. 0555/0142;a@example.org;www.example.org;49,62 10,42;Sa 7-12 Uhr\n")

	assert.Equal(t, api.DirectoryEntry{
		ID:            actual.ID,
		CategoryID:    maintainer.GetCategory("gastronomy").ID,
		Name:          "Bäckerei",
		Address:       new("Schulweg 4, 01234 Au"),
		Phone:         new("0555/0142"),
		Email:         new("a@example.org"),
		Website:       new("https://www.example.org"),
		Location:      &api.Location{Lat: 49.62, Lng: 10.42},
		OpeningHours:  []api.OpeningSlot{{Weekday: 6, Open: "07:00", Close: "12:00"}},
		ClosedPeriods: []api.ClosedPeriod{},
		UpdatedAt:     actual.UpdatedAt,
	}, actual)
}

func TestPreview_LetsTheMaintainerCorrectTheColumns(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	expected := []api.ImportColumn{
		{Index: 0, Header: "Name", Sample: "Ms Sun", Field: api.EntryFieldIgnore},
		{Index: 1, Header: "Shop", Sample: "Bakery Sun", Field: api.EntryFieldName},
		{Index: 2, Header: "phone_number", Field: api.EntryFieldPhone},
	}

	actual := sendFile(maintainer, previewPath, "Name;Shop;phone_number\nMs Sun;Bakery Sun;\n", api.ColumnMapping{Index: 1, Field: api.EntryFieldName})

	assert.Equal(t, expected, actual.Columns)
}

func TestApply_DropsTheThousandsSeparatorOfAPostalCode(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	actual := importEntry(maintainer, "Name;PLZ;Ort\nBakery Sun;91.234;Au\n")

	assert.Equal(t, new("91234 Au"), actual.Address)
}

func TestApply_KeepsUnreadableHoursAsText(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	row := sendFile(maintainer, applyPath, "Name;Hours\nKindergarten;07:30-16:30\n").Rows[0]

	actual := maintainer.ListEntries("")[0]
	assert.Equal(t, []string{"The opening hours “07:30-16:30” could not be read and are kept as text."}, row.Notes)
	assert.Equal(t, new("07:30-16:30"), actual.OpeningHoursText)
	assert.Empty(t, actual.OpeningHours)
}

func TestApply_LeavesOutAndReportsUnreadableValues(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	content := "Name;Phone;Email;Website;Lat;Lng;Address\nBakery Sun;4.9E+11;sun;javascript:alert(1);496.2;10.4;" + strings.Repeat("x", 201)

	row := sendFile(maintainer, applyPath, content).Rows[0]

	actual := maintainer.ListEntries("")[0]
	assert.Len(t, row.Notes, 5)
	assert.Equal(t, []*string{nil, nil, nil, nil}, []*string{actual.Phone, actual.Email, actual.Website, actual.Address})
	assert.Nil(t, actual.Location)
}

func TestPreview_SaysWhyARowIsSkipped(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	const header = "Name;Category;Start;End"
	cases := map[string]string{
		";Events":                            "no name",
		strings.Repeat("ä", 121) + ";Events": "longer than 120",
		header:                               "repeats the column headings",
		"Total;Events":                       "is a total",
		"Market":                             "names no category",
		"Market;Fairs":                       "no category “Fairs”",
		"fair;Veranstaltungen":               "Row 2 has the same name",
		"Market;Events;;2027-04-01":          "no start",
		"Market;Events;soon":                 "not a date",
		"Market;Events;01/02/2027":           "which is the day",
		"Market;Events;2.4.2027;1.4.2027":    "before the start",
	}

	for line, expected := range cases {
		response := maintainer.Upload(previewPath, "events.csv", []byte(header+"\nFair;Events\n"+line))

		actual := testutil.Decode[api.DirectoryImportReport](response).Rows[1]
		assert.Equal(t, api.ImportOutcomeSkipped, actual.Outcome, line)
		assert.Contains(t, strings.Join(actual.Notes, ""), expected)
	}
}

func TestApply_ReadsEventTimesInTheMunicipalitysZone(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	buildUTCTime := func(day, hour, minute int) *time.Time {
		return new(time.Date(2027, time.May, day, hour, minute, 0, 0, time.UTC))
	}
	evening := api.EventTime{Start: *buildUTCTime(14, 16, 30)}
	cases := map[string]api.EventTime{
		"2027-05-14T18:30":                 evening,
		"2027-05-14T16:30:00Z":             evening,
		"Freitag, 14. Mai 2027, 18.30 Uhr": evening,
		"46521":                            {Start: *buildUTCTime(13, 22, 0), AllDay: new(true)},
		"10/05/2027;14/05/2027":            {Start: *buildUTCTime(9, 22, 0), End: buildUTCTime(13, 22, 0), AllDay: new(true)},
		"5/14/2027 6:30 PM":                evening,
		"14.05.27 18:30;21:00":             {Start: evening.Start, End: buildUTCTime(14, 19, 0)},
		"14.05.2027 18:30;15.05.2027":      {Start: evening.Start, End: buildUTCTime(15, 21, 59)},
		"14 May 2027;2027-05-16":           {Start: *buildUTCTime(13, 22, 0), End: buildUTCTime(15, 22, 0), AllDay: new(true)},
		"2027-05-14T02:00:00+02:00":        {Start: *buildUTCTime(14, 0, 0), AllDay: new(true)},
	}

	for times, expected := range cases {
		assert.Equal(t, &expected, importEntry(maintainer, "Name;Start;End\nFair;"+times).Event, times)
	}
}

func TestApply_ReadsTheStoredValuesOfFormattedCells(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	const twoDecimals, shortDate, timeOfDay = 2, 14, 20
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &[]any{"Name", "Latitude", "Longitude", "Date", "Time"}))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A2", &[]any{"Fair", 49.6186, 10.4187, time.Date(2027, 4, 5, 0, 0, 0, 0, time.UTC), 0.75}))
	for cell, format := range map[string]int{"B2": twoDecimals, "D2": shortDate, "E2": timeOfDay} {
		style, err := workbook.NewStyle(&excelize.Style{NumFmt: format})
		require.NoError(t, err)
		require.NoError(t, workbook.SetCellStyle("Sheet1", cell, cell, style))
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	actual := importEntry(maintainer, content.String())

	assert.Equal(t, &api.Location{Lat: 49.6186, Lng: 10.4187}, actual.Location)
	assert.Equal(t, &api.EventTime{Start: time.Date(2027, 4, 5, 16, 0, 0, 0, time.UTC)}, actual.Event)
}
