package ravelry

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"slices"
	"strconv"
)

// Project status ids.
const (
	ProjectStatusInProgress  = 1
	ProjectStatusFinished    = 2
	ProjectStatusHibernating = 3
	ProjectStatusFrogged     = 4
)

// Craft ids of a project.
const (
	ProjectCraftCrochet  = 1
	ProjectCraftKnitting = 2
)

// ClearedProjectValue is the JSON value of a field that an update empties.
// Unverified: null clears a project's date, pattern link or craft, and "" clears its notes.
var ClearedProjectValue any

// MaxProjectNotesLength counts Unicode code points.
// Unverified: Ravelry stores notes of this length.
const MaxProjectNotesLength = 10_000

// Project is a member's project. List rows have FirstPhoto; only a single project has Notes and
// Photos; User is absent from a member's own list.
type Project struct {
	ID              Int       `json:"id"`
	Name            Text      `json:"name"`
	Permalink       Text      `json:"permalink"`
	UserID          Int       `json:"user_id"`
	User            User      `json:"user"`
	CraftID         Int       `json:"craft_id"`
	CraftName       Text      `json:"craft_name"`
	StatusID        Int       `json:"project_status_id"`
	Progress        Int       `json:"progress"`
	Started         Date      `json:"started"`
	StartedDaySet   *bool     `json:"started_day_set"`
	Completed       Date      `json:"completed"`
	CompletedDaySet *bool     `json:"completed_day_set"`
	PatternID       Int       `json:"pattern_id"`
	PatternName     Text      `json:"pattern_name"`
	Notes           string    `json:"notes"`
	FirstPhoto      *Photo    `json:"first_photo"`
	Photos          []Photo   `json:"photos"`
	CreatedAt       Timestamp `json:"created_at"`
	UpdatedAt       Timestamp `json:"updated_at"`
}

// ProjectFields holds the values to write, by Ravelry's field names. Absent fields stay unchanged.
type ProjectFields map[string]any

// ProjectPage is one page of a project list.
type ProjectPage struct {
	Projects  []Project `json:"projects"`
	Paginator Paginator `json:"paginator"`
}

type projectResponse struct {
	Project Project `json:"project"`
}

func buildProjectPath(username, name string) string {
	return "/projects/" + url.PathEscape(username) + "/" + name + ".json"
}

// ListProjects returns all of a member's projects, newest first.
func (c *Client) ListProjects(ctx context.Context, token, username string) ([]Project, error) {
	projects, err := listAllPages(ctx, func(ctx context.Context, page int) ([]Project, Paginator, error) {
		return c.getProjectPage(ctx, token, username, page)
	})
	// A project created between two requests repeats a row across their page boundary.
	return slices.CompactFunc(projects, func(a, b Project) bool { return a.ID == b.ID }), err
}

// ListRecentProjects returns the first page of ListProjects.
func (c *Client) ListRecentProjects(ctx context.Context, token, username string) ([]Project, error) {
	projects, _, err := c.getProjectPage(ctx, token, username, 1)
	return projects, err
}

func (c *Client) getProjectPage(ctx context.Context, token, username string, page int) ([]Project, Paginator, error) {
	var response ProjectPage
	query := buildPageQuery(page, memberListPageSize, map[string]string{"sort": "created_"})
	err := c.Get(ctx, token, buildProjectPath(username, "list"), query, &response)
	return response.Projects, response.Paginator, err
}

// ListPatternProjects returns one page of the projects with a photo that were made from a pattern.
func (c *Client) ListPatternProjects(ctx context.Context, token string, patternID int64, page, pageSize int) (ProjectPage, error) {
	path := "/patterns/" + strconv.FormatInt(patternID, 10) + "/projects.json"
	var response ProjectPage
	err := c.Get(ctx, token, path, buildPageQuery(page, pageSize, nil), &response)
	return response, err
}

// GetProject returns a project by id. Ravelry ignores username, so it does not prove ownership.
func (c *Client) GetProject(ctx context.Context, token, username string, projectID int64) (Project, error) {
	return c.GetProjectByPermalink(ctx, token, username, strconv.FormatInt(projectID, 10))
}

// GetProjectByPermalink returns the project of a web link.
func (c *Client) GetProjectByPermalink(ctx context.Context, token, username, permalink string) (Project, error) {
	var response projectResponse
	err := c.Get(ctx, token, buildProjectPath(username, url.PathEscape(permalink)), nil, &response)
	return response.Project, err
}

// CreateProject creates a project for the token's member.
func (c *Client) CreateProject(ctx context.Context, token, username string, fields ProjectFields) (Project, error) {
	return c.writeProject(ctx, token, buildProjectPath(username, "create"), fields)
}

// UpdateProject writes fields to a project of the token's member.
func (c *Client) UpdateProject(ctx context.Context, token, username string, projectID int64, fields ProjectFields) (Project, error) {
	return c.writeProject(ctx, token, buildProjectPath(username, strconv.FormatInt(projectID, 10)), fields)
}

// writeProject returns ErrOutcomeUnknown for a successful status without a project, because the
// app discards its draft after a confirmed write.
func (c *Client) writeProject(ctx context.Context, token, path string, fields ProjectFields) (Project, error) {
	var response projectResponse
	if err := c.Post(ctx, token, path, fields, &response); err != nil {
		return Project{}, err
	}
	if response.Project.ID == 0 {
		request := Request{Method: http.MethodPost, Path: path}
		return Project{}, request.newTransportError(errors.New("the response has no project id"))
	}
	return response.Project, nil
}
