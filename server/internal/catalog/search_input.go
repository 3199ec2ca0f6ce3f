package catalog

import (
	"slices"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ravelry"
)

const (
	pageSize = 20
	// maxPage is the last page within Ravelry's cap of 100,000 results.
	maxPage = 100_000 / pageSize
)

// cursor is a position in the upstream results, formatted as "page" or "page.offset".
type cursor struct {
	page int
	// offset is the number of rows of the page that an earlier response has consumed.
	offset int
}

func parseCursor(text *string) (cursor, error) {
	if nullable.GetValue(text) == "" {
		return cursor{page: 1}, nil
	}
	pageText, offsetText, hasOffset := strings.Cut(*text, ".")
	if !hasOffset {
		offsetText = "0"
	}
	page, pageErr := strconv.Atoi(pageText)
	offset, offsetErr := strconv.Atoi(offsetText)
	if pageErr != nil || offsetErr != nil || page < 1 || page > maxPage || offset < 0 {
		return cursor{}, apperror.NewInvalidField("cursor", "format")
	}
	return cursor{page: page, offset: offset}, nil
}

func (c cursor) String() string {
	if c.offset == 0 {
		return strconv.Itoa(c.page)
	}
	return strconv.Itoa(c.page) + "." + strconv.Itoa(c.offset)
}

func getNextCursor(page int, paginator ravelry.Paginator) *string {
	if page >= maxPage || !paginator.HasPageAfter(page) {
		return nil
	}
	return new(cursor{page: page + 1}.String())
}

// normalizeText gives texts that differ only in case, spacing or Unicode form one cache key.
func normalizeText(text *string) string {
	words := strings.FieldsFunc(strings.ToLower(nullable.GetValue(text)), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	return norm.NFC.String(strings.Join(words, " "))
}

// normalizeValues gives selections that differ only in order or repetition one cache key.
func normalizeValues(values *[]string) []string {
	return slices.Compact(slices.Sorted(slices.Values(nullable.GetValue(values))))
}

func checkValues(group api.FilterGroup, values []string) error {
	for _, value := range values {
		if !containsOption(group.Options, value) {
			return apperror.NewInvalidField(group.Key, "oneof")
		}
	}
	return nil
}

// resolveSort returns Ravelry's name of sort. There is no best match for empty text, so such a
// search uses browseSort instead.
func resolveSort[T ~string](sort *T, text string, browseSort T, upstreamSorts map[T]string) (string, error) {
	const bestMatch = "best"
	selected := T(bestMatch)
	if sort != nil {
		selected = *sort
	}
	if selected == bestMatch && text == "" {
		selected = browseSort
	}
	upstreamSort, isKnown := upstreamSorts[selected]
	if !isKnown {
		return "", apperror.NewInvalidField("sort", "oneof")
	}
	return upstreamSort, nil
}
