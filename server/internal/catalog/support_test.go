package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

const (
	searchRoute = "GET /patterns/search.json"
	batchRoute  = "GET /patterns.json"

	emberStarBeanieID   = 101
	longShorePulloverID = 114
)

// startAsWren starts an isolated server for a parallel test and signs in the typical member.
func startAsWren(t *testing.T) (*testserver.Server, *testserver.Client) {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t)
	return server, server.SignIn(t, "wren")
}

func getJSON[T any](t *testing.T, client *testserver.Client, path string) T {
	t.Helper()
	response := client.Get(t, path)
	require.Equal(t, http.StatusOK, response.Status, "GET %s: %s", path, response.Body)
	return testserver.Decode[T](t, response)
}

func searchPatterns(t *testing.T, client *testserver.Client, query string) api.PatternPage {
	t.Helper()
	return getJSON[api.PatternPage](t, client, "/patterns?"+query)
}

func searchAllPages(t *testing.T, client *testserver.Client, query string) []api.PatternSummary {
	t.Helper()
	page := searchPatterns(t, client, query)
	patterns := page.Items
	for page.NextCursor != nil {
		page = searchPatterns(t, client, query+"&cursor="+*page.NextCursor)
		patterns = append(patterns, page.Items...)
	}
	return patterns
}

func listIDs(patterns []api.PatternSummary) []int64 {
	ids := []int64{}
	for _, pattern := range patterns {
		ids = append(ids, pattern.ID)
	}
	return ids
}
