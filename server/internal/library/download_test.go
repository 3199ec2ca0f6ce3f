package library_test

import (
	"io"
	"net/http"
	"runtime"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

const storageRoute = "GET /storage/{id}/{filename}"

func startWithLibraryConsent(t *testing.T, options ...testserver.Option) (*testserver.Server, *testserver.Client) {
	t.Helper()
	server, client := startSignedIn(t, "wren", options...)
	client.GrantLibraryConsent(t)
	return server, client
}

func requirePDF(t *testing.T, response testserver.Response) {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Status, "body: %.200s", response.Body)
	require.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
	require.Equal(t, strconv.Itoa(len(response.Body)), response.Header.Get("Content-Length"))
	require.Equal(t, "%PDF-", string(response.Body[:5]))
}

// discardDownload returns the number of bytes received, without holding them in memory.
func discardDownload(t *testing.T, server *testserver.Server, client *testserver.Client, path string) (int64, error) {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+path, nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+client.Session.AccessToken)
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0, err
	}
	defer response.Body.Close()
	return io.Copy(io.Discard, response.Body)
}

func TestFreePDFNeedsNoLibraryConsent(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "wren")

	requirePDF(t, client.Get(t, freeSingleFilePattern+"/pdf"))
}

func TestSingleFreePDFIsFetchedOnce(t *testing.T) {
	t.Parallel()
	server, client := startSignedIn(t, "wren")

	requirePDF(t, client.Get(t, freeSingleFilePattern+"/pdf"))

	assert.Equal(t, 1, server.Ravelry.CountCalls("GET /dls/{store}/{id}"))
}

func TestFileIDSelectsOneOfSeveralFreeFiles(t *testing.T) {
	t.Parallel()
	server, client := startSignedIn(t, "wren")

	requirePDF(t, client.Get(t, freeMultiFilePattern+"/pdf?fileId=free-104-1042"))

	assert.Contains(t, server.Ravelry.ListCalls(storageRoute)[0].Path, "/storage/1042/")
}

func TestLibraryPDFDownloadsAfterConsent(t *testing.T) {
	t.Parallel()
	_, client := startWithLibraryConsent(t)

	requirePDF(t, client.Get(t, ownedPattern+"/pdf?fileId=library-1021"))
	requirePDF(t, client.Get(t, ownedVolume+"/pdf?fileId=library-1021"))
}

func TestDownloadIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "wren")
	for name, test := range map[string]struct {
		path           string
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		"no library consent":      {ownedPattern + "/pdf", 403, api.ErrorCodeLibraryConsentRequired},
		"not purchased":           {unownedPattern + "/pdf", 403, api.ErrorCodePurchaseRequired},
		"hosted elsewhere":        {externalPattern + "/pdf", 404, api.ErrorCodeNotFound},
		"no download":             {patternWithoutPDF + "/pdf", 404, api.ErrorCodeNotFound},
		"file of another pattern": {freeSingleFilePattern + "/pdf?fileId=library-1020", 404, api.ErrorCodeNotFound},
	} {
		t.Run(name, func(t *testing.T) {
			actual := client.Get(t, test.path)

			assert.Equal(t, test.expectedStatus, actual.Status)
			assert.Equal(t, test.expectedCode, actual.GetErrorCode(t))
		})
	}
}

func TestExpiredLibraryTokenAsksForConsentAgain(t *testing.T) {
	t.Parallel()
	server, client := startWithLibraryConsent(t)
	server.Ravelry.ExpireTokensWithScope("library-pdf")

	assert.Equal(t, api.ErrorCodeLibraryConsentRequired, client.Get(t, ownedPattern+"/pdf").GetErrorCode(t))
}

func TestDailyLimitIsReported(t *testing.T) {
	t.Parallel()
	server, client := startWithLibraryConsent(t)
	server.Ravelry.SetDownloads(fakeravelry.Downloads{DailyLimitReached: true})

	assert.Equal(t, api.ErrorCodeDownloadLimitReached, client.Get(t, ownedPattern+"/pdf").GetErrorCode(t))
}

func TestHTMLPageIsInvalidPDF(t *testing.T) {
	t.Parallel()
	server, client := startWithLibraryConsent(t)
	server.Ravelry.SetDownloads(fakeravelry.Downloads{Body: fakeravelry.BodyHTML})

	for _, resource := range []string{freeSingleFilePattern, freeMultiFilePattern, ownedPattern} {
		assert.Equal(t, api.ErrorCodeInvalidPdf, client.Get(t, resource+"/pdf").GetErrorCode(t), resource)
	}
}

