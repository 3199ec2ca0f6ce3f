// Package nullable converts between zero values and the nil pointers that encode JSON null.
package nullable

import "math"

// NonZero returns nil for the zero value.
func NonZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// String returns nil for empty text.
func String[T ~string](text T) *string { return NonZero(string(text)) }

// Positive returns nil unless number is greater than 0. Ravelry reports an unknown quantity as 0.
func Positive[T int64 | float64](number T) *T {
	if number <= 0 {
		return nil
	}
	return &number
}

// Rounded returns the nearest integer, or nil unless number is greater than 0.
func Rounded[T ~float64](number T) *int {
	if number <= 0 {
		return nil
	}
	return new(int(math.Round(float64(number))))
}

// GetValue returns the zero value for a nil pointer.
func GetValue[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}
