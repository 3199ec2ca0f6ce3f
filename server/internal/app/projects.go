package app

import (
	"context"

	"woolwren/server/internal/httpapi"
)

// ProjectsConfig holds the settings of the projects area.
type ProjectsConfig struct{}

// projectsServices holds what the projects area offers to the areas wired after it.
type projectsServices struct{}

func (a *App) wireProjects(context.Context) error {
	a.handlers.ProjectsHandler = &httpapi.ProjectsHandler{}
	return nil
}
