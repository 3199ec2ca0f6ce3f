// Command loadgen sends GET requests to the loopback URLs in its arguments, in rotation, and prints
// their throughput and latency as JSON. It fails on any response other than 200.
package main

import (
	"context"
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"math"
	"net"
	"net/http"
	"os"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	maxRequestsPerClient = 20_000
	requestTimeout       = 30 * time.Second
)

type summary struct {
	RequestsPerSecond float64 `json:"requestsPerSecond"`
	P50Ms             float64 `json:"p50Ms"`
	P99Ms             float64 `json:"p99Ms"`
}

func main() {
	if err := run(); err != nil {
		slog.Error("load generation failed", "error", err)
		os.Exit(1)
	}
}

func run() error {
	clientCount := flag.Int("clients", 64, "number of connections, each with one request in flight")
	duration := flag.Duration("duration", 10*time.Second, "time during which requests start")
	token := flag.String("token", "", "bearer token")
	flag.Parse()
	if flag.NArg() == 0 || *clientCount < 1 || *duration <= 0 {
		return errors.New("a URL is required, and -clients and -duration must be positive")
	}

	group, ctx := errgroup.WithContext(context.Background())
	requests, err := buildRequests(ctx, flag.Args(), *token)
	if err != nil {
		return err
	}
	latenciesByClient := make([][]time.Duration, *clientCount)
	startedAt := time.Now()
	for index := range latenciesByClient {
		group.Go(func() (err error) {
			latenciesByClient[index], err = runClient(requests, index, startedAt.Add(*duration))
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return err
	}
	elapsed := time.Since(startedAt)

	latencies := slices.Concat(latenciesByClient...)
	slices.Sort(latencies)
	return json.NewEncoder(os.Stdout).Encode(summary{
		RequestsPerSecond: float64(len(latencies)) / elapsed.Seconds(),
		P50Ms:             getQuantileMs(latencies, 0.5),
		P99Ms:             getQuantileMs(latencies, 0.99),
	})
}

func buildRequests(ctx context.Context, urls []string, token string) ([]*http.Request, error) {
	requests := make([]*http.Request, len(urls))
	for index, url := range urls {
		request, err := http.NewRequestWithContext(ctx, http.MethodGet, url, nil)
		if err != nil {
			return nil, err
		}
		if !net.ParseIP(request.URL.Hostname()).IsLoopback() {
			return nil, fmt.Errorf("host %q is not a loopback address", request.URL.Hostname())
		}
		request.Header.Set("Authorization", "Bearer "+token)
		// With an explicit header the server compresses, and the transport does not decompress.
		request.Header.Set("Accept-Encoding", "gzip")
		requests[index] = request
	}
	return requests, nil
}

// runClient sends requests on one connection, from firstIndex on, and returns their latencies.
func runClient(requests []*http.Request, firstIndex int, deadline time.Time) ([]time.Duration, error) {
	transport := &http.Transport{ResponseHeaderTimeout: requestTimeout}
	var latencies []time.Duration
	for count := range maxRequestsPerClient {
		startedAt := time.Now()
		if err := sendRequest(transport, requests[(firstIndex+count)%len(requests)]); err != nil {
			return nil, err
		}
		latencies = append(latencies, time.Since(startedAt))
		if time.Now().After(deadline) {
			break
		}
	}
	return latencies, nil
}

func sendRequest(transport *http.Transport, request *http.Request) (err error) {
	response, err := transport.RoundTrip(request)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, response.Body.Close()) }()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("GET %s returned %s", request.URL, response.Status)
	}
	_, err = io.Copy(io.Discard, response.Body)
	return err
}

func getQuantileMs(sortedLatencies []time.Duration, quantile float64) float64 {
	rank := int(math.Ceil(quantile * float64(len(sortedLatencies))))
	return float64(sortedLatencies[rank-1]) / float64(time.Millisecond)
}
