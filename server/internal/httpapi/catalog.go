package httpapi

// CatalogHandler serves the operations of the catalog area.
type CatalogHandler struct{}
