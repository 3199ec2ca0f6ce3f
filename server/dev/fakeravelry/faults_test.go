package fakeravelry_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
)

func TestControlFaultAffectsOnlyItsCountOfCalls(t *testing.T) {
	c := startClient(t, "wren")
	c.send(http.MethodPost, "/__control/faults", `{"route": "GET /patterns/{patternId}.json", "status": 503, "count": 1}`)

	actual := []int{c.get("/current_user.json").status, c.get("/patterns/101.json").status, c.get("/patterns/101.json").status}

	require.Equal(t, []int{200, 503, 200}, actual)
}

func TestCommitThenDisconnectAppliesWrite(t *testing.T) {
	c := startClient(t, "newbie")
	c.fake.InjectFault(fakeravelry.Fault{Route: "POST /people/{username}/queue/create.json", CommitThenDisconnect: true})

	_, err := c.trySend(http.MethodPost, "/people/newbie/queue/create.json", `{"pattern_id": 101}`)

	require.Error(t, err)
	require.Equal(t, 1, countResults(c, "/people/newbie/queue/list.json"))
}

func TestRefuseRefreshFaultAnswersInvalidGrant(t *testing.T) {
	c := startClient(t, "wren")
	c.fake.InjectFault(fakeravelry.Fault{RefuseRefresh: true})

	require.ErrorContains(t, refreshToken(c, c.fake.MintToken("wren").RefreshToken), "invalid_grant")
}

func TestResetRestoresSeedData(t *testing.T) {
	c := startClient(t, "newbie")
	require.Equal(t, http.StatusOK, c.send(http.MethodPost, "/people/newbie/queue/create.json", `{"pattern_id": 101}`).status)

	c.fake.Reset()

	require.Zero(t, countResults(c.withToken(c.fake.MintToken("newbie").AccessToken), "/people/newbie/queue/list.json"))
}

func TestProbabilityFaultRepeatsForSameSeed(t *testing.T) {
	c := startClient(t, "wren")
	collectStatuses := func() (statuses [20]int) {
		c.fake.ClearFaults()
		c.fake.InjectFault(fakeravelry.Fault{Status: 500, Probability: 0.5, Seed: 7})
		for index := range statuses {
			statuses[index] = c.get("/current_user.json").status
		}
		return statuses
	}

	expected, actual := collectStatuses(), collectStatuses()

	require.Subset(t, actual, []int{200, 500})
	require.Equal(t, expected, actual)
}

func TestCloseDisconnectsHungCall(t *testing.T) {
	c := startClient(t, "wren")
	c.fake.InjectFault(fakeravelry.Fault{Hang: true})
	c.fake.Close()

	_, err := c.trySend(http.MethodGet, "/current_user.json", "")

	require.Error(t, err)
}
