//go:build faults

package faults

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"syscall"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/config"
	"belfry/server/internal/testutil"
)

// deployment is a server process with its services and one user of each kind.
type deployment struct {
	*testutil.Server
	t        *testing.T
	server   *process
	postgres postgresProcess
	redis    redisProcess

	editor    *testutil.Client
	resident  *testutil.Client
	anonymous *testutil.Client
}

// startDeployment also marks the test as parallel. launcher precedes the server's command line.
func startDeployment(t *testing.T, launcher ...string) deployment {
	t.Helper()
	t.Parallel()
	postgres, redis, inbox := startPostgres(t), startRedis(t), testutil.NewInbox(t)
	municipalityFile := filepath.Join(t.TempDir(), "municipality.yaml")
	require.NoError(t, os.WriteFile(municipalityFile, testutil.MunicipalityYAML, 0o600))
	address := "127.0.0.1:" + reservePort(t)
	environment := []string{
		"PATH=" + os.Getenv("PATH"),
		"DATABASE_URL=" + postgres.url,
		"REDIS_URL=" + redis.url,
		"SMTP_URL=" + inbox.URL,
		"LISTEN_ADDRESS=" + address,
		"PUBLIC_URL=http://" + address,
		"TOKEN_SECRET=a-secret-that-only-the-tests-use",
		"MAIL_FROM=belfry@example.org",
		"MEDIA_DIRECTORY=" + t.TempDir(),
		"MUNICIPALITY_FILE=" + municipalityFile,
	}
	settings, err := config.Load(env.ToMap(environment))
	require.NoError(t, err)

	server := &process{t: t, arguments: slices.Concat(launcher, []string{binaryPath, "serve"}), environment: environment}
	server.run(binaryPath, "migrate")
	handle := testutil.Attach(t, settings, inbox)
	server.isReady = func() bool {
		return sendRequest(handle.Anonymous().BuildRequest(http.MethodGet, "/health", "", nil)) == nil
	}
	server.launch(syscall.SIGKILL)

	return deployment{
		Server: handle, t: t, server: server, postgres: postgres, redis: redis,
		editor:    handle.SignIn(account.RoleEditor),
		resident:  handle.SignIn(account.RoleResident),
		anonymous: handle.Anonymous(),
	}
}

// startUnansweredRequest sends a request during which the test kills the server, and requires that it
// gets no response.
func (d deployment) startUnansweredRequest(client *testutil.Client, method, path, contentType string, body io.Reader) {
	request := client.BuildRequest(method, path, contentType, body)
	result := make(chan error, 1)
	go func() { result <- sendRequest(request) }()
	d.t.Cleanup(func() { require.Error(d.t, <-result, "%s %s was answered", method, path) })
}

func (d deployment) startUnansweredPost(client *testutil.Client, path string, body any) {
	d.t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(d.t, err)
	d.startUnansweredRequest(client, http.MethodPost, path, "application/json", bytes.NewReader(encoded))
}

// listMediaFiles returns the stored files whose name matches pattern.
func (d deployment) listMediaFiles(pattern string) []string {
	d.t.Helper()
	paths, err := filepath.Glob(filepath.Join(d.Config.MediaDirectory, "*", pattern))
	require.NoError(d.t, err)
	return paths
}

// waitForStatus polls path until it answers with expectedStatus.
func (d deployment) waitForStatus(path string, expectedStatus int) {
	d.t.Helper()
	testutil.WaitUntil(d.t, func() bool { return d.anonymous.Get(path).Status == expectedStatus })
}

func sendRequest(request *http.Request) error {
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	return response.Body.Close()
}
