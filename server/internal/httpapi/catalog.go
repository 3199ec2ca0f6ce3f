package httpapi

import (
	"context"
	"encoding/json"
	"net/http"

	"woolwren/server/internal/auth"
	"woolwren/server/internal/catalog"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/stash"
)

// CatalogHandler serves patterns, yarns and the stash.
type CatalogHandler struct {
	Catalog *catalog.Service
	Stash   *stash.Service
}

// encodedPatternPage is an api.PatternPage that is already encoded.
type encodedPatternPage json.RawMessage

func (page encodedPatternPage) VisitSearchPatternsResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	_, err := w.Write(page)
	return err
}

func (h *CatalogHandler) GetYarnFilters(context.Context, api.GetYarnFiltersRequestObject) (api.GetYarnFiltersResponseObject, error) {
	return api.GetYarnFilters200JSONResponse{Groups: catalog.GetYarnFilters()}, nil
}

func (h *CatalogHandler) SearchPatterns(ctx context.Context, request api.SearchPatternsRequestObject) (api.SearchPatternsResponseObject, error) {
	page, err := h.Catalog.SearchPatterns(ctx, auth.GetMember(ctx).RavelryToken, request.Params)
	return encodedPatternPage(page), err
}

func (h *CatalogHandler) GetPatternFilters(ctx context.Context, _ api.GetPatternFiltersRequestObject) (api.GetPatternFiltersResponseObject, error) {
	groups, err := h.Catalog.GetPatternFilters(ctx, auth.GetMember(ctx).RavelryToken)
	return api.GetPatternFilters200JSONResponse{Groups: groups}, err
}

func (h *CatalogHandler) GetPattern(ctx context.Context, request api.GetPatternRequestObject) (api.GetPatternResponseObject, error) {
	pattern, err := h.Catalog.GetPattern(ctx, auth.GetMember(ctx).RavelryToken, request.PatternID)
	return api.GetPattern200JSONResponse(pattern), err
}

func (h *CatalogHandler) ListSuggestedYarns(ctx context.Context, request api.ListSuggestedYarnsRequestObject) (api.ListSuggestedYarnsResponseObject, error) {
	yarns, err := h.Catalog.ListSuggestedYarns(ctx, auth.GetMember(ctx).RavelryToken, request.PatternID)
	return api.ListSuggestedYarns200JSONResponse{Items: yarns}, err
}

func (h *CatalogHandler) GetLargePhoto(ctx context.Context, request api.GetLargePhotoRequestObject) (api.GetLargePhotoResponseObject, error) {
	url, err := h.Catalog.GetLargePhotoURL(ctx, auth.GetMember(ctx).RavelryToken, request.PhotoID)
	return api.GetLargePhoto200JSONResponse{URL: url}, err
}

func (h *CatalogHandler) SearchYarns(ctx context.Context, request api.SearchYarnsRequestObject) (api.SearchYarnsResponseObject, error) {
	page, err := h.Catalog.SearchYarns(ctx, auth.GetMember(ctx).RavelryToken, request.Params)
	return api.SearchYarns200JSONResponse(page), err
}

func (h *CatalogHandler) SearchYarnCompanies(ctx context.Context, request api.SearchYarnCompaniesRequestObject) (api.SearchYarnCompaniesResponseObject, error) {
	companies, err := h.Catalog.SearchYarnCompanies(ctx, auth.GetMember(ctx).RavelryToken, request.Params)
	return api.SearchYarnCompanies200JSONResponse{Items: companies}, err
}

func (h *CatalogHandler) GetYarn(ctx context.Context, request api.GetYarnRequestObject) (api.GetYarnResponseObject, error) {
	yarn, err := h.Catalog.GetYarn(ctx, auth.GetMember(ctx).RavelryToken, request.YarnID)
	return api.GetYarn200JSONResponse(yarn), err
}

func (h *CatalogHandler) ListStash(ctx context.Context, _ api.ListStashRequestObject) (api.ListStashResponseObject, error) {
	entries, err := h.Stash.ListEntries(ctx, auth.GetMember(ctx))
	return api.ListStash200JSONResponse{Items: entries}, err
}

func (h *CatalogHandler) ListStashDetails(ctx context.Context, request api.ListStashDetailsRequestObject) (api.ListStashDetailsResponseObject, error) {
	details, err := h.Stash.ListDetails(ctx, auth.GetMember(ctx), request.Params.ID)
	return api.ListStashDetails200JSONResponse{Items: details}, err
}

func (h *CatalogHandler) GetStashEntry(ctx context.Context, request api.GetStashEntryRequestObject) (api.GetStashEntryResponseObject, error) {
	detail, err := h.Stash.GetDetail(ctx, auth.GetMember(ctx), request.StashEntryID)
	return api.GetStashEntry200JSONResponse(detail), err
}
