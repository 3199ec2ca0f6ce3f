package httpapi

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/redisstore"
)

const readinessTimeout = 3 * time.Second

// SystemHandler serves the probes.
type SystemHandler struct {
	Pool  *pgxpool.Pool
	Redis *redisstore.Client
}

// GetHealth reports that the process is running.
func (h *SystemHandler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

// GetReadiness checks PostgreSQL and Redis. Ravelry is left out, because cached data is served without it.
func (h *SystemHandler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.Pool.Ping(ctx); err != nil {
		return nil, apperror.Wrap(apperror.Unavailable, "PostgreSQL is unreachable", err)
	}
	if err := h.Redis.Ping(ctx).Err(); err != nil {
		return nil, apperror.Wrap(apperror.Unavailable, "Redis is unreachable", err)
	}
	return api.GetReadiness204Response{}, nil
}
