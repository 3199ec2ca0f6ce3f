package app

import (
	"context"

	"woolwren/server/internal/httpapi"
)

// LinksConfig holds the settings of the links area.
type LinksConfig struct{}

func (a *App) wireLinks(context.Context) error {
	a.handlers.LinksHandler = &httpapi.LinksHandler{}
	return nil
}
