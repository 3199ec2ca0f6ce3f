package catalog_test

import (
	"log/slog"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/cache"
	"woolwren/server/internal/catalog"
	"woolwren/server/internal/jobs"
	"woolwren/server/internal/ravelry"
	"woolwren/server/internal/testserver"
)

// startService returns a Service for the methods that only other areas call.
func startService(t *testing.T) (server *testserver.Server, service *catalog.Service, token string) {
	t.Helper()
	t.Parallel()
	server = testserver.Start(t)
	logger := slog.New(slog.DiscardHandler)
	queue := jobs.NewQueue(jobs.Config{}, server.Redis, nil, logger)
	store := &cache.Store{Pool: server.Pool, Redis: server.Redis, Jobs: queue, Now: server.Clock.Now, Logger: logger}
	client := ravelry.NewClient(ravelry.Config{APIURL: server.Ravelry.URL()})
	return server, catalog.NewService(client, store), server.Ravelry.MintToken("wren").AccessToken
}

func TestSummariesKeepTheOrderOfMoreIDsThanOneBatchHolds(t *testing.T) {
	_, service, token := startService(t)
	var expected []int64
	for id := int64(10120); id > 10000; id-- {
		expected = append(expected, id)
	}
	expected = append(expected, expected[0])

	actual, err := service.ListPatternSummaries(t.Context(), token, slices.Concat([]int64{999999}, expected))

	require.NoError(t, err)
	assert.Equal(t, expected, listIDs(actual))
}

func TestPatternByPermalinkTakesOneUpstreamCall(t *testing.T) {
	server, service, token := startService(t)

	actual, err := service.GetPatternByPermalink(t.Context(), token, "1898-Skating-Cap-2")

	require.NoError(t, err)
	assert.EqualValues(t, 209, actual.Summary.ID)
	assert.Equal(t, 1, server.Ravelry.CountCalls(""))
}

func TestYarnByPermalinkReturnsItsDetail(t *testing.T) {
	_, service, token := startService(t)

	actual, err := service.GetYarnByPermalink(t.Context(), token, "cairn-woollen-mill-fellside-dk")

	require.NoError(t, err)
	assert.Equal(t, "Fellside DK", actual.Summary.Name)
}

func TestUnknownYarnPermalinkIsNotFound(t *testing.T) {
	_, service, token := startService(t)

	_, err := service.GetYarnByPermalink(t.Context(), token, "fellside-dk")

	assert.ErrorIs(t, err, ravelry.ErrNotFound)
}
