package app

import (
	"context"

	"woolwren/server/internal/httpapi"
)

// FavoritesConfig holds the settings of the favorites area.
type FavoritesConfig struct{}

// favoritesServices holds what the favorites area offers to the areas wired after it.
type favoritesServices struct{}

func (a *App) wireFavorites(context.Context) error {
	a.handlers.FavoritesHandler = &httpapi.FavoritesHandler{}
	return nil
}
