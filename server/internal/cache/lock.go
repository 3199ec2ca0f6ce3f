package cache

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"woolwren/server/internal/apperror"
)

const (
	// loadLockDuration bounds the delay that a hung or killed instance causes on the others.
	loadLockDuration     = 5 * time.Second
	loadLockPollInterval = 25 * time.Millisecond
)

// lockLoad waits until no other instance loads loadKey, for at most loadLockDuration. The lock only
// saves upstream calls: two loads that overlap after it expires both store a valid entry.
func (s *Store) lockLoad(ctx context.Context, loadKey string) (unlock func(), err error) {
	key := s.Redis.Key("cache-load", fmt.Sprintf("%x", sha256.Sum256([]byte(loadKey))))
	for range loadLockDuration / loadLockPollInterval {
		isLocked, err := s.Redis.SetNX(ctx, key, "", loadLockDuration).Result()
		if err != nil {
			return nil, apperror.Wrap(apperror.Unavailable, "the cache load cannot be locked", err)
		}
		if isLocked {
			// If the deletion fails, the lock expires.
			return func() { s.Redis.Del(ctx, key) }, nil
		}
		time.Sleep(loadLockPollInterval)
	}
	return func() {}, nil
}
