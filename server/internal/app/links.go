package app

import (
	"context"

	"woolwren/server/internal/httpapi"
	"woolwren/server/internal/links"
)

// LinksConfig holds the settings of the links area.
type LinksConfig struct {
	ShortLinkURL string `env:"RAVELRY_SHORT_LINK_URL" envDefault:"https://ravel.me" validate:"http_url"`
}

func (a *App) wireLinks(context.Context) error {
	a.handlers.LinksHandler = &httpapi.LinksHandler{Links: &links.Service{
		Ravelry:      a.ravelry,
		Catalog:      a.catalog.Service,
		Projects:     a.projects.service,
		ShortLinkURL: a.config.Links.ShortLinkURL,
	}}
	return nil
}
