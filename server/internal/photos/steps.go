package photos

import (
	"context"
	"errors"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/ravelry"
)

const (
	maxStatusPolls = 180
	// maxSearchPolls is how often the project is read before an unanswered create_photo counts as lost.
	maxSearchPolls = 30
)

var errStillProcessing = errors.New("photo is not yet in the project")

// runNextStep makes the next call to Ravelry and records its result in upload.Progress.
func (s *Service) runNextStep(ctx context.Context, upload *Upload, pollCount int) error {
	token, err := s.openToken(*upload)
	if err != nil {
		return err
	}
	switch {
	case upload.ImageID == 0:
		return s.uploadImage(ctx, token, upload)
	case upload.PriorPhotoIDs == nil:
		return s.createPhoto(ctx, token, upload, pollCount)
	case upload.StatusToken != "":
		return s.pollStatus(ctx, token, upload, pollCount)
	default:
		return s.searchProject(ctx, token, upload, pollCount)
	}
}

// uploadImage performs steps 1 and 2, which have no visible effect and are safe to repeat.
func (s *Service) uploadImage(ctx context.Context, token string, upload *Upload) error {
	uploadToken, err := s.Ravelry.RequestUploadToken(ctx, token)
	if err != nil {
		return err
	}
	jpeg, _, err := s.OpenMedia(ctx, upload.MediaKey)
	if err != nil {
		return err
	}
	defer func() { _ = jpeg.Close() }()
	upload.ImageID, err = s.Ravelry.UploadImage(ctx, uploadToken, jpeg)
	return err
}

// createPhoto performs step 3. It saves PriorPhotoIDs first, so that neither a crash nor a lost
// response leads to a second call.
func (s *Service) createPhoto(ctx context.Context, token string, upload *Upload, pollCount int) error {
	project, err := s.Ravelry.GetProject(ctx, token, upload.Username, upload.ProjectID)
	if err != nil {
		return err
	}
	if err := s.resolveUnconfirmedUploads(ctx, upload.UserID, project, pollCount); err != nil {
		return err
	}
	upload.PriorPhotoIDs = getPhotoIDs(project.Photos)
	if err := s.saveProgress(ctx, upload); err != nil {
		upload.PriorPhotoIDs = nil
		return err
	}

	upload.StatusToken, err = s.Ravelry.CreateProjectPhoto(ctx, token, upload.Username, upload.ProjectID, upload.ImageID)
	if err == nil || errors.Is(err, ravelry.ErrOutcomeUnknown) {
		return nil
	}
	upload.PriorPhotoIDs = nil
	if !isTransient(err) {
		// The image id may have expired by the time of a Retry.
		upload.ImageID = 0
	}
	return err
}

// resolveUnconfirmedUploads determines the outcome of the project's earlier create_photo calls.
// Otherwise a failed upload that never reached Ravelry would match the next upload's photo.
func (s *Service) resolveUnconfirmedUploads(ctx context.Context, userID int64, project ravelry.Project, pollCount int) error {
	uploads, err := s.listProjectUploads(ctx, userID, int64(project.ID))
	if err != nil {
		return err
	}
	for _, earlier := range uploads {
		if !earlier.isUnconfirmed() {
			continue
		}
		switch photoID := findMatchingPhotoID(project.Photos, uploads, earlier); {
		case photoID != 0:
			err = s.confirmUpload(ctx, earlier, photoID)
		case pollCount < maxSearchPolls:
			err = errStillProcessing
		case earlier.StatusToken == "":
			err = s.resetProgress(ctx, earlier)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// pollStatus performs step 4.
func (s *Service) pollStatus(ctx context.Context, token string, upload *Upload, pollCount int) error {
	status, err := s.Ravelry.GetPhotoStatus(ctx, token, upload.StatusToken)
	switch {
	case errors.Is(err, ravelry.ErrNotFound), errors.Is(err, ravelry.ErrRejected):
		// The status token has expired, which leaves the outcome unknown.
		upload.StatusToken = ""
		return nil
	case err != nil:
		return err
	case status.Failed:
		upload.Progress = Progress{}
		return apperror.New(apperror.UpstreamRejected, "Ravelry could not process the photo")
	case status.Complete && status.Photo != nil && status.Photo.ID != 0:
		upload.RavelryPhotoID = int64(status.Photo.ID)
		return nil
	case pollCount >= maxStatusPolls:
		return apperror.New(apperror.UpstreamUnavailable, "Ravelry did not finish processing the photo")
	default:
		return errStillProcessing
	}
}

// searchProject replaces step 4 when there is no status token: it waits for a new photo to appear.
func (s *Service) searchProject(ctx context.Context, token string, upload *Upload, pollCount int) error {
	project, err := s.Ravelry.GetProject(ctx, token, upload.Username, upload.ProjectID)
	if err != nil {
		return err
	}
	uploads, err := s.listProjectUploads(ctx, upload.UserID, upload.ProjectID)
	if err != nil {
		return err
	}
	if upload.RavelryPhotoID = findMatchingPhotoID(project.Photos, uploads, *upload); upload.RavelryPhotoID != 0 {
		return nil
	}
	if pollCount < maxSearchPolls {
		return errStillProcessing
	}
	upload.Progress = Progress{}
	return apperror.New(apperror.OutcomeUnknown, "Ravelry did not answer create_photo and shows no new photo")
}
