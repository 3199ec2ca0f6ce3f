package ravelry

import (
	"context"
	"fmt"
	"net/url"
	"slices"
	"strconv"

	"golang.org/x/sync/errgroup"
)

const (
	// Unverified: the queue accepts this page size. It is the library's documented default.
	memberListPageSize = 100
	maxMemberListPages = 200
	maxParallelPages   = 4
)

// Paginator describes one page of a list. Page numbers start at 1.
type Paginator struct {
	PageSize  Int `json:"page_size"`
	PageCount Int `json:"page_count"`
	LastPage  Int `json:"last_page"`
	Results   Int `json:"results"`
}

// HasPageAfter reports whether the list continues after page.
func (p Paginator) HasPageAfter(page int) bool { return page < int(max(p.LastPage, p.PageCount)) }

// buildPageQuery returns the paging parameters and the parameters that are not empty.
func buildPageQuery(page, pageSize int, parameters map[string]string) url.Values {
	values := url.Values{"page": {strconv.Itoa(page)}, "page_size": {strconv.Itoa(pageSize)}}
	for name, value := range parameters {
		if value != "" {
			values.Set(name, value)
		}
	}
	return values
}

// listAllPages fails if any page fails, because the app would store a partial list as the whole one.
func listAllPages[T any](ctx context.Context, getPage func(ctx context.Context, page int) ([]T, Paginator, error)) ([]T, error) {
	firstRows, paginator, err := getPage(ctx, 1)
	if err != nil {
		return nil, err
	}
	if paginator.PageCount > maxMemberListPages {
		return nil, fmt.Errorf("list has more than %d pages: %w", maxMemberListPages, ErrUnavailable)
	}
	pages := make([][]T, max(int(paginator.PageCount), 1))
	pages[0] = firstRows
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxParallelPages)
	for index := 1; index < len(pages); index++ {
		group.Go(func() (err error) {
			pages[index], _, err = getPage(ctx, index+1)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return slices.Concat(pages...), nil
}
