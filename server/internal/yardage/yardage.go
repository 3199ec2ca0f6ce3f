// Package yardage reads per-size yardage from a pattern's free-text fields.
//
// A figure that is too low makes a member run out of yarn, so the parser returns
// nothing unless the notes agree with the pattern's own minimum and maximum.
package yardage

import (
	"math"
	"slices"
)

// Bounds on a parsed total, as ratios to Input.MinYards and Input.MaxYards. The lower
// bound is tight because a shortfall usually means that a contrast color was missed.
const (
	minTotalRatio      = 0.99
	maxFirstTotalRatio = 1.15
	maxLastTotalRatio  = 1.05
)

// Input holds the pattern fields that describe sizes and yardage. A yardage of 0 is unknown.
type Input struct {
	SizesAvailable string
	Notes          string
	MinYards       int
	MaxYards       int
}

// Size is one size of a pattern and the total yards that it needs across all of its yarns.
type Size struct {
	Label string
	Yards int
}

// ParseSizes returns the sizes in ascending order of yardage, or nil when the notes give
// no list that matches the size labels, Input.MinYards and Input.MaxYards.
func ParseSizes(input Input) []Size {
	if input.MinYards <= 0 || input.MaxYards <= input.MinYards {
		return nil
	}
	labels := parseLabels(input.SizesAvailable)
	if len(labels) < 2 {
		return nil
	}
	lists := findYardLists(input.Notes, labels)
	if len(lists) == 0 {
		return nil
	}
	// Equal lists are either a translation of one yarn or two colors in equal amounts.
	// Alternative versions of a design fail both sums, which exceed MaxYards.
	for _, totals := range [][]float64{sumLists(removeDuplicateLists(lists)), sumLists(lists)} {
		if matchesRange(totals, input) {
			return buildSizes(labels, totals)
		}
	}
	return nil
}

func removeDuplicateLists(lists [][]float64) [][]float64 {
	sortedLists := slices.SortedFunc(slices.Values(lists), slices.Compare)
	return slices.CompactFunc(sortedLists, slices.Equal)
}

func sumLists(lists [][]float64) []float64 {
	totals := make([]float64, len(lists[0]))
	for _, list := range lists {
		for index, yards := range list {
			totals[index] += yards
		}
	}
	return totals
}

func matchesRange(totals []float64, input Input) bool {
	firstRatio := totals[0] / float64(input.MinYards)
	lastRatio := totals[len(totals)-1] / float64(input.MaxYards)
	return slices.IsSorted(totals) &&
		firstRatio >= minTotalRatio && firstRatio <= maxFirstTotalRatio &&
		lastRatio >= minTotalRatio && lastRatio <= maxLastTotalRatio
}

func buildSizes(labels []string, totals []float64) []Size {
	sizes := make([]Size, len(labels))
	for index, label := range labels {
		sizes[index] = Size{Label: label, Yards: int(math.Round(totals[index]))}
	}
	return sizes
}
