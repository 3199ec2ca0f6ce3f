package httpapi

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
