package catalog_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
)

func TestSearchFilteredByHatsAndDKLabelsEveryRowSo(t *testing.T) {
	_, client := startAsWren(t)

	actual := searchAllPages(t, client, "query=hat&category=hat&weight=dk")

	require.NotEmpty(t, actual)
	for _, pattern := range actual {
		assert.Equal(t, new("Hat"), pattern.Category, pattern.Name)
		assert.Equal(t, &api.YarnWeight{Label: "DK", Values: []string{"dk"}}, pattern.Weight, pattern.Name)
	}
}

func TestSearchRowHasTheParsedSizes(t *testing.T) {
	_, client := startAsWren(t)
	expected := []api.PatternSize{
		{Label: "Child", Yards: 180}, {Label: "Teen", Yards: 205}, {Label: "Adult M", Yards: 230}, {Label: "Adult L", Yards: 260},
	}

	actual := searchPatterns(t, client, "query=ember+star+beanie").Items[0].Sizes

	assert.Equal(t, expected, actual)
}

func TestSearchPagesCoverEveryResultOnce(t *testing.T) {
	_, client := startAsWren(t)
	firstPage := searchPatterns(t, client, "category=hat")

	ids := listIDs(searchAllPages(t, client, "category=hat"))

	assert.Len(t, firstPage.Items, 20)
	assert.Len(t, ids, *firstPage.Total)
	assert.Len(t, slices.Compact(slices.Sorted(slices.Values(ids))), len(ids))
}

func TestSearchWithoutMatchesReturnsAnEmptyPage(t *testing.T) {
	_, client := startAsWren(t)
	expected := api.PatternPage{Items: []api.PatternSummary{}, Total: new(0)}

	actual := searchPatterns(t, client, "query="+url.QueryEscape("zzzz 🧶\x00\xff"))

	assert.Equal(t, expected, actual)
}

func TestSearchParametersMapToRavelryParameters(t *testing.T) {
	server, client := startAsWren(t)
	for _, testCase := range []struct{ query, parameter, expected string }{
		{"", "sort", "recently-popular"},
		{"query=cowl", "sort", "best"},
		{"sort=newest", "sort", "date"},
		{"weight=dk&weight=aran", "weight", "aran|dk"},
		{"size=baby", "fit", "baby"},
		{"price=free", "availability", "free"},
		{"price=paid", "availability", "-free"},
		{"price=free&price=paid&query=a", "availability", ""},
		{"pdf=yes&price=free", "availability", "ravelry+free"},
		{"pdf=yes&price=paid", "availability", "ravelry+-free"},
		{"inLibrary=true&pdf=yes", "availability", "library+ravelry"},
		{"needle=4.0mm", "needles", "4.0mm"},
		{"needle=4.0mm&craft=crochet", "hooks", "4.0mm"},
		{"needle=5.0mm&craft=crochet", "needles", ""},
		{"yardage=dk:600&yardage=aran:900", "yardage", "0|900"},
	} {
		t.Run(testCase.query, func(t *testing.T) {
			callCount := server.Ravelry.CountCalls(searchRoute)

			searchPatterns(t, client, testCase.query)

			actual := server.Ravelry.ListCalls(searchRoute)[callCount].Query.Get(testCase.parameter)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestRavelryAcceptsEveryOfferedFilterValue(t *testing.T) {
	_, client := startAsWren(t)
	for _, group := range getJSON[api.FilterGroupList](t, client, "/patterns/filters").Groups {
		query := url.Values{"query": {"zzzz"}}
		for _, option := range slices.Concat(group.Featured, group.Options) {
			query.Add(group.Key, option.Value)
		}

		response := client.Get(t, "/patterns?"+query.Encode())

		assert.Equal(t, http.StatusOK, response.Status, "%s: %s", group.Key, response.Body)
	}
}

func TestInvalidSearchIsRefusedWithoutAnUpstreamSearch(t *testing.T) {
	server, client := startAsWren(t)
	for _, query := range []string{
		"category=hats", "weight=dk|aran", "craft=weaving", "size=newborn", "price=cheap", "pdf=no", "language=ko",
		"needle=4mm", "sort=randomize", "cursor=0", "cursor=x", "cursor=5001", "cursor=1.-1", "inLibrary=maybe",
		"yardage=dk", "yardage=dk:-1", "yardage=heavy:100", "query=" + strings.Repeat("a", 201),
	} {
		assert.Equal(t, http.StatusBadRequest, client.Get(t, "/patterns?"+query).Status, query)
	}
	assert.Zero(t, server.Ravelry.CountCalls(searchRoute))
}

func TestSearchBisectsABatchThatIsNotFound(t *testing.T) {
	server, client := startAsWren(t)
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: batchRoute, Status: http.StatusNotFound, Count: 1})

	actual := searchPatterns(t, client, "")

	assert.Len(t, actual.Items, 20)
	assert.Equal(t, 3, server.Ravelry.CountCalls(batchRoute))
}

func TestLibrarySearchIsNotServedToAnotherMember(t *testing.T) {
	server, client := startAsWren(t)
	require.NotEmpty(t, searchPatterns(t, client, "inLibrary=true").Items)

	actual := searchPatterns(t, server.SignIn(t, "newbie"), "inLibrary=true").Items

	assert.Empty(t, actual)
}

func TestFilterGroupsStartWithCategoryWeightAndCraft(t *testing.T) {
	_, client := startAsWren(t)
	expected := []string{"category", "weight", "craft", "size", "price", "pdf", "language", "needle"}

	var actual []string
	for _, group := range getJSON[api.FilterGroupList](t, client, "/patterns/filters").Groups {
		actual = append(actual, group.Key)
	}

	assert.Equal(t, expected, actual)
}
