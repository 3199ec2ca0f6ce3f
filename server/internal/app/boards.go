package app

import (
	"context"

	"woolwren/server/internal/httpapi"
)

// BoardsConfig holds the settings of the boards area.
type BoardsConfig struct{}

// boardsServices holds what the boards area offers to the areas wired after it.
type boardsServices struct{}

func (a *App) wireBoards(context.Context) error {
	a.handlers.BoardsHandler = &httpapi.BoardsHandler{}
	return nil
}
