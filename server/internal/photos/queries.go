package photos

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"woolwren/server/internal/apperror"
)

const (
	// lockDuration exceeds the longest step, and is the delay before a crashed job resumes.
	lockDuration = time.Minute

	uploadColumns = ` user_id, id, username, project_id, media_key, state, error_code, is_deleted,
		sealed_token, image_id, prior_photo_ids, status_token, ravelry_photo_id, lock_count, state_changed_at `
)

var errNoUpload = apperror.New(apperror.NotFound, "the member has no photo with this id")

func (s *Service) queryUploads(ctx context.Context, statement string, arguments ...any) ([]Upload, error) {
	rows, err := s.Pool.Query(ctx, statement, arguments...)
	if err != nil {
		return nil, fmt.Errorf("query photo_uploads: %w", err)
	}
	return pgx.CollectRows(rows, pgx.RowToStructByName[Upload])
}

// writeUpload runs a statement that affects one row and returns that row, or errNoUpload.
func (s *Service) writeUpload(ctx context.Context, statement string, arguments ...any) (Upload, error) {
	return requireUpload(s.queryUploads(ctx, statement+` RETURNING`+uploadColumns, arguments...))
}

func (s *Service) selectUploads(ctx context.Context, condition string, arguments ...any) ([]Upload, error) {
	return s.queryUploads(ctx, `SELECT`+uploadColumns+`FROM photo_uploads WHERE `+condition+` ORDER BY queue_number`, arguments...)
}

func requireUpload(uploads []Upload, err error) (Upload, error) {
	if err != nil {
		return Upload{}, err
	}
	if len(uploads) == 0 {
		return Upload{}, errNoUpload
	}
	return uploads[0], nil
}

func (s *Service) listProjectUploads(ctx context.Context, userID, projectID int64) ([]Upload, error) {
	return s.selectUploads(ctx, `user_id = $1 AND project_id = $2`, userID, projectID)
}

// requeueUpload returns errNoUpload unless the upload has failed.
func (s *Service) requeueUpload(ctx context.Context, userID int64, id string, sealedToken []byte) (Upload, error) {
	return s.writeUpload(ctx, `
		UPDATE photo_uploads
		SET state = 'processing', error_code = '', sealed_token = $3, queue_number = DEFAULT, state_changed_at = $4
		WHERE user_id = $1 AND id = $2 AND state = 'failed'`, userID, id, sealedToken, s.Now())
}

func (s *Service) markDeleted(ctx context.Context, upload Upload, sealedToken []byte) (Upload, error) {
	return s.writeUpload(ctx, `
		UPDATE photo_uploads SET is_deleted = true, state = 'processing', sealed_token = $3
		WHERE user_id = $1 AND id = $2`, upload.UserID, upload.ID, sealedToken)
}

// lockNextUpload locks the project's oldest unfinished upload. It returns errNoUpload if there is
// none or another worker holds it, so a project's photos reach Ravelry one at a time and in order.
func (s *Service) lockNextUpload(ctx context.Context, task attachTask) (Upload, error) {
	now := s.Now()
	return s.writeUpload(ctx, `
		UPDATE photo_uploads SET locked_until = $4, lock_count = lock_count + 1
		WHERE user_id = $1 AND project_id = $2 AND state = 'processing' AND locked_until <= $3 AND queue_number = (
			SELECT min(queue_number) FROM photo_uploads WHERE user_id = $1 AND project_id = $2 AND state = 'processing'
		)`, task.UserID, task.ProjectID, now, now.Add(lockDuration))
}

// saveProgress stores upload.Progress, extends the lock and reloads upload. It returns errLockLost
// if the row was deleted or another worker took it.
func (s *Service) saveProgress(ctx context.Context, upload *Upload) error {
	saved, err := s.writeUpload(ctx, `
		UPDATE photo_uploads
		SET image_id = $4, prior_photo_ids = $5, status_token = $6, ravelry_photo_id = $7, locked_until = $8
		WHERE user_id = $1 AND id = $2 AND lock_count = $3`,
		upload.UserID, upload.ID, upload.LockCount,
		upload.ImageID, upload.PriorPhotoIDs, upload.StatusToken, upload.RavelryPhotoID, s.Now().Add(lockDuration))
	if errors.Is(err, errNoUpload) {
		return errLockLost
	}
	if err != nil {
		return err
	}
	*upload = saved
	return nil
}

// confirmUpload records the Ravelry photo of an upload that no worker holds.
func (s *Service) confirmUpload(ctx context.Context, upload Upload, ravelryPhotoID int64) error {
	_, err := s.Pool.Exec(ctx, `
		UPDATE photo_uploads
		SET ravelry_photo_id = $3, error_code = '', state_changed_at = $4,
			state = CASE state WHEN 'failed' THEN 'done' ELSE state END
		WHERE user_id = $1 AND id = $2 AND locked_until <= $4`, upload.UserID, upload.ID, ravelryPhotoID, s.Now())
	return err
}

// resetProgress makes an upload that no worker holds start again at its next attempt.
func (s *Service) resetProgress(ctx context.Context, upload Upload) error {
	_, err := s.Pool.Exec(ctx, `
		UPDATE photo_uploads SET image_id = DEFAULT, prior_photo_ids = NULL
		WHERE user_id = $1 AND id = $2 AND locked_until <= $3`, upload.UserID, upload.ID, s.Now())
	return err
}

func (s *Service) unlockUpload(ctx context.Context, upload Upload) error {
	_, err := s.Pool.Exec(ctx, `
		UPDATE photo_uploads SET locked_until = DEFAULT WHERE user_id = $1 AND id = $2 AND lock_count = $3`,
		upload.UserID, upload.ID, upload.LockCount)
	return err
}

// saveOutcome ends processing and discards the token, unless the member has deleted the photo
// meanwhile. That upload stays queued, and the job removes it next.
func (s *Service) saveOutcome(ctx context.Context, upload Upload, state State, errorCode apperror.Code) error {
	_, err := s.Pool.Exec(ctx, `
		UPDATE photo_uploads
		SET state = $4, error_code = $5, sealed_token = NULL, locked_until = DEFAULT, state_changed_at = $6
		WHERE user_id = $1 AND id = $2 AND lock_count = $3 AND NOT is_deleted`,
		upload.UserID, upload.ID, upload.LockCount, state, errorCode, s.Now())
	return err
}

// removeUploads deletes the server's copies. The file goes first, so a failure leaves no file
// without a row.
func (s *Service) removeUploads(ctx context.Context, uploads ...Upload) error {
	for _, upload := range uploads {
		if err := s.Media.Delete(ctx, upload.MediaKey); err != nil {
			return err
		}
		if _, err := s.Pool.Exec(ctx, `DELETE FROM photo_uploads WHERE user_id = $1 AND id = $2`, upload.UserID, upload.ID); err != nil {
			return fmt.Errorf("delete from photo_uploads: %w", err)
		}
	}
	return nil
}

func (s *Service) removeUploadsWhere(ctx context.Context, condition string, arguments ...any) error {
	uploads, err := s.selectUploads(ctx, condition, arguments...)
	if err != nil {
		return err
	}
	return s.removeUploads(ctx, uploads...)
}
