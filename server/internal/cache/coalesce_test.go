package cache

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"golang.org/x/sync/singleflight"
)

type outcome struct {
	value string
	err   error
}

// startCaller returns when the caller is blocked or done. It must run in a synctest bubble.
func startCaller(ctx context.Context, group *singleflight.Group, load func(context.Context) (string, error)) <-chan outcome {
	outcomes := make(chan outcome, 1)
	go func() {
		value, err := coalesce(ctx, group, "key", load)
		outcomes <- outcome{value: value, err: err}
	}()
	synctest.Wait()
	return outcomes
}

func TestFailureReachesOnlyTheCallerThatRanTheLoad(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var group singleflight.Group
		errExpiredToken, release := errors.New("expired token"), make(chan struct{})
		first := startCaller(t.Context(), &group, func(context.Context) (string, error) {
			<-release
			return "", errExpiredToken
		})
		second := startCaller(t.Context(), &group, func(context.Context) (string, error) { return "page", nil })

		close(release)

		assert.Equal(t, outcome{err: errExpiredToken}, <-first)
		assert.Equal(t, outcome{value: "page"}, <-second)
	})
}

func TestCancellationOfTheFirstCallerDoesNotEndTheSharedLoad(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var group singleflight.Group
		var loadCount atomic.Int32
		release := make(chan struct{})
		load := func(ctx context.Context) (string, error) {
			loadCount.Add(1)
			<-release
			return "page", ctx.Err()
		}
		firstCtx, cancelFirst := context.WithCancel(t.Context())
		first, second := startCaller(firstCtx, &group, load), startCaller(t.Context(), &group, load)

		cancelFirst()
		assert.ErrorIs(t, (<-first).err, context.Canceled)
		close(release)

		assert.Equal(t, outcome{value: "page"}, <-second)
		assert.EqualValues(t, 1, loadCount.Load())
	})
}

func TestPanicInALoadBecomesAnError(t *testing.T) {
	_, err := coalesce(t.Context(), &singleflight.Group{}, "key", func(context.Context) (string, error) { panic("bad record") })

	assert.ErrorContains(t, err, "bad record")
}
