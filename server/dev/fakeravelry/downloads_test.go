package fakeravelry_test

import (
	"bytes"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
)

const nightFerryLinkPath = "/product_attachments/1020/generate_download_link.json"

func getSignedURL(c apiClient) string {
	return c.get("/dls/1/101").header.Get("Location")
}

func TestSingleFreeFileRedirectsToPDF(t *testing.T) {
	c := startClient(t, "newbie").withToken("")

	actual := c.get(getSignedURL(c)).body

	require.Equal(t, "%PDF-", string(actual[:5]))
}

func TestSeveralFreeFilesGiveChooser(t *testing.T) {
	c := startClient(t, "newbie").withToken("")

	require.Equal(t, 3, bytes.Count(c.get("/dls/1/104").body, []byte("?filename=")))
}

func TestSignedURLRefusesBearerToken(t *testing.T) {
	c := startClient(t, "newbie")

	require.Equal(t, http.StatusBadRequest, c.get(getSignedURL(c)).status)
}

func TestTruncatedBodyEndsBeforeDeclaredLength(t *testing.T) {
	c := startClient(t, "newbie").withToken("")
	c.fake.SetDownloads(fakeravelry.Downloads{Body: fakeravelry.BodyTruncated})

	_, err := c.trySend(http.MethodGet, getSignedURL(c), "")

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestDownloadLinkNeedsLibraryScope(t *testing.T) {
	c := startClient(t, "wren")

	require.Equal(t, http.StatusForbidden, c.send(http.MethodPost, nightFerryLinkPath, "").status)
}

func TestDownloadLinkGives429After100Links(t *testing.T) {
	c := startClient(t, "wren", "library-pdf")
	for range 100 {
		require.Equal(t, http.StatusOK, c.send(http.MethodPost, nightFerryLinkPath, "").status)
	}

	require.Equal(t, http.StatusTooManyRequests, c.send(http.MethodPost, nightFerryLinkPath, "").status)
}
