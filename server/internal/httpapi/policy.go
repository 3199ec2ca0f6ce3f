package httpapi

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"go.yaml.in/yaml/v4"

	contract "woolwren/server/api"
	"woolwren/server/internal/apperror"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/ratelimit"
)

const (
	defaultMaxBodyBytes   = 256 << 10
	defaultTimeoutSeconds = 25
	// errorWriteTimeout keeps the connection open after an operation's timeout, to report it.
	errorWriteTimeout = 5 * time.Second
)

// policy is what the contract declares about one operation. Its zero value requires a token and
// applies the default limits.
type policy struct {
	Security       *[]any `yaml:"security"`
	MaxBodyBytes   int64  `yaml:"x-max-body-bytes"`
	TimeoutSeconds int    `yaml:"x-timeout-seconds"`
	SkipRateLimit  bool   `yaml:"x-skip-rate-limit"`
	// IsCacheable lets the device store a response that has no member data, and revalidate its ETag.
	IsCacheable bool `yaml:"x-cacheable"`
}

func (p policy) isPublic() bool { return p.Security != nil && len(*p.Security) == 0 }

// loadPolicies returns each operation's policy by "METHOD /path/{parameter}".
var loadPolicies = sync.OnceValues(func() (map[string]policy, error) {
	var document struct {
		Paths map[string]struct{ Get, Post, Put, Patch, Delete policy }
	}
	if err := yaml.Unmarshal(contract.OpenAPI, &document); err != nil {
		return nil, fmt.Errorf("parse the contract: %w", err)
	}
	policies := map[string]policy{}
	for path, item := range document.Paths {
		policies["GET "+path] = item.Get
		policies["POST "+path] = item.Post
		policies["PUT "+path] = item.Put
		policies["PATCH "+path] = item.Patch
		policies["DELETE "+path] = item.Delete
	}
	return policies, nil
})

type policyEnforcer struct {
	config   Config
	policies map[string]policy
	auth     *auth.Service
	limiter  *ratelimit.Limiter
}

// enforce applies the operation's timeout, authentication, rate limit and body size limit.
func (e policyEnforcer) enforce(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		current := e.policies[r.Method+" "+chi.RouteContext(r.Context()).RoutePattern()]
		timeout := time.Duration(cmp.Or(current.TimeoutSeconds, defaultTimeoutSeconds)) * time.Second
		ctx, cancel := context.WithTimeout(r.Context(), timeout)
		defer cancel()

		ctx, err := e.admitCaller(ctx, r, current)
		if err == nil {
			err = limitTransfer(w, r, cmp.Or(current.MaxBodyBytes, defaultMaxBodyBytes), timeout)
		}
		if err != nil {
			writeError(w, r, err)
			return
		}
		if current.IsCacheable {
			w.Header().Set("Cache-Control", "private, no-cache")
		}
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

// admitCaller limits members by user id, since many phones share a carrier's address, and
// everyone else by address.
func (e policyEnforcer) admitCaller(ctx context.Context, r *http.Request, current policy) (context.Context, error) {
	key, requestsPerMinute := "address:"+getAddressKey(ctx), e.config.AddressRequestsPerMinute
	if !current.isPublic() {
		member, err := e.auth.Authenticate(ctx, getBearerToken(r))
		if err != nil {
			return ctx, err
		}
		getRequestRecord(ctx).userID = member.UserID
		ctx = auth.WithMember(ctx, member)
		key, requestsPerMinute = "member:"+strconv.FormatInt(member.UserID, 10), e.config.MemberRequestsPerMinute
	}
	if current.SkipRateLimit {
		return ctx, nil
	}
	return ctx, e.limiter.Allow(ctx, key, ratelimit.Limit{Count: requestsPerMinute, Period: time.Minute})
}

// getAddressKey treats an IPv6 /64 as one address, because one subscriber controls all of it.
func getAddressKey(ctx context.Context) string {
	const subscriberPrefixBits = 64
	address := middleware.GetClientIPAddr(ctx)
	if prefix, err := address.Prefix(subscriberPrefixBits); err == nil {
		return prefix.String()
	}
	return address.String()
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func limitTransfer(w http.ResponseWriter, r *http.Request, maxBodyBytes int64, timeout time.Duration) error {
	if r.ContentLength > maxBodyBytes {
		return newPayloadTooLargeError(maxBodyBytes)
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
	controller := http.NewResponseController(w)
	deadline := time.Now().Add(timeout + errorWriteTimeout)
	return errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline))
}

func newPayloadTooLargeError(maxBodyBytes int64) *apperror.Error {
	return &apperror.Error{
		Code:    apperror.PayloadTooLarge,
		Message: fmt.Sprintf("the request body exceeds %d bytes", maxBodyBytes),
	}
}
