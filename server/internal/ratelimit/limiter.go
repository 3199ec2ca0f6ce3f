// Package ratelimit keeps rate limits in Redis, so that they hold across instances.
package ratelimit

import (
	"context"
	"time"

	"github.com/go-redis/redis_rate/v10"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/redisstore"
)

// Limit allows a burst of Count events and refills at Count per Period.
type Limit struct {
	Count  int
	Period time.Duration
}

// Limiter counts events per key.
type Limiter struct {
	redis   *redisstore.Client
	limiter *redis_rate.Limiter
}

// NewLimiter returns a limiter whose keys are in the client's namespace.
func NewLimiter(redis *redisstore.Client) *Limiter {
	return &Limiter{redis: redis, limiter: redis_rate.NewLimiter(redis.Client)}
}

// Allow counts one event and returns a RateLimited error if key has exceeded limit.
func (l *Limiter) Allow(ctx context.Context, key string, limit Limit) error {
	result, err := l.limiter.Allow(ctx, l.redis.Key(key), redis_rate.Limit{
		Rate: limit.Count, Burst: limit.Count, Period: limit.Period,
	})
	if err != nil {
		return apperror.Wrap(apperror.Unavailable, "the rate limit cannot be checked", err)
	}
	if result.Allowed == 0 {
		return &apperror.Error{Code: apperror.RateLimited, Message: "too many requests", RetryAfter: result.RetryAfter}
	}
	return nil
}
