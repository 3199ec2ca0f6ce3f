package ravelry

import (
	"context"
	"fmt"
)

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
