package auth_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/keyring"
	"woolwren/server/internal/testserver"
)

// getMember returns what a handler sees of the client's access token.
func getMember(t *testing.T, server *testserver.Server, client *testserver.Client) auth.Member {
	t.Helper()
	keys, err := keyring.New([]string{server.Environment["TOKEN_KEYS"]})
	require.NoError(t, err)
	service := auth.Service{Redis: server.Redis, Keyring: keys, Now: server.Clock.Now}
	member, err := service.Authenticate(t.Context(), client.Session.AccessToken)
	require.NoError(t, err)
	return member
}

func TestLibraryConsentRequestsOnlyTheLibraryScope(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignIn(t, "wren")

	consent, _ := client.StartConsent(t, "/auth/library/start")

	assert.Equal(t, "library-pdf", getScope(t, consent))
}

func TestLibraryConsentAddsASecondTokenToTheSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")
	before := getMember(t, server, client)

	client.GrantLibraryConsent(t)

	actual := getMember(t, server, client)
	assert.Empty(t, before.LibraryToken)
	assert.NotEmpty(t, actual.LibraryToken)
	assert.Equal(t, before.RavelryToken, actual.RavelryToken)
}

func TestLibraryConsentSurvivesARefresh(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")
	client.GrantLibraryConsent(t)
	expected := getMember(t, server, client).LibraryToken

	client.Session = testserver.Decode[api.Session](t, client.Refresh(t))

	assert.Equal(t, expected, getMember(t, server, client).LibraryToken)
}

func TestAnExpiredLibraryTokenIsDroppedWhileTheSessionContinues(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")
	server.Ravelry.SetTokenLifetime(5 * time.Minute)
	client.GrantLibraryConsent(t)

	server.Clock.Advance(2 * time.Hour)

	assert.Empty(t, getMember(t, server, client).LibraryToken)
}

func TestLibraryConsentByAnotherRavelryAccountIsRefused(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignIn(t, "wren")
	result := client.ApproveConsent(t, "/auth/library/start", "newbie")

	actual := client.CompleteLibraryConsent(t, result)

	assert.Equal(t, api.ErrorCodeAccountMismatch, actual.GetErrorCode(t))
}

func TestALibraryStateCannotCompleteASignIn(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignIn(t, "wren")
	result := client.ApproveConsent(t, "/auth/library/start", "wren")

	actual := client.Post(t, "/auth/callback", result)

	assert.Equal(t, api.ErrorCodeSignInFailed, actual.GetErrorCode(t))
}

func TestDeletingAccountDataErasesOnlyThatMembersAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	wren, newbie := server.SignIn(t, "wren"), server.SignIn(t, "newbie")
	wren.StartConsent(t, "/auth/library/start")
	newbie.StartConsent(t, "/auth/library/start")

	wren.Delete(t, "/account/data")

	var actual []int64
	require.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT array_agg(user_id) FROM consent_attempts").Scan(&actual))
	assert.Equal(t, []int64{newbie.Session.UserID}, actual)
}