func TestTruncatedFileAbortsResponse(t *testing.T) {
	t.Parallel()
	server, client := startWithLibraryConsent(t)
	server.Ravelry.SetDownloads(fakeravelry.Downloads{Body: fakeravelry.BodyTruncated})

	_, err := discardDownload(t, server, client, ownedPattern+"/pdf")

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestRefusalByFileHostDoesNotEndSession(t *testing.T) {
	t.Parallel()
	server, client := startSignedIn(t, "wren")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: storageRoute, Status: http.StatusUnauthorized})

	assert.Equal(t, api.ErrorCodeUpstreamUnavailable, client.Get(t, freeSingleFilePattern+"/pdf").GetErrorCode(t))
}

func TestPDFIsNotServedToAnotherMember(t *testing.T) {
	t.Parallel()
	server, owner := startWithLibraryConsent(t)
	requirePDF(t, owner.Get(t, ownedPattern+"/pdf"))
	other := server.SignIn(t, "newbie")

	assert.Equal(t, api.ErrorCodePurchaseRequired, other.Get(t, ownedPattern+"/pdf").GetErrorCode(t))
	assert.Equal(t, api.ErrorCodeNotFound, other.Get(t, ownedVolume+"/pdf").GetErrorCode(t))
}

func TestPDFForbidsCaching(t *testing.T) {
	t.Parallel()
	_, client := startWithLibraryConsent(t)

	assert.Equal(t, "no-store", client.Get(t, ownedPattern+"/pdf").Header.Get("Cache-Control"))
}

func TestUnlistedHostIsNeverContacted(t *testing.T) {
	t.Parallel()
	server, client := startWithLibraryConsent(t)
	storage := fakeravelry.Start(t, fakeravelry.Config{})
	server.Ravelry.SetDownloads(fakeravelry.Downloads{StorageURL: storage.URL()})

	for _, resource := range []string{freeSingleFilePattern, ownedPattern} {
		assert.Equal(t, api.ErrorCodeUpstreamUnavailable, client.Get(t, resource+"/pdf").GetErrorCode(t), resource)
	}

	assert.Zero(t, storage.CountCalls(""))
}

func TestAllowlistedHostReceivesNoToken(t *testing.T) {
	t.Parallel()
	server, client := startWithLibraryConsent(t)
	storage := fakeravelry.Start(t, fakeravelry.Config{})
	server.Ravelry.SetDownloads(fakeravelry.Downloads{StorageURL: storage.URL()})
	hosts := strings.ReplaceAll(server.Ravelry.URL()+","+storage.URL(), "http://", "")
	client = server.StartInstance(t, testserver.WithEnv("RAVELRY_DOWNLOAD_HOSTS", hosts)).NewClient(client.Session)

	requirePDF(t, client.Get(t, freeSingleFilePattern+"/pdf"))
	requirePDF(t, client.Get(t, ownedPattern+"/pdf"))

	calls := storage.ListCalls(storageRoute)
	require.NotEmpty(t, calls)
	for _, call := range calls {
		assert.Empty(t, call.Header.Get("Authorization"))
	}
}

func TestLogHoldsNoSignedURL(t *testing.T) {
	t.Parallel()
	server, client := startWithLibraryConsent(t)
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: storageRoute, Disconnect: true})

	client.Get(t, ownedPattern+"/pdf")

	testserver.WaitUntil(t, func() bool { return strings.Contains(server.GetLogs(), "a download URL") })
	assert.NotContains(t, server.GetLogs(), "Signature")
}

// It is not parallel, because it measures the allocations of the whole process.
func TestLargePDFStreamsWithConstantMemory(t *testing.T) {
	const maxAllocatedBytes = fakeravelry.LargePDFBytes / 10
	server, client := startWithLibraryConsent(t)
	requirePDF(t, client.Get(t, ownedPattern+"/pdf"))
	server.Ravelry.SetDownloads(fakeravelry.Downloads{Body: fakeravelry.BodyLarge})
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	receivedBytes, err := discardDownload(t, server, client, ownedPattern+"/pdf")
	runtime.ReadMemStats(&after)

	require.NoError(t, err)
	require.EqualValues(t, fakeravelry.LargePDFBytes, receivedBytes)
	allocatedBytes := after.TotalAlloc - before.TotalAlloc
	t.Logf("allocated %d bytes for a PDF of %d bytes", allocatedBytes, receivedBytes)
	assert.Less(t, allocatedBytes, uint64(maxAllocatedBytes))
}
