package fakeravelry

import (
	"math/rand/v2"
	"net/http"
	"net/url"
	"regexp"
	"strconv"
	"strings"
	"time"
)

// Fault changes how the fake answers the calls that match Route. The first fault that applies to
// a call is used.
type Fault struct {
	// Route is a route pattern ("GET /patterns/{id}.json"; parameter names are ignored) or a path
	// ("GET /patterns/1.json"). The method is optional. "" and "*" match every route.
	Route string `json:"route"`
	// Skip is the number of matching calls that pass before the fault applies.
	Skip int `json:"skip"`
	// Count is the number of calls to affect. 0 means no limit.
	Count int `json:"count"`
	// Probability is the chance that a call is affected, drawn from Seed. 0 means always.
	Probability float64 `json:"probability"`
	Seed        uint64  `json:"seed"`

	// Delay and Release postpone the call: by a duration, and until the channel is closed.
	Delay   time.Duration   `json:"-"`
	Release <-chan struct{} `json:"-"`

	// Status replaces the response. RetryAfterSeconds adds a Retry-After header to it.
	Status            int `json:"status"`
	RetryAfterSeconds int `json:"retryAfterSeconds"`
	// Hang sends nothing until the client disconnects.
	Hang bool `json:"hang"`
	// Disconnect closes the connection without a response.
	Disconnect bool `json:"disconnect"`
	// CommitThenDisconnect and CommitThenHang execute the call and discard its response.
	CommitThenDisconnect bool `json:"commitThenDisconnect"`
	CommitThenHang       bool `json:"commitThenHang"`
	// RefuseRefresh answers invalid_grant. It matches only refresh requests.
	RefuseRefresh bool `json:"refuseRefresh"`
}

// Call is the record of one request.
type Call struct {
	Method string      `json:"method"`
	Path   string      `json:"path"`
	Query  url.Values  `json:"query"`
	Header http.Header `json:"-"`
	// Body is empty if the request body is larger than maxRecordedBodyBytes.
	Body string `json:"body"`

	routePattern string
}

const maxRecordedBodyBytes = 128 << 10

type activeFault struct {
	Fault
	random                    *rand.Rand
	matchCount, affectedCount int
}

type faultState struct {
	active  []*activeFault
	latency time.Duration
	calls   []Call
}

// InjectFault adds a fault.
func (s *Server) InjectFault(fault Fault) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.faults.add(fault)
}

// ClearFaults removes all faults.
func (s *Server) ClearFaults() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.faults.active = nil
}

// SetLatency delays every call by latency.
func (s *Server) SetLatency(latency time.Duration) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.faults.latency = latency
}

// ListCalls returns the calls that match route (see Fault.Route), oldest first. A call is recorded
// on arrival, also if a fault affects it.
func (s *Server) ListCalls(route string) []Call {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.faults.listCalls(route)
}

// CountCalls returns the number of calls that match route.
func (s *Server) CountCalls(route string) int {
	return len(s.ListCalls(route))
}

func (state *faultState) add(fault Fault) {
	state.active = append(state.active, &activeFault{Fault: fault, random: newRandom(fault.Seed)})
}

func (state *faultState) listCalls(route string) []Call {
	return filterSlice(state.calls, func(record Call) bool { return record.matchesRoute(route) })
}

var routeParameter = regexp.MustCompile(`\{[^}]*\}`)

func (record Call) matchesRoute(route string) bool {
	path := strings.TrimPrefix(route, record.Method+" ")
	return path == "" || path == "*" || path == record.Path ||
		routeParameter.ReplaceAllString(path, "{}") == routeParameter.ReplaceAllString(record.routePattern, "{}")
}

func (fault *activeFault) appliesTo(record Call) bool {
	if !record.matchesRoute(fault.Route) || (fault.RefuseRefresh && !strings.Contains(record.Body, "grant_type=refresh_token")) {
		return false
	}
	fault.matchCount++
	if fault.matchCount <= fault.Skip || (fault.Count > 0 && fault.affectedCount >= fault.Count) {
		return false
	}
	return fault.Probability == 0 || fault.random.Float64() < fault.Probability
}

// recordCall returns the fault for the call, with the global latency added to its Delay.
func (s *Server) recordCall(c *call, routePattern string) Fault {
	record := Call{Method: c.Method, Path: c.URL.Path, Query: c.URL.Query(), Header: c.Header.Clone(), routePattern: routePattern}
	if len(c.body) <= maxRecordedBodyBytes {
		record.Body = string(c.body)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.faults.calls = append(s.faults.calls, record)
	var selected Fault
	for _, fault := range s.faults.active {
		if fault.appliesTo(record) {
			fault.affectedCount++
			selected = fault.Fault
			break
		}
	}
	selected.Delay += s.faults.latency
	return selected
}

func (s *Server) serveWithFaults(writer http.ResponseWriter, c *call, routePattern string, handler routeHandler) {
	fault := s.recordCall(c, routePattern)
	if fault.Delay > 0 {
		waitForChannel(s, c, time.After(fault.Delay))
	}
	if fault.Release != nil {
		waitForChannel(s, c, fault.Release)
	}
	if fault.CommitThenDisconnect || fault.CommitThenHang {
		s.runHandler(handler, c)
	}
	var response http.Handler
	switch {
	case fault.Hang, fault.CommitThenHang:
		waitForChannel[struct{}](s, c, nil)
	case fault.Disconnect, fault.CommitThenDisconnect:
		panic(http.ErrAbortHandler)
	case fault.RefuseRefresh:
		response = respondOAuthError(http.StatusBadRequest, "invalid_grant")
	case fault.Status != 0:
		if fault.RetryAfterSeconds > 0 {
			writer.Header().Set("Retry-After", strconv.Itoa(fault.RetryAfterSeconds))
		}
		response = respondStatus(fault.Status)
	default:
		response = s.runHandler(handler, c)
	}
	response.ServeHTTP(writer, c.Request)
}

// waitForChannel aborts the call if the client disconnects or the server closes first.
func waitForChannel[T any](s *Server, c *call, channel <-chan T) {
	select {
	case <-channel:
	case <-c.Context().Done():
		panic(http.ErrAbortHandler)
	case <-s.closed:
		panic(http.ErrAbortHandler)
	}
}
