package httpapi

import (
	"cmp"
	"context"

	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/photos"
	"woolwren/server/internal/projects"
	"woolwren/server/internal/ratelimit"
)

// ProjectsHandler serves the operations of the projects area.
type ProjectsHandler struct {
	Projects *projects.Service
	Photos   *photos.Service
	Limiter  *ratelimit.Limiter
}

// ListProjects implements api.StrictServerInterface.
func (h *ProjectsHandler) ListProjects(ctx context.Context, _ api.ListProjectsRequestObject) (api.ListProjectsResponseObject, error) {
	member := auth.GetMember(ctx)
	list, err := h.Projects.ListProjects(ctx, member)
	if err != nil {
		return nil, err
	}
	summaries := make([]api.ProjectSummary, len(list))
	for index, project := range list {
		summaries[index] = toAPIProjectSummary(project)
	}
	return api.ListProjects200JSONResponse{Projects: summaries}, h.Photos.PruneDeletedProjects(ctx, member.UserID, list)
}

// GetProject implements api.StrictServerInterface.
func (h *ProjectsHandler) GetProject(ctx context.Context, request api.GetProjectRequestObject) (api.GetProjectResponseObject, error) {
	member := auth.GetMember(ctx)
	ownerUsername := cmp.Or(nullable.GetValue(request.Params.Owner), member.Username)
	project, projectPhotos, err := h.Photos.GetProjectWithPhotos(ctx, member, func() (projects.Project, error) {
		return h.Projects.GetProject(ctx, member, ownerUsername, request.ProjectID)
	})
	if err != nil {
		return nil, err
	}
	response := api.GetProject200JSONResponse(h.toAPIProject(member, project, projectPhotos))
	return response, h.Photos.PruneDeletedPhotos(ctx, member.UserID, project)
}

// CreateProject implements api.StrictServerInterface.
func (h *ProjectsHandler) CreateProject(ctx context.Context, request api.CreateProjectRequestObject) (api.CreateProjectResponseObject, error) {
	member, body := auth.GetMember(ctx), request.Body
	values := toProjectChanges(api.ProjectChanges{
		Name: &body.Name, Craft: &body.Craft, Status: &body.Status, PatternID: body.PatternID,
		Progress: body.Progress, StartedAt: body.StartedAt, CompletedAt: body.CompletedAt, Notes: body.Notes,
	})
	project, projectPhotos, err := h.Photos.GetProjectWithPhotos(ctx, member, func() (projects.Project, error) {
		return h.Projects.CreateProject(ctx, member, values, request.Params.IdempotencyKey, nullable.GetValue(request.Params.Resend))
	})
	if err != nil {
		return nil, err
	}
	return api.CreateProject201JSONResponse(h.toAPIProject(member, project, projectPhotos)), nil
}

// UpdateProject implements api.StrictServerInterface.
func (h *ProjectsHandler) UpdateProject(ctx context.Context, request api.UpdateProjectRequestObject) (api.UpdateProjectResponseObject, error) {
	member := auth.GetMember(ctx)
	update := projects.Update{
		Changes:      toProjectChanges(request.Body.Changes),
		BaseRevision: request.Body.BaseRevision,
		Overwrite:    nullable.GetValue(request.Body.Overwrite),
	}
	project, projectPhotos, err := h.Photos.GetProjectWithPhotos(ctx, member, func() (projects.Project, error) {
		return h.Projects.UpdateProject(ctx, member, request.ProjectID, update)
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateProject200JSONResponse(h.toAPIProject(member, project, projectPhotos)), nil
}

// ListPatternProjects implements api.StrictServerInterface.
func (h *ProjectsHandler) ListPatternProjects(ctx context.Context, request api.ListPatternProjectsRequestObject) (api.ListPatternProjectsResponseObject, error) {
	page, err := h.Projects.ListGallery(ctx, auth.GetMember(ctx), request.PatternID, max(nullable.GetValue(request.Params.Page), 1))
	if err != nil {
		return nil, err
	}
	rows := make([]api.GalleryProject, len(page.Projects))
	for index, project := range page.Projects {
		rows[index] = api.GalleryProject{
			ID: project.ID, Name: project.Name, OwnerUsername: project.OwnerUsername,
			ThumbURL: project.GetCover().GetThumbURL(), PhotoURL: project.GetCover().GetURL(),
		}
	}
	return api.ListPatternProjects200JSONResponse{Projects: rows, TotalCount: page.TotalCount, NextPage: nullable.NonZero(page.NextPage)}, nil
}

func toProjectChanges(changes api.ProjectChanges) projects.Changes {
	return projects.Changes{
		Name:        changes.Name,
		Craft:       (*projects.Craft)(changes.Craft),
		Status:      (*projects.Status)(changes.Status),
		Progress:    changes.Progress,
		PatternID:   changes.PatternID,
		StartedAt:   changes.StartedAt,
		CompletedAt: changes.CompletedAt,
		Notes:       changes.Notes,
	}
}

func toAPIProjectSummary(project projects.Project) api.ProjectSummary {
	return api.ProjectSummary{
		ID:          project.ID,
		Name:        project.Name,
		Status:      api.ProjectStatus(project.Status),
		Progress:    project.Progress,
		StartedAt:   nullable.NonZero(project.StartedAt),
		CompletedAt: nullable.NonZero(project.CompletedAt),
		PatternID:   nullable.NonZero(project.PatternID),
		PatternName: nullable.NonZero(project.PatternName),
		ThumbURL:    nullable.NonZero(project.GetCover().GetThumbURL()),
		UpdatedAt:   project.UpdatedAt.UTC(),
	}
}

func (h *ProjectsHandler) toAPIProject(viewer auth.Member, project projects.Project, projectPhotos []photos.Photo) api.Project {
	summary := toAPIProjectSummary(project)
	return api.Project{
		ID: summary.ID, Name: summary.Name, Status: summary.Status, Progress: summary.Progress,
		StartedAt: summary.StartedAt, CompletedAt: summary.CompletedAt, UpdatedAt: summary.UpdatedAt,
		PatternID: summary.PatternID, PatternName: summary.PatternName, ThumbURL: summary.ThumbURL,

		OwnerUsername:  project.OwnerUsername,
		OwnerAvatarURL: nullable.NonZero(project.OwnerAvatarURL),
		IsOwn:          project.OwnerID == viewer.UserID,
		Craft:          api.Craft(project.Craft),
		CraftName:      nullable.NonZero(project.CraftName),
		Notes:          project.Notes,
		Photos:         toAPIProjectPhotos(projectPhotos),
		Revision:       project.GetRevision(),
		WebURL:         h.Projects.GetWebURL(project),
	}
}
