package ravelry

import (
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/url"
	"strconv"
	"time"
)

// The kinds of failure, for errors.Is.
var (
	ErrUnauthorized = errors.New("token is expired, revoked or invalid")
	ErrForbidden    = errors.New("permission or scope is missing")
	ErrNotFound     = errors.New("record does not exist")
	ErrRejected     = errors.New("request is rejected")
	ErrRateLimited  = errors.New("rate limit is exceeded")
	ErrUnavailable  = errors.New("service is unavailable")
	// ErrGrantRefused means that an authorization code or refresh token is permanently invalid.
	ErrGrantRefused = errors.New("grant is refused")
	// ErrOutcomeUnknown accompanies ErrUnavailable when Ravelry may have committed a write.
	ErrOutcomeUnknown = errors.New("outcome of the write is unknown")
)

const (
	// Unverified: whether a 429 has a Retry-After header. This pause applies when it has none.
	defaultRetryAfter = 5 * time.Second
	maxRetryAfter     = time.Hour
)

// Error is a failed call. It holds no token, query or body, so it is safe to log.
type Error struct {
	Kind      error
	Operation string
	// Status is zero if there was no usable response.
	Status           int
	RetryAfter       time.Duration
	IsOutcomeUnknown bool
	Cause            error
}

func (e *Error) Error() string {
	message := fmt.Sprintf("ravelry %s: %v (status %d)", e.Operation, e.Kind, e.Status)
	if e.Cause != nil {
		message += ": " + e.Cause.Error()
	}
	return message
}

// Is matches the error's kind.
func (e *Error) Is(target error) bool {
	return target == e.Kind || (target == ErrOutcomeUnknown && e.IsOutcomeUnknown)
}

func (e *Error) Unwrap() error { return e.Cause }

func (r Request) describe() string { return r.Method + " " + r.Path }

func (r Request) isWrite() bool { return r.Method != http.MethodGet }

func (r Request) newTransportError(cause error) *Error {
	// A url.Error quotes the query, which can hold a member's text.
	if urlErr, ok := errors.AsType[*url.Error](cause); ok {
		cause = urlErr.Err
	}
	opErr, isNetworkError := errors.AsType[*net.OpError](cause)
	isUnsent := isNetworkError && opErr.Op == "dial"
	return &Error{
		Kind:             ErrUnavailable,
		Operation:        r.describe(),
		IsOutcomeUnknown: r.isWrite() && !isUnsent,
		Cause:            cause,
	}
}

func (r Request) newStatusError(response *http.Response) *Error {
	failure := &Error{Operation: r.describe(), Status: response.StatusCode}
	switch status := response.StatusCode; {
	case status == http.StatusUnauthorized:
		failure.Kind = ErrUnauthorized
	case status == http.StatusForbidden, status == http.StatusFound:
		// Ravelry answers some refused calls with a redirect to its login page.
		failure.Kind = ErrForbidden
	case status == http.StatusNotFound:
		failure.Kind = ErrNotFound
	case status == http.StatusTooManyRequests:
		failure.Kind = ErrRateLimited
		failure.RetryAfter = parseRetryAfter(response.Header.Get("Retry-After"))
	case status/100 == 4:
		failure.Kind = ErrRejected
	default:
		failure.Kind = ErrUnavailable
		failure.IsOutcomeUnknown = r.isWrite()
	}
	return failure
}

func parseRetryAfter(header string) time.Duration {
	duration := defaultRetryAfter
	if seconds, err := strconv.ParseInt(header, 10, 32); err == nil {
		duration = time.Duration(seconds) * time.Second
	} else if date, err := http.ParseTime(header); err == nil {
		duration = time.Until(date)
	}
	return min(max(duration, time.Second), maxRetryAfter)
}
