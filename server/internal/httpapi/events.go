package httpapi

import (
	"context"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/gorilla/websocket"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/events"
	"woolwren/server/internal/httpapi/api"
)

const handshakeTimeout = 10 * time.Second

// EventsHandler serves the WebSocket for live updates.
type EventsHandler struct {
	Hub    *events.Hub
	Config Config
}

// OpenEventSocket implements GET /events.
func (h *EventsHandler) OpenEventSocket(ctx context.Context, _ api.OpenEventSocketRequestObject) (api.OpenEventSocketResponseObject, error) {
	return socketUpgrade{handler: h, request: getRequest(ctx).WithContext(ctx)}, nil
}

// isSocketOriginAllowed also accepts the server's own origin, which React Native sends.
func (h *EventsHandler) isSocketOriginAllowed(r *http.Request) bool {
	origin := r.Header.Get("Origin")
	if origin == "" || h.Config.IsOriginAllowed(origin) {
		return true
	}
	originURL, err := url.Parse(origin)
	return err == nil && strings.EqualFold(originURL.Host, r.Host)
}

// socketUpgrade is the response that switches protocols.
type socketUpgrade struct {
	handler *EventsHandler
	request *http.Request
}

func (u socketUpgrade) VisitOpenEventSocketResponse(w http.ResponseWriter) error {
	upgrader := websocket.Upgrader{
		HandshakeTimeout: handshakeTimeout,
		CheckOrigin:      u.handler.isSocketOriginAllowed,
		Error:            writeHandshakeError,
	}
	// On failure, Upgrade has already responded through writeHandshakeError.
	if socket, err := upgrader.Upgrade(w, u.request, nil); err == nil {
		go u.handler.Hub.Serve(socket)
	}
	return nil
}

func writeHandshakeError(w http.ResponseWriter, r *http.Request, status int, reason error) {
	code := apperror.InvalidRequest
	if status == http.StatusForbidden {
		code = apperror.Forbidden
	}
	writeError(w, r, apperror.New(code, reason.Error()))
}
