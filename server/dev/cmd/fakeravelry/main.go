// Command fakeravelry serves the fake Ravelry for development and browser tests.
package main

import (
	"flag"
	"log/slog"
	"net/http"
	"os"
	"strings"
	"time"

	"woolwren/server/dev/fakeravelry"
)

func main() {
	if err := run(); err != nil {
		slog.Error("fake Ravelry stopped", "error", err)
		os.Exit(1)
	}
}

func run() error {
	var config fakeravelry.Config
	address := flag.String("address", "127.0.0.1:8090", "listen address")
	flag.StringVar(&config.PublicURL, "public-url", "", "base of the URLs in responses (default: http://ADDRESS)")
	flag.StringVar(&config.SeedDirectory, "seed-directory", "dev/seed", "directory of the seed files")
	flag.StringVar(&config.OAuthVersion, "oauth-version", "", "2.0 or 2.1 (default: accept both)")
	flag.DurationVar(&config.TokenLifetime, "token-lifetime", 0, "access token lifetime (default: that of the OAuth version)")
	flag.Func("redirect-uri", "registered redirect URI; can be repeated", func(uri string) error {
		config.RedirectURIs = append(config.RedirectURIs, uri)
		return nil
	})
	flag.Parse()
	if config.PublicURL == "" {
		config.PublicURL = "http://" + *address
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")

	fake, err := fakeravelry.New(config)
	if err != nil {
		return err
	}
	slog.Info("fake Ravelry is listening", "url", config.PublicURL)
	server := &http.Server{Addr: *address, Handler: fake, ReadHeaderTimeout: 10 * time.Second}
	return server.ListenAndServe()
}
