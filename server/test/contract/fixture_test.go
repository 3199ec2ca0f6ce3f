package contract_test

import (
	"cmp"
	"encoding/json"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/media/mediatest"
	"woolwren/server/internal/testserver"
)

const (
	defaultOwner = "wren"
	// otherMember has no data in the seed.
	otherMember = "newbie"

	idempotencyKeyHeader = "Idempotency-Key"
)

type (
	// parameterValues holds path, query and header parameters by name.
	parameterValues map[string]string
	object          = map[string]any
)

// request is the input of one operation.
type request struct {
	values parameterValues
	// body is an object, or the bytes to send.
	body   any
	header http.Header
}

// fixture is a server and the signed-in member who owns a sample's data.
type fixture struct {
	*testserver.Server
	t     *testing.T
	owner *testserver.Client
}

// testCase is one operation with a valid request.
type testCase struct {
	fixture
	operation operation
	sample    sample
	request   request
}

func startServer(t *testing.T) *testserver.Server {
	t.Helper()
	t.Parallel()
	return testserver.Start(t,
		testserver.WithEnv("MEMBER_REQUESTS_PER_MINUTE", "1000000"), testserver.WithEnv("ADDRESS_REQUESTS_PER_MINUTE", "1000000"))
}

// runForEachOperation runs test as a subtest for each operation that isSelected accepts.
func runForEachOperation(t *testing.T, server *testserver.Server, isSelected func(operation) bool, test func(testCase)) {
	t.Helper()
	for _, current := range listOperations(t) {
		if !isSelected(current) {
			continue
		}
		t.Run(current.ID, func(t *testing.T) {
			currentSample, hasSample := samples[current.ID]
			require.True(t, hasSample, "add %s to samples", current.ID)
			f := fixture{Server: server, t: t, owner: server.SignIn(t, cmp.Or(currentSample.owner, defaultOwner))}
			test(testCase{fixture: f, operation: current, sample: currentSample, request: currentSample.buildRequest(f)})
		})
	}
}

func isAnyOperation(operation) bool { return true }

// runEveryOperationExceptErasure leaves the data of every area on server.
func runEveryOperationExceptErasure(t *testing.T, server *testserver.Server) {
	t.Helper()
	runForEachOperation(t, server, func(o operation) bool { return o.ID != "deleteAccountData" }, func(c testCase) { c.sendAsOwner() })
}

func (c testCase) send(client *testserver.Client, input request) testserver.Response {
	c.t.Helper()
	header := http.Header{}
	maps.Copy(header, input.header)
	header.Set(idempotencyKeyHeader, input.values[idempotencyKeyHeader])
	return client.Do(c.t, c.operation.method, c.operation.buildURL(input.values), input.body, header)
}

// sendAsOwner requires the sample to succeed.
func (c testCase) sendAsOwner() testserver.Response {
	c.t.Helper()
	response := c.send(c.owner, c.request)
	require.Less(c.t, response.Status, http.StatusBadRequest, "body: %s", response.Body)
	return response
}

// withValue returns a copy of r in which the parameter name has value.
func (r request) withValue(name, value string) request {
	values := parameterValues{}
	maps.Copy(values, r.values)
	values[name] = value
	r.values = values
	return r
}

func (r request) withNewIdempotencyKey() request {
	return r.withValue(idempotencyKeyHeader, uuid.NewString())
}

func (f fixture) convertToObject(value any) object {
	encoded, err := json.Marshal(value)
	require.NoError(f.t, err)
	var converted object
	require.NoError(f.t, json.Unmarshal(encoded, &converted))
	return converted
}

// uploadPhoto returns an upload to the project 5001 that Ravelry has confirmed.
func (f fixture) uploadPhoto() api.PhotoUpload {
	body, header := testserver.EncodePhotoForm(f.t, uuid.NewString(), mediatest.EncodeJPEG(f.t, 8, 8))
	upload := testserver.Decode[api.PhotoUpload](f.t, f.owner.Do(f.t, http.MethodPost, "/projects/5001/photos", body, header))
	testserver.WaitUntil(f.t, func() bool {
		return testserver.Decode[api.PhotoUpload](f.t, f.owner.Get(f.t, "/photos/"+upload.ID)).State == api.PhotoStateDone
	})
	return upload
}
