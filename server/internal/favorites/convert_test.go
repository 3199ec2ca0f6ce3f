package favorites

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/ravelry"
)

func decodeJSON[T any](t *testing.T, text string) T {
	t.Helper()
	var value T
	require.NoError(t, json.Unmarshal([]byte(text), &value))
	return value
}

func TestFavoritesThatCannotBeOpenedAreCountedAsUnavailable(t *testing.T) {
	response := decodeJSON[ravelry.BookmarkPage](t, `{"favorites": [
		{"type": "pattern", "favorited": null},
		{"type": "project", "favorited": {"id": 7, "name": "No owner"}}]}`)

	actual := toFavoritePage(response, 1)

	assert.Equal(t, api.RemoteFavoritePage{Items: []api.RemoteFavorite{}, UnavailableCount: 2}, actual)
}

func TestFavoriteWithMissingKeysGetsDefaults(t *testing.T) {
	response := decodeJSON[ravelry.BookmarkPage](t, `{"favorites": [{"type": "yarn", "favorited": {"id": "7"}}]}`)

	actual := toFavoritePage(response, 1).Items

	expected := []api.RemoteFavorite{{Kind: api.FavoriteKindYarn, RemoteID: 7, Title: "Untitled yarn", Tags: []string{}}}
	assert.Equal(t, expected, actual)
}

func TestBundleItemIsReadWithOrWithoutItsBookmark(t *testing.T) {
	items := decodeJSON[[]ravelry.BundledItem](t, `[
		{"item_id": 900, "item_type": "Bookmark", "bookmark": {"type": "yarn", "favorited": {"id": 7}}},
		{"item_id": 8, "item_type": "Pattern"}]`)

	actual := toBundleItems(items)

	expected := []api.RemoteBundleItem{{Kind: api.FavoriteKindYarn, RemoteID: 7}, {Kind: api.FavoriteKindPattern, RemoteID: 8}}
	assert.Equal(t, expected, actual)
}
