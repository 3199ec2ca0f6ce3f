package media

import (
	"context"
	"crypto/rand"
	"errors"
	"io"
	"regexp"
	"strings"
)

// ErrNotFound reports that a Store has no object with the key.
var ErrNotFound = errors.New("media object not found")

// Store holds JPEG files by key. Keys come from NewKey.
type Store interface {
	// Put stores content. A reader sees all of it or none of it.
	Put(ctx context.Context, key string, content []byte) error
	// Open returns the content and its size in bytes, or ErrNotFound.
	Open(ctx context.Context, key string) (io.ReadCloser, int64, error)
	// Delete removes the object. Deleting a missing object succeeds.
	Delete(ctx context.Context, key string) error
}

var keyPattern = regexp.MustCompile(`^[a-z2-7]{26,64}\.jpg$`)

// NewKey returns a file name with 128 or more random bits, which makes its URL unguessable.
func NewKey() string {
	return strings.ToLower(rand.Text()) + ".jpg"
}

// IsKey reports whether value has the form of NewKey's results.
func IsKey(value string) bool {
	return keyPattern.MatchString(value)
}
