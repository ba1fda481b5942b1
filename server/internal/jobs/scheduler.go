// Package jobs runs periodic work once per interval across all replicas.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/robfig/cron/v3"
)

// A job with a longer interval is still checked this often, so that a failed run is retried and a
// restart does not postpone it.
const maximumCheckInterval = time.Minute

// A run that is recorded further ahead than this was claimed with a wrong clock, and is ignored.
const maximumClockSkew = time.Minute

// Job is periodic work. Run must be safe to repeat after a failure.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context, pool *pgxpool.Pool, now time.Time) error
}

// Scheduler runs jobs. Every field is required.
type Scheduler struct {
	Pool   *pgxpool.Pool
	Now    func() time.Time
	Logger *slog.Logger
	Jobs   []Job
}

// Run schedules the jobs until ctx is cancelled, and then waits for the running ones.
func (s *Scheduler) Run(ctx context.Context) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(s.Logger.Handler(), slog.LevelError))
	// Recover is innermost, because a panic would leave SkipIfStillRunning skipping forever.
	schedule := cron.New(cron.WithLocation(time.UTC),
		cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range s.Jobs {
		schedule.Schedule(cron.Every(min(job.Interval, maximumCheckInterval)), cron.FuncJob(func() {
			if err := s.runIfDue(ctx, job); err != nil && ctx.Err() == nil {
				s.Logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			}
		}))
	}
	schedule.Start()
	<-ctx.Done()
	<-schedule.Stop().Done()
}

// RunDueJobs runs, in order, each job that has not yet succeeded in its current interval.
func (s *Scheduler) RunDueJobs(ctx context.Context) error {
	for _, job := range s.Jobs {
		if err := s.runIfDue(ctx, job); err != nil {
			return fmt.Errorf("run job %s: %w", job.Name, err)
		}
	}
	return nil
}

// runIfDue uses an advisory lock to exclude concurrent runs, and job_runs to exclude consecutive
// ones. The lock has its own connection, so that jobs cannot exhaust the pool that they need.
// A failed run rolls its claim back.
func (s *Scheduler) runIfDue(ctx context.Context, job Job) (err error) {
	connection, err := pgx.ConnectConfig(ctx, s.Pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()

	return pgx.BeginFunc(ctx, connection, func(tx pgx.Tx) error {
		var hasLock bool
		err := tx.QueryRow(ctx, `SELECT pg_try_advisory_xact_lock(hashtext('job'), hashtext($1))`, job.Name).Scan(&hasLock)
		if err != nil || !hasLock {
			return err
		}
		now := s.Now()
		claim, err := tx.Exec(ctx, `
			INSERT INTO job_runs (name, scheduled_at) VALUES ($1, $2)
			ON CONFLICT (name) DO UPDATE SET scheduled_at = $2 WHERE job_runs.scheduled_at NOT BETWEEN $2 AND $3`,
			job.Name, now.Truncate(job.Interval), now.Add(maximumClockSkew))
		if err != nil || claim.RowsAffected() == 0 {
			return err
		}
		return job.Run(ctx, s.Pool, now)
	})
}
