package httpapi

import (
	"cmp"
	"context"
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// statusClientClosed is the conventional log status of a request that its client abandoned.
const statusClientClosed = 499

// requestRecord collects what inner layers learn about a request, for its log line.
type requestRecord struct {
	request *http.Request
	userID  int64
	err     error
}

type requestRecordKey struct{}

func getRequestRecord(ctx context.Context) *requestRecord {
	return ctx.Value(requestRecordKey{}).(*requestRecord)
}

// getRequest gives a strict handler the underlying request.
func getRequest(ctx context.Context) *http.Request { return getRequestRecord(ctx).request }

// newObserver logs and measures each request. It records the route pattern and never the URL,
// headers or body, which can hold secrets and members' text.
func newObserver(logger *slog.Logger, registerer prometheus.Registerer) func(http.Handler) http.Handler {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "woolwren_http_request_duration_seconds",
		Help: "Duration of inbound requests.",
	}, []string{"route", "status"})

	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startedAt := time.Now()
			record := &requestRecord{request: r}
			writer := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			defer func() {
				duration, route := time.Since(startedAt), getRouteName(r)
				status := cmp.Or(writer.Status(), http.StatusSwitchingProtocols)
				if record.err != nil && r.Context().Err() != nil {
					status = statusClientClosed
				}
				durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
				record.log(r.Context(), logger, route, status, duration)
			}()
			next.ServeHTTP(writer, r.WithContext(context.WithValue(r.Context(), requestRecordKey{}, record)))
		})
	}
}

func getRouteName(r *http.Request) string {
	pattern := chi.RouteContext(r.Context()).RoutePattern()
	if pattern == "" {
		return "unmatched"
	}
	return r.Method + " " + pattern
}

func (r *requestRecord) log(ctx context.Context, logger *slog.Logger, route string, status int, duration time.Duration) {
	attributes := []slog.Attr{
		slog.String("route", route),
		slog.Int("status", status),
		slog.Int64("duration_ms", duration.Milliseconds()),
	}
	if r.userID != 0 {
		attributes = append(attributes, slog.Int64("user_id", r.userID))
	}
	// The message of a decoding error can quote the request.
	if r.err != nil && status == http.StatusBadRequest {
		attributes = append(attributes, slog.String("error", string(classifyError(r.err).Code)))
	} else if r.err != nil {
		attributes = append(attributes, slog.String("error", r.err.Error()))
	}
	level := slog.LevelInfo
	if status >= http.StatusInternalServerError {
		level = slog.LevelError
	}
	logger.LogAttrs(ctx, level, "request", attributes...)
}
