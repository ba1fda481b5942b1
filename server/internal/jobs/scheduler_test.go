package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"uptower/internal/apitest"
	"uptower/internal/databasetest"
	"uptower/internal/jobs"
)

func createScheduler(t *testing.T, run func() error) (*jobs.Scheduler, *apitest.Clock) {
	t.Helper()
	t.Parallel()
	clock := apitest.NewClock()
	job := jobs.Job{
		Name:     "test_job",
		Interval: time.Second,
		Run:      func(context.Context, *pgxpool.Pool, time.Time) error { return run() },
	}
	return &jobs.Scheduler{Pool: databasetest.NewPool(t), Now: clock.Now, Logger: slog.Default(), Jobs: []jobs.Job{job}}, clock
}

func TestJobRunsOncePerIntervalAcrossReplicas(t *testing.T) {
	runCount := 0
	scheduler, clock := createScheduler(t, func() error { runCount++; return nil })
	replica := *scheduler

	for range 2 {
		require.NoError(t, scheduler.RunDueJobs(t.Context()))
		require.NoError(t, replica.RunDueJobs(t.Context()))
		clock.Advance(time.Second)
	}

	require.Equal(t, 2, runCount)
}

func TestReplicaSkipsAJobThatIsStillRunningInTheNextInterval(t *testing.T) {
	started, finish := make(chan struct{}, 2), make(chan struct{})
	scheduler, clock := createScheduler(t, func() error {
		started <- struct{}{}
		<-finish
		return nil
	})
	firstResult := make(chan error)
	go func() { firstResult <- scheduler.RunDueJobs(t.Context()) }()
	<-started
	clock.Advance(time.Second)

	require.NoError(t, scheduler.RunDueJobs(t.Context()))

	require.Empty(t, started)
	close(finish)
	require.NoError(t, <-firstResult)
}

func TestJobResumesAfterAClockThatWasAheadIsCorrected(t *testing.T) {
	runCount := 0
	scheduler, clock := createScheduler(t, func() error { runCount++; return nil })
	require.NoError(t, scheduler.RunDueJobs(t.Context()))

	clock.Advance(-time.Hour)
	require.NoError(t, scheduler.RunDueJobs(t.Context()))

	require.Equal(t, 2, runCount)
}

func TestReplicaWhoseClockIsSlightlyBehindDoesNotRepeatAJob(t *testing.T) {
	runCount := 0
	scheduler, clock := createScheduler(t, func() error { runCount++; return nil })
	require.NoError(t, scheduler.RunDueJobs(t.Context()))

	clock.Advance(-5 * time.Second)
	require.NoError(t, scheduler.RunDueJobs(t.Context()))

	require.Equal(t, 1, runCount)
}

func TestFailedJobRunsAgainInTheSameInterval(t *testing.T) {
	expectedErr := errors.New("job failure")
	scheduler, _ := createScheduler(t, func() error { return expectedErr })

	require.ErrorIs(t, scheduler.RunDueJobs(t.Context()), expectedErr)
	require.ErrorIs(t, scheduler.RunDueJobs(t.Context()), expectedErr)
}

func TestRunStartsJobsUntilItIsCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	runCount := 0
	scheduler, _ := createScheduler(t, func() error { runCount++; cancel(); return nil })

	scheduler.Run(ctx)

	require.Equal(t, 1, runCount)
}
