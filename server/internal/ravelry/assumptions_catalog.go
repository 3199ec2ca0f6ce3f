package ravelry

import (
	"context"
	"errors"
	"fmt"
	"math"
	"slices"
	"strings"
)

const (
	patternSampleSize = 5
	yarnSampleSize    = 20
)

var errNoResult = errors.New("the search has no result")

// samplePatterns returns the full records of the most popular results of query, at least one.
func (c assumptionChecker) samplePatterns(ctx context.Context, query PatternQuery) ([]Pattern, error) {
	query.Sort, query.Page, query.PageSize = "popularity", 1, patternSampleSize
	ids, _, err := c.SearchPatterns(ctx, c.token, query)
	if err != nil {
		return nil, err
	}
	patternsByID, err := c.GetPatterns(ctx, c.token, ids)
	if err != nil {
		return nil, err
	}
	var patterns []Pattern
	for _, id := range ids {
		if pattern, exists := patternsByID[id]; exists {
			patterns = append(patterns, pattern)
		}
	}
	if len(patterns) == 0 {
		return nil, errNoResult
	}
	return patterns, nil
}

// sampleYarns returns the most used results of query, at least one.
func (c assumptionChecker) sampleYarns(ctx context.Context, query YarnQuery) ([]Yarn, error) {
	query.Sort, query.Page, query.PageSize = "projects", 1, yarnSampleSize
	yarns, _, err := c.SearchYarns(ctx, c.token, query)
	if err == nil && len(yarns) == 0 {
		return nil, errNoResult
	}
	return yarns, err
}

func (c assumptionChecker) checkPaidFilter(ctx context.Context) error {
	patterns, err := c.samplePatterns(ctx, PatternQuery{PaidOnly: true})
	if index := slices.IndexFunc(patterns, func(pattern Pattern) bool { return pattern.Free }); index >= 0 {
		return fmt.Errorf("the results include the free pattern %d", patterns[index].ID)
	}
	return err
}

func (c assumptionChecker) checkHookFilter(ctx context.Context) error {
	// No client is known to send a hook size below 2.25 mm.
	smallSizes := strings.Fields("0.5mm 0.75mm 1.0mm 1.25mm 1.5mm 1.75mm 2.0mm")
	if _, _, err := c.SearchPatterns(ctx, c.token, PatternQuery{HookSizes: smallSizes, Page: 1, PageSize: 1}); err != nil {
		return fmt.Errorf("sizes below 2.25 mm: %w", err)
	}
	patterns, err := c.samplePatterns(ctx, PatternQuery{HookSizes: []string{"5.0mm"}})
	for _, pattern := range patterns {
		if !slices.ContainsFunc(pattern.NeedleSizes, func(size NeedleSize) bool { return size.Metric == 5 }) {
			return fmt.Errorf("the results for 5.0mm include the pattern %d, which lacks that size", pattern.ID)
		}
	}
	return err
}

func (c assumptionChecker) checkYardageFilter(ctx context.Context) error {
	patterns, err := c.samplePatterns(ctx, PatternQuery{})
	if err != nil {
		return err
	}
	index := slices.IndexFunc(patterns, func(pattern Pattern) bool { return pattern.Yardage > 0 && pattern.YardageMax > pattern.Yardage+1 })
	if index < 0 {
		return noDataError("no popular pattern has a yardage range")
	}
	target := patterns[index]
	maxYards := int(math.Ceil(float64(target.Yardage)))
	results, err := c.samplePatterns(ctx, PatternQuery{Text: string(target.Name), MaxYards: maxYards})
	if err != nil && !errors.Is(err, errNoResult) {
		return err
	}
	if !slices.ContainsFunc(results, func(pattern Pattern) bool { return pattern.ID == target.ID }) {
		return fmt.Errorf("the range up to %d yards omits the pattern %d, whose smallest size needs that much", maxYards, target.ID)
	}
	return nil
}

func (c assumptionChecker) checkCompanyFilter(ctx context.Context) error {
	popularYarns, err := c.sampleYarns(ctx, YarnQuery{})
	if err != nil {
		return err
	}
	name := popularYarns[0].GetCompanyName()
	companies, err := c.SearchYarnCompanies(ctx, c.token, string(name), yarnSampleSize)
	if err != nil {
		return err
	}
	index := slices.IndexFunc(companies, func(company YarnCompany) bool { return company.Name == name })
	if index < 0 {
		return noDataError(fmt.Sprintf("the company search does not find %q", name))
	}
	yarns, err := c.sampleYarns(ctx, YarnQuery{Companies: []string{string(companies[index].Permalink)}})
	for _, yarn := range yarns {
		if yarn.GetCompanyName() != name {
			return fmt.Errorf("the results for %q include a yarn of %q", name, yarn.GetCompanyName())
		}
	}
	return err
}

func (c assumptionChecker) checkYarnPermalink(ctx context.Context) error {
	yarns, err := c.sampleYarns(ctx, YarnQuery{})
	if err != nil {
		return err
	}
	_, err = c.GetYarnByPermalink(ctx, c.token, string(yarns[0].Permalink))
	return err
}

func (c assumptionChecker) checkShortLink(ctx context.Context) error {
	patterns, err := c.samplePatterns(ctx, PatternQuery{})
	if err != nil {
		return err
	}
	permalink := string(patterns[0].Permalink)
	target, err := c.GetShortLinkTarget(ctx, "", permalink)
	if err == nil && !strings.Contains(target, "/patterns/library/"+permalink) {
		return fmt.Errorf("the short link of %q redirects to %s", permalink, target)
	}
	return err
}

func (c assumptionChecker) checkFreeDownload(ctx context.Context) error {
	patterns, err := c.samplePatterns(ctx, PatternQuery{FreeOnly: true, HasPDF: true})
	if err != nil {
		return err
	}
	for _, pattern := range patterns {
		downloads, err := c.GetPatternDownloads(ctx, c.token, int64(pattern.ID))
		if err != nil {
			return err
		}
		if downloads.IsHostedByRavelry() && downloads.Location.IsFree {
			download, err := NewDownloader(c.Client).Open(ctx, string(downloads.Location.URL))
			if err != nil {
				return err
			}
			// A chooser page does not reach the host that stores the files.
			if err := download.Close(); err != nil || download.IsPDF {
				return err
			}
		}
	}
	return errors.New("no popular free pattern downloads as a PDF")
}
