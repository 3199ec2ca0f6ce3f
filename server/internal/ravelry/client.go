// Package ravelry is the only code that knows Ravelry's paths and formats.
package ravelry

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
)

const (
	// defaultTimeout exceeds the 10 s after which Ravelry itself answers 504.
	defaultTimeout      = 12 * time.Second
	maxResponseBytes    = 16 << 20
	idleConnectionCount = 128
	userAgent           = "Woolwren/1.0"
)

// Config holds the Ravelry key and addresses.
type Config struct {
	ClientID     string       `env:"RAVELRY_CLIENT_ID,notEmpty"`
	ClientSecret string       `env:"RAVELRY_CLIENT_SECRET,notEmpty"`
	OAuthVersion OAuthVersion `env:"RAVELRY_OAUTH_VERSION" envDefault:"2.0" validate:"oneof=2.0 2.1"`
	APIURL       string       `env:"RAVELRY_API_URL" envDefault:"https://api.ravelry.com" validate:"http_url"`
	AuthURL      string       `env:"RAVELRY_AUTH_URL" validate:"omitempty,http_url"`
	WebURL       string       `env:"RAVELRY_WEB_URL" envDefault:"https://www.ravelry.com" validate:"http_url"`
	ShortLinkURL string       `env:"RAVELRY_SHORT_LINK_URL" envDefault:"https://ravel.me" validate:"http_url"`
	// DownloadHosts has entries of the forms host, host:port and *.domain. If it is empty,
	// Ravelry's own hosts are allowed.
	DownloadHosts []string      `env:"RAVELRY_DOWNLOAD_HOSTS"`
	Timeout       time.Duration `env:"RAVELRY_TIMEOUT" validate:"gte=0"`
}

// Cooldown remembers which tokens Ravelry has rate-limited.
type Cooldown interface {
	Start(ctx context.Context, token string, duration time.Duration) error
	GetRemaining(ctx context.Context, token string) (time.Duration, error)
}

// Client calls Ravelry. It never retries a call and never follows a redirect.
type Client struct {
	config     Config
	httpClient *http.Client
	cooldown   Cooldown
}

// Option customizes a Client.
type Option func(*Client)

// WithCooldown makes the client refuse calls with a token until its Retry-After has passed.
func WithCooldown(cooldown Cooldown) Option {
	return func(c *Client) { c.cooldown = cooldown }
}

// WithTransportWrapper decorates the HTTP transport, for example with metrics.
func WithTransportWrapper(wrap func(http.RoundTripper) http.RoundTripper) Option {
	return func(c *Client) { c.httpClient.Transport = wrap(c.httpClient.Transport) }
}

