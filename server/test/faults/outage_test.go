//go:build faults

package faults_test

import (
	"net/http"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

// maxErrorDelay exceeds the default store timeouts, and is well below the request timeout of 25 s.
const maxErrorDelay = 15 * time.Second

var outages = map[string]struct{ begin, end func(deployment) }{
	"PostgreSQL closes connections": {
		func(d deployment) { d.postgresProxy.Disconnect() },
		func(d deployment) { d.postgresProxy.Reconnect() },
	},
	"PostgreSQL does not respond": {
		func(d deployment) { d.postgresProxy.DropTraffic() },
		func(d deployment) { d.postgresProxy.Reconnect() },
	},
	"Redis crashes and loses its data": {
		func(d deployment) { d.redisProcess.kill() },
		func(d deployment) { d.redisProcess.start() },
	},
	"Redis does not respond": {
		func(d deployment) { d.redisProcess.sendSignal(syscall.SIGSTOP) },
		func(d deployment) { d.redisProcess.sendSignal(syscall.SIGCONT) },
	},
}

// postSupportRequest needs both stores, and its mail needs the job worker.
func postSupportRequest(t *testing.T, client *testserver.Client, idempotencyKey string) testserver.Response {
	t.Helper()
	body := api.NewSupportRequest{Message: "Hello", AppVersion: "1.0.0"}
	return client.Do(t, http.MethodPost, "/support-requests", body, http.Header{"Idempotency-Key": {idempotencyKey}})
}

func TestAStoreOutageGivesAPromptUnavailableError(t *testing.T) {
	t.Parallel()
	for name, outage := range outages {
		t.Run(name, func(t *testing.T) {
			d := startDeployment(t)
			client := d.SignIn(t, "wren")
			outage.begin(d)
			defer outage.end(d)

			// The first request finds an open connection, and the second needs a new one.
			for _, path := range []string{"/patterns/101", "/projects/5001"} {
				startedAt := time.Now()

				actual := client.Get(t, path)

				assert.Equal(t, api.ErrorCodeUnavailable, actual.GetErrorCode(t), path)
				assert.Less(t, time.Since(startedAt), maxErrorDelay, path)
			}
		})
	}
}

func TestSessionsJobsAndEventsRecoverFromAStoreOutageWithoutARestart(t *testing.T) {
	t.Parallel()
	for name, outage := range outages {
		t.Run(name, func(t *testing.T) {
			d := startDeployment(t)
			client, idempotencyKey := d.SignIn(t, "wren"), uuid.NewString()
			outage.begin(d)
			failedStatus := postSupportRequest(t, client, idempotencyKey).Status
			outage.end(d)
			require.Equal(t, http.StatusServiceUnavailable, failedStatus)

			testserver.WaitUntil(t, func() bool { return postSupportRequest(t, client, idempotencyKey).Status == http.StatusNoContent })

			client.Session = testserver.Decode[api.Session](t, client.Refresh(t))
			testserver.WaitUntil(t, func() bool { return len(d.Mail.ListMessages()) == 1 })
			requireProjectEvent(t, client)
		})
	}
}

// requireProjectEvent repeats an edit, because the server subscribes to Redis again asynchronously.
func requireProjectEvent(t *testing.T, client *testserver.Client) {
	t.Helper()
	socket := client.OpenSocket(t)
	require.NoError(t, socket.SetReadDeadline(time.Time{}))
	received := make(chan testserver.Message, 1)
	go func() {
		var message testserver.Message
		_ = socket.ReadJSON(&message) // After an error, the zero message fails the test.
		received <- message
	}()
	edit := map[string]any{"baseRevision": "any", "overwrite": true, "changes": map[string]int{"progress": 55}}
	testserver.WaitUntil(t, func() bool {
		client.Do(t, http.MethodPatch, "/projects/5001", edit, nil)
		return len(received) > 0
	})
	require.Equal(t, testserver.Message{Type: "changed", Resource: "project", ID: 5001}, <-received)
}
