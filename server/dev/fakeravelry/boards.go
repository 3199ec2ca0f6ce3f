package fakeravelry

// boardState holds the forums, topics and posts.
type boardState struct{}

func (s *Server) seedBoards() *boardState {
	return &boardState{}
}

func (s *Server) registerBoardRoutes() {}
