package catalog

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ravelry"
)

// ToPhotos omits the photos that have no URL.
func ToPhotos(photos []ravelry.Photo) []api.Photo {
	converted := []api.Photo{}
	for _, photo := range photos {
		if photo.GetURL() != "" {
			converted = append(converted, api.Photo{
				ID: int64(photo.ID), URL: photo.GetURL(), ThumbURL: photo.GetThumbURL(), Caption: nullable.String(photo.Caption),
			})
		}
	}
	return converted
}

// ToFibers sorts the fibers by descending percentage.
func ToFibers(fibers []ravelry.YarnFiber) []api.YarnFiber {
	converted := []api.YarnFiber{}
	for _, fiber := range fibers {
		if fiber.Type.Name != "" {
			converted = append(converted, api.YarnFiber{Name: string(fiber.Type.Name), Percentage: nullable.Rounded(fiber.Percentage)})
		}
	}
	slices.SortStableFunc(converted, func(a, b api.YarnFiber) int {
		return cmp.Compare(nullable.GetValue(b.Percentage), nullable.GetValue(a.Percentage))
	})
	return converted
}

// ToMarkdown replaces the CRLF line endings of Ravelry's notes.
func ToMarkdown(notes ravelry.Text) string {
	return strings.ReplaceAll(string(notes), "\r\n", "\n")
}

// getRowPhotoURL selects the 500 px rendition: the short edge of the 320 px one is blurred in a
// 112 pt square at a pixel ratio of 3.
func getRowPhotoURL(photo ravelry.Photo) *string {
	photo.Medium2URL = ""
	return nullable.String(photo.GetURL())
}

// toAverage rounds to one decimal. Ravelry reports 0 if nobody has voted.
func toAverage(average ravelry.Float) *float64 {
	return nullable.Positive(math.Round(float64(average)*10) / 10)
}

func listNames(records []ravelry.NamedRecord) []string {
	names := []string{}
	for _, record := range records {
		if record.Name != "" {
			names = append(names, string(record.Name))
		}
	}
	return names
}
