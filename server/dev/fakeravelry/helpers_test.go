package fakeravelry_test

import (
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
)

type apiResponse struct {
	status int
	header http.Header
	body   []byte
}

// apiClient calls one fake with one token and follows no redirect.
type apiClient struct {
	t     *testing.T
	fake  *fakeravelry.Server
	token string
}

func startClient(t *testing.T, username string, scopes ...string) apiClient {
	t.Parallel()
	fake := fakeravelry.Start(t, fakeravelry.Config{})
	return apiClient{t: t, fake: fake, token: fake.MintToken(username, scopes...).AccessToken}
}

func (c apiClient) withToken(token string) apiClient {
	c.token = token
	return c
}

func (c apiClient) trySend(method, target, body string) (apiResponse, error) {
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.fake.URL()+strings.TrimPrefix(target, c.fake.URL()), strings.NewReader(body))
	require.NoError(c.t, err)
	request.Header.Set("Content-Type", "application/json")
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	response, err := new(http.Transport{DisableKeepAlives: true}).RoundTrip(request)
	if err != nil {
		return apiResponse{}, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	return apiResponse{status: response.StatusCode, header: response.Header, body: content}, err
}

func (c apiClient) send(method, target, body string) apiResponse {
	response, err := c.trySend(method, target, body)
	require.NoError(c.t, err)
	return response
}

func (c apiClient) get(target string) apiResponse {
	return c.send(http.MethodGet, target, "")
}

func getJSON[T any](c apiClient, target string) T {
	response := c.get(target)
	require.Equal(c.t, http.StatusOK, response.status)
	var decoded T
	require.NoError(c.t, json.Unmarshal(response.body, &decoded))
	return decoded
}

func countResults(c apiClient, target string) int {
	return getJSON[struct{ Paginator struct{ Results int } }](c, target).Paginator.Results
}
