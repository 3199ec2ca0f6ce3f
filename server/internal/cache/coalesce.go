package cache

import (
	"context"
	"fmt"
	"runtime/debug"
	"time"

	"golang.org/x/sync/singleflight"
)

const (
	loadTimeout = 25 * time.Second
	// maxSharedAttempts bounds how many failures of other callers one caller waits for.
	maxSharedAttempts = 2
)

// coalesce runs one load for concurrent callers with the same key, and shares only its success.
// A failure may be specific to the token of the caller that ran the load, so the other callers try
// again. The load's context is detached: one caller's cancellation does not fail the others.
func coalesce[T any](
	ctx context.Context, group *singleflight.Group, key string, load func(context.Context) (T, error),
) (T, error) {
	for range maxSharedAttempts {
		isOwnLoad := false
		results := group.DoChan(key, func() (any, error) {
			isOwnLoad = true
			loadCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
			defer cancel()
			return recoverLoad(loadCtx, load)
		})
		select {
		case <-ctx.Done():
			var zero T
			return zero, ctx.Err()
		case result := <-results:
			if result.Err == nil || isOwnLoad {
				value, _ := result.Val.(T)
				return value, result.Err
			}
		}
	}
	return load(ctx)
}

// recoverLoad converts a panic to an error. The load runs outside the request's goroutine, where
// a panic would end the process.
func recoverLoad[T any](ctx context.Context, load func(context.Context) (T, error)) (value T, err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("cache load panicked: %v\n%s", recovered, debug.Stack())
		}
	}()
	return load(ctx)
}
