package fakeravelry

import (
	"fmt"
	"net/http"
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
	s.handlePublic("GET /ravel.me/{code}", s.redirectPatternLink)
	s.handlePublic("GET /ravel.me/{username}/{code}", s.redirectProjectLink)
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
