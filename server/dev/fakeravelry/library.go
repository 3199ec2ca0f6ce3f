package fakeravelry

import (
	"cmp"
	"net/http"
	"time"
)

const dailyDownloadLinkLimit = 100

var volumeSortOrders = sortOrders[*volume]{
	"title":     func(a, b *volume) int { return cmp.Compare(a.pattern.Name, b.pattern.Name) },
	"author":    func(a, b *volume) int { return cmp.Compare(a.pattern.Designer, b.pattern.Designer) },
	"added":     func(a, b *volume) int { return a.createdAt.Compare(b.createdAt) },
	"published": func(a, b *volume) int { return a.pattern.createdAt.Compare(b.pattern.createdAt) },
}

var languageCodesByFileLabel = map[string]string{"English": "en", "Deutsch": "de"}

func (s *Server) registerLibraryRoutes() {
	s.handleAPI("GET /people/{username}/library/search.json", s.withOwnAccount(s.searchLibrary))
	s.handleAPI("GET /volumes/{id}.json", func(c *call) http.Handler {
		return respondRecord("volume", findItem(s.getAccount(c.user).volumes, func(v *volume) bool { return v.id == c.getPathInt("id") }), s.renderVolume)
	})
	s.handleAPI("POST /product_attachments/{id}/generate_download_link.json", s.generateDownloadLink)
}

// withOwnAccount answers 403 unless the path's username is the caller's.
func (s *Server) withOwnAccount(handler func(c *call, a *account) http.Handler) routeHandler {
	return func(c *call) http.Handler {
		if s.catalog.findUser(c.getPathValue("username")) != c.user {
			return respondStatus(http.StatusForbidden)
		}
		return handler(c, s.getAccount(c.user))
	}
}

func (s *Server) searchLibrary(c *call, a *account) http.Handler {
	volumes := filterSlice(a.volumes, func(v *volume) bool {
		types := []string{"pattern"}
		if v.hasDownloads() {
			types = append(types, "pdf")
		}
		return matchesExpression(c.FormValue("type"), types) && matchesQuery(v.pattern.Name+" "+v.pattern.Designer, c.FormValue("query"))
	})
	if !sortItems(volumes, c.FormValue("sort"), volumeSortOrders) {
		return respondStatus(http.StatusInternalServerError)
	}
	return respondList(c, "volumes", volumes, 100, s.renderVolumeRow)
}

func (s *Server) generateDownloadLink(c *call) http.Handler {
	file := s.catalog.findAttachment(c.getPathInt("id"))
	if file == nil {
		return respondStatus(http.StatusNotFound)
	}
	a := s.getAccount(c.user)
	if owned := a.findVolume(file.pattern); owned == nil || !owned.hasDownloads() || !c.grant.hasScope(scopeLibraryPDF) {
		return respondStatus(http.StatusForbidden)
	}
	a.downloadLinkTimes = filterSlice(a.downloadLinkTimes, func(issuedAt time.Time) bool { return s.now().Sub(issuedAt) < 24*time.Hour })
	if s.downloads.DailyLimitReached || len(a.downloadLinkTimes) >= dailyDownloadLinkLimit {
		return respondStatus(http.StatusTooManyRequests)
	}
	a.downloadLinkTimes = append(a.downloadLinkTimes, s.now())
	return respondJSON(object{"download_link": object{
		"url": s.buildSignedURL(file), "activated_at": formatTimestamp(s.now()), "expires_at": formatTimestamp(s.now().Add(signedURLLifetime)),
	}})
}

func (v *volume) hasDownloads() bool {
	return v.pattern.hasRavelryPDF()
}

// findCoverURL returns JSON null if photos is empty.
func (s *Server) findCoverURL(photos []photo, size string) any {
	if len(photos) == 0 {
		return nil
	}
	return s.buildPhotoURL(photos[0], size)
}

func (s *Server) renderVolumeRow(v *volume) object {
	return object{
		"id": v.id, "title": v.pattern.Name, "author_name": v.pattern.Designer, "pattern_id": v.pattern.ID, "pattern_source_id": nil,
		"patterns_count": 1, "has_downloads": v.hasDownloads(), "first_photo": s.renderFirstPhoto(v.pattern.Photos),
		"square_image_url": s.findCoverURL(v.pattern.Photos, "square"), "small_image_url": nil, "cover_image_url": nil, "cover_image_size": nil,
		"created_at": formatTimestamp(v.createdAt), "updated_at": formatTimestamp(v.createdAt),
	}
}

func (s *Server) renderVolume(v *volume) object {
	rendered := mergeObjects(s.renderVolumeRow(v), object{"volume_attachments": nil})
	if v.hasDownloads() {
		rendered["volume_attachments"] = mapSlice(v.pattern.listAttachments(), func(file *attachment) object {
			return object{
				"product_attachment_id": file.getID(), "filename": file.getFilename(), "bytes": len(s.getPDF(file)), "content_type": "application/pdf",
				"language_code": nullIfZero(languageCodesByFileLabel[file.getLabel()]), "notes": nil,
				"thumbnail_url": s.findCoverURL(v.pattern.Photos, "thumbnail"), "ravelry_download_url": s.URL() + "/account/login",
			}
		})
	}
	return rendered
}
