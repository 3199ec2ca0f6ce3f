package yardage

import (
	"regexp"
	"slices"
	"strings"
)

const (
	inchSource     = `(?:["”″]|''| ?in(?:ch(?:es)?)?\b)`
	sizeWordSource = `(?:\d?x*[sl]|\dx|m|sm|med|lg|x*-?(?:small|large)|medium|extra|petite|plus` +
		`|preemie|newborn|nb|baby|infant|toddler|child|kid|youth|tween|teen|adult|wom[ae]n|m[ae]n|ladies` +
		`|\d+(?: ?[-–] ?\d+)? ?(?:t|m|mos?|months?|y|yrs?|years?))(?:['’]?s)?`
)

var (
	headingPattern = regexp.MustCompile(`(?i)^\s*sizes?\b:?\s*`)
	// sizeNamePattern matches "XL", "Adult M", "S/M" and "6-12 months".
	sizeNamePattern    = regexp.MustCompile(`(?i)^` + sizeWordSource + `(?:[ /-]+` + sizeWordSource + `){0,3}$`)
	delimiterPattern   = regexp.MustCompile(`[,;()\[\]{}]|\band\b|&`)
	measurementPattern = regexp.MustCompile(`^[\d.–-]+ ?(?:cm|` + inchSource + `)?$`)
	// numericListPattern matches a leading "30 (32, 34)”" and captures the list and its unit.
	numericListPattern = regexp.MustCompile(
		`^((?:` + numberSource + inchSource + `?` + separatorSource + `)+` + numberSource + `)` +
			closingSource + `(cm\b|` + inchSource + `)?`)
	inchPattern = regexp.MustCompile(inchSource)
)

// parseLabels returns the distinct, ascending size labels at the start of sizesAvailable.
func parseLabels(sizesAvailable string) []string {
	text := headingPattern.ReplaceAllString(strings.TrimSpace(markupReplacer.Replace(sizesAvailable)), "")
	labels := parseNamedLabels(text)
	if len(labels) == 0 {
		labels = parseNumericLabels(text)
	}
	hasDuplicates := len(slices.Compact(slices.Sorted(slices.Values(labels)))) != len(labels)
	if hasDuplicates || !slices.IsSortedFunc(labels, compareLabels) {
		return nil
	}
	return labels
}

// parseNamedLabels reads "S (M, L)" or "S/M/L". It skips measurements between the names
// and stops at any other text.
func parseNamedLabels(text string) []string {
	fields := delimiterPattern.Split(text, -1)
	if len(fields) == 1 {
		fields = strings.Split(text, "/")
	}
	var labels []string
	for _, field := range fields {
		field = strings.Trim(field, " \t\r\n.")
		switch {
		case sizeNamePattern.MatchString(field):
			labels = append(labels, field)
		case field == "", len(labels) > 0 && measurementPattern.MatchString(field):
		default:
			return labels
		}
	}
	return labels
}

// parseNumericLabels reads an ascending list such as "1 (2, 3)" or "30 (32, 34)”".
func parseNumericLabels(text string) []string {
	match := numericListPattern.FindStringSubmatch(text)
	if match == nil {
		return nil
	}
	list, unit := match[1], match[2]
	isCentimeters := unit == "cm"
	if isCentimeters && inchPattern.MatchString(list) {
		return nil // "8” (20 cm)" is one size in two units.
	}
	numbers := numberPattern.FindAllString(list, -1)
	labels := make([]string, len(numbers))
	for index, number := range numbers {
		switch {
		case index > 0 && parseNumber(number) <= parseNumber(numbers[index-1]):
			return nil
		case isCentimeters:
			labels[index] = number + " cm"
		case unit != "":
			labels[index] = number + " in"
		default:
			labels[index] = "Size " + number
		}
	}
	return labels
}

// normalizeLabel makes "Size XL" and "xl" compare equal.
func normalizeLabel(label string) string {
	return strings.ToLower(headingPattern.ReplaceAllString(label, ""))
}
