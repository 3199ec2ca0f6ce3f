package yardage_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/yardage"
)

func newInput(sizesAvailable, notes string, minYards, maxYards int) yardage.Input {
	return yardage.Input{SizesAvailable: sizesAvailable, Notes: notes, MinYards: minYards, MaxYards: maxYards}
}

var acceptedCases = []struct {
	title    string
	input    yardage.Input
	expected []int
}{
	{"parentheses", newInput("S (M, L)", "You need 200 (250, 300) yards.", 200, 300), []int{200, 250, 300}},
	{"square brackets", newInput("Small [Large]", "410 [690]yds", 410, 690), []int{410, 690}},
	{"slashes", newInput("S/M/L", "200/250/300 yds", 200, 300), []int{200, 250, 300}},
	{"several bracket groups", newInput("1 (2, 3) {4, 5}", "500 (550, 600) {700, 800} yds", 500, 800), []int{500, 550, 600, 700, 800}},
	{"a unit after every figure", newInput("S, M, L", "200 yds (250 yds, 300 yds)", 200, 300), []int{200, 250, 300}},
	{"thousands separators", newInput("S (M, L)", "950 (1,100, 1,250) yards", 950, 1250), []int{950, 1100, 1250}},
	{"commas without spaces", newInput("S,M,L", "450,500,550 yds", 450, 550), []int{450, 500, 550}},
	{"Markdown emphasis", newInput("S (M, L)", "**200** (_250_, **300**) YDS", 200, 300), []int{200, 250, 300}},
	{"a list wrapped with CRLF", newInput("S (M, L)", "200 (250,\r\n300) yds", 200, 300), []int{200, 250, 300}},
	{"meters only", newInput("S (M, L)", "100 (200, 300) m", 109, 328), []int{109, 219, 328}},
	{"meters before yards", newInput("S (M, L)", "183 (229, 274) m / 200 (250, 300) yd", 200, 300), []int{200, 250, 300}},
	{"skein counts beside yards", newInput("S (M, L)", "2 (2, 3) skeins, or 200 (250, 300) yds", 200, 300), []int{200, 250, 300}},
	{"a translation", newInput("S (M)", "Yarn: 200 (250) yds\nLaine : 200 (250) yds", 200, 250), []int{200, 250}},
	{"two colors", newInput("S (M, L)", "MC 200 (250, 300) yds\nCC 50 (60, 70) yds", 250, 370), []int{250, 310, 370}},
	{"two equal colors", newInput("S (M)", "A: 100 (150) yds\nB: 100 (150) yds", 200, 300), []int{200, 300}},
	{"a rounded-down minimum", newInput("S (M, L)", "220 (250, 300) yds", 200, 300), []int{220, 250, 300}},
	{"one line per size", newInput("Child, Adult", "- Child: 120 yds\r\n- adult: about 180 yards", 120, 180), []int{120, 180}},
	{"one line per numbered size", newInput("1 (2)", "Size 2 - 180 yds\nSize 1 - 120 yds", 120, 180), []int{120, 180}},
}

