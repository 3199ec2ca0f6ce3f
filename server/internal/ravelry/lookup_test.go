package ravelry_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/ravelry"
)

func startLookupClient(t *testing.T) (fake *fakeravelry.Server, client *ravelry.Client, token string) {
	t.Helper()
	fake = fakeravelry.Start(t, fakeravelry.Config{})
	return fake, ravelry.NewClient(ravelry.Config{APIURL: fake.URL()}), fake.MintToken("wren").AccessToken
}

func TestBatchOmitsOnlyTheUnknownID(t *testing.T) {
	_, client, token := startLookupClient(t)

	patterns, err := client.GetPatterns(t.Context(), token, []int64{101, 102, 999999, 103, 104})

	require.NoError(t, err)
	assert.Equal(t, []int64{101, 102, 103, 104}, slices.Sorted(maps.Keys(patterns)))
}

func TestPermalinkThatRavelryReadsAsSomethingElseIsNotFound(t *testing.T) {
	_, client, token := startLookupClient(t)
	for _, permalink := range []string{"101", "search"} {
		_, err := client.GetPatternByPermalink(t.Context(), token, permalink)

		assert.ErrorIs(t, err, ravelry.ErrNotFound, permalink)
	}
}

func TestYarnPermalinkFallsBackToASearch(t *testing.T) {
	fake, client, token := startLookupClient(t)
	fake.InjectFault(fakeravelry.Fault{Route: "GET /yarns/{id}.json", Status: http.StatusNotFound, Count: 1})

	actual, err := client.FindYarnID(t.Context(), token, "cairn-woollen-mill-fellside-dk")

	require.NoError(t, err)
	assert.EqualValues(t, 501, actual)
}
