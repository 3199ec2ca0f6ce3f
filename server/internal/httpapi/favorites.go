package httpapi

// FavoritesHandler serves the operations of the favorites area.
type FavoritesHandler struct{}
