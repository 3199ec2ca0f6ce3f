// Package fakeravelry is an HTTP server that speaks Ravelry's OAuth, API and web protocols, for
// development and tests. It imports nothing from internal/, so it is an independent reading of
// the protocol and cannot inherit a mistake of the real client.
package fakeravelry

import (
	"fmt"
	"math"
	"net/http"
	"sync"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/klauspost/compress/gzhttp"
)

// The only registered OAuth client.
const (
	ClientID     = "woolwren-dev"
	ClientSecret = "woolwren-dev-secret"
)

// Config holds the settings of a Server.
type Config struct {
	// SeedDirectory is the path of dev/seed.
	SeedDirectory string
	// PublicURL is the base of the URLs in responses, without a trailing slash.
	PublicURL string
	// RedirectURIs lists the registered redirect URIs. If it is empty, any URI is accepted.
	RedirectURIs []string
	// OAuthVersion is "2.0" or "2.1". If it is empty, the requested offline scope selects it.
	OAuthVersion string
	// TokenLifetime overrides the OAuth version's access token lifetime if it is not zero.
	TokenLifetime time.Duration
	// Now is the clock. The default is time.Now.
	Now func() time.Time
}

// Server is the fake. Its exported methods are safe for concurrent use.
type Server struct {
	config    Config
	catalog   *catalog
	router    chi.Router
	handler   http.Handler
	closed    chan struct{}
	closeOnce sync.Once

	// mutex guards the fields below. Route handlers and control actions run while it is held.
	mutex          sync.Mutex
	oauth          *oauthState
	faults         *faultState
	uploadedImages map[string][]byte
	downloads      Downloads
	maxStashSize   int
	lastID         int
	accounts       map[*user]*account
	// Each area is seeded at its first use, so that a test pays only for what it calls.
	projects func() *projectState
	boards   func() *boardState
}

// New returns a Server. The catalog of config.SeedDirectory is generated once per process.
func New(config Config) (*Server, error) {
	seededCatalog, err := loadCatalog(config.SeedDirectory)
	if err != nil {
		return nil, err
	}
	if config.Now == nil {
		config.Now = time.Now
	}
	compress, err := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{"application/json", "text/html"}), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("create gzip wrapper: %w", err)
	}
	s := &Server{config: config, catalog: seededCatalog, router: chi.NewRouter(), closed: make(chan struct{})}
	s.handler = compress(s.router)
	s.resetState()
	s.registerControlRoutes()
	s.registerOAuthRoutes()
	s.registerUserRoutes()
	s.registerImageRoutes()
	s.registerReferenceRoutes()
	s.registerPatternRoutes()
	s.registerYarnRoutes()
	s.registerStashRoutes()
	s.registerLibraryRoutes()
	s.registerDownloadRoutes()
	s.registerQueueRoutes()
	s.registerFavoriteRoutes()
	s.registerWebRoutes()
	s.registerProjectRoutes()
	s.registerBoardRoutes()
	return s, nil
}

// ServeHTTP implements http.Handler.
func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	s.handler.ServeHTTP(writer, request)
}

// URL returns the base URL of the API, OAuth and web paths.
func (s *Server) URL() string {
	return s.config.PublicURL
}

// Close disconnects the requests that a fault delays or hangs.
func (s *Server) Close() {
	s.closeOnce.Do(func() { close(s.closed) })
}

// Reset restores the seed data and removes all tokens, faults and call counts.
func (s *Server) Reset() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.resetState()
}

func (s *Server) resetState() {
	s.oauth = newOAuthState(s.config.TokenLifetime)
	s.faults = &faultState{}
	s.downloads = Downloads{}
	s.maxStashSize = math.MaxInt
	s.accounts = map[*user]*account{}
	s.uploadedImages = map[string][]byte{}
	s.projects = sync.OnceValue(s.seedProjects)
	s.boards = sync.OnceValue(s.seedBoards)
}

// firstCreatedID is greater than the id of every seed record.
const firstCreatedID = 900_000_000

// allocateID returns an id for a record that a request creates. Reset does not restart the
// sequence, so a client's cache never confuses two records.
func (s *Server) allocateID() int {
	s.lastID++
	return firstCreatedID + s.lastID
}

func (s *Server) now() time.Time {
	return s.config.Now()
}
