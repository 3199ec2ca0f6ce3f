package fakeravelry

import (
	"bytes"
	"cmp"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"
)

// Values of Downloads.Body.
const (
	// BodyHTML is a login page with status 200.
	BodyHTML = "html"
	// BodyTruncated closes the connection after half of the declared length.
	BodyTruncated = "truncated"
	// BodyLarge is a valid PDF of LargePDFBytes, streamed with constant memory.
	BodyLarge = "large"
)

// LargePDFBytes is the size of a download with BodyLarge.
const LargePDFBytes = 100 << 20

const (
	signedURLLifetime  = 10 * time.Minute
	maxFilesPerPattern = 10
)

// Downloads overrides how PDFs are served until it is set to the zero value.
type Downloads struct {
	// Body replaces the content of every signed URL.
	Body string `json:"body"`
	// DailyLimitReached makes generate_download_link answer 429.
	DailyLimitReached bool `json:"dailyLimitReached"`
	// StorageURL replaces the base of signed URLs, to test a redirect to another host.
	StorageURL string `json:"storageUrl"`
}

// SetDownloads sets the override for downloads.
func (s *Server) SetDownloads(downloads Downloads) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.downloads = downloads
}

// attachment is one PDF file of a pattern.
type attachment struct {
	pattern *pattern
	index   int
}

func (file *attachment) getID() int {
	return file.pattern.ID*maxFilesPerPattern + file.index
}

func (file *attachment) getLabel() string {
	return file.pattern.Files[file.index]
}

func (file *attachment) getFilename() string {
	return strings.ReplaceAll(file.pattern.Permalink, "-", "_") + "_" + file.getLabel() + ".pdf"
}

func (p *pattern) listAttachments() []*attachment {
	if p == nil || !p.hasRavelryPDF() {
		return nil
	}
	files := make([]*attachment, len(p.Files))
	for index := range files {
		files[index] = &attachment{pattern: p, index: index}
	}
	return files
}

func (c *catalog) findAttachment(id int) *attachment {
	return findItem(c.patternsByID[id/maxFilesPerPattern].listAttachments(), func(file *attachment) bool { return file.getID() == id })
}

func (s *Server) registerDownloadRoutes() {
	s.handlePublic("GET /dls/{store}/{id}", s.startFreeDownload)
	s.handlePublic("GET /dl/{store}/{id}", func(c *call) http.Handler {
		file := s.catalog.findAttachment(c.getPathInt("id"))
		if file == nil {
			return respondStatus(http.StatusNotFound)
		}
		if file.pattern.PDF != pdfFree {
			return respondLoginPage()
		}
		return respondRedirect(s.buildSignedURL(file))
	})
	s.handlePublic("GET /storage/{id}/{filename}", s.serveSignedURL)
	handleControl(s, "downloads", func(downloads Downloads) (any, error) {
		s.downloads = downloads
		return object{}, nil
	})
}

// startFreeDownload redirects to a pattern's only file, or returns the chooser for several.
func (s *Server) startFreeDownload(c *call) http.Handler {
	p := s.catalog.patternsByID[c.getPathInt("id")]
	if p == nil || p.PDF != pdfFree {
		return respondStatus(http.StatusNotFound)
	}
	files := p.listAttachments()
	if len(files) == 1 {
		return respondRedirect(s.buildSignedURL(files[0]))
	}
	return respondWebPage(p.Name, "Choose a file to download.", mapSlice(files, func(file *attachment) webLink {
		return webLink{Text: file.getFilename(), URL: s.buildWebDownloadURL(file)}
	}))
}

func (s *Server) buildWebDownloadURL(file *attachment) string {
	return fmt.Sprintf("%s/dl/%s/%d?filename=%s", s.URL(), file.pattern.author.user.Username, file.getID(), url.QueryEscape(file.getFilename()))
}

func signDownload(attachmentID, expiresAt int) string {
	signature := hmac.New(sha256.New, []byte(ClientSecret))
	signature.Write(fmt.Appendf(nil, "%d:%d", attachmentID, expiresAt))
	return fmt.Sprintf("%x", signature.Sum(nil))
}

func (s *Server) buildSignedURL(file *attachment) string {
	expiresAt := int(s.now().Add(signedURLLifetime).Unix())
	return fmt.Sprintf("%s/storage/%d/%s?Expires=%d&Signature=%s",
		cmp.Or(s.downloads.StorageURL, s.URL()), file.getID(), file.getFilename(), expiresAt, signDownload(file.getID(), expiresAt))
}

// serveSignedURL refuses an Authorization header, as S3 does for a URL that has a signature.
func (s *Server) serveSignedURL(c *call) http.Handler {
	if c.Header.Get("Authorization") != "" {
		return respondStatus(http.StatusBadRequest)
	}
	file, expiresAt := s.catalog.findAttachment(c.getPathInt("id")), c.getFormInt("Expires", 0)
	if file == nil || c.FormValue("Signature") != signDownload(file.getID(), expiresAt) || s.now().Unix() > int64(expiresAt) {
		return respondStatus(http.StatusForbidden)
	}
	body := s.downloads.Body
	if body == BodyHTML {
		return respondLoginPage()
	}
	return http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		content := s.getPDF(file)
		writer.Header().Set("Content-Type", "application/pdf")
		writer.Header().Set("Content-Disposition", fmt.Sprintf("attachment; filename=%q", file.getFilename()))
		writer.Header().Set("Content-Length", strconv.Itoa(len(content)))
		// A write fails only if the client has disconnected.
		switch body {
		case BodyLarge:
			writeLargePDF(writer, content)
		case BodyTruncated:
			_, _ = writer.Write(content[:len(content)/2])
			_ = http.NewResponseController(writer).Flush()
			panic(http.ErrAbortHandler)
		default:
			_, _ = writer.Write(content)
		}
	})
}

// writeLargePDF inserts whitespace before the final startxref keyword, which moves no object.
func writeLargePDF(writer http.ResponseWriter, content []byte) {
	writer.Header().Set("Content-Length", strconv.Itoa(LargePDFBytes))
	trailerOffset := bytes.LastIndex(content, []byte("startxref"))
	padding := bytes.Repeat([]byte("\n"), 64<<10)
	_, err := writer.Write(content[:trailerOffset])
	for remaining := LargePDFBytes - len(content); remaining > 0 && err == nil; remaining -= len(padding) {
		_, err = writer.Write(padding[:min(remaining, len(padding))])
	}
	_, _ = writer.Write(content[trailerOffset:])
}
