package app

import (
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

func newMetricsRegistry() *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	return registry
}

func (a *App) measureRavelryCalls(transport http.RoundTripper) http.RoundTripper {
	durations := promauto.With(a.metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "woolwren_ravelry_request_duration_seconds",
		Help: "Time until Ravelry's response headers.",
	}, []string{"method", "code"})
	return promhttp.InstrumentRoundTripperDuration(durations, transport)
}

func (a *App) measurePool() {
	promauto.With(a.metrics).NewGaugeFunc(prometheus.GaugeOpts{
		Name: "woolwren_postgres_acquired_connections",
		Help: "PostgreSQL connections in use.",
	}, func() float64 { return float64(a.pool.Stat().AcquiredConns()) })
}
