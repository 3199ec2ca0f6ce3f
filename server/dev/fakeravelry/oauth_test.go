package fakeravelry_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"woolwren/server/dev/fakeravelry"
)

const validState = "0123456789abcdef"

func buildOAuthConfig(fake *fakeravelry.Server, scopes ...string) *oauth2.Config {
	return &oauth2.Config{
		ClientID: fakeravelry.ClientID, ClientSecret: fakeravelry.ClientSecret, RedirectURL: fake.URL() + "/callback", Scopes: scopes,
		Endpoint: oauth2.Endpoint{AuthURL: fake.URL() + "/oauth2/auth", TokenURL: fake.URL() + "/oauth2/token", AuthStyle: oauth2.AuthStyleInHeader},
	}
}

func approveAsWren(c apiClient, authorizationURL string) url.Values {
	location, err := c.fake.ApproveConsent(authorizationURL, "wren")
	require.NoError(c.t, err)
	callback, err := url.Parse(location)
	require.NoError(c.t, err)
	return callback.Query()
}

func refreshToken(c apiClient, token string) error {
	_, err := buildOAuthConfig(c.fake).TokenSource(c.t.Context(), &oauth2.Token{RefreshToken: token}).Token()
	return err
}

func TestCodeExchangeYieldsTokenOfApprovingUser(t *testing.T) {
	c := startClient(t, "newbie")
	config, verifier := buildOAuthConfig(c.fake, "offline_access"), oauth2.GenerateVerifier()
	code := approveAsWren(c, config.AuthCodeURL(validState, oauth2.S256ChallengeOption(verifier))).Get("code")

	token, err := config.Exchange(t.Context(), code, oauth2.VerifierOption(verifier))

	require.NoError(t, err)
	actual := getJSON[struct{ User struct{ Username string } }](c.withToken(token.AccessToken), "/current_user.json")
	require.Equal(t, "wren", actual.User.Username)
}

func TestCodeExchangeRefusesWrongVerifier(t *testing.T) {
	c := startClient(t, "newbie")
	config := buildOAuthConfig(c.fake, "offline")
	code := approveAsWren(c, config.AuthCodeURL(validState, oauth2.S256ChallengeOption(oauth2.GenerateVerifier()))).Get("code")

	_, err := config.Exchange(t.Context(), code, oauth2.VerifierOption(oauth2.GenerateVerifier()))

	require.ErrorContains(t, err, "invalid_grant")
}

func TestInvalidAuthorizationRedirectsWithError(t *testing.T) {
	c := startClient(t, "newbie")
	for expected, authorizationURL := range map[string]string{
		"invalid_state":   buildOAuthConfig(c.fake, "offline").AuthCodeURL("12345678"),
		"invalid_scope":   buildOAuthConfig(c.fake, "everything").AuthCodeURL(validState),
		"invalid_request": buildOAuthConfig(c.fake, "offline_access").AuthCodeURL(validState),
	} {
		require.Equal(t, expected, approveAsWren(c, authorizationURL).Get("error"))
	}
}

func TestRefreshTokenIsSingleUse(t *testing.T) {
	c := startClient(t, "wren")
	token := c.fake.MintToken("wren").RefreshToken
	require.NoError(t, refreshToken(c, token))

	require.ErrorContains(t, refreshToken(c, token), "invalid_grant")
}

func TestExpiredTokenGives401(t *testing.T) {
	c := startClient(t, "wren")
	c.fake.ExpireTokens()

	require.Equal(t, http.StatusUnauthorized, c.get("/current_user.json").status)
}

func TestUnknownTokenGives403(t *testing.T) {
	c := startClient(t, "wren").withToken("malformed")

	require.Equal(t, http.StatusForbidden, c.get("/current_user.json").status)
}
