package httpapi

import (
	"context"

	"woolwren/server/internal/auth"
	"woolwren/server/internal/favorites"
	"woolwren/server/internal/httpapi/api"
)

// FavoritesHandler serves the import of favorites and bundles.
type FavoritesHandler struct {
	Favorites *favorites.Service
}

func (h *FavoritesHandler) ListRemoteFavorites(ctx context.Context, request api.ListRemoteFavoritesRequestObject) (api.ListRemoteFavoritesResponseObject, error) {
	page, err := h.Favorites.ListFavorites(ctx, auth.GetMember(ctx), request.Params.Page)
	return api.ListRemoteFavorites200JSONResponse(page), err
}

func (h *FavoritesHandler) ListRemoteBundles(ctx context.Context, request api.ListRemoteBundlesRequestObject) (api.ListRemoteBundlesResponseObject, error) {
	page, err := h.Favorites.ListBundles(ctx, auth.GetMember(ctx), request.Params.Page)
	return api.ListRemoteBundles200JSONResponse(page), err
}

func (h *FavoritesHandler) ListRemoteBundleItems(ctx context.Context, request api.ListRemoteBundleItemsRequestObject) (api.ListRemoteBundleItemsResponseObject, error) {
	items, err := h.Favorites.ListBundleItems(ctx, auth.GetMember(ctx), request.BundleID)
	return api.ListRemoteBundleItems200JSONResponse{Items: items}, err
}
