package projects_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

// Records of dev/seed/projects.json.
const (
	socksID          = 5001
	monthOnlyID      = 5004
	weavingID        = 5006
	longNotesID      = 5007
	longNameID       = 5008
	seedProjectCount = 8

	createRoute = "POST /projects/{username}/create.json"
	updateRoute = "POST /projects/{username}/{id}.json"
	listRoute   = "GET /projects/{username}/list.json"
)

type fields = map[string]any

func getProject(t *testing.T, client *testserver.Client, projectID int64) api.Project {
	t.Helper()
	return testserver.Decode[api.Project](t, client.Get(t, fmt.Sprintf("/projects/%d", projectID)))
}

func listProjects(t *testing.T, client *testserver.Client) []api.ProjectSummary {
	t.Helper()
	return testserver.Decode[api.ProjectList](t, client.Get(t, "/projects")).Projects
}

func patchProject(t *testing.T, client *testserver.Client, base api.Project, changes fields) testserver.Response {
	t.Helper()
	body := fields{"baseRevision": base.Revision, "changes": changes}
	return client.Do(t, http.MethodPatch, fmt.Sprintf("/projects/%d", base.ID), body, nil)
}

func editOnWebsite(t *testing.T, server *testserver.Server, projectID int, changes fields) {
	t.Helper()
	require.NoError(t, server.Ravelry.EditProject(fakeravelry.ProjectEdit{ProjectID: projectID, Fields: changes}))
}
