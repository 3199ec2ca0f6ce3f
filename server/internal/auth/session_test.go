package auth_test

import (
	"context"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

const tokenRoute = "POST /oauth2/token"

// callAuthenticatedOperation calls an operation that needs a token and does not call Ravelry.
func callAuthenticatedOperation(t *testing.T, client *testserver.Client) testserver.Response {
	t.Helper()
	return client.Delete(t, "/account/data")
}

func signOut(t *testing.T, client *testserver.Client) {
	t.Helper()
	response := client.Post(t, "/auth/logout", api.RefreshTokenBody{RefreshToken: client.Session.RefreshToken})
	require.Equal(t, http.StatusNoContent, response.Status)
}

func TestAnExpiredAccessTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")
	server.Clock.Advance(25 * time.Hour)

	assert.Equal(t, api.ErrorCodeUnauthorized, callAuthenticatedOperation(t, client).GetErrorCode(t))
}

func TestRefreshReplacesAnExpiredAccessToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")
	server.Clock.Advance(25 * time.Hour)

	client.Session = testserver.Decode[api.Session](t, client.Refresh(t))

	assert.Equal(t, http.StatusNoContent, callAuthenticatedOperation(t, client).Status)
}

func TestARefreshedSessionCanBeRefreshedAgain(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignIn(t, "wren")
	client.Session = testserver.Decode[api.Session](t, client.Refresh(t))

	assert.Equal(t, http.StatusOK, client.Refresh(t).Status)
}

func TestRefreshAdoptsAChangedUsername(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, "wren").Session
	renamedProfile := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		_, _ = fmt.Fprintf(w, `{"user":{"id":%d,"username":"wrenknits"}}`, session.UserID)
	}))
	t.Cleanup(renamedProfile.Close)
	instance := server.StartInstance(t, testserver.WithEnv("RAVELRY_API_URL", renamedProfile.URL))

	actual := testserver.Decode[api.Session](t, instance.NewClient(session).Refresh(t))

	assert.Equal(t, "wrenknits", actual.Username)
}

func TestRefreshKeepsTheUsernameIfTheProfileLookupFails(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: "GET /current_user.json", Status: 503})

	actual := testserver.Decode[api.Session](t, client.Refresh(t))

	assert.Equal(t, "wren", actual.Username)
}

func TestTenConcurrentRefreshesOnTwoInstancesCallRavelryOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first := server.SignIn(t, "wren")
	clients := []*testserver.Client{first, server.StartInstance(t).NewClient(first.Session)}
	signInCallCount := server.Ravelry.CountCalls(tokenRoute)
	server.Ravelry.SetLatency(100 * time.Millisecond)

	responses := make([]testserver.Response, 10)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = clients[index%2].Refresh(t) })
	}
	group.Wait()

	assert.Equal(t, signInCallCount+1, server.Ravelry.CountCalls(tokenRoute))
	expected := testserver.Decode[api.Session](t, responses[0])
	for _, response := range responses {
		assert.Equal(t, expected, testserver.Decode[api.Session](t, response))
	}
}

func TestARepeatedRefreshReturnsTheLostResponse(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignIn(t, "wren")
	expected := testserver.Decode[api.Session](t, client.Refresh(t))

	actual := testserver.Decode[api.Session](t, client.Refresh(t))

	assert.Equal(t, expected, actual)
}

func TestADisconnectDuringRefreshKeepsTheSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")
	release := make(chan struct{})
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: tokenRoute, Count: 1, Release: release})
	ctx, disconnect := context.WithCancel(t.Context())
	body := strings.NewReader(`{"refreshToken":"` + client.Session.RefreshToken + `"}`)
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, server.URL+"/auth/refresh", body)
	require.NoError(t, err)
	var group sync.WaitGroup
	group.Go(func() { _, _ = http.DefaultClient.Do(request) }) //nolint:bodyclose // The request is canceled.
	testserver.WaitUntil(t, func() bool { return server.Ravelry.CountCalls(tokenRoute) == 2 })
	disconnect()
	group.Wait()
	close(release)

	actual := client.Refresh(t)

	assert.Equal(t, http.StatusOK, actual.Status)
	assert.Equal(t, 2, server.Ravelry.CountCalls(tokenRoute))
}

