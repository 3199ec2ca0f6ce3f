package ravelry

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// startFileHost returns the URL of a server for handler, and a Downloader that allows only it.
func startFileHost(t *testing.T, config Config, handler http.HandlerFunc) (string, *Downloader) {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	config.DownloadHosts = []string{server.Listener.Addr().String()}
	return server.URL, NewDownloader(NewClient(config))
}

func TestDefaultAllowlistMatchesWholeLabels(t *testing.T) {
	downloader := NewDownloader(NewClient(Config{}))
	for host, expected := range map[string]bool{
		"www.ravelry.com":            true,
		"WWW.Ravelry.com":            true,
		"downloads.s3.amazonaws.com": true,
		"notravelry.com":             false,
		"www.ravelry.com.test":       false,
		"www.ravelry.com:8080":       false,
		"":                           false,
	} {
		assert.Equal(t, expected, downloader.isHostAllowed(host), host)
	}
}

func TestDownloadUsesHTTPSIfWebsiteDoes(t *testing.T) {
	server := httptest.NewTLSServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(w, "%PDF-1.7")
	}))
	t.Cleanup(server.Close)
	host := server.Listener.Addr().String()
	client := NewClient(Config{WebURL: server.URL, DownloadHosts: []string{host}}, WithTransportWrapper(func(http.RoundTripper) http.RoundTripper {
		return server.Client().Transport
	}))

	download, err := NewDownloader(client).Open(t.Context(), "http://"+host+"/dls/1/2")

	require.NoError(t, err)
	defer download.Close()
	assert.True(t, download.IsPDF)
}

func TestRedirectLoopFails(t *testing.T) {
	hostURL, downloader := startFileHost(t, Config{}, func(w http.ResponseWriter, r *http.Request) {
		http.Redirect(w, r, "/again", http.StatusFound)
	})

	_, err := downloader.Open(t.Context(), hostURL)

	assert.ErrorIs(t, err, ErrUnavailable)
}

func TestUnresponsiveHostTimesOut(t *testing.T) {
	hostURL, downloader := startFileHost(t, Config{Timeout: time.Millisecond}, func(_ http.ResponseWriter, r *http.Request) {
		<-r.Context().Done()
	})

	_, err := downloader.Open(t.Context(), hostURL)

	assert.ErrorIs(t, err, ErrUnavailable)
}

func TestChooserListsEachFileOnce(t *testing.T) {
	page := strings.Join([]string{
		`<a href="/account/login">Log in</a>`,
		`<a href="/dl/north-loft/7?filename=M%C3%BCtze+A%26B.pdf&amp;source=icon"><img src="icon.png"></a>`,
		`<A HREF='/dl/north-loft/7?filename=M%C3%BCtze+A%26B.pdf'>Download</A>`,
		`<a href="/dl/north-loft/8">Charts</a>`,
	}, "\r\n")
	hostURL, downloader := startFileHost(t, Config{}, func(w http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(w, page) })
	download, err := downloader.Open(t.Context(), hostURL)
	require.NoError(t, err)
	defer download.Close()
	expected := []ChooserLink{
		{ID: "7", Filename: "Mütze A&B.pdf", URL: hostURL + "/dl/north-loft/7?filename=M%C3%BCtze+A%26B.pdf&source=icon"},
		{ID: "8", Filename: "8.pdf", URL: hostURL + "/dl/north-loft/8"},
	}

	actual, err := download.ReadChooserLinks()

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}
