package stash_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

func getStashByID(t *testing.T, client *testserver.Client) map[int64]api.StashEntry {
	t.Helper()
	response := client.Get(t, "/stash")
	require.Equal(t, http.StatusOK, response.Status)
	entries := map[int64]api.StashEntry{}
	for _, entry := range testserver.Decode[api.StashList](t, response).Items {
		require.NotContains(t, entries, entry.ID)
		entries[entry.ID] = entry
	}
	return entries
}

func TestStashEntryHasItsYarnAndQuantity(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	actual := getStashByID(t, client)[7001]

	assert.Equal(t, "Brook Merino", actual.Name)
	assert.Equal(t, new("Sea Glass"), actual.Colorway)
	assert.Equal(t, &api.YarnWeight{Label: "DK", Values: []string{"dk"}}, actual.Weight)
	assert.Equal(t, new(3.0), actual.Skeins)
	assert.Equal(t, new(600), actual.TotalYards)
	assert.NotNil(t, actual.ThumbURL)
}

func TestStashExcludesUsedUpAndSoldYarn(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")
	const forTradeID, usedUpID, soldID int64 = 7010, 7011, 7012

	actual := getStashByID(t, client)

	assert.Contains(t, actual, forTradeID)
	assert.NotContains(t, actual, usedUpID)
	assert.NotContains(t, actual, soldID)
}

func TestUnknownStashValuesAreNull(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	entries := getStashByID(t, client)

	handspun, unlabeledCone := entries[7005], entries[7006]
	assert.Equal(t, "DK", handspun.Weight.Label)
	assert.Nil(t, handspun.TotalYards)
	assert.Nil(t, handspun.Skeins)
	assert.Nil(t, unlabeledCone.Weight)
}

func TestEmptyStashIsAnEmptyList(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "newbie")

	assert.JSONEq(t, `{"items":[]}`, string(client.Get(t, "/stash").Body))
}

func TestLargeStashIsReturnedWhole(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "hoarder")

	assert.Len(t, getStashByID(t, client), 2000)
}

func TestStashFailsIfOnePageFails(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "hoarder")
	server.Ravelry.InjectFault(fakeravelry.Fault{
		Route: "GET /people/{username}/stash/unified/list.json", Skip: 3, Count: 1, Status: http.StatusGatewayTimeout,
	})

	assert.EqualValues(t, "upstream_unavailable", client.Get(t, "/stash").GetErrorCode(t))
}

func TestStashDetailReportsTheUnallocatedRemainder(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	actual := testserver.Decode[api.StashDetail](t, client.Get(t, "/stash/7007"))

	assert.Equal(t, new(1600), actual.Entry.TotalYards)
	assert.Equal(t, new(300), actual.AvailableYards)
	assert.True(t, actual.IsAllocated)
}

func TestStashDetailOfAnotherMemberIsNotFound(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "newbie")

	assert.Equal(t, http.StatusNotFound, client.Get(t, "/stash/7001").Status)
}

func TestStashDetailsOmitUsedUpAndUnknownEntries(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	response := client.Get(t, "/stash/details?id=7003&id=7011&id=999&id=7001")

	var actual []int64
	for _, detail := range testserver.Decode[api.StashDetailList](t, response).Items {
		actual = append(actual, detail.Entry.ID)
	}
	assert.Equal(t, []int64{7003, 7001}, actual)
}

func TestStashDetailsRefuseMoreThanTwentyIDs(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	assert.Equal(t, http.StatusBadRequest, client.Get(t, "/stash/details?"+strings.Repeat("id=7001&", 21)).Status)
}
