package fakeravelry

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strconv"
	"strings"

	"github.com/go-chi/chi/v5"
)

const maxBodyBytes = 50 << 20

// call is one request to a route.
type call struct {
	*http.Request
	body []byte
	// user and grant are nil on a public route.
	user  *user
	grant *grant
}

// routeHandler runs while Server.mutex is held. The response that it returns is written after
// the mutex is released, or discarded by a fault, so it must not read mutable state.
type routeHandler func(c *call) http.Handler

// handleAPI registers a route, such as "GET /patterns/{id}.json", that needs an access token.
func (s *Server) handleAPI(route string, handler routeHandler) {
	s.handlePublic(route, func(c *call) http.Handler {
		if refusal := s.authenticate(c); refusal != nil {
			return refusal
		}
		return handler(c)
	})
}

// handlePublic registers a route that needs no access token. Faults and call counts apply to it.
func (s *Server) handlePublic(route string, handler routeHandler) {
	method, routePattern, _ := strings.Cut(route, " ")
	s.router.MethodFunc(method, routePattern, func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(http.MaxBytesReader(writer, request.Body, maxBodyBytes))
		if err != nil {
			respondStatus(http.StatusRequestEntityTooLarge).ServeHTTP(writer, request)
			return
		}
		request.Body = io.NopCloser(bytes.NewReader(body))
		s.serveWithFaults(writer, &call{Request: request, body: body}, routePattern, handler)
	})
}

func (s *Server) runHandler(handler routeHandler, c *call) http.Handler {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return handler(c)
}

func (c *call) getPathValue(name string) string {
	return chi.URLParam(c.Request, name)
}

// getPathInt returns 0, which is no record's id, if the path parameter is not an integer.
func (c *call) getPathInt(name string) int {
	value, _ := strconv.Atoi(c.getPathValue(name))
	return value
}

// getFormInt returns a positive integer from the query or the form body, else defaultValue.
func (c *call) getFormInt(name string, defaultValue int) int {
	value, err := strconv.Atoi(c.FormValue(name))
	if err != nil || value < 1 {
		return defaultValue
	}
	return value
}

// decodeFields reads the body of a write in any of Ravelry's three forms: a JSON object, the form
// field "data" that holds JSON, or flat form fields. JSON numbers are float64.
func (c *call) decodeFields() (object, error) {
	fields := object{}
	if strings.HasPrefix(c.Header.Get("Content-Type"), "application/json") && len(c.body) > 0 {
		err := json.Unmarshal(c.body, &fields)
		return fields, err
	}
	if data := c.FormValue("data"); data != "" {
		err := json.Unmarshal([]byte(data), &fields)
		return fields, err
	}
	for name := range c.Form {
		fields[name] = c.Form.Get(name)
	}
	return fields, nil
}

// convertToInt converts a value from decodeFields. It returns 0 for null and for other types.
func convertToInt(value any) int {
	switch typed := value.(type) {
	case int:
		return typed
	case float64:
		return int(typed)
	case string:
		number, _ := strconv.Atoi(typed)
		return number
	}
	return 0
}
