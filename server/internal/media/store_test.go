package media_test

import (
	"io"
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/media"
)

func TestDiskStoreFulfillsTheContract(t *testing.T) {
	store, err := media.NewDiskStore(t.TempDir() + "/media")
	require.NoError(t, err)

	runStoreContract(t, store)
}

func TestS3StoreFulfillsTheContract(t *testing.T) {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("photos"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)

	runStoreContract(t, media.NewS3Store(media.S3Config{
		Bucket: "photos", Region: "us-east-1", Endpoint: server.URL, AccessKeyID: "test", SecretAccessKey: "test",
	}))
}

func runStoreContract(t *testing.T, store media.Store) {
	t.Run("returns stored content with its size", func(t *testing.T) {
		key, expected := media.NewKey(), []byte("\xff\xd8\r\n\x00content")
		require.NoError(t, store.Put(t.Context(), key, expected))

		reader, size, err := store.Open(t.Context(), key)
		require.NoError(t, err)
		actual, err := io.ReadAll(reader)
		require.NoError(t, err)
		require.NoError(t, reader.Close())

		require.Equal(t, expected, actual)
		require.EqualValues(t, len(expected), size)
	})

	t.Run("reports an unknown key as not found", func(t *testing.T) {
		_, _, err := store.Open(t.Context(), media.NewKey())

		require.ErrorIs(t, err, media.ErrNotFound)
	})

	t.Run("reports a deleted key as not found", func(t *testing.T) {
		key := media.NewKey()
		require.NoError(t, store.Put(t.Context(), key, []byte("content")))
		require.NoError(t, store.Delete(t.Context(), key))

		_, _, err := store.Open(t.Context(), key)

		require.ErrorIs(t, err, media.ErrNotFound)
	})

	t.Run("deletes an unknown key without an error", func(t *testing.T) {
		require.NoError(t, store.Delete(t.Context(), media.NewKey()))
	})
}

func TestIsKeyAcceptsOnlyGeneratedKeys(t *testing.T) {
	require.True(t, media.IsKey(media.NewKey()))
	for _, value := range []string{"", "1.jpg", "../" + media.NewKey(), ".partial-123", media.NewKey() + "\n"} {
		require.False(t, media.IsKey(value), value)
	}
}
