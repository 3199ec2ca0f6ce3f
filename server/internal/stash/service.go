// Package stash reads a member's yarn stash. It is private, so none of it is cached.
package stash

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"

	"golang.org/x/sync/errgroup"

	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/ravelry"
)

const (
	upstreamPageSize = 100
	// parallelPageCount is low because the last round also requests pages past the end.
	parallelPageCount  = 5
	maxParallelDetails = 10
	// maxUpstreamPages ends the paging if Ravelry never returns a last page.
	maxUpstreamPages = 200
)

// Service reads the stash of the calling member.
type Service struct {
	ravelry *ravelry.Client
}

// NewService returns a Service that reads through client.
func NewService(client *ravelry.Client) *Service {
	return &Service{ravelry: client}
}

// ListEntries returns the whole stash without used-up and sold yarn. It fails if any page fails,
// because the app would store a partial stash as the whole one.
func (s *Service) ListEntries(ctx context.Context, member auth.Member) ([]api.StashEntry, error) {
	entries := []api.StashEntry{}
	// An edit on Ravelry during the paging can shift a row onto a second page.
	isListed := map[ravelry.Int]bool{}
	// The page count is unknown and most stashes fit one page, so the first is read alone.
	for firstPage, pageCount := 1, 1; firstPage <= maxUpstreamPages; firstPage, pageCount = firstPage+pageCount, parallelPageCount {
		pages, errs := s.getPages(ctx, member, firstPage, pageCount)
		for index, page := range pages {
			if errs[index] != nil {
				return nil, fmt.Errorf("list stash page %d: %w", firstPage+index, errs[index])
			}
			for _, entry := range page.Entries {
				if isOnHand(entry) && !isListed[entry.ID] {
					isListed[entry.ID] = true
					entries = append(entries, toEntry(entry))
				}
			}
			if page.IsLast {
				return entries, nil
			}
		}
	}
	return nil, fmt.Errorf("stash has more than %d pages: %w", maxUpstreamPages, ravelry.ErrUnavailable)
}

// getPages returns an error for each page, because that of a page past the last one is irrelevant.
func (s *Service) getPages(ctx context.Context, member auth.Member, firstPage, pageCount int) ([]ravelry.StashPage, []error) {
	pages, errs := make([]ravelry.StashPage, pageCount), make([]error, pageCount)
	var group sync.WaitGroup
	for index := range pageCount {
		group.Go(func() {
			pages[index], errs[index] = s.ravelry.ListStash(ctx, member.RavelryToken, member.Username, firstPage+index, upstreamPageSize)
		})
	}
	group.Wait()
	return pages, errs
}

// GetDetail returns ravelry.ErrNotFound unless the entry is the member's own and on hand.
func (s *Service) GetDetail(ctx context.Context, member auth.Member, id int64) (api.StashDetail, error) {
	entry, owner, err := s.ravelry.GetStashEntry(ctx, member.RavelryToken, member.Username, id)
	if err != nil {
		return api.StashDetail{}, fmt.Errorf("get stash entry %d: %w", id, err)
	}
	if !isOnHand(entry) || (owner.ID != 0 && int64(owner.ID) != member.UserID) {
		return api.StashDetail{}, fmt.Errorf("stash entry %d is not on hand: %w", id, ravelry.ErrNotFound)
	}
	return toDetail(entry, s.ravelry.WebURL(), member.Username), nil
}

// ListDetails returns the details in the order of ids, without those that GetDetail does not find.
func (s *Service) ListDetails(ctx context.Context, member auth.Member, ids []int64) ([]api.StashDetail, error) {
	details := make([]api.StashDetail, len(ids))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxParallelDetails)
	for index, id := range ids {
		group.Go(func() (err error) {
			details[index], err = s.GetDetail(ctx, member, id)
			if errors.Is(err, ravelry.ErrNotFound) {
				return nil
			}
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return slices.DeleteFunc(details, func(detail api.StashDetail) bool { return detail.Entry.ID == 0 }), nil
}
