package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"strconv"
	"time"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/photos"
	"woolwren/server/internal/ratelimit"
)

const (
	photoFieldName = "photo"
	// A media key is never reused. Shared caches must not outlive a deletion.
	mediaCacheControl = "private, max-age=31536000, immutable"
)

var photoUploadLimit = ratelimit.Limit{Count: 200, Period: time.Hour}

// UploadPhoto implements api.StrictServerInterface.
func (h *ProjectsHandler) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	member := auth.GetMember(ctx)
	if err := h.Limiter.Allow(ctx, "photo:"+strconv.FormatInt(member.UserID, 10), photoUploadLimit); err != nil {
		return nil, err
	}
	content, err := findPhotoPart(request.Body)
	if err != nil {
		return nil, err
	}
	upload, err := h.Photos.CreateUpload(ctx, member, request.ProjectID, request.Params.IdempotencyKey, content)
	if err != nil {
		return nil, err
	}
	return api.UploadPhoto201JSONResponse(h.toAPIPhotoUpload(upload)), nil
}

// GetPhotoUpload implements api.StrictServerInterface.
func (h *ProjectsHandler) GetPhotoUpload(ctx context.Context, request api.GetPhotoUploadRequestObject) (api.GetPhotoUploadResponseObject, error) {
	upload, err := h.Photos.GetUpload(ctx, auth.GetMember(ctx), request.PhotoID)
	if err != nil {
		return nil, err
	}
	return api.GetPhotoUpload200JSONResponse(h.toAPIPhotoUpload(upload)), nil
}

// RetryPhotoUpload implements api.StrictServerInterface.
func (h *ProjectsHandler) RetryPhotoUpload(ctx context.Context, request api.RetryPhotoUploadRequestObject) (api.RetryPhotoUploadResponseObject, error) {
	upload, err := h.Photos.RetryUpload(ctx, auth.GetMember(ctx), request.PhotoID)
	if err != nil {
		return nil, err
	}
	return api.RetryPhotoUpload200JSONResponse(h.toAPIPhotoUpload(upload)), nil
}

// DeletePhoto implements api.StrictServerInterface.
func (h *ProjectsHandler) DeletePhoto(ctx context.Context, request api.DeletePhotoRequestObject) (api.DeletePhotoResponseObject, error) {
	err := h.Photos.DeletePhoto(ctx, auth.GetMember(ctx), request.PhotoID, nullable.GetValue(request.Params.ProjectID))
	return api.DeletePhoto204Response{}, err
}

// GetMedia implements api.StrictServerInterface.
func (h *ProjectsHandler) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	content, size, err := h.Photos.OpenMedia(ctx, request.Key)
	if err != nil {
		return nil, err
	}
	return api.GetMedia200ImageJpegResponse{
		Body: content, ContentLength: size, Headers: api.GetMedia200ResponseHeaders{CacheControl: mediaCacheControl},
	}, nil
}

func findPhotoPart(form *multipart.Reader) (io.Reader, error) {
	for {
		part, err := form.NextPart()
		if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
			return nil, err
		}
		if err != nil {
			return nil, apperror.NewInvalidField(photoFieldName, "required")
		}
		if part.FormName() == photoFieldName {
			return part, nil
		}
	}
}

func (h *ProjectsHandler) toAPIPhotoUpload(upload photos.Upload) api.PhotoUpload {
	return api.PhotoUpload{
		ID:        upload.ID,
		URL:       h.Photos.GetURL(upload),
		State:     api.PhotoState(upload.State),
		ErrorCode: nullable.NonZero(api.ErrorCode(upload.ErrorCode)),
	}
}

func toAPIProjectPhotos(projectPhotos []photos.Photo) []api.ProjectPhoto {
	converted := make([]api.ProjectPhoto, len(projectPhotos))
	for index, photo := range projectPhotos {
		converted[index] = api.ProjectPhoto{
			ID: photo.ID, URL: photo.URL, ThumbURL: photo.ThumbURL, Caption: nullable.NonZero(photo.Caption), State: api.PhotoState(photo.State),
		}
	}
	return converted
}
