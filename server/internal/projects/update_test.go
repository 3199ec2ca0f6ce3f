package projects_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

func TestUpdateSendsOnlyTheChangedField(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	projectIDs := map[string]int64{
		"month-only date": monthOnlyID, "weaving": weavingID, "over-length notes": longNotesID, "over-length name": longNameID,
	}
	for name, projectID := range projectIDs {
		t.Run(name, func(t *testing.T) {
			response := patchProject(t, client, getProject(t, client, projectID), fields{"progress": 42})

			require.Equal(t, 42, testserver.Decode[api.Project](t, response).Progress)
			calls := server.Ravelry.ListCalls(updateRoute)
			require.JSONEq(t, `{"progress": 42}`, calls[len(calls)-1].Body)
		})
	}
}

func TestUpdateClearsTheDateThePatternAndTheNotes(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	patchProject(t, client, getProject(t, client, socksID), fields{"startedAt": "", "patternId": 0, "notes": ""})

	actual := getProject(t, client, socksID)
	require.Nil(t, actual.StartedAt)
	require.Nil(t, actual.PatternID)
	require.Empty(t, actual.Notes)
}

func TestUpdateComparesANewDateWithTheSavedOne(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")
	project := getProject(t, client, monthOnlyID)

	require.Contains(t, *patchProject(t, client, project, fields{"completedAt": "2025-02-28"}).GetError(t).Fields, "completedAt")
	require.Equal(t, http.StatusOK, patchProject(t, client, project, fields{"completedAt": "2025-03-01"}).Status)
}

func TestUpdateAfterAWebsiteEditConflicts(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	base := getProject(t, client, socksID)
	editOnWebsite(t, server, socksID, fields{"notes": "From the website"})

	actual := patchProject(t, client, base, fields{"notes": "From the phone"})

	require.Equal(t, api.ErrorCodeConflict, actual.GetErrorCode(t))
	require.Zero(t, server.Ravelry.CountCalls(updateRoute))
}

func TestOverwriteKeepsTheWebsitesOtherChanges(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	base := getProject(t, client, socksID)
	editOnWebsite(t, server, socksID, fields{"notes": "From the website", "progress": 90})

	body := fields{"baseRevision": base.Revision, "overwrite": true, "changes": fields{"notes": "From the phone"}}
	actual := testserver.Decode[api.Project](t, client.Do(t, http.MethodPatch, "/projects/5001", body, nil))

	require.Equal(t, []any{"From the phone", 90}, []any{actual.Notes, actual.Progress})
}

func TestRepeatOfACommittedUpdateDoesNotConflict(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	base := getProject(t, client, socksID)
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: updateRoute, CommitThenDisconnect: true})
	require.Equal(t, http.StatusBadGateway, patchProject(t, client, base, fields{"progress": 70}).Status)

	require.Equal(t, http.StatusOK, patchProject(t, client, base, fields{"progress": 70}).Status)
}

func TestUpdateOfAnotherMembersProjectIsForbidden(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")

	actual := patchProject(t, server.SignIn(t, "newbie"), getProject(t, client, socksID), fields{"progress": 1})

	require.Equal(t, api.ErrorCodeForbidden, actual.GetErrorCode(t))
}

func TestUpdateReachesTheOwnersDeviceOnAnotherInstance(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	socket := server.StartInstance(t).NewClient(client.Session).OpenSocket(t)

	patchProject(t, client, getProject(t, client, socksID), fields{"progress": 70})

	require.Equal(t, testserver.Message{Type: "changed", Resource: "project", ID: socksID}, socket.Receive(t))
}

func TestUpdateDoesNotReachAnotherMember(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	otherClient := server.SignIn(t, "hoarder")
	socket := otherClient.OpenSocket(t)
	otherProject := getProject(t, otherClient, listProjects(t, otherClient)[0].ID)

	patchProject(t, client, getProject(t, client, socksID), fields{"progress": 70})
	patchProject(t, otherClient, otherProject, fields{"notes": "Sent second"})

	require.Equal(t, otherProject.ID, socket.Receive(t).ID)
}
