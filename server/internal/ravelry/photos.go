package ravelry

import (
	"cmp"
	"context"
	"fmt"
	"strings"
)

// Photo lists the renditions of one photo.
type Photo struct {
	ID           Int  `json:"id"`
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

// upgradeImageURL rewrites the http:// URLs of old records, which phones refuse to load.
func upgradeImageURL(imageURL Text) string {
	rest, isInsecure := strings.CutPrefix(string(imageURL), "http://")
	host, _, _ := strings.Cut(rest, "/")
	if isInsecure && strings.HasSuffix(host, ".ravelrycache.com") {
		return "https://" + rest
	}
	return string(imageURL)
}

// GetLargestPhotoURL returns the URL of a photo's widest rendition, or ErrNotFound.
func (c *Client) GetLargestPhotoURL(ctx context.Context, token string, photoID int64) (string, error) {
	var response struct {
		Sizes []struct {
			URL        Text   `json:"url"`
			Dimensions [2]Int `json:"dimensions"`
		} `json:"sizes"`
	}
	if err := c.Get(ctx, token, fmt.Sprintf("/photos/%d/sizes.json", photoID), nil, &response); err != nil {
		return "", err
	}
	var largestURL Text
	var largestWidth Int
	for _, size := range response.Sizes {
		if size.URL != "" && size.Dimensions[0] >= largestWidth {
			largestURL, largestWidth = size.URL, size.Dimensions[0]
		}
	}
	if largestURL == "" {
		return "", fmt.Errorf("photo %d has no rendition: %w", photoID, ErrNotFound)
	}
	return upgradeImageURL(largestURL), nil
}
