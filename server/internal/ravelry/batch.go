package ravelry

import (
	"context"
	"errors"
	"maps"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/sync/errgroup"
)

const (
	maxBatchSize       = 50
	maxParallelBatches = 4
)

// getBatch returns the records of a batch endpoint, keyed by id. Unknown ids are absent.
func getBatch[T any](ctx context.Context, c *Client, token, resource string, ids []int64) (map[int64]T, error) {
	return getChunks[T](ctx, c, token, resource, slices.Collect(slices.Chunk(ids, maxBatchSize)))
}

func getChunks[T any](ctx context.Context, c *Client, token, resource string, chunks [][]int64) (map[int64]T, error) {
	results := make([]map[int64]T, len(chunks))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxParallelBatches)
	for index, chunk := range chunks {
		group.Go(func() (err error) {
			results[index], err = getChunk[T](ctx, c, token, resource, chunk)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	records := map[int64]T{}
	for _, result := range results {
		maps.Copy(records, result)
	}
	return records, nil
}

// getChunk bisects ids on a 404, because one unknown id fails the whole call.
func getChunk[T any](ctx context.Context, c *Client, token, resource string, ids []int64) (map[int64]T, error) {
	formattedIDs := make([]string, len(ids))
	for index, id := range ids {
		formattedIDs[index] = strconv.FormatInt(id, 10)
	}
	var response map[string]map[int64]T
	err := c.Get(ctx, token, "/"+resource+".json", url.Values{"ids": {strings.Join(formattedIDs, " ")}}, &response)
	if !errors.Is(err, ErrNotFound) {
		return response[resource], err
	}
	if len(ids) == 1 {
		return map[int64]T{}, nil
	}
	middle := len(ids) / 2
	return getChunks[T](ctx, c, token, resource, [][]int64{ids[:middle], ids[middle:]})
}
