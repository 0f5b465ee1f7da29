package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/database"
	"belfry/server/internal/testutil"
)

func TestHealth_AnswersWithoutDatabaseAndRedis(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t, testutil.WithoutRedis(t))
	require.NoError(t, database.Close(server.DB))

	server.Anonymous().Get("/health").RequireStatus(http.StatusNoContent)
	server.Anonymous().SendJSON(http.MethodHead, "/health", nil).RequireStatus(http.StatusNoContent)
}

func TestGetMunicipality_ListsVillagesOfFile(t *testing.T) {
	t.Parallel()

	actual := testutil.Decode[api.Municipality](testutil.NewServer(t).Anonymous().Get("/municipality"))

	require.Equal(t, []api.Village{
		{ID: "ammerbrook", Name: "Ammerbrook"},
		{ID: "millfield", Name: "Millfield"},
		{ID: "ashgrove", Name: "Ashgrove"},
		{ID: "upper-linden", Name: "Upper Linden"},
	}, actual.Villages)
}

func TestGetMunicipality_TranslatesLegalPagesWhereFileDoes(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).Anonymous().WithHeader("Accept-Language", "de")

	actual := testutil.Decode[api.Municipality](client.Get("/municipality")).LegalPages

	require.Equal(t, "Seien Sie freundlich.", actual[0].Body)
	require.Equal(t, api.LegalPage{ID: api.LegalPageIDImprint, Title: "Impressum", Body: "Municipality of Ammerbrook"}, actual[2])
}
