package auth

import (
	"context"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/keyring"
	"woolwren/server/internal/ravelry"
	"woolwren/server/internal/redisstore"
)

// Service implements sign-in, refresh, sign-out and token verification.
type Service struct {
	Pool              *pgxpool.Pool
	Redis             *redisstore.Client
	Ravelry           *ravelry.Client
	OAuth             *ravelry.OAuth
	Keyring           *keyring.Keyring
	AllowedReturnURIs []string
	Now               func() time.Time
	Logger            *slog.Logger
}

func (s *Service) getCodec() tokenCodec { return tokenCodec{keyring: s.Keyring, now: s.Now} }

// Authenticate verifies an access token without calling Ravelry.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Member, error) {
	current, err := s.verifyToken(ctx, accessToken, accessAudience, apperror.Unauthorized)
	if err != nil {
		return Member{}, err
	}
	member := Member{
		UserID:       current.UserID,
		Username:     current.Username,
		RavelryToken: current.AccessToken,
		ExpiresAt:    current.ExpiresAt,
	}
	if s.Now().Before(current.LibraryExpiresAt) {
		member.LibraryToken = current.LibraryToken
	}
	return member, nil
}

// verifyToken returns refusalCode for an invalid or revoked token. While the denylist is
// unreachable it returns Unavailable, which neither admits a revoked token nor ends a session.
func (s *Service) verifyToken(ctx context.Context, token, audience string, refusalCode apperror.Code) (credentials, error) {
	current, err := s.getCodec().decodeToken(token, audience)
	if err != nil {
		return credentials{}, apperror.Wrap(refusalCode, "the token is missing, invalid or expired", err)
	}
	matchCount, err := s.Redis.Exists(ctx, s.buildDenylistKey(current)).Result()
	if err != nil {
		return credentials{}, apperror.Wrap(apperror.Unavailable, "the token cannot be checked", err)
	}
	if matchCount > 0 {
		return credentials{}, apperror.New(refusalCode, "the session has been signed out")
	}
	return current, nil
}

// SignOut denylists the session of refreshToken and revokes its Ravelry tokens.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	current, err := s.getCodec().decodeToken(refreshToken, refreshAudience)
	if err != nil {
		return apperror.Wrap(apperror.RefreshRefused, "the token is invalid or expired", err)
	}
	// The app does not wait for the response, so its disconnect must not stop the revocation.
	ctx = context.WithoutCancel(ctx)
	err = s.Redis.Set(ctx, s.buildDenylistKey(current), "", refreshTokenLifetime).Err()
	s.revokeRavelryTokens(ctx, current.RefreshToken, current.AccessToken, current.LibraryToken)
	if err != nil {
		return apperror.Wrap(apperror.Unavailable, "the session cannot be denylisted", err)
	}
	return nil
}

// revokeRavelryTokens only logs a failure: nobody but this server can decrypt these tokens.
func (s *Service) revokeRavelryTokens(ctx context.Context, tokens ...string) {
	if err := s.OAuth.RevokeTokens(ctx, tokens...); err != nil {
		s.Logger.WarnContext(ctx, "token revocation failed", "error", err)
	}
}

func (s *Service) buildDenylistKey(current credentials) string {
	return s.Redis.Key("denylist", current.SessionID)
}

// getExpiry is truncated to the one-second resolution of a JWT's exp claim.
func (s *Service) getExpiry(grant ravelry.Grant) time.Time {
	return s.Now().Add(grant.Lifetime).Truncate(time.Second).UTC()
}
