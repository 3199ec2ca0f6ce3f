package ravelry

import (
	"bufio"
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"mime"
	"net/http"
	"net/url"
	"path"
	"slices"
	"strings"
	"time"
)

const (
	// Unverified: download links and their redirects stay on these hosts.
	defaultDownloadHosts = "ravelry.com,*.ravelry.com,*.ravelrycache.com,s3.amazonaws.com,*.s3.amazonaws.com"
	maxDownloadRedirects = 5
	// pdfHeaderWindowBytes is the distance within which PDF readers accept the signature.
	pdfHeaderWindowBytes = 1024
)

// ErrHostNotAllowed means that a download URL or its redirect names a host outside the allowlist.
var ErrHostNotAllowed = errors.New("download host is not allowlisted")

// downloadOperation stands for every download in errors, whose URLs hold signatures.
var downloadOperation = Request{Method: http.MethodGet, Path: "a download URL"}

// Downloader fetches files from allowlisted hosts. It holds no token, so it cannot send one.
type Downloader struct {
	client       *Client
	allowedHosts []string
}

// Download is an open response. The caller must close it.
type Download struct {
	io.Reader
	// IsPDF tells whether the body starts with the PDF signature.
	IsPDF bool
	// SizeBytes is 0 if the length is unknown.
	SizeBytes int64
	Filename  string

	url    *url.URL
	body   io.Closer
	cancel context.CancelFunc
}

// Close ends the transfer.
func (d *Download) Close() error {
	defer d.cancel()
	return d.body.Close()
}

// NewDownloader returns a Downloader for the client's DownloadHosts.
func NewDownloader(client *Client) *Downloader {
	allowedHosts := client.config.DownloadHosts
	if len(allowedHosts) == 0 {
		allowedHosts = strings.Split(defaultDownloadHosts, ",")
	}
	downloader := &Downloader{client: client}
	for _, host := range allowedHosts {
		downloader.allowedHosts = append(downloader.allowedHosts, strings.ToLower(strings.TrimSpace(host)))
	}
	return downloader
}

// Open follows redirects and returns once the first bytes have arrived. The client's timeout
// applies until then, and only ctx afterwards.
func (d *Downloader) Open(ctx context.Context, rawURL string) (*Download, error) {
	ctx, cancel := context.WithCancel(ctx)
	timer := time.AfterFunc(d.client.config.Timeout, cancel)
	defer timer.Stop()

	response, err := d.followRedirects(ctx, rawURL) //nolint:bodyclose // Download.Close closes it.
	if err != nil {
		cancel()
		return nil, err
	}
	reader := bufio.NewReader(response.Body)
	download := &Download{
		Reader: reader, SizeBytes: max(response.ContentLength, 0), Filename: getFilename(response),
		url: response.Request.URL, body: response.Body, cancel: cancel,
	}
	header, err := reader.Peek(pdfHeaderWindowBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, errors.Join(downloadOperation.newTransportError(err), download.Close())
	}
	download.IsPDF = bytes.Contains(header, []byte("%PDF-"))
	return download, nil
}

func (d *Downloader) followRedirects(ctx context.Context, rawURL string) (*http.Response, error) {
	for range maxDownloadRedirects + 1 {
		response, err := d.sendRequest(ctx, rawURL)
		if err != nil || response.StatusCode == http.StatusOK {
			return response, err
		}
		_ = response.Body.Close()
		location, err := response.Location()
		if err != nil || response.StatusCode/100 != 3 {
			// No status of a file host says anything about the member's session.
			return nil, &Error{Kind: ErrUnavailable, Operation: downloadOperation.describe(), Status: response.StatusCode}
		}
		rawURL = location.String()
	}
	return nil, downloadOperation.newTransportError(fmt.Errorf("more than %d redirects", maxDownloadRedirects))
}

func (d *Downloader) sendRequest(ctx context.Context, rawURL string) (*http.Response, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, rawURL, nil)
	if err != nil {
		return nil, downloadOperation.newTransportError(err)
	}
	if !d.isHostAllowed(request.URL.Host) {
		return nil, downloadOperation.newTransportError(fmt.Errorf("%w: %q", ErrHostNotAllowed, request.URL.Host))
	}
	// Ravelry's records have http:// URLs for hosts that serve HTTPS.
	if strings.HasPrefix(d.client.WebURL(), "https://") {
		request.URL.Scheme = "https"
	}
	request.Header.Set("User-Agent", userAgent)
	// Transparent decompression would hide the length.
	request.Header.Set("Accept-Encoding", "identity")
	response, err := d.client.httpClient.Do(request)
	if err != nil {
		return nil, downloadOperation.newTransportError(err)
	}
	return response, nil
}

func (d *Downloader) isHostAllowed(host string) bool {
	host = strings.ToLower(host)
	return host != "" && slices.ContainsFunc(d.allowedHosts, func(allowed string) bool {
		if domain, isWildcard := strings.CutPrefix(allowed, "*."); isWildcard {
			return strings.HasSuffix(host, "."+domain)
		}
		return host == allowed
	})
}

func getFilename(response *http.Response) string {
	_, parameters, err := mime.ParseMediaType(response.Header.Get("Content-Disposition"))
	if err == nil && parameters["filename"] != "" {
		return parameters["filename"]
	}
	return path.Base(response.Request.URL.Path)
}
