package app_test

import (
	"io"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/app"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

// getStartupError starts with the configuration of server, except that variable has value.
func getStartupError(t *testing.T, server *testserver.Server, variable, value string) error {
	t.Helper()
	environment := maps.Clone(server.Environment)
	environment[variable] = value
	config, err := app.LoadConfig(environment)
	if err != nil {
		return err
	}
	instance, err := app.New(t.Context(), config, slog.New(slog.DiscardHandler), time.Now)
	if err == nil {
		instance.Close()
	}
	return err
}

func TestStartupNamesAMissingVariable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, variable := range []string{
		"TOKEN_KEYS", "RAVELRY_CLIENT_ID", "RAVELRY_CLIENT_SECRET", "DATABASE_URL", "REDIS_URL", "PUBLIC_URL", "ALLOWED_RETURN_URIS",
	} {
		assert.ErrorContains(t, getStartupError(t, server, variable, ""), variable)
	}
}

func TestStartupNamesAnInvalidVariableWithoutQuotingIt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, variable := range []string{"TOKEN_KEYS", "RAVELRY_OAUTH_VERSION", "DATABASE_URL", "REDIS_URL", "PUBLIC_URL"} {
		actual := getStartupError(t, server, variable, "hunter2")

		require.ErrorContains(t, actual, variable)
		assert.NotContains(t, actual.Error(), "hunter2")
	}
}

func TestStartupNamesAnUnreachableStore(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, variable := range []string{"DATABASE_URL", "REDIS_URL"} {
		proxy := testserver.StartProxy(t, server.Environment[variable])
		proxy.Disconnect()

		assert.ErrorContains(t, getStartupError(t, server, variable, proxy.URL), "cannot connect to "+variable)
	}
}

func TestShutdownFinishesARequestInFlight(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")
	callCount := server.Ravelry.CountCalls("")
	release := make(chan struct{})
	server.Ravelry.InjectFault(fakeravelry.Fault{Release: release})
	var actual testserver.Response
	var group sync.WaitGroup
	group.Go(func() { actual = client.Refresh(t) })
	testserver.WaitUntil(t, func() bool { return server.Ravelry.CountCalls("") > callCount })

	group.Go(server.Stop)
	testserver.WaitUntil(t, func() bool {
		connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
		return err != nil || connection.Close() != nil
	})
	close(release)
	group.Wait()

	assert.Equal(t, http.StatusOK, actual.Status)
}

func TestMetricsAreServedOnlyOnThePrivateAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewClient(api.Session{})
	require.Equal(t, http.StatusNotFound, client.Get(t, "/metrics").Status)

	testserver.WaitUntil(t, func() bool {
		response, err := http.Get(server.MetricsURL + "/metrics")
		require.NoError(t, err)
		defer response.Body.Close()
		body, err := io.ReadAll(response.Body)
		require.NoError(t, err)
		return strings.Contains(string(body), `woolwren_http_request_duration_seconds_count{route="unmatched",status="404"} 1`)
	})
}
