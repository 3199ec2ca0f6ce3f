package fakeravelry_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestUnknownFilterValueGives500(t *testing.T) {
	c := startClient(t, "wren")
	for _, query := range []string{"needles=4mm", "pc=hats", "weight=dk%7Cchunky", "sort=newest", "yardage=many"} {
		require.Equal(t, http.StatusInternalServerError, c.get("/patterns/search.json?"+query).status, query)
	}
}

func TestBatchWithOneUnknownIDGives404(t *testing.T) {
	c := startClient(t, "wren")

	require.Equal(t, http.StatusNotFound, c.get("/patterns.json?ids=101+99").status)
}

func TestNegatedTermExcludesMatches(t *testing.T) {
	c := startClient(t, "wren")
	expected := countResults(c, "/patterns/search.json?availability=ravelry") - countResults(c, "/patterns/search.json?availability=ravelry%2Bfree")

	require.Equal(t, expected, countResults(c, "/patterns/search.json?availability=ravelry%2B-free"))
}

func TestDKHatsFillMoreThanTwoPages(t *testing.T) {
	c := startClient(t, "wren")

	require.GreaterOrEqual(t, countResults(c, "/patterns/search.json?query=hat&pc=hat&weight=dk"), 45)
}

func TestLibraryFilterDependsOnUser(t *testing.T) {
	wren := startClient(t, "wren")
	newbie := wren.withToken(wren.fake.MintToken("newbie").AccessToken)
	const target = "/patterns/search.json?availability=library"

	require.Equal(t, []int{12, 0}, []int{countResults(wren, target), countResults(newbie, target)})
}

func TestStashPacksSeparateTotalRemainderAndAllocation(t *testing.T) {
	c := startClient(t, "wren")
	type pack struct {
		Yards int `json:"total_yards"`
	}

	actual := getJSON[struct{ Stash struct{ Packs []pack } }](c, "/people/wren/stash/7007.json")

	require.Equal(t, []pack{{1600}, {300}, {1300}}, actual.Stash.Packs)
}

func TestFavoritesAreFilteredByType(t *testing.T) {
	c := startClient(t, "wren")

	require.Equal(t, 9, countResults(c, "/people/wren/favorites/list.json?types=yarn+project"))
}

func TestRepositionMovesQueueEntry(t *testing.T) {
	c := startClient(t, "wren")
	c.send(http.MethodPost, "/people/wren/queue/1001503/reposition.json", `{"insert_at": 1}`)

	actual := getJSON[struct {
		Entries []struct{ Name string } `json:"queued_projects"`
	}](c, "/people/wren/queue/list.json")

	require.Equal(t, "Rowanberry Mittens", actual.Entries[0].Name)
}

func TestPhotoSizesReportDimensions(t *testing.T) {
	c := startClient(t, "wren")
	type size struct {
		Key        string
		Dimensions [2]int
	}

	actual := getJSON[struct{ Sizes []size }](c, "/photos/50101/sizes.json")

	require.Subset(t, actual.Sizes, []size{{"large", [2]int{720, 720}}, {"small", [2]int{240, 240}}})
}
