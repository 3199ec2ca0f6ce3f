// Package redisstore connects to Redis and scopes keys to one deployment.
package redisstore

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/redis/go-redis/v9"
)

// Client is a Redis client with a key namespace.
type Client struct {
	*redis.Client
	namespace string
}

// Connect returns a client that has answered a ping. timeout bounds each connection attempt and
// command, and a failed command is retried once.
func Connect(ctx context.Context, redisURL, namespace string, timeout time.Duration) (*Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's message can quote the password.
		return nil, errors.New("the value is not a Redis URL")
	}
	options.DialTimeout = timeout
	options.ReadTimeout = timeout
	options.MaxRetries = 1
	options.ContextTimeoutEnabled = true
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		return nil, errors.Join(err, client.Close())
	}
	return &Client{Client: client, namespace: namespace}, nil
}

// Key joins parts into a key, channel or queue name inside the namespace.
func (c *Client) Key(parts ...string) string {
	return c.namespace + ":" + strings.Join(parts, ":")
}
