package ravelry_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/ravelry"
)

func assertScalarsDecode[T any](t *testing.T, expectedByInput map[string]T) {
	t.Helper()
	for input, expected := range expectedByInput {
		var actual T
		require.NoError(t, json.Unmarshal([]byte(input), &actual), input)
		assert.Equal(t, expected, actual, input)
	}
}

func TestFloatAcceptsNumbersAndNumericStrings(t *testing.T) {
	assertScalarsDecode(t, map[string]ravelry.Float{`4`: 4, `4.5`: 4.5, `" 2.5 "`: 2.5, `null`: 0, `""`: 0, `"NaN"`: 0, `{}`: 0})
}

func TestIntRoundsNumbersAndNumericStrings(t *testing.T) {
	assertScalarsDecode(t, map[string]ravelry.Int{`4`: 4, `4.0`: 4, `"17"`: 17, `2.6`: 3, `null`: 0, `"many"`: 0})
}

func TestTextIsTrimmedAndAcceptsNumbers(t *testing.T) {
	assertScalarsDecode(t, map[string]ravelry.Text{`" DK "`: "DK", `12`: "12", `null`: "", `"a\u0000b"`: "ab"})
}

func TestTimestampConvertsRavelrysOffsetToUTC(t *testing.T) {
	assertScalarsDecode(t, map[string]ravelry.Timestamp{
		`"2026/05/12 13:00:54 -0400"`: {Time: time.Date(2026, time.May, 12, 17, 0, 54, 0, time.UTC)},
		`null`:                        {},
	})
}

func TestDateKeepsTheCalendarDay(t *testing.T) {
	expected := ravelry.Date{Time: time.Date(2026, time.May, 1, 0, 0, 0, 0, time.UTC)}
	assertScalarsDecode(t, map[string]ravelry.Date{
		`"2026/05/01"`: expected, `"2026-05-01"`: expected, `"2026/05/01 23:30:00 -0400"`: expected,
	})
}

func TestAnAbsentDateIsZero(t *testing.T) {
	var actual ravelry.Date
	require.NoError(t, json.Unmarshal([]byte(`""`), &actual))

	assert.True(t, actual.IsZero())
}

func TestAnOldPhotoURLIsUpgradedToHTTPS(t *testing.T) {
	photo := ravelry.Photo{MediumURL: "http://images4-a.ravelrycache.com/hat.jpg"}

	assert.Equal(t, "https://images4-a.ravelrycache.com/hat.jpg", photo.GetURL())
}
