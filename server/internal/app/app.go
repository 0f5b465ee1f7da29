// Package app assembles the server from its features and runs it.
package app

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"belfry/server/internal/clock"
	"belfry/server/internal/config"
	"belfry/server/internal/database"
	"belfry/server/internal/httpapi"
	"belfry/server/internal/i18n"
	"belfry/server/internal/jobs"
	"belfry/server/internal/mail"
	"belfry/server/internal/ratelimit"
)

const shutdownTimeout = 15 * time.Second

// App is one instance of the server.
type App struct {
	DB       *gorm.DB
	Handlers *httpapi.Handlers
	Jobs     *jobs.Runner

	redis  *redis.Client
	mailer mail.Sender
	// workers run beside the HTTP server, and return when their context is cancelled.
	workers []func(context.Context) error
}

// New connects to the services of settings and wires the features. The caller must Close the app.
func New(ctx context.Context, settings config.Config, now clock.Clock, logger *slog.Logger) (*App, error) {
	municipality, err := config.LoadMunicipality(settings.MunicipalityFile)
	if err != nil {
		return nil, err
	}
	catalog, err := i18n.NewCatalog(municipality.Language)
	if err != nil {
		return nil, err
	}
	mailer, err := mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return nil, err
	}
	redisClient, err := database.OpenRedis(settings.RedisURL)
	if err != nil {
		return nil, err
	}
	db, err := database.Open(settings.Database.URL, settings.Database.MaxConnections, now, logger)
	if err != nil {
		return nil, errors.Join(err, redisClient.Close())
	}

	app := &App{
		DB: db,
		Handlers: &httpapi.Handlers{
			Config:       settings,
			Municipality: municipality,
			Catalog:      catalog,
			Limiter:      ratelimit.New(redisClient, settings.RedisNamespace, settings.RateLimitFactor, logger),
			Logger:       logger,
			Now:          now,
		},
		Jobs:   jobs.NewRunner(redisClient, settings.RedisURL, settings.RedisNamespace, logger),
		redis:  redisClient,
		mailer: mailer,
	}
	if err := database.CheckMigrated(ctx, db); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if err := app.wireFeatures(); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Serve handles requests and runs the jobs until ctx is cancelled. It then lets the active
// requests finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	listener, err := addTLS(listener, a.Handlers.Config)
	if err != nil {
		return err
	}
	server := httpapi.NewServer(a.Handlers)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Listener(listener) })
	group.Go(func() error { return a.Jobs.Run(ctx) })
	for _, worker := range a.workers {
		group.Go(func() error { return worker(ctx) })
	}
	group.Go(func() error {
		<-ctx.Done()
		a.Handlers.Logger.Info("shutting down")
		err := server.ShutdownWithTimeout(shutdownTimeout)
		// Shutdown closes the listener only if the server has already started to accept.
		_ = listener.Close()
		if errors.Is(err, context.DeadlineExceeded) {
			a.Handlers.Logger.Warn("requests still active at shutdown", "timeout", shutdownTimeout.String())
			return nil
		}
		return err
	})
	return group.Wait()
}

// Close releases the connections to PostgreSQL and Redis.
func (a *App) Close() error {
	return errors.Join(database.Close(a.DB), a.redis.Close())
}

func addTLS(listener net.Listener, settings config.Config) (net.Listener, error) {
	if settings.TLSCertFile == "" {
		return listener, nil
	}
	certificate, err := tls.LoadX509KeyPair(settings.TLSCertFile, settings.TLSKeyFile)
	if err != nil {
		return nil, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	return tls.NewListener(listener, &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12}), nil
}
