// Package httpapi serves the OpenAPI contract. Handlers convert between the generated types and
// the services; this package's middleware does everything that all operations share.
package httpapi

import (
	"log/slog"
	"net/http"
	"slices"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"
	"github.com/gorilla/websocket"
	"github.com/klauspost/compress/gzhttp"
	"github.com/prometheus/client_golang/prometheus"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/ratelimit"
)

const corsMaxAgeSeconds = 7200

// Config holds the settings that apply to every request.
type Config struct {
	AllowedOrigins []string `env:"ALLOWED_ORIGINS"`
	// TrustedProxyCount is the number of reverse proxies that append to X-Forwarded-For.
	TrustedProxyCount        int `env:"TRUSTED_PROXY_COUNT" envDefault:"0" validate:"gte=0"`
	MemberRequestsPerMinute  int `env:"MEMBER_REQUESTS_PER_MINUTE" envDefault:"1200" validate:"gt=0"`
	AddressRequestsPerMinute int `env:"ADDRESS_REQUESTS_PER_MINUTE" envDefault:"600" validate:"gt=0"`
}

// IsOriginAllowed reports whether a browser page on origin may call the API.
func (c Config) IsOriginAllowed(origin string) bool { return slices.Contains(c.AllowedOrigins, origin) }

// Handlers implements the whole contract by embedding one handler per area.
type Handlers struct {
	*SystemHandler
	*AuthHandler
	*EventsHandler
	*CatalogHandler
	*ProjectsHandler
	*BoardsHandler
	*LibraryHandler
	*LinksHandler
	*FavoritesHandler
}

// Dependencies are the services that the middleware uses.
type Dependencies struct {
	Auth    *auth.Service
	Limiter *ratelimit.Limiter
	Logger  *slog.Logger
	Metrics prometheus.Registerer
}

// NewRouter returns the public HTTP handler.
func NewRouter(config Config, handlers Handlers, dependencies Dependencies) (http.Handler, error) {
	policies, err := loadPolicies()
	if err != nil {
		return nil, err
	}
	compress, err := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{"application/json"}))
	if err != nil {
		return nil, err
	}

	router := chi.NewRouter()
	router.Use(
		newObserver(dependencies.Logger, dependencies.Metrics),
		newClientIPResolver(config.TrustedProxyCount),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
		newCORS(config),
		middleware.Maybe(
			func(next http.Handler) http.Handler { return compress(addETag(next)) },
			func(r *http.Request) bool { return !websocket.IsWebSocketUpgrade(r) },
		),
		recoverPanic,
	)
	router.NotFound(writeUnknownOperation)
	router.MethodNotAllowed(writeUnknownOperation)

	enforcer := policyEnforcer{config: config, policies: policies, auth: dependencies.Auth, limiter: dependencies.Limiter}
	strictHandler := api.NewStrictHandlerWithOptions(handlers,
		[]api.StrictMiddlewareFunc{validateRequest},
		api.StrictHTTPServerOptions{RequestErrorHandlerFunc: writeRequestError, ResponseErrorHandlerFunc: writeError},
	)
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{
		// An inline middleware runs after routing, when the operation is known.
		BaseRouter:       router.With(enforcer.enforce),
		ErrorHandlerFunc: writeRequestError,
	})
	return router, nil
}

func newClientIPResolver(trustedProxyCount int) func(http.Handler) http.Handler {
	if trustedProxyCount == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFFTrustedProxies(trustedProxyCount)
}

func newCORS(config Config) func(http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		// With AllowedOrigins instead, an empty list would allow every origin.
		AllowOriginFunc: func(_ *http.Request, origin string) bool { return config.IsOriginAllowed(origin) },
		AllowedMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders:  []string{"*"},
		ExposedHeaders:  []string{"ETag", "Retry-After", "Content-Disposition"},
		MaxAge:          corsMaxAgeSeconds,
	})
}

func writeUnknownOperation(w http.ResponseWriter, r *http.Request) {
	writeError(w, r, apperror.New(apperror.NotFound, "no operation has this method and path"))
}
