// Package idempotency creates each Ravelry record at most once per Idempotency-Key, although
// Ravelry has no such keys itself.
package idempotency

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/ravelry"
)

const (
	// Retention is how long a key is remembered.
	Retention = 30 * 24 * time.Hour

	// writeTimeout bounds the upstream calls of one request, and is shorter than lockDuration.
	writeTimeout = 40 * time.Second
	// maxClockSkew allows for Ravelry's clock and its one-second timestamps.
	maxClockSkew = 5 * time.Second
)

// Key identifies one intended write of one member.
type Key struct {
	UserID int64
	// Scope names the operation and its target, such as "project" or "reply:12".
	Scope string
	// Value is the Idempotency-Key header.
	Value string
}

// Record is a record on Ravelry.
type Record[T any] struct {
	ID        int64
	CreatedAt time.Time
	// Content is compared with Write.Content, ignoring differences in whitespace.
	Content string
	// Result is stored as JSON and returned for every repeat of the key.
	Result T
}

// Write describes how to create a record and how to recognize it afterwards.
type Write[T any] struct {
	// Content distinguishes the record from the member's others, such as a reply's text.
	Content string
	// Resend permits another Create after an unknown outcome. Only the member's Retry sets it.
	Resend bool
	// Create calls Ravelry once. Any error except ravelry.ErrOutcomeUnknown frees the key, so
	// Create must not fail in a later step.
	Create func(ctx context.Context) (Record[T], error)
	// ListRecent returns the member's newest records in the scope.
	ListRecent func(ctx context.Context) ([]Record[T], error)
}

// Execute returns the result of the first write with key, and performs the write if there was
// none. Concurrent calls with one key wait for each other. If an earlier outcome is unknown and
// Ravelry has no matching record, it fails with apperror.OutcomeUnknown unless write.Resend is set.
func Execute[T any](ctx context.Context, store *Store, key Key, write Write[T]) (T, error) {
	var result T
	entry, err := store.waitForLock(ctx, key, hashContent(write.Content))
	if err != nil {
		return result, err
	}
	if entry.result != nil {
		err := json.Unmarshal(entry.result, &result)
		return result, err
	}

	// A disconnecting client must not interrupt the write or the recording of its outcome.
	ctx = context.WithoutCancel(ctx)
	record, err := resolveRecord(ctx, store, key, entry, write)
	if err != nil {
		if entry.isNew && !errors.Is(err, ravelry.ErrOutcomeUnknown) {
			return result, errors.Join(err, store.deleteKey(ctx, key))
		}
		return result, errors.Join(err, store.unlockKey(ctx, key))
	}
	encoded, err := json.Marshal(record.Result)
	if err != nil {
		return result, fmt.Errorf("encode result of %s: %w", key.Scope, err)
	}
	return record.Result, store.saveResult(ctx, key, record.ID, encoded)
}

func resolveRecord[T any](ctx context.Context, store *Store, key Key, entry entry, write Write[T]) (Record[T], error) {
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()

	if !entry.isNew {
		record, isFound, err := findRecord(ctx, store, key, entry, write)
		if err != nil || isFound {
			return record, err
		}
		if !write.Resend {
			return record, apperror.New(apperror.OutcomeUnknown, "Ravelry did not confirm the earlier write and has no matching record")
		}
		entry.contentHash = hashContent(write.Content)
		if err := store.saveContentHash(ctx, key, entry.contentHash); err != nil {
			return record, err
		}
	}

	record, createErr := write.Create(ctx)
	if errors.Is(createErr, ravelry.ErrOutcomeUnknown) {
		// If this search fails too, the next request with the key repeats it.
		if found, isFound, err := findRecord(ctx, store, key, entry, write); err == nil && isFound {
			return found, nil
		}
	}
	return record, createErr
}

// findRecord looks for a record with the entry's content that is newer than its first attempt and
// does not belong to another key.
func findRecord[T any](ctx context.Context, store *Store, key Key, entry entry, write Write[T]) (Record[T], bool, error) {
	records, err := write.ListRecent(ctx)
	if err != nil {
		return Record[T]{}, false, err
	}
	claimedIDs, err := store.listRecordIDs(ctx, key)
	if err != nil {
		return Record[T]{}, false, err
	}
	for _, record := range records {
		isNewer := record.CreatedAt.After(entry.createdAt.Add(-maxClockSkew))
		if isNewer && bytes.Equal(hashContent(record.Content), entry.contentHash) && !slices.Contains(claimedIDs, record.ID) {
			return record, true, nil
		}
	}
	return Record[T]{}, false, nil
}

func hashContent(content string) []byte {
	hash := sha256.Sum256([]byte(strings.Join(strings.Fields(content), " ")))
	return hash[:]
}
