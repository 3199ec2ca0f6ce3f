package ravelry_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestStashPageIsLast(t *testing.T) {
	const oneRow, twoRows = `"unified_stash":[{}]`, `"unified_stash":[{},{}]`
	for name, testCase := range map[string]struct {
		fields   string
		expected bool
	}{
		"short page without a paginator": {oneRow + `,"paginator":null`, true},
		"full page without a paginator":  {twoRows, false},
		"short page before last_page":    {oneRow + `,"paginator":{"last_page":2}`, false},
		"full page at last_page":         {twoRows + `,"paginator":{"last_page":1}`, true},
	} {
		t.Run(name, func(t *testing.T) {
			client, _ := startUpstream(t, respondWithBody("{"+testCase.fields+"}"))

			actual, err := client.ListStash(t.Context(), "token", "wren", 1, 2)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual.IsLast)
		})
	}
}
