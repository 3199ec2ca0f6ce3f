package idempotency

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"woolwren/server/internal/apperror"
)

const (
	// lockDuration is how long the key of a crashed instance stays locked.
	lockDuration     = time.Minute
	lockWaitTimeout  = 15 * time.Second
	lockPollInterval = 100 * time.Millisecond

	whereKey = ` WHERE user_id = $1 AND scope = $2 AND key = $3`
)

// Store keeps the keys in PostgreSQL.
type Store struct {
	pool *pgxpool.Pool
	now  func() time.Time
}

// NewStore returns a Store on the table idempotency_keys.
func NewStore(pool *pgxpool.Pool, now func() time.Time) *Store {
	return &Store{pool: pool, now: now}
}

// EraseMember deletes the member's keys and stored results.
func (s *Store) EraseMember(ctx context.Context, userID int64) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM idempotency_keys WHERE user_id = $1`, userID)
	return err
}

type entry struct {
	isNew       bool
	createdAt   time.Time
	contentHash []byte
	result      []byte
}

// waitForLock returns the key's entry once the caller holds its lock or it has a result.
func (s *Store) waitForLock(ctx context.Context, key Key, contentHash []byte) (entry, error) {
	timeout := time.After(lockWaitTimeout)
	for {
		locked, err := s.tryLock(ctx, key, contentHash)
		if !errors.Is(err, pgx.ErrNoRows) {
			return locked, err
		}
		select {
		case <-ctx.Done():
			return entry{}, ctx.Err()
		case <-timeout:
			return entry{}, apperror.New(apperror.RequestInProgress, "another request with this Idempotency-Key is in progress")
		case <-time.After(lockPollInterval):
		}
	}
}

// tryLock returns pgx.ErrNoRows while another request holds the lock.
func (s *Store) tryLock(ctx context.Context, key Key, contentHash []byte) (entry, error) {
	now := s.now()
	inserted, err := s.pool.Exec(ctx, `
		INSERT INTO idempotency_keys (user_id, scope, key, content_hash, created_at, locked_until)
		VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
		key.UserID, key.Scope, key.Value, contentHash, now, now.Add(lockDuration))
	if err != nil {
		return entry{}, fmt.Errorf("insert idempotency key: %w", err)
	}
	if inserted.RowsAffected() == 1 {
		return entry{isNew: true, createdAt: now, contentHash: contentHash}, nil
	}

	var existing entry
	err = s.pool.QueryRow(ctx, `UPDATE idempotency_keys SET locked_until = $5`+whereKey+`
		AND (locked_until <= $4 OR result IS NOT NULL) RETURNING created_at, content_hash, result`,
		key.UserID, key.Scope, key.Value, now, now.Add(lockDuration),
	).Scan(&existing.createdAt, &existing.contentHash, &existing.result)
	return existing, err
}

func (s *Store) saveResult(ctx context.Context, key Key, recordID int64, result []byte) error {
	return s.executeForKey(ctx, key, `UPDATE idempotency_keys SET record_id = $4, result = $5`, recordID, result)
}

func (s *Store) saveContentHash(ctx context.Context, key Key, contentHash []byte) error {
	return s.executeForKey(ctx, key, `UPDATE idempotency_keys SET content_hash = $4`, contentHash)
}

func (s *Store) unlockKey(ctx context.Context, key Key) error {
	return s.executeForKey(ctx, key, `UPDATE idempotency_keys SET locked_until = '-infinity'`)
}

func (s *Store) deleteKey(ctx context.Context, key Key) error {
	return s.executeForKey(ctx, key, `DELETE FROM idempotency_keys`)
}

// executeForKey restricts statement to one key. The placeholders of arguments start at $4.
func (s *Store) executeForKey(ctx context.Context, key Key, statement string, arguments ...any) error {
	_, err := s.pool.Exec(ctx, statement+whereKey, append([]any{key.UserID, key.Scope, key.Value}, arguments...)...)
	return err
}

func (s *Store) listRecordIDs(ctx context.Context, key Key) ([]int64, error) {
	rows, err := s.pool.Query(ctx, `
		SELECT record_id FROM idempotency_keys WHERE user_id = $1 AND scope = $2 AND record_id IS NOT NULL`,
		key.UserID, key.Scope)
	if err != nil {
		return nil, fmt.Errorf("list recorded ids: %w", err)
	}
	return pgx.CollectRows(rows, pgx.RowTo[int64])
}
