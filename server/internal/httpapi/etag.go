package httpapi

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
)

// etagWriter buffers a successful JSON response to a GET and passes every other response through.
type etagWriter struct {
	http.ResponseWriter
	isGet       bool
	status      int
	isBuffering bool
	body        bytes.Buffer
}

func (w *etagWriter) WriteHeader(status int) {
	w.status = status
	w.isBuffering = w.isGet && status == http.StatusOK && w.Header().Get("Content-Type") == "application/json"
	if w.Header().Get("Cache-Control") == "" {
		// The HTTP cache of iOS is on disk, and would outlive sign-out.
		w.Header().Set("Cache-Control", "no-store")
	}
	if !w.isBuffering {
		w.ResponseWriter.WriteHeader(status)
	}
}

func (w *etagWriter) Write(data []byte) (int, error) {
	if w.status == 0 {
		w.WriteHeader(http.StatusOK)
	}
	if w.isBuffering {
		return w.body.Write(data)
	}
	return w.ResponseWriter.Write(data)
}

// Unwrap serves http.ResponseController.
func (w *etagWriter) Unwrap() http.ResponseWriter { return w.ResponseWriter }

// addETag answers 304 when the client already has the JSON body.
func addETag(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		writer := &etagWriter{ResponseWriter: w, isGet: r.Method == http.MethodGet}
		next.ServeHTTP(writer, r)
		if !writer.isBuffering {
			return
		}
		digest := sha256.Sum256(writer.body.Bytes())
		tag := fmt.Sprintf(`"%x"`, digest[:16])
		// The tag is weak because it is the same for every content encoding.
		w.Header().Set("ETag", "W/"+tag)
		if strings.Contains(r.Header.Get("If-None-Match"), tag) {
			w.WriteHeader(http.StatusNotModified)
			return
		}
		// A write fails only if the client has disconnected.
		_, _ = w.Write(writer.body.Bytes())
	})
}
