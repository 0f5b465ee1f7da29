package waste_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

const (
	previewPath = "/manage/imports/waste/preview"
	applyPath   = "/manage/imports/waste/apply"
)

var (
	forMillfield  = api.WasteImportOptions{VillageIds: []string{"millfield"}}
	paperCalendar = buildCalendar("Papier")
)

// buildCalendar returns a calendar with an event on 1 April 2027 for each summary.
func buildCalendar(summaries ...string) []byte {
	calendar := bytes.NewBufferString("BEGIN:VCALENDAR\r\n")
	for _, summary := range summaries {
		calendar.WriteString("BEGIN:VEVENT\r\nDTSTART;VALUE=DATE:20270401\r\nSUMMARY:" + summary + "\r\nEND:VEVENT\r\n")
	}
	calendar.WriteString("END:VCALENDAR\r\n")
	return calendar.Bytes()
}

func sendCalendar(client *testutil.Client, path string, content []byte, options any) api.WasteImportReport {
	return testutil.Decode[api.WasteImportReport](client.UploadWithOptions(path, "waste.ics", content, options))
}

// importPaperCollection returns the path of the imported collection.
func importPaperCollection(client *testutil.Client) string {
	sendCalendar(client, applyPath, paperCalendar, forMillfield)
	return collectionsPath + "/" + testutil.Decode[api.WasteCollectionList](client.Get("/waste-collections")).Items[0].ID.String()
}

func TestPreviewImport_ListsSummariesBeforeVillagesAreChosen(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	expected := `{"counts":{"added":0,"changed":0,"skipped":0,"unchanged":0},"rows":[],"summaries":[
		{"text":"Ostern","dates":["2027-04-01"],"types":[]},
		{"text":"Papier/Bio","dates":["2027-04-01"],"types":["organic","paper"]}]}`

	actual := maintainer.Upload(previewPath, "waste.ics", buildCalendar("Papier/Bio", "Ostern"))

	assert.JSONEq(t, expected, string(actual.Body))
}

func TestPreviewImport_ReportsRowsWithoutStoringThem(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	expected := []api.ImportRow{
		{Label: "1 Apr 2027 · Paper bin · Millfield", Outcome: api.ImportOutcomeAdded, Notes: []string{}},
		{Label: "1 Apr 2027 · Ostern", Outcome: api.ImportOutcomeSkipped, Notes: []string{"No waste type is chosen for this text."}},
	}

	actual := sendCalendar(maintainer, previewPath, buildCalendar("Papier", "Altpapier", "Ostern"), forMillfield)

	assert.Equal(t, expected, actual.Rows)
	assert.Empty(t, listCollections(maintainer, ""))
}

func TestApplyImport_FollowsTheMaintainersMappingForEachVillage(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	options := api.WasteImportOptions{
		VillageIds: []string{"millfield", "ashgrove"},
		Mappings: &[]api.WasteMapping{
			{Text: "Tour A", Types: []api.WasteType{api.WasteTypeGlass}},
			{Text: "Papier", Types: []api.WasteType{}},
		},
	}

	sendCalendar(maintainer, applyPath, buildCalendar("Tour A", "Papier"), options)

	assert.Equal(t, []string{"2027-04-01 glass ashgrove", "2027-04-01 glass millfield"}, listCollections(maintainer, ""))
}

func TestApplyImport_ChangesNothingTheSecondTime(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	importPaperCollection(maintainer)
	expected := maintainer.Get("/waste-collections").Body

	report := sendCalendar(maintainer, applyPath, paperCalendar, forMillfield)

	assert.Equal(t, api.ImportCounts{Unchanged: 1}, report.Counts)
	assert.Equal(t, expected, maintainer.Get("/waste-collections").Body)
}

func TestPreviewImport_WarnsBeforeRestoringARemovedDate(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	maintainer.Delete(importPaperCollection(maintainer)).RequireStatus(http.StatusNoContent)

	actual := sendCalendar(maintainer, previewPath, paperCalendar, forMillfield).Rows[0]

	assert.Equal(t, api.ImportOutcomeAdded, actual.Outcome)
	assert.True(t, actual.OverwritesManualEdit)
}

func TestApplyImport_ReportsAndUndoesAManualMove(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	maintainer.Put(importPaperCollection(maintainer), buildPaperCollection("millfield", "2027-04-02")).RequireStatus(http.StatusOK)

	actual := sendCalendar(maintainer, applyPath, paperCalendar, forMillfield).Rows[0]

	assert.True(t, actual.OverwritesManualEdit)
	assert.Contains(t, actual.Notes[0], "2 Apr 2027")
	assert.Equal(t, []string{"2027-04-01 paper millfield"}, listCollections(maintainer, ""))
}

func TestApplyImport_KeepsDatesThatTheFileLacks(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	createPaperCollection(maintainer, "millfield", "2027-05-01")

	importPaperCollection(maintainer)

	assert.Contains(t, listCollections(maintainer, ""), "2027-05-01 paper millfield")
}

func TestApplyImport_IsLogged(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	importPaperCollection(maintainer)

	actual := maintainer.GetLatestAuditEntry()
	assert.Equal(t, api.AuditActionImportApplied, actual.Action)
	assert.Equal(t, "waste.ics", actual.Subject)
}

func TestApplyImport_RequiresAKnownVillage(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	for _, villageIDs := range [][]string{{}, {"atlantis"}} {
		maintainer.UploadWithOptions(applyPath, "waste.ics", paperCalendar, api.WasteImportOptions{VillageIds: villageIDs}).RequireFieldError("villageIds")
	}
}

func TestPreviewImport_ReadsWindowsTextOnlyOnRequest(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	content := buildCalendar("Restm\xfcll")

	maintainer.Upload(previewPath, "waste.ics", content).RequireError(http.StatusUnprocessableEntity, "invalid_encoding")
	actual := sendCalendar(maintainer, previewPath+"?encoding=windows-1252", content, nil)

	assert.Equal(t, "Restmüll", actual.Summaries[0].Text)
}

func TestPreviewImport_NamesTheSizeLimit(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	for _, size := range []int{5<<20 + 1, 20 << 20} {
		actual := maintainer.Upload(previewPath, "waste.ics", make([]byte, size)).RequireStatus(http.StatusRequestEntityTooLarge)

		assert.Contains(t, string(actual.Body), "5 MB")
	}
}
