package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// timeoutTracer gives each query and each wait for a connection a deadline. Unlike
// statement_timeout, it also applies when PostgreSQL or the network stops responding.
type timeoutTracer struct{ timeout time.Duration }

type cancelContextKey struct{}

func (t timeoutTracer) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	return t.startTimeout(ctx)
}

func (timeoutTracer) TraceQueryEnd(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryEndData) {
	stopTimeout(ctx)
}

func (t timeoutTracer) TraceAcquireStart(ctx context.Context, _ *pgxpool.Pool, _ pgxpool.TraceAcquireStartData) context.Context {
	return t.startTimeout(ctx)
}

func (timeoutTracer) TraceAcquireEnd(ctx context.Context, _ *pgxpool.Pool, _ pgxpool.TraceAcquireEndData) {
	stopTimeout(ctx)
}

func (t timeoutTracer) startTimeout(ctx context.Context) context.Context {
	ctx, cancel := context.WithTimeout(ctx, t.timeout)
	return context.WithValue(ctx, cancelContextKey{}, cancel)
}

func stopTimeout(ctx context.Context) {
	ctx.Value(cancelContextKey{}).(context.CancelFunc)()
}
