package job

import (
	"context"
	"errors"
	"time"

	"github.com/hibiken/asynq"
)

const (
	purgeTaskType   = "purge"
	purgeRetryCount = 3
)

// PurgeFunc deletes one kind of expired data. It must be idempotent.
type PurgeFunc func(ctx context.Context) error

// RunPurges runs every purge in order, including those after one that fails.
func (r *Runner) RunPurges(ctx context.Context) error {
	var err error
	for _, purge := range r.Purges {
		err = errors.Join(err, purge(ctx))
	}
	return err
}

func (r *Runner) enqueuePurge(ctx context.Context) error {
	scheduledAt := time.Now().UTC().Round(r.PurgeInterval)
	task := asynq.NewTask(purgeTaskType, nil, asynq.MaxRetry(purgeRetryCount))
	return r.enqueueOnce(ctx, task, scheduledAt.Format(time.RFC3339))
}
