package cache

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/hibiken/asynq"
	"golang.org/x/sync/singleflight"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/jobs"
)

const (
	// payloadVersion is part of every key. Increment it when the shape of a cached value changes.
	payloadVersion = 1
	// refreshLease is the minimum interval between two refresh attempts of one entry.
	refreshLease   = time.Minute
	enqueueTimeout = time.Second
)

// Loader returns the value of each key at the key's index, or nil if the key does not exist.
type Loader[K, V any] func(ctx context.Context, token string, keys []K) ([]*V, error)

// LoadEach makes a Loader from a function that loads one key.
func LoadEach[K, V any](load func(ctx context.Context, token string, key K) (V, error)) Loader[K, V] {
	return func(ctx context.Context, token string, keys []K) ([]*V, error) {
		values := make([]*V, len(keys))
		for index, key := range keys {
			value, err := load(ctx, token, key)
			if err != nil {
				return nil, err
			}
			values[index] = &value
		}
		return values, nil
	}
}

// Resource caches one kind of value. K and V must round-trip through JSON, and K must contain no
// pointer, because its Go-syntax representation is the cache key.
type Resource[K, V any] struct {
	store    *Store
	name     string
	freshFor time.Duration
	load     Loader[K, V]
	loads    singleflight.Group
}

type refreshJob[K any] struct {
	Token string
	Keys  []K
}

// NewResource registers the resource's refresh job. An entry is stale after freshFor.
func NewResource[K, V any](store *Store, name string, freshFor time.Duration, load Loader[K, V]) *Resource[K, V] {
	resource := &Resource[K, V]{store: store, name: name, freshFor: freshFor, load: load}
	jobs.Register(store.Jobs, resource.getJobType(), resource.refresh)
	return resource
}

// Get returns the value of key, or a not_found error.
func (r *Resource[K, V]) Get(ctx context.Context, token string, key K) (V, error) {
	var value V
	payload, err := r.GetJSON(ctx, token, key)
	if err != nil {
		return value, err
	}
	err = json.Unmarshal(payload, &value)
	return value, err
}

// GetJSON is Get without decoding, for a value that is sent as it is stored.
func (r *Resource[K, V]) GetJSON(ctx context.Context, token string, key K) (json.RawMessage, error) {
	payloads, err := r.getPayloads(ctx, token, []K{key})
	if err != nil {
		return nil, err
	}
	if payloads[0] == nil {
		return nil, apperror.New(apperror.NotFound, r.name+" not found")
	}
	return payloads[0], nil
}

// GetMany returns the values of the keys that exist, in the order of keys.
func (r *Resource[K, V]) GetMany(ctx context.Context, token string, keys []K) ([]V, error) {
	payloads, err := r.getPayloads(ctx, token, keys)
	if err != nil {
		return nil, err
	}
	values := make([]V, 0, len(keys))
	for _, payload := range payloads {
		if payload == nil {
			continue
		}
		var value V
		if err := json.Unmarshal(payload, &value); err != nil {
			return nil, fmt.Errorf("decode cached %s: %w", r.name, err)
		}
		values = append(values, value)
	}
	return values, nil
}

// Put stores a value that the caller has loaded by other means.
func (r *Resource[K, V]) Put(ctx context.Context, key K, value V) error {
	_, err := r.write(ctx, []K{key}, []*V{&value})
	return err
}

// getPayloads returns the payload of each key at the key's index, or nil if the key does not exist.
func (r *Resource[K, V]) getPayloads(ctx context.Context, token string, keys []K) ([][]byte, error) {
	return r.readThrough(ctx, token, keys, func(missingKeys []K) ([][]byte, error) {
		loadKey := r.getLoadKey(missingKeys)
		return coalesce(ctx, &r.loads, loadKey, func(ctx context.Context) ([][]byte, error) {
			unlock, err := r.store.lockLoad(ctx, loadKey)
			if err != nil {
				return nil, err
			}
			defer unlock()
			// A load of the same keys, on any instance, may have finished since the first read.
			return r.readThrough(ctx, token, missingKeys, func(missingKeys []K) ([][]byte, error) {
				return r.loadAndWrite(ctx, token, missingKeys)
			})
		})
	})
}

