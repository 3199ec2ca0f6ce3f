package httpapi_test

import (
	"bytes"
	"io"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v4"

	contract "woolwren/server/api"
	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

// listProtectedOperations returns the method and a sample path of each operation that is not public.
func listProtectedOperations(t *testing.T) [][2]string {
	t.Helper()
	type operation struct{ Security *[]any }
	var document struct {
		Paths map[string]struct{ Get, Post, Put, Patch, Delete *operation }
	}
	require.NoError(t, yaml.Unmarshal(contract.OpenAPI, &document))
	var operations [][2]string
	for path, item := range document.Paths {
		samplePath := regexp.MustCompile(`\{\w+\}`).ReplaceAllString(path, "1")
		for method, declared := range map[string]*operation{
			"GET": item.Get, "POST": item.Post, "PUT": item.Put, "PATCH": item.Patch, "DELETE": item.Delete,
		} {
			if declared != nil && (declared.Security == nil || len(*declared.Security) > 0) {
				operations = append(operations, [2]string{method, samplePath})
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

func TestEveryProtectedOperationRefusesARequestWithoutAToken(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient(api.Session{})

	for _, operation := range listProtectedOperations(t) {
		actual := client.Do(t, operation[0], operation[1], nil, nil)

		assert.Equal(t, api.ErrorCodeUnauthorized, actual.GetErrorCode(t), operation)
	}
}

func TestNoProtectedOperationAnswersAMalformedBodyWithAServerError(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignIn(t, "newbie")
	header := http.Header{"Idempotency-Key": {"0b9c7a52-6f0e-4a37-9d3c-1f6f1f0c8a11"}}

	for _, operation := range listProtectedOperations(t) {
		for _, body := range []string{"", "{", "null", "[]", "{}"} {
			actual := client.Do(t, operation[0], operation[1], []byte(body), header)

			assert.Less(t, actual.Status, http.StatusInternalServerError, "%v with body %q", operation, body)
		}
	}
}

func TestAnUnknownPathGivesTheErrorBody(t *testing.T) {
	t.Parallel()
	actual := testserver.Start(t).NewClient(api.Session{}).Get(t, "/unknown")

	assert.Equal(t, api.ErrorCodeNotFound, actual.GetErrorCode(t))
}

func TestValidationNamesEachInvalidField(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient(api.Session{})

	actual := client.Post(t, "/auth/start", api.ConsentRequest{CodeChallenge: "short"}).GetError(t)

	assert.Equal(t, &map[string]string{"returnUri": "required", "codeChallenge": "len=43"}, actual.Fields)
}

func TestAnOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient(api.Session{})
	body := []byte(`{"refreshToken":"` + strings.Repeat("a", 257<<10) + `"}`)

	for name, reader := range map[string]io.Reader{
		"with Content-Length": bytes.NewReader(body),
		"chunked":             io.MultiReader(bytes.NewReader(body)),
	} {
		assert.Equal(t, api.ErrorCodePayloadTooLarge, client.Post(t, "/auth/refresh", reader).GetErrorCode(t), name)
	}
}

func TestJSONIsGzippedOnRequest(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignIn(t, "wren")

	actual := client.Do(t, http.MethodGet, "/stash", nil, http.Header{"Accept-Encoding": {"gzip"}})

	assert.Equal(t, "gzip", actual.Header.Get("Content-Encoding"))
}

func TestAMatchingETagGivesNotModified(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).SignIn(t, "wren")
	etag := client.Get(t, "/stash").Header.Get("ETag")

	for ifNoneMatch, expected := range map[string]int{etag: http.StatusNotModified, `W/"other"`: http.StatusOK} {
		actual := client.Do(t, http.MethodGet, "/stash", nil, http.Header{"If-None-Match": {ifNoneMatch}})

		assert.Equal(t, expected, actual.Status)
	}
}

func TestAResponseWithTokensIsNotCacheable(t *testing.T) {
	t.Parallel()
	actual := testserver.Start(t).SignIn(t, "wren").Refresh(t)

	assert.Equal(t, "no-store", actual.Header.Get("Cache-Control"))
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	t.Parallel()
	const origin = "https://preview.test"
	header := http.Header{"Origin": {origin}, "Access-Control-Request-Method": {"DELETE"}}

	for allowedOrigins, expected := range map[string]string{"": "", "https://other.test": "", "https://other.test, " + origin: origin} {
		client := testserver.Start(t, testserver.WithEnv("ALLOWED_ORIGINS", allowedOrigins)).NewClient(api.Session{})

		actual := client.Do(t, http.MethodOptions, "/account/data", nil, header)

		assert.Equal(t, expected, actual.Header.Get("Access-Control-Allow-Origin"), allowedOrigins)
	}
}

func TestTheMemberRateLimitHoldsAcrossInstances(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.WithEnv("MEMBER_REQUESTS_PER_MINUTE", "1"))
	first := server.SignIn(t, "wren")
	second := server.StartInstance(t).NewClient(first.Session)
	first.Delete(t, "/account/data")

	actual := second.Delete(t, "/account/data")

	assert.Equal(t, api.ErrorCodeRateLimited, actual.GetErrorCode(t))
	assert.NotEmpty(t, actual.Header.Get("Retry-After"))
}

func TestTheMemberRateLimitDoesNotAffectAnotherMember(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.WithEnv("MEMBER_REQUESTS_PER_MINUTE", "1"))
	server.SignIn(t, "wren").Delete(t, "/account/data")

	assert.Equal(t, http.StatusNoContent, server.SignIn(t, "newbie").Delete(t, "/account/data").Status)
}

func TestTheAddressRateLimitUsesForwardedAddressesOnlyBehindATrustedProxy(t *testing.T) {
	t.Parallel()
	for trustedProxyCount, expected := range map[string]int{"0": http.StatusTooManyRequests, "1": http.StatusBadRequest} {
		client := testserver.Start(t,
			testserver.WithEnv("ADDRESS_REQUESTS_PER_MINUTE", "1"),
			testserver.WithEnv("TRUSTED_PROXY_COUNT", trustedProxyCount),
		).NewClient(api.Session{})
		client.Do(t, http.MethodPost, "/auth/start", nil, http.Header{"X-Forwarded-For": {"192.0.2.1"}})

		actual := client.Do(t, http.MethodPost, "/auth/start", nil, http.Header{"X-Forwarded-For": {"192.0.2.2"}})

		assert.Equal(t, expected, actual.Status, trustedProxyCount)
	}
}

func TestARavelry429PausesThatMembersCallsOnEveryInstanceUntilRetryAfter(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first := server.SignIn(t, "wren")
	second := server.StartInstance(t).NewClient(first.Session)
	server.Ravelry.InjectFault(fakeravelry.Fault{Count: 1, Status: http.StatusTooManyRequests, RetryAfterSeconds: 600})
	first.Get(t, "/stash")
	callCount := server.Ravelry.CountCalls("")

	assert.Equal(t, api.ErrorCodeRateLimited, second.Get(t, "/stash").GetErrorCode(t))
	assert.Equal(t, callCount, server.Ravelry.CountCalls(""))

	server.Clock.Advance(10 * time.Minute)
	assert.Equal(t, http.StatusOK, second.Get(t, "/stash").Status)
}

func TestATokenThatRavelryHasExpiredAsksTheAppToRefresh(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")
	server.Ravelry.ExpireTokens()

	assert.Equal(t, api.ErrorCodeUnauthorized, client.Get(t, "/stash").GetErrorCode(t))
}

func TestTheLogNamesRoutesAndHoldsNoSecret(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewClient(api.Session{})
	result := client.ApproveConsent(t, "/auth/start", "wren")
	client.Session = testserver.Decode[api.Session](t, client.Post(t, "/auth/callback", result))
	server.Ravelry.RevokeAccess("wren")
	client.Refresh(t)
	server.Stop()

	actual := server.GetLogs()

	assert.Contains(t, actual, "GET /auth/redirect")
	for _, secret := range []string{result.Code, result.State, result.CodeVerifier, client.Session.AccessToken, client.Session.RefreshToken} {
		assert.NotContains(t, actual, secret)
	}
}
