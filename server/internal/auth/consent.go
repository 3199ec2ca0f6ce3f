package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/oauth2"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/keyring"
	"woolwren/server/internal/ravelry"
)

const (
	// stateLifetime leaves time to reset a Ravelry password on the way.
	stateLifetime = 30 * time.Minute
	// AttemptRetention exceeds stateLifetime, so that a late browser still returns to the app,
	// which explains the failure.
	AttemptRetention = 24 * time.Hour
)

// ConsentRequest starts an authorization code flow.
type ConsentRequest struct {
	ReturnURI     string
	CodeChallenge string
}

// Consent is the page that the app opens.
type Consent struct {
	AuthorizationURL string
	State            string
}

// ConsentResult is what the app received from the browser, with its PKCE verifier.
type ConsentResult struct {
	Code         string
	State        string
	CodeVerifier string
}

// StartSignIn records an attempt and returns Ravelry's consent page.
func (s *Service) StartSignIn(ctx context.Context, request ConsentRequest) (Consent, error) {
	state, err := s.createAttempt(ctx, request, nil)
	if err != nil {
		return Consent{}, err
	}
	return Consent{AuthorizationURL: s.OAuth.BuildSignInURL(state, request.CodeChallenge), State: state}, nil
}

// StartLibraryConsent records an attempt that only userID can complete.
func (s *Service) StartLibraryConsent(ctx context.Context, userID int64, request ConsentRequest) (Consent, error) {
	state, err := s.createAttempt(ctx, request, &userID)
	if err != nil {
		return Consent{}, err
	}
	return Consent{AuthorizationURL: s.OAuth.BuildLibraryConsentURL(state, request.CodeChallenge), State: state}, nil
}

func (s *Service) createAttempt(ctx context.Context, request ConsentRequest, userID *int64) (string, error) {
	if !slices.Contains(s.AllowedReturnURIs, request.ReturnURI) {
		return "", apperror.NewInvalidField("returnUri", "allowlist")
	}
	state := rand.Text() + rand.Text()
	_, err := s.Pool.Exec(ctx, `
		INSERT INTO consent_attempts (state_hash, code_challenge, return_uri, user_id, created_at)
		VALUES ($1, $2, $3, $4, $5)`,
		keyring.HashSecret(state), request.CodeChallenge, request.ReturnURI, userID, s.Now())
	if err != nil {
		return "", fmt.Errorf("insert the consent attempt: %w", err)
	}
	return state, nil
}

// BuildReturnURL returns the app URI of the attempt, with Ravelry's code or errorCode if present.
func (s *Service) BuildReturnURL(ctx context.Context, state, code, errorCode string) (string, error) {
	var returnURI string
	err := s.Pool.QueryRow(ctx, `SELECT return_uri FROM consent_attempts WHERE state_hash = $1`,
		keyring.HashSecret(state)).Scan(&returnURI)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", apperror.New(apperror.SignInFailed, "state is unknown or already used")
	}
	if err != nil {
		return "", fmt.Errorf("read the consent attempt: %w", err)
	}
	returnURL, err := url.Parse(returnURI)
	if err != nil {
		return "", fmt.Errorf("parse the return URI: %w", err)
	}
	query := returnURL.Query()
	query.Set("state", state)
	if errorCode != "" {
		query.Set("error", errorCode)
	} else if code != "" {
		query.Set("code", code)
	}
	returnURL.RawQuery = query.Encode()
	return returnURL.String(), nil
}

// CompleteSignIn exchanges the authorization code for a new session.
func (s *Service) CompleteSignIn(ctx context.Context, result ConsentResult) (Session, error) {
	grant, user, err := s.redeemConsent(ctx, result, nil)
	if err != nil {
		return Session{}, err
	}
	return s.getCodec().issueSession(credentials{
		SessionID:    rand.Text(),
		UserID:       int64(user.ID),
		Username:     string(user.Username),
		AvatarURL:    user.GetAvatarURL(),
		AccessToken:  grant.AccessToken,
		RefreshToken: grant.RefreshToken,
		ExpiresAt:    s.getExpiry(grant),
	})
}

// CompleteLibraryConsent reissues the session of refreshToken with a library token added.
func (s *Service) CompleteLibraryConsent(ctx context.Context, userID int64, refreshToken string, result ConsentResult) (Session, error) {
	current, err := s.verifyToken(ctx, refreshToken, refreshAudience, apperror.InvalidRequest)
	if err != nil {
		return Session{}, err
	}
	if current.UserID != userID {
		return Session{}, apperror.New(apperror.AccountMismatch, "refreshToken belongs to another member")
	}
	grant, user, err := s.redeemConsent(ctx, result, &userID)
	if err != nil {
		return Session{}, err
	}
	if int64(user.ID) != userID {
		s.revokeRavelryTokens(ctx, grant.AccessToken)
		return Session{}, apperror.New(apperror.AccountMismatch, "another Ravelry account gave the consent")
	}
	current.LibraryToken = grant.AccessToken
	current.LibraryExpiresAt = s.getExpiry(grant)
	return s.getCodec().issueSession(current)
}

// redeemConsent consumes the attempt and exchanges its code. The server checks the PKCE verifier
// itself, because Ravelry's OAuth 2.0 server is not known to enforce it.
func (s *Service) redeemConsent(ctx context.Context, result ConsentResult, userID *int64) (ravelry.Grant, ravelry.User, error) {
	deleted, err := s.Pool.Exec(ctx, `
		DELETE FROM consent_attempts
		WHERE state_hash = $1 AND code_challenge = $2 AND user_id IS NOT DISTINCT FROM $3 AND created_at > $4`,
		keyring.HashSecret(result.State), oauth2.S256ChallengeFromVerifier(result.CodeVerifier),
		userID, s.Now().Add(-stateLifetime))
	if err != nil {
		return ravelry.Grant{}, ravelry.User{}, fmt.Errorf("consume the consent attempt: %w", err)
	}
	if deleted.RowsAffected() == 0 {
		return ravelry.Grant{}, ravelry.User{}, apperror.New(apperror.SignInFailed,
			"state is unknown, used or expired, or codeVerifier does not match")
	}
	var user ravelry.User
	grant, err := s.OAuth.ExchangeCode(ctx, result.Code, result.CodeVerifier)
	if err == nil {
		user, err = s.Ravelry.GetCurrentUser(ctx, grant.AccessToken)
	}
	if errors.Is(err, ravelry.ErrGrantRefused) || errors.Is(err, ravelry.ErrUnauthorized) {
		err = apperror.Wrap(apperror.SignInFailed, "Ravelry refused the authorization code", err)
	}
	return grant, user, err
}

// EraseMember deletes the member's unfinished consent attempts.
func (s *Service) EraseMember(ctx context.Context, userID int64) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM consent_attempts WHERE user_id = $1`, userID)
	return err
}
