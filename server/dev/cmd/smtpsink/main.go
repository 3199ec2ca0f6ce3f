// Command smtpsink accepts mail over SMTP and writes each message to standard output.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"woolwren/server/dev/smtpsink"
)

func main() {
	address := flag.String("address", "127.0.0.1:1025", "listen address")
	flag.Parse()

	sink, err := smtpsink.Start(*address, func(message smtpsink.Message) {
		fmt.Printf("mail from %s to %s\n%s\n", message.From, strings.Join(message.Recipients, ", "), message.Data)
	})
	if err != nil {
		slog.Error("SMTP sink did not start", "error", err)
		os.Exit(1)
	}
	defer sink.Stop()
	slog.Info("SMTP sink is listening", "url", sink.URL())

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	<-ctx.Done()
}
