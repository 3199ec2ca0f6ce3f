package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"woolwren/server/internal/httpapi/api"
)

// Client calls one instance as the app does. Without a Session it sends no token.
type Client struct {
	Session api.Session
	server  *Server
}

// Response is a completely read response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// NewClient returns a client of this instance. Pass the zero Session for a signed-out one.
func (s *Server) NewClient(session api.Session) *Client { return &Client{Session: session, server: s} }

// Get sends a GET request.
func (c *Client) Get(t testing.TB, path string) Response {
	t.Helper()
	return c.Do(t, http.MethodGet, path, nil, nil)
}

// Post sends a POST request.
func (c *Client) Post(t testing.TB, path string, body any) Response {
	t.Helper()
	return c.Do(t, http.MethodPost, path, body, nil)
}

// Delete sends a DELETE request.
func (c *Client) Delete(t testing.TB, path string) Response {
	t.Helper()
	return c.Do(t, http.MethodDelete, path, nil, nil)
}

// Do sends body as it is if it is a []byte or an io.Reader, and otherwise as JSON.
func (c *Client) Do(t testing.TB, method, path string, body any, header http.Header) Response {
	t.Helper()
	response, err := c.TryDo(t, method, path, body, header)
	require.NoError(t, err)
	return response
}

// TryDo is Do for a request whose connection may fail.
func (c *Client) TryDo(t testing.TB, method, path string, body any, header http.Header) (Response, error) {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, encodeBody(t, body))
	require.NoError(t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Session.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.Session.AccessToken)
	}
	maps.Copy(request.Header, header)
	response, err := c.server.httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusSwitchingProtocols {
		return Response{Status: response.StatusCode, Header: response.Header}, nil
	}
	responseBody, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}, err
}

// EncodePhotoForm returns the body and headers of an upload of content.
func EncodePhotoForm(t testing.TB, idempotencyKey string, content []byte) ([]byte, http.Header) {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("photo", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return body.Bytes(), http.Header{"Idempotency-Key": {idempotencyKey}, "Content-Type": {form.FormDataContentType()}}
}

func encodeBody(t testing.TB, body any) io.Reader {
	t.Helper()
	switch typed := body.(type) {
	case nil:
		return nil
	case io.Reader:
		return typed
	case []byte:
		return bytes.NewReader(typed)
	default:
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		return bytes.NewReader(encoded)
	}
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[T any](t testing.TB, response Response) T {
	t.Helper()
	require.Equal(t, 2, response.Status/100, "status %d: %s", response.Status, response.Body)
	var decoded T
	require.NoError(t, json.Unmarshal(response.Body, &decoded))
	return decoded
}

// GetError requires an error status and returns the error body.
func (r Response) GetError(t testing.TB) api.ErrorBody {
	t.Helper()
	require.GreaterOrEqual(t, r.Status, http.StatusBadRequest, "body: %s", r.Body)
	var body api.ErrorBody
	require.NoError(t, json.Unmarshal(r.Body, &body), "body: %s", r.Body)
	return body
}

// GetErrorCode requires an error status and returns the error's code.
func (r Response) GetErrorCode(t testing.TB) api.ErrorCode {
	t.Helper()
	return r.GetError(t).Code
}
