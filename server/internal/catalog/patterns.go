package catalog

import (
	"context"
	"slices"
	"strings"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/ravelry"
)

// GetPattern returns a not_found error for an unknown id.
func (s *Service) GetPattern(ctx context.Context, token string, id int64) (api.PatternDetail, error) {
	record, err := s.patterns.Get(ctx, token, id)
	return record.Detail, err
}

// GetPatternByPermalink returns ravelry.ErrNotFound for an unknown permalink.
func (s *Service) GetPatternByPermalink(ctx context.Context, token, permalink string) (api.PatternDetail, error) {
	id, err := s.patternIDs.Get(ctx, token, strings.ToLower(permalink))
	if err != nil {
		return api.PatternDetail{}, err
	}
	return s.GetPattern(ctx, token, id)
}

// ListPatternSummaries returns the summaries in the order of ids, without the unknown ones.
func (s *Service) ListPatternSummaries(ctx context.Context, token string, ids []int64) ([]api.PatternSummary, error) {
	return s.listSummaries(ctx, token, ids, nil)
}

// ListSuggestedYarns completes a pattern's suggested yarns from the yarn database. It is separate
// from GetPattern so that the yarns' upstream call does not delay the detail.
func (s *Service) ListSuggestedYarns(ctx context.Context, token string, patternID int64) ([]api.SuggestedYarn, error) {
	pattern, err := s.GetPattern(ctx, token, patternID)
	if err != nil {
		return nil, err
	}
	var yarnIDs []int64
	for _, suggestion := range pattern.SuggestedYarns {
		if suggestion.YarnID != nil {
			yarnIDs = append(yarnIDs, *suggestion.YarnID)
		}
	}
	yarns, err := s.yarns.GetMany(ctx, token, yarnIDs)
	if err != nil {
		return nil, err
	}
	for _, yarn := range yarns {
		index := slices.IndexFunc(pattern.SuggestedYarns, func(suggestion api.SuggestedYarn) bool {
			return suggestion.YarnID != nil && *suggestion.YarnID == yarn.Summary.ID
		})
		if index >= 0 {
			pattern.SuggestedYarns[index].YardsPerSkein = yarn.Summary.YardsPerSkein
			pattern.SuggestedYarns[index].ThumbURL = yarn.Summary.ThumbURL
		}
	}
	return pattern.SuggestedYarns, nil
}

// GetLargePhotoURL is not cached, because the photo may belong to a member's private record.
func (s *Service) GetLargePhotoURL(ctx context.Context, token string, photoID int64) (string, error) {
	return s.ravelry.GetLargestPhotoURL(ctx, token, photoID)
}

// listSummaries labels each pattern with its category that matches filterCategories.
func (s *Service) listSummaries(ctx context.Context, token string, ids []int64, filterCategories []string) ([]api.PatternSummary, error) {
	records, err := s.patterns.GetMany(ctx, token, ids)
	summaries := make([]api.PatternSummary, len(records))
	for index, record := range records {
		summaries[index] = record.Detail.Summary
		summaries[index].Category = selectCategoryLabel(record.Categories, filterCategories)
	}
	return summaries, err
}

func (s *Service) loadPatterns(ctx context.Context, token string, ids []int64) ([]*patternRecord, error) {
	patterns, err := s.ravelry.GetPatterns(ctx, token, ids)
	return alignRecords(ids, patterns, func(pattern ravelry.Pattern) patternRecord {
		return toPatternRecord(pattern, s.ravelry.WebURL())
	}), err
}

func (s *Service) loadPatternID(ctx context.Context, token, permalink string) (int64, error) {
	pattern, err := s.ravelry.GetPatternByPermalink(ctx, token, permalink)
	if err != nil {
		return 0, err
	}
	id := int64(pattern.ID)
	return id, s.patterns.Put(ctx, id, toPatternRecord(pattern, s.ravelry.WebURL()))
}
