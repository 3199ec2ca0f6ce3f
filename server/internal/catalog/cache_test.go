package catalog_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/cache"
	"woolwren/server/internal/testserver"
)

const searchFreshness = 15 * time.Minute

func waitForCallCount(t *testing.T, server *testserver.Server, route string, expected int) {
	t.Helper()
	testserver.WaitUntil(t, func() bool { return server.Ravelry.CountCalls(route) >= expected })
}

func TestColdSearchMakesOneSearchAndOneBatchCall(t *testing.T) {
	server, client := startAsWren(t)
	callCount := server.Ravelry.CountCalls("")

	searchPatterns(t, client, "category=hat")

	assert.Equal(t, callCount+2, server.Ravelry.CountCalls(""))
}

func TestEquivalentSearchesOfTwoMembersShareOneCacheEntry(t *testing.T) {
	server, client := startAsWren(t)
	expected := searchPatterns(t, client, "query=star+hat&weight=dk&weight=aran")

	actual := searchPatterns(t, server.SignIn(t, "newbie"), "query=+STAR%0D%0A+Hat+&weight=aran&weight=dk&weight=dk")

	assert.Equal(t, expected, actual)
	assert.Equal(t, 1, server.Ravelry.CountCalls(searchRoute))
}

func TestSearchWarmsTheDetailOfItsRows(t *testing.T) {
	server, client := startAsWren(t)
	id := searchPatterns(t, client, "").Items[19].ID

	response := client.Get(t, fmt.Sprintf("/patterns/%d", id))

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, 1, server.Ravelry.CountCalls(batchRoute))
}

func TestBatchCallOmitsCachedPatterns(t *testing.T) {
	server, client := startAsWren(t)
	client.Get(t, fmt.Sprintf("/patterns/%d", emberStarBeanieID))

	searchPatterns(t, client, "query=hat")

	actual := strings.Fields(server.Ravelry.ListCalls(batchRoute)[1].Query.Get("ids"))
	assert.Len(t, actual, 19)
}

func TestHundredIdenticalColdSearchesMakeOneUpstreamSearch(t *testing.T) {
	server, client := startAsWren(t)
	release := make(chan struct{})
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: searchRoute, Release: release})

	var requests sync.WaitGroup
	for range 100 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, client.Get(t, "/patterns?query=hat").Status) })
	}
	waitForCallCount(t, server, searchRoute, 1)
	close(release)
	requests.Wait()

	assert.Equal(t, 1, server.Ravelry.CountCalls(searchRoute))
}

func TestHundredIdenticalColdSearchesOnTwoInstancesMakeOneUpstreamSearch(t *testing.T) {
	server, client := startAsWren(t)
	clients := []*testserver.Client{client, server.StartInstance(t).NewClient(client.Session)}
	// The latency keeps the first load in flight while both instances receive requests. One
	// result row keeps that load far shorter than its lock on a busy machine.
	server.Ravelry.SetLatency(250 * time.Millisecond)

	var requests sync.WaitGroup
	for index := range 100 {
		requests.Go(func() { assert.Equal(t, http.StatusOK, clients[index%2].Get(t, "/patterns?query=ferry").Status) })
	}
	requests.Wait()

	assert.Equal(t, 1, server.Ravelry.CountCalls(searchRoute))
}

func TestStaleSearchIsServedWhileRavelryIsDown(t *testing.T) {
	server, client := startAsWren(t)
	expected := searchPatterns(t, client, "query=hat")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: searchRoute, Status: http.StatusServiceUnavailable})
	server.Clock.Advance(searchFreshness)
	searchPatterns(t, client, "query=hat")
	waitForCallCount(t, server, searchRoute, 2)

	actual := searchPatterns(t, client, "query=hat")

	assert.Equal(t, expected, actual)
}

func TestStaleSearchIsRefreshedOnceByAJob(t *testing.T) {
	server, client := startAsWren(t)
	searchPatterns(t, client, "query=hat")
	server.Clock.Advance(searchFreshness)

	for range 10 {
		searchPatterns(t, client, "query=hat")
	}

	testserver.WaitUntil(t, func() bool {
		var isRefreshed bool
		err := server.Pool.QueryRow(t.Context(), "SELECT max(stored_at) > min(stored_at) FROM catalog_cache").Scan(&isRefreshed)
		return err == nil && isRefreshed
	})
	assert.Equal(t, 21, server.CountRows(t, "catalog_cache"), "the job must replace the page's entry, not add one")
	assert.Equal(t, 2, server.Ravelry.CountCalls(searchRoute))
}

func TestRefreshDeletesAPatternThatRavelryHasRemoved(t *testing.T) {
	server, client := startAsWren(t)
	path := fmt.Sprintf("/patterns/%d", emberStarBeanieID)
	client.Get(t, path)
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: batchRoute, Status: http.StatusNotFound})
	server.Clock.Advance(7 * time.Hour)
	client = server.SignIn(t, "wren")

	require.Equal(t, http.StatusOK, client.Get(t, path).Status)

	testserver.WaitUntil(t, func() bool { return server.CountRows(t, "catalog_cache") == 0 })
}

func TestFailedSearchIsNotCached(t *testing.T) {
	server, client := startAsWren(t)
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: batchRoute, Status: http.StatusInternalServerError, Count: 1})
	require.EqualValues(t, "upstream_unavailable", client.Get(t, "/patterns").GetErrorCode(t))

	actual := searchPatterns(t, client, "").Items

	assert.Len(t, actual, 20)
}

func TestCacheEntriesExpire(t *testing.T) {
	server, client := startAsWren(t)
	searchPatterns(t, client, "")
	server.Clock.Advance(cache.MaxAge + time.Minute)

	server.RunScheduledJob(t, "expire:catalog_cache")

	assert.Zero(t, server.CountRows(t, "catalog_cache"))
}
