package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

const (
	smtpAccepted         = 250
	smtpTemporaryFailure = 451
	smtpPermanentFailure = 550
)

// failCodeMail requests a code and waits until the SMTP server has refused it with status.
func failCodeMail(t *testing.T, server *testutil.Server, status int) {
	t.Helper()
	server.Inbox.SetRecipientStatus(status)
	sendCodeRequest(server, email).RequireStatus(http.StatusNoContent)
	testutil.WaitUntil(t, func() bool { return strings.Contains(server.GetLog(), "job failed") })
	server.Inbox.SetRecipientStatus(smtpAccepted)
}

func TestCodeMailer_StoresBcryptHash(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	code := receiveCode(t, server, email)

	var hash string
	require.NoError(t, server.DB.Raw("SELECT code_hash FROM code_requests").Scan(&hash).Error)
	require.NoError(t, bcrypt.CompareHashAndPassword([]byte(hash), []byte(code)))
}

func TestCodeMailer_WritesInLanguageOfRequest(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	server.Anonymous().WithHeader("Accept-Language", "de-AT,en;q=0.5").Post("/auth/request-code", api.CodeRequest{Email: email})
	server.RunJobs()

	require.Regexp(t, `^\d{6} ist Ihr Anmeldecode für Belfry$`, server.Inbox.GetMessages(email)[0].Subject)
}

func TestCodeMailer_SendsOneMailAcrossInstances(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	instances := []*testutil.Server{server, server.StartInstance()}

	sendCodeRequest(server, email)
	countInParallel(len(instances), func(index int) error { return instances[index].App.Jobs.RunAll(t.Context()) })

	require.Len(t, server.Inbox.GetMessages(email), 1)
}

func TestCodeMailer_RetriesTemporaryFailure(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	failCodeMail(t, server, smtpTemporaryFailure)

	server.Clock.Advance(5 * time.Second)
	server.RunJobs()

	code := codePattern.FindString(server.Inbox.GetMessages(email)[0].Body)
	verifyCode(server, email, code).RequireStatus(http.StatusOK)
}

func TestCodeMailer_DoesNotRetryRejectedRecipient(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	failCodeMail(t, server, smtpPermanentFailure)

	server.Clock.Advance(5 * time.Minute)
	server.RunJobs()

	require.Empty(t, server.Inbox.GetMessages(email))
}

func TestCodeMailer_LogsFailureWithoutAddress(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	failCodeMail(t, server, smtpPermanentFailure)

	require.Contains(t, server.GetLog(), "SMTP status 550")
	require.NotContains(t, server.GetLog(), email)
}

func TestSignIn_ForgetsUnusedAddressAfterOneHour(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	receiveCode(t, server, email)

	server.Clock.Advance(time.Hour)
	server.RunJobs()

	require.Zero(t, server.CountRows("code_requests"))
}

func TestCodeMailer_DoesNotRepeatMailWhenConnectionFailsAfterDelivery(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	server.Inbox.DisconnectAt("QUIT")
	receiveCode(t, server, email)

	server.Clock.Advance(time.Minute)
	server.RunJobs()

	require.Len(t, server.Inbox.GetMessages(email), 1)
}

func TestRequestCode_IsNotRefusedForTemporaryFailureOfAnotherRecipient(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	failCodeMail(t, server, smtpTemporaryFailure)

	sendCodeRequest(server, "neighbour@example.org").RequireStatus(http.StatusNoContent)
}
