package catalog

import (
	"cmp"
	"context"
	"regexp"
	"slices"
	"strings"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/ravelry"
)

var upstreamYarnSorts = map[api.YarnSort]string{
	api.YarnSortBest:         "best",
	api.YarnSortMostProjects: "projects",
	api.YarnSortRating:       "rating",
}

// companyValuePattern excludes the operators of Ravelry's filter syntax: "|", "+" and a leading "-".
var companyValuePattern = regexp.MustCompile(`^\w[\w-]*$`)

// SearchYarns returns one page of yarns.
func (s *Service) SearchYarns(ctx context.Context, token string, params api.SearchYarnsParams) (api.YarnPage, error) {
	query := ravelry.YarnQuery{
		Text:      normalizeText(params.Query),
		Weights:   normalizeValues(params.Weight),
		Fibers:    normalizeValues(params.Fiber),
		Companies: normalizeValues(params.Company),
		PageSize:  pageSize,
	}
	start, cursorErr := parseCursor(params.Cursor)
	sort, sortErr := resolveSort(params.Sort, query.Text, api.YarnSortMostProjects, upstreamYarnSorts)
	if err := cmp.Or(
		cursorErr, sortErr,
		checkValues(weightGroup, query.Weights), checkValues(fiberGroup, query.Fibers), checkCompanies(query.Companies),
	); err != nil {
		return api.YarnPage{}, err
	}
	query.Page, query.Sort = start.page, sort
	return s.yarnPages.Get(ctx, token, query)
}

// SearchYarnCompanies returns the best matches as values of the company filter.
func (s *Service) SearchYarnCompanies(ctx context.Context, token string, params api.SearchYarnCompaniesParams) ([]api.YarnCompany, error) {
	return s.yarnCompanies.Get(ctx, token, normalizeText(params.Query))
}

// GetYarn returns a not_found error for an unknown id.
func (s *Service) GetYarn(ctx context.Context, token string, id int64) (api.YarnDetail, error) {
	return s.yarns.Get(ctx, token, id)
}

// GetYarnByPermalink returns ravelry.ErrNotFound for an unknown permalink.
func (s *Service) GetYarnByPermalink(ctx context.Context, token, permalink string) (api.YarnDetail, error) {
	id, err := s.yarnIDs.Get(ctx, token, strings.ToLower(permalink))
	if err != nil {
		return api.YarnDetail{}, err
	}
	return s.GetYarn(ctx, token, id)
}

func checkCompanies(values []string) error {
	if slices.ContainsFunc(values, func(value string) bool { return !companyValuePattern.MatchString(value) }) {
		return apperror.NewInvalidField("company", "format")
	}
	return nil
}

func (s *Service) loadYarnPage(ctx context.Context, token string, query ravelry.YarnQuery) (api.YarnPage, error) {
	yarns, paginator, err := s.ravelry.SearchYarns(ctx, token, query)
	items := make([]api.YarnSummary, len(yarns))
	for index, yarn := range yarns {
		items[index] = toYarnSummary(yarn)
	}
	return api.YarnPage{Items: items, Total: int(paginator.Results), NextCursor: getNextCursor(query.Page, paginator)}, err
}

func (s *Service) loadYarns(ctx context.Context, token string, ids []int64) ([]*api.YarnDetail, error) {
	yarns, err := s.ravelry.GetYarns(ctx, token, ids)
	return alignRecords(ids, yarns, func(yarn ravelry.Yarn) api.YarnDetail {
		return toYarnDetail(yarn, s.ravelry.WebURL())
	}), err
}

func (s *Service) loadYarnCompanies(ctx context.Context, token, text string) ([]api.YarnCompany, error) {
	companies, err := s.ravelry.SearchYarnCompanies(ctx, token, text, pageSize)
	items := make([]api.YarnCompany, len(companies))
	for index, company := range companies {
		items[index] = api.YarnCompany{
			Value: string(company.Permalink), Label: string(company.Name), YarnCount: int(company.YarnsCount),
		}
	}
	return items, err
}
