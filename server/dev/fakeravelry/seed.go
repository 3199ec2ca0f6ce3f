package fakeravelry

import (
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"time"
)

// seedTime is the date from which the timestamps of the catalog count backwards.
var seedTime = time.Date(2026, time.November, 1, 15, 0, 0, 0, time.UTC)

// readSeedFile decodes the JSON file filename of directory into target.
func readSeedFile(directory, filename string, target any) error {
	content, err := os.ReadFile(filepath.Join(directory, filename))
	if err != nil {
		return fmt.Errorf("read seed file: %w", err)
	}
	if err := json.Unmarshal(content, target); err != nil {
		return fmt.Errorf("decode seed file %q: %w", filename, err)
	}
	return nil
}

// newRandom returns a generator whose sequence depends only on seed.
func newRandom(seed uint64) *rand.Rand {
	return rand.New(rand.NewPCG(seed, seed))
}

func pickItem[T any](random *rand.Rand, items []T) T {
	return items[random.IntN(len(items))]
}

// pickItems returns count distinct items, or all of them if there are fewer.
func pickItems[T any](random *rand.Rand, items []T, count int) []T {
	return mapSlice(random.Perm(len(items))[:min(count, len(items))], func(index int) T { return items[index] })
}

var permalinkSeparator = regexp.MustCompile(`[^a-z0-9]+`)

func buildPermalink(name string) string {
	return strings.Trim(permalinkSeparator.ReplaceAllString(strings.ToLower(strings.ReplaceAll(name, "'", "")), "-"), "-")
}
