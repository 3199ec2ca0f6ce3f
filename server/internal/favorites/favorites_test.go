package favorites_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

func signInAs(t *testing.T, username string) *testserver.Client {
	t.Helper()
	t.Parallel()
	return testserver.Start(t).SignIn(t, username)
}

func getPage(t *testing.T, client *testserver.Client, page string) api.RemoteFavoritePage {
	t.Helper()
	response := client.Get(t, "/favorites?page="+page)
	require.Equal(t, http.StatusOK, response.Status)
	return testserver.Decode[api.RemoteFavoritePage](t, response)
}

func TestFavoriteHasItsPictureNoteAndTags(t *testing.T) {
	actual := getPage(t, signInAs(t, "wren"), "1").Items[0]

	assert.Equal(t, "Ember Star Beanie", actual.Title)
	assert.Equal(t, "Make this one for Mum.", actual.Note)
	assert.Equal(t, []string{"gift", "colorwork"}, actual.Tags)
	assert.NotNil(t, actual.ThumbURL)
}

func TestFavoritesOfOtherKindsAreCounted(t *testing.T) {
	actual := getPage(t, signInAs(t, "wren"), "1")

	assert.Len(t, actual.Items, 37)
	assert.Equal(t, 3, actual.UnsupportedCount)
}

func TestProjectFavoriteNamesItsOwner(t *testing.T) {
	items := getPage(t, signInAs(t, "wren"), "1").Items

	index := slices.IndexFunc(items, func(item api.RemoteFavorite) bool { return item.Kind == api.FavoriteKindProject })

	assert.NotNil(t, items[index].OwnerUsername)
}

func TestPatternAndYarnFavoritesNameTheirCreator(t *testing.T) {
	items := getPage(t, signInAs(t, "wren"), "1").Items

	for _, kind := range []api.FavoriteKind{api.FavoriteKindPattern, api.FavoriteKindYarn} {
		index := slices.IndexFunc(items, func(item api.RemoteFavorite) bool { return item.Kind == kind })
		assert.NotNil(t, items[index].CreatorName, kind)
	}
}

func TestPagingEndsAtTheLastPage(t *testing.T) {
	client := signInAs(t, "hoarder")

	assert.True(t, getPage(t, client, "36").HasMore)
	assert.False(t, getPage(t, client, "37").HasMore)
}

func TestMemberWithoutFavoritesGetsAnEmptyPage(t *testing.T) {
	actual := getPage(t, signInAs(t, "newbie"), "1")

	assert.Equal(t, api.RemoteFavoritePage{Items: []api.RemoteFavorite{}}, actual)
}

func TestPageZeroIsRejected(t *testing.T) {
	actual := signInAs(t, "wren").Get(t, "/favorites?page=0")

	assert.Equal(t, api.ErrorCodeInvalidRequest, actual.GetErrorCode(t))
}

func TestRavelryFailureIsNotAnEmptyPage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: "GET /people/{username}/favorites/list.json", Status: http.StatusServiceUnavailable})

	actual := client.Get(t, "/favorites?page=1")

	assert.Equal(t, api.ErrorCodeUpstreamUnavailable, actual.GetErrorCode(t))
}

func TestBundlesAreListedByName(t *testing.T) {
	actual := testserver.Decode[api.RemoteBundlePage](t, signInAs(t, "wren").Get(t, "/bundles?page=1"))

	assert.Len(t, actual.Items, 4)
	assert.Equal(t, api.RemoteBundle{ID: 10011, Name: "Xmas"}, actual.Items[0])
}

func TestBundleListsItsItems(t *testing.T) {
	actual := testserver.Decode[api.RemoteBundleItemList](t, signInAs(t, "wren").Get(t, "/bundles/10011/items"))

	assert.Contains(t, actual.Items, api.RemoteBundleItem{Kind: api.FavoriteKindPattern, RemoteID: 101})
}

func TestBundleOfAnotherMemberIsNotFound(t *testing.T) {
	actual := signInAs(t, "newbie").Get(t, "/bundles/10011/items")

	assert.Equal(t, api.ErrorCodeNotFound, actual.GetErrorCode(t))
}
