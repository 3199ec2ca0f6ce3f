package testserver

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/httpapi/api"
)

// Socket is the app's end of the WebSocket for live updates.
type Socket struct{ *websocket.Conn }

// Message is an api.ServerMessage without pointers, for comparison.
type Message struct {
	Type     string
	Resource string
	ID       int64
}

// DialSocket performs the handshake and sends nothing.
func (s *Server) DialSocket(t testing.TB, header http.Header) (*Socket, error) {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(s.URL, "http")+"/events", header)
	if err != nil {
		return nil, err
	}
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{connection}, nil
}

// OpenSocket returns an authenticated socket that has received `ready`.
func (c *Client) OpenSocket(t testing.TB) *Socket {
	t.Helper()
	socket, err := c.server.DialSocket(t, nil)
	require.NoError(t, err)
	socket.Authenticate(t, c.Session.AccessToken)
	require.Equal(t, Message{Type: "ready"}, socket.Receive(t))
	return socket
}

// Authenticate sends token.
func (s *Socket) Authenticate(t testing.TB, token string) {
	t.Helper()
	require.NoError(t, s.WriteJSON(api.ClientMessage{Type: api.ClientMessageTypeAuthenticate, Token: &token}))
}

// Subscribe sends a subscription and returns the next message, `subscribed` or `refused`.
func (s *Socket) Subscribe(t testing.TB, resource string, id int64) Message {
	t.Helper()
	require.NoError(t, s.WriteJSON(api.ClientMessage{Type: api.ClientMessageTypeSubscribe, Resource: &resource, ID: &id}))
	return s.Receive(t)
}

// Unsubscribe ends a subscription.
func (s *Socket) Unsubscribe(t testing.TB, resource string, id int64) {
	t.Helper()
	require.NoError(t, s.WriteJSON(api.ClientMessage{Type: api.ClientMessageTypeUnsubscribe, Resource: &resource, ID: &id}))
}

// Receive waits for the next message.
func (s *Socket) Receive(t testing.TB) Message {
	t.Helper()
	require.NoError(t, s.SetReadDeadline(time.Now().Add(waitTimeout)))
	var message Message
	require.NoError(t, s.ReadJSON(&message))
	return message
}

// ReceiveCloseCode requires the next frame to close the socket.
func (s *Socket) ReceiveCloseCode(t testing.TB) int {
	t.Helper()
	require.NoError(t, s.SetReadDeadline(time.Now().Add(waitTimeout)))
	// The default handler's pong fails if the server has closed its end in the meantime.
	s.SetPingHandler(func(string) error { return nil })
	s.SetCloseHandler(func(int, string) error { return nil })
	_, _, err := s.ReadMessage()
	var closeErr *websocket.CloseError
	require.ErrorAs(t, err, &closeErr)
	return closeErr.Code
}
