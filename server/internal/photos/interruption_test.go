package photos_test

import (
	"bytes"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/media"
	"woolwren/server/internal/media/mediatest"
	"woolwren/server/internal/testserver"
)

const showRoute = "GET /projects/{username}/{id}.json"

// beginUpload sends all but the end of a photo. The returned function sends the rest.
func (f *fixture) beginUpload() (finish func() testserver.Response) {
	const withheldByteCount = 100
	body, header := testserver.EncodePhotoForm(f.t, uuid.NewString(), mediatest.EncodeJPEG(f.t, 640, 480))
	splitIndex := len(body) - withheldByteCount
	reader, writer := io.Pipe()
	var response testserver.Response
	var group sync.WaitGroup
	group.Go(func() {
		response = f.client.Do(f.t, http.MethodPost, projectPath+"/photos", io.MultiReader(bytes.NewReader(body[:splitIndex]), reader), header)
	})
	testserver.WaitUntil(f.t, func() bool { return f.Ravelry.CountCalls(showRoute) > 0 })
	return func() testserver.Response {
		_, err := writer.Write(body[splitIndex:])
		require.NoError(f.t, err)
		require.NoError(f.t, writer.Close())
		group.Wait()
		return response
	}
}

// uploadUntilOutage returns an upload that failed because Ravelry became unavailable at its
// create_photo call, to which createFault applies.
func (f *fixture) uploadUntilOutage(createFault fakeravelry.Fault) api.PhotoUpload {
	createFault.Route = createRoute
	f.Ravelry.InjectFault(createFault)
	// The request and the job each read the project once before create_photo.
	f.Ravelry.InjectFault(fakeravelry.Fault{Route: showRoute, Skip: 2, Status: http.StatusServiceUnavailable})
	upload := f.waitForOutcome(f.upload())
	require.Equal(f.t, api.PhotoStateFailed, upload.State)
	f.Ravelry.ClearFaults()
	return upload
}

func TestErasureWhileAnUploadIsReceivedLeavesNothing(t *testing.T) {
	f := startFixture(t)
	finishUpload := f.beginUpload()

	require.Equal(t, http.StatusNoContent, f.client.Delete(t, "/account/data").Status)

	assert.Equal(t, api.ErrorCodeNotFound, finishUpload().GetErrorCode(t))
	assert.Zero(t, f.CountRows(t, "photo_uploads")+f.CountRows(t, "photo_reservations"))
	assert.Zero(t, f.CountMediaFiles(t))
}

func TestErasureDuringAJobStepLeavesNothing(t *testing.T) {
	runForEachStep(t, func(f *fixture, route string) {
		release := make(chan struct{})
		f.Ravelry.InjectFault(fakeravelry.Fault{Route: route, Release: release})
		f.upload()
		testserver.WaitUntil(f.t, func() bool { return f.Ravelry.CountCalls(route) > 0 })

		require.Equal(f.t, http.StatusNoContent, f.client.Delete(f.t, "/account/data").Status)
		close(release)
		f.Stop()

		assert.Zero(f.t, f.CountRows(f.t, "photo_uploads"))
		assert.Zero(f.t, f.CountMediaFiles(f.t))
	})
}

func TestFileOfACrashedRequestExpires(t *testing.T) {
	for name, suffix := range map[string]string{"while writing": ".partial", "after writing": ""} {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			mediaKey := media.NewKey()
			_, err := f.Pool.Exec(t.Context(), `INSERT INTO photo_reservations VALUES ($1, 1001, now())`, mediaKey)
			require.NoError(t, err)
			require.NoError(t, os.WriteFile(filepath.Join(f.Environment["MEDIA_DIRECTORY"], mediaKey+suffix), nil, 0o600))

			f.Clock.Advance(2 * time.Hour)
			f.RunScheduledJob(t, "expire:photo_reservations")

			assert.Zero(t, f.CountMediaFiles(t))
		})
	}
}

func TestExpiryKeepsAnUploadThatIsBeingReceived(t *testing.T) {
	f := startFixture(t)
	finishUpload := f.beginUpload()

	f.RunScheduledJob(t, "expire:photo_reservations")

	f.requireAttachedOnce(testserver.Decode[api.PhotoUpload](t, finishUpload()))
}

func TestUploadThatNeverReachedRavelryDoesNotMatchTheNextPhoto(t *testing.T) {
	f := startFixture(t)
	first := f.uploadUntilOutage(fakeravelry.Fault{Disconnect: true})
	f.Ravelry.InjectFault(fakeravelry.Fault{Route: createRoute, CommitThenDisconnect: true, Count: 1})

	second := f.waitForOutcome(f.upload())
	require.Equal(t, api.PhotoStateDone, second.State)
	f.retry(first)
	f.waitForOutcome(first)

	assert.Equal(t, []string{second.ID, first.ID}, f.listAddedPhotoIDs())
	assert.Equal(t, 2, f.countAddedRavelryPhotos())
}

func TestNextUploadConfirmsAFailedUploadThatReachedRavelry(t *testing.T) {
	f := startFixture(t)
	first := f.uploadUntilOutage(fakeravelry.Fault{CommitThenDisconnect: true})

	f.waitForOutcome(f.upload())

	assert.Equal(t, api.PhotoStateDone, f.waitForOutcome(first).State)
	assert.Equal(t, 2, f.countAddedRavelryPhotos())
}
