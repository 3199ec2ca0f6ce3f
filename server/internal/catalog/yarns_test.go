package catalog_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/httpapi/api"
)

func TestYarnSearchFiltersByWeight(t *testing.T) {
	_, client := startAsWren(t)

	actual := getJSON[api.YarnPage](t, client, "/yarns?weight=dk").Items

	require.NotEmpty(t, actual)
	for _, yarn := range actual {
		assert.Equal(t, "DK", yarn.Weight.Label, yarn.Name)
	}
}

func TestYarnSearchFiltersByACompanyFromTheCompanySearch(t *testing.T) {
	_, client := startAsWren(t)
	company := getJSON[api.YarnCompanyList](t, client, "/yarns/companies?query=Cairn").Items[0]

	actual := getJSON[api.YarnPage](t, client, "/yarns?company="+company.Value).Items

	require.NotEmpty(t, actual)
	for _, yarn := range actual {
		assert.Equal(t, &company.Label, yarn.CompanyName, yarn.Name)
	}
}

func TestYarnSearchContinuesAtTheCursor(t *testing.T) {
	_, client := startAsWren(t)
	firstPage := getJSON[api.YarnPage](t, client, "/yarns")

	actual := getJSON[api.YarnPage](t, client, "/yarns?cursor="+*firstPage.NextCursor).Items

	assert.Len(t, actual, 20)
	assert.NotContains(t, firstPage.Items, actual[0])
}

func TestRavelryAcceptsEveryOfferedYarnFilterValue(t *testing.T) {
	_, client := startAsWren(t)
	query := url.Values{}
	for _, group := range getJSON[api.FilterGroupList](t, client, "/yarns/filters").Groups {
		for _, option := range group.Options {
			query.Add(group.Key, option.Value)
		}
	}

	actual := getJSON[api.YarnPage](t, client, "/yarns?"+query.Encode()).Items

	assert.NotEmpty(t, actual)
}

func TestInvalidYarnSearchIsRefused(t *testing.T) {
	_, client := startAsWren(t)
	for _, query := range []string{"weight=heavy", "fiber=steel", "company=a|b", "company=-a", "sort=date", "cursor=x"} {
		assert.Equal(t, http.StatusBadRequest, client.Get(t, "/yarns?"+query).Status, query)
	}
}

func TestYarnDetailHasTheFieldsOfTheDetailScreen(t *testing.T) {
	_, client := startAsWren(t)

	actual := getJSON[api.YarnDetail](t, client, "/yarns/501")

	assert.Equal(t, "Fellside DK", actual.Summary.Name)
	assert.Equal(t, new(123), actual.Summary.YardsPerSkein)
	assert.NotNil(t, actual.Summary.CompanyName)
	assert.NotNil(t, actual.Summary.GramsPerSkein)
	assert.NotEmpty(t, actual.Photos)
	assert.NotEmpty(t, actual.Fibers)
}
