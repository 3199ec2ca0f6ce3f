package app

import (
	"context"

	"woolwren/server/internal/favorites"
	"woolwren/server/internal/httpapi"
)

// FavoritesConfig holds the settings of the favorites area.
type FavoritesConfig struct{}

func (a *App) wireFavorites(context.Context) error {
	a.handlers.FavoritesHandler = &httpapi.FavoritesHandler{Favorites: favorites.NewService(a.ravelry)}
	return nil
}
