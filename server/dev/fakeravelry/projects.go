package fakeravelry

// projectState holds the projects of all members.
type projectState struct{}

func (s *Server) seedProjects() *projectState {
	return &projectState{}
}

func (s *Server) registerProjectRoutes() {}
