package catalog

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strconv"
	"strings"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ravelry"
)

const (
	maxUpstreamPages = 3
	// yardagePageSize exceeds pageSize so that one upstream page usually fills a response.
	yardagePageSize = 2 * pageSize
	// maxUpstreamYards exceeds the yardage of any pattern.
	maxUpstreamYards = 100_000
)

// yardageFilter keeps the patterns that the available yardage of one of their weights covers.
type yardageFilter struct {
	maxYardsByWeight   map[string]int
	admitsSmallerSizes bool
}

// parseYardageLimits parses "weight:maxYards" pairs. The largest figure of a repeated weight applies.
func parseYardageLimits(pairs []string) (map[string]int, error) {
	limits := map[string]int{}
	for _, pair := range pairs {
		weight, yardsText, _ := strings.Cut(pair, ":")
		yards, err := strconv.Atoi(yardsText)
		if err != nil || yards < 0 || !containsOption(weightGroup.Options, weight) {
			return nil, apperror.NewInvalidField("yardage", "format")
		}
		limits[weight] = max(limits[weight], yards)
	}
	return limits, nil
}

func (f yardageFilter) matches(pattern api.PatternSummary) bool {
	requiredYards, smallestYards := getRequiredYards(pattern)
	if f.admitsSmallerSizes {
		requiredYards = smallestYards
	}
	return requiredYards > 0 && pattern.Weight != nil && slices.ContainsFunc(pattern.Weight.Values, func(weight string) bool {
		return f.maxYardsByWeight[weight] >= requiredYards
	})
}

// getRequiredYards returns the yardage of the largest and of the smallest size, or 0 if unknown.
func getRequiredYards(pattern api.PatternSummary) (largest, smallest int) {
	if len(pattern.Sizes) > 0 {
		return pattern.Sizes[len(pattern.Sizes)-1].Yards, pattern.Sizes[0].Yards
	}
	minYards, maxYards := nullable.GetValue(pattern.MinYards), nullable.GetValue(pattern.MaxYards)
	return cmp.Or(maxYards, minYards), cmp.Or(minYards, maxYards)
}

// searchWithinYardage filters upstream pages, because Ravelry takes one yardage range for all
// weights and does not document which of a pattern's figures it compares.
func (s *Service) searchWithinYardage(
	ctx context.Context, token string, query ravelry.PatternQuery, position cursor, filter yardageFilter,
) (api.PatternPage, error) {
	result := api.PatternPage{Items: []api.PatternSummary{}}
	maps.DeleteFunc(filter.maxYardsByWeight, func(weight string, yards int) bool {
		return yards == 0 || (len(query.Weights) > 0 && !slices.Contains(query.Weights, weight))
	})
	if len(filter.maxYardsByWeight) == 0 {
		return result, nil
	}
	query.Weights = slices.Sorted(maps.Keys(filter.maxYardsByWeight))
	query.MaxYards = min(slices.Max(slices.Collect(maps.Values(filter.maxYardsByWeight))), maxUpstreamYards)
	query.PageSize = yardagePageSize

	for range maxUpstreamPages {
		query.Page = position.page
		page, err := s.getPatternPage(ctx, token, query)
		if err != nil {
			return api.PatternPage{}, err
		}
		for ; position.offset < len(page.Items); position.offset++ {
			pattern := page.Items[position.offset]
			if !filter.matches(pattern) {
				continue
			}
			if len(result.Items) == pageSize {
				result.NextCursor = new(position.String())
				return result, nil
			}
			result.Items = append(result.Items, pattern)
		}
		result.NextCursor = page.NextCursor
		if page.NextCursor == nil || len(result.Items) == pageSize {
			break
		}
		position = cursor{page: position.page + 1}
	}
	return result, nil
}

func (s *Service) getPatternPage(ctx context.Context, token string, query ravelry.PatternQuery) (api.PatternPage, error) {
	var page api.PatternPage
	payload, err := s.getPatternPageJSON(ctx, token, query)
	if err != nil {
		return page, err
	}
	if err := json.Unmarshal(payload, &page); err != nil {
		return page, fmt.Errorf("decode pattern page: %w", err)
	}
	return page, nil
}
