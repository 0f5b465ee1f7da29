package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	openapitypes "github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func TestManageSummary_CountsWhatWaits(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	maintainer := server.SignIn(account.RoleMaintainer)
	oldestReport := maintainer.CreatePost(api.PostCategoryDefect, "A pothole")
	maintainer.CreatePost(api.PostCategoryIdea, "A bench")
	maintainer.SetReportStatus(maintainer.CreatePost(api.PostCategoryDefect, "A lamp"), api.ReportStatusInProgress, "")
	server.FlagPostAsNewUsers(maintainer.CreatePost(api.PostCategoryJobs, "Get rich"), 1)
	maintainer.Post("/news", api.NewsInput{Title: "Draft", Body: "Text", Status: api.NewsStatusDraft}).RequireStatus(http.StatusCreated)
	maintainer.CreateEntry()
	lastDate := openapitypes.Date{Time: time.Date(2027, time.April, 1, 0, 0, 0, 0, time.UTC)}
	maintainer.Post("/manage/waste-collections", api.WasteCollectionInput{VillageID: "millfield", Date: lastDate, Type: api.WasteTypePaper})

	actual := testutil.Decode[api.ManageSummary](maintainer.Get("/manage/summary"))

	require.Equal(t, api.ManageSummary{
		ReportCounts:        api.ReportCounts{Received: 2, InProgress: 1},
		OldestReceivedAt:    &oldestReport.CreatedAt,
		FlaggedPostCount:    1,
		DraftCount:          1,
		EntryCount:          1,
		WasteCalendarEndsOn: &lastDate,
	}, actual)
}
