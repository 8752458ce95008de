package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"porukam/server/internal/job"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 2 * time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 15 * time.Second
)

// Serve relays events and answers requests with handler, which is Router or wraps it. When ctx ends
// it closes the sockets, so that clients reconnect to another process, and finishes the requests in progress.
func (a *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		a.listener.Run(ctx)
		a.hub.Close()
		return nil
	})
	group.Go(func() error { return ServeHTTP(ctx, listener, handler) })
	return group.Wait()
}

// RunJobs runs the background jobs on their schedules until ctx ends.
func (a *App) RunJobs(ctx context.Context) {
	job.RunOnSchedule(ctx, a.Jobs, a.Metrics)
}

// ServeHTTP serves handler until ctx ends, then shuts down gracefully.
func ServeHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{Handler: handler, ReadHeaderTimeout: readHeaderTimeout, ReadTimeout: readTimeout, IdleTimeout: idleTimeout, MaxHeaderBytes: 16 << 10}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}
