package ratelimit_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/clock/clocktest"
	"stowmap/server/internal/database/databasetest"
	"stowmap/server/internal/ratelimit"
)

var onePerHour = ratelimit.Rule{Name: "events", Limit: 1, Window: time.Hour}

func TestLimitHoldsUnderParallelEvents(t *testing.T) {
	t.Parallel()
	limiter := ratelimit.NewDatabaseLimiter(databasetest.Open(t), clocktest.New())
	rule := ratelimit.Rule{Name: "events", Limit: 7, Window: time.Hour}

	var allowedCount atomic.Int64
	var events sync.WaitGroup
	for range 30 {
		events.Go(func() {
			if limiter.RecordEvent(t.Context(), rule, "ada") == nil {
				allowedCount.Add(1)
			}
		})
	}
	events.Wait()

	assert.EqualValues(t, rule.Limit, allowedCount.Load())
}

func TestRefusedEventDoesNotExtendWindow(t *testing.T) {
	t.Parallel()
	clock := clocktest.New()
	limiter := ratelimit.NewDatabaseLimiter(databasetest.Open(t), clock)
	require.NoError(t, limiter.RecordEvent(t.Context(), onePerHour, "ada"))

	clock.Advance(59 * time.Minute)
	assert.Equal(t, apperror.RateLimited, apperror.CodeOf(limiter.RecordEvent(t.Context(), onePerHour, "ada")))
	clock.Advance(time.Minute)
	assert.NoError(t, limiter.RecordEvent(t.Context(), onePerHour, "ada"))
}

func TestPurgeKeepsOpenWindows(t *testing.T) {
	t.Parallel()
	db, clock := databasetest.Open(t), clocktest.New()
	limiter := ratelimit.NewDatabaseLimiter(db, clock)
	require.NoError(t, limiter.RecordEvent(t.Context(), onePerHour, "expired"))
	clock.Advance(time.Hour)
	require.NoError(t, limiter.RecordEvent(t.Context(), onePerHour, "open"))

	require.NoError(t, limiter.PurgeExpiredWindows(t.Context()))

	var windowCount int64
	require.NoError(t, db.Table("rate_limit_windows").Count(&windowCount).Error)
	assert.EqualValues(t, 1, windowCount)
	assert.Equal(t, apperror.RateLimited, apperror.CodeOf(limiter.RecordEvent(t.Context(), onePerHour, "open")))
}
