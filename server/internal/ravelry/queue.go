package ravelry

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"slices"
)

// Unverified: insert_at counts from 1, like position_in_queue.
const firstQueueInsertPosition = 1

// QueueEntry is a project that a member plans to make. PatternID is zero if it has no pattern.
type QueueEntry struct {
	ID          Int    `json:"id"`
	Name        Text   `json:"name"`
	PatternID   Int    `json:"pattern_id"`
	PatternName Text   `json:"short_pattern_name"`
	Position    Int    `json:"position_in_queue"`
	Notes       Text   `json:"notes"`
	BestPhoto   *Photo `json:"best_photo"`
}

func buildQueuePath(username, suffix string) string {
	return "/people/" + url.PathEscape(username) + "/queue/" + suffix
}

// ListQueue returns a member's queue in order. A patternID other than 0 selects that pattern's entries.
func (c *Client) ListQueue(ctx context.Context, token, username string, patternID int64) ([]QueueEntry, error) {
	filter := map[string]string{}
	if patternID != 0 {
		filter["pattern_id"] = fmt.Sprint(patternID)
	}
	entries, err := listAllPages(ctx, func(ctx context.Context, page int) ([]QueueEntry, Paginator, error) {
		var response struct {
			Entries   []QueueEntry `json:"queued_projects"`
			Paginator Paginator    `json:"paginator"`
		}
		err := c.Get(ctx, token, buildQueuePath(username, "list.json"), buildPageQuery(page, memberListPageSize, filter), &response)
		return response.Entries, response.Paginator, err
	})
	slices.SortStableFunc(entries, func(a, b QueueEntry) int { return cmp.Compare(a.Position, b.Position) })
	return entries, err
}

// CreateQueueEntry appends a pattern to the queue, even if it is already there.
func (c *Client) CreateQueueEntry(ctx context.Context, token, username string, patternID int64) (QueueEntry, error) {
	var response struct {
		Entry QueueEntry `json:"queued_project"`
	}
	err := c.Post(ctx, token, buildQueuePath(username, "create.json"), map[string]int64{"pattern_id": patternID}, &response)
	return response.Entry, err
}

// MoveQueueEntry gives an entry the position, which starts at 1.
func (c *Client) MoveQueueEntry(ctx context.Context, token, username string, entryID int64, position int) error {
	body := map[string]int{"insert_at": position - 1 + firstQueueInsertPosition}
	return c.Post(ctx, token, buildQueuePath(username, fmt.Sprintf("%d/reposition.json", entryID)), body, nil)
}

// DeleteQueueEntry returns ErrNotFound if the entry is not in the queue.
func (c *Client) DeleteQueueEntry(ctx context.Context, token, username string, entryID int64) error {
	return c.Delete(ctx, token, buildQueuePath(username, fmt.Sprintf("%d.json", entryID)), nil)
}
