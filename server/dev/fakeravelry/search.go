package fakeravelry

import (
	"math"
	"net/http"
	"slices"
	"strconv"
	"strings"
)

// searchIndex holds what a search can match in one record.
type searchIndex struct {
	text string
	// facets maps a filter parameter to the record's values for it.
	facets map[string][]string
}

// matchesQuery reports whether each word of query starts a word of text.
func matchesQuery(text, query string) bool {
	for word := range strings.FieldsSeq(strings.ToLower(query)) {
		if !strings.Contains(" "+strings.ToLower(text), " "+word) {
			return false
		}
	}
	return true
}

// splitTerms splits on the AND operator, which is "+" or a space.
func splitTerms(expression string) []string {
	return strings.Fields(strings.ReplaceAll(expression, "+", " "))
}

// matchesExpression evaluates a filter value: "|" is OR, "+" is AND, and a leading "-" is NOT.
func matchesExpression(expression string, values []string) bool {
	return slices.ContainsFunc(strings.Split(expression, "|"), func(alternative string) bool {
		return !slices.ContainsFunc(splitTerms(alternative), func(term string) bool {
			value, isNegated := strings.CutPrefix(term, "-")
			return slices.Contains(values, value) == isNegated
		})
	})
}

func (index searchIndex) matches(c *call) bool {
	for parameter, values := range index.facets {
		if !matchesExpression(c.FormValue(parameter), values) {
			return false
		}
	}
	return matchesQuery(index.text, c.FormValue("query"))
}

// hasUnknownValue reports whether a parameter holds a value that knownValues does not list for it.
func hasUnknownValue(c *call, knownValues map[string][]string) bool {
	for parameter, values := range knownValues {
		for _, term := range splitTerms(strings.ReplaceAll(c.FormValue(parameter), "|", " ")) {
			if !slices.Contains(values, strings.TrimPrefix(term, "-")) {
				return true
			}
		}
	}
	return false
}

type numberRange struct{ low, high float64 }

// parseRange reads "min|max", where either end can be absent.
func parseRange(expression string) (numberRange, bool) {
	bounds := [2]float64{math.Inf(-1), math.Inf(1)}
	low, high, _ := strings.Cut(expression, "|")
	for index, text := range []string{low, high} {
		if text == "" {
			continue
		}
		value, err := strconv.ParseFloat(text, 64)
		if err != nil {
			return numberRange{}, false
		}
		bounds[index] = value
	}
	return numberRange{bounds[0], bounds[1]}, true
}

func (r numberRange) overlaps(low, high float64) bool {
	return low <= r.high && high >= r.low
}

// sortOrders maps a sort key to its comparison. A nil comparison keeps the seed order.
type sortOrders[T any] map[string]func(a, b T) int

// sortItems sorts in place by the first key of expression, which the suffix "_" reverses. It
// returns false for an unknown key.
func sortItems[T any](items []T, expression string, orders sortOrders[T]) bool {
	first, _, _ := strings.Cut(expression, " ")
	key, isReversed := strings.CutSuffix(first, "_")
	compare, isKnown := orders[key]
	if compare != nil {
		slices.SortStableFunc(items, compare)
	}
	if isReversed {
		slices.Reverse(items)
	}
	return isKnown || key == ""
}

// respondList returns one page of items under key, with the paginator.
func respondList[T any](c *call, key string, items []T, defaultPageSize int, render func(T) object) http.Handler {
	page, paginator := paginate(c, items, defaultPageSize)
	return respondJSON(object{key: mapSlice(page, render), "paginator": paginator})
}

// respondRecord returns the record under key, or 404 if it is nil.
func respondRecord[T any](key string, record *T, render func(*T) object) http.Handler {
	if record == nil {
		return respondStatus(http.StatusNotFound)
	}
	return respondJSON(object{key: render(record)})
}

// respondBatch returns a map of the records that the parameter ids names. One unknown id gives 404.
func respondBatch[T any](c *call, key string, find func(id string) *T, render func(*T) object) http.Handler {
	records := object{}
	for id := range strings.FieldsSeq(c.FormValue("ids")) {
		record := find(id)
		if record == nil {
			return respondStatus(http.StatusNotFound)
		}
		records[id] = render(record)
	}
	if len(records) == 0 {
		return respondStatus(http.StatusBadRequest)
	}
	return respondJSON(object{key: records})
}
