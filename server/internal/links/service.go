// Package links resolves the parts of a Ravelry web link. The app parses the link itself, so that
// it can classify one offline.
package links

import (
	"context"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/catalog"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/projects"
	"woolwren/server/internal/ravelry"
)

// Service resolves permalinks and short links.
type Service struct {
	Ravelry  *ravelry.Client
	Catalog  *catalog.Service
	Projects *projects.Service
}

// ResolvePermalink returns the id of a record. ownerUsername applies only to a project.
func (s *Service) ResolvePermalink(ctx context.Context, member auth.Member, kind api.PermalinkKind, ownerUsername, permalink string) (int64, error) {
	switch kind {
	case api.PermalinkKindPattern:
		pattern, err := s.Catalog.GetPatternByPermalink(ctx, member.RavelryToken, permalink)
		return pattern.Summary.ID, err
	case api.PermalinkKindYarn:
		yarn, err := s.Catalog.GetYarnByPermalink(ctx, member.RavelryToken, permalink)
		return yarn.Summary.ID, err
	case api.PermalinkKindProject:
		project, err := s.Projects.ResolvePermalink(ctx, member, ownerUsername, permalink)
		return project.ID, err
	case api.PermalinkKindStash:
		return s.Ravelry.GetStashEntryID(ctx, member.RavelryToken, member.Username, permalink)
	default:
		return 0, apperror.NewInvalidField("kind", "oneof")
	}
}

// ExpandShortLink returns the URL that a short link redirects to. username can be empty.
func (s *Service) ExpandShortLink(ctx context.Context, username, code string) (string, error) {
	return s.Ravelry.GetShortLinkTarget(ctx, username, code)
}
