package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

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

func TestAnOversizedBodyWithoutAContentLengthIsRefused(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient(api.Session{})
	chunkedBody := io.MultiReader(strings.NewReader(`{"refreshToken":"` + strings.Repeat("a", 257<<10) + `"}`))

	actual := client.Post(t, "/auth/refresh", chunkedBody)

	assert.Equal(t, api.ErrorCodePayloadTooLarge, actual.GetErrorCode(t))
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
	etag := client.Get(t, "/patterns/101").Header.Get("ETag")

	for ifNoneMatch, expected := range map[string]int{etag: http.StatusNotModified, `W/"other"`: http.StatusOK} {
		actual := client.Do(t, http.MethodGet, "/patterns/101", nil, http.Header{"If-None-Match": {ifNoneMatch}})

		assert.Equal(t, expected, actual.Status)
	}
}

func TestACatalogRecordMayBeStoredAndRevalidated(t *testing.T) {
	t.Parallel()
	actual := testserver.Start(t).SignIn(t, "wren").Get(t, "/patterns/101")

	assert.Equal(t, "private, no-cache", actual.Header.Get("Cache-Control"))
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
