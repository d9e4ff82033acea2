// Package ratelimit counts events in fixed windows. The counters are in PostgreSQL, so that they
// hold across instances and while Redis is down.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"stowmap/server/internal/apperror"
	"stowmap/server/internal/clock"
)

// Rule allows each subject Limit events in a Window, which starts with the first event.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules.
type Limiter interface {
	// RecordEvent returns an apperror.RateLimited error if the event exceeds the rule's limit.
	RecordEvent(ctx context.Context, rule Rule, subject string) error
	// PurgeExpiredWindows deletes the counters whose window has ended.
	PurgeExpiredWindows(ctx context.Context) error
}

// DatabaseLimiter is the Limiter backed by PostgreSQL.
type DatabaseLimiter struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewDatabaseLimiter returns a DatabaseLimiter.
func NewDatabaseLimiter(db *gorm.DB, clock clock.Clock) *DatabaseLimiter {
	return &DatabaseLimiter{db: db, clock: clock}
}

// countEventSQL hashes the subject, which can be an address and outlives a deleted account.
const countEventSQL = `
	INSERT INTO rate_limit_windows AS stored (rule, subject_hash, event_count, expires_at)
	VALUES (@rule, sha256(convert_to(@subject, 'UTF8')), 1, @expires_at)
	ON CONFLICT (rule, subject_hash) DO UPDATE SET
		event_count = CASE WHEN stored.expires_at > @now THEN stored.event_count + 1 ELSE 1 END,
		expires_at = CASE WHEN stored.expires_at > @now THEN stored.expires_at ELSE excluded.expires_at END
	RETURNING event_count`

// RecordEvent implements Limiter.
func (l *DatabaseLimiter) RecordEvent(ctx context.Context, rule Rule, subject string) error {
	now := l.clock.Now()
	arguments := map[string]any{"rule": rule.Name, "subject": subject, "now": now, "expires_at": now.Add(rule.Window)}
	var eventCount int
	if err := l.db.WithContext(ctx).Raw(countEventSQL, arguments).Scan(&eventCount).Error; err != nil {
		return fmt.Errorf("count event for rule %s: %w", rule.Name, err)
	}
	if eventCount > rule.Limit {
		return apperror.Errorf(apperror.RateLimited, "%s exceeds the limit of %d in %s", rule.Name, rule.Limit, rule.Window)
	}
	return nil
}

// PurgeExpiredWindows implements Limiter.
func (l *DatabaseLimiter) PurgeExpiredWindows(ctx context.Context) error {
	err := l.db.WithContext(ctx).Exec("DELETE FROM rate_limit_windows WHERE expires_at <= ?", l.clock.Now()).Error
	if err != nil {
		return fmt.Errorf("purge rate limit windows: %w", err)
	}
	return nil
}
