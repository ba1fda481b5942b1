// Command dev runs the server for development. It creates, migrates and seeds its database, and
// serves plain HTTP on loopback. Run it from the server directory.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"math"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"uptower/dev/fakeassistant"
	"uptower/dev/seed"
	"uptower/internal/application"
	"uptower/internal/secret"
)

const (
	defaultListenAddress = "127.0.0.1:8080"
	accountsPath         = "../dev/accounts.json"
	// Fixed, so that sessions and enrolments survive a restart.
	secretKey = "development-only-secret-key-0123456789"
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	isMediaInMemory := flag.Bool("in-memory-media", false, "keep attachments in memory instead of in MEDIA_STORE")
	isAssistantFake := flag.Bool("fake-assistant", false, "answer every question with the newest reports")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	keys, err := secret.DeriveKeys(secretKey)
	if err != nil {
		return err
	}
	mediaStore, err := openMediaStore(ctx, *isMediaInMemory)
	if err != nil {
		return err
	}
	defer func() { _ = mediaStore.Close() }()

	if err := seed.Load(ctx, pool, keys, accountsPath, time.Now()); err != nil {
		return err
	}

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	options := application.NewOptions(pool, keys, logger)
	options.MailSender = logMailSender{}
	options.MediaStore = mediaStore
	if *isAssistantFake {
		options.AssistantProvider = fakeassistant.Provider{}
	}
	// Every preview tab and load generator has the loopback address.
	options.AddressRequestLimit = math.MaxInt32
	app, err := application.New(options)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", cmp.Or(os.Getenv("LISTEN_ADDRESS"), defaultListenAddress))
	if err != nil {
		return fmt.Errorf("set LISTEN_ADDRESS to a free address: %w", err)
	}
	fmt.Printf("Uptower dev server: http://%s\n", listener.Addr())
	return app.Run(ctx, listener)
}
