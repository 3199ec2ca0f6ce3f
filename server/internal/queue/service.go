// Package queue reads and changes a member's queue of planned projects.
package queue

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"woolwren/server/internal/auth"
	"woolwren/server/internal/catalog"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/idempotency"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ravelry"
)

type entryRecord = idempotency.Record[ravelry.QueueEntry]

// Service acts on the queue of the calling member.
type Service struct {
	Ravelry     *ravelry.Client
	Catalog     *catalog.Service
	Idempotency *idempotency.Store
	Now         func() time.Time
}

// ListEntries returns the whole queue in order.
func (s *Service) ListEntries(ctx context.Context, member auth.Member) ([]api.QueueEntry, error) {
	rows, err := s.Ravelry.ListQueue(ctx, member.RavelryToken, member.Username, 0)
	if err != nil {
		return nil, fmt.Errorf("list queue: %w", err)
	}
	var patternIDs []int64
	for _, row := range rows {
		if row.PatternID != 0 {
			patternIDs = append(patternIDs, int64(row.PatternID))
		}
	}
	slices.Sort(patternIDs)
	summaries, err := s.Catalog.ListPatternSummaries(ctx, member.RavelryToken, slices.Compact(patternIDs))
	if err != nil {
		return nil, fmt.Errorf("list queued patterns: %w", err)
	}
	summariesByID := map[int64]*api.PatternSummary{}
	for _, summary := range summaries {
		summariesByID[summary.ID] = &summary
	}
	entries := make([]api.QueueEntry, len(rows))
	for index, row := range rows {
		entries[index] = toEntry(row, summariesByID[int64(row.PatternID)])
	}
	return entries, nil
}

// AddPattern returns the pattern's entry, and creates one only if the queue has none.
func (s *Service) AddPattern(ctx context.Context, member auth.Member, patternID int64, idempotencyKey string, resend bool) (api.QueueEntry, error) {
	pattern, err := s.Catalog.GetPattern(ctx, member.RavelryToken, patternID)
	if err != nil {
		return api.QueueEntry{}, err
	}
	listRecords := func(ctx context.Context) ([]entryRecord, error) { return s.listPatternRecords(ctx, member, patternID) }
	existing, err := listRecords(ctx)
	if err != nil {
		return api.QueueEntry{}, err
	}
	if len(existing) > 0 {
		return toEntry(existing[0].Result, &pattern.Summary), nil
	}

	key := idempotency.Key{UserID: member.UserID, Scope: fmt.Sprintf("queue:%d", patternID), Value: idempotencyKey}
	row, err := idempotency.Execute(ctx, s.Idempotency, key, idempotency.Write[ravelry.QueueEntry]{
		Resend: resend,
		Create: func(ctx context.Context) (entryRecord, error) {
			row, err := s.Ravelry.CreateQueueEntry(ctx, member.RavelryToken, member.Username, patternID)
			return s.toRecord(row), err
		},
		ListRecent: listRecords,
	})
	return toEntry(row, &pattern.Summary), err
}

// MoveEntry gives an entry the position, which starts at 1.
func (s *Service) MoveEntry(ctx context.Context, member auth.Member, entryID int64, position int) error {
	return s.Ravelry.MoveQueueEntry(ctx, member.RavelryToken, member.Username, entryID, position)
}

// RemoveEntry succeeds if the entry is already absent, so the app can repeat it.
func (s *Service) RemoveEntry(ctx context.Context, member auth.Member, entryID int64) error {
	err := s.Ravelry.DeleteQueueEntry(ctx, member.RavelryToken, member.Username, entryID)
	if errors.Is(err, ravelry.ErrNotFound) {
		return nil
	}
	return err
}

func (s *Service) listPatternRecords(ctx context.Context, member auth.Member, patternID int64) ([]entryRecord, error) {
	rows, err := s.Ravelry.ListQueue(ctx, member.RavelryToken, member.Username, patternID)
	var records []entryRecord
	for _, row := range rows {
		if int64(row.PatternID) == patternID {
			records = append(records, s.toRecord(row))
		}
	}
	return records, err
}

// toRecord dates every entry now: AddPattern writes only if the pattern has no entry, so any entry
// found afterwards is new.
func (s *Service) toRecord(row ravelry.QueueEntry) entryRecord {
	return entryRecord{ID: int64(row.ID), CreatedAt: s.Now(), Result: row}
}

func toEntry(row ravelry.QueueEntry, pattern *api.PatternSummary) api.QueueEntry {
	summary := nullable.GetValue(pattern)
	return api.QueueEntry{
		ID:       int64(row.ID),
		Name:     cmp.Or(string(row.Name), summary.Name, string(row.PatternName)),
		Notes:    nullable.String(row.Notes),
		ThumbURL: cmp.Or(summary.ThumbURL, nullable.String(row.BestPhoto.GetThumbURL())),
		Pattern:  pattern,
	}
}
