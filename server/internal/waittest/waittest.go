// Package waittest lets a test wait for the result of background work.
package waittest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// Timeout only ends a test that is failing, so it allows for a heavily loaded machine.
const Timeout = 90 * time.Second

const pollInterval = 10 * time.Millisecond

// Until returns once condition is true, and fails the test after Timeout.
func Until(tb testing.TB, description string, condition func() bool) {
	tb.Helper()
	require.Eventually(tb, condition, Timeout, pollInterval, "waiting until %s", description)
}
