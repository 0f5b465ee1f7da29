package directoryimport_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

const (
	previewPath = "/manage/imports/directory/preview"
	applyPath   = "/manage/imports/directory/apply"
	bakeryCSV   = "Name;Phone\nBakery Sun;0555 0142\n"
)

// sendFile imports into Shopping the rows that name no category.
func sendFile(client *testutil.Client, path, content string, columns ...api.ColumnMapping) api.DirectoryImportReport {
	options := api.DirectoryImportOptions{CategoryID: new(client.GetCategory("shopping").ID), Columns: new(append([]api.ColumnMapping{}, columns...))}
	return testutil.Decode[api.DirectoryImportReport](client.UploadWithOptions(path, "shops.csv", []byte(content), options))
}

func importEntry(client *testutil.Client, content string) api.DirectoryEntry {
	sendFile(client, applyPath, content)
	return client.ListEntries("?includePast=true")[0]
}

func editEntry(client *testutil.Client, entry api.DirectoryEntry, option func(*api.DirectoryEntryInput)) {
	client.Put("/directory/"+entry.ID.String(), client.BuildEntry(option)).RequireStatus(http.StatusOK)
}

func TestPreview_StoresNothing(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	actual := sendFile(maintainer, previewPath, bakeryCSV)

	assert.Equal(t, api.ImportCounts{Added: 1}, actual.Counts)
	assert.Empty(t, maintainer.ListEntries(""))
}

func TestPreview_RefusesAnUnknownCategory(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	options := api.DirectoryImportOptions{CategoryID: new(uuid.New())}

	maintainer.UploadWithOptions(previewPath, "shops.csv", []byte(bakeryCSV), options).RequireFieldError("categoryId")
}

func TestApply_ChangesNothingTheSecondTime(t *testing.T) {
	t.Parallel()
	server, maintainer := testutil.NewServerWithMaintainer(t)
	const content = "Name;Hours;Lat;Lng;Start\nFair;Mo-Fr 8-12;49.62;10.42;1.4.2027 18:00\n"
	expected := importEntry(maintainer, content)
	server.Clock.Advance(time.Minute)

	report := sendFile(maintainer, applyPath, content)

	assert.Equal(t, api.ImportCounts{Unchanged: 1}, report.Counts)
	assert.Equal(t, []api.DirectoryEntry{expected}, maintainer.ListEntries(""))
}

func TestApply_UpdatesTheEntryWithTheSameName(t *testing.T) {
	t.Parallel()
	server, maintainer := testutil.NewServerWithMaintainer(t)
	expected := importEntry(maintainer, bakeryCSV)
	server.Clock.Advance(time.Minute)
	expected.Name, expected.Phone, expected.UpdatedAt = "BAKERY SUN", new("0555 0199"), server.Clock.Now()

	row := sendFile(maintainer, applyPath, "Name;Phone\nBAKERY  SUN;0555 0199\n").Rows[0]

	assert.Equal(t, api.ImportOutcomeChanged, row.Outcome)
	assert.False(t, row.OverwritesManualEdit)
	assert.Equal(t, []api.DirectoryEntry{expected}, maintainer.ListEntries(""))
}

func TestApply_KeepsValuesThatTheFileLeavesEmpty(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	maintainer.CreateEntry(func(input *api.DirectoryEntryInput) { input.Address = new("School Lane 4") })

	actual := importEntry(maintainer, "Name;Phone;Address\nBakery Sun;0555 0142;\n")

	assert.Equal(t, new("School Lane 4"), actual.Address)
}

func TestApply_IsLogged(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	importEntry(maintainer, bakeryCSV)

	assert.Equal(t, "shops.csv", maintainer.GetLatestAuditEntry().Subject)
}

func TestApply_StoresNothingWhenTheTransactionFails(t *testing.T) {
	t.Parallel()
	server, maintainer := testutil.NewServerWithMaintainer(t)
	server.DB.Exec("ALTER TABLE audit_entries ADD CHECK (false)")

	maintainer.Upload(applyPath, "shops.csv", []byte("Name;Category\nBakery Sun;Shopping\n")).RequireStatus(http.StatusInternalServerError)

	assert.Empty(t, maintainer.ListEntries(""))
}

func TestPreview_ShowsTheManualCorrectionThatItOverwrites(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	editEntry(maintainer, importEntry(maintainer, bakeryCSV), func(input *api.DirectoryEntryInput) { input.Phone = new("0555 0199") })

	actual := sendFile(maintainer, previewPath, bakeryCSV).Rows[0]

	assert.True(t, actual.OverwritesManualEdit)
	assert.Equal(t, []string{"Phone: “0555 0199” becomes “0555 0142”. This overwrites a change made by hand."}, actual.Notes)
}

func TestPreview_IgnoresAManualEditOfAnotherField(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	editEntry(maintainer, importEntry(maintainer, bakeryCSV), func(input *api.DirectoryEntryInput) {
		input.Phone, input.Description = new("0555 0142"), new("Bread")
	})

	actual := sendFile(maintainer, previewPath, "Name;Phone\nBakery Sun;0555 0199\n").Rows[0]

	assert.False(t, actual.OverwritesManualEdit)
}

func TestPreview_WarnsBeforeRestoringADeletedEntry(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	maintainer.Delete("/directory/" + importEntry(maintainer, bakeryCSV).ID.String()).RequireStatus(http.StatusNoContent)

	actual := sendFile(maintainer, previewPath, bakeryCSV).Rows[0]

	assert.Equal(t, api.ImportOutcomeAdded, actual.Outcome)
	assert.True(t, actual.OverwritesManualEdit)
}

func TestApply_UndoesAManualRenameInsteadOfAddingADuplicate(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	expected := importEntry(maintainer, bakeryCSV)
	editEntry(maintainer, expected, func(input *api.DirectoryEntryInput) { input.Name = "Sun Bakery" })

	row := sendFile(maintainer, applyPath, bakeryCSV).Rows[0]

	assert.True(t, row.OverwritesManualEdit)
	assert.Equal(t, []api.DirectoryEntry{expected}, maintainer.ListEntries(""))
}

func TestApply_KeepsARenamedEntryThatTheFileAlsoLists(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	editEntry(maintainer, importEntry(maintainer, bakeryCSV), func(input *api.DirectoryEntryInput) { input.Name = "Sun Bakery" })

	actual := sendFile(maintainer, applyPath, bakeryCSV+"Sun Bakery;\n")

	assert.Equal(t, api.ImportCounts{Added: 1, Unchanged: 1}, actual.Counts)
}

func TestPreview_SkipsARowThatMatchesSeveralEntries(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	maintainer.CreateEntry()
	maintainer.CreateEntry()

	assert.Equal(t, api.ImportCounts{Skipped: 1}, sendFile(maintainer, previewPath, bakeryCSV).Counts)
}
