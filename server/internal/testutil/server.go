// Package testutil runs the real server for a test: on a loopback port, with a PostgreSQL database,
// a Redis namespace, a media directory and an SMTP inbox of its own, and a clock that the test moves.
package testutil

import (
	"bytes"
	"context"
	_ "embed"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"belfry/server/internal/app"
	"belfry/server/internal/config"
)

const maxConnections = 5

// MunicipalityYAML describes Ammerbrook, with the villages ammerbrook, millfield, ashgrove and
// upper-linden, in English and Europe/Berlin.
//
//go:embed municipality.yaml
var MunicipalityYAML []byte

// Server is a running instance.
type Server struct {
	URL    string
	Config config.Config
	App    *app.App
	DB     *gorm.DB
	Clock  *Clock
	Inbox  *Inbox
	// Stop shuts the instance down ahead of the end of the test, and closes DB.
	Stop func()

	t          testing.TB
	httpClient *http.Client
	log        *logBuffer
}

// NewServer starts a server with an empty database. Each option may change its settings.
func NewServer(t testing.TB, options ...func(*config.Config)) *Server {
	t.Helper()
	municipalityFile := filepath.Join(t.TempDir(), "municipality.yaml")
	require.NoError(t, os.WriteFile(municipalityFile, MunicipalityYAML, 0o600))
	inbox, listener := NewInbox(t), listenOnLoopback(t)
	settings := config.Config{
		Database:         config.Database{URL: NewDatabase(t), MaxConnections: maxConnections},
		RedisURL:         getRedisURL(),
		RedisNamespace:   newRedisNamespace(t),
		PublicURL:        "http://" + listener.Addr().String(),
		TokenSecret:      "a-secret-that-only-the-tests-use",
		SMTPURL:          inbox.URL,
		MailFrom:         "Belfry <belfry@example.org>",
		MediaDirectory:   t.TempDir(),
		MunicipalityFile: municipalityFile,
		RateLimitFactor:  1,
	}
	for _, option := range options {
		option(&settings)
	}
	return startInstance(t, settings, listener, NewClock(), inbox)
}

// WithoutRedis is an option that points the server at a loopback port of the test's own, which
// closes every connection.
func WithoutRedis(t testing.TB) func(*config.Config) {
	t.Helper()
	listener := listenOnLoopback(t)
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			_ = connection.Close()
		}
	}()
	return func(settings *config.Config) { settings.RedisURL = "redis://" + listener.Addr().String() }
}

// StartInstance starts another instance with the same database, Redis namespace, files and clock.
// After Stop, it amounts to a restart.
func (s *Server) StartInstance() *Server {
	s.t.Helper()
	return startInstance(s.t, s.Config, listenOnLoopback(s.t), s.Clock, s.Inbox)
}

// RunJobs runs every background job once and waits for it. The jobs also run by themselves.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.App.Jobs.RunAll(s.t.Context()))
}

// FlushRedis deletes all that this test's instances keep in Redis.
func (s *Server) FlushRedis() {
	s.t.Helper()
	deleteRedisNamespace(s.t, s.Config.RedisNamespace)
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// GetLog returns what the instance has logged so far, at every level.
func (s *Server) GetLog() string {
	return s.log.String()
}

func startInstance(t testing.TB, settings config.Config, listener net.Listener, clock *Clock, inbox *Inbox) *Server {
	t.Helper()
	log := &logBuffer{}
	logger := slog.New(slog.NewTextHandler(io.MultiWriter(log, t.Output()), &slog.HandlerOptions{Level: slog.LevelDebug}))
	instance, err := app.New(t.Context(), settings, clock.Now, logger)
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- instance.Serve(ctx, listener) }()
	httpClient := &http.Client{Transport: &http.Transport{}}
	stop := sync.OnceFunc(func() {
		httpClient.CloseIdleConnections()
		cancel()
		require.NoError(t, <-result)
		require.NoError(t, instance.Close())
	})
	t.Cleanup(stop)

	return &Server{
		URL:        "http://" + listener.Addr().String(),
		Config:     settings,
		App:        instance,
		DB:         instance.DB,
		Clock:      clock,
		Inbox:      inbox,
		Stop:       stop,
		t:          t,
		httpClient: httpClient,
		log:        log,
	}
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	return listen(t, "127.0.0.1:0")
}

func listen(t testing.TB, address string) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", address)
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
