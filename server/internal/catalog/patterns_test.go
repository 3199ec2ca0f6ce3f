package catalog_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/httpapi/api"
)

func TestPatternDetailHasTheSummaryOfItsRow(t *testing.T) {
	_, client := startAsWren(t)
	expected := searchPatterns(t, client, "query=ember+star+beanie").Items[0]

	actual := getJSON[api.PatternDetail](t, client, fmt.Sprintf("/patterns/%d", expected.ID)).Summary

	assert.Equal(t, expected, actual)
}

func TestPatternDetailHasTheFieldsOfTheDetailScreen(t *testing.T) {
	server, client := startAsWren(t)

	actual := getJSON[api.PatternDetail](t, client, fmt.Sprintf("/patterns/%d", emberStarBeanieID))

	assert.Equal(t, server.Ravelry.URL()+"/patterns/library/ember-star-beanie", actual.RavelryURL)
	assert.Contains(t, actual.Needles, api.NeedleSize{Label: "US 6 · 4 mm"})
	assert.InDelta(t, 22, actual.Gauge.Stitches, 0)
	assert.Equal(t, &actual.Photos[0].URL, actual.Summary.PhotoURL)
	assert.NotEmpty(t, actual.Notes)
	assert.NotContains(t, actual.Notes, "\r")
	assert.True(t, actual.HasDownload)
}

func TestPaidPatternHasAPrice(t *testing.T) {
	_, client := startAsWren(t)

	actual := getJSON[api.PatternDetail](t, client, "/patterns/107").Summary.Price

	assert.Equal(t, &api.Price{Amount: 6, Currency: "USD"}, actual)
}

func TestMissingPatternValuesAreNull(t *testing.T) {
	_, client := startAsWren(t)

	assert.Nil(t, getJSON[api.PatternDetail](t, client, "/patterns/201").Summary.ThumbURL)
	assert.Nil(t, getJSON[api.PatternDetail](t, client, "/patterns/203").Summary.Weight)
	assert.Nil(t, getJSON[api.PatternDetail](t, client, "/patterns/208").Summary.MinYards)
}

func TestUnknownRecordIsNotFound(t *testing.T) {
	_, client := startAsWren(t)
	for _, path := range []string{"/patterns/999999", "/patterns/-1", "/patterns/999999/yarns", "/yarns/999999"} {
		assert.Equal(t, http.StatusNotFound, client.Get(t, path).Status, path)
	}
}

func TestPatternDetailDoesNotWaitForItsYarns(t *testing.T) {
	server, client := startAsWren(t)

	actual := getJSON[api.PatternDetail](t, client, fmt.Sprintf("/patterns/%d", emberStarBeanieID))

	assert.Equal(t, "Fellside DK", actual.SuggestedYarns[0].Name)
	assert.Zero(t, server.Ravelry.CountCalls("GET /yarns.json"))
}

func TestSuggestedYarnHasYardsPerSkeinAndAPhoto(t *testing.T) {
	_, client := startAsWren(t)

	actual := getJSON[api.SuggestedYarnList](t, client, fmt.Sprintf("/patterns/%d/yarns", emberStarBeanieID)).Items

	require.Len(t, actual, 1)
	assert.Equal(t, new(123), actual[0].YardsPerSkein)
	assert.NotNil(t, actual[0].ThumbURL)
}

func TestLargePhotoIsTheWidestRendition(t *testing.T) {
	_, client := startAsWren(t)
	photo := getJSON[api.PatternDetail](t, client, fmt.Sprintf("/patterns/%d", emberStarBeanieID)).Photos[0]

	actual := getJSON[api.LargePhoto](t, client, fmt.Sprintf("/photos/%d/large", photo.ID)).URL

	assert.NotContains(t, []string{"", photo.URL, photo.ThumbURL}, actual)
}
