package application

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout  = 20 * time.Second
	writeTimeout       = 5 * time.Minute
	idleTimeout        = 2 * time.Minute
	shutdownTimeout    = 25 * time.Second
	maximumHeaderBytes = 32 << 10
)

// Run serves requests and runs the periodic jobs until ctx is cancelled.
func (a *Application) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Serve(ctx, listener) })
	group.Go(func() error {
		a.Scheduler.Run(ctx)
		return nil
	})
	return group.Wait()
}

// Serve is like Run, without the jobs. When ctx is cancelled it stops accepting connections and
// gives the requests in progress shutdownTimeout to finish.
func (a *Application) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       a.options.ReadTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maximumHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.options.Logger.Handler(), slog.LevelWarn),
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		a.hub.Run(ctx)
		return nil
	})
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		if err := server.Shutdown(shutdownCtx); err != nil {
			a.options.Logger.Warn("closing unfinished requests", "error", err)
			return server.Close()
		}
		return nil
	})
	return group.Wait()
}
