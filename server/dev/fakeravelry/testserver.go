package fakeravelry

import (
	"net/http/httptest"
	"path/filepath"
	"runtime"
	"testing"
)

// Start serves a new fake on a free loopback port until the test ends. It sets
// config.PublicURL, and config.SeedDirectory defaults to the repository's dev/seed.
func Start(t testing.TB, config Config) *Server {
	t.Helper()
	if config.SeedDirectory == "" {
		_, sourcePath, _, _ := runtime.Caller(0)
		config.SeedDirectory = filepath.Join(filepath.Dir(sourcePath), "..", "..", "..", "dev", "seed")
	}
	httpServer := httptest.NewUnstartedServer(nil)
	t.Cleanup(httpServer.Close)
	config.PublicURL = "http://" + httpServer.Listener.Addr().String()
	fake, err := New(config)
	if err != nil {
		t.Fatalf("create fake Ravelry: %v", err)
	}
	t.Cleanup(fake.Close)
	httpServer.Config.Handler = fake
	httpServer.Start()
	return fake
}
