package testserver

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// waitTimeout is reached only by a failing test.
const waitTimeout = time.Minute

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
