package photos_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/media"
	"woolwren/server/internal/media/mediatest"
	"woolwren/server/internal/testserver"
)

func TestUploadIsAttachedOnRavelry(t *testing.T) {
	f := startFixture(t)

	f.requireAttachedOnce(f.upload())
}

func TestURLServesAnUprightScaledJPEGWithoutMetadata(t *testing.T) {
	f := startFixture(t)
	const rotateClockwise = 6
	response := f.postFile(uuid.NewString(), mediatest.AddEXIF(mediatest.EncodeJPEG(t, 4096, 100), rotateClockwise))

	actual := f.download(testserver.Decode[api.PhotoUpload](t, response)).Body

	config, err := jpeg.DecodeConfig(bytes.NewReader(actual))
	require.NoError(t, err)
	require.Equal(t, []int{50, 2048}, []int{config.Width, config.Height})
	require.NotContains(t, string(actual), mediatest.GPSMarker)
}

func TestUploadRefusesUnusableFiles(t *testing.T) {
	f := startFixture(t)
	photo := mediatest.EncodeJPEG(t, 640, 480)
	cases := map[string]struct {
		content  []byte
		expected api.ErrorCode
	}{
		"not an image":            {[]byte("%PDF-1.7"), api.ErrorCodeInvalidImage},
		"truncated":               {photo[:len(photo)/2], api.ErrorCodeInvalidImage},
		"more than 20 MB":         {slices.Concat(photo, make([]byte, media.MaxUploadBytes)), api.ErrorCodePayloadTooLarge},
		"more than 50 megapixels": {mediatest.DeclareSize(photo, 10_000, 5_001), api.ErrorCodePayloadTooLarge},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, f.postFile(uuid.NewString(), testCase.content).GetErrorCode(t))
			require.Zero(t, f.CountMediaFiles(t))
		})
	}
}

func TestUploadToAnotherMembersProjectIsForbidden(t *testing.T) {
	f := startFixture(t).signInAs("newbie")

	require.Equal(t, api.ErrorCodeForbidden, f.postPhoto(uuid.NewString()).GetErrorCode(t))
}

func TestConcurrentRepeatsOfAnUploadAddOnePhoto(t *testing.T) {
	f := startFixture(t)
	id, responses := uuid.NewString(), make(chan testserver.Response)

	for range 2 {
		go func() { responses <- f.postPhoto(id) }()
	}

	first, second := testserver.Decode[api.PhotoUpload](t, <-responses), testserver.Decode[api.PhotoUpload](t, <-responses)
	require.Equal(t, first.URL, second.URL)
	require.Equal(t, 1, f.CountMediaFiles(t))
	f.requireAttachedOnce(first)
}

func TestUploadsReachRavelryInOrder(t *testing.T) {
	f := startFixture(t)
	uploads := []api.PhotoUpload{f.uploadUntilStalled(), f.upload(), f.upload()}

	f.resumeRavelry()

	require.Equal(t, api.PhotoStateDone, f.waitForOutcome(uploads[2]).State)
	require.Equal(t, []string{uploads[0].ID, uploads[1].ID, uploads[2].ID}, f.listAddedPhotoIDs())
}

func TestPhotoThatRavelryListsBeforeConfirmingIsShownOnce(t *testing.T) {
	f := startFixture(t)
	f.Ravelry.InjectFault(fakeravelry.Fault{Route: statusRoute, Status: http.StatusServiceUnavailable})
	upload := f.waitForOutcome(f.upload())

	// The fake finishes processing as the project is read.
	for range 3 {
		require.Equal(t, []string{upload.ID}, f.listAddedPhotoIDs())
	}
	require.Len(t, f.signInAs("newbie").listAddedPhotoIDs(), 1)
}

func TestUnfinishedUploadIsHiddenFromOtherMembers(t *testing.T) {
	f := startFixture(t)
	upload := f.uploadUntilStalled()

	other := f.signInAs("newbie")

	require.Empty(t, other.listAddedPhotoIDs())
	require.Equal(t, api.ErrorCodeNotFound, other.client.Get(t, "/photos/"+upload.ID).GetErrorCode(t))
}

func TestUploadCausesNoEditConflict(t *testing.T) {
	f := startFixture(t)
	base := f.getProject()
	f.requireAttachedOnce(f.upload())
	require.True(t, f.getProject().UpdatedAt.After(base.UpdatedAt))

	update := api.ProjectUpdate{BaseRevision: base.Revision, Changes: api.ProjectChanges{Progress: new(70)}}

	require.Equal(t, http.StatusOK, f.client.Do(t, http.MethodPatch, projectPath, update, nil).Status)
}

func TestResultReachesTheOwnersDeviceOnAnotherInstance(t *testing.T) {
	f := startFixture(t)
	f.uploadUntilStalled()
	socket := f.StartInstance(t).NewClient(f.client.Session).OpenSocket(t)

	f.resumeRavelry()

	require.Equal(t, testserver.Message{Type: "changed", Resource: "project", ID: projectID}, socket.Receive(t))
	require.Equal(t, api.PhotoStateDone, f.getProject().Photos[1].State)
}

func TestUnknownMediaKeyIsNotFound(t *testing.T) {
	f := startFixture(t)

	for _, key := range []string{media.NewKey(), "1.jpg"} {
		require.Equal(t, api.ErrorCodeNotFound, f.client.Get(t, "/media/"+key).GetErrorCode(t))
	}
}
