package app

import (
	"context"

	"woolwren/server/internal/httpapi"
	"woolwren/server/internal/library"
	"woolwren/server/internal/queue"
	"woolwren/server/internal/ravelry"
)

// LibraryConfig holds the settings of the library area.
type LibraryConfig struct {
	// DownloadHosts replaces the default allowlist of the hosts that serve PDFs.
	DownloadHosts []string `env:"RAVELRY_DOWNLOAD_HOSTS"`
}

func (a *App) wireLibrary(context.Context) error {
	a.handlers.LibraryHandler = &httpapi.LibraryHandler{
		Library: &library.Service{Ravelry: a.ravelry, Downloader: ravelry.NewDownloader(a.ravelry, a.config.Library.DownloadHosts)},
		Queue:   &queue.Service{Ravelry: a.ravelry, Catalog: a.catalog.Service, Idempotency: a.projects.idempotency, Now: a.now},
	}
	return nil
}
