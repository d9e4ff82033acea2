// Package clocktest provides a clock that moves only when a test advances it.
package clocktest

import (
	"sync"
	"time"
)

// Clock is a clock.Clock that is safe for concurrent use.
type Clock struct {
	mu  sync.Mutex
	now time.Time
}

// New returns a Clock stopped at the start of an hour.
func New() *Clock {
	return &Clock{now: time.Date(2026, time.March, 2, 10, 0, 0, 0, time.UTC)}
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	c.mu.Lock()
	defer c.mu.Unlock()
	return c.now
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mu.Lock()
	defer c.mu.Unlock()
	c.now = c.now.Add(duration)
}
