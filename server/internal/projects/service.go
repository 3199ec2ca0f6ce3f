package projects

import (
	"context"
	"net/url"
	"slices"
	"strings"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/events"
	"woolwren/server/internal/idempotency"
	"woolwren/server/internal/ravelry"
)

const (
	// EventResource is the resource kind of the live updates about a project and its photos.
	EventResource = "project"

	galleryPageSize = 30
)

// Publisher sends a live update to a member's devices.
type Publisher interface {
	PublishToMember(ctx context.Context, userID int64, resource events.Resource)
}

// Service implements the project operations. It caches nothing.
type Service struct {
	Ravelry     *ravelry.Client
	Idempotency *idempotency.Store
	Events      Publisher
}

// GalleryPage is one page of the projects made from a pattern.
type GalleryPage struct {
	Projects   []Project
	TotalCount int
	// NextPage is 0 on the last page.
	NextPage int
}

// Update is an edit of a project.
type Update struct {
	Changes Changes
	// BaseRevision is the revision that the member saw.
	BaseRevision string
	// Overwrite applies Changes whatever the current revision is.
	Overwrite bool
}

// ListProjects returns all of the member's projects, newest first.
func (s *Service) ListProjects(ctx context.Context, member auth.Member) ([]Project, error) {
	rows, err := s.Ravelry.ListProjects(ctx, member.RavelryToken, member.Username)
	return normalizeProjects(rows), err
}

// ListGallery returns one page of the projects with a photo that members made from a pattern.
func (s *Service) ListGallery(ctx context.Context, member auth.Member, patternID int64, page int) (GalleryPage, error) {
	source, err := s.Ravelry.ListPatternProjects(ctx, member.RavelryToken, patternID, page, galleryPageSize)
	if err != nil {
		return GalleryPage{}, err
	}
	gallery := GalleryPage{
		Projects:   slices.DeleteFunc(normalizeProjects(source.Projects), func(p Project) bool { return len(p.Photos) == 0 }),
		TotalCount: int(source.Paginator.Results),
	}
	if source.Paginator.HasPageAfter(page) {
		gallery.NextPage = page + 1
	}
	return gallery, nil
}

// GetProject returns any member's project.
func (s *Service) GetProject(ctx context.Context, member auth.Member, ownerUsername string, projectID int64) (Project, error) {
	source, err := s.Ravelry.GetProject(ctx, member.RavelryToken, ownerUsername, projectID)
	return normalizeProject(source), err
}

// ResolvePermalink returns the project of the web link /projects/{ownerUsername}/{permalink}.
func (s *Service) ResolvePermalink(ctx context.Context, member auth.Member, ownerUsername, permalink string) (Project, error) {
	source, err := s.Ravelry.GetProjectByPermalink(ctx, member.RavelryToken, ownerUsername, permalink)
	if err != nil {
		return Project{}, err
	}
	// Ravelry reads an all-digit permalink as an id, and then ignores the username.
	if source.ID == 0 || !strings.EqualFold(string(source.User.Username), ownerUsername) {
		return Project{}, apperror.New(apperror.NotFound, "the member has no project with this permalink")
	}
	return normalizeProject(source), nil
}

// GetOwnProject is GetProject for a write. It fails with apperror.Forbidden for another member's project.
func (s *Service) GetOwnProject(ctx context.Context, member auth.Member, projectID int64) (Project, error) {
	project, err := s.GetProject(ctx, member, member.Username, projectID)
	if err == nil && project.OwnerID != member.UserID {
		return Project{}, apperror.New(apperror.Forbidden, "the project belongs to another member")
	}
	return project, err
}

// GetWebURL returns the project's page on Ravelry.
func (s *Service) GetWebURL(project Project) string {
	return s.Ravelry.WebURL() + "/projects/" + url.PathEscape(project.OwnerUsername) + "/" + url.PathEscape(project.Permalink)
}

// CreateProject creates at most one project per idempotencyKey. See idempotency.Write for resend.
func (s *Service) CreateProject(ctx context.Context, member auth.Member, values Changes, idempotencyKey string, resend bool) (Project, error) {
	blank := Fields{Craft: CraftOther}
	fields := values.applyTo(blank)
	if err := values.validate(fields); err != nil {
		return Project{}, err
	}

	var created Project
	key := idempotency.Key{UserID: member.UserID, Scope: "project", Value: idempotencyKey}
	projectID, err := idempotency.Execute(ctx, s.Idempotency, key, idempotency.Write[int64]{
		Content: fields.Name,
		Resend:  resend,
		Create: func(ctx context.Context) (idempotency.Record[int64], error) {
			source, err := s.Ravelry.CreateProject(ctx, member.RavelryToken, member.Username, diffFields(blank, fields))
			created = normalizeOwnProject(source, member)
			return toRecord(source), err
		},
		ListRecent: func(ctx context.Context) ([]idempotency.Record[int64], error) {
			sources, err := s.Ravelry.ListRecentProjects(ctx, member.RavelryToken, member.Username)
			var records []idempotency.Record[int64]
			for _, source := range sources {
				records = append(records, toRecord(source))
			}
			return records, err
		},
	})
	if err != nil {
		return Project{}, err
	}
	s.PublishChange(ctx, member.UserID, projectID)
	if created.ID == projectID {
		return created, nil
	}
	return s.GetOwnProject(ctx, member, projectID)
}

// UpdateProject writes the fields that differ. Ravelry has no conditional write, so an edit made
// between this method's read and its write is not detected.
func (s *Service) UpdateProject(ctx context.Context, member auth.Member, projectID int64, update Update) (Project, error) {
	current, err := s.GetOwnProject(ctx, member, projectID)
	if err != nil {
		return Project{}, err
	}
	fields := update.Changes.applyTo(current.Fields)
	if fields == current.Fields {
		// This is also the repeat of an update whose response was lost.
		s.PublishChange(ctx, member.UserID, projectID)
		return current, nil
	}
	if !update.Overwrite && update.BaseRevision != current.GetRevision() {
		return Project{}, apperror.New(apperror.Conflict, "the project was edited after baseRevision")
	}
	if err := update.Changes.validate(fields); err != nil {
		return Project{}, err
	}
	source, err := s.Ravelry.UpdateProject(ctx, member.RavelryToken, member.Username, projectID, diffFields(current.Fields, fields))
	if err != nil {
		return Project{}, err
	}
	s.PublishChange(ctx, member.UserID, projectID)
	return normalizeOwnProject(source, member), nil
}

// PublishChange tells the owner's devices to refetch the project.
func (s *Service) PublishChange(ctx context.Context, ownerID, projectID int64) {
	s.Events.PublishToMember(ctx, ownerID, events.Resource{Kind: EventResource, ID: projectID})
}

// normalizeOwnProject supplies the owner, which the response to a write can omit.
func normalizeOwnProject(source ravelry.Project, owner auth.Member) Project {
	project := normalizeProject(source)
	project.OwnerID, project.OwnerUsername = owner.UserID, owner.Username
	return project
}

func toRecord(source ravelry.Project) idempotency.Record[int64] {
	projectID := int64(source.ID)
	return idempotency.Record[int64]{ID: projectID, CreatedAt: source.CreatedAt.Time, Content: string(source.Name), Result: projectID}
}
