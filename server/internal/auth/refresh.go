package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/keyring"
	"woolwren/server/internal/ravelry"
)

const (
	refreshResultLifetime = 10 * time.Minute
	// refreshLockLifetime bounds both the work under the lock and the wait after a crash.
	refreshLockLifetime = 20 * time.Second
	refreshPollInterval = 50 * time.Millisecond
	// profileTimeout bounds how long the optional profile lookup delays a refresh.
	profileTimeout = 2 * time.Second
)

// Refresh replaces both tokens. Ravelry accepts each refresh token once, so one caller across all
// instances redeems it, and concurrent or repeated calls receive that caller's result.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (Session, error) {
	current, err := s.verifyToken(ctx, refreshToken, refreshAudience, apperror.RefreshRefused)
	if err != nil {
		return Session{}, err
	}
	if current.RefreshToken == "" {
		return Session{}, apperror.New(apperror.RefreshRefused, "Ravelry issued no refresh token")
	}
	resultKey := s.Redis.Key("refresh", keyring.HashSecret(refreshToken))
	lockKey := resultKey + ":lock"
	if err := s.acquireLock(ctx, lockKey); err != nil {
		return Session{}, apperror.Wrap(apperror.Unavailable, "the refresh lock cannot be acquired", err)
	}

	// The result must be stored even if the app disconnects now.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), refreshLockLifetime)
	defer cancel()
	defer s.Redis.Del(ctx, lockKey)

	sealed, err := s.Redis.Get(ctx, resultKey).Bytes()
	if errors.Is(err, redis.Nil) {
		return s.redeemRefreshToken(ctx, current, resultKey)
	}
	if err != nil {
		return Session{}, apperror.Wrap(apperror.Unavailable, "the refresh result cannot be read", err)
	}
	var session Session
	if err := s.Keyring.Open(sealed, &session); err != nil {
		return Session{}, fmt.Errorf("open the refresh result: %w", err)
	}
	return session, nil
}

func (s *Service) acquireLock(ctx context.Context, key string) error {
	for {
		isAcquired, err := s.Redis.SetNX(ctx, key, "", refreshLockLifetime).Result()
		if err != nil || isAcquired {
			return err
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(refreshPollInterval):
		}
	}
}

func (s *Service) redeemRefreshToken(ctx context.Context, current credentials, resultKey string) (Session, error) {
	grant, err := s.OAuth.RefreshGrant(ctx, current.RefreshToken)
	if errors.Is(err, ravelry.ErrGrantRefused) {
		return Session{}, apperror.Wrap(apperror.RefreshRefused, "Ravelry refused the refresh token", err)
	}
	if err != nil {
		return Session{}, err
	}
	current.AccessToken = grant.AccessToken
	current.RefreshToken = grant.RefreshToken
	current.ExpiresAt = s.getExpiry(grant)
	s.updateProfile(ctx, &current)
	session, err := s.getCodec().issueSession(current)
	if err != nil {
		return Session{}, err
	}
	// The old token is spent, so the app needs this session even if storing it fails.
	if err := s.storeRefreshResult(ctx, resultKey, session); err != nil {
		s.Logger.WarnContext(ctx, "storing the refresh result failed", "error", err)
	}
	return session, nil
}

// updateProfile follows a change of the username, by which Ravelry's paths address a member's
// records. A failure keeps the previous values, because the refresh token is already spent.
func (s *Service) updateProfile(ctx context.Context, current *credentials) {
	ctx, cancel := context.WithTimeout(ctx, profileTimeout)
	defer cancel()
	user, err := s.Ravelry.GetCurrentUser(ctx, current.AccessToken)
	if err != nil {
		s.Logger.WarnContext(ctx, "reading the member's profile failed", "error", err)
		return
	}
	current.Username, current.AvatarURL = string(user.Username), user.GetAvatarURL()
}

func (s *Service) storeRefreshResult(ctx context.Context, key string, session Session) error {
	sealed, err := s.Keyring.Seal(session)
	if err != nil {
		return err
	}
	return s.Redis.Set(ctx, key, sealed, refreshResultLifetime).Err()
}
