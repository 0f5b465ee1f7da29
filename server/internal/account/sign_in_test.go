package account_test

import (
	"net/http"
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

const email = "anna@example.org"

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

func sendCodeRequest(server *testutil.Server, address string) *testutil.Response {
	return server.Anonymous().Post("/auth/request-code", api.CodeRequest{Email: address})
}

func verifyCode(server *testutil.Server, address, code string) *testutil.Response {
	return server.Anonymous().Post("/auth/verify", api.CodeVerification{Email: address, Code: code})
}

// receiveCode requests a code and waits for the job to mail it.
func receiveCode(t *testing.T, server *testutil.Server, address string) string {
	t.Helper()
	previousCount := len(server.Inbox.GetMessages(address))
	sendCodeRequest(server, address).RequireStatus(http.StatusNoContent)
	testutil.WaitUntil(t, func() bool { return len(server.Inbox.GetMessages(address)) > previousCount })
	return codePattern.FindString(server.Inbox.GetMessages(address)[previousCount].Body)
}

func signInByMail(t *testing.T, server *testutil.Server, address string) api.Session {
	t.Helper()
	return testutil.Decode[api.Session](verifyCode(server, address, receiveCode(t, server, address)))
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

// countInParallel sends count requests at once and tallies the results that send returns.
func countInParallel[Result comparable](count int, send func(index int) Result) map[Result]int {
	results := make([]Result, count)
	var requests sync.WaitGroup
	for index := range count {
		requests.Go(func() { results[index] = send(index) })
	}
	requests.Wait()
	tally := map[Result]int{}
	for _, result := range results {
		tally[result]++
	}
	return tally
}

func TestVerifyCode_CreatesResidentAccount(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	session := signInByMail(t, server, email)

	actual := testutil.Decode[api.User](getMe(server, session.AccessToken))
	expected := api.User{
		ID: session.User.ID, Email: email, Role: api.RoleResident, ReceivesDigest: true, CreatedAt: server.Clock.Now(),
	}
	require.Equal(t, expected, actual)
}

func TestVerifyCode_IgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	expected := signInByMail(t, server, email).User.ID
	sendCodeRequest(server, " Anna@Example.ORG ").RequireStatus(http.StatusNoContent)
	server.RunJobs()
	code := codePattern.FindString(server.Inbox.GetMessages(email)[1].Body)

	actual := testutil.Decode[api.Session](verifyCode(server, "ANNA@example.org ", code)).User.ID

	require.Equal(t, expected, actual)
}

func TestVerifyCode_AcceptsFifthAttempt(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code := receiveCode(t, server, email)
	for range 4 {
		verifyCode(server, email, getWrongCode(code)).RequireError(http.StatusUnprocessableEntity, "invalid_code")
	}

	verifyCode(server, email, code).RequireStatus(http.StatusOK)
}

func TestVerifyCode_AllowsFiveOfManyParallelAttempts(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code := receiveCode(t, server, email)

	wasCompared := countInParallel(20, func(int) bool {
		return strings.Contains(string(verifyCode(server, email, getWrongCode(code)).Body), "invalid_code")
	})

	require.Equal(t, 5, wasCompared[true])
	verifyCode(server, email, code).RequireError(http.StatusUnprocessableEntity, "code_expired")
}

func TestVerifyCode_AllowsOneOfManyParallelUses(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code := receiveCode(t, server, email)

	actual := countInParallel(4, func(int) int { return verifyCode(server, email, code).Status })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 3}, actual)
}

func TestVerifyCode_RefusesCodeAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code := receiveCode(t, server, email)
	server.RunJobs()

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, email, code).RequireError(http.StatusUnprocessableEntity, "code_expired")
}

func TestVerifyCode_RefusesSupersededCode(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	supersededCode := receiveCode(t, server, email)
	receiveCode(t, server, email)

	verifyCode(server, email, supersededCode).RequireError(http.StatusUnprocessableEntity, "invalid_code")
}

func TestVerifyCode_RefusesCodeOfAnotherAddress(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	code := receiveCode(t, server, email)

	verifyCode(server, "ben@example.org", code).RequireStatus(http.StatusUnprocessableEntity)
}

func TestSignIn_DoesNotRevealWhetherAccountExists(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	knownAddress := server.SignIn(account.RoleEditor).User.Email

	expected := verifyCode(server, email, getWrongCode(receiveCode(t, server, email)))
	actual := verifyCode(server, knownAddress, getWrongCode(receiveCode(t, server, knownAddress)))

	require.Equal(t, expected.Status, actual.Status)
	require.Equal(t, expected.Body, actual.Body)
}

func TestRequestCode_RefusesInvalidAddress(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for _, address := range []string{"anna", " ", "Anna <anna@example.org>", `"anna"@example.org`, email + "\r\nBcc: b@example.org"} {
		sendCodeRequest(server, address).RequireFieldError("email")
	}
}

func TestRequestCode_LimitsParallelRequestsOfOneAddress(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t, testutil.WithoutRedis(t))

	actual := countInParallel(8, func(int) int { return sendCodeRequest(server, email).Status })

	require.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 3}, actual)
}

func TestRequestCode_AllowsAddressAgainAfterRetryAfter(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	for range 5 {
		sendCodeRequest(server, email).RequireStatus(http.StatusNoContent)
	}
	require.Equal(t, "3600", sendCodeRequest(server, email).Header.Get("Retry-After"))

	server.Clock.Advance(time.Hour)

	sendCodeRequest(server, email).RequireStatus(http.StatusNoContent)
}

func TestSignIn_WorksWithoutRedis(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t, testutil.WithoutRedis(t))

	require.Equal(t, email, signInByMail(t, server, email).User.Email)
}

func TestSignIn_WorksAfterRedisIsFlushed(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	signInByMail(t, server, email)

	server.FlushRedis()

	require.Equal(t, email, signInByMail(t, server, email).User.Email)
}

func getMe(server *testutil.Server, accessToken string) *testutil.Response {
	return server.Anonymous().WithHeader("Authorization", "Bearer "+accessToken).Get("/me")
}
