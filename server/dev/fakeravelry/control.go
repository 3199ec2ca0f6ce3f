package fakeravelry

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"slices"
	"time"
)

// handleControl registers POST /__control/{name}. The action receives the decoded JSON body and
// runs while Server.mutex is held. Its result is the JSON response; an error gives status 400.
func handleControl[Input any](s *Server, name string, action func(input Input) (any, error)) {
	s.router.Post("/__control/"+name, func(writer http.ResponseWriter, request *http.Request) {
		var input Input
		if err := decodeControlInput(request.Body, &input); err != nil {
			http.Error(writer, err.Error(), http.StatusBadRequest)
			return
		}
		s.runHandler(func(*call) http.Handler {
			result, err := action(input)
			if err != nil {
				return respondJSONStatus(http.StatusBadRequest, object{"error": err.Error()})
			}
			return respondJSON(result)
		}, nil).ServeHTTP(writer, request)
	})
}

func decodeControlInput(reader io.Reader, input any) error {
	body, err := io.ReadAll(reader)
	if err != nil || len(body) == 0 {
		return err
	}
	decoder := json.NewDecoder(bytes.NewReader(body))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(input); err != nil {
		return fmt.Errorf("decode control request: %w", err)
	}
	return nil
}

func (s *Server) registerControlRoutes() {
	s.router.Method(http.MethodGet, "/__control/health", respondJSON(object{}))
	handleControl(s, "reset", func(struct{}) (any, error) {
		s.resetState()
		return object{}, nil
	})
	handleControl(s, "faults", func(input struct {
		Fault
		DelayMilliseconds int
	}) (any, error) {
		input.Delay = time.Duration(input.DelayMilliseconds) * time.Millisecond
		s.faults.add(input.Fault)
		return object{}, nil
	})
	handleControl(s, "clear-faults", func(struct{}) (any, error) {
		s.faults.active = nil
		return object{}, nil
	})
	handleControl(s, "latency", func(input struct{ Milliseconds int }) (any, error) {
		s.faults.latency = time.Duration(input.Milliseconds) * time.Millisecond
		return object{}, nil
	})
	handleControl(s, "account-size", func(input struct{ StashEntryCount, ProjectCount int }) (any, error) {
		s.maxStashSize = input.StashEntryCount
		s.projects().projects = slices.DeleteFunc(s.projects().projects, func(p *project) bool {
			return p.Owner.Username == largeUsername && p.ID >= firstLargeProjectID+input.ProjectCount
		})
		return object{}, nil
	})
	handleControl(s, "calls", func(input struct{ Route string }) (any, error) {
		calls := s.faults.listCalls(input.Route)
		return object{"count": len(calls), "calls": append([]Call{}, calls...)}, nil
	})
	handleControl(s, "tokens", func(input struct {
		Username string
		Scopes   []string
	}) (any, error) {
		return s.mintToken(input.Username, input.Scopes)
	})
	handleControl(s, "expire-tokens", func(input struct{ Scope string }) (any, error) {
		s.oauth.expireTokens(input.Scope)
		return object{}, nil
	})
	handleControl(s, "revoke-access", func(input struct{ Username string }) (any, error) {
		s.oauth.revokeAccess(input.Username)
		return object{}, nil
	})
	handleControl(s, "token-lifetime", func(input struct{ Seconds int }) (any, error) {
		s.oauth.tokenLifetime = time.Duration(input.Seconds) * time.Second
		return object{}, nil
	})
	handleControl(s, "consent", func(input Consent) (any, error) {
		s.oauth.consent = input
		return object{}, nil
	})
}
