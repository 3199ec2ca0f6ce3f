package projects_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/idempotency"
	"woolwren/server/internal/testserver"
)

func postProject(t *testing.T, client *testserver.Client, path, key string, overrides fields) testserver.Response {
	t.Helper()
	body := fields{"name": "Garden hat", "craft": "knitting", "status": "in_progress", "startedAt": "2026-12-31"}
	maps.Copy(body, overrides)
	return client.Do(t, http.MethodPost, path, body, http.Header{"Idempotency-Key": {key}})
}

func castOn(t *testing.T, client *testserver.Client, key string) testserver.Response {
	t.Helper()
	return postProject(t, client, "/projects", key, nil)
}

func getCreatedID(t *testing.T, response testserver.Response) int64 {
	t.Helper()
	return testserver.Decode[api.Project](t, response).ID
}

func countCreatedProjects(t *testing.T, client *testserver.Client) int {
	t.Helper()
	return len(listProjects(t, client)) - seedProjectCount
}

func TestCreatedProjectIsListedWithItsValues(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")
	patternID := *getProject(t, client, socksID).PatternID

	postProject(t, client, "/projects", uuid.NewString(), fields{"name": "  Garden hat\n", "patternId": patternID})

	actual := listProjects(t, client)[0]
	require.Equal(t, []any{"Garden hat", api.ProjectStatusInProgress, "2026-12-31", "Harbor Socks"},
		[]any{actual.Name, actual.Status, *actual.StartedAt, *actual.PatternName})
}

func TestCreateCountsAnEmojiAsOneCharacter(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	actual := postProject(t, client, "/projects", uuid.NewString(),
		fields{"name": strings.Repeat("🧶", 100), "notes": strings.Repeat("🧶", 9_999) + "\r\n"})

	require.Equal(t, http.StatusCreated, actual.Status)
}

func TestCreateRefusesInvalidValues(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	cases := map[string]struct {
		overrides     fields
		expectedField string
	}{
		"blank name":                 {fields{"name": " \t"}, "name"},
		"101 characters":             {fields{"name": strings.Repeat("🧶", 101)}, "name"},
		"10,001 characters of notes": {fields{"notes": strings.Repeat("é", 10_001)}, "notes"},
		"negative progress":          {fields{"progress": -1}, "progress"},
		"progress above 100":         {fields{"progress": 101}, "progress"},
		"unknown status":             {fields{"status": "lost"}, "status"},
		"unknown craft":              {fields{"craft": "pottery"}, "craft"},
		"impossible date":            {fields{"startedAt": "2026-02-30"}, "startedAt"},
		"timestamp as a date":        {fields{"startedAt": "2026-02-03T10:00:00Z"}, "startedAt"},
		"finished without a date":    {fields{"status": "finished"}, "completedAt"},
		"completed before started":   {fields{"completedAt": "2026-12-30"}, "completedAt"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual := postProject(t, client, "/projects", uuid.NewString(), testCase.overrides).GetError(t)

			require.Contains(t, *actual.Fields, testCase.expectedField)
			require.Zero(t, server.Ravelry.CountCalls(createRoute))
		})
	}
}

func TestCreateRequiresAUUIDAsIdempotencyKey(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	require.Equal(t, api.ErrorCodeInvalidRequest, castOn(t, client, "1").GetErrorCode(t))
}

func TestRepeatedKeyReturnsTheFirstProject(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")
	key := uuid.NewString()
	expected := getCreatedID(t, castOn(t, client, key))

	require.Equal(t, expected, getCreatedID(t, castOn(t, client, key)))
}

func TestDoubleTapAcrossInstancesCreatesOneProject(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	clients := []*testserver.Client{client, server.StartInstance(t).NewClient(client.Session)}
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: createRoute, Delay: 200 * time.Millisecond})
	key, responses := uuid.NewString(), make(chan testserver.Response)

	for _, sender := range clients {
		go func() { responses <- castOn(t, sender, key) }()
	}

	require.Equal(t, getCreatedID(t, <-responses), getCreatedID(t, <-responses))
	require.Equal(t, 1, countCreatedProjects(t, client))
}

func TestKeyIsScopedToItsMember(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	key := uuid.NewString()
	castOn(t, client, key)

	actual := testserver.Decode[api.Project](t, castOn(t, server.SignIn(t, "newbie"), key))

	require.Equal(t, "newbie", actual.OwnerUsername)
}

func TestCommitThenDisconnectReturnsTheCommittedProject(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: createRoute, CommitThenDisconnect: true})

	actual := castOn(t, client, uuid.NewString())

	require.Equal(t, http.StatusCreated, actual.Status)
	require.Equal(t, 1, countCreatedProjects(t, client))
}

func TestRepeatFindsAProjectThatTheFirstRequestCouldNot(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: createRoute, CommitThenDisconnect: true})
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: listRoute, Status: http.StatusServiceUnavailable, Count: 1})
	key := uuid.NewString()
	require.Equal(t, api.ErrorCodeUpstreamUnavailable, castOn(t, client, key).GetErrorCode(t))

	actual := postProject(t, client, "/projects?resend=true", key, nil)

	require.Equal(t, http.StatusCreated, actual.Status)
	require.Equal(t, 1, server.Ravelry.CountCalls(createRoute))
}

func TestRepeatsAfterAnUnknownOutcomeDoNotResend(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: createRoute, Disconnect: true, Count: 1})
	key := uuid.NewString()
	castOn(t, client, key)

	for range 2 {
		require.Equal(t, api.ErrorCodeOutcomeUnknown, castOn(t, client, key).GetErrorCode(t))
	}
	require.Zero(t, countCreatedProjects(t, client))
}

func TestResendAfterAnUnknownOutcomeCreatesTheProject(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: createRoute, Disconnect: true, Count: 1})
	key := uuid.NewString()
	castOn(t, client, key)

	postProject(t, client, "/projects?resend=true", key, nil)

	require.Equal(t, 1, countCreatedProjects(t, client))
}

func TestUnknownOutcomeDoesNotAdoptAnOlderProjectOfTheSameName(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: createRoute, Disconnect: true})

	actual := postProject(t, client, "/projects", uuid.NewString(), fields{"name": "Winter socks"})

	require.Equal(t, api.ErrorCodeUpstreamUnavailable, actual.GetErrorCode(t))
}

func TestUnknownOutcomeDoesNotAdoptTheProjectOfAnotherKey(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	castOn(t, client, uuid.NewString())
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: createRoute, Disconnect: true})

	require.Equal(t, api.ErrorCodeUpstreamUnavailable, castOn(t, client, uuid.NewString()).GetErrorCode(t))
}

func TestDefiniteRefusalFreesTheKey(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: createRoute, Status: http.StatusBadRequest, Count: 1})
	key := uuid.NewString()
	require.Equal(t, api.ErrorCodeUpstreamRejected, castOn(t, client, key).GetErrorCode(t))

	require.Equal(t, http.StatusCreated, castOn(t, client, key).Status)
}

func TestKeysExpire(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	castOn(t, client, uuid.NewString())
	server.Clock.Advance(idempotency.Retention + time.Minute)

	server.RunScheduledJob(t, "expire:idempotency_keys")

	require.Zero(t, server.CountRows(t, "idempotency_keys"))
}

func TestDeletingAccountDataRemovesOnlyThatMembersKeys(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	castOn(t, client, uuid.NewString())
	castOn(t, server.SignIn(t, "newbie"), uuid.NewString())

	client.Delete(t, "/account/data")

	require.Equal(t, 1, server.CountRows(t, "idempotency_keys"))
}
