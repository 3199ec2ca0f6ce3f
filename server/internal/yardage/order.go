package yardage

import (
	"regexp"
	"slices"
)

// sizeScales lists the ranks of each scale in ascending order. Age takes precedence, so
// "Child L" precedes "Adult S".
var sizeScales = [][]*regexp.Regexp{
	compileRanks(`preemie`, `newborn|nb`, `baby|infant`, `toddler`, `child|kid|youth`, `tween`, `teen`,
		`adult|wom[ae]n|m[ae]n|ladies`),
	compileRanks(`(?:\d|x)x*-?(?:s|small)`, `s|sm|small`, `m|med|medium`, `l|lg|large`, `(?:\d|x)x*-?(?:l|large)|\dx`),
}

func compileRanks(sources ...string) []*regexp.Regexp {
	ranks := make([]*regexp.Regexp, len(sources))
	for index, source := range sources {
		ranks[index] = regexp.MustCompile(`(?i)(?:^|[ /])(?:` + source + `)\b`)
	}
	return ranks
}

// compareLabels orders two labels on the first scale that distinguishes them, else returns 0.
// It detects labels such as "Adult (Child)", which would assign the smallest figure to the
// largest size.
func compareLabels(left, right string) int {
	for _, ranks := range sizeScales {
		leftRank, rightRank := findRank(ranks, left), findRank(ranks, right)
		if leftRank >= 0 && rightRank >= 0 && leftRank != rightRank {
			return leftRank - rightRank
		}
	}
	return 0
}

func findRank(ranks []*regexp.Regexp, label string) int {
	return slices.IndexFunc(ranks, func(rank *regexp.Regexp) bool { return rank.MatchString(label) })
}
