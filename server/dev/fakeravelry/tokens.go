package fakeravelry

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"
)

const (
	scopeForumWrite = "forum-write"
	scopeLibraryPDF = "library-pdf"

	// Ravelry shortens the life of a token with library-pdf by a duration that it does not state.
	libraryTokenLifetime = 10 * time.Minute
)

// oauthVersion holds the differences between Ravelry's two authorization servers.
type oauthVersion struct {
	offlineScope  string
	tokenLifetime time.Duration
	requiresPKCE  bool
}

var oauthVersions = map[string]oauthVersion{
	"2.0": {offlineScope: "offline", tokenLifetime: 24 * time.Hour},
	"2.1": {offlineScope: "offline_access", tokenLifetime: time.Hour, requiresPKCE: true},
}

// Token is the response of the token endpoint.
type Token struct {
	AccessToken  string `json:"access_token"`
	RefreshToken string `json:"refresh_token,omitempty"`
	ExpiresIn    int    `json:"expires_in"`
	Scope        string `json:"scope"`
	TokenType    string `json:"token_type"`
}

// grant is one consent of a user. All tokens that descend from it share it.
type grant struct {
	user      *user
	scopes    []string
	isRevoked bool
}

func (g *grant) hasScope(scope string) bool {
	return slices.Contains(g.scopes, scope)
}

type accessToken struct {
	grant     *grant
	expiresAt time.Time
}

type oauthState struct {
	codes         map[string]authorizationCode
	accessTokens  map[string]*accessToken
	refreshTokens map[string]*grant
	tokenLifetime time.Duration
	consent       Consent
}

func newOAuthState(tokenLifetime time.Duration) *oauthState {
	return &oauthState{
		codes:         map[string]authorizationCode{},
		accessTokens:  map[string]*accessToken{},
		refreshTokens: map[string]*grant{},
		tokenLifetime: tokenLifetime,
	}
}

// MintToken returns a token pair for a login without the consent flow. With no scopes it grants
// forum-write. It panics if username is not a seed member.
func (s *Server) MintToken(username string, scopes ...string) Token {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	token, err := s.mintToken(username, scopes)
	if err != nil {
		panic(err)
	}
	return token
}

// ExpireTokens makes every access token issued so far give 401. Refresh tokens stay valid.
func (s *Server) ExpireTokens() {
	s.ExpireTokensWithScope("")
}

// ExpireTokensWithScope is ExpireTokens for only the tokens that have scope.
func (s *Server) ExpireTokensWithScope(scope string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.oauth.expireTokens(scope)
}

// RevokeAccess ends all access and refresh tokens of username, as the member can on the website.
func (s *Server) RevokeAccess(username string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.oauth.revokeAccess(username)
}

// SetTokenLifetime sets the lifetime of the access tokens issued from now on.
func (s *Server) SetTokenLifetime(lifetime time.Duration) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.oauth.tokenLifetime = lifetime
}

func (state *oauthState) expireTokens(scope string) {
	for _, token := range state.accessTokens {
		if scope == "" || token.grant.hasScope(scope) {
			token.expiresAt = time.Time{}
		}
	}
}

func (state *oauthState) revokeAccess(username string) {
	for _, token := range state.accessTokens {
		if token.grant.user.Username == username {
			token.grant.isRevoked = true
		}
	}
}

func (s *Server) getOAuthVersion(scopes []string) oauthVersion {
	if version, isConfigured := oauthVersions[s.config.OAuthVersion]; isConfigured {
		return version
	}
	if slices.Contains(scopes, oauthVersions["2.1"].offlineScope) {
		return oauthVersions["2.1"]
	}
	return oauthVersions["2.0"]
}

func (s *Server) mintToken(username string, scopes []string) (Token, error) {
	member := s.catalog.findUser(username)
	if member == nil {
		return Token{}, fmt.Errorf("username %q is not a seed member", username)
	}
	if len(scopes) == 0 {
		scopes = []string{scopeForumWrite}
	}
	return s.issueToken(&grant{user: member, scopes: append(slices.Clone(scopes), s.getOAuthVersion(scopes).offlineScope)}), nil
}

func (s *Server) issueToken(g *grant) Token {
	version := s.getOAuthVersion(g.scopes)
	lifetime := version.tokenLifetime
	if s.oauth.tokenLifetime != 0 {
		lifetime = s.oauth.tokenLifetime
	}
	if g.hasScope(scopeLibraryPDF) {
		lifetime = min(lifetime, libraryTokenLifetime)
	}
	token := Token{AccessToken: rand.Text() + "." + rand.Text(), ExpiresIn: int(lifetime.Seconds()), Scope: strings.Join(g.scopes, " "), TokenType: "bearer"}
	s.oauth.accessTokens[token.AccessToken] = &accessToken{grant: g, expiresAt: s.now().Add(lifetime)}
	if g.hasScope(version.offlineScope) {
		token.RefreshToken = rand.Text() + "." + rand.Text()
		s.oauth.refreshTokens[token.RefreshToken] = g
	}
	return token
}

// authenticate sets c.user and c.grant, or returns the refusal: 403 for a token that was never
// issued, and 401 for one that is expired or revoked.
func (s *Server) authenticate(c *call) http.Handler {
	token := s.oauth.accessTokens[strings.TrimPrefix(c.Header.Get("Authorization"), "Bearer ")]
	if token == nil {
		return respondStatus(http.StatusForbidden)
	}
	if token.grant.isRevoked || !s.now().Before(token.expiresAt) {
		return respondStatus(http.StatusUnauthorized)
	}
	c.user, c.grant = token.grant.user, token.grant
	return nil
}