// NewClient returns a client with its own keep-alive pool. The transport negotiates gzip.
func NewClient(config Config, options ...Option) *Client {
	config.Timeout = cmp.Or(config.Timeout, defaultTimeout)
	config.APIURL = strings.TrimRight(config.APIURL, "/")
	config.WebURL = strings.TrimRight(config.WebURL, "/")
	config.ShortLinkURL = strings.TrimRight(config.ShortLinkURL, "/")
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConns = idleConnectionCount
	transport.MaxIdleConnsPerHost = idleConnectionCount
	client := &Client{config: config, httpClient: &http.Client{
		Transport:     transport,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
	for _, option := range options {
		option(client)
	}
	return client
}

// WebURL returns the website's base URL, without a trailing slash.
func (c *Client) WebURL() string { return c.config.WebURL }

// Request describes one API call.
type Request struct {
	Method string
	// Path is already escaped.
	Path        string
	Query       url.Values
	Token       string
	Body        io.Reader
	ContentType string
	// Timeout replaces the client's timeout unless it is zero.
	Timeout time.Duration
}

// Get reads path and decodes the JSON response into target.
func (c *Client) Get(ctx context.Context, token, path string, query url.Values, target any) error {
	return c.Do(ctx, Request{Method: http.MethodGet, Path: path, Query: query, Token: token}, target)
}

// Post sends body as JSON, or no body if it is nil, and decodes the response into target.
func (c *Client) Post(ctx context.Context, token, path string, body, target any) error {
	request := Request{Method: http.MethodPost, Path: path, Token: token}
	if body != nil {
		encoded, err := json.Marshal(body)
		if err != nil {
			return fmt.Errorf("encode the body for %s: %w", path, err)
		}
		request.Body = bytes.NewReader(encoded)
		request.ContentType = "application/json"
	}
	return c.Do(ctx, request, target)
}

// Delete deletes path and decodes the response into target.
func (c *Client) Delete(ctx context.Context, token, path string, target any) error {
	return c.Do(ctx, Request{Method: http.MethodDelete, Path: path, Token: token}, target)
}

// Do sends request and decodes the JSON response into target, which may be nil.
func (c *Client) Do(ctx context.Context, request Request, target any) error {
	err := c.sendUnlessPaused(ctx, request, target)
	if errors.Is(err, ErrForbidden) && c.isTokenInvalid(ctx, request) {
		return &Error{Kind: ErrUnauthorized, Operation: request.describe(), Status: http.StatusForbidden}
	}
	return err
}

// isTokenInvalid resolves an ambiguous 403: Ravelry uses that status both for a missing permission
// and for an invalid token, and only the latter also fails on the current user.
func (c *Client) isTokenInvalid(ctx context.Context, forbidden Request) bool {
	if forbidden.Token == "" {
		return false
	}
	if forbidden.Path == currentUserPath {
		return true
	}
	_, err := c.GetCurrentUser(ctx, forbidden.Token)
	return errors.Is(err, ErrUnauthorized)
}

func (c *Client) sendUnlessPaused(ctx context.Context, request Request, target any) error {
	if c.cooldown == nil || request.Token == "" {
		return c.send(ctx, request, target)
	}
	remaining, err := c.cooldown.GetRemaining(ctx, request.Token)
	if err != nil {
		return fmt.Errorf("read the cooldown: %w", err)
	}
	if remaining > 0 {
		return &Error{Kind: ErrRateLimited, Operation: request.describe(), RetryAfter: remaining}
	}
	err = c.send(ctx, request, target)
	if failure, ok := errors.AsType[*Error](err); ok && failure.RetryAfter > 0 {
		failure.Cause = c.cooldown.Start(ctx, request.Token, failure.RetryAfter)
	}
	return err
}

func (c *Client) send(ctx context.Context, request Request, target any) error {
	ctx, cancel := context.WithTimeout(ctx, cmp.Or(request.Timeout, c.config.Timeout))
	defer cancel()
	httpRequest, err := c.buildHTTPRequest(ctx, request)
	if err != nil {
		return err
	}
	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return request.newTransportError(err)
	}
	defer response.Body.Close()
	// Reading an error's body too keeps the connection reusable.
	body, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxResponseBytes))
	if response.StatusCode/100 != 2 {
		return request.newStatusError(response)
	}
	if err == nil && target != nil {
		err = json.Unmarshal(body, target)
	}
	if err != nil {
		return request.newTransportError(err)
	}
	return nil
}

func (c *Client) buildHTTPRequest(ctx context.Context, request Request) (*http.Request, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, c.config.APIURL+request.Path, request.Body)
	if err != nil {
		return nil, fmt.Errorf("build the Ravelry request: %w", err)
	}
	if len(request.Query) > 0 {
		httpRequest.URL.RawQuery = request.Query.Encode()
	}
	httpRequest.Header.Set("Accept", "application/json")
	httpRequest.Header.Set("User-Agent", userAgent)
	if request.Token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.Token)
	}
	if request.ContentType != "" {
		httpRequest.Header.Set("Content-Type", request.ContentType)
	}
	return httpRequest, nil
}
