// Package job runs background work on an asynq queue that all instances share.
package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"stowmap/server/internal/share"
)

const (
	workerCount       = 4
	queuePollInterval = 250 * time.Millisecond
)

// Runner enqueues and processes jobs. All fields are required.
type Runner struct {
	Redis  *redis.Client
	Queue  string
	Outbox *share.Outbox
	Purges []PurgeFunc
	// PurgeInterval is the time between purge jobs.
	PurgeInterval time.Duration
	Logger        *slog.Logger
}

// Run works until ctx is canceled and the active jobs have ended. While Redis is down, it waits.
func (r *Runner) Run(ctx context.Context) error {
	handlers := asynq.NewServeMux()
	handlers.HandleFunc(invitationMailTaskType, r.handleInvitationMail)
	handlers.HandleFunc(purgeTaskType, func(ctx context.Context, _ *asynq.Task) error { return r.RunPurges(ctx) })

	server := asynq.NewServerFromRedisClient(r.Redis, asynq.Config{
		Queues:            map[string]int{r.Queue: 1},
		Concurrency:       workerCount,
		RetryDelayFunc:    computeRetryDelay,
		TaskCheckInterval: queuePollInterval,
		ErrorHandler:      asynq.ErrorHandlerFunc(r.logFailure),
		Logger:            asynqLogger{r.Logger.With("component", "asynq")},
		LogLevel:          asynq.WarnLevel,
	})
	if err := server.Start(handlers); err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer server.Shutdown()

	var producers sync.WaitGroup
	producers.Go(func() { r.runPeriodically(ctx, outboxPollInterval, r.relayInvitationMail) })
	producers.Go(func() { r.runPeriodically(ctx, r.PurgeInterval, r.enqueuePurge) })
	producers.Wait()
	return nil
}

// runPeriodically calls produce at each multiple of interval on the wall clock, so that restarts
// do not postpone it.
func (r *Runner) runPeriodically(ctx context.Context, interval time.Duration, produce func(context.Context) error) {
	for {
		nextRun := time.Now().Truncate(interval).Add(interval)
		select {
		case <-ctx.Done():
			return
		case <-time.After(time.Until(nextRun)):
		}
		if err := produce(ctx); err != nil && ctx.Err() == nil {
			r.Logger.WarnContext(ctx, "enqueueing jobs failed", "error", err)
		}
	}
}

// enqueueOnce does nothing if the queue holds a task with the same type and key, so that several
// instances can produce the same job.
func (r *Runner) enqueueOnce(ctx context.Context, task *asynq.Task, key string) error {
	taskID := task.Type() + ":" + key
	_, err := asynq.NewClientFromRedisClient(r.Redis).
		EnqueueContext(ctx, task, asynq.Queue(r.Queue), asynq.TaskID(taskID), asynq.Retention(time.Hour))
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
		return fmt.Errorf("enqueue task %s: %w", taskID, err)
	}
	return nil
}

func (r *Runner) logFailure(ctx context.Context, task *asynq.Task, err error) {
	retryCount, _ := asynq.GetRetryCount(ctx)
	r.Logger.ErrorContext(ctx, "job failed", "task_type", task.Type(), "retry_count", retryCount, "error", err)
}

// computeRetryDelay doubles from one second.
func computeRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return time.Second << retryCount
}
