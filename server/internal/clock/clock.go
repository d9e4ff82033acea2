// Package clock makes the current time injectable.
package clock

import "time"

// Clock reports the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current time in UTC, at PostgreSQL's precision of one microsecond.
func (System) Now() time.Time { return time.Now().UTC().Truncate(time.Microsecond) }
