// Package auth signs members in through Ravelry and issues the server's own tokens.
package auth

import (
	"context"
	"log/slog"
	"time"
)

// Member is the authenticated caller.
type Member struct {
	UserID       int64
	Username     string
	RavelryToken string
	// LibraryToken has the library-pdf scope. It is "" without that consent and after its expiry.
	LibraryToken string
	// ExpiresAt is when the access token expires.
	ExpiresAt time.Time
}

// LogValue keeps the tokens out of logs.
func (m Member) LogValue() slog.Value { return slog.Int64Value(m.UserID) }

type memberContextKey struct{}

// WithMember returns a context that carries member.
func WithMember(ctx context.Context, member Member) context.Context {
	return context.WithValue(ctx, memberContextKey{}, member)
}

// GetMember returns the caller of an authenticated operation. It panics in a public operation.
func GetMember(ctx context.Context) Member {
	return ctx.Value(memberContextKey{}).(Member)
}
