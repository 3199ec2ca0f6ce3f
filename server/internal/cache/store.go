// Package cache stores public Ravelry data in PostgreSQL. It serves stale entries while a job
// refreshes them, and coalesces concurrent misses across instances. All members share it, so a
// cached value must have no per-member field.
package cache

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"woolwren/server/internal/jobs"
	"woolwren/server/internal/redisstore"
)

// MaxAge is the time after its last successful load at which an entry expires.
const MaxAge = 7 * 24 * time.Hour

// Store holds the entries of all resources in the table catalog_cache.
type Store struct {
	Pool   *pgxpool.Pool
	Redis  *redisstore.Client
	Jobs   *jobs.Queue
	Now    func() time.Time
	Logger *slog.Logger
}

type keyHash = [sha256.Size]byte

type entry struct {
	payload []byte
	isStale bool
}

func (s *Store) read(ctx context.Context, hashes []keyHash) (map[keyHash]entry, error) {
	const selectEntries = `SELECT key_hash, payload, refresh_after <= $2 FROM catalog_cache WHERE key_hash = `
	query, argument := selectEntries+`ANY($1)`, any(toByteSlices(hashes))
	if len(hashes) == 1 {
		// PostgreSQL reuses the plan of an equality, but plans ANY again on every execution.
		query, argument = selectEntries+`$1`, hashes[0][:]
	}
	// Query's error is returned by ForEachRow.
	rows, _ := s.Pool.Query(ctx, query, argument, s.Now())
	entries := make(map[keyHash]entry, len(hashes))
	var hash []byte
	var row entry
	_, err := pgx.ForEachRow(rows, []any{&hash, &row.payload, &row.isStale}, func() error {
		entries[keyHash(hash)] = row
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("read cache entries: %w", err)
	}
	return entries, nil
}

// write upserts the entry of each hash, or deletes it if its payload is nil. It locks rows in key
// order, so that two overlapping writes cannot deadlock.
func (s *Store) write(ctx context.Context, hashes []keyHash, payloads [][]byte, freshFor time.Duration) error {
	now := s.Now()
	_, err := s.Pool.Exec(ctx, `
		WITH input AS (
			SELECT DISTINCT ON (key_hash) * FROM unnest($1::bytea[], $2::bytea[]) AS t (key_hash, payload)
		), deleted AS (
			DELETE FROM catalog_cache WHERE key_hash IN (SELECT key_hash FROM input WHERE payload IS NULL)
		)
		INSERT INTO catalog_cache (key_hash, payload, stored_at, refresh_after)
		SELECT key_hash, payload, $3, $4 FROM input WHERE payload IS NOT NULL ORDER BY key_hash
		ON CONFLICT (key_hash) DO UPDATE
		SET payload = excluded.payload, stored_at = excluded.stored_at, refresh_after = excluded.refresh_after`,
		toByteSlices(hashes), payloads, now, now.Add(freshFor))
	if err != nil {
		return fmt.Errorf("write cache entries: %w", err)
	}
	return nil
}

// leaseRefresh marks stale entries as fresh for the duration of the lease. It returns false if
// other requests, on any instance, have leased all of them.
func (s *Store) leaseRefresh(ctx context.Context, hashes []keyHash, lease time.Duration) (bool, error) {
	now := s.Now()
	result, err := s.Pool.Exec(ctx, `
		UPDATE catalog_cache SET refresh_after = $3
		WHERE key_hash IN (
			SELECT key_hash FROM catalog_cache WHERE key_hash = ANY($1) AND refresh_after <= $2
			FOR UPDATE SKIP LOCKED
		)`,
		toByteSlices(hashes), now, now.Add(lease))
	if err != nil {
		return false, fmt.Errorf("lease cache refresh: %w", err)
	}
	return result.RowsAffected() > 0, nil
}

func toByteSlices(hashes []keyHash) [][]byte {
	slices := make([][]byte, len(hashes))
	for index := range hashes {
		slices[index] = hashes[index][:]
	}
	return slices
}
