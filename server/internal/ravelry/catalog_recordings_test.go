package ravelry_test

import (
	"encoding/json"
	"errors"
	"io/fs"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/catalog"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ravelry"
)

func init() {
	maps.Copy(recordingChecks, map[string]func(*testing.T, recording){
		"patterns_search":         checkPatternSearch,
		"patterns_batch":          checkPatternBatch,
		"patterns_show":           checkPatternShow,
		"pattern_categories_list": checkPatternCategories,
		"photos_sizes":            checkPhotoSizes,
		"yarns_search":            checkYarnSearch,
		"yarns_batch":             checkYarnBatch,
		"yarns_show":              checkYarnShow,
		"yarn_companies_search":   checkYarnCompanies,
		"stash_list":              checkStashRows,
	})
}

// recordedIdentity is the part of a record that a check compares with the client's result.
type recordedIdentity struct {
	ID        int64
	Permalink string
}

func checkPatternSearch(t *testing.T, r recording) {
	expected := []int64{}
	for _, row := range decodeRecordedKey[[]recordedIdentity](t, r, "patterns") {
		expected = append(expected, row.ID)
	}

	actual, paginator, err := r.client.SearchPatterns(t.Context(), recordingToken, ravelry.PatternQuery{})

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
	assert.GreaterOrEqual(t, int(paginator.Results), len(actual))
}

func checkPatternBatch(t *testing.T, r recording) {
	ids := slices.Sorted(maps.Keys(decodeRecordedKey[map[int64]recordedIdentity](t, r, "patterns")))

	patterns, err := r.client.GetPatterns(t.Context(), recordingToken, ids)

	require.NoError(t, err)
	for _, id := range ids {
		checkPattern(t, r, id, patterns[id])
	}
}

func checkPatternShow(t *testing.T, r recording) {
	expected := decodeRecordedKey[recordedIdentity](t, r, "pattern")

	pattern, err := r.client.GetPatternByPermalink(t.Context(), recordingToken, expected.Permalink)

	require.NoError(t, err)
	checkPattern(t, r, expected.ID, pattern)
	checkPatternDownloads(t, r)
}

func checkPattern(t *testing.T, r recording, id int64, pattern ravelry.Pattern) {
	summary := catalog.ToPatternSummary(pattern)
	t.Logf("pattern %d: yardage %d, maximum %d, sizes %v",
		id, nullable.GetValue(summary.MinYards), nullable.GetValue(summary.MaxYards), summary.Sizes)

	assert.Equal(t, id, summary.ID)
	assert.NotEmpty(t, summary.Name, "name of pattern %d", id)
	assert.NotEmpty(t, pattern.Permalink, "permalink of pattern %d", id)
	assert.NotEmpty(t, pattern.Craft.Name, "craft of pattern %d", id)
	assert.Equal(t, len(pattern.Photos) > 0, summary.ThumbURL != nil, "thumbnail of pattern %d", id)
	yards := []int{}
	for _, size := range summary.Sizes {
		assert.NotEmpty(t, size.Label, "size label of pattern %d", id)
		assert.Positive(t, size.Yards, "size yardage of pattern %d", id)
		yards = append(yards, size.Yards)
	}
	assert.True(t, slices.IsSorted(yards), "yardage of pattern %d decreases: %v", id, yards)
	checkExpectedYardage(t, r, id, yards)
}

// checkExpectedYardage asserts expected_yardage.json if the directory has one: a required pattern
// parses to its figures, an optional one to them or to nothing, and any other to nothing.
func checkExpectedYardage(t *testing.T, r recording, id int64, actual []int) {
	const tolerance = 0.01
	content, err := os.ReadFile(filepath.Join(r.directory, "expected_yardage.json"))
	if errors.Is(err, fs.ErrNotExist) {
		return
	}
	require.NoError(t, err)
	var expectations struct{ Required, Optional map[int64][]int }
	require.NoError(t, json.Unmarshal(content, &expectations))

	expected, isRequired := expectations.Required[id]
	if !isRequired && len(actual) > 0 {
		expected = expectations.Optional[id]
	}
	if assert.Len(t, actual, len(expected), "sizes of pattern %d, expected %v", id, expected) && len(expected) > 0 {
		assert.InEpsilonSlice(t, expected, actual, tolerance, "yardage of pattern %d", id)
	}
}

