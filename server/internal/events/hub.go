// Package events tells connected apps which records have changed. An event names a record and
// carries none of its data. Redis pub/sub fans events out to every instance.
package events

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"

	"woolwren/server/internal/auth"
	"woolwren/server/internal/ratelimit"
	"woolwren/server/internal/redisstore"
)

// Config tunes the sockets.
type Config struct {
	// PingInterval is also how often a socket's token is checked again.
	PingInterval time.Duration `env:"SOCKET_PING_INTERVAL" envDefault:"30s" validate:"gt=0"`
}

// Resource names a record.
type Resource struct {
	Kind string
	ID   int64
}

func (r Resource) getAudience() string { return fmt.Sprintf("resource:%s:%d", r.Kind, r.ID) }

func getMemberAudience(userID int64) string { return fmt.Sprintf("member:%d", userID) }

// Watcher makes one kind of resource subscribable.
type Watcher struct {
	Interval time.Duration
	// GetVersion returns a value that changes whenever the resource does, or an error if member may
	// not read it. It authorizes every subscription. While the resource has subscribers it is also
	// called once per Interval, across all instances, with the token of one of them.
	GetVersion func(ctx context.Context, member auth.Member, id int64) (string, error)
}

// event travels through Redis to the connections that listen to its audience.
type event struct {
	Audience string
	Resource Resource
	// Version is set for the result of a poll.
	Version *string
}

// Hub routes events to this instance's connections.
type Hub struct {
	config   Config
	redis    *redisstore.Client
	auth     *auth.Service
	limiter  *ratelimit.Limiter
	logger   *slog.Logger
	pubSub   *redis.PubSub
	watchers map[string]Watcher
	stopped  chan struct{}

	mutex     sync.Mutex
	listeners map[string]map[*connection]struct{}
}

// NewHub returns a hub whose Redis subscription is confirmed. Closing the client ends it.
func NewHub(
	ctx context.Context, config Config, client *redisstore.Client,
	authService *auth.Service, limiter *ratelimit.Limiter, logger *slog.Logger,
) (*Hub, error) {
	pubSub := client.Subscribe(ctx, client.Key("events"))
	if _, err := pubSub.ReceiveTimeout(ctx, operationTimeout); err != nil {
		return nil, fmt.Errorf("subscribe to events: %w", err)
	}
	return &Hub{
		config:    config,
		redis:     client,
		auth:      authService,
		limiter:   limiter,
		logger:    logger,
		pubSub:    pubSub,
		watchers:  map[string]Watcher{},
		stopped:   make(chan struct{}),
		listeners: map[string]map[*connection]struct{}{},
	}, nil
}

// RegisterWatcher allows subscriptions to resources of kind. It must be called before Run.
func (h *Hub) RegisterWatcher(kind string, watcher Watcher) { h.watchers[kind] = watcher }

// PublishToMember tells every device of one member that resource has changed. Delivery is best
// effort, because the app stays correct without it.
func (h *Hub) PublishToMember(ctx context.Context, userID int64, resource Resource) {
	h.publish(ctx, event{Audience: getMemberAudience(userID), Resource: resource})
}

func (h *Hub) publish(ctx context.Context, outgoing event) {
	encoded, err := json.Marshal(outgoing)
	if err == nil {
		err = h.redis.Publish(context.WithoutCancel(ctx), h.redis.Key("events"), encoded).Err()
	}
	if err != nil {
		h.logger.WarnContext(ctx, "publishing an event failed", "error", err)
	}
}

// Run delivers events until ctx ends, then closes every connection.
func (h *Hub) Run(ctx context.Context) error {
	defer close(h.stopped)
	messages := h.pubSub.Channel()
	for {
		select {
		case <-ctx.Done():
			return h.pubSub.Close()
		case message := <-messages:
			h.dispatch(message.Payload)
		}
	}
}

func (h *Hub) dispatch(payload string) {
	var incoming event
	if err := json.Unmarshal([]byte(payload), &incoming); err != nil {
		h.logger.Warn("decoding an event failed", "error", err)
		return
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for listener := range h.listeners[incoming.Audience] {
		listener.enqueueEvent(incoming)
	}
}

func (h *Hub) addListener(audience string, listener *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.listeners[audience] == nil {
		h.listeners[audience] = map[*connection]struct{}{}
	}
	h.listeners[audience][listener] = struct{}{}
}

func (h *Hub) removeListener(audience string, listener *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.listeners[audience], listener)
	if len(h.listeners[audience]) == 0 {
		delete(h.listeners, audience)
	}
}
