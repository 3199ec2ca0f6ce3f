package photos_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/media/mediatest"
	"woolwren/server/internal/testserver"
)

const (
	// The project "Winter socks" of dev/seed/projects.json has one photo.
	projectID   = 5001
	projectPath = "/projects/5001"

	tokenRoute  = "POST /upload/request_token.json"
	imageRoute  = "POST /upload/image.json"
	createRoute = "POST /projects/{username}/{id}/create_photo.json"
	statusRoute = "GET /photos/status.json"
)

// fixture is a server and its signed-in member wren.
type fixture struct {
	*testserver.Server
	t      *testing.T
	client *testserver.Client
}

func startFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t)
	return &fixture{Server: server, t: t, client: server.SignIn(t, "wren")}
}

func (f *fixture) signInAs(username string) *fixture {
	return &fixture{Server: f.Server, t: f.t, client: f.SignIn(f.t, username)}
}

// restart stops the instance, and continues the session on a new one.
func (f *fixture) restart() {
	f.Stop()
	f.Server = f.StartInstance(f.t)
	f.client = f.NewClient(f.client.Session)
}

func (f *fixture) postFile(id string, content []byte) testserver.Response {
	f.t.Helper()
	body, header := testserver.EncodePhotoForm(f.t, id, content)
	return f.client.Do(f.t, http.MethodPost, projectPath+"/photos", body, header)
}

func (f *fixture) postPhoto(id string) testserver.Response {
	f.t.Helper()
	return f.postFile(id, mediatest.EncodeJPEG(f.t, 64, 48))
}

func (f *fixture) upload() api.PhotoUpload {
	f.t.Helper()
	return testserver.Decode[api.PhotoUpload](f.t, f.postPhoto(uuid.NewString()))
}

// uploadUntilStalled returns an upload that Ravelry keeps processing until resumeRavelry.
func (f *fixture) uploadUntilStalled() api.PhotoUpload {
	f.t.Helper()
	f.Ravelry.SetPhotoProcessing(fakeravelry.PhotoProcessing{Stall: true})
	// The slow status responses keep the job from exhausting its polls during the test.
	f.Ravelry.InjectFault(fakeravelry.Fault{Route: statusRoute, Delay: 100 * time.Millisecond})
	upload := f.upload()
	testserver.WaitUntil(f.t, func() bool { return f.Ravelry.CountCalls(statusRoute) > 0 })
	return upload
}

func (f *fixture) resumeRavelry() {
	f.Ravelry.ClearFaults()
	f.Ravelry.SetPhotoProcessing(fakeravelry.PhotoProcessing{})
}

func (f *fixture) waitForOutcome(upload api.PhotoUpload) api.PhotoUpload {
	f.t.Helper()
	testserver.WaitUntil(f.t, func() bool {
		var isProcessing bool
		query := `SELECT state = 'processing' FROM photo_uploads WHERE id = $1`
		require.NoError(f.t, f.Pool.QueryRow(f.t.Context(), query, upload.ID).Scan(&isProcessing))
		return !isProcessing
	})
	return testserver.Decode[api.PhotoUpload](f.t, f.client.Get(f.t, "/photos/"+upload.ID))
}

func (f *fixture) retry(upload api.PhotoUpload) {
	f.t.Helper()
	require.Equal(f.t, http.StatusOK, f.client.Post(f.t, "/photos/"+upload.ID+"/retry", nil).Status)
}

func (f *fixture) requireAttachedOnce(upload api.PhotoUpload) {
	f.t.Helper()
	require.Equal(f.t, api.PhotoStateDone, f.waitForOutcome(upload).State)
	require.Equal(f.t, 1, f.countAddedRavelryPhotos())
	require.Equal(f.t, []string{upload.ID}, f.listAddedPhotoIDs())
}

func (f *fixture) getProject() api.Project {
	f.t.Helper()
	return testserver.Decode[api.Project](f.t, f.client.Get(f.t, projectPath))
}

func (f *fixture) listAddedPhotoIDs() []string {
	f.t.Helper()
	var ids []string
	for _, photo := range f.getProject().Photos[1:] {
		ids = append(ids, photo.ID)
	}
	return ids
}

func (f *fixture) countAddedRavelryPhotos() int {
	return f.Ravelry.CountProjectPhotos(projectID) - 1
}

func (f *fixture) download(upload api.PhotoUpload) testserver.Response {
	f.t.Helper()
	return f.NewClient(api.Session{}).Get(f.t, strings.TrimPrefix(upload.URL, f.Environment["PUBLIC_URL"]))
}
