package main

import (
	"bytes"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
)

var (
	consentURLPattern = regexp.MustCompile(`http\S+/oauth2/auth\S+`)
	outcomePattern    = regexp.MustCompile(`(?m)^(confirmed|FAILED|no data|not checked) +(\w+)`)
)

// terminal answers the command's prompt by consenting as username.
type terminal struct {
	fake     *fakeravelry.Server
	username string
	output   bytes.Buffer
}

func (term *terminal) Read(buffer []byte) (int, error) {
	redirectURL, err := term.fake.ApproveConsent(consentURLPattern.FindString(term.output.String()), term.username)
	if err != nil {
		return 0, err
	}
	return copy(buffer, " "+redirectURL+"\r\n"), io.EOF
}

func (term *terminal) listConstants(outcome string) []string {
	var constants []string
	for _, match := range outcomePattern.FindAllStringSubmatch(term.output.String(), -1) {
		if match[1] == outcome {
			constants = append(constants, match[2])
		}
	}
	return constants
}

func startTerminal(t *testing.T, username string) (*terminal, map[string]string) {
	t.Helper()
	t.Parallel()
	fake := fakeravelry.Start(t, fakeravelry.Config{RedirectURIs: []string{"https://woolwren.test/auth/redirect"}})
	return &terminal{fake: fake, username: username}, map[string]string{
		"PUBLIC_URL":             "https://woolwren.test/",
		"RAVELRY_CLIENT_ID":      fakeravelry.ClientID,
		"RAVELRY_CLIENT_SECRET":  fakeravelry.ClientSecret,
		"RAVELRY_TIMEOUT":        "1m",
		"RAVELRY_API_URL":        fake.URL(),
		"RAVELRY_AUTH_URL":       fake.URL(),
		"RAVELRY_WEB_URL":        fake.URL(),
		"RAVELRY_SHORT_LINK_URL": fake.URL() + "/ravel.me",
		"RAVELRY_DOWNLOAD_HOSTS": strings.TrimPrefix(fake.URL(), "http://"),
	}
}

func TestCheckAgainstTheFake(t *testing.T) {
	term, environment := startTerminal(t, "wren")

	require.NoError(t, checkRavelry(t.Context(), environment, term, &term.output), term.output.String())

	t.Run("confirms every checkable assumption", func(t *testing.T) {
		assert.NotEmpty(t, term.listConstants("confirmed"))
		assert.Empty(t, term.listConstants("no data"))
	})
	t.Run("names the assumptions that need a write", func(t *testing.T) {
		assert.Regexp(t, `not checked +firstQueueInsertPosition +needs a write`, term.output.String())
	})
	t.Run("sends only GET requests outside OAuth", func(t *testing.T) {
		for _, call := range term.fake.ListCalls("") {
			assert.True(t, call.Method == http.MethodGet || strings.HasPrefix(call.Path, "/oauth2/"), "%s %s", call.Method, call.Path)
		}
	})
	t.Run("revokes both of its tokens", func(t *testing.T) {
		assert.Equal(t, 2, term.fake.CountCalls("POST /oauth2/revoke"))
	})
}

func TestCheckReportsMissingDataOfAnEmptyAccountWithoutFailing(t *testing.T) {
	term, environment := startTerminal(t, "newbie")
	expected := []string{"forumSetsPath", "topicsPerPage", "postsPathFormat", "bookmarksPathFormat", "bundlePathFormat"}

	require.NoError(t, checkRavelry(t.Context(), environment, term, &term.output))

	assert.Equal(t, expected, term.listConstants("no data"))
}

func TestCheckFailsEachAssumptionThatRavelryContradicts(t *testing.T) {
	term, environment := startTerminal(t, "wren")
	// Each constant's pairs rewrite requests so that the fake contradicts it.
	rewritesByConstant := map[string][]string{
		"paidAvailability":        {"availability=-free", "availability="},
		"hookSizeParameter":       {"hooks=", "ignored="},
		"yardageRangeFormat":      {"yardage=0%7C", "yardage=0%7C1&ignored="},
		"yarnCompanyParameter":    {"yarn-company-link=", "ignored="},
		"yarnPermalinkPathFormat": {"/yarns/search", "/yarns/search", "/yarns/", "/unknown/"},
		"topicsPerPage":           {"topics.json?page=1&page_size=", "topics.json?ignored="},
		"memberListPageSize":      {"/queue/", "/unknown/"},
		"bookmarksPathFormat":     {"types=project", "types=pattern"},
		"bundlePathFormat":        {"/bundles/list", "/bundles/list", "/bundles/", "/bundles/list.json?ignored="},
	}
	replacer := strings.NewReplacer(slices.Concat(slices.Collect(maps.Values(rewritesByConstant))...)...)
	rewritingServer := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		rewritten := httptest.NewRequestWithContext(r.Context(), r.Method, replacer.Replace(r.RequestURI), r.Body)
		rewritten.Header = r.Header
		term.fake.ServeHTTP(w, rewritten)
	}))
	t.Cleanup(rewritingServer.Close)
	environment["RAVELRY_API_URL"] = rewritingServer.URL

	err := checkRavelry(t.Context(), environment, term, &term.output)

	require.ErrorContains(t, err, "a check failed")
	assert.ElementsMatch(t, slices.Collect(maps.Keys(rewritesByConstant)), term.listConstants("FAILED"))
}

func TestCheckFailsIfDownloadsUseAnUnlistedHost(t *testing.T) {
	term, environment := startTerminal(t, "wren")
	term.fake.SetDownloads(fakeravelry.Downloads{StorageURL: fakeravelry.Start(t, fakeravelry.Config{}).URL()})

	require.Error(t, checkRavelry(t.Context(), environment, term, &term.output))

	assert.Equal(t, []string{"defaultDownloadHosts"}, term.listConstants("FAILED"))
}

func TestCheckReportsADeniedConsent(t *testing.T) {
	term, environment := startTerminal(t, "")

	assert.ErrorContains(t, checkRavelry(t.Context(), environment, term, &term.output), "access_denied")
}

func TestCheckRefusesAnAddressOfAnotherRun(t *testing.T) {
	_, environment := startTerminal(t, "wren")
	input := strings.NewReader("https://woolwren.test/auth/redirect?code=a&state=b\n")

	assert.ErrorContains(t, checkRavelry(t.Context(), environment, input, io.Discard), "state")
}
