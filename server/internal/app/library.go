package app

import (
	"context"

	"woolwren/server/internal/httpapi"
	"woolwren/server/internal/library"
	"woolwren/server/internal/queue"
	"woolwren/server/internal/ravelry"
)

func (a *App) wireLibrary(context.Context) error {
	a.handlers.LibraryHandler = &httpapi.LibraryHandler{
		Library: &library.Service{Ravelry: a.ravelry, Downloader: ravelry.NewDownloader(a.ravelry)},
		Queue:   &queue.Service{Ravelry: a.ravelry, Catalog: a.catalog.Service, Idempotency: a.projects.idempotency, Now: a.now},
	}
	return nil
}
