package photos_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/ravelry"
	"woolwren/server/internal/testserver"
)

func (f *fixture) deleteOnWebsite(path string) {
	f.t.Helper()
	client := ravelry.NewClient(ravelry.Config{APIURL: f.Ravelry.URL(), Timeout: time.Minute})
	require.NoError(f.t, client.Delete(f.t.Context(), f.Ravelry.MintToken("wren").AccessToken, path, nil))
}

// advanceClock moves past the lifetime of an access token, and signs in again.
func (f *fixture) advanceClock(duration time.Duration) {
	f.Clock.Advance(duration)
	f.client = f.SignIn(f.t, "wren")
}

func TestDeleteRemovesBothCopies(t *testing.T) {
	f := startFixture(t)
	upload := f.waitForOutcome(f.upload())

	require.Equal(t, http.StatusNoContent, f.client.Delete(t, "/photos/"+upload.ID).Status)

	require.Zero(t, f.countAddedRavelryPhotos())
	require.Equal(t, http.StatusNotFound, f.download(upload).Status)
}

func TestDeleteDuringProcessingRemovesRavelrysCopyWhenItArrives(t *testing.T) {
	f := startFixture(t)
	upload := f.uploadUntilStalled()

	f.client.Delete(t, "/photos/"+upload.ID)
	require.Empty(t, f.listAddedPhotoIDs())
	f.resumeRavelry()

	testserver.WaitUntil(t, func() bool { return f.CountRows(t, "photo_uploads") == 0 })
	require.Zero(t, f.countAddedRavelryPhotos())
	require.Zero(t, f.CountMediaFiles(t))
}

func TestDeleteOfAFailedUploadSendsNothingMore(t *testing.T) {
	f := startFixture(t)
	f.Ravelry.InjectFault(fakeravelry.Fault{Route: imageRoute, Status: http.StatusBadRequest, Count: 1})
	upload := f.waitForOutcome(f.upload())

	f.client.Delete(t, "/photos/"+upload.ID)

	testserver.WaitUntil(t, func() bool { return f.CountRows(t, "photo_uploads") == 0 })
	require.Zero(t, f.Ravelry.CountCalls(createRoute))
}

func TestDeleteKeepsThePhotoWhileRavelryIsUnavailable(t *testing.T) {
	f := startFixture(t)
	upload := f.waitForOutcome(f.upload())
	f.Ravelry.InjectFault(fakeravelry.Fault{Route: "DELETE /photos/{id}.json", Status: http.StatusServiceUnavailable})

	require.Equal(t, api.ErrorCodeUpstreamUnavailable, f.client.Delete(t, "/photos/"+upload.ID).GetErrorCode(t))

	require.Equal(t, http.StatusOK, f.download(upload).Status)
}

func TestDeleteRemovesAPhotoThatWasAddedOnTheWebsite(t *testing.T) {
	f := startFixture(t)

	f.client.Delete(t, "/photos/"+f.getProject().Photos[0].ID+"?projectId=5001")

	require.Empty(t, f.getProject().Photos)
}

func TestAnotherMemberCannotDeletePhotos(t *testing.T) {
	f := startFixture(t)
	f.waitForOutcome(f.upload())
	other := f.signInAs("newbie")

	for _, photo := range f.getProject().Photos {
		actual := other.client.Delete(t, "/photos/"+photo.ID+"?projectId=5001")
		require.Contains(t, []int{http.StatusForbidden, http.StatusNotFound}, actual.Status)
	}

	require.Len(t, f.getProject().Photos, 2)
}

func TestDeletingAccountDataRemovesOnlyTheServersCopy(t *testing.T) {
	f := startFixture(t)
	f.waitForOutcome(f.upload())

	f.client.Delete(t, "/account/data")

	require.Zero(t, f.CountMediaFiles(t)+f.CountRows(t, "photo_uploads"))
	require.Equal(t, 1, f.countAddedRavelryPhotos())
}

func TestPhotoDeletedOnTheWebsiteIsPruned(t *testing.T) {
	f := startFixture(t)
	f.waitForOutcome(f.upload())
	f.deleteOnWebsite("/photos/" + f.signInAs("newbie").listAddedPhotoIDs()[0] + ".json")
	f.advanceClock(48 * time.Hour)

	require.Empty(t, f.listAddedPhotoIDs())

	require.Zero(t, f.CountMediaFiles(t))
}

func TestPhotosOfAProjectDeletedOnTheWebsiteArePruned(t *testing.T) {
	f := startFixture(t)
	f.waitForOutcome(f.upload())
	f.deleteOnWebsite("/projects/wren/5001.json")
	f.advanceClock(48 * time.Hour)

	f.client.Get(t, "/projects")

	require.Zero(t, f.CountMediaFiles(t))
}

func TestPruningAndExpiryKeepALivePhoto(t *testing.T) {
	f := startFixture(t)
	upload := f.waitForOutcome(f.upload())
	f.advanceClock(365 * 24 * time.Hour)

	f.client.Get(t, "/projects")
	f.getProject()
	f.RunScheduledJob(t, "expire:photo_uploads")

	require.Equal(t, http.StatusOK, f.download(upload).Status)
}

func TestFailedUploadExpiresAfter30Days(t *testing.T) {
	f := startFixture(t)
	f.Ravelry.SetPhotoProcessing(fakeravelry.PhotoProcessing{Fail: true})
	f.waitForOutcome(f.upload())
	f.Clock.Advance(31 * 24 * time.Hour)

	f.RunScheduledJob(t, "expire:photo_uploads")

	require.Zero(t, f.CountMediaFiles(t)+f.CountRows(t, "photo_uploads"))
}
