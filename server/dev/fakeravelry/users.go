package fakeravelry

import (
	"net/http"
	"strings"
)

// The logins that have seed data. The third, newbie, has none.
const (
	typicalUsername = "wren"
	largeUsername   = "hoarder"
)

type user struct {
	ID       int
	Username string
	// Avatar is the name of a seed image, or "" for a user without a photo.
	Avatar      string
	Description string
}

func (s *Server) registerUserRoutes() {
	s.handleAPI("GET /current_user.json", func(c *call) http.Handler {
		return respondJSON(object{"user": s.renderUser(c.user)})
	})
}

// findUser returns nil for an unknown username. Usernames are case-insensitive.
func (c *catalog) findUser(username string) *user {
	return c.usersByName[strings.ToLower(username)]
}

func (s *Server) renderUser(member *user) object {
	rendered := object{"id": member.ID, "username": member.Username}
	avatar := photo{ID: member.ID, Image: member.Avatar, Owner: member}
	for key, size := range map[string]string{"tiny_photo_url": "square", "small_photo_url": "square", "photo_url": "thumbnail", "large_photo_url": "small"} {
		rendered[key] = nil
		if member.Avatar != "" {
			rendered[key] = s.buildPhotoURL(avatar, size)
		}
	}
	return rendered
}