var rejectedCases = []struct {
	title string
	input yardage.Input
}{
	{"no list", newInput("S (M, L)", "A quick weekend knit.", 200, 300)},
	{"no labels", newInput("", "200 (250, 300) yds", 200, 300)},
	{"a span in place of labels", newInput("Baby to Adult", "200 (300) yds", 200, 300)},
	{"dimensions in place of labels", newInput(`9" wide, 60" long`, "200 (300) yds", 200, 300)},
	{"one size in two units", newInput(`7" (18 cm)`, "200 (219) yds", 200, 219)},
	{"labels in descending age", newInput("Adult (Child)", "Child (Adult): 120 (180) yds", 120, 180)},
	{"labels in descending size", newInput("L, M, S", "200 (250, 300) yds", 200, 300)},
	{"repeated labels", newInput("S, M, S", "200 (250, 300) yds", 200, 300)},
	{"fewer figures than labels", newInput("S (M, L, XL)", "200 (250, 300) yds", 200, 300)},
	{"an unknown maximum", newInput("S (M, L)", "200 (250, 300) yds", 200, 0)},
	{"a decreasing list", newInput("S (M, L, XL)", "200 (280, 250, 300) yds", 200, 300)},
	{"grams", newInput("S (M, L)", "200 (250, 300) g", 200, 300)},
	{"millimeters", newInput("S (M, L)", "200 (250, 300) mm", 219, 328)},
	{"ranges", newInput("S (M, L)", "200-220 (240-260, 280-300) yds", 200, 300)},
	{"alternative versions", newInput("S (M, L)", "Long: 900 (1000, 1100) yds\nShort: 850 (950, 1090) yds", 850, 1100)},
	{"a contrast color outside the list", newInput("S (M, L)", "MC 900 (1000, 1100) yds, CC 40 yds", 940, 1140)},
	{"a contrast color only in the minimum", newInput("S (M, L)", "MC 200 (250, 300) yds", 230, 300)},
	{"a list far above the maximum", newInput("S (M, L)", "200 (300, 400) yds", 200, 300)},
	{"two lines for one size", newInput("S, M", "S: 100 yds\nM: 150 yds\nS: 130 yds\nM: 140 yds", 100, 150)},
}

func TestParseSizesReadsYardage(t *testing.T) {
	for _, testCase := range acceptedCases {
		t.Run(testCase.title, func(t *testing.T) {
			var actual []int
			for _, size := range yardage.ParseSizes(testCase.input) {
				actual = append(actual, size.Yards)
			}
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestParseSizesReturnsNothingWhenInDoubt(t *testing.T) {
	for _, testCase := range rejectedCases {
		t.Run(testCase.title, func(t *testing.T) {
			assert.Nil(t, yardage.ParseSizes(testCase.input))
		})
	}
}

func TestParseSizesReadsLabels(t *testing.T) {
	expectedBySizesAvailable := map[string][]string{
		" Sizes: XS (S, 2X) ":               {"XS", "S", "2X"},
		"Teen, Adult M and Adult L":         {"Teen", "Adult M", "Adult L"},
		"Child L, Adult S, Adult XL":        {"Child L", "Adult S", "Adult XL"},
		"XS/S (M/L, XL/2XL)":                {"XS/S", "M/L", "XL/2XL"},
		"0-3 months (6-12 mo, 2T)":          {"0-3 months", "6-12 mo", "2T"},
		`S (34"), M (38"), L (42")`:         {"S", "M", "L"},
		"S (M, L) [34 (38, 42)” chest]":     {"S", "M", "L"},
		"S (M, L) to fit a medium, regular": {"S", "M", "L"},
		"1 (2, 3)":                          {"Size 1", "Size 2", "Size 3"},
		"34 (38, 42)” / 86 (97, 107) cm":    {"34 in", "38 in", "42 in"},
		"86 [97, 107] cm":                   {"86 cm", "97 cm", "107 cm"},
	}
	for sizesAvailable, expected := range expectedBySizesAvailable {
		t.Run(sizesAvailable, func(t *testing.T) {
			var actual []string
			for _, size := range yardage.ParseSizes(newInput(sizesAvailable, "200 (250, 300) yds", 200, 300)) {
				actual = append(actual, size.Label)
			}
			assert.Equal(t, expected, actual)
		})
	}
}

func FuzzParseSizesStaysWithinThePatternRange(f *testing.F) {
	for _, testCase := range acceptedCases {
		f.Add(testCase.input.SizesAvailable, testCase.input.Notes, uint16(testCase.input.MinYards), uint16(testCase.input.MaxYards))
	}
	f.Fuzz(func(t *testing.T, sizesAvailable, notes string, minYards, maxYards uint16) {
		actual := yardage.ParseSizes(newInput(sizesAvailable, notes, int(minYards), int(maxYards)))
		if actual == nil {
			return
		}
		require.True(t, slices.IsSortedFunc(actual, func(left, right yardage.Size) int { return left.Yards - right.Yards }))
		require.GreaterOrEqual(t, float64(actual[0].Yards), 0.99*float64(minYards)-1)
		require.InDelta(t, float64(maxYards), actual[len(actual)-1].Yards, 0.05*float64(maxYards)+1)
	})
}