// readThrough reads keys, schedules the refresh of the stale ones and calls onMiss for the others.
func (r *Resource[K, V]) readThrough(
	ctx context.Context, token string, keys []K, onMiss func([]K) ([][]byte, error),
) ([][]byte, error) {
	hashes := r.hashKeys(keys)
	entries, err := r.store.read(ctx, hashes)
	if err != nil {
		return nil, err
	}
	payloads := make([][]byte, len(keys))
	var staleKeys, missingKeys []K
	var missingIndexes []int
	for index, key := range keys {
		entry, isCached := entries[hashes[index]]
		payloads[index] = entry.payload
		if !isCached {
			missingKeys, missingIndexes = append(missingKeys, key), append(missingIndexes, index)
		} else if entry.isStale {
			staleKeys = append(staleKeys, key)
		}
	}
	if len(staleKeys) > 0 {
		if err := r.scheduleRefresh(ctx, token, staleKeys); err != nil {
			r.store.Logger.WarnContext(ctx, "cache refresh not scheduled", "resource", r.name, "error", err)
		}
	}
	if len(missingKeys) == 0 {
		return payloads, nil
	}
	loaded, err := onMiss(missingKeys)
	if err != nil {
		return nil, err
	}
	for loadedIndex, index := range missingIndexes {
		payloads[index] = loaded[loadedIndex]
	}
	return payloads, nil
}

func (r *Resource[K, V]) scheduleRefresh(ctx context.Context, token string, keys []K) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	isLeased, err := r.store.leaseRefresh(ctx, r.hashKeys(keys), refreshLease)
	if err != nil || !isLeased {
		return err
	}
	// The job is not retried: the first request after the lease schedules another, with a new token.
	job := refreshJob[K]{Token: token, Keys: keys}
	return r.store.Jobs.Enqueue(ctx, r.getJobType(), job, asynq.MaxRetry(0), asynq.Timeout(loadTimeout))
}

func (r *Resource[K, V]) refresh(ctx context.Context, job refreshJob[K]) error {
	_, err := r.loadAndWrite(ctx, job.Token, job.Keys)
	return err
}

func (r *Resource[K, V]) loadAndWrite(ctx context.Context, token string, keys []K) ([][]byte, error) {
	values, err := r.load(ctx, token, keys)
	if err != nil {
		return nil, fmt.Errorf("load %s: %w", r.name, err)
	}
	return r.write(ctx, keys, values)
}

func (r *Resource[K, V]) write(ctx context.Context, keys []K, values []*V) ([][]byte, error) {
	payloads := make([][]byte, len(values))
	for index, value := range values {
		if value == nil {
			continue
		}
		payload, err := json.Marshal(value)
		if err != nil {
			return nil, fmt.Errorf("encode %s: %w", r.name, err)
		}
		payloads[index] = payload
	}
	return payloads, r.store.write(ctx, r.hashKeys(keys), payloads, r.freshFor)
}

// hashKeys bounds the size of the index and keeps search text out of the database.
func (r *Resource[K, V]) hashKeys(keys []K) []keyHash {
	hashes := make([]keyHash, len(keys))
	for index, key := range keys {
		hashes[index] = sha256.Sum256(fmt.Appendf(nil, "%d:%s:%#v", payloadVersion, r.name, key))
	}
	return hashes
}

func (r *Resource[K, V]) getLoadKey(keys []K) string {
	var loadKey strings.Builder
	for _, hash := range r.hashKeys(keys) {
		loadKey.Write(hash[:])
	}
	return loadKey.String()
}

func (r *Resource[K, V]) getJobType() string {
	return "cache:refresh:" + r.name
}
