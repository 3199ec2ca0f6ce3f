//go:build faults

package faults_test

import (
	"context"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

const retryInterval = 250 * time.Millisecond

// writer repeats a write as the app and its member do: with one idempotency key, and with resend
// only after outcome_unknown. Its methods return an error if ctx ends first or the server refuses.
type writer struct {
	t      *testing.T
	ctx    context.Context
	client *testserver.Client
}

func (w writer) postUntilCreated(path string, body any, header http.Header) error {
	query := ""
	return w.repeatUntilDone(func() (bool, error) {
		response, err := w.client.TryDo(w.t, http.MethodPost, path+query, body, header)
		switch {
		case err != nil, response.Status == http.StatusBadGateway, response.Status == http.StatusServiceUnavailable:
			return false, nil
		case response.Status == http.StatusCreated:
			return true, nil
		}
		switch response.GetErrorCode(w.t) {
		case api.ErrorCodeOutcomeUnknown:
			query = "?resend=true"
			return false, nil
		case api.ErrorCodeRequestInProgress:
			return false, nil
		default:
			return false, fmt.Errorf("POST %s gives %d: %s", path, response.Status, response.Body)
		}
	})
}

func (w writer) createRecord(path string, body any) error {
	return w.postUntilCreated(path, body, http.Header{"Idempotency-Key": {uuid.NewString()}})
}

// attachPhoto uploads jpeg and retries the upload until Ravelry has confirmed it.
func (w writer) attachPhoto(projectID int, jpeg []byte) error {
	photoID := uuid.NewString()
	body, header := testserver.EncodePhotoForm(w.t, photoID, jpeg)
	if err := w.postUntilCreated(fmt.Sprintf("/projects/%d/photos", projectID), body, header); err != nil {
		return err
	}
	return w.repeatUntilDone(func() (bool, error) {
		// Retry returns an upload that has not failed as it is.
		response, err := w.client.TryDo(w.t, http.MethodPost, "/photos/"+photoID+"/retry", nil, nil)
		if err == nil && response.Status == http.StatusNotFound {
			return false, fmt.Errorf("the accepted upload %s is lost", photoID)
		}
		isDone := err == nil && response.Status == http.StatusOK && testserver.Decode[api.PhotoUpload](w.t, response).State == api.PhotoStateDone
		return isDone, nil
	})
}

func (w writer) repeatUntilDone(attempt func() (isDone bool, err error)) error {
	for {
		if isDone, err := attempt(); isDone || err != nil {
			return err
		}
		select {
		case <-w.ctx.Done():
			return context.Cause(w.ctx)
		case <-time.After(retryInterval):
		}
	}
}
