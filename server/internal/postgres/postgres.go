// Package postgres connects to PostgreSQL and applies the migrations.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"woolwren/server/migrations"
)

const deleteBatchSize = 5000

// Connect returns a pool that has answered a ping. timeout bounds each connection attempt and query.
func Connect(ctx context.Context, databaseURL string, timeout time.Duration) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		// The parser's message can quote the password.
		return nil, errors.New("the value is not a PostgreSQL connection URL")
	}
	config.ConnConfig.ConnectTimeout = timeout
	config.ConnConfig.Tracer = timeoutTracer{timeout}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, err
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

// Migrate applies the pending migrations. An advisory lock serializes concurrent instances.
func Migrate(pool *pgxpool.Pool) (err error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	// A migration, and the wait for another instance's, may exceed the pool's query timeout.
	config := pool.Config().ConnConfig
	config.Tracer = nil
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*config), &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("prepare migrations: %w", err)
	}
	defer func() { err = errors.Join(err, driver.Close()) }()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("prepare migrations: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// DeleteOlderThan deletes the rows of table whose timestamp column is before cutoff, in batches
// that keep each transaction short.
func DeleteOlderThan(ctx context.Context, pool *pgxpool.Pool, table, column string, cutoff time.Time) error {
	statement := fmt.Sprintf(
		"DELETE FROM %[1]s WHERE ctid = ANY (ARRAY (SELECT ctid FROM %[1]s WHERE %[2]s < $1 LIMIT $2))",
		pgx.Identifier{table}.Sanitize(), pgx.Identifier{column}.Sanitize(),
	)
	for {
		result, err := pool.Exec(ctx, statement, cutoff, deleteBatchSize)
		if err != nil {
			return fmt.Errorf("delete expired rows of %s: %w", table, err)
		}
		if result.RowsAffected() < deleteBatchSize {
			return nil
		}
	}
}
