// Command belfry runs and administers the Belfry server.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
)

const usage = `Usage:
  belfry serve                  Serve the API and run the background jobs
  belfry migrate                Apply the pending database migrations
  belfry grant-role EMAIL ROLE  Assign resident, editor or maintainer, creating the account if needed
  belfry delete-account EMAIL   Delete an account with its posts, hearts and flags

Settings come from environment variables; see docs/configuration.md.`

var errUsage = errors.New("invalid arguments")

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()))
	stop()
	if errors.Is(err, errUsage) {
		fmt.Fprintln(os.Stderr, usage)
		os.Exit(2)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, "belfry:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string) error {
	if len(arguments) == 0 {
		return errUsage
	}
	switch command, operands := arguments[0], arguments[1:]; {
	case command == "serve" && len(operands) == 0:
		return serve(ctx, environment)
	case command == "migrate" && len(operands) == 0:
		return migrate(ctx, environment)
	case command == "grant-role" && len(operands) == 2:
		return grantRole(ctx, environment, operands[0], operands[1]) //nolint:gosec // The case checks the length.
	case command == "delete-account" && len(operands) == 1:
		return deleteAccount(ctx, environment, operands[0])
	case command == "help", command == "--help", command == "-h":
		fmt.Println(usage)
		return nil
	default:
		return errUsage
	}
}
