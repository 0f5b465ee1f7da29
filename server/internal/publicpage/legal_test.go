package publicpage_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/testutil"
)

func TestLegalPage_ExplainsAccountDeletion(t *testing.T) {
	t.Parallel()

	actual := string(testutil.NewServer(t).Anonymous().Get("/legal/account-deletion").RequireStatus(http.StatusOK).Body)

	require.Contains(t, actual, "<h1>Deleting your account</h1>")
	require.Contains(t, actual, "Write to the town hall.")
}

func TestLegalPage_EscapesText(t *testing.T) {
	t.Parallel()

	actual := string(testutil.NewServer(t).Anonymous().Get("/legal/privacy").Body)

	require.Contains(t, actual, "Nothing &lt;b&gt;tracks&lt;/b&gt; you.")
}

func TestLegalPage_AnswersUnknownPageWithHTML(t *testing.T) {
	t.Parallel()

	actual := testutil.NewServer(t).Anonymous().Get("/legal/terms").RequireStatus(http.StatusNotFound)

	require.Contains(t, actual.Header.Get("Content-Type"), "text/html")
}
