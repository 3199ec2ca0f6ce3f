package fakeravelry

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"html/template"
	"net/http"
	"time"

	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/extension"
	"github.com/yuin/goldmark/renderer/html"
)

// object is a JSON object. Maps let a response omit a key, as Ravelry does.
type object = map[string]any

// respondJSON encodes value at once and returns a 200 response with a weak ETag.
func respondJSON(value any) http.Handler {
	return respondJSONStatus(http.StatusOK, value)
}

func respondJSONStatus(status int, value any) http.Handler {
	body, err := json.Marshal(value)
	if err != nil {
		panic(fmt.Sprintf("encode response of type %T: %v", value, err))
	}
	return respondBytes(status, "application/json; charset=utf-8", body)
}

// respondStatus returns an error response. Its body is not JSON, because Ravelry's may not be.
func respondStatus(status int) http.Handler {
	return respondBytes(status, "text/html; charset=utf-8", fmt.Appendf(nil, "<h1>%d %s</h1>\n", status, http.StatusText(status)))
}

func respondPage(page *template.Template, data any) http.Handler {
	var body bytes.Buffer
	if err := page.Execute(&body, data); err != nil {
		panic(fmt.Sprintf("render template %q: %v", page.Name(), err))
	}
	return respondBytes(http.StatusOK, "text/html; charset=utf-8", body.Bytes())
}

func respondRedirect(location string) http.Handler {
	return http.RedirectHandler(location, http.StatusFound)
}

func respondBytes(status int, contentType string, body []byte) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		digest := sha256.Sum256(body)
		etag := fmt.Sprintf(`W/"%x"`, digest[:16])
		writer.Header().Set("ETag", etag)
		writer.Header().Set("Cache-Control", "private, max-age=0, must-revalidate")
		if status == http.StatusOK && request.Header.Get("If-None-Match") == etag {
			writer.WriteHeader(http.StatusNotModified)
			return
		}
		writer.Header().Set("Content-Type", contentType)
		writer.WriteHeader(status)
		_, _ = writer.Write(body) // A write fails only if the client has disconnected.
	})
}

// paginate returns the items that the parameters page and page_size select, and the paginator.
func paginate[T any](c *call, items []T, defaultPageSize int) ([]T, object) {
	page, pageSize := c.getFormInt("page", 1), max(1, c.getFormInt("page_size", defaultPageSize))
	pageCount := max(1, (len(items)+pageSize-1)/pageSize)
	start := min(min(page-1, pageCount)*pageSize, len(items))
	paginator := object{"page": page, "page_size": pageSize, "page_count": pageCount, "last_page": pageCount, "results": len(items)}
	return items[start:min(start+pageSize, len(items))], paginator
}

// mapSlice converts each item. The result is never nil, so it is encoded as a JSON array.
func mapSlice[T, R any](items []T, convert func(T) R) []R {
	results := make([]R, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}

// filterSlice returns a new slice of the items for which isIncluded is true.
func filterSlice[T any](items []T, isIncluded func(T) bool) []T {
	var results []T
	for _, item := range items {
		if isIncluded(item) {
			results = append(results, item)
		}
	}
	return results
}

// nullIfZero returns JSON null for the zero value of T.
func nullIfZero[T comparable](value T) any {
	var zero T
	if value == zero {
		return nil
	}
	return value
}

var easternDaylightTime = time.FixedZone("EDT", -4*60*60)

func formatTimestamp(timestamp time.Time) string {
	return timestamp.In(easternDaylightTime).Format("2006/01/02 15:04:05 -0700")
}

var markdownRenderer = goldmark.New(goldmark.WithExtensions(extension.Linkify), goldmark.WithRendererOptions(html.WithHardWraps()))

// renderMarkdown returns the value of a *_html field.
func renderMarkdown(source string) string {
	var rendered bytes.Buffer
	_ = markdownRenderer.Convert([]byte(source), &rendered) // A bytes.Buffer returns no write error.
	return rendered.String()
}
