package photos

import (
	"cmp"
	"context"
	"errors"
	"time"

	"github.com/hibiken/asynq"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/jobs"
	"woolwren/server/internal/ravelry"
)

const (
	attachTaskType   = "photo:attach"
	recoveryInterval = 30 * time.Second
	maxStepAttempts  = 4
)

var errLockLost = errors.New("upload was deleted or locked by another worker")

// attachTask names a project with unfinished uploads. Everything else is in PostgreSQL, so a lost
// or repeated task is harmless.
type attachTask struct {
	UserID    int64
	ProjectID int64
}

// RegisterJobs registers the attach job and the periodic recovery and expiry.
func (s *Service) RegisterJobs() {
	jobs.Register(s.Jobs, attachTaskType, s.attachProjectPhotos)
	s.Jobs.Schedule("photo:recover", recoveryInterval, s.recoverJobs)
	s.Jobs.Schedule("expire:photo_uploads", time.Hour, s.expireFailedUploads)
	s.Jobs.Schedule("expire:photo_reservations", time.Hour, s.expireReservations)
}

// recoverJobs queues a task for every unfinished upload that no worker holds.
func (s *Service) recoverJobs(ctx context.Context) error {
	uploads, err := s.selectUploads(ctx, `state = 'processing' AND locked_until <= $1`, s.Now())
	for _, upload := range uploads {
		err = errors.Join(err, s.enqueueTask(ctx, upload))
	}
	return err
}

func (s *Service) enqueueTask(ctx context.Context, upload Upload) error {
	task := attachTask{UserID: upload.UserID, ProjectID: upload.ProjectID}
	return s.Jobs.Enqueue(ctx, attachTaskType, task, asynq.MaxRetry(0))
}

// startJob reports no error, because recoverJobs queues the task once Redis is reachable.
func (s *Service) startJob(ctx context.Context, upload Upload) {
	s.Projects.PublishChange(ctx, upload.UserID, upload.ProjectID)
	if err := s.enqueueTask(ctx, upload); err != nil {
		s.Logger.WarnContext(ctx, "enqueue photo task", "error", err)
	}
}

func (s *Service) attachProjectPhotos(ctx context.Context, task attachTask) error {
	for {
		upload, err := s.lockNextUpload(ctx, task)
		if errors.Is(err, errNoUpload) {
			return nil
		}
		if err != nil {
			return err
		}
		err = s.processUpload(ctx, upload)
		if err := errors.Join(err, s.unlockUpload(context.WithoutCancel(ctx), upload)); err != nil {
			return err
		}
		s.Projects.PublishChange(ctx, task.UserID, task.ProjectID)
	}
}

// processUpload takes a locked upload to done, failed or removed. After an error it stays queued.
func (s *Service) processUpload(ctx context.Context, upload Upload) error {
	attachErr := s.runSteps(ctx, &upload)
	switch {
	case ctx.Err() != nil:
		return ctx.Err()
	case errors.Is(attachErr, errLockLost):
		return nil
	case upload.IsDeleted:
		return s.finishDeletion(ctx, upload)
	case attachErr != nil:
		s.Logger.WarnContext(ctx, "attach photo", "photo_id", upload.ID, "error", attachErr)
		return s.saveOutcome(ctx, upload, StateFailed, getFailureCode(attachErr))
	default:
		return s.saveOutcome(ctx, upload, StateDone, "")
	}
}

// runSteps repeats runNextStep, saving after each call, until the photo is attached or fails.
func (s *Service) runSteps(ctx context.Context, upload *Upload) error {
	failureCount, pollCount := 0, 0
	for upload.RavelryPhotoID == 0 && (!upload.IsDeleted || upload.PriorPhotoIDs != nil) {
		// A shutdown waits for the step, so that its result is saved.
		stepContext := context.WithoutCancel(ctx)
		stepErr := s.runNextStep(stepContext, upload, pollCount)
		if err := s.saveProgress(stepContext, upload); err != nil {
			return err
		}

		var delay time.Duration
		switch {
		case stepErr == nil:
			failureCount, pollCount = 0, 0
		case errors.Is(stepErr, errStillProcessing):
			failureCount, pollCount, delay = 0, pollCount+1, s.PollInterval
		case isTransient(stepErr) && failureCount+1 < maxStepAttempts:
			failureCount, delay = failureCount+1, s.PollInterval<<failureCount
		default:
			return stepErr
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(delay):
		}
	}
	return nil
}

func isTransient(err error) bool {
	return errors.Is(err, ravelry.ErrUnavailable) || errors.Is(err, ravelry.ErrRateLimited)
}

func getFailureCode(err error) apperror.Code {
	switch {
	case errors.Is(err, ravelry.ErrUnauthorized):
		return apperror.Unauthorized
	case errors.Is(err, ravelry.ErrNotFound):
		return apperror.NotFound
	case isTransient(err):
		return apperror.UpstreamUnavailable
	case errors.Is(err, ravelry.ErrForbidden), errors.Is(err, ravelry.ErrRejected):
		return apperror.UpstreamRejected
	default:
		return cmp.Or(apperror.GetCode(err), apperror.Internal)
	}
}

func (s *Service) openToken(upload Upload) (string, error) {
	var token string
	err := s.Keyring.Open(upload.SealedToken, &token)
	return token, err
}

// finishDeletion removes an upload that the member deleted before it was done. If Ravelry refuses,
// its copy reappears in the project, where the member can delete it again.
func (s *Service) finishDeletion(ctx context.Context, upload Upload) error {
	if upload.RavelryPhotoID != 0 {
		token, err := s.openToken(upload)
		if err == nil {
			err = s.deleteRavelryPhoto(ctx, token, upload.RavelryPhotoID)
		}
		if err != nil {
			s.Logger.WarnContext(ctx, "delete photo on Ravelry", "photo_id", upload.ID, "error", err)
		}
	}
	return s.removeUploads(ctx, upload)
}
