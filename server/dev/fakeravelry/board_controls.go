package fakeravelry

import (
	"fmt"
	"testing"
)

// NewPost is a post that another member writes on the website.
type NewPost struct {
	TopicID        int
	Username, Body string
}

func (s *Server) registerBoardControls() {
	handleControl(s, "add-post", func(input NewPost) (any, error) {
		return object{}, s.addPost(input)
	})
}

// AddPost appends a post to a topic.
func (s *Server) AddPost(t testing.TB, input NewPost) {
	t.Helper()
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if err := s.addPost(input); err != nil {
		t.Fatal(err)
	}
}

// LockTopic makes a topic refuse replies.
func (s *Server) LockTopic(t testing.TB, topicID int) {
	t.Helper()
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if err := s.changeTopic(topicID, func(locked *topic) { locked.isLocked = true }); err != nil {
		t.Fatal(err)
	}
}

func (s *Server) addPost(input NewPost) error {
	return s.changeTopic(input.TopicID, func(t *topic) {
		s.appendPost(t, s.findAuthor(s.boards(), input.Username), input.Body)
	})
}

func (s *Server) changeTopic(topicID int, change func(*topic)) error {
	t := s.boards().topicsByID[topicID]
	if t == nil {
		return fmt.Errorf("topicId %d does not exist", topicID)
	}
	change(t)
	return nil
}
