package ratelimit

import (
	"context"
	"errors"
	"time"

	"github.com/redis/go-redis/v9"

	"woolwren/server/internal/keyring"
	"woolwren/server/internal/redisstore"
)

// Cooldown records until when Ravelry has asked for no calls with a token.
type Cooldown struct {
	redis *redisstore.Client
	now   func() time.Time
}

// NewCooldown returns a Cooldown that all instances share.
func NewCooldown(redis *redisstore.Client, now func() time.Time) *Cooldown {
	return &Cooldown{redis: redis, now: now}
}

// Start pauses token for duration.
func (c *Cooldown) Start(ctx context.Context, token string, duration time.Duration) error {
	return c.redis.Set(ctx, c.buildKey(token), c.now().Add(duration), duration).Err()
}

// GetRemaining returns how long token remains paused, or zero.
func (c *Cooldown) GetRemaining(ctx context.Context, token string) (time.Duration, error) {
	endsAt, err := c.redis.Get(ctx, c.buildKey(token)).Time()
	if errors.Is(err, redis.Nil) {
		return 0, nil
	}
	if err != nil {
		return 0, err
	}
	return max(endsAt.Sub(c.now()), 0), nil
}

func (c *Cooldown) buildKey(token string) string {
	return c.redis.Key("cooldown", keyring.HashSecret(token))
}
