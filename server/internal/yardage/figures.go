package yardage

import (
	"regexp"
	"strconv"
	"strings"
)

const (
	yardsPerMeter = 1.0936

	numberSource    = `\d+(?:\.\d+)?`
	separatorSource = `\s*[,;/()\[\]{}][\s,;/()\[\]{}]*`
	closingSource   = `[\s)\]}]*`
)

// lengthUnit holds the expressions that find figures in one unit.
type lengthUnit struct {
	yardsPerUnit float64
	// inlineList matches "200 (250, 300) yds" and "200 yds (250 yds, 300 yds)".
	inlineList *regexp.Regexp
	// labelledLine matches "Adult M: about 250 yds" and captures the label and the figure.
	labelledLine *regexp.Regexp
}

var (
	// Yards come first because most notes repeat each list in meters.
	lengthUnits = []lengthUnit{
		newLengthUnit(`(?i:yards?|yds?)\b`, 1),
		newLengthUnit(`(?:m|(?i:met(?:er|re)s?))\b`, yardsPerMeter),
	}

	numberPattern    = regexp.MustCompile(numberSource)
	thousandsPattern = regexp.MustCompile(`\b(\d),(\d{3})\b`)
	markupReplacer   = strings.NewReplacer("*", "", "_", "", "\u00a0", " ", "&nbsp;", " ")
)

func newLengthUnit(unitSource string, yardsPerUnit float64) lengthUnit {
	leadingFigure := numberSource + `(?: *` + unitSource + `)?` + separatorSource
	return lengthUnit{
		yardsPerUnit: yardsPerUnit,
		inlineList:   regexp.MustCompile(`(?:` + leadingFigure + `)+` + numberSource + closingSource + unitSource),
		labelledLine: regexp.MustCompile(
			`(?m)^[ \t•-]*(.+?) *(?:[:=]| [–—-] ) *(?i:about|approx\.?|approximately|~)? *(` + numberSource + `) *` + unitSource),
	}
}

// findYardLists returns every list in notes that has one figure per label, in yards.
func findYardLists(notes string, labels []string) [][]float64 {
	text := thousandsPattern.ReplaceAllString(markupReplacer.Replace(notes), "$1$2")
	for _, unit := range lengthUnits {
		lists := unit.findInlineLists(text, len(labels))
		if list := unit.findLabelledList(text, labels); list != nil {
			lists = append(lists, list)
		}
		if len(lists) > 0 {
			return lists
		}
	}
	return nil
}

func (unit lengthUnit) findInlineLists(text string, figureCount int) [][]float64 {
	var lists [][]float64
	for _, match := range unit.inlineList.FindAllString(text, -1) {
		if figures := numberPattern.FindAllString(match, -1); len(figures) == figureCount {
			lists = append(lists, unit.convertToYards(figures))
		}
	}
	return lists
}

// findLabelledList returns nil unless each label starts exactly one line with a figure.
func (unit lengthUnit) findLabelledList(text string, labels []string) []float64 {
	figuresByLabel := map[string][]string{}
	for _, match := range unit.labelledLine.FindAllStringSubmatch(text, -1) {
		key := normalizeLabel(match[1])
		figuresByLabel[key] = append(figuresByLabel[key], match[2])
	}
	figures := make([]string, len(labels))
	for index, label := range labels {
		labelFigures := figuresByLabel[normalizeLabel(label)]
		if len(labelFigures) != 1 {
			return nil
		}
		figures[index] = labelFigures[0]
	}
	return unit.convertToYards(figures)
}

func (unit lengthUnit) convertToYards(figures []string) []float64 {
	yards := make([]float64, len(figures))
	for index, figure := range figures {
		yards[index] = parseNumber(figure) * unit.yardsPerUnit
	}
	return yards
}

// parseNumber converts a match of numberSource. The only possible error is an overflow,
// which yields +Inf and so fails every range check.
func parseNumber(text string) float64 {
	number, _ := strconv.ParseFloat(text, 64)
	return number
}
