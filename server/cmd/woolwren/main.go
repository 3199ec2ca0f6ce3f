// Command woolwren is the Woolwren server. docs/deployment.md lists its environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"woolwren/server/internal/app"
)

var errUsage = errors.New("usage: woolwren [" + checkCommand + " | " + eraseCommand + " USER_ID]")

func main() {
	if err := run(); err != nil {
		// Some drivers' errors span several lines.
		fmt.Fprintln(os.Stderr, "woolwren:", strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func run() error {
	environment, arguments := env.ToMap(os.Environ()), os.Args[1:]
	if slices.Equal(arguments, []string{checkCommand}) {
		return checkRavelry(context.Background(), environment, os.Stdin, os.Stdout)
	}

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// A second signal ends the process without waiting for the graceful shutdown.
	context.AfterFunc(ctx, stop)

	config, err := app.LoadConfig(environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: config.LogLevel}))
	redis.SetLogger(redisLogger{logger})
	return runCommand(ctx, config, logger, arguments)
}

func runCommand(ctx context.Context, config app.Config, logger *slog.Logger, arguments []string) error {
	switch {
	case len(arguments) == 0:
		return serveAPI(ctx, config, logger)
	case arguments[0] == eraseCommand:
		return eraseMember(ctx, config, logger, arguments[1:])
	default:
		return errUsage
	}
}

func serveAPI(ctx context.Context, config app.Config, logger *slog.Logger) error {
	server, err := app.New(ctx, config, logger, time.Now)
	if err != nil {
		return err
	}
	defer server.Close()

	listener, err := net.Listen("tcp", config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("cannot listen on HTTP_ADDRESS: %w", err)
	}
	var metricsListener net.Listener
	if config.MetricsAddress != "" {
		if metricsListener, err = net.Listen("tcp", config.MetricsAddress); err != nil {
			return fmt.Errorf("cannot listen on METRICS_ADDRESS: %w", err)
		}
	}
	logger.Info("listening", "address", listener.Addr().String())
	return server.Serve(ctx, listener, metricsListener)
}

// redisLogger logs at debug level, because go-redis also returns these failures to its caller.
type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, args...))
}
