package fakeravelry

import (
	"fmt"
	"net/http"
	"strings"
)

// shortLinkTarget is the host in a short link's Location. A client reads it and never requests it.
const shortLinkTarget = "https://www.ravelry.com"

type webLink struct{ Text, URL string }

func respondWebPage(title, message string, links []webLink) http.Handler {
	return respondPage(pages.Lookup("web.html"), object{"Title": title, "Message": message, "Links": links})
}

func respondLoginPage() http.Handler {
	return respondWebPage("Log in", "Log in to the website to continue.", nil)
}

func (s *Server) registerWebRoutes() {
	s.handlePublic("GET /account/login", func(*call) http.Handler { return respondLoginPage() })
	s.handlePublic("GET /patterns/library/{id}", s.showPatternPage)
	s.handlePublic("GET /purchase/{store}/{id}", s.showPatternPage)
	for _, method := range []string{http.MethodGet, http.MethodHead} {
		s.handlePublic(method+" /ravel.me/{code}", s.redirectPatternLink)
		s.handlePublic(method+" /ravel.me/{username}/{code}", s.redirectProjectLink)
	}
	s.handleAPI("GET /search.json", s.searchAllRecords)
}

func (s *Server) showPatternPage(c *call) http.Handler {
	p := s.catalog.findPattern(c.getPathValue("id"))
	if p == nil {
		return respondStatus(http.StatusNotFound)
	}
	return respondWebPage(p.Name, "By "+p.Designer+". On Ravelry, this page shows the pattern and its checkout.", nil)
}

// redirectPatternLink sends the code "offsite" to a host that is not Ravelry's.
func (s *Server) redirectPatternLink(c *call) http.Handler {
	if c.getPathValue("code") == "offsite" {
		return respondRedirect("https://elsewhere.example/patterns/library/ember-star-beanie")
	}
	p := s.catalog.findPattern(c.getPathValue("code"))
	if p == nil {
		return respondStatus(http.StatusNotFound)
	}
	return respondRedirect(shortLinkTarget + "/patterns/library/" + p.Permalink)
}

func (s *Server) redirectProjectLink(c *call) http.Handler {
	owner := s.catalog.findUser(c.getPathValue("username"))
	target := findItem(s.projects().projects, func(p *project) bool {
		return p.Owner == owner && matchesKey(c.getPathValue("code"), p.ID, p.Permalink)
	})
	if target == nil {
		return respondStatus(http.StatusNotFound)
	}
	return respondRedirect(fmt.Sprintf("%s/projects/%s/%s", shortLinkTarget, owner.Username, target.Permalink))
}

func (s *Server) searchAllRecords(c *call) http.Handler {
	results := []object{}
	add := func(recordType string, id int, title, permalink, text string, photos []photo) {
		types, typeName := c.FormValue("types"), strings.ToLower(recordType)
		if (types != "" && !matchesQuery(types, recordType)) || !matchesQuery(text, c.FormValue("query")) || len(results) >= c.getFormInt("limit", 50) {
			return
		}
		results = append(results, object{
			"title": title, "caption": "", "type_name": typeName, "tiny_image_url": s.findCoverURL(photos, "square"), "image_url": s.findCoverURL(photos, "small"),
			"record": object{"type": recordType, "id": id, "permalink": permalink, "uri": fmt.Sprintf("/%ss/library/%s.json", typeName, permalink)},
		})
	}
	for _, y := range s.catalog.yarns {
		add("Yarn", y.ID, y.Name, y.Permalink, y.index.text, y.photos)
	}
	for _, p := range s.catalog.patterns {
		add("Pattern", p.ID, p.Name, p.Permalink, p.index.text, p.Photos)
	}
	return respondJSON(object{"results": results})
}
