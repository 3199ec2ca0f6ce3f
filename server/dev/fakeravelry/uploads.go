package fakeravelry

import (
	"crypto/rand"
	"fmt"
	"io"
	"net/http"
	"slices"
)

// PhotoProcessing selects how the asynchronous processing of new photos ends.
type PhotoProcessing struct {
	// Fail makes processing fail.
	Fail bool `json:"fail"`
	// Stall keeps photos in processing until it is switched off.
	Stall bool `json:"stall"`
}

// photoJobReadCount is how often a photo's status or project is read before its processing ends.
// Counting reads makes the delay independent of the machine's speed.
const photoJobReadCount = 2

type photoJob struct {
	project              *project
	photo                photo
	readCount            int
	isComplete, isFailed bool
}

type uploadState struct {
	unusedUploadTokens map[string]bool
	photoJobsByToken   map[string]*photoJob
	photoProcessing    PhotoProcessing
}

func newUploadState() uploadState {
	return uploadState{unusedUploadTokens: map[string]bool{}, photoJobsByToken: map[string]*photoJob{}}
}

func (s *Server) registerUploadRoutes() {
	s.handleAPI("POST /upload/request_token.json", s.requestUploadToken)
	s.handlePublic("POST /upload/image.json", s.uploadImage)
	s.handleAPI("POST /projects/{username}/{id}/create_photo.json", s.requireOwnProject(s.createProjectPhoto))
	s.handleAPI("GET /photos/status.json", s.showPhotoStatus)
	s.handleAPI("DELETE /photos/{id}.json", s.deletePhoto)
	handleControl(s, "photo-processing", func(processing PhotoProcessing) (any, error) {
		s.projects().photoProcessing = processing
		return nil, nil
	})
}

// SetPhotoProcessing applies to all photos whose processing has not ended.
func (s *Server) SetPhotoProcessing(processing PhotoProcessing) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.projects().photoProcessing = processing
}

// CountProjectPhotos returns the number of a project's photos, including those still in processing.
func (s *Server) CountProjectPhotos(projectID int) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	target := s.findProject(func(p *project) bool { return p.ID == projectID })
	count := len(target.Photos)
	for _, job := range s.projects().photoJobsByToken {
		if job.project == target && !job.isComplete && !job.isFailed {
			count++
		}
	}
	return count
}

func getUploadedImageName(imageID int) string {
	return fmt.Sprintf("upload-%d", imageID)
}

func (s *Server) requestUploadToken(*call) http.Handler {
	uploadToken := rand.Text()
	s.projects().unusedUploadTokens[uploadToken] = true
	return respondJSON(object{"upload_token": uploadToken})
}

func (s *Server) uploadImage(c *call) http.Handler {
	uploadToken := c.FormValue("upload_token")
	file, _, err := c.FormFile("file0")
	if err != nil || c.Header.Get("Authorization") != "" || !s.projects().unusedUploadTokens[uploadToken] {
		return respondStatus(http.StatusBadRequest)
	}
	content, err := io.ReadAll(file)
	if err != nil {
		return respondStatus(http.StatusBadRequest)
	}
	delete(s.projects().unusedUploadTokens, uploadToken)
	imageID := s.allocateID()
	s.uploadedImages[getUploadedImageName(imageID)] = content
	return respondJSON(object{"uploads": object{"file0": object{"image_id": imageID}}})
}

func (s *Server) createProjectPhoto(c *call, target *project) http.Handler {
	fields, err := c.decodeFields()
	image := getUploadedImageName(convertToInt(fields["image_id"]))
	if err != nil || s.uploadedImages[image] == nil {
		return respondStatus(http.StatusBadRequest)
	}
	statusToken := rand.Text()
	s.projects().photoJobsByToken[statusToken] = &photoJob{project: target, photo: photo{ID: s.allocateID(), Image: image, Owner: c.user}}
	return respondJSON(object{"status_token": statusToken})
}

func (s *Server) showPhotoStatus(c *call) http.Handler {
	job := s.projects().photoJobsByToken[c.FormValue("status_token")]
	if job == nil {
		return respondStatus(http.StatusNotFound)
	}
	s.advancePhotoJobs(job.project)
	status := object{"complete": job.isComplete, "failed": job.isFailed, "progress": 50}
	if job.isComplete {
		status["progress"], status["photo"] = 100, s.renderPhoto(job.photo)
	}
	return respondJSON(status)
}

func (s *Server) advancePhotoJobs(target *project) {
	state := s.projects()
	for _, job := range state.photoJobsByToken {
		if job.project != target || job.isComplete || job.isFailed || state.photoProcessing.Stall {
			continue
		}
		if job.readCount++; job.readCount < photoJobReadCount {
			continue
		}
		job.isFailed, job.isComplete = state.photoProcessing.Fail, !state.photoProcessing.Fail
		if job.isComplete {
			job.photo.SortOrder = len(target.Photos) + 1
			target.Photos, target.UpdatedAt = append(target.Photos, job.photo), s.now()
		}
	}
}

func (s *Server) deletePhoto(c *call) http.Handler {
	photoID := c.getPathInt("id")
	isTarget := func(candidate photo) bool { return candidate.ID == photoID }
	target := s.findProject(func(p *project) bool { return slices.ContainsFunc(p.Photos, isTarget) })
	if target == nil {
		return respondStatus(http.StatusNotFound)
	}
	if target.Owner != c.user {
		return respondStatus(http.StatusForbidden)
	}
	deleted := target.Photos[slices.IndexFunc(target.Photos, isTarget)]
	target.Photos, target.UpdatedAt = slices.DeleteFunc(target.Photos, isTarget), s.now()
	return respondJSON(object{"photo": s.renderPhoto(deleted)})
}
