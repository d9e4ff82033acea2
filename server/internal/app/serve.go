package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"stowmap/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 64 << 10
)

// Serve runs the instance until ctx is canceled. handler is a.Router or a wrapper around it.
// Requests in progress finish before the background workers stop, so their updates are published.
func (a *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	workerContext, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	defer stopWorkers()

	group, groupContext := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Jobs.Run(workerContext) })
	group.Go(func() error { return a.Hub.Run(workerContext) })
	group.Go(func() error {
		a.publisher.Run(workerContext)
		return nil
	})
	group.Go(func() error {
		defer stopWorkers()
		return a.serveHTTP(groupContext, listener, handler)
	})
	return errors.Join(group.Wait(), a.redisClient.Close())
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.MaxRequestDuration,
		WriteTimeout:      httpapi.MaxRequestDuration,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	a.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	a.Logger.InfoContext(ctx, "shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(fmt.Errorf("finish requests within %s: %w", shutdownTimeout, err), server.Close())
	}
	return nil
}
