package ravelry

import (
	"context"
	"fmt"
	"net/url"
)

const (
	// favoritesPageSize is the documented maximum for favorites and bundles.
	favoritesPageSize = 100

	// Unverified: a favorite project in this list includes its owner.
	bookmarksPathFormat = "/people/%s/favorites/list.json"
	// Unverified: one response holds every item of a bundle; the documentation lists no paging.
	bundlePathFormat = "/people/%s/bundles/%d.json"
)

// Bookmark is a favorite. Item is zero if Ravelry no longer returns the favorited record.
type Bookmark struct {
	Type      Text           `json:"type"`
	Item      BookmarkedItem `json:"favorited"`
	Comment   Text           `json:"comment"`
	TagList   Text           `json:"tag_list"`
	CreatedAt Timestamp      `json:"created_at"`
}

// BookmarkedItem holds the fields that patterns, yarns and projects share, and the creator of each.
type BookmarkedItem struct {
	ID          Int         `json:"id"`
	Name        Text        `json:"name"`
	FirstPhoto  *Photo      `json:"first_photo"`
	User        User        `json:"user"`
	Author      NamedRecord `json:"pattern_author"`
	CompanyName Text        `json:"yarn_company_name"`
}

// BookmarkPage is one page of a member's favorites.
type BookmarkPage struct {
	Bookmarks []Bookmark `json:"favorites"`
	Paginator Paginator  `json:"paginator"`
}

// Bundle is a list row.
type Bundle struct {
	ID        Int  `json:"id"`
	Name      Text `json:"name"`
	Notes     Text `json:"notes"`
	ItemCount Int  `json:"bundled_items_count"`
}

// BundlePage is one page of a member's bundles.
type BundlePage struct {
	Bundles   []Bundle  `json:"bundles"`
	Paginator Paginator `json:"paginator"`
}

// BundledItem is one member of a bundle. Bookmark is optional.
type BundledItem struct {
	ItemID   Int       `json:"item_id"`
	ItemType Text      `json:"item_type"`
	Bookmark *Bookmark `json:"bookmark"`
}

// ListBookmarks returns favorites of every type, newest first.
func (c *Client) ListBookmarks(ctx context.Context, token, username string, page int) (BookmarkPage, error) {
	var response BookmarkPage
	path := fmt.Sprintf(bookmarksPathFormat, url.PathEscape(username))
	err := c.Get(ctx, token, path, buildPageQuery(page, favoritesPageSize, nil), &response)
	return response, err
}

// ListBundles returns bundles without their items.
func (c *Client) ListBundles(ctx context.Context, token, username string, page int) (BundlePage, error) {
	var response BundlePage
	path := "/people/" + url.PathEscape(username) + "/bundles/list.json"
	err := c.Get(ctx, token, path, buildPageQuery(page, favoritesPageSize, nil), &response)
	return response, err
}

// ListBundledItems returns the items of every type in the bundle bundleID.
func (c *Client) ListBundledItems(ctx context.Context, token, username string, bundleID int64) ([]BundledItem, error) {
	var response struct {
		Bundle struct {
			Items []BundledItem `json:"bundled_items"`
		} `json:"bundle"`
	}
	err := c.Get(ctx, token, fmt.Sprintf(bundlePathFormat, url.PathEscape(username), bundleID), nil, &response)
	return response.Bundle.Items, err
}
