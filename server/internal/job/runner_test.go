package job_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"stowmap/server/internal/database/databasetest"
	"stowmap/server/internal/job"
	"stowmap/server/internal/redistest"
	"stowmap/server/internal/share"
	"stowmap/server/internal/waittest"
)

func TestPurgeJobRunsRepeatedly(t *testing.T) {
	var purgeCount atomic.Int64
	countPurge := func(context.Context) error {
		purgeCount.Add(1)
		return nil
	}
	redisConfig := redistest.CreateNamespace(t)
	runner := job.Runner{
		Redis:         redistest.OpenClient(t, redisConfig),
		Queue:         redisConfig.Namespace,
		Outbox:        &share.Outbox{DB: databasetest.Open(t)},
		Purges:        []job.PurgeFunc{countPurge},
		PurgeInterval: time.Second,
		Logger:        slog.New(slog.NewTextHandler(t.Output(), nil)),
	}

	runResult := make(chan error, 1)
	go func() { runResult <- runner.Run(t.Context()) }()
	t.Cleanup(func() { assert.NoError(t, <-runResult) })

	waittest.Until(t, "the purge has run twice", func() bool { return purgeCount.Load() >= 2 })
}

func TestFailedPurgeDoesNotPreventLaterOnes(t *testing.T) {
	firstErr, secondErr := errors.New("first purge failed"), errors.New("second purge failed")
	runner := job.Runner{Purges: []job.PurgeFunc{
		func(context.Context) error { return firstErr },
		func(context.Context) error { return secondErr },
	}}

	err := runner.RunPurges(t.Context())

	assert.ErrorIs(t, err, firstErr)
	assert.ErrorIs(t, err, secondErr)
}
