package waste_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

const collectionsPath = "/manage/waste-collections"

func buildPaperCollection(villageID, date string) map[string]string {
	return map[string]string{"villageId": villageID, "date": date, "type": "paper"}
}

func createPaperCollection(client *testutil.Client, villageID, date string) api.WasteCollection {
	return testutil.Decode[api.WasteCollection](client.Post(collectionsPath, buildPaperCollection(villageID, date)))
}

// listCollections returns each collection as "DATE TYPE VILLAGE".
func listCollections(client *testutil.Client, query string) []string {
	var collections []string
	for _, collection := range testutil.Decode[api.WasteCollectionList](client.Get("/waste-collections" + query)).Items {
		collections = append(collections, fmt.Sprint(collection.Date, " ", collection.Type, " ", collection.VillageID))
	}
	return collections
}

func TestListCollections_StartsWithTheMunicipalitysToday(t *testing.T) {
	t.Parallel()
	server, maintainer := testutil.NewServerWithMaintainer(t)
	for _, date := range []string{"2027-03-12", "2027-03-11", "2027-03-10"} {
		createPaperCollection(maintainer, "millfield", date)
	}

	server.Clock.Set(time.Date(2027, time.March, 10, 23, 0, 0, 0, time.UTC))

	assert.Equal(t, []string{"2027-03-11 paper millfield", "2027-03-12 paper millfield"}, listCollections(server.Anonymous(), ""))
}

func TestListCollections_FiltersByVillage(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	createPaperCollection(maintainer, "millfield", "2027-04-01")
	createPaperCollection(maintainer, "ashgrove", "2027-04-02")

	assert.Equal(t, []string{"2027-04-02 paper ashgrove"}, listCollections(maintainer, "?villageId=ashgrove"))
}

func TestCreateCollection_RefusesAnUnknownVillage(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	maintainer.Post(collectionsPath, buildPaperCollection("atlantis", "2027-04-01")).RequireFieldError("villageId")
}

func TestCreateCollection_RefusesADuplicate(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	createPaperCollection(maintainer, "millfield", "2027-04-01")

	maintainer.Post(collectionsPath, buildPaperCollection("millfield", "2027-04-01")).RequireError(http.StatusConflict, "waste_collection_exists")
}

func TestCreateCollection_AnswersARetryWithTheFirstResult(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	retrying := maintainer.WithHeader("Idempotency-Key", "first")

	expected := createPaperCollection(retrying, "millfield", "2027-04-01")

	assert.Equal(t, expected, createPaperCollection(retrying, "millfield", "2027-04-01"))
}

func TestUpdateCollection_MovesTheDate(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	collection := createPaperCollection(maintainer, "millfield", "2027-04-01")

	maintainer.Put(collectionsPath+"/"+collection.ID.String(), buildPaperCollection("millfield", "2027-04-02")).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"2027-04-02 paper millfield"}, listCollections(maintainer, ""))
}

func TestDeleteCollection_RemovesTheDate(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	collection := createPaperCollection(maintainer, "millfield", "2027-04-01")

	maintainer.Delete(collectionsPath + "/" + collection.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listCollections(maintainer, ""))
}

func TestFindCalendarEnd_ReturnsTheVillageThatRunsOutFirst(t *testing.T) {
	t.Parallel()
	server, maintainer := testutil.NewServerWithMaintainer(t)
	createPaperCollection(maintainer, "millfield", "2027-04-01")
	expected := createPaperCollection(maintainer, "millfield", "2027-05-01").Date.Time
	createPaperCollection(maintainer, "ashgrove", "2027-06-01")

	actual, err := server.App.Handlers.Waste.FindCalendarEnd(t.Context())

	require.NoError(t, err)
	assert.Equal(t, &expected, actual)
}

func TestFeed_ListsTheVillagesDatesInTheReadersLanguage(t *testing.T) {
	t.Parallel()
	server, maintainer := testutil.NewServerWithMaintainer(t)
	createPaperCollection(maintainer, "upper-linden", "2027-04-01")
	createPaperCollection(maintainer, "ashgrove", "2027-05-01")

	actual := server.Anonymous().WithHeader("Accept-Language", "de").Get("/feeds/waste/upper-linden.ics")

	assert.Equal(t, "text/calendar; charset=utf-8", actual.Header.Get("Content-Type"))
	assert.Contains(t, string(actual.Body), "DTSTART;VALUE=DATE:20270401\r\nDTEND;VALUE=DATE:20270402\r\nSUMMARY:Papiertonne\r\n")
	assert.NotContains(t, string(actual.Body), "20270501")
}

func TestFeed_IsAbsentForAnUnknownVillage(t *testing.T) {
	t.Parallel()

	testutil.NewServer(t).Anonymous().Get("/feeds/waste/atlantis.ics").RequireStatus(http.StatusNotFound)
}
