package ravelry

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"slices"
)

// checkRefusedGrant presents a random refresh token, which changes nothing.
func (c assumptionChecker) checkRefusedGrant(ctx context.Context) error {
	_, err := c.oauth.RefreshGrant(ctx, rand.Text()+"."+rand.Text())
	if errors.Is(err, ErrGrantRefused) {
		return nil
	}
	return cmp.Or(err, errors.New("a random refresh token was accepted"))
}

func (c assumptionChecker) getFirstForum(ctx context.Context) (Forum, error) {
	forums, err := c.ListForums(ctx, c.token)
	if err != nil {
		return Forum{}, err
	}
	if len(forums) == 0 {
		return Forum{}, noDataError("no board was decoded; if this member has joined one, forumSetsPath is wrong")
	}
	return forums[0], nil
}

func (c assumptionChecker) getFirstTopicPage(ctx context.Context) (TopicPage, error) {
	forum, err := c.getFirstForum(ctx)
	if err != nil {
		return TopicPage{}, err
	}
	return c.ListTopics(ctx, c.token, int64(forum.ID), 1)
}

func (c assumptionChecker) checkForumSets(ctx context.Context) error {
	forum, err := c.getFirstForum(ctx)
	if err == nil && forum.Name == "" {
		return fmt.Errorf("the board %d has no name", forum.ID)
	}
	return err
}

func (c assumptionChecker) checkTopicPageSize(ctx context.Context) error {
	page, err := c.getFirstTopicPage(ctx)
	if err == nil && page.Paginator.PageSize != topicsPerPage {
		return fmt.Errorf("page_size is %d, expected %d", page.Paginator.PageSize, topicsPerPage)
	}
	return err
}

// checkReadMarker marks one topic as read if, and only if, the assumption is false.
func (c assumptionChecker) checkReadMarker(ctx context.Context) error {
	page, err := c.getFirstTopicPage(ctx)
	if err != nil {
		return err
	}
	index := slices.IndexFunc(page.Topics, func(topic Topic) bool { return topic.LastRead < topic.PostCount })
	if index < 0 {
		return noDataError("the member's first board has no unread topic")
	}
	before := page.Topics[index]
	if _, err := c.ListLatestPosts(ctx, c.token, int64(before.ID), 1); err != nil {
		return err
	}
	after, err := c.GetTopic(ctx, c.token, int64(before.ID))
	if err == nil && after.LastRead != before.LastRead {
		return fmt.Errorf("reading the topic %d moved its marker from %d to %d", before.ID, before.LastRead, after.LastRead)
	}
	return err
}

func (c assumptionChecker) checkQueuePageSize(ctx context.Context) error {
	_, err := c.ListQueue(ctx, c.token, c.username, 0)
	return err
}

func (c assumptionChecker) checkProjectFavoriteOwner(ctx context.Context) error {
	var page BookmarkPage
	path := fmt.Sprintf(bookmarksPathFormat, url.PathEscape(c.username))
	if err := c.Get(ctx, c.token, path, url.Values{"types": {"project"}}, &page); err != nil {
		return err
	}
	if len(page.Bookmarks) == 0 {
		return noDataError("the member has no favorite project")
	}
	if !slices.ContainsFunc(page.Bookmarks, func(bookmark Bookmark) bool { return bookmark.Item.User.Username != "" }) {
		return errors.New("no favorite project names its owner")
	}
	return nil
}

func (c assumptionChecker) checkBundleItems(ctx context.Context) error {
	page, err := c.ListBundles(ctx, c.token, c.username, 1)
	if err != nil {
		return err
	}
	if len(page.Bundles) == 0 {
		return noDataError("the member has no bundle")
	}
	largest := slices.MaxFunc(page.Bundles, func(a, b Bundle) int { return cmp.Compare(a.ItemCount, b.ItemCount) })
	items, err := c.ListBundledItems(ctx, c.token, c.username, int64(largest.ID))
	if err == nil && len(items) < int(largest.ItemCount) {
		return fmt.Errorf("the response holds %d of the %d items of the bundle %d", len(items), largest.ItemCount, largest.ID)
	}
	return err
}
