package ravelry_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"woolwren/server/internal/ravelry"
)

const recordingToken = "token"

// recording is a response body recorded from Ravelry. Its client receives it for every request.
type recording struct {
	directory string
	body      []byte
	client    *ravelry.Client
}

// recordingChecks maps an endpoint name, the part of a file name before "__", to a check that
// passes the recording through the client and asserts what holds for any response of the endpoint.
// To cover an endpoint, add its check in the init function of a *_recordings_test.go file.
var recordingChecks = map[string]func(*testing.T, recording){"current_user": checkCurrentUser}

func TestDecodeRecordings(t *testing.T) {
	directory := os.Getenv("RAVELRY_RECORDINGS_DIR")
	if directory == "" {
		t.Skip("RAVELRY_RECORDINGS_DIR is not set")
	}
	paths, err := filepath.Glob(filepath.Join(directory, "*__*.json"))
	require.NoError(t, err)
	require.NotEmpty(t, paths, "%s has no file named ENDPOINT__N.json", directory)

	for _, path := range paths {
		t.Run(filepath.Base(path), func(t *testing.T) {
			endpoint, _, _ := strings.Cut(filepath.Base(path), "__")
			check, isUsed := recordingChecks[endpoint]
			if !isUsed {
				t.Skipf("the client does not use the endpoint %s", endpoint)
			}
			body, err := os.ReadFile(filepath.Clean(path))
			require.NoError(t, err)
			check(t, recording{directory: directory, body: body, client: newRecordingClient(t, body)})
		})
	}
}

func newRecordingClient(t *testing.T, body []byte) *ravelry.Client {
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		_, _ = writer.Write(body)
	}))
	t.Cleanup(server.Close)
	return ravelry.NewClient(ravelry.Config{APIURL: server.URL})
}

// decodeRecordedKey decodes one top-level key without the client, as a reference for its result.
func decodeRecordedKey[T any](t *testing.T, r recording, key string) T {
	t.Helper()
	var envelope map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(r.body, &envelope))
	var value T
	require.NoError(t, json.Unmarshal(envelope[key], &value), "key %q", key)
	return value
}

func checkCurrentUser(t *testing.T, r recording) {
	expected := decodeRecordedKey[struct{ ID int64 }](t, r, "user").ID

	actual, err := r.client.GetCurrentUser(t.Context(), recordingToken)

	require.NoError(t, err)
	require.EqualValues(t, expected, actual.ID)
}
