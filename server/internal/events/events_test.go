package events_test

import (
	"context"
	"net/http"
	"strconv"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/app"
	"woolwren/server/internal/apperror"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/events"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

// watchedResource backs the resource kind "sample", which only wren may read.
type watchedResource struct {
	version   atomic.Int64
	isDeleted atomic.Bool
	// callCounts is indexed by resource id.
	callCounts [3]atomic.Int64
}

func (w *watchedResource) register(instance *app.App) {
	instance.Events().RegisterWatcher("sample", events.Watcher{Interval: 20 * time.Millisecond, GetVersion: w.getVersion})
}

func (w *watchedResource) getVersion(_ context.Context, member auth.Member, id int64) (string, error) {
	w.callCounts[id].Add(1)
	if member.Username != "wren" || w.isDeleted.Load() {
		return "", apperror.New(apperror.Forbidden, "the member may not read the sample")
	}
	return strconv.FormatInt(w.version.Load(), 10), nil
}

func startWatchedServer(t *testing.T) (*testserver.Server, *watchedResource) {
	t.Helper()
	resource := &watchedResource{}
	return testserver.Start(t, testserver.WithSetUp(resource.register)), resource
}

func publishProject(t *testing.T, server *testserver.Server, client *testserver.Client, id int64) testserver.Message {
	t.Helper()
	server.App.Events().PublishToMember(t.Context(), client.Session.UserID, events.Resource{Kind: "project", ID: id})
	return testserver.Message{Type: "changed", Resource: "project", ID: id}
}

func TestAMemberEventReachesTheirDevicesOnBothInstances(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")
	phone, tablet := client.OpenSocket(t), server.StartInstance(t).SignIn(t, "wren").OpenSocket(t)

	expected := publishProject(t, server, client, 7)

	assert.Equal(t, expected, phone.Receive(t))
	assert.Equal(t, expected, tablet.Receive(t))
}

func TestAMemberEventReachesNobodyElse(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	wren, newbie := server.SignIn(t, "wren"), server.SignIn(t, "newbie")
	socket := newbie.OpenSocket(t)

	// Events keep their order, so a leaked one would arrive first.
	publishProject(t, server, wren, 7)
	expected := publishProject(t, server, newbie, 8)

	assert.Equal(t, expected, socket.Receive(t))
}

func TestAnInvalidTokenClosesTheSocket(t *testing.T) {
	t.Parallel()
	socket, err := testserver.Start(t).DialSocket(t, nil)
	require.NoError(t, err)

	socket.Authenticate(t, "invalid")

	assert.Equal(t, events.CloseUnauthorized, socket.ReceiveCloseCode(t))
}

func TestTheSocketClosesWhenItsTokenExpires(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.WithEnv("SOCKET_PING_INTERVAL", "20ms"))
	socket := server.SignIn(t, "wren").OpenSocket(t)

	server.Clock.Advance(25 * time.Hour)

	assert.Equal(t, events.CloseUnauthorized, socket.ReceiveCloseCode(t))
}

func TestTheSocketClosesAfterSignOut(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t, testserver.WithEnv("SOCKET_PING_INTERVAL", "20ms")).SignIn(t, "wren")
	socket := client.OpenSocket(t)

	client.Post(t, "/auth/logout", api.RefreshTokenBody{RefreshToken: client.Session.RefreshToken})

	assert.Equal(t, events.CloseUnauthorized, socket.ReceiveCloseCode(t))
}

func TestShutdownAsksTheAppToReconnect(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.SignIn(t, "wren").OpenSocket(t)

	server.Stop()

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReceiveCloseCode(t))
}

func TestTheHandshakeAcceptsOnlyAllowedOrigins(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.WithEnv("ALLOWED_ORIGINS", "https://preview.test"))

	for origin, expected := range map[string]bool{"https://preview.test": true, server.URL: true, "https://other.test": false} {
		_, err := server.DialSocket(t, http.Header{"Origin": {origin}})

		assert.Equal(t, expected, err == nil, origin)
	}
}

func TestANewVersionReachesSubscribersOnBothInstances(t *testing.T) {
	t.Parallel()
	server, resource := startWatchedServer(t)
	second := server.StartInstance(t, testserver.WithSetUp(resource.register))
	sockets := []*testserver.Socket{server.SignIn(t, "wren").OpenSocket(t), second.SignIn(t, "wren").OpenSocket(t)}
	for _, socket := range sockets {
		require.Equal(t, "subscribed", socket.Subscribe(t, "sample", 1).Type)
	}

	resource.version.Add(1)

	for _, socket := range sockets {
		assert.Equal(t, testserver.Message{Type: "changed", Resource: "sample", ID: 1}, socket.Receive(t))
	}
}

func TestASubscriptionWithoutReadAccessIsRefused(t *testing.T) {
	t.Parallel()
	server, _ := startWatchedServer(t)

	actual := server.SignIn(t, "newbie").OpenSocket(t).Subscribe(t, "sample", 1)

	assert.Equal(t, testserver.Message{Type: "refused", Resource: "sample", ID: 1}, actual)
}

func TestASubscriptionToAnUnknownKindIsRefused(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignIn(t, "wren")

	assert.Equal(t, "refused", client.OpenSocket(t).Subscribe(t, "member", client.Session.UserID).Type)
}

func TestLosingReadAccessEndsTheSubscription(t *testing.T) {
	t.Parallel()
	server, resource := startWatchedServer(t)
	socket := server.SignIn(t, "wren").OpenSocket(t)
	socket.Subscribe(t, "sample", 1)

	resource.isDeleted.Store(true)

	assert.Equal(t, "refused", socket.Receive(t).Type)
}

func TestPollingStopsAfterTheLastUnsubscribe(t *testing.T) {
	t.Parallel()
	server, resource := startWatchedServer(t)
	socket := server.SignIn(t, "wren").OpenSocket(t)
	socket.Subscribe(t, "sample", 1)

	socket.Unsubscribe(t, "sample", 1)
	// The polls of a second resource measure the passing intervals.
	socket.Subscribe(t, "sample", 2)
	callCount := resource.callCounts[1].Load()
	testserver.WaitUntil(t, func() bool { return resource.callCounts[2].Load() > 10 })

	const inFlightPollCount = 1
	assert.LessOrEqual(t, resource.callCounts[1].Load(), callCount+inFlightPollCount)
}
