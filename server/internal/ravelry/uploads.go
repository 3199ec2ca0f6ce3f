package ravelry

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"strconv"
	"time"
)

// ImageUploadTimeout bounds UploadImage, which sends a few megabytes.
const ImageUploadTimeout = 30 * time.Second

const uploadFieldName = "file0"

// PhotoStatus is the state of Ravelry's asynchronous photo processing.
type PhotoStatus struct {
	Complete bool `json:"complete"`
	Failed   bool `json:"failed"`
	// Photo is present when Complete is true.
	Photo *Photo `json:"photo"`
}

// uploadedImages holds image ids by multipart field name.
type uploadedImages map[string]struct {
	ImageID Int `json:"image_id"`
}

// UnmarshalJSON accepts the object that clients report and the documentation's array of objects.
func (images *uploadedImages) UnmarshalJSON(data []byte) error {
	type plain uploadedImages
	if bytes.HasPrefix(data, []byte("[")) {
		var list []plain
		err := json.Unmarshal(data, &list)
		if len(list) > 0 {
			*images = uploadedImages(list[0])
		}
		return err
	}
	return json.Unmarshal(data, (*plain)(images))
}

// RequestUploadToken is upload step 1. The returned token is valid for one UploadImage call.
func (c *Client) RequestUploadToken(ctx context.Context, token string) (string, error) {
	var response struct {
		UploadToken string `json:"upload_token"`
	}
	err := c.Post(ctx, token, "/upload/request_token.json", struct{}{}, &response)
	return response.UploadToken, err
}

// UploadImage is upload step 2 and returns the image id. It sends no Authorization header.
func (c *Client) UploadImage(ctx context.Context, uploadToken string, jpeg io.Reader) (int64, error) {
	body, contentType, err := encodeUploadForm(uploadToken, jpeg)
	if err != nil {
		return 0, fmt.Errorf("encode upload form: %w", err)
	}
	var response struct {
		Uploads uploadedImages `json:"uploads"`
	}
	request := Request{
		Method: http.MethodPost, Path: "/upload/image.json",
		Body: body, ContentType: contentType, Timeout: ImageUploadTimeout,
	}
	if err := c.Do(ctx, request, &response); err != nil {
		return 0, err
	}
	imageID := int64(response.Uploads[uploadFieldName].ImageID)
	if imageID == 0 {
		return 0, fmt.Errorf("upload response has no image_id: %w", ErrUnavailable)
	}
	return imageID, nil
}

func encodeUploadForm(uploadToken string, jpeg io.Reader) (*bytes.Buffer, string, error) {
	body := new(bytes.Buffer)
	form := multipart.NewWriter(body)
	if err := form.WriteField("upload_token", uploadToken); err != nil {
		return nil, "", err
	}
	part, err := form.CreateFormFile(uploadFieldName, "photo.jpg")
	if err != nil {
		return nil, "", err
	}
	_, err = io.Copy(part, jpeg)
	return body, form.FormDataContentType(), errors.Join(err, form.Close())
}

// CreateProjectPhoto is upload step 3 and returns the token for GetPhotoStatus. Each call adds a photo.
func (c *Client) CreateProjectPhoto(ctx context.Context, token, username string, projectID, imageID int64) (string, error) {
	var response struct {
		StatusToken string `json:"status_token"`
	}
	path := buildProjectPath(username, strconv.FormatInt(projectID, 10)+"/create_photo")
	err := c.Post(ctx, token, path, map[string]int64{"image_id": imageID}, &response)
	return response.StatusToken, err
}

// GetPhotoStatus is upload step 4.
func (c *Client) GetPhotoStatus(ctx context.Context, token, statusToken string) (PhotoStatus, error) {
	var status PhotoStatus
	err := c.Get(ctx, token, "/photos/status.json", url.Values{"status_token": {statusToken}}, &status)
	return status, err
}

// DeletePhoto deletes a photo of the token's member.
func (c *Client) DeletePhoto(ctx context.Context, token string, photoID int64) error {
	return c.Delete(ctx, token, "/photos/"+strconv.FormatInt(photoID, 10)+".json", nil)
}
