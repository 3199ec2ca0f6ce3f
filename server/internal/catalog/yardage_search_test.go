package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

func getLargestYards(pattern api.PatternSummary) *int {
	switch {
	case len(pattern.Sizes) > 0:
		return &pattern.Sizes[len(pattern.Sizes)-1].Yards
	case pattern.MaxYards != nil:
		return pattern.MaxYards
	default:
		return pattern.MinYards
	}
}

func TestYardageSearchReturnsExactlyThePatternsWithinTheLimitOfTheirWeight(t *testing.T) {
	_, client := startAsWren(t)
	limits := map[string]int{"dk": 600, "fingering": 300}
	var expected []api.PatternSummary
	for _, pattern := range searchAllPages(t, client, "weight=dk&weight=fingering") {
		if yards := getLargestYards(pattern); yards != nil && *yards <= limits[pattern.Weight.Values[0]] {
			expected = append(expected, pattern)
		}
	}
	require.Greater(t, len(expected), 40, "the seed must fill several pages")

	actual := searchAllPages(t, client, "yardage=dk:600&yardage=fingering:300")

	assert.Equal(t, listIDs(expected), listIDs(actual))
}

func TestYardageSearchRequiresTheYardageOfTheApplicableSize(t *testing.T) {
	_, client := startAsWren(t)
	// The pattern's sizes need 320 to 1,280 yards.
	for query, expected := range map[string]bool{
		"yardage=dk:1280":                  true,
		"yardage=dk:1279":                  false,
		"yardage=dk:320&smallerSizes=true": true,
		"yardage=dk:319&smallerSizes=true": false,
		"yardage=dk:1280&yardage=dk:100":   true,
		"yardage=dk:100&yardage=aran:5000": false,
	} {
		t.Run(query, func(t *testing.T) {
			ids := listIDs(searchAllPages(t, client, "query=long+shore+pullover&"+query))

			if expected {
				assert.Contains(t, ids, int64(longShorePulloverID))
			} else {
				assert.NotContains(t, ids, int64(longShorePulloverID))
			}
		})
	}
}

func TestYardageSearchReturnsTwentyRowsAndNoTotal(t *testing.T) {
	_, client := startAsWren(t)

	actual := searchPatterns(t, client, "yardage=dk:5000")

	assert.Len(t, actual.Items, 20)
	assert.Nil(t, actual.Total)
}

// It is not parallel, because loading three pages of patterns must fit in one request on a busy machine.
func TestYardageSearchReadsAtMostThreeUpstreamPages(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn(t, "wren")

	actual := searchPatterns(t, client, "yardage=dk:1&yardage=fingering:1&yardage=worsted:1&yardage=jumbo:5000")

	assert.Equal(t, 3, server.Ravelry.CountCalls(searchRoute))
	assert.Equal(t, new("4"), actual.NextCursor)
}

func TestYardageSearchOutsideTheWeightFilterMakesNoUpstreamCall(t *testing.T) {
	server, client := startAsWren(t)

	actual := searchPatterns(t, client, "yardage=dk:600&weight=lace")

	assert.Empty(t, actual.Items)
	assert.Zero(t, server.Ravelry.CountCalls(searchRoute))
}
