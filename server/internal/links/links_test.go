package links_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

const shortLinkRoute = "GET /ravel.me/{code}"

func TestPermalinkResolvesToItsID(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")
	for query, expected := range map[string]int64{
		"kind=pattern&permalink=ember-star-beanie":             101,
		"kind=pattern&permalink=1898-skating-cap-2":            209,
		"kind=yarn&permalink=cairn-woollen-mill-fellside-dk":   501,
		"kind=project&username=wren&permalink=winter-socks":    5001,
		"kind=stash&permalink=brook-merino":                    7001,
		"kind=stash&username=hoarder&permalink=harbor-worsted": 7007,
	} {
		t.Run(query, func(t *testing.T) {
			response := client.Get(t, "/links/permalink?"+query)

			require.Equal(t, http.StatusOK, response.Status)
			assert.Equal(t, expected, testserver.Decode[api.LinkedRecord](t, response).ID)
		})
	}
}

func TestUnknownLinkIsNotFound(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")
	for _, path := range []string{
		"permalink?kind=pattern&permalink=missing",
		"permalink?kind=pattern&permalink=101",
		"permalink?kind=yarn&permalink=missing",
		"permalink?kind=project&username=newbie&permalink=winter-socks",
		"permalink?kind=stash&permalink=missing",
		"short?code=missing",
	} {
		t.Run(path, func(t *testing.T) {
			assert.Equal(t, api.ErrorCodeNotFound, client.Get(t, "/links/"+path).GetErrorCode(t))
		})
	}
}

func TestMalformedLinkIsRefused(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")
	for _, path := range []string{
		"permalink?kind=shop&permalink=hat",
		"permalink?kind=pattern&permalink=",
		"permalink?kind=pattern&permalink=a%2Fb",
		"permalink?kind=project&permalink=winter-socks",
		"permalink?kind=project&username=&permalink=winter-socks",
		"permalink?kind=project&username=..&permalink=winter-socks",
		"short?code=..",
		"short?username=a%2Fb&code=hat",
	} {
		t.Run(path, func(t *testing.T) {
			assert.Equal(t, api.ErrorCodeInvalidRequest, client.Get(t, "/links/"+path).GetErrorCode(t))
		})
	}
}

func TestShortLinkExpandsToItsLocation(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")
	for query, expected := range map[string]string{
		"code=night-ferry":        "https://www.ravelry.com/patterns/library/night-ferry",
		"username=wren&code=5001": "https://www.ravelry.com/projects/wren/winter-socks",
		"code=offsite":            "https://elsewhere.example/patterns/library/ember-star-beanie",
	} {
		t.Run(query, func(t *testing.T) {
			response := client.Get(t, "/links/short?"+query)

			require.Equal(t, http.StatusOK, response.Status)
			assert.Equal(t, expected, testserver.Decode[api.ShortLinkTarget](t, response).URL)
		})
	}
}

func TestShortLinkRequestCarriesNoToken(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")

	client.Get(t, "/links/short?code=night-ferry")

	calls := server.Ravelry.ListCalls(shortLinkRoute)
	require.Len(t, calls, 1)
	assert.Empty(t, calls[0].Header.Get("Authorization"))
}

func TestShortLinkOutageIsReportedAsUnavailable(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: shortLinkRoute, Status: http.StatusServiceUnavailable})

	actual := client.Get(t, "/links/short?code=night-ferry").GetErrorCode(t)

	assert.Equal(t, api.ErrorCodeUpstreamUnavailable, actual)
}
