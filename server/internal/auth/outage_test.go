package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

// signInBehindProxy returns a client of an instance that reaches the store named by variable
// through the returned proxy.
func signInBehindProxy(t *testing.T, variable string) (*testserver.Client, *testserver.Proxy) {
	t.Helper()
	server := testserver.Start(t)
	proxy := testserver.StartProxy(t, server.Environment[variable])
	return server.StartInstance(t, testserver.WithEnv(variable, proxy.URL)).SignIn(t, "wren"), proxy
}

func TestAStoreOutageGivesUnavailableUntilTheStoreIsBack(t *testing.T) {
	t.Parallel()
	for _, variable := range []string{"DATABASE_URL", "REDIS_URL"} {
		t.Run(variable, func(t *testing.T) {
			t.Parallel()
			client, proxy := signInBehindProxy(t, variable)

			proxy.Disconnect()
			assert.Equal(t, api.ErrorCodeUnavailable, callAuthenticatedOperation(t, client).GetErrorCode(t))

			proxy.Reconnect()
			testserver.WaitUntil(t, func() bool { return callAuthenticatedOperation(t, client).Status == http.StatusNoContent })
		})
	}
}

func TestAStoreOutageFailsReadinessButNotHealth(t *testing.T) {
	t.Parallel()
	for _, variable := range []string{"DATABASE_URL", "REDIS_URL"} {
		t.Run(variable, func(t *testing.T) {
			t.Parallel()
			client, proxy := signInBehindProxy(t, variable)

			proxy.Disconnect()

			assert.Equal(t, http.StatusServiceUnavailable, client.Get(t, "/readyz").Status)
			assert.Equal(t, http.StatusNoContent, client.Get(t, "/healthz").Status)
		})
	}
}

func TestRefreshWorksWhilePostgreSQLIsDown(t *testing.T) {
	t.Parallel()
	client, proxy := signInBehindProxy(t, "DATABASE_URL")

	proxy.Disconnect()

	assert.Equal(t, http.StatusOK, client.Refresh(t).Status)
}

func TestARefreshWhileRedisIsDownKeepsTheSession(t *testing.T) {
	t.Parallel()
	client, proxy := signInBehindProxy(t, "REDIS_URL")

	proxy.Disconnect()
	assert.Equal(t, api.ErrorCodeUnavailable, client.Refresh(t).GetErrorCode(t))

	proxy.Reconnect()
	testserver.WaitUntil(t, func() bool { return client.Refresh(t).Status == http.StatusOK })
}

func TestFlushingRedisKeepsTheSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")

	server.FlushRedis(t)

	assert.Equal(t, http.StatusOK, client.Refresh(t).Status)
}
