package app_test

import (
	"crypto/x509"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/config"
	"belfry/server/internal/testutil"
)

func writePEM(t *testing.T, blockType string, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "file.pem")
	require.NoError(t, os.WriteFile(path, pem.EncodeToMemory(&pem.Block{Type: blockType, Bytes: content}), 0o600))
	return path
}

func TestServe_ServesTLSWithStrictTransportSecurity(t *testing.T) {
	t.Parallel()
	certificateSource := httptest.NewTLSServer(http.NotFoundHandler())
	defer certificateSource.Close()
	key, err := x509.MarshalPKCS8PrivateKey(certificateSource.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)
	server := testutil.NewServer(t, func(settings *config.Config) {
		settings.PublicURL = strings.Replace(settings.PublicURL, "http:", "https:", 1)
		settings.TLSCertFile = writePEM(t, "CERTIFICATE", certificateSource.Certificate().Raw)
		settings.TLSKeyFile = writePEM(t, "PRIVATE KEY", key)
	})
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.Config.PublicURL+"/health", nil)
	require.NoError(t, err)

	actual, err := certificateSource.Client().Do(request)

	require.NoError(t, err)
	require.NoError(t, actual.Body.Close())
	require.Equal(t, "max-age=31536000", actual.Header.Get("Strict-Transport-Security"))
}

func TestServe_FinishesActiveRequestAtShutdown(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.SignIn(account.RoleResident)
	lockHolder := server.DB.Begin()
	require.NoError(t, lockHolder.Exec("SELECT FROM users FOR UPDATE").Error)
	status := make(chan int, 1)
	go func() { status <- resident.Patch("/me", api.UserUpdate{DisplayName: new("Anna")}).Status }()
	server.WaitForBlockedQueries(1)

	go server.Stop()
	testutil.WaitUntil(t, func() bool { return strings.Contains(server.GetLog(), "shutting down") })
	require.NoError(t, lockHolder.Rollback().Error)

	require.Equal(t, http.StatusOK, <-status)
}
