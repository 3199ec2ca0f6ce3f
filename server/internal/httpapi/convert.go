package httpapi

import (
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/ravelry"
)

// toOptional returns nil for the zero value, which omits an optional field from a response.
func toOptional[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// fromOptional returns the zero value for an absent parameter or field.
func fromOptional[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

// toAPIPhotos omits photos that have no rendition.
func toAPIPhotos(photos []ravelry.Photo) []api.Photo {
	converted := make([]api.Photo, 0, len(photos))
	for _, photo := range photos {
		if photo.GetURL() != "" {
			converted = append(converted, api.Photo{
				ID:       int64(photo.ID),
				URL:      photo.GetURL(),
				ThumbURL: photo.GetThumbURL(),
				Caption:  toOptional(string(photo.Caption)),
			})
		}
	}
	return converted
}
