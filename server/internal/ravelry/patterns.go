package ravelry

import (
	"context"
	"net/url"
)

// Pattern is the public part of a full pattern record. It decodes none of the per-member fields,
// so it is safe in a shared cache.
type Pattern struct {
	ID                Int               `json:"id"`
	Name              Text              `json:"name"`
	Permalink         Text              `json:"permalink"`
	Author            NamedRecord       `json:"pattern_author"`
	Craft             NamedRecord       `json:"craft"`
	Categories        []PatternCategory `json:"pattern_categories"`
	Weight            NamedRecord       `json:"yarn_weight"`
	Free              bool              `json:"free"`
	Price             Float             `json:"price"`
	Currency          Text              `json:"currency"`
	Yardage           Float             `json:"yardage"`
	YardageMax        Float             `json:"yardage_max"`
	SizesAvailable    Text              `json:"sizes_available"`
	Notes             Text              `json:"notes"`
	Gauge             Float             `json:"gauge"`
	RowGauge          Float             `json:"row_gauge"`
	GaugeDivisor      Int               `json:"gauge_divisor"`
	GaugePattern      Text              `json:"gauge_pattern"`
	NeedleSizes       []NeedleSize      `json:"pattern_needle_sizes"`
	Packs             []SuggestedPack   `json:"packs"`
	Photos            []Photo           `json:"photos"`
	Languages         []NamedRecord     `json:"languages"`
	RatingAverage     Float             `json:"rating_average"`
	RatingCount       Int               `json:"rating_count"`
	DifficultyAverage Float             `json:"difficulty_average"`
	ProjectsCount     Int               `json:"projects_count"`
	FavoritesCount    Int               `json:"favorites_count"`
	DownloadLocation  *struct{}         `json:"download_location"`
	RavelryDownload   bool              `json:"ravelry_download"`
}

// NamedRecord is a nested record of which only the name is used. It is zero if the key is absent.
type NamedRecord struct {
	Name Text `json:"name"`
}

// PatternCategory has Parent inside a pattern, and Children inside the category tree.
type PatternCategory struct {
	Name      Text              `json:"name"`
	Permalink Text              `json:"permalink"`
	Parent    *PatternCategory  `json:"parent"`
	Children  []PatternCategory `json:"children"`
}

// NeedleSize is the size of a knitting needle or, if Crochet is set, of a hook.
type NeedleSize struct {
	Metric  Float `json:"metric"`
	US      Text  `json:"us"`
	Hook    Text  `json:"hook"`
	Crochet bool  `json:"crochet"`
}

// SuggestedPack is a yarn that a pattern suggests. Ravelry gives no quantities for it.
type SuggestedPack struct {
	YarnID       Int         `json:"yarn_id"`
	YarnName     Text        `json:"yarn_name"`
	PersonalName Text        `json:"personal_name"`
	Weight       NamedRecord `json:"yarn_weight"`
	Yarn         Yarn        `json:"yarn"`
}

// GetPatterns returns the patterns with the given ids, keyed by id. Unknown ids are absent.
func (c *Client) GetPatterns(ctx context.Context, token string, ids []int64) (map[int64]Pattern, error) {
	return getBatch[Pattern](ctx, c, token, "patterns", ids)
}

// GetPatternByPermalink returns ErrNotFound if no pattern has the permalink.
func (c *Client) GetPatternByPermalink(ctx context.Context, token, permalink string) (Pattern, error) {
	var response struct {
		Pattern Pattern `json:"pattern"`
	}
	if err := c.Get(ctx, token, "/patterns/"+url.PathEscape(permalink)+".json", nil, &response); err != nil {
		return Pattern{}, err
	}
	return response.Pattern, checkPermalink(permalink, response.Pattern.Permalink)
}

// ListPatternCategories returns the top-level categories with their descendants.
func (c *Client) ListPatternCategories(ctx context.Context, token string) ([]PatternCategory, error) {
	var response struct {
		Root PatternCategory `json:"pattern_categories"`
	}
	err := c.Get(ctx, token, "/pattern_categories/list.json", nil, &response)
	return response.Root.Children, err
}
