package ravelry

import (
	"cmp"
	"context"
	"errors"
	"net/http"
	"strings"
)

const currentUserPath = "/current_user.json"

// Paginator describes one page of a list. Page numbers start at 1.
type Paginator struct {
	Page      Int `json:"page"`
	PageSize  Int `json:"page_size"`
	PageCount Int `json:"page_count"`
	LastPage  Int `json:"last_page"`
	Results   Int `json:"results"`
}

// Photo lists the renditions of one photo.
type Photo struct {
	ID           Int  `json:"id"`
	SortOrder    Int  `json:"sort_order"`
	Caption      Text `json:"caption"`
	SquareURL    Text `json:"square_url"`
	ThumbnailURL Text `json:"thumbnail_url"`
	SmallURL     Text `json:"small_url"`
	Small2URL    Text `json:"small2_url"`
	MediumURL    Text `json:"medium_url"`
	Medium2URL   Text `json:"medium2_url"`
}

// GetURL returns the largest rendition, or "" for a nil photo.
func (p *Photo) GetURL() string {
	if p == nil {
		return ""
	}
	return upgradeImageURL(cmp.Or(p.Medium2URL, p.MediumURL, p.Small2URL, p.SmallURL, p.ThumbnailURL, p.SquareURL))
}

// GetThumbURL returns the rendition for lists, or "" for a nil photo.
func (p *Photo) GetThumbURL() string {
	if p == nil {
		return ""
	}
	return cmp.Or(upgradeImageURL(cmp.Or(p.Small2URL, p.SmallURL, p.MediumURL)), p.GetURL())
}

// User is a Ravelry member.
type User struct {
	ID            Int  `json:"id"`
	Username      Text `json:"username"`
	SmallPhotoURL Text `json:"small_photo_url"`
	PhotoURL      Text `json:"photo_url"`
}

// GetAvatarURL returns the member's picture, or "" if there is none.
func (u *User) GetAvatarURL() string {
	if u == nil {
		return ""
	}
	return upgradeImageURL(cmp.Or(u.PhotoURL, u.SmallPhotoURL))
}

// GetCurrentUser returns the member who owns token.
func (c *Client) GetCurrentUser(ctx context.Context, token string) (User, error) {
	var response struct {
		User User `json:"user"`
	}
	request := Request{Method: http.MethodGet, Path: currentUserPath, Token: token}
	if err := c.Do(ctx, request, &response); err != nil {
		return User{}, err
	}
	if response.User.ID == 0 || response.User.Username == "" {
		return User{}, request.newTransportError(errors.New("the response has no user id or username"))
	}
	return response.User, nil
}

// upgradeImageURL rewrites the http:// URLs of old records, which phones refuse to load.
func upgradeImageURL(imageURL Text) string {
	rest, isInsecure := strings.CutPrefix(string(imageURL), "http://")
	host, _, _ := strings.Cut(rest, "/")
	if isInsecure && strings.HasSuffix(host, ".ravelrycache.com") {
		return "https://" + rest
	}
	return string(imageURL)
}
