package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

// partialSuffix marks a file that Put has not finished writing.
const partialSuffix = ".partial"

// DiskStore is a Store in one directory. Several server instances need a shared volume.
type DiskStore struct {
	directory string
}

// NewDiskStore creates directory if it is absent.
func NewDiskStore(directory string) (*DiskStore, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create media directory: %w", err)
	}
	return &DiskStore{directory: directory}, nil
}

// Put writes a temporary file and renames it.
func (s *DiskStore) Put(_ context.Context, key string, content []byte) error {
	file, err := os.OpenFile(filepath.Join(s.directory, key+partialSuffix), os.O_WRONLY|os.O_CREATE|os.O_TRUNC, 0o600)
	if err != nil {
		return fmt.Errorf("create media file: %w", err)
	}
	defer func() { _ = os.Remove(file.Name()) }()

	_, err = file.Write(content)
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return fmt.Errorf("write media file: %w", err)
	}
	return os.Rename(file.Name(), filepath.Join(s.directory, key))
}

// Open implements Store.
func (s *DiskStore) Open(_ context.Context, key string) (io.ReadCloser, int64, error) {
	file, err := os.OpenInRoot(s.directory, key)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, 0, ErrNotFound
	}
	if err != nil {
		return nil, 0, fmt.Errorf("open media file: %w", err)
	}
	info, err := file.Stat()
	if err != nil {
		return nil, 0, errors.Join(err, file.Close())
	}
	return file, info.Size(), nil
}

// Delete also removes the temporary file of a Put that a crash interrupted.
func (s *DiskStore) Delete(_ context.Context, key string) error {
	for _, name := range []string{key + partialSuffix, key} {
		if err := os.Remove(filepath.Join(s.directory, name)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("delete media file: %w", err)
		}
	}
	return nil
}
