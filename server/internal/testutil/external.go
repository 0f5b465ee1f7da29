package testutil

import (
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/app"
	"belfry/server/internal/config"
)

// Attach returns the handle of a server that runs in another process with settings. Only its
// clients and its database helpers apply: that process has the real clock and its own log.
func Attach(t testing.TB, settings config.Config, inbox *Inbox) *Server {
	t.Helper()
	clock := NewClock()
	clock.Set(time.Now())
	// This instance never serves. It issues the clients' tokens.
	instance, err := app.New(t.Context(), settings, clock.Now, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	// Neither pool keeps idle connections, which a killed process would leave broken.
	pool, err := instance.DB.DB()
	require.NoError(t, err)
	pool.SetMaxIdleConns(0)
	httpClient := &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}
	t.Cleanup(func() { require.NoError(t, instance.Close()) })

	return &Server{
		URL:        settings.PublicURL,
		Config:     settings,
		App:        instance,
		DB:         instance.DB,
		Clock:      clock,
		Inbox:      inbox,
		t:          t,
		httpClient: httpClient,
	}
}