func TestARavelryFailureDuringRefreshKeepsTheSession(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		fault    fakeravelry.Fault
		expected api.ErrorCode
	}{
		"500":                       {fakeravelry.Fault{Status: 500}, api.ErrorCodeUpstreamUnavailable},
		"403":                       {fakeravelry.Fault{Status: 403}, api.ErrorCodeUpstreamUnavailable},
		"401 without invalid_grant": {fakeravelry.Fault{Status: 401}, api.ErrorCodeUpstreamUnavailable},
		"429":                       {fakeravelry.Fault{Status: 429}, api.ErrorCodeRateLimited},
		"disconnect":                {fakeravelry.Fault{Disconnect: true}, api.ErrorCodeUpstreamUnavailable},
		"timeout":                   {fakeravelry.Fault{Hang: true}, api.ErrorCodeUpstreamUnavailable},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t)
			client := server.SignIn(t, "wren")
			shortTimeoutInstance := server.StartInstance(t, testserver.WithEnv("RAVELRY_TIMEOUT", "2s"))
			server.Ravelry.InjectFault(testCase.fault)

			actual := shortTimeoutInstance.NewClient(client.Session).Refresh(t)
			server.Ravelry.ClearFaults()

			assert.Equal(t, testCase.expected, actual.GetErrorCode(t))
			assert.Equal(t, http.StatusOK, client.Refresh(t).Status)
		})
	}
}

func TestAWrongClientSecretDoesNotRefuseTheRefresh(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, "wren").Session
	misconfigured := server.StartInstance(t, testserver.WithEnv("RAVELRY_CLIENT_SECRET", "wrong"))

	actual := misconfigured.NewClient(session).Refresh(t)

	assert.Equal(t, api.ErrorCodeUpstreamUnavailable, actual.GetErrorCode(t))
}

func TestRefreshIsRefusedAfterTheMemberRevokesAccess(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")
	server.Ravelry.RevokeAccess("wren")

	actual := client.Refresh(t)

	assert.Equal(t, http.StatusUnauthorized, actual.Status)
	assert.Equal(t, api.ErrorCodeRefreshRefused, actual.GetErrorCode(t))
}

func TestSignOutRefusesTheSessionsEarlierAccessTokenOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")
	earlier := server.StartInstance(t).NewClient(client.Session)
	client.Session = testserver.Decode[api.Session](t, client.Refresh(t))

	signOut(t, client)

	assert.Equal(t, api.ErrorCodeUnauthorized, callAuthenticatedOperation(t, earlier).GetErrorCode(t))
}

func TestSignOutRevokesEveryRavelryToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")
	client.GrantLibraryConsent(t)

	signOut(t, client)

	assert.Equal(t, 3, server.Ravelry.CountCalls("POST /oauth2/revoke"))
}

func TestSignOutEndsTheSessionWhileRavelryIsDown(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: "POST /oauth2/revoke", Status: 503})

	signOut(t, client)

	assert.Equal(t, api.ErrorCodeRefreshRefused, client.Refresh(t).GetErrorCode(t))
}

func TestSignOutKeepsTheMembersOtherSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone, tablet := server.SignIn(t, "wren"), server.SignIn(t, "wren")

	signOut(t, phone)

	assert.Equal(t, http.StatusNoContent, callAuthenticatedOperation(t, tablet).Status)
}

func TestKeyRotationKeepsASessionThatRefreshesInBetween(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	oldSession := server.SignIn(t, "wren").Session
	newKey := testserver.GenerateTokenKey()
	bothKeys := server.StartInstance(t, testserver.WithEnv("TOKEN_KEYS", newKey+","+server.Environment["TOKEN_KEYS"]))
	newKeyOnly := server.StartInstance(t, testserver.WithEnv("TOKEN_KEYS", newKey))

	newSession := testserver.Decode[api.Session](t, bothKeys.NewClient(oldSession).Refresh(t))

	assert.Equal(t, http.StatusNoContent, callAuthenticatedOperation(t, newKeyOnly.NewClient(newSession)).Status)
	assert.Equal(t, http.StatusUnauthorized, callAuthenticatedOperation(t, newKeyOnly.NewClient(oldSession)).Status)
}
