package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"

	"gorm.io/gorm"

	"belfry/server/internal/account"
	"belfry/server/internal/app"
	"belfry/server/internal/clock"
	"belfry/server/internal/config"
	"belfry/server/internal/database"
)

func serve(ctx context.Context, environment map[string]string) error {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	slog.SetDefault(logger)

	instance, err := app.New(ctx, settings, clock.System, logger)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return errors.Join(fmt.Errorf("listen on LISTEN_ADDRESS: %w", err), instance.Close())
	}
	logger.Info("listening", "address", listener.Addr().String(), "public_url", settings.PublicURL)
	return errors.Join(instance.Serve(ctx, listener), instance.Close())
}

func migrate(ctx context.Context, environment map[string]string) error {
	return useDatabase(environment, func(db *gorm.DB) error {
		if err := database.Migrate(ctx, db); err != nil {
			return err
		}
		fmt.Println("The database schema is up to date.")
		return nil
	})
}

func grantRole(ctx context.Context, environment map[string]string, email, role string) error {
	return useDatabase(environment, func(db *gorm.DB) error {
		if err := database.CheckMigrated(ctx, db); err != nil {
			return err
		}
		user, err := account.NewUsers(db).GrantRole(ctx, email, account.Role(role))
		if err != nil {
			return err
		}
		fmt.Printf("%s now has the role %s.\n", user.Email, user.Role)
		return nil
	})
}

// deleteAccount needs all settings, because every feature takes part in a deletion.
func deleteAccount(ctx context.Context, environment map[string]string, email string) (err error) {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	instance, err := app.New(ctx, settings, clock.System, slog.Default())
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, instance.Close()) }()

	user, err := instance.Handlers.Users.GetByEmail(ctx, email)
	if err != nil {
		return err
	}
	if err := instance.Handlers.PersonalData.Delete(ctx, user.ID); err != nil {
		return err
	}
	fmt.Printf("The account %s has been deleted.\n", user.Email)
	return nil
}

func useDatabase(environment map[string]string, use func(*gorm.DB) error) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	db, err := database.Open(settings.URL, settings.MaxConnections, clock.System, slog.Default())
	if err != nil {
		return err
	}
	return errors.Join(use(db), database.Close(db))
}
