package queue_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

const (
	createRoute    = "POST /people/{username}/queue/create.json"
	firstKey       = "3f0c1a52-8f0e-4c53-9a59-2f4f6d1b7a01"
	secondKey      = "3f0c1a52-8f0e-4c53-9a59-2f4f6d1b7a02"
	beanieID       = 101
	thirdEntryPath = "/queue/1001503"
)

func startSignedIn(t *testing.T, username string) (*testserver.Server, *testserver.Client) {
	t.Helper()
	server := testserver.Start(t)
	return server, server.SignIn(t, username)
}

func listEntries(t *testing.T, client *testserver.Client) []api.QueueEntry {
	t.Helper()
	return testserver.Decode[api.QueueEntryList](t, client.Get(t, "/queue")).Items
}

func listNames(t *testing.T, client *testserver.Client) []string {
	t.Helper()
	var names []string
	for _, entry := range listEntries(t, client) {
		names = append(names, entry.Name)
	}
	return names
}

func addBeanie(t *testing.T, client *testserver.Client, path, key string) testserver.Response {
	t.Helper()
	return client.Do(t, http.MethodPost, path, api.NewQueueEntry{PatternID: beanieID}, http.Header{"Idempotency-Key": {key}})
}

func TestQueueIsListedInOrder(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "wren")
	expected := []string{"First Frost", "Long Shore Pullover", "Rowanberry Mittens", "Damson Yoke", "Lantern Scarf", "Something for the new baby"}

	assert.Equal(t, expected, listNames(t, client))
}

func TestEntryHasItsPatternsWeightAndYardage(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "wren")

	actual := listEntries(t, client)[4].Pattern

	assert.Equal(t, "DK", actual.Weight.Label)
	assert.Equal(t, 500, *actual.MinYards)
}

func TestEntryWithoutPatternIsKept(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "wren")

	assert.Nil(t, listEntries(t, client)[5].Pattern)
}

// It is not parallel, because loading 120 patterns must fit in one request on a busy machine.
func TestQueueListsEveryPage(t *testing.T) {
	_, client := startSignedIn(t, "hoarder")

	assert.Len(t, listEntries(t, client), 120)
}

func TestAddedPatternIsLast(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "wren")

	expected := testserver.Decode[api.QueueEntry](t, addBeanie(t, client, "/queue", firstKey))

	assert.Equal(t, expected, listEntries(t, client)[6])
}

func TestQueuedPatternIsNotAddedTwice(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "newbie")

	for _, key := range []string{firstKey, firstKey, secondKey} {
		require.Equal(t, http.StatusOK, addBeanie(t, client, "/queue", key).Status)
	}

	assert.Equal(t, []string{"Ember Star Beanie"}, listNames(t, client))
}

func TestAdditionSucceedsIfOnlyItsResponseIsLost(t *testing.T) {
	t.Parallel()
	server, client := startSignedIn(t, "newbie")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: createRoute, Count: 1, CommitThenDisconnect: true})

	require.Equal(t, http.StatusOK, addBeanie(t, client, "/queue", firstKey).Status)

	assert.Len(t, listEntries(t, client), 1)
}

func TestUnconfirmedAdditionIsSentAgainOnlyWithResend(t *testing.T) {
	t.Parallel()
	server, client := startSignedIn(t, "newbie")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: createRoute, Count: 1, Status: http.StatusGatewayTimeout})
	require.Equal(t, api.ErrorCodeUpstreamUnavailable, addBeanie(t, client, "/queue", firstKey).GetErrorCode(t))

	assert.Equal(t, api.ErrorCodeOutcomeUnknown, addBeanie(t, client, "/queue", firstKey).GetErrorCode(t))
	assert.Equal(t, http.StatusOK, addBeanie(t, client, "/queue?resend=true", firstKey).Status)
	assert.Len(t, listEntries(t, client), 1)
}

func TestUnknownPatternIsNotAdded(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "newbie")

	actual := client.Do(t, http.MethodPost, "/queue", api.NewQueueEntry{PatternID: 999_999}, http.Header{"Idempotency-Key": {firstKey}})

	assert.Equal(t, api.ErrorCodeNotFound, actual.GetErrorCode(t))
}

func TestMovedEntryTakesItsPosition(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "wren")

	for _, position := range []int{1, 6, 2} {
		response := client.Do(t, http.MethodPut, thirdEntryPath+"/position", api.QueuePosition{Position: position}, nil)

		require.Equal(t, http.StatusNoContent, response.Status)
		assert.Equal(t, "Rowanberry Mittens", listNames(t, client)[position-1])
	}
}

func TestPositionBelowOneIsInvalid(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "wren")

	actual := client.Do(t, http.MethodPut, thirdEntryPath+"/position", api.QueuePosition{Position: 0}, nil)

	assert.Equal(t, api.ErrorCodeInvalidRequest, actual.GetErrorCode(t))
}

func TestRemovalCanBeRepeated(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "wren")

	for range 2 {
		require.Equal(t, http.StatusNoContent, client.Delete(t, thirdEntryPath).Status)
	}

	assert.NotContains(t, listNames(t, client), "Rowanberry Mittens")
}
