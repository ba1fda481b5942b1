// Command uptower is the production entry. docs/operations/settings.md lists its settings.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	// Site timezones must work on a host without a timezone database.
	_ "time/tzdata"

	"uptower/internal/config"
	"uptower/migrations"
)

const usage = `Usage: uptower COMMAND [FLAGS]

Commands:
  migrate          Apply the database migrations
  create-site      Create a site and invite its first supervisor
  serve            Serve the API
  recover-account  Reset an account's password, second factor and lock

Settings come from environment variables. "uptower COMMAND -h" lists a command's flags.
`

var commands = map[string]func(ctx context.Context, arguments []string) error{
	"migrate":         runMigrate,
	"create-site":     runCreateSite,
	"serve":           runServe,
	"recover-account": runRecoverAccount,
}

func main() {
	if len(os.Args) < 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	commandName := os.Args[1]
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := commands[commandName](ctx, os.Args[2:]); err != nil {
		fmt.Fprintf(os.Stderr, "uptower %s: %v\n", commandName, err)
		os.Exit(1)
	}
}

func runMigrate(_ context.Context, arguments []string) error {
	if err := parseRequiredFlags(newFlagSet(), arguments); err != nil {
		return err
	}
	settings, err := config.Load[config.Database](os.Environ())
	if err != nil {
		return err
	}
	if err := migrations.Apply(settings.DatabaseURL); err != nil {
		return err
	}
	fmt.Println("The database is up to date.")
	return nil
}
