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
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return serve(ctx, environment)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return migrate(ctx, environment)
	case len(arguments) == 3 && arguments[0] == "grant-role":
		return grantRole(ctx, environment, arguments[1], arguments[2])
	case len(arguments) == 1 && (arguments[0] == "help" || arguments[0] == "--help" || arguments[0] == "-h"):
		fmt.Println(usage)
		return nil
	default:
		return errUsage
	}
}
