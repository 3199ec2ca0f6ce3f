package events

import (
	"context"
	"errors"
	"time"

	"github.com/gorilla/websocket"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
)

// CloseUnauthorized is the close code for a refused, expired or revoked token.
const CloseUnauthorized = 4401

const (
	operationTimeout = 10 * time.Second
	maxMessageBytes  = 16 << 10
	eventBufferSize  = 64
)

var (
	errTokenExpired   = apperror.New(apperror.Unauthorized, "the token has expired")
	errInvalidMessage = apperror.New(apperror.InvalidRequest, "the message does not match the contract")
	errServerStopping = errors.New("the server is stopping")
	errSlowConsumer   = errors.New("the event buffer is full")
)

// connection is one app's socket. Only the goroutine in serve writes to it or changes its fields.
type connection struct {
	hub           *Hub
	socket        *websocket.Conn
	cancel        context.CancelCauseFunc
	token         string
	member        auth.Member
	events        chan event
	refusals      chan Resource
	subscriptions map[Resource]*subscription
}

// Serve runs the protocol on an upgraded socket until either side ends it.
func (h *Hub) Serve(socket *websocket.Conn) {
	defer socket.Close()
	ctx, cancel := context.WithCancelCause(context.Background())
	defer cancel(nil)
	socket.SetReadLimit(maxMessageBytes)
	client := &connection{
		hub:           h,
		socket:        socket,
		cancel:        cancel,
		events:        make(chan event, eventBufferSize),
		refusals:      make(chan Resource),
		subscriptions: map[Resource]*subscription{},
	}
	err := client.authenticate(ctx)
	if err == nil {
		err = client.serve(ctx)
	}
	// The peer may be gone already.
	_ = socket.WriteControl(websocket.CloseMessage,
		websocket.FormatCloseMessage(getCloseCode(err), ""), time.Now().Add(operationTimeout))
}

func getCloseCode(err error) int {
	switch apperror.GetCode(err) {
	case apperror.Unauthorized:
		return CloseUnauthorized
	case apperror.InvalidRequest:
		return websocket.ClosePolicyViolation
	default:
		return websocket.CloseTryAgainLater
	}
}

func (c *connection) authenticate(ctx context.Context) error {
	if err := c.socket.SetReadDeadline(time.Now().Add(operationTimeout)); err != nil {
		return err
	}
	var message api.ClientMessage
	if err := c.socket.ReadJSON(&message); err != nil {
		return errInvalidMessage
	}
	if message.Type != api.ClientMessageTypeAuthenticate || message.Token == nil {
		return apperror.New(apperror.Unauthorized, "the first message must be authenticate")
	}
	member, err := c.hub.auth.Authenticate(ctx, *message.Token)
	c.token, c.member = *message.Token, member
	return err
}

func (c *connection) serve(ctx context.Context) error {
	audience := getMemberAudience(c.member.UserID)
	c.hub.addListener(audience, c)
	defer c.hub.removeListener(audience, c)
	defer c.unsubscribeAll()

	messages := make(chan api.ClientMessage)
	go func() { c.cancel(c.readMessages(ctx, messages)) }()
	pingTicker := time.NewTicker(c.hub.config.PingInterval)
	defer pingTicker.Stop()
	expired := time.After(c.member.ExpiresAt.Sub(c.hub.auth.Now()))

	err := c.writeMessage(api.ServerMessage{Type: api.ServerMessageTypeReady})
	for err == nil {
		select {
		case message := <-messages:
			err = c.handleMessage(ctx, message)
		case incoming := <-c.events:
			err = c.forwardEvent(incoming)
		case resource := <-c.refusals:
			err = c.refuseSubscription(resource)
		case <-pingTicker.C:
			err = c.verifyAndPing(ctx)
		case <-expired:
			err = errTokenExpired
		case <-c.hub.stopped:
			err = errServerStopping
		case <-ctx.Done():
			err = context.Cause(ctx)
		}
	}
	return err
}

func (c *connection) readMessages(ctx context.Context, messages chan<- api.ClientMessage) error {
	extendDeadline := func(string) error {
		return c.socket.SetReadDeadline(time.Now().Add(2*c.hub.config.PingInterval + operationTimeout))
	}
	c.socket.SetPongHandler(extendDeadline)
	for {
		if err := extendDeadline(""); err != nil {
			return err
		}
		var message api.ClientMessage
		if err := c.socket.ReadJSON(&message); err != nil {
			return err
		}
		select {
		case messages <- message:
		case <-ctx.Done():
			return nil
		}
	}
}

func (c *connection) handleMessage(ctx context.Context, message api.ClientMessage) error {
	if message.Resource == nil || message.ID == nil {
		return errInvalidMessage
	}
	resource := Resource{Kind: *message.Resource, ID: *message.ID}
	switch message.Type {
	case api.ClientMessageTypeSubscribe:
		return c.subscribe(ctx, resource)
	case api.ClientMessageTypeUnsubscribe:
		c.unsubscribe(resource)
		return nil
	default:
		return errInvalidMessage
	}
}

// enqueueEvent never blocks the hub: a connection that falls behind is closed, and its app
// refetches after reconnecting.
func (c *connection) enqueueEvent(incoming event) {
	select {
	case c.events <- incoming:
	default:
		c.cancel(errSlowConsumer)
	}
}

func (c *connection) forwardEvent(incoming event) error {
	if incoming.Version != nil {
		current := c.subscriptions[incoming.Resource]
		if current == nil || current.version == *incoming.Version {
			return nil
		}
		current.version = *incoming.Version
	}
	return c.writeResourceMessage(api.ServerMessageTypeChanged, incoming.Resource)
}

func (c *connection) verifyAndPing(ctx context.Context) error {
	if _, err := c.hub.auth.Authenticate(ctx, c.token); err != nil {
		return err
	}
	return c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(operationTimeout))
}

func (c *connection) writeResourceMessage(messageType api.ServerMessageType, resource Resource) error {
	return c.writeMessage(api.ServerMessage{Type: messageType, Resource: &resource.Kind, ID: &resource.ID})
}

func (c *connection) writeMessage(message api.ServerMessage) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(operationTimeout)); err != nil {
		return err
	}
	return c.socket.WriteJSON(message)
}
