package photos

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/jackc/pgx/v5"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/media"
)

// reservationLifetime exceeds the timeout of an upload request.
const reservationLifetime = time.Hour

// CreateUpload stores content and queues its attachment to the member's project. A repeated id
// returns the first upload. If the member's data is erased meanwhile, it fails with errNoUpload.
func (s *Service) CreateUpload(ctx context.Context, member auth.Member, projectID int64, id string, content io.Reader) (Upload, error) {
	if existing, err := s.GetUpload(ctx, member, id); !errors.Is(err, errNoUpload) {
		return existing, err
	}
	sealedToken, err := s.Keyring.Seal(member.RavelryToken)
	if err != nil {
		return Upload{}, err
	}
	mediaKey, err := s.reserveMediaKey(ctx, member.UserID)
	if err != nil {
		return Upload{}, err
	}
	err = s.storeFile(ctx, member, projectID, mediaKey, content)

	// A disconnecting client must not interrupt the bookkeeping.
	ctx = context.WithoutCancel(ctx)
	if err != nil {
		return Upload{}, errors.Join(err, s.discardReservation(ctx, mediaKey))
	}
	upload, err := s.insertUpload(ctx, Upload{
		UserID: member.UserID, ID: id, Username: member.Username,
		ProjectID: projectID, MediaKey: mediaKey, SealedToken: sealedToken,
	})
	if errors.Is(err, errNoUpload) {
		// A concurrent request has taken this id, or an erasure has removed the reservation.
		if err := s.discardReservation(ctx, mediaKey); err != nil {
			return Upload{}, err
		}
		return s.GetUpload(ctx, member, id)
	}
	if err != nil {
		// The insert may have committed, so the file stays. Otherwise it expires with its reservation.
		return Upload{}, err
	}
	s.startJob(ctx, upload)
	return upload, nil
}

func (s *Service) storeFile(ctx context.Context, member auth.Member, projectID int64, mediaKey string, content io.Reader) error {
	if _, err := s.Projects.GetOwnProject(ctx, member, projectID); err != nil {
		return err
	}
	jpeg, err := s.Processor.Process(ctx, content)
	if err != nil {
		return mapMediaError(err)
	}
	if err := s.Media.Put(ctx, mediaKey, jpeg); err != nil {
		return apperror.Wrap(apperror.Unavailable, "media storage failed", err)
	}
	return nil
}

// reserveMediaKey records a new key before its file exists, so that every file has a row.
func (s *Service) reserveMediaKey(ctx context.Context, userID int64) (string, error) {
	mediaKey := media.NewKey()
	_, err := s.Pool.Exec(ctx, `INSERT INTO photo_reservations (media_key, user_id, created_at) VALUES ($1, $2, $3)`,
		mediaKey, userID, s.Now())
	return mediaKey, err
}

// insertUpload replaces the reservation of upload.MediaKey with upload. It returns errNoUpload if
// the id is taken or the reservation is gone.
func (s *Service) insertUpload(ctx context.Context, upload Upload) (Upload, error) {
	return requireUpload(s.queryUploads(ctx, `
		WITH inserted AS (
			INSERT INTO photo_uploads (user_id, id, username, project_id, media_key, sealed_token, state, state_changed_at)
			SELECT user_id, $2, $3, $4, media_key, $5, 'processing', $6 FROM photo_reservations WHERE media_key = $1 FOR UPDATE
			ON CONFLICT DO NOTHING RETURNING *
		), released AS (
			DELETE FROM photo_reservations WHERE media_key IN (SELECT media_key FROM inserted)
		)
		SELECT`+uploadColumns+`FROM inserted`,
		upload.MediaKey, upload.ID, upload.Username, upload.ProjectID, upload.SealedToken, s.Now()))
}

// discardReservation deletes the file first, so a failure leaves no file without a row.
func (s *Service) discardReservation(ctx context.Context, mediaKey string) error {
	if err := s.Media.Delete(ctx, mediaKey); err != nil {
		return err
	}
	_, err := s.Pool.Exec(ctx, `DELETE FROM photo_reservations WHERE media_key = $1`, mediaKey)
	return err
}

func (s *Service) discardReservationsWhere(ctx context.Context, condition string, arguments ...any) error {
	// Query's error is returned by CollectRows.
	rows, _ := s.Pool.Query(ctx, `SELECT media_key FROM photo_reservations WHERE `+condition, arguments...)
	mediaKeys, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return fmt.Errorf("query photo_reservations: %w", err)
	}
	for _, mediaKey := range mediaKeys {
		if err := s.discardReservation(ctx, mediaKey); err != nil {
			return err
		}
	}
	return nil
}
