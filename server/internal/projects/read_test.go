package projects_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/projects"
	"woolwren/server/internal/ravelry"
	"woolwren/server/internal/testserver"

	"woolwren/server/dev/fakeravelry"
)

func getGalleryPage(t *testing.T, client *testserver.Client, patternID int64, page int) api.GalleryPage {
	t.Helper()
	return testserver.Decode[api.GalleryPage](t, client.Get(t, fmt.Sprintf("/patterns/%d/projects?page=%d", patternID, page)))
}

func TestListJoinsAllOfRavelrysPages(t *testing.T) {
	server, _ := testserver.StartSignedIn(t, "wren")

	actualIDs := map[int64]bool{}
	for _, project := range listProjects(t, server.SignIn(t, "hoarder")) {
		actualIDs[project.ID] = true
	}

	require.Len(t, actualIDs, 500)
}

func TestListIsEmptyForANewMember(t *testing.T) {
	server, _ := testserver.StartSignedIn(t, "wren")

	actual := server.SignIn(t, "newbie").Get(t, "/projects")

	require.JSONEq(t, `{"projects": []}`, string(actual.Body))
}

func TestDateWithoutADayIsReportedAsAMonth(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	require.Equal(t, "2025-03", *getProject(t, client, monthOnlyID).StartedAt)
}

func TestNullFieldsGetDefaults(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	editOnWebsite(t, server, socksID, fields{"name": nil, "project_status_id": nil, "craft_id": nil, "progress": nil, "notes": nil})

	actual := getProject(t, client, socksID)

	require.Equal(t, []any{"", api.ProjectStatusInProgress, api.CraftOther, 0, ""},
		[]any{actual.Name, actual.Status, actual.Craft, actual.Progress, actual.Notes})
}

func TestAnotherMembersProjectIsNotOwn(t *testing.T) {
	server, _ := testserver.StartSignedIn(t, "wren")

	actual := getProject(t, server.SignIn(t, "newbie"), socksID)

	require.Equal(t, "wren", actual.OwnerUsername)
	require.False(t, actual.IsOwn)
}

func TestOwnerCannotBeADotSegment(t *testing.T) {
	t.Parallel()
	actual := testserver.Start(t).SignIn(t, "wren").Get(t, "/projects/5001?owner=..")

	require.Equal(t, api.ErrorCodeInvalidRequest, actual.GetErrorCode(t))
}

func TestGalleryPagesHoldEveryProjectOnce(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")
	patternID := *getProject(t, client, socksID).PatternID

	page := getGalleryPage(t, client, patternID, 1)
	rows := page.Projects
	require.NotNil(t, page.NextPage)
	for page.NextPage != nil {
		page = getGalleryPage(t, client, patternID, *page.NextPage)
		rows = append(rows, page.Projects...)
	}

	require.Len(t, rows, page.TotalCount)
	require.NotEqual(t, rows[0].ID, page.Projects[0].ID)
}

func TestResolvePermalink(t *testing.T) {
	t.Parallel()
	fake := fakeravelry.Start(t, fakeravelry.Config{})
	service := &projects.Service{Ravelry: ravelry.NewClient(ravelry.Config{APIURL: fake.URL(), Timeout: time.Minute})}
	member := auth.Member{RavelryToken: fake.MintToken("newbie").AccessToken}

	t.Run("ignores the letter case of the username", func(t *testing.T) {
		actual, err := service.ResolvePermalink(t.Context(), member, "Wren", "winter-socks")

		require.NoError(t, err)
		require.EqualValues(t, socksID, actual.ID)
	})

	t.Run("does not read an all-digit permalink as another member's project id", func(t *testing.T) {
		_, err := service.ResolvePermalink(t.Context(), member, "hoarder", "5001")

		require.Equal(t, apperror.NotFound, apperror.GetCode(err))
	})
}
