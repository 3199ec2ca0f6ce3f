package ravelry

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"strings"
)

// Unverified: ravel.me answers a GET without credentials with one redirect to the record's page,
// also for a project's ravel.me/{username}/{code}.
const shortLinkMethod = http.MethodGet

// GetShortLinkTarget returns the Location of the short link at baseURL without requesting it.
// username is empty for a pattern's link. A response that is not a redirect gives ErrNotFound.
func (c *Client) GetShortLinkTarget(ctx context.Context, baseURL, username, code string) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, c.config.Timeout)
	defer cancel()
	request := Request{Method: shortLinkMethod, Path: "/" + url.PathEscape(code)}
	if username != "" {
		request.Path = "/" + url.PathEscape(username) + request.Path
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, strings.TrimRight(baseURL, "/")+request.Path, nil)
	if err != nil {
		return "", fmt.Errorf("build the short link request: %w", err)
	}
	httpRequest.Header.Set("User-Agent", userAgent)
	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return "", request.newTransportError(err)
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusTooManyRequests || response.StatusCode >= http.StatusInternalServerError {
		return "", request.newStatusError(response)
	}
	location, err := response.Location()
	if err != nil {
		return "", &Error{Kind: ErrNotFound, Operation: request.describe(), Status: response.StatusCode}
	}
	return location.String(), nil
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
