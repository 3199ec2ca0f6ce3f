package events

import (
	"context"
	"errors"
	"time"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/ratelimit"
	"woolwren/server/internal/ravelry"
)

const maxSubscriptionCount = 16

// subscribeLimit applies per member, because each subscription calls Ravelry.
var subscribeLimit = ratelimit.Limit{Count: 120, Period: time.Minute}

type subscription struct {
	// version is the latest one that this connection knows of.
	version     string
	stopPolling context.CancelFunc
}

func (c *connection) subscribe(ctx context.Context, resource Resource) error {
	c.unsubscribe(resource)
	watcher, isWatchable := c.hub.watchers[resource.Kind]
	if !isWatchable || len(c.subscriptions) >= maxSubscriptionCount {
		return c.refuseSubscription(resource)
	}
	if err := c.hub.limiter.Allow(ctx, "subscribe:"+getMemberAudience(c.member.UserID), subscribeLimit); err != nil {
		return err
	}
	version, err := c.getVersion(ctx, watcher, resource)
	if isAccessDenied(err) {
		return c.refuseSubscription(resource)
	}
	if err != nil {
		// Closing the socket makes the app reconnect with backoff and subscribe again.
		return err
	}
	pollCtx, stopPolling := context.WithCancel(ctx)
	c.subscriptions[resource] = &subscription{version: version, stopPolling: stopPolling}
	c.hub.addListener(resource.getAudience(), c)
	go c.pollResource(pollCtx, watcher, resource)
	return c.writeResourceMessage(api.ServerMessageTypeSubscribed, resource)
}

func (c *connection) refuseSubscription(resource Resource) error {
	c.unsubscribe(resource)
	return c.writeResourceMessage(api.ServerMessageTypeRefused, resource)
}

func (c *connection) unsubscribe(resource Resource) {
	if current := c.subscriptions[resource]; current != nil {
		current.stopPolling()
		c.hub.removeListener(resource.getAudience(), c)
		delete(c.subscriptions, resource)
	}
}

func (c *connection) unsubscribeAll() {
	for resource := range c.subscriptions {
		c.unsubscribe(resource)
	}
}

func (c *connection) pollResource(ctx context.Context, watcher Watcher, resource Resource) {
	ticker := time.NewTicker(watcher.Interval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		err := c.publishVersion(ctx, watcher, resource)
		if isAccessDenied(err) {
			select {
			case c.refusals <- resource:
			case <-ctx.Done():
			}
			return
		}
		if err != nil && ctx.Err() == nil {
			c.hub.logger.WarnContext(ctx, "polling failed", "resource", resource.Kind, "error", err)
		}
	}
}

// publishVersion polls on behalf of all subscribers, unless another one holds the interval's lease.
func (c *connection) publishVersion(ctx context.Context, watcher Watcher, resource Resource) error {
	// The lease ends just before its holder's next tick.
	leaseDuration := watcher.Interval * 9 / 10
	leaseKey := c.hub.redis.Key("poll", resource.getAudience())
	isAcquired, err := c.hub.redis.SetNX(ctx, leaseKey, "", leaseDuration).Result()
	if err != nil || !isAcquired {
		return err
	}
	version, err := c.getVersion(ctx, watcher, resource)
	if err != nil {
		return err
	}
	c.hub.publish(ctx, event{Audience: resource.getAudience(), Resource: resource, Version: &version})
	return nil
}

func (c *connection) getVersion(ctx context.Context, watcher Watcher, resource Resource) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	return watcher.GetVersion(ctx, c.member, resource.ID)
}

func isAccessDenied(err error) bool {
	code := apperror.GetCode(err)
	return code == apperror.Forbidden || code == apperror.NotFound ||
		errors.Is(err, ravelry.ErrForbidden) || errors.Is(err, ravelry.ErrNotFound) ||
		errors.Is(err, ravelry.ErrUnauthorized)
}
