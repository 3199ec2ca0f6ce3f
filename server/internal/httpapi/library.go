package httpapi

// LibraryHandler serves the operations of the library area.
type LibraryHandler struct{}
