package catalog

import (
	"cmp"
	"context"
	"encoding/json"
	"slices"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ravelry"
)

var upstreamPatternSorts = map[api.PatternSort]string{
	api.PatternSortBest:          "best",
	api.PatternSortPopularNow:    "recently-popular",
	api.PatternSortMostPopular:   "popularity",
	api.PatternSortMostProjects:  "projects",
	api.PatternSortMostFavorites: "favorites",
	api.PatternSortNewest:        "date",
	api.PatternSortRating:        "rating",
}

// SearchPatterns returns an encoded api.PatternPage. A cached page is returned as it is stored, so
// a warm search costs one query and no decoding.
func (s *Service) SearchPatterns(ctx context.Context, token string, params api.SearchPatternsParams) (json.RawMessage, error) {
	query, queryErr := toPatternQuery(params)
	start, cursorErr := parseCursor(params.Cursor)
	limits, limitsErr := parseYardageLimits(nullable.GetValue(params.Yardage))
	if err := cmp.Or(queryErr, cursorErr, limitsErr); err != nil {
		return nil, err
	}
	if len(limits) == 0 {
		query.Page = start.page
		return s.getPatternPageJSON(ctx, token, query)
	}
	page, err := s.searchWithinYardage(ctx, token, query, start, yardageFilter{
		maxYardsByWeight: limits, admitsSmallerSizes: nullable.GetValue(params.SmallerSizes),
	})
	if err != nil {
		return nil, err
	}
	return json.Marshal(page)
}

// getPatternPageJSON bypasses the shared cache if the results depend on the member's library.
func (s *Service) getPatternPageJSON(ctx context.Context, token string, query ravelry.PatternQuery) (json.RawMessage, error) {
	if !query.InLibrary {
		return s.patternPages.GetJSON(ctx, token, query)
	}
	page, err := s.loadPatternPage(ctx, token, query)
	if err != nil {
		return nil, err
	}
	return json.Marshal(page)
}

func (s *Service) loadPatternPage(ctx context.Context, token string, query ravelry.PatternQuery) (api.PatternPage, error) {
	// The check reads the whole category tree, so only a cache miss pays for it.
	if err := s.checkCategories(ctx, token, query.Categories); err != nil {
		return api.PatternPage{}, err
	}
	ids, paginator, err := s.ravelry.SearchPatterns(ctx, token, query)
	if err != nil {
		return api.PatternPage{}, err
	}
	items, err := s.listSummaries(ctx, token, ids, query.Categories)
	return api.PatternPage{
		Items: items, Total: new(int(paginator.Results)), NextCursor: getNextCursor(query.Page, paginator),
	}, err
}

// toPatternQuery validates every parameter that has a fixed set of values.
func toPatternQuery(params api.SearchPatternsParams) (ravelry.PatternQuery, error) {
	prices, pdfs, needleSizes := normalizeValues(params.Price), normalizeValues(params.Pdf), normalizeValues(params.Needle)
	query := ravelry.PatternQuery{
		Text:       normalizeText(params.Query),
		Categories: normalizeValues(params.Category),
		Weights:    normalizeValues(params.Weight),
		Crafts:     normalizeValues(params.Craft),
		Fits:       normalizeValues(params.Size),
		Languages:  normalizeValues(params.Language),
		FreeOnly:   slices.Equal(prices, []string{priceFree}),
		PaidOnly:   slices.Equal(prices, []string{pricePaid}),
		HasPDF:     len(pdfs) > 0,
		InLibrary:  nullable.GetValue(params.InLibrary),
		PageSize:   pageSize,
	}
	// Ravelry combines needle and hook sizes with AND, so only one of them is sent.
	if slices.Equal(query.Crafts, []string{craftCrochet}) {
		query.HookSizes = needleSizes
	} else {
		query.NeedleSizes = needleSizes
	}
	sort, sortErr := resolveSort(params.Sort, query.Text, api.PatternSortPopularNow, upstreamPatternSorts)
	query.Sort = sort
	return query, cmp.Or(
		sortErr,
		checkValues(weightGroup, query.Weights),
		checkValues(craftGroup, query.Crafts),
		checkValues(sizeGroup, query.Fits),
		checkValues(priceGroup, prices),
		checkValues(pdfGroup, pdfs),
		checkValues(languageGroup, query.Languages),
		checkValues(needleGroup, needleSizes),
	)
}
