package app

import (
	"fmt"
	"log/slog"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"

	"woolwren/server/internal/events"
	"woolwren/server/internal/httpapi"
	"woolwren/server/internal/jobs"
	"woolwren/server/internal/ravelry"
)

// RavelryConfig is the part of Config that calls to Ravelry need.
type RavelryConfig struct {
	PublicURL string `env:"PUBLIC_URL,notEmpty" validate:"http_url"`
	Ravelry   ravelry.Config
}

// GetRedirectURL returns the redirect URI that is registered with the Ravelry key.
func (c RavelryConfig) GetRedirectURL() string { return c.buildPublicURL("/auth/redirect") }

func (c RavelryConfig) buildPublicURL(path string) string {
	return strings.TrimRight(c.PublicURL, "/") + path
}

// Config is the server's whole configuration. docs/deployment.md describes each variable.
type Config struct {
	RavelryConfig

	HTTPAddress       string        `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress    string        `env:"METRICS_ADDRESS"`
	LogLevel          slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	DatabaseURL       string        `env:"DATABASE_URL,notEmpty"`
	DatabaseTimeout   time.Duration `env:"DATABASE_TIMEOUT" envDefault:"5s" validate:"gt=0"`
	RedisURL          string        `env:"REDIS_URL,notEmpty"`
	RedisTimeout      time.Duration `env:"REDIS_TIMEOUT" envDefault:"3s" validate:"gt=0"`
	RedisNamespace    string        `env:"REDIS_NAMESPACE" envDefault:"woolwren"`
	TokenKeys         []string      `env:"TOKEN_KEYS,notEmpty"`
	AllowedReturnURIs []string      `env:"ALLOWED_RETURN_URIS,notEmpty" validate:"dive,uri"`

	HTTP   httpapi.Config
	Jobs   jobs.Config
	Events events.Config

	Projects ProjectsConfig
	Boards   BoardsConfig
}

// LoadConfig parses environment. Its error names each missing or invalid variable.
func LoadConfig(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	trimElements(config.AllowedReturnURIs)
	trimElements(config.HTTP.AllowedOrigins)
	return config, validateConfig(config)
}

// LoadRavelryConfig is LoadConfig for a command that uses no data store.
func LoadRavelryConfig(environment map[string]string) (RavelryConfig, error) {
	config, err := env.ParseAsWithOptions[RavelryConfig](env.Options{Environment: environment})
	if err != nil {
		return RavelryConfig{}, err
	}
	return config, validateConfig(config)
}

func validateConfig(config any) error {
	configValidator := validator.New(validator.WithRequiredStructEnabled())
	configValidator.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return name
	})
	if err := configValidator.Struct(config); err != nil {
		return fmt.Errorf("invalid configuration: %w", err)
	}
	return nil
}

func trimElements(values []string) {
	for index, value := range values {
		values[index] = strings.TrimSpace(value)
	}
}
