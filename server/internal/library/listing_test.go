package library_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

const (
	freeSingleFilePattern = "/patterns/101"
	ownedPattern          = "/patterns/102"
	freeMultiFilePattern  = "/patterns/104"
	externalPattern       = "/patterns/106"
	unownedPattern        = "/patterns/107"
	patternWithoutPDF     = "/patterns/111"
	ownedVolume           = "/library/1001001"
	volumeWithoutPDF      = "/library/1001004"
)

func startSignedIn(t *testing.T, username string, options ...testserver.Option) (*testserver.Server, *testserver.Client) {
	t.Helper()
	server := testserver.Start(t, options...)
	return server, server.SignIn(t, username)
}

func getListing(t *testing.T, client *testserver.Client, resource string) api.PdfListing {
	t.Helper()
	return testserver.Decode[api.PdfListing](t, client.Get(t, resource+"/files"))
}

func listFileIDs(listing api.PdfListing) []string {
	var ids []string
	for _, file := range listing.Files {
		ids = append(ids, file.ID)
	}
	return ids
}

func TestListingReportsAccessAndFiles(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "wren")
	for name, test := range map[string]struct {
		resource        string
		expectedAccess  api.PdfAccess
		expectedFileIDs []string
	}{
		"free with one file":      {freeSingleFilePattern, api.PdfAccessFree, []string{"free-101"}},
		"free with several files": {freeMultiFilePattern, api.PdfAccessFree, []string{"free-104-1040", "free-104-1041", "free-104-1042"}},
		"in the library":          {ownedPattern, api.PdfAccessLibrary, []string{"library-1020", "library-1021"}},
		"must be purchased":       {unownedPattern, api.PdfAccessPurchase, nil},
		"hosted elsewhere":        {externalPattern, api.PdfAccessExternal, nil},
		"no download":             {patternWithoutPDF, api.PdfAccessNone, nil},
		"volume with files":       {ownedVolume, api.PdfAccessLibrary, []string{"library-1020", "library-1021"}},
		"volume without files":    {volumeWithoutPDF, api.PdfAccessNone, nil},
	} {
		t.Run(name, func(t *testing.T) {
			actual := getListing(t, client, test.resource)

			assert.Equal(t, test.expectedAccess, actual.Access)
			assert.Equal(t, test.expectedFileIDs, listFileIDs(actual))
		})
	}
}

func TestListingOfFreeFileHasItsNameAndSize(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "wren")
	expectedSize := len(client.Get(t, freeSingleFilePattern+"/pdf").Body)

	actual := getListing(t, client, freeSingleFilePattern).Files[0]

	assert.Regexp(t, `^ember_star_beanie_\w+\.pdf$`, actual.Name)
	assert.EqualValues(t, expectedSize, *actual.SizeBytes)
}

func TestListingOfUnownedPatternLinksToCheckout(t *testing.T) {
	t.Parallel()
	server, client := startSignedIn(t, "wren")

	actual := getListing(t, client, unownedPattern).WebURL

	assert.Equal(t, server.Ravelry.URL()+"/patterns/library/tideline-toque?buy=1", *actual)
}

func TestListingOfExternalPatternLinksToItsSite(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "wren")

	actual := getListing(t, client, externalPattern).WebURL

	assert.Regexp(t, `^https?://.+/patterns/dusk-shawl$`, *actual)
}

func TestListingIsNotSharedBetweenMembers(t *testing.T) {
	t.Parallel()
	server, owner := startSignedIn(t, "wren")
	require.Equal(t, api.PdfAccessLibrary, getListing(t, owner, ownedPattern).Access)

	actual := getListing(t, server.SignIn(t, "newbie"), ownedPattern).Access

	assert.Equal(t, api.PdfAccessPurchase, actual)
}

func TestLibraryListsEveryPage(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "hoarder")

	actual := testserver.Decode[api.VolumeList](t, client.Get(t, "/library")).Items

	assert.Len(t, actual, 300)
}

func TestLibraryStartsWithNewestVolume(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "wren")

	actual := testserver.Decode[api.VolumeList](t, client.Get(t, "/library")).Items[0]

	assert.Equal(t, "Night Ferry", actual.Title)
	assert.EqualValues(t, 102, *actual.PatternID)
	assert.True(t, actual.HasDownloads)
}

func TestEmptyLibraryIsEmptyArray(t *testing.T) {
	t.Parallel()
	_, client := startSignedIn(t, "newbie")

	assert.JSONEq(t, `{"items": []}`, string(client.Get(t, "/library").Body))
}

func TestLibraryFailsIfOnePageFails(t *testing.T) {
	t.Parallel()
	server, client := startSignedIn(t, "hoarder")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: "GET /people/{username}/library/search.json", Skip: 1, Count: 1, Status: 500})

	assert.Equal(t, api.ErrorCodeUpstreamUnavailable, client.Get(t, "/library").GetErrorCode(t))
}
