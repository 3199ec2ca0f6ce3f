package ravelry

import (
	"cmp"
	"context"
	"errors"
	"net/http"
)

const currentUserPath = "/current_user.json"

// User is a Ravelry member.
type User struct {
	ID            Int  `json:"id"`
	Username      Text `json:"username"`
	SmallPhotoURL Text `json:"small_photo_url"`
	PhotoURL      Text `json:"photo_url"`
}

// GetAvatarURL returns the member's picture, or "" if there is none.
func (u *User) GetAvatarURL() string {
	if u == nil {
		return ""
	}
	return upgradeImageURL(cmp.Or(u.PhotoURL, u.SmallPhotoURL))
}

// GetCurrentUser returns the member who owns token.
func (c *Client) GetCurrentUser(ctx context.Context, token string) (User, error) {
	var response struct {
		User User `json:"user"`
	}
	request := Request{Method: http.MethodGet, Path: currentUserPath, Token: token}
	if err := c.Do(ctx, request, &response); err != nil {
		return User{}, err
	}
	if response.User.ID == 0 || response.User.Username == "" {
		return User{}, request.newTransportError(errors.New("the response has no user id or username"))
	}
	return response.User, nil
}
