package directory_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func buildDate(month time.Month, day int) openapitypes.Date {
	return openapitypes.Date{Time: time.Date(2027, month, day, 0, 0, 0, 0, time.UTC)}
}

func TestCreateEntry_StoresEveryField(t *testing.T) {
	t.Parallel()
	server, maintainer := testutil.NewServerWithMaintainer(t)
	expected := api.DirectoryEntry{
		CategoryID:       maintainer.GetCategory("shopping").ID,
		Name:             "Bakery Sun",
		Description:      "Bread and cakes",
		Phone:            new("+49 (0) 555 / 01-42"),
		Email:            new("hello@example.org"),
		Website:          new("https://example.org/bäckerei?a=1"),
		Address:          new("School Lane 4"),
		Location:         &api.Location{Lat: 49.6186, Lng: 10.4187},
		OpeningHours:     []api.OpeningSlot{{Weekday: 0, Open: "18:00", Close: "02:00"}},
		OpeningHoursText: new("And by appointment"),
		ClosedPeriods:    []api.ClosedPeriod{{From: buildDate(time.August, 1), To: buildDate(time.August, 14), Note: "Holidays"}},
		UpdatedAt:        server.Clock.Now(),
	}

	expected.ID = testutil.Decode[api.DirectoryEntry](maintainer.Post("/directory", api.DirectoryEntryInput{
		CategoryID: expected.CategoryID, Name: " Bakery Sun ", Description: &expected.Description,
		Phone: expected.Phone, Email: expected.Email, Website: expected.Website,
		Address: expected.Address, Location: expected.Location, OpeningHours: &expected.OpeningHours,
		OpeningHoursText: expected.OpeningHoursText, ClosedPeriods: &expected.ClosedPeriods,
	})).ID

	assert.Equal(t, []api.DirectoryEntry{expected}, server.Anonymous().ListEntries(""))
}

func TestCreateEntry_CreatesOnceWhenRetried(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	retrying := maintainer.WithHeader("Idempotency-Key", "first")

	expected := retrying.CreateEntry()
	actual := retrying.CreateEntry()

	assert.Equal(t, expected.ID, actual.ID)
}

func TestCreateEntry_StoresOnlyHTTPAddresses(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	for _, website := range []string{"javascript:alert(1)", "file:///etc/hosts", "ftp://example.org", "//example.org", "https://", "https://a@example.org"} {
		input := maintainer.BuildEntry(func(input *api.DirectoryEntryInput) { input.Website = &website })
		maintainer.Post("/directory", input).RequireFieldError("website")
	}
}

func TestCreateEntry_NamesTheInvalidField(t *testing.T) {
	t.Parallel()
	server, maintainer := testutil.NewServerWithMaintainer(t)
	now := server.Clock.Now()
	cases := map[string]func(*api.DirectoryEntryInput){
		"name":       func(input *api.DirectoryEntryInput) { input.Name = " " },
		"categoryId": func(input *api.DirectoryEntryInput) { input.CategoryID = uuid.New() },
		"phone":      func(input *api.DirectoryEntryInput) { input.Phone = new("*21*0555#") },
		"email":      func(input *api.DirectoryEntryInput) { input.Email = new("hello") },
		"event.end": func(input *api.DirectoryEntryInput) {
			input.Event = &api.EventTime{Start: now, End: new(now.Add(-time.Minute))}
		},
		"closedPeriods.0.to": func(input *api.DirectoryEntryInput) {
			input.ClosedPeriods = &[]api.ClosedPeriod{{From: buildDate(time.May, 2), To: buildDate(time.May, 1)}}
		},
	}

	for field, option := range cases {
		maintainer.Post("/directory", maintainer.BuildEntry(option)).RequireFieldError(field)
	}
}

func TestUpdateEntry_ClearsOmittedFields(t *testing.T) {
	t.Parallel()
	server, maintainer := testutil.NewServerWithMaintainer(t)
	entry := maintainer.CreateEntry(withEvent(api.EventTime{Start: server.Clock.Now()}), func(input *api.DirectoryEntryInput) {
		input.Phone, input.Location = new("0555 0142"), &api.Location{Lat: 1, Lng: 2}
		input.OpeningHours = &[]api.OpeningSlot{{Weekday: 1, Open: "08:00", Close: "12:00"}}
	})
	server.Clock.Advance(time.Minute)
	expected := api.DirectoryEntry{
		ID: entry.ID, CategoryID: entry.CategoryID, Name: entry.Name,
		OpeningHours: []api.OpeningSlot{}, ClosedPeriods: []api.ClosedPeriod{}, UpdatedAt: server.Clock.Now(),
	}

	maintainer.Put("/directory/"+entry.ID.String(), maintainer.BuildEntry()).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.DirectoryEntry{expected}, maintainer.ListEntries(""))
}

func TestUpdateEntry_DoesNotRecreateADeletedEntry(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	path := "/directory/" + maintainer.CreateEntry().ID.String()
	maintainer.Delete(path).RequireStatus(http.StatusNoContent)

	maintainer.Put(path, maintainer.BuildEntry()).RequireError(http.StatusNotFound, "not_found")
}

func TestDeleteEntry_IsLogged(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	maintainer.Delete("/directory/" + maintainer.CreateEntry().ID.String()).RequireStatus(http.StatusNoContent)

	actual := maintainer.GetLatestAuditEntry()
	assert.Equal(t, api.AuditActionEntryDeleted, actual.Action)
	assert.Equal(t, "Bakery Sun", actual.Subject)
}

func TestListEntries_FiltersByCategory(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	expected := maintainer.CreateEntry()
	maintainer.CreateEntry(func(input *api.DirectoryEntryInput) { input.CategoryID = maintainer.GetCategory("health").ID })

	assert.Equal(t, []api.DirectoryEntry{expected}, maintainer.ListEntries("?categoryId="+expected.CategoryID.String()))
}

func TestListEntries_ShowsAWriteOfAnotherInstance(t *testing.T) {
	t.Parallel()
	server, maintainer := testutil.NewServerWithMaintainer(t)
	reader := server.StartInstance().Anonymous()
	reader.ListEntries("")

	expected := maintainer.CreateEntry()

	assert.Equal(t, []api.DirectoryEntry{expected}, reader.ListEntries(""))
}
