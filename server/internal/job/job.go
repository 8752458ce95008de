// Package job runs background work on a schedule.
package job

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/robfig/cron/v3"
)

const runTimeout = 2 * time.Minute

// Job is periodic work. Every server process runs it, so Run must claim any rows that it works on.
type Job struct {
	Name string
	// Interval is a whole number of seconds.
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RunOnSchedule runs jobs until ctx ends, then waits for the runs in progress. A job never overlaps itself.
func RunOnSchedule(ctx context.Context, jobs []Job, metrics prometheus.Registerer) {
	failures := promauto.With(metrics).NewCounterVec(prometheus.CounterOpts{
		Name: "porukam_job_failures_total",
		Help: "Background job runs that returned an error.",
	}, []string{"job"})

	logger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	for _, job := range jobs {
		scheduler.Schedule(cron.Every(job.Interval), cron.FuncJob(func() {
			runCtx, cancel := context.WithTimeout(ctx, runTimeout)
			defer cancel()
			if err := job.Run(runCtx); err != nil && ctx.Err() == nil {
				failures.WithLabelValues(job.Name).Inc()
				slog.Error("job failed", "job", job.Name, "error", err)
			}
		}))
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

// RunOnce runs each job in order and stops at the first error.
func RunOnce(ctx context.Context, jobs []Job) error {
	for _, job := range jobs {
		if err := job.Run(ctx); err != nil {
			return fmt.Errorf("job %s: %w", job.Name, err)
		}
	}
	return nil
}
