package httpapi

// LinksHandler serves the operations of the links area.
type LinksHandler struct{}
