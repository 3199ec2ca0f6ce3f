package httpapi

// BoardsHandler serves the operations of the boards area.
type BoardsHandler struct{}
