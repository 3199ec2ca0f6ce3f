package ravelry_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func init() {
	recordingChecks["library_search"] = checkLibrarySearch
}

func checkLibrarySearch(t *testing.T, r recording) {
	rowCount := len(decodeRecordedKey[[]recordedIdentity](t, r, "volumes"))
	pageCount := decodeRecordedKey[struct {
		PageCount int `json:"page_count"`
	}](t, r, "paginator").PageCount

	volumes, err := r.client.ListVolumes(t.Context(), recordingToken, "member")

	require.NoError(t, err)
	require.Len(t, volumes, rowCount*pageCount)
	for _, volume := range volumes {
		assert.NotZero(t, volume.ID)
		assert.NotEmpty(t, volume.Title, "title of volume %d", volume.ID)
		assert.False(t, volume.CreatedAt.IsZero(), "creation time of volume %d", volume.ID)
		assert.Regexp(t, `^(https://.+)?$`, volume.GetThumbURL(), "photo of volume %d", volume.ID)
	}
}

// checkPatternDownloads covers the per-member fields of a patterns_show recording.
func checkPatternDownloads(t *testing.T, r recording) {
	expected := decodeRecordedKey[struct {
		ID       int64
		Location struct {
			Type, URL string
			Free      bool
		} `json:"download_location"`
	}](t, r, "pattern")

	actual, err := r.client.GetPatternDownloads(t.Context(), recordingToken, expected.ID)

	require.NoError(t, err)
	assert.NotEmpty(t, actual.Permalink)
	assert.EqualValues(t, expected.Location.URL, actual.Location.URL)
	assert.Equal(t, expected.Location.Free, actual.Location.IsFree)
	assert.Equal(t, expected.Location.Type == "ravelry", actual.IsHostedByRavelry())
}
