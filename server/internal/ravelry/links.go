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

// GetShortLinkTarget returns the Location of a short link without requesting it.
// username is empty for a pattern's link. A response that is not a redirect gives ErrNotFound.
func (c *Client) GetShortLinkTarget(ctx context.Context, username, code string) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, c.config.Timeout)
	defer cancel()
	request := Request{Method: shortLinkMethod, Path: "/" + url.PathEscape(code)}
	if username != "" {
		request.Path = "/" + url.PathEscape(username) + request.Path
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, c.config.ShortLinkURL+request.Path, nil)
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

// checkPermalink returns ErrNotFound if Ravelry read the requested permalink as something else:
// digits as an id, or a word such as "search" as another endpoint.
func checkPermalink(requested string, returned Text) error {
	if !strings.EqualFold(requested, string(returned)) {
		return fmt.Errorf("requested permalink %q, received %q: %w", requested, returned, ErrNotFound)
	}
	return nil
}
