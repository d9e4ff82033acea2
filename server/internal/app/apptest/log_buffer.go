package apptest

import (
	"strings"
	"sync"
	"testing"
)

// LogBuffer collects a server's log. It is safe for concurrent use.
type LogBuffer struct {
	mu   sync.Mutex
	text strings.Builder
}

// NewLogBuffer returns a LogBuffer that is printed if the test fails.
func NewLogBuffer(tb testing.TB) *LogBuffer {
	tb.Helper()
	buffer := &LogBuffer{}
	tb.Cleanup(func() {
		if tb.Failed() {
			tb.Log("server log:\n" + buffer.String())
		}
	})
	return buffer
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mu.Lock()
	defer b.mu.Unlock()
	return b.text.Write(data)
}

func (b *LogBuffer) String() string {
	b.mu.Lock()
	defer b.mu.Unlock()
	return b.text.String()
}
