// Package redistest isolates tests from each other on the Redis server that REDIS_URL names.
package redistest

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"testing"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/config"
	"stowmap/server/internal/waittest"
)

// CheckServer returns an error that says what to do if Redis is unreachable.
func CheckServer(ctx context.Context) error {
	cfg, err := config.LoadSection[config.Redis]()
	if err != nil {
		return err
	}
	client, err := cfg.NewClient()
	if err != nil {
		return err
	}
	if err := errors.Join(client.Ping(ctx).Err(), client.Close()); err != nil {
		return fmt.Errorf("connect to Redis (start it, or set REDIS_URL): %w", err)
	}
	return nil
}

// CreateNamespace returns settings with a unique namespace that is deleted when the test ends.
func CreateNamespace(tb testing.TB) config.Redis {
	tb.Helper()
	require.NoError(tb, CheckServer(tb.Context()))
	cfg, err := config.LoadSection[config.Redis]()
	require.NoError(tb, err)
	cfg.Namespace = "stowmap_test_" + rand.Text()
	tb.Cleanup(func() { require.NoError(tb, DeleteNamespace(context.Background(), cfg)) })
	return cfg
}

// OpenClient returns a client that is closed when the test ends.
func OpenClient(tb testing.TB, cfg config.Redis) *redis.Client {
	tb.Helper()
	client, err := cfg.NewClient()
	require.NoError(tb, err)
	tb.Cleanup(func() { require.NoError(tb, client.Close()) })
	return client
}

// WaitForSubscribers returns once instanceCount instances receive the namespace's live updates.
func WaitForSubscribers(tb testing.TB, cfg config.Redis, instanceCount int64) {
	tb.Helper()
	client := OpenClient(tb, cfg)
	waittest.Until(tb, "the instances subscribe", func() bool {
		return client.PubSubNumSub(tb.Context(), cfg.Namespace).Val()[cfg.Namespace] == instanceCount
	})
}

// DeleteNamespace deletes the job queue of cfg.Namespace and the counters that asynq keeps for it.
func DeleteNamespace(ctx context.Context, cfg config.Redis) (err error) {
	client, err := cfg.NewClient()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, client.Close()) }()

	keys := client.Scan(ctx, 0, "asynq:{"+cfg.Namespace+"}:*", 1000).Iterator()
	for key := range keys.Vals(ctx) {
		if err := client.Del(ctx, key).Err(); err != nil {
			return fmt.Errorf("delete Redis key %s: %w", key, err)
		}
	}
	if err := keys.Err(); err != nil {
		return fmt.Errorf("list keys of Redis namespace %s: %w", cfg.Namespace, err)
	}
	err = asynq.NewInspectorFromRedisClient(client).DeleteQueue(cfg.Namespace, true)
	if err != nil && !errors.Is(err, asynq.ErrQueueNotFound) {
		return fmt.Errorf("delete queue %s: %w", cfg.Namespace, err)
	}
	return nil
}
