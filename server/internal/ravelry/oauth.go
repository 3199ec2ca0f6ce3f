package ravelry

import (
	"cmp"
	"context"
	"errors"
	"net/http"
	"net/url"
	"strings"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/sync/errgroup"
)

// OAuthVersion selects one of Ravelry's two authorization servers. A key works with only one.
type OAuthVersion string

var authorizationServers = map[OAuthVersion]struct{ baseURL, offlineScope string }{
	"2.0": {baseURL: "https://www.ravelry.com", offlineScope: "offline"},
	"2.1": {baseURL: "https://auth.ravelry.com", offlineScope: "offline_access"},
}

const (
	// Unverified: the lifetime of a token whose response lacks expires_in. This is the shorter of
	// the two documented lifetimes.
	defaultTokenLifetime = time.Hour
	// Unverified: that a refused code or refresh token always has this error code.
	refusedGrantCode = "invalid_grant"
)

// Grant is the result of a token request.
type Grant struct {
	AccessToken  string
	RefreshToken string
	Lifetime     time.Duration
}

// OAuth runs the authorization code flow with PKCE.
type OAuth struct {
	client       *Client
	config       oauth2.Config
	revokeURL    string
	offlineScope string
}

// NewOAuth returns the flow for the redirectURL that is registered with the Ravelry key.
func (c *Client) NewOAuth(redirectURL string) *OAuth {
	server := authorizationServers[c.config.OAuthVersion]
	baseURL := strings.TrimRight(cmp.Or(c.config.AuthURL, server.baseURL), "/")
	return &OAuth{
		client:       c,
		revokeURL:    baseURL + "/oauth2/revoke",
		offlineScope: server.offlineScope,
		config: oauth2.Config{
			ClientID:     c.config.ClientID,
			ClientSecret: c.config.ClientSecret,
			RedirectURL:  redirectURL,
			Endpoint: oauth2.Endpoint{
				AuthURL:   baseURL + "/oauth2/auth",
				TokenURL:  baseURL + "/oauth2/token",
				AuthStyle: oauth2.AuthStyleInHeader,
			},
		},
	}
}

// BuildSignInURL returns the consent page for a refreshable token that can post to boards.
func (o *OAuth) BuildSignInURL(state, codeChallenge string) string {
	return o.buildConsentURL(state, codeChallenge, o.offlineScope+" forum-write")
}

// BuildLibraryConsentURL returns the consent page for library downloads. That scope shortens a
// token's life, so it gets a token of its own.
func (o *OAuth) BuildLibraryConsentURL(state, codeChallenge string) string {
	return o.buildConsentURL(state, codeChallenge, "library-pdf")
}

func (o *OAuth) buildConsentURL(state, codeChallenge, scope string) string {
	return o.config.AuthCodeURL(state,
		oauth2.SetAuthURLParam("scope", scope),
		oauth2.SetAuthURLParam("code_challenge", codeChallenge),
		oauth2.SetAuthURLParam("code_challenge_method", "S256"),
	)
}

// ExchangeCode redeems an authorization code.
func (o *OAuth) ExchangeCode(ctx context.Context, code, codeVerifier string) (Grant, error) {
	return o.requestGrant(ctx, func(ctx context.Context) (*oauth2.Token, error) {
		return o.config.Exchange(ctx, code, oauth2.VerifierOption(codeVerifier))
	})
}

// RefreshGrant redeems a refresh token, which Ravelry then invalidates.
func (o *OAuth) RefreshGrant(ctx context.Context, refreshToken string) (Grant, error) {
	return o.requestGrant(ctx, func(ctx context.Context) (*oauth2.Token, error) {
		return o.config.TokenSource(ctx, &oauth2.Token{RefreshToken: refreshToken}).Token()
	})
}

func (o *OAuth) requestGrant(ctx context.Context, requestToken func(context.Context) (*oauth2.Token, error)) (Grant, error) {
	ctx, cancel := context.WithTimeout(ctx, o.client.config.Timeout)
	defer cancel()
	token, err := requestToken(context.WithValue(ctx, oauth2.HTTPClient, o.client.httpClient))
	if err != nil {
		return Grant{}, classifyTokenError(err)
	}
	return Grant{
		AccessToken:  token.AccessToken,
		RefreshToken: token.RefreshToken,
		Lifetime:     cmp.Or(time.Duration(token.ExpiresIn)*time.Second, defaultTokenLifetime),
	}, nil
}

// classifyTokenError reports a refusal only for an explicit invalid_grant. Anything else, a
// misconfigured client secret included, must not end members' sessions.
func classifyTokenError(err error) error {
	failure := &Error{Kind: ErrUnavailable, Operation: "POST /oauth2/token"}
	retrieveErr, hasResponse := errors.AsType[*oauth2.RetrieveError](err)
	if !hasResponse {
		failure.Cause = err
		return failure
	}
	failure.Status = retrieveErr.Response.StatusCode
	// The RetrieveError itself quotes the response body, which can echo a token.
	failure.Cause = errors.New("error code: " + cmp.Or(retrieveErr.ErrorCode, "none"))
	switch failure.Status {
	case http.StatusBadRequest, http.StatusUnauthorized:
		if retrieveErr.ErrorCode == refusedGrantCode {
			failure.Kind = ErrGrantRefused
		}
	case http.StatusTooManyRequests:
		failure.Kind = ErrRateLimited
		failure.RetryAfter = parseRetryAfter(retrieveErr.Response.Header.Get("Retry-After"))
	}
	return failure
}

// RevokeTokens revokes each access or refresh token that is not empty (RFC 7009).
func (o *OAuth) RevokeTokens(ctx context.Context, tokens ...string) error {
	var group errgroup.Group
	for _, token := range tokens {
		if token != "" {
			group.Go(func() error { return o.revokeToken(ctx, token) })
		}
	}
	return group.Wait()
}

func (o *OAuth) revokeToken(ctx context.Context, token string) error {
	ctx, cancel := context.WithTimeout(ctx, o.client.config.Timeout)
	defer cancel()
	form := url.Values{"token": {token}}
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodPost, o.revokeURL, strings.NewReader(form.Encode()))
	if err != nil {
		return err
	}
	httpRequest.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	httpRequest.SetBasicAuth(url.QueryEscape(o.config.ClientID), url.QueryEscape(o.config.ClientSecret))
	request := Request{Method: http.MethodPost, Path: "/oauth2/revoke"}
	response, err := o.client.httpClient.Do(httpRequest)
	if err != nil {
		return request.newTransportError(err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return request.newStatusError(response)
	}
	return nil
}
