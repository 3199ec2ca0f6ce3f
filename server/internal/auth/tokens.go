package auth

import (
	"fmt"
	"strconv"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"woolwren/server/internal/keyring"
)

const (
	accessAudience  = "access"
	refreshAudience = "refresh"
	// refreshTokenLifetime restarts at every refresh, so it ends only an unused session.
	refreshTokenLifetime = 365 * 24 * time.Hour
)

// Session is what the app stores.
type Session struct {
	AccessToken  string
	RefreshToken string
	ExpiresAt    time.Time
	UserID       int64
	Username     string
	AvatarURL    string
}

// credentials is the encrypted part of a token. The JSON keys are short because every request
// carries them.
type credentials struct {
	// SessionID stays the same across refreshes, so one denylist entry revokes all of its tokens.
	SessionID        string    `json:"s"`
	UserID           int64     `json:"i"`
	Username         string    `json:"u"`
	AccessToken      string    `json:"a"`
	ExpiresAt        time.Time `json:"e"`
	LibraryToken     string    `json:"l,omitzero"`
	LibraryExpiresAt time.Time `json:"x,omitzero"`
	// Only the refresh token has these two.
	RefreshToken string `json:"r,omitzero"`
	AvatarURL    string `json:"p,omitzero"`
}

type claims struct {
	jwt.RegisteredClaims
	Username string `json:"username"`
	Sealed   []byte `json:"sealed"`
}

// tokenCodec converts between credentials and signed JWTs.
type tokenCodec struct {
	keyring *keyring.Keyring
	now     func() time.Time
}

func (c tokenCodec) issueSession(source credentials) (Session, error) {
	refreshToken, err := c.encodeToken(source, refreshAudience, c.now().Add(refreshTokenLifetime))
	if err != nil {
		return Session{}, err
	}
	access := source
	access.RefreshToken, access.AvatarURL = "", ""
	accessToken, err := c.encodeToken(access, accessAudience, source.ExpiresAt)
	if err != nil {
		return Session{}, err
	}
	return Session{
		AccessToken:  accessToken,
		RefreshToken: refreshToken,
		ExpiresAt:    source.ExpiresAt,
		UserID:       source.UserID,
		Username:     source.Username,
		AvatarURL:    source.AvatarURL,
	}, nil
}

func (c tokenCodec) encodeToken(source credentials, audience string, expiresAt time.Time) (string, error) {
	sealed, err := c.keyring.Seal(source)
	if err != nil {
		return "", err
	}
	token := jwt.NewWithClaims(jwt.SigningMethodHS256, claims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   strconv.FormatInt(source.UserID, 10),
			Audience:  jwt.ClaimStrings{audience},
			ExpiresAt: jwt.NewNumericDate(expiresAt),
		},
		Username: source.Username,
		Sealed:   sealed,
	})
	return token.SignedString(c.keyring.GetSigningKeys()[0])
}

func (c tokenCodec) decodeToken(token, audience string) (credentials, error) {
	var parsed claims
	_, err := jwt.ParseWithClaims(token, &parsed, c.getVerificationKeys,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(c.now),
	)
	if err != nil {
		return credentials{}, err
	}
	var decoded credentials
	if err := c.keyring.Open(parsed.Sealed, &decoded); err != nil {
		return credentials{}, fmt.Errorf("open the sealed claim: %w", err)
	}
	return decoded, nil
}

func (c tokenCodec) getVerificationKeys(*jwt.Token) (any, error) {
	var keySet jwt.VerificationKeySet
	for _, key := range c.keyring.GetSigningKeys() {
		keySet.Keys = append(keySet.Keys, key)
	}
	return keySet, nil
}
