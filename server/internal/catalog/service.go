// Package catalog serves Ravelry's public databases of patterns and yarns as small, normalized
// records, through the shared cache.
package catalog

import (
	"time"

	"woolwren/server/internal/cache"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/ravelry"
)

const (
	searchFreshness    = 15 * time.Minute
	recordFreshness    = 6 * time.Hour
	referenceFreshness = 24 * time.Hour
)

// Service reads the catalog. Each method takes the calling member's Ravelry token, which it uses
// only on a cache miss or to refresh a stale entry.
type Service struct {
	ravelry         *ravelry.Client
	patterns        *cache.Resource[int64, patternRecord]
	patternPages    *cache.Resource[ravelry.PatternQuery, api.PatternPage]
	patternIDs      *cache.Resource[string, int64]
	categoryOptions *cache.Resource[struct{}, []api.FilterOption]
	yarns           *cache.Resource[int64, api.YarnDetail]
	yarnPages       *cache.Resource[ravelry.YarnQuery, api.YarnPage]
	yarnIDs         *cache.Resource[string, int64]
	yarnCompanies   *cache.Resource[string, []api.YarnCompany]
}

// NewService registers the cache refresh jobs with the store's queue.
func NewService(client *ravelry.Client, store *cache.Store) *Service {
	s := &Service{ravelry: client}
	s.patterns = cache.NewResource(store, "pattern", recordFreshness, s.loadPatterns)
	s.patternPages = cache.NewResource(store, "pattern-page", searchFreshness, cache.LoadEach(s.loadPatternPage))
	s.patternIDs = cache.NewResource(store, "pattern-id", referenceFreshness, cache.LoadEach(s.loadPatternID))
	s.categoryOptions = cache.NewResource(store, "categories", referenceFreshness, cache.LoadEach(s.loadCategoryOptions))
	s.yarns = cache.NewResource(store, "yarn", recordFreshness, s.loadYarns)
	s.yarnPages = cache.NewResource(store, "yarn-page", searchFreshness, cache.LoadEach(s.loadYarnPage))
	s.yarnIDs = cache.NewResource(store, "yarn-id", referenceFreshness, cache.LoadEach(client.FindYarnID))
	s.yarnCompanies = cache.NewResource(store, "yarn-companies", referenceFreshness, cache.LoadEach(s.loadYarnCompanies))
	return s
}

// alignRecords converts the record of each id, and leaves nil at the index of an id without one.
func alignRecords[R, V any](ids []int64, records map[int64]R, convert func(R) V) []*V {
	values := make([]*V, len(ids))
	for index, id := range ids {
		if record, exists := records[id]; exists {
			values[index] = new(convert(record))
		}
	}
	return values
}
