package httpapi

import (
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v4"

	contract "woolwren/server/api"
	"woolwren/server/internal/apperror"
)

func serveThroughMiddleware(handler http.HandlerFunc) *httptest.ResponseRecorder {
	router := chi.NewRouter()
	router.Use(newObserver(slog.New(slog.DiscardHandler), prometheus.NewRegistry()), addETag, recoverPanic)
	router.Get("/", handler)
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/", nil))
	return recorder
}

func TestEveryErrorCodeOfTheContractHasAStatus(t *testing.T) {
	var document struct {
		Components struct {
			Schemas map[string]struct{ Enum []apperror.Code }
		}
	}
	require.NoError(t, yaml.Unmarshal(contract.OpenAPI, &document))
	expected := document.Components.Schemas["ErrorCode"].Enum

	assert.Len(t, statusByCode, len(expected))
	for _, code := range expected {
		assert.Contains(t, statusByCode, code)
	}
}

func TestAPanicGivesAnInternalErrorWithoutItsCause(t *testing.T) {
	actual := serveThroughMiddleware(func(http.ResponseWriter, *http.Request) { panic("private cause") })

	assert.Equal(t, http.StatusInternalServerError, actual.Code)
	assert.JSONEq(t, `{"code":"internal","message":"internal error"}`, actual.Body.String())
}

func TestAnErrorDuringAStreamAbortsTheConnection(t *testing.T) {
	assert.PanicsWithValue(t, http.ErrAbortHandler, func() {
		serveThroughMiddleware(func(w http.ResponseWriter, r *http.Request) {
			_, _ = io.WriteString(w, "%PDF-")
			writeError(w, r, errors.New("the download was interrupted"))
		})
	})
}
