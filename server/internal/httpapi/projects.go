package httpapi

// ProjectsHandler serves the operations of the projects area.
type ProjectsHandler struct{}
