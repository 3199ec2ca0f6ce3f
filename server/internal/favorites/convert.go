package favorites

import (
	"cmp"
	"strings"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ravelry"
)

func toKind(itemType ravelry.Text) api.FavoriteKind {
	return api.FavoriteKind(strings.ToLower(string(itemType)))
}

func toFavoritePage(response ravelry.BookmarkPage, page int) api.RemoteFavoritePage {
	result := api.RemoteFavoritePage{
		Items:      []api.RemoteFavorite{},
		TotalCount: int(response.Paginator.Results),
		HasMore:    response.Paginator.HasPageAfter(page),
	}
	for _, bookmark := range response.Bookmarks {
		kind := toKind(bookmark.Type)
		switch {
		case !kind.Valid():
			result.UnsupportedCount++
		case bookmark.Item.ID == 0, kind == api.FavoriteKindProject && bookmark.Item.User.Username == "":
			result.UnavailableCount++
		default:
			result.Items = append(result.Items, toFavorite(bookmark, kind))
		}
	}
	return result
}

func toFavorite(bookmark ravelry.Bookmark, kind api.FavoriteKind) api.RemoteFavorite {
	favorite := api.RemoteFavorite{
		Kind:        kind,
		RemoteID:    int64(bookmark.Item.ID),
		Title:       cmp.Or(string(bookmark.Item.Name), "Untitled "+string(kind)),
		ThumbURL:    nullable.String(bookmark.Item.FirstPhoto.GetThumbURL()),
		CreatorName: nullable.String(cmp.Or(bookmark.Item.Author.Name, bookmark.Item.CompanyName)),
		Note:        string(bookmark.Comment),
		Tags:        strings.Fields(string(bookmark.TagList)),
	}
	if kind == api.FavoriteKindProject {
		favorite.OwnerUsername = nullable.String(bookmark.Item.User.Username)
	}
	if !bookmark.CreatedAt.IsZero() {
		favorite.CreatedAt = &bookmark.CreatedAt.Time
	}
	return favorite
}

func toBundleItems(items []ravelry.BundledItem) []api.RemoteBundleItem {
	result := []api.RemoteBundleItem{}
	for _, item := range items {
		itemType, itemID := item.ItemType, item.ItemID
		if item.Bookmark != nil && item.Bookmark.Item.ID != 0 {
			itemType, itemID = item.Bookmark.Type, item.Bookmark.Item.ID
		}
		if kind := toKind(itemType); kind.Valid() {
			result = append(result, api.RemoteBundleItem{Kind: kind, RemoteID: int64(itemID)})
		}
	}
	return result
}
