package app

import (
	"context"

	"woolwren/server/internal/httpapi"
	"woolwren/server/internal/links"
)

func (a *App) wireLinks(context.Context) error {
	a.handlers.LinksHandler = &httpapi.LinksHandler{Links: &links.Service{
		Ravelry:  a.ravelry,
		Catalog:  a.catalog.Service,
		Projects: a.projects.service,
	}}
	return nil
}
