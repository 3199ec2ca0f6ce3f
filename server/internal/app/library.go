package app

import (
	"context"

	"woolwren/server/internal/httpapi"
)

// LibraryConfig holds the settings of the library area.
type LibraryConfig struct{}

// libraryServices holds what the library area offers to the areas wired after it.
type libraryServices struct{}

func (a *App) wireLibrary(context.Context) error {
	a.handlers.LibraryHandler = &httpapi.LibraryHandler{}
	return nil
}
