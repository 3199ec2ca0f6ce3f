package httpapi

// toOptional returns nil for the zero value, which omits an optional field from a response.
func toOptional[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
