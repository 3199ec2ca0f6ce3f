package app

import (
	"context"

	"woolwren/server/internal/cache"
	"woolwren/server/internal/catalog"
	"woolwren/server/internal/httpapi"
	"woolwren/server/internal/stash"
)

// catalogServices holds what the catalog area offers to the areas wired after it.
type catalogServices struct {
	Service *catalog.Service
}

func (a *App) wireCatalog(context.Context) error {
	store := &cache.Store{Pool: a.pool, Redis: a.redis, Jobs: a.jobs, Now: a.now, Logger: a.logger}
	a.scheduleExpiry("catalog_cache", "stored_at", cache.MaxAge)
	a.catalog.Service = catalog.NewService(a.ravelry, store)
	a.handlers.CatalogHandler = &httpapi.CatalogHandler{Catalog: a.catalog.Service, Stash: stash.NewService(a.ravelry)}
	return nil
}
