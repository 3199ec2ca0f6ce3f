package ravelry_test

import (
	"compress/gzip"
	"context"
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/ravelry"
)

// startUpstream serves handler at /resource.json and accepts every token at the current user.
func startUpstream(t *testing.T, handler http.HandlerFunc) (*ravelry.Client, *atomic.Int32) {
	t.Helper()
	var callCount atomic.Int32
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.URL.Path == "/current_user.json" {
			_, _ = io.WriteString(w, `{"user":{"id":1,"username":"wren"}}`)
			return
		}
		callCount.Add(1)
		handler(w, r)
	}))
	t.Cleanup(server.Close)
	return ravelry.NewClient(ravelry.Config{APIURL: server.URL}), &callCount
}

func respondWithStatus(status int) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Location", "/resource.json")
		w.WriteHeader(status)
	}
}

func respondWithBody(body string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(w, body) }
}

func dropConnection(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }

func getResource(ctx context.Context, client *ravelry.Client) error {
	return client.Get(ctx, "token", "/resource.json", url.Values{"query": {"private words"}}, new(any))
}

func TestClientClassifiesEachStatusAfterOneCall(t *testing.T) {
	for status, expected := range map[int]error{
		302: ravelry.ErrForbidden,
		400: ravelry.ErrRejected,
		401: ravelry.ErrUnauthorized,
		403: ravelry.ErrForbidden,
		404: ravelry.ErrNotFound,
		429: ravelry.ErrRateLimited,
		500: ravelry.ErrUnavailable,
		504: ravelry.ErrUnavailable,
	} {
		client, callCount := startUpstream(t, respondWithStatus(status))

		actual := getResource(t.Context(), client)

		assert.ErrorIs(t, actual, expected, status)
		assert.EqualValues(t, 1, callCount.Load(), status)
	}
}

func TestClientReportsAnInvalidTokenWhenTheCurrentUserIsForbiddenToo(t *testing.T) {
	server := httptest.NewServer(respondWithStatus(http.StatusForbidden))
	defer server.Close()

	actual := getResource(t.Context(), ravelry.NewClient(ravelry.Config{APIURL: server.URL}))

	assert.ErrorIs(t, actual, ravelry.ErrUnauthorized)
}

func TestClientReadsRetryAfter(t *testing.T) {
	for header, expected := range map[string]time.Duration{
		"30": 30 * time.Second, "": 5 * time.Second, "soon": 5 * time.Second, "-1": time.Second, "999999": time.Hour,
	} {
		client, _ := startUpstream(t, func(w http.ResponseWriter, _ *http.Request) {
			w.Header().Set("Retry-After", header)
			w.WriteHeader(http.StatusTooManyRequests)
		})

		var actual *ravelry.Error
		require.ErrorAs(t, getResource(t.Context(), client), &actual)

		assert.Equal(t, expected, actual.RetryAfter, header)
	}
}

func TestClientSendsAFailedWriteOnceAndReportsWhetherItMayHaveCommitted(t *testing.T) {
	for name, testCase := range map[string]struct {
		handler         http.HandlerFunc
		expectedUnknown bool
	}{
		"disconnect":       {dropConnection, true},
		"504":              {respondWithStatus(504), true},
		"undecodable body": {respondWithStatus(200), true},
		"400":              {respondWithStatus(400), false},
		"429":              {respondWithStatus(429), false},
	} {
		client, callCount := startUpstream(t, testCase.handler)
		// net/http replays some requests, and only on a reused connection.
		_, err := client.GetCurrentUser(t.Context(), "token")
		require.NoError(t, err)

		actual := client.Post(t.Context(), "token", "/resource.json", map[string]string{"name": "Socks"}, new(any))

		require.Error(t, actual, name)
		assert.Equal(t, testCase.expectedUnknown, errors.Is(actual, ravelry.ErrOutcomeUnknown), name)
		assert.EqualValues(t, 1, callCount.Load(), name)
	}
}

func TestClientKnowsThatAWriteWithoutAConnectionWasNotCommitted(t *testing.T) {
	server := httptest.NewServer(http.NotFoundHandler())
	server.Close()

	actual := ravelry.NewClient(ravelry.Config{APIURL: server.URL}).Delete(t.Context(), "token", "/resource.json", nil)

	assert.ErrorIs(t, actual, ravelry.ErrUnavailable)
	assert.NotErrorIs(t, actual, ravelry.ErrOutcomeUnknown)
}

func TestClientAbandonsACallAtItsTimeout(t *testing.T) {
	client, _ := startUpstream(t, func(_ http.ResponseWriter, r *http.Request) { <-r.Context().Done() })

	actual := client.Do(t.Context(), ravelry.Request{Method: http.MethodGet, Path: "/resource.json", Timeout: time.Millisecond}, nil)

	assert.ErrorIs(t, actual, ravelry.ErrUnavailable)
}

func respondWithGzippedString(length int) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Encoding", "gzip")
		writer := gzip.NewWriter(w)
		defer writer.Close()
		_, _ = io.WriteString(writer, `"`+strings.Repeat("a", length)+`"`)
	}
}

func TestClientDecodesAGzippedResponse(t *testing.T) {
	client, _ := startUpstream(t, respondWithGzippedString(3))

	var actual string
	require.NoError(t, client.Get(t.Context(), "token", "/resource.json", nil, &actual))

	assert.Equal(t, "aaa", actual)
}

func TestClientRefusesAResponseThatExpandsPastTheSizeLimit(t *testing.T) {
	client, _ := startUpstream(t, respondWithGzippedString(17<<20))

	assert.ErrorIs(t, getResource(t.Context(), client), ravelry.ErrUnavailable)
}

func TestClientErrorsOmitTheQuery(t *testing.T) {
	client, _ := startUpstream(t, dropConnection)

	actual := getResource(t.Context(), client)

	require.Error(t, actual)
	assert.NotContains(t, actual.Error(), "private")
}
