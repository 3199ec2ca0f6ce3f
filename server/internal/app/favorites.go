package app

import (
	"context"

	"woolwren/server/internal/favorites"
	"woolwren/server/internal/httpapi"
)

func (a *App) wireFavorites(context.Context) error {
	a.handlers.FavoritesHandler = &httpapi.FavoritesHandler{Favorites: favorites.NewService(a.ravelry)}
	return nil
}
