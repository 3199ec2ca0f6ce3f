package photos

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"slices"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/jobs"
	"woolwren/server/internal/keyring"
	"woolwren/server/internal/media"
	"woolwren/server/internal/projects"
	"woolwren/server/internal/ravelry"
)

// Service implements the photo operations and the job that attaches photos on Ravelry.
type Service struct {
	Pool      *pgxpool.Pool
	Media     media.Store
	Processor *media.Processor
	Ravelry   *ravelry.Client
	Projects  *projects.Service
	Jobs      *jobs.Queue
	Keyring   *keyring.Keyring
	Logger    *slog.Logger
	Now       func() time.Time
	// MediaURL is the public URL to which a media key is appended.
	MediaURL string
	// PollInterval is the pause between two status requests, and the base of the retry backoff.
	PollInterval time.Duration
}

// GetURL returns the URL of the server's copy.
func (s *Service) GetURL(upload Upload) string {
	return s.MediaURL + upload.MediaKey
}

// GetUpload returns one of the member's uploads.
func (s *Service) GetUpload(ctx context.Context, member auth.Member, id string) (Upload, error) {
	return requireUpload(s.selectUploads(ctx, `user_id = $1 AND id = $2 AND NOT is_deleted`, member.UserID, id))
}

// RetryUpload resumes a failed upload with the member's current token, and returns any other as it is.
func (s *Service) RetryUpload(ctx context.Context, member auth.Member, id string) (Upload, error) {
	current, err := s.GetUpload(ctx, member, id)
	if err != nil || current.State != StateFailed {
		return current, err
	}
	// If Ravelry has expired the token, this 401 makes the app refresh it before the job needs it.
	if _, err := s.Projects.GetOwnProject(ctx, member, current.ProjectID); err != nil {
		return Upload{}, err
	}
	sealedToken, err := s.Keyring.Seal(member.RavelryToken)
	if err != nil {
		return Upload{}, err
	}
	upload, err := s.requeueUpload(ctx, member.UserID, id, sealedToken)
	if errors.Is(err, errNoUpload) {
		return s.GetUpload(ctx, member, id)
	}
	if err != nil {
		return Upload{}, err
	}
	s.startJob(ctx, upload)
	return upload, nil
}

// GetProjectWithPhotos returns a project and its photos, which for the owner include unfinished uploads.
func (s *Service) GetProjectWithPhotos(ctx context.Context, member auth.Member, fetchProject func() (projects.Project, error)) (projects.Project, []Photo, error) {
	fetchedAt := s.Now()
	project, err := fetchProject()
	if err != nil {
		return project, nil, err
	}
	// Read after Ravelry, so that the rows explain every photo that Ravelry listed.
	uploads, err := s.listProjectUploads(ctx, member.UserID, project.ID)
	return project, mergePhotos(project.Photos, uploads, fetchedAt, s.GetURL), err
}

// DeletePhoto deletes both copies of the member's photo. An id that is not an upload's is
// Ravelry's id of a photo in the project projectID.
func (s *Service) DeletePhoto(ctx context.Context, member auth.Member, id string, projectID int64) error {
	if ravelryPhotoID, err := strconv.ParseInt(id, 10, 64); err == nil {
		return s.deleteWebsitePhoto(ctx, member, ravelryPhotoID, projectID)
	}
	upload, err := s.GetUpload(ctx, member, id)
	if err != nil {
		return err
	}
	if upload.State != StateDone {
		return s.queueDeletion(ctx, member, upload)
	}
	if err := s.deleteRavelryPhoto(ctx, member.RavelryToken, upload.RavelryPhotoID); err != nil {
		return err
	}
	defer s.Projects.PublishChange(ctx, member.UserID, upload.ProjectID)
	return s.removeUploads(ctx, upload)
}

// queueDeletion hides an unfinished upload at once. Ravelry may still be processing the photo, so the
// job waits for its id and deletes it there.
func (s *Service) queueDeletion(ctx context.Context, member auth.Member, upload Upload) error {
	sealedToken, err := s.Keyring.Seal(member.RavelryToken)
	if err != nil {
		return err
	}
	if _, err := s.markDeleted(ctx, upload, sealedToken); err != nil {
		return err
	}
	s.startJob(ctx, upload)
	return s.Media.Delete(ctx, upload.MediaKey)
}

func (s *Service) deleteWebsitePhoto(ctx context.Context, member auth.Member, photoID, projectID int64) error {
	if projectID == 0 {
		return apperror.NewInvalidField("projectId", "required")
	}
	project, err := s.Projects.GetOwnProject(ctx, member, projectID)
	if err != nil {
		return err
	}
	if !slices.Contains(getPhotoIDs(project.Photos), photoID) {
		return errNoUpload
	}
	if err := s.deleteRavelryPhoto(ctx, member.RavelryToken, photoID); err != nil {
		return err
	}
	defer s.Projects.PublishChange(ctx, member.UserID, projectID)
	return s.removeUploadsWhere(ctx, `user_id = $1 AND ravelry_photo_id = $2`, member.UserID, photoID)
}

func (s *Service) deleteRavelryPhoto(ctx context.Context, token string, photoID int64) error {
	if err := s.Ravelry.DeletePhoto(ctx, token, photoID); !errors.Is(err, ravelry.ErrNotFound) {
		return err
	}
	return nil
}

// OpenMedia returns a stored JPEG and its size in bytes.
func (s *Service) OpenMedia(ctx context.Context, key string) (io.ReadCloser, int64, error) {
	if !media.IsKey(key) {
		return nil, 0, mapMediaError(media.ErrNotFound)
	}
	content, size, err := s.Media.Open(ctx, key)
	return content, size, mapMediaError(err)
}

func mapMediaError(err error) error {
	switch {
	case errors.Is(err, media.ErrTooManyBytes):
		return apperror.Wrap(apperror.PayloadTooLarge, "the photo exceeds 20 MB", err)
	case errors.Is(err, media.ErrTooManyPixels):
		return apperror.Wrap(apperror.PayloadTooLarge, "the photo exceeds 50 megapixels", err)
	case errors.Is(err, media.ErrNotAnImage):
		return apperror.Wrap(apperror.InvalidImage, "the file is not a JPEG or PNG image", err)
	case errors.Is(err, media.ErrDamagedImage), errors.Is(err, io.ErrUnexpectedEOF):
		return apperror.Wrap(apperror.InvalidImage, "the image is truncated or corrupt", err)
	case errors.Is(err, media.ErrNotFound):
		return apperror.Wrap(apperror.NotFound, "the photo's file does not exist", err)
	default:
		return err
	}
}
