package httpapi_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/testutil"
)

func formatUploadHeader(accessToken string, contentLength int) string {
	return fmt.Sprintf("POST /media HTTP/1.1\r\nHost: belfry\r\nAuthorization: Bearer %s\r\n"+
		"Content-Type: multipart/form-data; boundary=b\r\nContent-Length: %d\r\n\r\n", accessToken, contentLength)
}

// writeRequests sends all of content before anything is read, as a phone's HTTP client does.
func writeRequests(t *testing.T, server *testutil.Server, content string) *bufio.Reader {
	t.Helper()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, connection.Close()) })
	_, err = io.WriteString(connection, content)
	require.NoError(t, err)
	return bufio.NewReader(connection)
}

func readStatus(t *testing.T, connection *bufio.Reader) int {
	t.Helper()
	response, err := http.ReadResponse(connection, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func TestUpload_DeliversUnauthorizedToClientWithExpiredToken(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	accessToken := server.SignIn(account.RoleResident).GetAccessToken()
	server.Clock.Advance(time.Hour)
	body := strings.Repeat("a", 30<<20)

	connection := writeRequests(t, server, formatUploadHeader(accessToken, len(body))+body)

	require.Equal(t, http.StatusUnauthorized, readStatus(t, connection))
}

func TestUpload_IsRefusedByDeclaredLength(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	header := formatUploadHeader(server.SignIn(account.RoleResident).GetAccessToken(), 1<<30)

	connection := writeRequests(t, server, header+strings.Repeat("a", 8<<10))

	require.Equal(t, http.StatusRequestEntityTooLarge, readStatus(t, connection))
}

func TestUpload_UnreadBodyIsNotServedAsNextRequest(t *testing.T) {
	t.Parallel()
	body := strings.Repeat("\r\n", 8<<10) + "GET /municipality HTTP/1.1\r\nHost: belfry\r\n\r\n"
	nextRequest := "GET /health HTTP/1.1\r\nHost: belfry\r\n\r\n"

	connection := writeRequests(t, testutil.NewServer(t), formatUploadHeader("invalid", len(body))+body+nextRequest)

	require.Equal(t, http.StatusUnauthorized, readStatus(t, connection))
	require.Equal(t, http.StatusNoContent, readStatus(t, connection))
}
