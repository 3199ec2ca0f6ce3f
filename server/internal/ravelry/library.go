package ravelry

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"slices"
)

// Volume is a pattern, book or magazine in a member's library. Only GetVolume sets Attachments.
type Volume struct {
	ID             Int                `json:"id"`
	Title          Text               `json:"title"`
	AuthorName     Text               `json:"author_name"`
	PatternID      Int                `json:"pattern_id"`
	PatternCount   Int                `json:"patterns_count"`
	HasDownloads   bool               `json:"has_downloads"`
	FirstPhoto     *Photo             `json:"first_photo"`
	CoverImageURL  Text               `json:"cover_image_url"`
	SquareImageURL Text               `json:"square_image_url"`
	CreatedAt      Timestamp          `json:"created_at"`
	Attachments    []VolumeAttachment `json:"volume_attachments"`
}

// GetThumbURL returns the photo or cover for lists, or "" if there is none.
func (v Volume) GetThumbURL() string {
	return cmp.Or(v.FirstPhoto.GetThumbURL(), upgradeImageURL(cmp.Or(v.CoverImageURL, v.SquareImageURL)))
}

// VolumeAttachment is a file of a volume. It is not necessarily a PDF.
type VolumeAttachment struct {
	ID          Int  `json:"product_attachment_id"`
	Filename    Text `json:"filename"`
	Bytes       Int  `json:"bytes"`
	ContentType Text `json:"content_type"`
}

// PatternDownloads is what one member may download of a pattern, so it must never be shared.
type PatternDownloads struct {
	Name      Text    `json:"name"`
	Permalink Text    `json:"permalink"`
	Photos    []Photo `json:"photos"`
	// Location is zero if the pattern has no download.
	Location struct {
		Type   Text `json:"type"`
		IsFree bool `json:"free"`
		URL    Text `json:"url"`
	} `json:"download_location"`
	IsInLibrary bool  `json:"pdf_in_library"`
	VolumeIDs   []Int `json:"volumes_in_library"`
}

// IsHostedByRavelry is false for a third party's page and for a pattern without a download.
func (p PatternDownloads) IsHostedByRavelry() bool { return p.Location.Type == "ravelry" }

// GetPatternDownloads reads the per-member part of a pattern.
func (c *Client) GetPatternDownloads(ctx context.Context, token string, patternID int64) (PatternDownloads, error) {
	var response struct {
		Pattern PatternDownloads `json:"pattern"`
	}
	err := c.Get(ctx, token, fmt.Sprintf("/patterns/%d.json", patternID), nil, &response)
	return response.Pattern, err
}

// BuildPurchaseURL returns the website's checkout page of a pattern.
func (c *Client) BuildPurchaseURL(pattern PatternDownloads) string {
	return c.WebURL() + "/patterns/library/" + url.PathEscape(string(pattern.Permalink)) + "?buy=1"
}

// ListVolumes returns a member's whole library, most recently added first.
func (c *Client) ListVolumes(ctx context.Context, token, username string) ([]Volume, error) {
	volumes, err := listAllPages(ctx, func(ctx context.Context, page int) ([]Volume, Paginator, error) {
		var response struct {
			Volumes   []Volume  `json:"volumes"`
			Paginator Paginator `json:"paginator"`
		}
		path := "/people/" + url.PathEscape(username) + "/library/search.json"
		err := c.Get(ctx, token, path, buildPageQuery(page, memberListPageSize, nil), &response)
		return response.Volumes, response.Paginator, err
	})
	slices.SortStableFunc(volumes, func(a, b Volume) int { return b.CreatedAt.Compare(a.CreatedAt.Time) })
	return volumes, err
}

// GetVolume returns a volume with its attachments.
func (c *Client) GetVolume(ctx context.Context, token string, volumeID int64) (Volume, error) {
	var response struct {
		Volume Volume `json:"volume"`
	}
	err := c.Get(ctx, token, fmt.Sprintf("/volumes/%d.json", volumeID), nil, &response)
	return response.Volume, err
}

// GenerateDownloadLink returns a signed URL. libraryToken must have the library-pdf scope. The
// error is ErrRateLimited after 100 links in a day.
func (c *Client) GenerateDownloadLink(ctx context.Context, libraryToken string, attachmentID int64) (string, error) {
	var response struct {
		Link struct {
			URL Text `json:"url"`
		} `json:"download_link"`
	}
	err := c.Post(ctx, libraryToken, fmt.Sprintf("/product_attachments/%d/generate_download_link.json", attachmentID), nil, &response)
	return string(response.Link.URL), err
}
