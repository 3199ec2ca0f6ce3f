package fakeravelry

import (
	"bytes"
	"image"
	"maps"
	"net/http"
	"os"
	"slices"
)

// findPhoto looks among the photos of patterns, yarns, stash entries and projects.
func (s *Server) findPhoto(id int) (photo, bool) {
	groups := slices.Concat(
		mapSlice(s.catalog.patterns, func(p *pattern) []photo { return p.Photos }),
		mapSlice(s.catalog.yarns, func(y *yarn) []photo { return y.photos }),
		mapSlice(s.projects().projects, func(p *project) []photo { return p.Photos }),
	)
	for _, entries := range s.catalog.stashes {
		groups = append(groups, mapSlice(entries, func(entry *stashEntry) []photo { return buildYarnPhotos(entry.id, entry.Color, entry.owner) })...)
	}
	for _, photos := range groups {
		if index := slices.IndexFunc(photos, func(p photo) bool { return p.ID == id }); index >= 0 {
			return photos[index], true
		}
	}
	return photo{}, false
}

func (s *Server) listPhotoSizes(c *call) http.Handler {
	found, exists := s.findPhoto(c.getPathInt("id"))
	if !exists {
		return respondStatus(http.StatusNotFound)
	}
	original := s.uploadedImages[found.Image]
	if original == nil {
		var err error
		if original, err = os.ReadFile(s.getSeedImagePath(found.Image)); err != nil {
			return respondStatus(http.StatusInternalServerError)
		}
	}
	source, _, err := image.DecodeConfig(bytes.NewReader(original))
	if err != nil {
		return respondStatus(http.StatusInternalServerError)
	}
	return respondJSON(object{"photo": s.renderPhoto(found), "sizes": mapSlice(slices.Sorted(maps.Keys(photoSizes)), func(size string) object {
		_, target := computeResizeBounds(image.Rect(0, 0, source.Width, source.Height), size)
		return object{"key": size, "url": s.buildPhotoURL(found, size), "dimensions": []int{target.Dx(), target.Dy()}}
	})})
}

// computeResizeBounds returns the part of bounds to use and the bounds of the result. It never
// enlarges, and the size "square" crops to the center.
func computeResizeBounds(bounds image.Rectangle, size string) (source, target image.Rectangle) {
	if size == "square" {
		edge := min(bounds.Dx(), bounds.Dy())
		bounds = image.Rect(0, 0, edge, edge).Add(image.Pt((bounds.Dx()-edge)/2, (bounds.Dy()-edge)/2))
	}
	sourceEdge := max(bounds.Dx(), bounds.Dy())
	targetEdge := min(photoSizes[size], sourceEdge)
	return bounds, image.Rect(0, 0, bounds.Dx()*targetEdge/sourceEdge, bounds.Dy()*targetEdge/sourceEdge)
}