func checkPatternCategories(t *testing.T, r recording) {
	categories, err := r.client.ListPatternCategories(t.Context(), recordingToken)

	require.NoError(t, err)
	require.NotEmpty(t, categories)
	for index := 0; index < len(categories); index++ {
		assert.NotEmpty(t, categories[index].Name)
		assert.NotEmpty(t, categories[index].Permalink)
		categories = append(categories, categories[index].Children...)
	}
}

func checkPhotoSizes(t *testing.T, r recording) {
	actual, err := r.client.GetLargestPhotoURL(t.Context(), recordingToken, 1)

	require.NoError(t, err)
	assert.Regexp(t, "^https://", actual)
}

func checkYarnSearch(t *testing.T, r recording) {
	expected := decodeRecordedKey[[]recordedIdentity](t, r, "yarns")

	yarns, _, err := r.client.SearchYarns(t.Context(), recordingToken, ravelry.YarnQuery{})

	require.NoError(t, err)
	require.Len(t, yarns, len(expected))
	for index, yarn := range yarns {
		checkYarn(t, expected[index].ID, yarn)
	}
}

func checkYarnBatch(t *testing.T, r recording) {
	ids := slices.Sorted(maps.Keys(decodeRecordedKey[map[int64]recordedIdentity](t, r, "yarns")))

	yarns, err := r.client.GetYarns(t.Context(), recordingToken, ids)

	require.NoError(t, err)
	for _, id := range ids {
		checkYarn(t, id, yarns[id])
	}
}

func checkYarnShow(t *testing.T, r recording) {
	expected := decodeRecordedKey[recordedIdentity](t, r, "yarn")

	yarn, err := r.client.GetYarnByPermalink(t.Context(), recordingToken, expected.Permalink)

	require.NoError(t, err)
	checkYarn(t, expected.ID, yarn)
}

func checkYarn(t *testing.T, id int64, yarn ravelry.Yarn) {
	assert.EqualValues(t, id, yarn.ID)
	assert.NotEmpty(t, yarn.Name, "name of yarn %d", id)
	assert.NotEmpty(t, yarn.GetCompanyName(), "company of yarn %d", id)
	assert.Len(t, catalog.ToFibers(yarn.Fibers), len(yarn.Fibers), "fibers of yarn %d", id)
}

func checkYarnCompanies(t *testing.T, r recording) {
	expected := decodeRecordedKey[[]recordedIdentity](t, r, "yarn_companies")

	companies, err := r.client.SearchYarnCompanies(t.Context(), recordingToken, "", len(expected))

	require.NoError(t, err)
	require.Len(t, companies, len(expected))
	for index, company := range companies {
		assert.EqualValues(t, expected[index].Permalink, company.Permalink)
		assert.NotEmpty(t, company.Name)
	}
}

// checkStashRows wraps the rows of the plain list, which the client does not call, in the envelope
// of the unified list, whose rows have the same keys and some more.
func checkStashRows(t *testing.T, r recording) {
	expected := decodeRecordedKey[[]recordedIdentity](t, r, "stash")
	var rows []any
	for _, row := range decodeRecordedKey[[]json.RawMessage](t, r, "stash") {
		rows = append(rows, map[string]any{"stash": row})
	}
	body, err := json.Marshal(map[string]any{"unified_stash": rows})
	require.NoError(t, err)

	page, err := newRecordingClient(t, body).ListStash(t.Context(), recordingToken, "member", 1, len(rows)+1)

	require.NoError(t, err)
	require.Len(t, page.Entries, len(expected))
	for index, entry := range page.Entries {
		assert.EqualValues(t, expected[index].ID, entry.ID)
		assert.False(t, entry.CreatedAt.IsZero(), "created_at of stash entry %d", entry.ID)
	}
}
