// Package app wires the server together. Each area has one file with its wiring and any settings of its own.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"

	"woolwren/server/internal/account"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/events"
	"woolwren/server/internal/httpapi"
	"woolwren/server/internal/jobs"
	"woolwren/server/internal/keyring"
	"woolwren/server/internal/postgres"
	"woolwren/server/internal/ratelimit"
	"woolwren/server/internal/ravelry"
	"woolwren/server/internal/redisstore"
)

const expiryInterval = 15 * time.Minute

// App is one server instance.
type App struct {
	config  Config
	logger  *slog.Logger
	now     func() time.Time
	metrics *prometheus.Registry

	pool    *pgxpool.Pool
	redis   *redisstore.Client
	keyring *keyring.Keyring
	ravelry *ravelry.Client
	limiter *ratelimit.Limiter
	jobs    *jobs.Queue
	auth    *auth.Service
	events  *events.Hub
	eraser  *account.Eraser

	// What an area offers to the areas wired after it.
	catalog  catalogServices
	projects projectsServices

	handlers httpapi.Handlers
	router   http.Handler
}

// New connects to PostgreSQL and Redis, applies the migrations and wires every area.
// The caller must call Close.
func New(ctx context.Context, config Config, logger *slog.Logger, now func() time.Time) (*App, error) {
	a := &App{config: config, logger: logger, now: now, metrics: newMetricsRegistry(), eraser: &account.Eraser{}}
	// A step may use what the earlier steps have set.
	steps := []func(context.Context) error{
		a.wireStorage, a.wireCore, a.wireAuth, a.wireEvents,
		a.wireCatalog, a.wireProjects, a.wireBoards, a.wireLibrary, a.wireLinks, a.wireFavorites,
		a.wireRouter,
	}
	for _, step := range steps {
		if err := step(ctx); err != nil {
			a.Close()
			return nil, err
		}
	}
	return a, nil
}

// Close releases the connections to PostgreSQL and Redis.
func (a *App) Close() {
	if a.redis != nil {
		if err := a.redis.Close(); err != nil {
			a.logger.Warn("closing the Redis client failed", "error", err)
		}
	}
	if a.pool != nil {
		a.pool.Close()
	}
}

// Jobs returns the instance's job queue.
func (a *App) Jobs() *jobs.Queue { return a.jobs }

// Events returns the instance's event hub.
func (a *App) Events() *events.Hub { return a.events }

// Eraser returns the eraser with which every area has registered.
func (a *App) Eraser() *account.Eraser { return a.eraser }

func (a *App) wireStorage(ctx context.Context) (err error) {
	if a.keyring, err = keyring.New(a.config.TokenKeys); err != nil {
		return fmt.Errorf("TOKEN_KEYS is invalid: %w", err)
	}
	if a.pool, err = postgres.Connect(ctx, a.config.DatabaseURL, a.config.DatabaseTimeout); err != nil {
		return fmt.Errorf("cannot connect to DATABASE_URL: %w", err)
	}
	if a.redis, err = redisstore.Connect(ctx, a.config.RedisURL, a.config.RedisNamespace, a.config.RedisTimeout); err != nil {
		return fmt.Errorf("cannot connect to REDIS_URL: %w", err)
	}
	return postgres.Migrate(a.pool)
}

func (a *App) wireCore(context.Context) error {
	a.ravelry = ravelry.NewClient(a.config.Ravelry,
		ravelry.WithCooldown(ratelimit.NewCooldown(a.redis, a.now)),
		ravelry.WithTransportWrapper(a.measureRavelryCalls),
	)
	a.limiter = ratelimit.NewLimiter(a.redis)
	a.jobs = jobs.NewQueue(a.config.Jobs, a.redis, a.keyring, a.logger)
	a.handlers.SystemHandler = &httpapi.SystemHandler{Pool: a.pool, Redis: a.redis}
	a.measurePool()
	return nil
}

func (a *App) wireAuth(context.Context) error {
	a.auth = &auth.Service{
		Pool:              a.pool,
		Redis:             a.redis,
		Ravelry:           a.ravelry,
		OAuth:             a.ravelry.NewOAuth(a.config.GetRedirectURL()),
		Keyring:           a.keyring,
		AllowedReturnURIs: a.config.AllowedReturnURIs,
		Now:               a.now,
		Logger:            a.logger,
	}
	a.handlers.AuthHandler = &httpapi.AuthHandler{Auth: a.auth, Eraser: a.eraser}
	a.eraser.Register(a.auth.EraseMember)
	a.scheduleExpiry("consent_attempts", "created_at", auth.AttemptRetention)
	return nil
}

func (a *App) wireEvents(ctx context.Context) (err error) {
	a.events, err = events.NewHub(ctx, a.config.Events, a.redis, a.auth, a.limiter, a.logger)
	a.handlers.EventsHandler = &httpapi.EventsHandler{Hub: a.events, Config: a.config.HTTP}
	return err
}

func (a *App) wireRouter(context.Context) (err error) {
	a.router, err = httpapi.NewRouter(a.config.HTTP, a.handlers, httpapi.Dependencies{
		Auth: a.auth, Limiter: a.limiter, Logger: a.logger, Metrics: a.metrics,
	})
	return err
}

// scheduleExpiry adds the job "expire:TABLE", which deletes the rows whose timestamp column is
// older than maxAge.
func (a *App) scheduleExpiry(table, column string, maxAge time.Duration) {
	a.jobs.Schedule("expire:"+table, expiryInterval, func(ctx context.Context) error {
		return postgres.DeleteOlderThan(ctx, a.pool, table, column, a.now().Add(-maxAge))
	})
}
