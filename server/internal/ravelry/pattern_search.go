package ravelry

import (
	"context"
	"fmt"
	"net/url"
	"strings"
)

const (
	// Unverified: "-free" selects paid patterns also when it is the only availability value.
	paidAvailability = "-free"
	// Unverified: this parameter takes the same values as "needles".
	hookSizeParameter = "hooks"
	// Unverified: this range keeps every pattern whose minimum yardage is within it. Callers
	// filter the results, so other semantics lose results but add no wrong one.
	yardageRangeFormat = "0|%d"
)

// PatternQuery is one page of a pattern search. The values of one slice combine with OR. Ravelry
// answers 500 to an unknown value, so callers validate them.
type PatternQuery struct {
	Text        string
	Categories  []string
	Weights     []string
	Crafts      []string
	Fits        []string
	Languages   []string
	NeedleSizes []string
	HookSizes   []string
	FreeOnly    bool
	PaidOnly    bool
	HasPDF      bool
	InLibrary   bool
	MaxYards    int
	Sort        string
	Page        int
	PageSize    int
}

// SearchPatterns returns the ids on one result page. The rows lack craft, category, weight and
// yardage; GetPatterns supplies them.
func (c *Client) SearchPatterns(ctx context.Context, token string, query PatternQuery) ([]int64, Paginator, error) {
	var response struct {
		Patterns []struct {
			ID Int `json:"id"`
		} `json:"patterns"`
		Paginator Paginator `json:"paginator"`
	}
	if err := c.Get(ctx, token, "/patterns/search.json", query.toValues(), &response); err != nil {
		return nil, Paginator{}, err
	}
	ids := make([]int64, len(response.Patterns))
	for index, pattern := range response.Patterns {
		ids[index] = int64(pattern.ID)
	}
	return ids, response.Paginator, nil
}

func (q PatternQuery) toValues() url.Values {
	values := buildPageQuery(q.Page, q.PageSize, map[string]string{
		"query":           q.Text,
		"sort":            q.Sort,
		"pc":              strings.Join(q.Categories, "|"),
		"weight":          strings.Join(q.Weights, "|"),
		"craft":           strings.Join(q.Crafts, "|"),
		"fit":             strings.Join(q.Fits, "|"),
		"language":        strings.Join(q.Languages, "|"),
		"needles":         strings.Join(q.NeedleSizes, "|"),
		hookSizeParameter: strings.Join(q.HookSizes, "|"),
		"availability":    strings.Join(q.listAvailabilities(), "+"),
	})
	if q.MaxYards > 0 {
		values.Set("yardage", fmt.Sprintf(yardageRangeFormat, q.MaxYards))
	}
	return values
}

func (q PatternQuery) listAvailabilities() []string {
	var availabilities []string
	if q.InLibrary {
		availabilities = append(availabilities, "library")
	}
	if q.HasPDF {
		availabilities = append(availabilities, "ravelry")
	}
	if q.FreeOnly {
		availabilities = append(availabilities, "free")
	}
	if q.PaidOnly {
		availabilities = append(availabilities, paidAvailability)
	}
	return availabilities
}
