package photos

import (
	"context"
	"time"

	"woolwren/server/internal/projects"
)

const (
	// failedRetention is how long a failed upload waits for Retry. The device has its own copy.
	failedRetention = 30 * 24 * time.Hour
	// listingDelay allows Ravelry time to list a confirmed photo before its absence means deletion.
	listingDelay = time.Hour
)

// EraseMember deletes the server's copies of all of a member's photos. Ravelry's copies remain.
func (s *Service) EraseMember(ctx context.Context, userID int64) error {
	// Reservations go first, so that none becomes an upload after the uploads are removed.
	if err := s.discardReservationsWhere(ctx, `user_id = $1`, userID); err != nil {
		return err
	}
	return s.removeUploadsWhere(ctx, `user_id = $1`, userID)
}

// expireReservations deletes the files of the requests that a crash or an outage interrupted.
func (s *Service) expireReservations(ctx context.Context) error {
	return s.discardReservationsWhere(ctx, `created_at < $1`, s.Now().Add(-reservationLifetime))
}

// expireFailedUploads deletes the uploads that failed more than failedRetention ago.
func (s *Service) expireFailedUploads(ctx context.Context) error {
	return s.removeUploadsWhere(ctx, `state = 'failed' AND state_changed_at < $1`, s.Now().Add(-failedRetention))
}

// PruneDeletedProjects deletes the server's copies for projects that were deleted on the website.
// memberProjects must be the member's complete list.
func (s *Service) PruneDeletedProjects(ctx context.Context, userID int64, memberProjects []projects.Project) error {
	projectIDs := make([]int64, len(memberProjects))
	for index, project := range memberProjects {
		projectIDs[index] = project.ID
	}
	return s.removeUploadsWhere(ctx, `user_id = $1 AND state = 'done' AND state_changed_at < $2 AND project_id <> ALL($3)`,
		userID, s.Now().Add(-listingDelay), projectIDs)
}

// PruneDeletedPhotos deletes the server's copies of the project's photos that were deleted on the website.
func (s *Service) PruneDeletedPhotos(ctx context.Context, userID int64, project projects.Project) error {
	return s.removeUploadsWhere(ctx,
		`user_id = $1 AND state = 'done' AND state_changed_at < $2 AND project_id = $3 AND ravelry_photo_id <> ALL($4)`,
		userID, s.Now().Add(-listingDelay), project.ID, getPhotoIDs(project.Photos))
}
