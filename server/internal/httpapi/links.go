package httpapi

import (
	"context"

	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/links"
	"woolwren/server/internal/nullable"
)

// LinksHandler serves the operations of the links area.
type LinksHandler struct {
	Links *links.Service
}

// ResolvePermalink implements api.StrictServerInterface.
func (h *LinksHandler) ResolvePermalink(ctx context.Context, request api.ResolvePermalinkRequestObject) (api.ResolvePermalinkResponseObject, error) {
	params := request.Params
	id, err := h.Links.ResolvePermalink(ctx, auth.GetMember(ctx), params.Kind, nullable.GetValue(params.Username), params.Permalink)
	if err != nil {
		return nil, err
	}
	return api.ResolvePermalink200JSONResponse{ID: id}, nil
}

// ExpandShortLink implements api.StrictServerInterface.
func (h *LinksHandler) ExpandShortLink(ctx context.Context, request api.ExpandShortLinkRequestObject) (api.ExpandShortLinkResponseObject, error) {
	target, err := h.Links.ExpandShortLink(ctx, nullable.GetValue(request.Params.Username), request.Params.Code)
	if err != nil {
		return nil, err
	}
	return api.ExpandShortLink200JSONResponse{URL: target}, nil
}
