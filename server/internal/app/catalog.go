package app

import (
	"context"

	"woolwren/server/internal/httpapi"
)

// CatalogConfig holds the settings of the catalog area.
type CatalogConfig struct{}

// catalogServices holds what the catalog area offers to the areas wired after it.
type catalogServices struct{}

func (a *App) wireCatalog(context.Context) error {
	a.handlers.CatalogHandler = &httpapi.CatalogHandler{}
	return nil
}
