// Package favorites reads a member's favorites and bundles for the app's import. It stores nothing.
package favorites

import (
	"context"
	"fmt"

	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/ravelry"
)

// Service reads the favorites of the calling member.
type Service struct {
	ravelry *ravelry.Client
}

// NewService returns a Service that reads through client.
func NewService(client *ravelry.Client) *Service {
	return &Service{ravelry: client}
}

// ListFavorites returns one page, and counts the favorites on it that cannot be imported.
func (s *Service) ListFavorites(ctx context.Context, member auth.Member, page int) (api.RemoteFavoritePage, error) {
	response, err := s.ravelry.ListBookmarks(ctx, member.RavelryToken, member.Username, page)
	if err != nil {
		return api.RemoteFavoritePage{}, fmt.Errorf("list favorites page %d: %w", page, err)
	}
	return toFavoritePage(response, page), nil
}

// ListBundles returns one page.
func (s *Service) ListBundles(ctx context.Context, member auth.Member, page int) (api.RemoteBundlePage, error) {
	response, err := s.ravelry.ListBundles(ctx, member.RavelryToken, member.Username, page)
	if err != nil {
		return api.RemoteBundlePage{}, fmt.Errorf("list bundles page %d: %w", page, err)
	}
	result := api.RemoteBundlePage{Items: []api.RemoteBundle{}, HasMore: response.Paginator.HasPageAfter(page)}
	for _, bundle := range response.Bundles {
		result.Items = append(result.Items, api.RemoteBundle{ID: int64(bundle.ID), Name: string(bundle.Name), HasNotes: bundle.Notes != ""})
	}
	return result, nil
}

// ListBundleItems returns the patterns, yarns and projects in the bundle bundleID.
func (s *Service) ListBundleItems(ctx context.Context, member auth.Member, bundleID int64) ([]api.RemoteBundleItem, error) {
	items, err := s.ravelry.ListBundledItems(ctx, member.RavelryToken, member.Username, bundleID)
	if err != nil {
		return nil, fmt.Errorf("list items of bundle %d: %w", bundleID, err)
	}
	return toBundleItems(items), nil
}
