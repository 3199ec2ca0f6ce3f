package testserver

import (
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// waitTimeout is reached only by a failing test.
const waitTimeout = 30 * time.Second

// Clock is the real time plus an offset. The server and the fake Ravelry share it.
type Clock struct{ offset atomic.Int64 }

// Now returns the clock's time.
func (c *Clock) Now() time.Time { return time.Now().Add(time.Duration(c.offset.Load())) }

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) { c.offset.Add(int64(duration)) }

// WaitUntil polls condition on the test's goroutine until it holds.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	ticker := time.NewTicker(10 * time.Millisecond)
	defer ticker.Stop()
	for !condition() {
		require.True(t, (<-ticker.C).Before(deadline), "the condition is still false after %s", waitTimeout)
	}
}

type logBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}
