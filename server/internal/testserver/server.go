// Package testserver runs the fully wired server for a test, with its own PostgreSQL schema, Redis
// namespace, fake Ravelry, SMTP sink and clock. DATABASE_URL and REDIS_URL select the data stores.
package testserver

import (
	"cmp"
	"context"
	"crypto/rand"
	"encoding/base64"
	"io"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/dev/smtpsink"
	"woolwren/server/internal/app"
	"woolwren/server/internal/redisstore"
)

// ReturnURI is the app URI on the test server's allowlist.
const ReturnURI = "woolwren://auth"

// Server is one instance. Instances from StartInstance share the fields from Ravelry on.
type Server struct {
	URL        string
	MetricsURL string
	App        *app.App
	// Environment is the configuration that the instance started with.
	Environment map[string]string

	Ravelry *fakeravelry.Server
	Mail    *smtpsink.Sink
	Clock   *Clock
	Pool    *pgxpool.Pool
	Redis   *redisstore.Client

	logs       *logBuffer
	httpClient *http.Client
	stop       func()
}

type settings struct {
	environment map[string]string
	setUp       func(*app.App)
}

// Option customizes an instance.
type Option func(*settings)

// WithEnv sets an environment variable of the instance.
func WithEnv(name, value string) Option {
	return func(s *settings) { s.environment[name] = value }
}

// WithSetUp calls setUp after the instance is wired and before it serves.
func WithSetUp(setUp func(*app.App)) Option {
	return func(s *settings) { s.setUp = setUp }
}

// GenerateTokenKey returns a new element for TOKEN_KEYS.
func GenerateTokenKey() string {
	key := make([]byte, 32)
	_, _ = rand.Read(key) // rand.Read never fails.
	return base64.StdEncoding.EncodeToString(key)
}

// Start runs a server until the test ends.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	return Prepare(t, cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")).StartInstance(t, options...)
}

// Prepare creates the data stores, stand-ins and Environment of a server, and runs no instance.
func Prepare(t testing.TB, redisURL string) *Server {
	t.Helper()
	name := "test_" + strings.ToLower(rand.Text())
	shared := &Server{Clock: &Clock{}, logs: &logBuffer{}}
	t.Cleanup(func() {
		if t.Failed() {
			t.Log("server log:\n" + shared.GetLogs())
		}
	})
	databaseURL, pool := createSchema(t, name)
	shared.Pool = pool
	shared.Redis = createNamespace(t, redisURL, name)
	shared.Ravelry = fakeravelry.Start(t, fakeravelry.Config{Now: shared.Clock.Now})
	sink, err := smtpsink.Start("127.0.0.1:0", nil)
	require.NoError(t, err)
	t.Cleanup(sink.Stop)
	shared.Mail = sink

	ravelryURL := shared.Ravelry.URL()
	shared.Environment = map[string]string{
		"DATABASE_URL":           databaseURL,
		"REDIS_URL":              redisURL,
		"REDIS_NAMESPACE":        name,
		"TOKEN_KEYS":             GenerateTokenKey(),
		"ALLOWED_RETURN_URIS":    ReturnURI,
		"RAVELRY_CLIENT_ID":      fakeravelry.ClientID,
		"RAVELRY_CLIENT_SECRET":  fakeravelry.ClientSecret,
		"RAVELRY_API_URL":        ravelryURL,
		"RAVELRY_AUTH_URL":       ravelryURL,
		"RAVELRY_WEB_URL":        ravelryURL,
		"RAVELRY_SHORT_LINK_URL": ravelryURL + "/ravel.me",
		"RAVELRY_DOWNLOAD_HOSTS": strings.TrimPrefix(ravelryURL, "http://"),
		"MEDIA_DIRECTORY":        t.TempDir(),
		"SMTP_URL":               sink.URL(),
		"MAIL_FROM":              "server@woolwren.test",
		"OPERATOR_EMAIL":         "operator@woolwren.test",
		"PHOTO_POLL_INTERVAL":    "5ms",
		"JOB_POLL_INTERVAL":      "25ms",
		"JOB_RETRY_DELAY":        "10ms",
		// No test may fail because the machine is slow.
		"DATABASE_TIMEOUT": waitTimeout.String(),
		"RAVELRY_TIMEOUT":  waitTimeout.String(),
		"REDIS_TIMEOUT":    waitTimeout.String(),
	}
	return shared
}

// WithURL returns a Server whose clients call the instance at url.
func (s *Server) WithURL(url string) *Server {
	instance := *s
	instance.URL = url
	instance.httpClient = &http.Client{
		Transport:     &http.Transport{ExpectContinueTimeout: waitTimeout},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return &instance
}

// StartInstance runs another instance with the same configuration and data stores.
func (s *Server) StartInstance(t testing.TB, options ...Option) *Server {
	t.Helper()
	listener, metricsListener := listenOnLoopback(t), listenOnLoopback(t)
	instance := s.WithURL("http://" + listener.Addr().String())
	instance.MetricsURL = "http://" + metricsListener.Addr().String()
	current := settings{environment: maps.Clone(s.Environment), setUp: func(*app.App) {}}
	if s.URL == "" {
		// Later instances keep the first one's public URL, as behind a load balancer.
		current.environment["PUBLIC_URL"] = instance.URL
	}
	for _, option := range options {
		option(&current)
	}
	instance.Environment = current.environment

	config, err := app.LoadConfig(current.environment)
	require.NoError(t, err)
	instance.App, err = app.New(t.Context(), config, slog.New(slog.NewTextHandler(s.logs, nil)), s.Clock.Now)
	require.NoError(t, err)
	current.setUp(instance.App)

	ctx, cancel := context.WithCancel(context.Background())
	serveErr := make(chan error, 1)
	go func() { serveErr <- instance.App.Serve(ctx, listener, metricsListener) }()
	instance.stop = sync.OnceFunc(func() {
		instance.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(t, <-serveErr)
		instance.App.Close()
	})
	t.Cleanup(func() {
		// A call that an injected fault holds would delay the graceful shutdown.
		s.Ravelry.Close()
		instance.stop()
	})
	return instance
}

// Stop shuts the instance down gracefully.
func (s *Server) Stop() { s.stop() }

// GetLogs returns what all instances have logged.
func (s *Server) GetLogs() string { return s.logs.String() }

// GetLogWriter returns the destination of the log, for an instance in another process.
func (s *Server) GetLogWriter() io.Writer { return s.logs }

// RunScheduledJob runs a periodic job, such as "expire:TABLE", to completion.
func (s *Server) RunScheduledJob(t testing.TB, jobType string) {
	t.Helper()
	require.NoError(t, s.App.Jobs().RunScheduledJob(t.Context(), jobType))
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(t testing.TB, table string) int {
	t.Helper()
	var rowCount int
	require.NoError(t, s.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

// CountMediaFiles returns the number of files in MEDIA_DIRECTORY.
func (s *Server) CountMediaFiles(t testing.TB) int {
	t.Helper()
	entries, err := os.ReadDir(s.Environment["MEDIA_DIRECTORY"])
	require.NoError(t, err)
	return len(entries)
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
