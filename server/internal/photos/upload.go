// Package photos stores members' project photos and attaches them to the projects on Ravelry.
package photos

import (
	"slices"
	"strconv"
	"time"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/ravelry"
)

// State is the state of an upload.
type State string

// The states, with the API's values. An upload is done only when Ravelry has confirmed it.
const (
	StateProcessing State = "processing"
	StateDone       State = "done"
	StateFailed     State = "failed"
)

// Upload is a row of photo_uploads.
type Upload struct {
	Progress
	UserID         int64
	ID             string
	Username       string
	ProjectID      int64
	MediaKey       string
	State          State
	ErrorCode      apperror.Code
	IsDeleted      bool
	SealedToken    []byte
	LockCount      int
	StateChangedAt time.Time
}

// Progress holds the results of Ravelry's upload steps so far.
type Progress struct {
	ImageID int64
	// PriorPhotoIDs are the project's photos just before create_photo. It is nil until that call
	// may have been sent.
	PriorPhotoIDs  []int64
	StatusToken    string
	RavelryPhotoID int64
}

// isUnconfirmed reports whether create_photo may have added a photo whose id is still unknown.
func (p Progress) isUnconfirmed() bool { return p.PriorPhotoIDs != nil && p.RavelryPhotoID == 0 }

// Photo is one photo as a project shows it.
type Photo struct {
	ID       string
	URL      string
	ThumbURL string
	Caption  string
	State    State
}

// matchUploads returns the upload behind each of Ravelry's photos, by photo id. A photo can appear
// on Ravelry before its upload is confirmed; such an upload matches the oldest unmatched photo that
// is not among its PriorPhotoIDs.
func matchUploads(ravelryPhotos []ravelry.Photo, uploads []Upload) map[int64]Upload {
	matches := map[int64]Upload{}
	for _, upload := range uploads {
		if upload.RavelryPhotoID != 0 {
			matches[upload.RavelryPhotoID] = upload
		}
	}
	photoIDs := slices.Sorted(slices.Values(getPhotoIDs(ravelryPhotos)))
	for _, upload := range uploads {
		if !upload.isUnconfirmed() {
			continue
		}
		for _, photoID := range photoIDs {
			if _, isMatched := matches[photoID]; !isMatched && !slices.Contains(upload.PriorPhotoIDs, photoID) {
				matches[photoID] = upload
				break
			}
		}
	}
	return matches
}

// findMatchingPhotoID returns the id of the photo that matchUploads assigns to target, or 0.
func findMatchingPhotoID(ravelryPhotos []ravelry.Photo, uploads []Upload, target Upload) int64 {
	for photoID, match := range matchUploads(ravelryPhotos, uploads) {
		if match.ID == target.ID {
			return photoID
		}
	}
	return 0
}

// mergePhotos lists each photo once: Ravelry's in their order, then the uploads that Ravelry did
// not list at fetchedAt. An upload that was done before then has been deleted on the website.
func mergePhotos(ravelryPhotos []ravelry.Photo, uploads []Upload, fetchedAt time.Time, getURL func(Upload) string) []Photo {
	matches := matchUploads(ravelryPhotos, uploads)
	listedUploadIDs := map[string]bool{}
	merged := []Photo{}
	for _, source := range ravelryPhotos {
		photo := Photo{
			ID: strconv.FormatInt(int64(source.ID), 10), URL: source.GetURL(),
			ThumbURL: source.GetURL(), Caption: string(source.Caption), State: StateDone,
		}
		upload, isMatched := matches[int64(source.ID)]
		if isMatched {
			photo.ID, photo.URL, photo.State = upload.ID, getURL(upload), upload.State
			listedUploadIDs[upload.ID] = true
		}
		if !upload.IsDeleted {
			merged = append(merged, photo)
		}
	}
	for _, upload := range uploads {
		isRemoved := upload.IsDeleted || (upload.State == StateDone && upload.StateChangedAt.Before(fetchedAt))
		if !isRemoved && !listedUploadIDs[upload.ID] {
			merged = append(merged, Photo{ID: upload.ID, URL: getURL(upload), ThumbURL: getURL(upload), State: upload.State})
		}
	}
	return merged
}

// getPhotoIDs never returns nil.
func getPhotoIDs(photos []ravelry.Photo) []int64 {
	ids := make([]int64, len(photos))
	for index, photo := range photos {
		ids[index] = int64(photo.ID)
	}
	return ids
}
