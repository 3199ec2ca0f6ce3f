package ravelry

import (
	"context"
	"fmt"
	"net/url"
)

// The ids of StashEntry.Status that describe yarn which the member has.
const (
	StashStatusInStash  = 1
	StashStatusForTrade = 3
)

// StashEntry is a list row or a full record. A row has FirstPhoto and PrimaryPack; a full record
// has Photos, Packs and Notes.
type StashEntry struct {
	ID        Int  `json:"id"`
	Name      Text `json:"name"`
	Permalink Text `json:"permalink"`
	Status    struct {
		ID Int `json:"id"`
	} `json:"stash_status"`
	Yarn           Yarn        `json:"yarn"`
	PersonalWeight NamedRecord `json:"personal_yarn_weight"`
	WeightName     Text        `json:"yarn_weight_name"`
	Colorway       Text        `json:"colorway_name"`
	DyeLot         Text        `json:"dye_lot"`
	Location       Text        `json:"location"`
	Tags           []Text      `json:"tag_names"`
	Notes          Text        `json:"notes"`
	CreatedAt      Timestamp   `json:"created_at"`
	FirstPhoto     *Photo      `json:"first_photo"`
	Photos         []Photo     `json:"photos"`
	PrimaryPack    *StashPack  `json:"primary_pack"`
	Packs          []StashPack `json:"packs"`
}

// StashPack is a quantity of a stash entry: the part allocated to a project if ProjectID is set,
// else the unallocated remainder if PrimaryPackID is set, else the total.
type StashPack struct {
	PrimaryPackID Int   `json:"primary_pack_id"`
	ProjectID     Int   `json:"project_id"`
	Skeins        Float `json:"skeins"`
	TotalYards    Float `json:"total_yards"`
	TotalMeters   Float `json:"total_meters"`
	YardsPerSkein Float `json:"yards_per_skein"`
	Colorway      Text  `json:"colorway"`
}

// StashPage is one page of a member's stash, including used-up and sold yarn.
type StashPage struct {
	Entries []StashEntry
	IsLast  bool
}

// ListStash returns the yarn on one page of the unified list, which also holds spinning fiber.
// Unlike the plain list, its rows have quantities and weights.
func (c *Client) ListStash(ctx context.Context, token, username string, page, pageSize int) (StashPage, error) {
	var response struct {
		Rows []struct {
			Entry *StashEntry `json:"stash"`
		} `json:"unified_stash"`
		Paginator Paginator `json:"paginator"`
	}
	path := "/people/" + url.PathEscape(username) + "/stash/unified/list.json"
	if err := c.Get(ctx, token, path, buildPageQuery(page, pageSize, nil), &response); err != nil {
		return StashPage{}, err
	}
	// The paginator can be absent. It takes precedence, because Ravelry may reduce pageSize.
	result := StashPage{IsLast: len(response.Rows) < pageSize}
	if response.Paginator.LastPage > 0 {
		result.IsLast = !response.Paginator.HasPageAfter(page)
	}
	for _, row := range response.Rows {
		if row.Entry != nil {
			result.Entries = append(result.Entries, *row.Entry)
		}
	}
	return result, nil
}

// GetStashEntry returns the full record and its owner, who is zero if Ravelry omits it.
func (c *Client) GetStashEntry(ctx context.Context, token, username string, id int64) (StashEntry, User, error) {
	var response struct {
		Entry StashEntry `json:"stash"`
		Owner User       `json:"user"`
	}
	err := c.Get(ctx, token, fmt.Sprintf("/people/%s/stash/%d.json", url.PathEscape(username), id), nil, &response)
	return response.Entry, response.Owner, err
}

// GetStashEntryID returns the id of the entry in username's stash that has this permalink.
func (c *Client) GetStashEntryID(ctx context.Context, token, username, permalink string) (int64, error) {
	var response struct {
		Entry StashEntry `json:"stash"`
	}
	path := fmt.Sprintf("/people/%s/stash/%s.json", url.PathEscape(username), url.PathEscape(permalink))
	if err := c.Get(ctx, token, path, nil, &response); err != nil {
		return 0, err
	}
	// Paths such as stash/list.json and stash/search.json succeed without naming an entry.
	if response.Entry.ID == 0 {
		return 0, fmt.Errorf("the response has no stash entry: %w", ErrNotFound)
	}
	return int64(response.Entry.ID), nil
}
