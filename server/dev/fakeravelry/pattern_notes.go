package fakeravelry

import (
	"fmt"
	"math"
	"strconv"
	"strings"
)

// formatSizeList returns the conventional form of one value per size: "S (M, L)".
func formatSizeList(values []string) string {
	if len(values) < 2 {
		return strings.Join(values, "")
	}
	return values[0] + " (" + strings.Join(values[1:], ", ") + ")"
}

func formatFigures(yardages []int, convert func(yards int) int) string {
	return formatSizeList(mapSlice(yardages, func(yards int) string { return strconv.Itoa(convert(yards)) }))
}

func formatYardage(p *pattern, format string) string {
	yards := formatSizeList(mapSlice(p.Yardages, strconv.Itoa))
	var labeled []string
	for index, size := range p.Sizes {
		labeled = append(labeled, fmt.Sprintf("- %s: %d yds", size, p.Yardages[index]))
	}
	return strings.NewReplacer(
		"{yards}", yards,
		"{squareYards}", strings.NewReplacer("(", "[", ")", "]").Replace(yards),
		"{labeledYards}", strings.Join(labeled, "\n"),
		"{meters}", formatFigures(p.Yardages, func(yards int) int { return int(math.Round(float64(yards) * metersPerYard)) }),
		"{mainYards}", formatFigures(p.Yardages, func(yards int) int { return yards - yards/4 }),
		"{contrastYards}", formatFigures(p.Yardages, func(yards int) int { return yards / 4 }),
		"{weight}", p.Weight,
	).Replace(format)
}

// generateNotes returns Markdown with CRLF line ends, as Ravelry stores it.
func (g *patternGenerator) generateNotes(p *pattern) string {
	paragraphs := []string{strings.ReplaceAll(pickItem(g.random, g.Introductions), "{name}", strings.TrimSpace(p.Name)) + " " + p.kind.Construction}
	if len(p.Sizes) > 0 {
		paragraphs = append(paragraphs, "**Sizes:** "+formatSizeList(p.Sizes))
	}
	if p.YardageFormat != "" {
		paragraphs = append(paragraphs, formatYardage(p, p.YardageFormat))
	}
	paragraphs = append(paragraphs, pickItems(g.random, g.Tips, 2+g.random.IntN(3))...)
	return strings.ReplaceAll(strings.Join(paragraphs, "\n\n"), "\n", "\r\n")
}
