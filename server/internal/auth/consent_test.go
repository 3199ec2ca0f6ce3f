package auth_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

func startSignedOut(t *testing.T, options ...testserver.Option) (*testserver.Server, *testserver.Client) {
	t.Helper()
	server := testserver.Start(t, options...)
	return server, server.NewClient(api.Session{})
}

func getScope(t *testing.T, consent api.Consent) string {
	t.Helper()
	authorizationURL, err := url.Parse(consent.AuthorizationURL)
	require.NoError(t, err)
	return authorizationURL.Query().Get("scope")
}

func TestSignInReturnsTheMembersSession(t *testing.T) {
	t.Parallel()
	for version, expectedLifetime := range map[string]time.Duration{"2.0": 24 * time.Hour, "2.1": time.Hour} {
		t.Run("OAuth "+version, func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t, testserver.WithEnv("RAVELRY_OAUTH_VERSION", version))

			actual := server.SignIn(t, "wren").Session

			assert.Equal(t, "wren", actual.Username)
			assert.EqualValues(t, 1001, actual.UserID)
			assert.WithinDuration(t, server.Clock.Now().Add(expectedLifetime), actual.ExpiresAt, 5*time.Minute)
		})
	}
}

func TestSignInRequestsTheOfflineAndForumScopes(t *testing.T) {
	t.Parallel()
	for version, expected := range map[string]string{"2.0": "offline forum-write", "2.1": "offline_access forum-write"} {
		t.Run("OAuth "+version, func(t *testing.T) {
			t.Parallel()
			_, client := startSignedOut(t, testserver.WithEnv("RAVELRY_OAUTH_VERSION", version))

			consent, _ := client.StartConsent(t, "/auth/start")

			assert.Equal(t, expected, getScope(t, consent))
		})
	}
}

func TestRedirectForwardsAFailedConsentToTheApp(t *testing.T) {
	t.Parallel()
	for outcome, expectedPrefix := range map[string]string{
		fakeravelry.OutcomeAccessDenied: "woolwren://auth?error=access_denied&state=",
		fakeravelry.OutcomeInvalidScope: "woolwren://auth?error=invalid_scope&state=",
		fakeravelry.OutcomeEmpty:        "woolwren://auth?state=",
	} {
		t.Run(outcome, func(t *testing.T) {
			t.Parallel()
			server, client := startSignedOut(t)
			server.Ravelry.SetConsent(fakeravelry.Consent{Outcome: outcome})
			consent, _ := client.StartConsent(t, "/auth/start")

			actual := client.VisitConsentPage(t, consent, "wren")

			assert.Equal(t, expectedPrefix+consent.State, actual.String())
		})
	}
}

func TestRedirectWithAnUnknownStateGoesNowhere(t *testing.T) {
	t.Parallel()
	_, client := startSignedOut(t)

	actual := client.Get(t, "/auth/redirect?state=unknown&code=abc")

	assert.Equal(t, http.StatusBadRequest, actual.Status)
	assert.Empty(t, actual.Header.Get("Location"))
}

func TestStartRefusesAnUnlistedReturnURI(t *testing.T) {
	t.Parallel()
	_, client := startSignedOut(t)
	challenge := oauth2.S256ChallengeFromVerifier(oauth2.GenerateVerifier())

	for _, returnURI := range []string{"other://auth", testserver.ReturnURI + "/extra", testserver.ReturnURI + ".example"} {
		actual := client.Post(t, "/auth/start", api.ConsentRequest{ReturnURI: returnURI, CodeChallenge: challenge})

		assert.Equal(t, &map[string]string{"returnUri": "allowlist"}, actual.GetError(t).Fields, returnURI)
	}
}

func TestCallbackRefusesAReplayedState(t *testing.T) {
	t.Parallel()
	server, client := startSignedOut(t)
	result := client.ApproveConsent(t, "/auth/start", "wren")
	testserver.Decode[api.Session](t, client.Post(t, "/auth/callback", result))

	actual := client.Post(t, "/auth/callback", result)

	assert.Equal(t, api.ErrorCodeSignInFailed, actual.GetErrorCode(t))
	assert.Equal(t, 1, server.Ravelry.CountCalls(tokenRoute))
}

func TestCallbackRefusesAWrongVerifierWithoutCallingRavelry(t *testing.T) {
	t.Parallel()
	server, client := startSignedOut(t)
	result := client.ApproveConsent(t, "/auth/start", "wren")
	result.CodeVerifier = oauth2.GenerateVerifier()

	actual := client.Post(t, "/auth/callback", result)

	assert.Equal(t, api.ErrorCodeSignInFailed, actual.GetErrorCode(t))
	assert.Zero(t, server.Ravelry.CountCalls(tokenRoute))
}

func TestCallbackRefusesAnExpiredState(t *testing.T) {
	t.Parallel()
	server, client := startSignedOut(t)
	consent, verifier := client.StartConsent(t, "/auth/start")
	server.Clock.Advance(31 * time.Minute)
	code := client.VisitConsentPage(t, consent, "wren").Query().Get("code")

	actual := client.Post(t, "/auth/callback", api.ConsentResult{Code: code, State: consent.State, CodeVerifier: verifier})

	assert.Equal(t, api.ErrorCodeSignInFailed, actual.GetErrorCode(t))
}

func TestCallbackReportsACodeThatRavelryRefuses(t *testing.T) {
	t.Parallel()
	_, client := startSignedOut(t)
	result := client.ApproveConsent(t, "/auth/start", "wren")
	result.Code = "wrong"

	actual := client.Post(t, "/auth/callback", result)

	assert.Equal(t, api.ErrorCodeSignInFailed, actual.GetErrorCode(t))
}

func TestSignInCanFinishOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server, client := startSignedOut(t)
	result := client.ApproveConsent(t, "/auth/start", "wren")

	response := server.StartInstance(t).NewClient(api.Session{}).Post(t, "/auth/callback", result)

	assert.Equal(t, "wren", testserver.Decode[api.Session](t, response).Username)
}

func TestExpiryDeletesOnlyOldAttempts(t *testing.T) {
	t.Parallel()
	server, client := startSignedOut(t)
	client.StartConsent(t, "/auth/start")
	server.Clock.Advance(25 * time.Hour)
	client.StartConsent(t, "/auth/start")

	server.RunScheduledJob(t, "expire:consent_attempts")

	assert.Equal(t, 1, server.CountRows(t, "consent_attempts"))
}
