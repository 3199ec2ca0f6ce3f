package testserver

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"woolwren/server/internal/httpapi/api"
)

// StartSignedIn marks t as parallel, and returns a new server and its client for username.
func StartSignedIn(t *testing.T, username string, options ...Option) (*Server, *Client) {
	t.Helper()
	t.Parallel()
	server := Start(t, options...)
	return server, server.SignIn(t, username)
}

// SignIn runs the whole consent flow as username, a login in dev/seed.
func (s *Server) SignIn(t testing.TB, username string) *Client {
	t.Helper()
	client := s.NewClient(api.Session{})
	result := client.ApproveConsent(t, "/auth/start", username)
	client.Session = Decode[api.Session](t, client.Post(t, "/auth/callback", result))
	return client
}

// GrantLibraryConsent runs the second consent flow and replaces the client's session.
func (c *Client) GrantLibraryConsent(t testing.TB) {
	t.Helper()
	result := c.ApproveConsent(t, "/auth/library/start", c.Session.Username)
	c.Session = Decode[api.Session](t, c.CompleteLibraryConsent(t, result))
}

// CompleteLibraryConsent posts result with the client's refresh token.
func (c *Client) CompleteLibraryConsent(t testing.TB, result api.ConsentResult) Response {
	t.Helper()
	return c.Post(t, "/auth/library/callback", api.CompleteLibraryConsentJSONBody{
		Code: result.Code, State: result.State, CodeVerifier: result.CodeVerifier, RefreshToken: c.Session.RefreshToken,
	})
}

// Refresh posts the client's refresh token and leaves its session unchanged.
func (c *Client) Refresh(t testing.TB) Response {
	t.Helper()
	return c.Post(t, "/auth/refresh", api.RefreshTokenBody{RefreshToken: c.Session.RefreshToken})
}

// ApproveConsent starts a flow at startPath, approves it as username and returns the callback's body.
func (c *Client) ApproveConsent(t testing.TB, startPath, username string) api.ConsentResult {
	t.Helper()
	consent, verifier := c.StartConsent(t, startPath)
	query := c.VisitConsentPage(t, consent, username).Query()
	return api.ConsentResult{Code: query.Get("code"), State: query.Get("state"), CodeVerifier: verifier}
}

// StartConsent starts a flow at startPath and also returns its PKCE verifier.
func (c *Client) StartConsent(t testing.TB, startPath string) (api.Consent, string) {
	t.Helper()
	verifier := oauth2.GenerateVerifier()
	request := api.ConsentRequest{ReturnURI: ReturnURI, CodeChallenge: oauth2.S256ChallengeFromVerifier(verifier)}
	return Decode[api.Consent](t, c.Post(t, startPath, request)), verifier
}

// VisitConsentPage acts as the browser and returns the URL at which it returns to the app.
// An empty username denies the consent.
func (c *Client) VisitConsentPage(t testing.TB, consent api.Consent, username string) *url.URL {
	t.Helper()
	redirect, err := c.server.Ravelry.ApproveConsent(consent.AuthorizationURL, username)
	require.NoError(t, err)
	redirectURL, err := url.Parse(redirect)
	require.NoError(t, err)
	response := c.Get(t, redirectURL.RequestURI())
	require.Equal(t, http.StatusFound, response.Status, "body: %s", response.Body)
	returnURL, err := url.Parse(response.Header.Get("Location"))
	require.NoError(t, err)
	return returnURL
}
