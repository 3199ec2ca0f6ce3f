package fakeravelry

import (
	"cmp"
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"time"
)

var (
	projectStatusNames = map[int]string{1: "In progress", 2: "Finished", 3: "Hibernating", 4: "Frogged"}
	projectCraftNames  = map[int]string{1: "Crochet", 2: "Knitting", 5: "Weaving", 6: "Machine Knitting", 7: "Loom Knitting"}
)

type project struct {
	ID        int
	Owner     *user
	Name      string
	Permalink string
	StatusID  int
	CraftID   int
	Progress  int
	PatternID int
	// Started and Completed are "YYYY-MM-DD", "YYYY-MM" or empty.
	Started   string
	Completed string
	Notes     string
	Photos    []photo
	CreatedAt time.Time
	UpdatedAt time.Time
}

// projectState holds the projects of all members.
type projectState struct {
	projects []*project
	uploadState
}

// ProjectEdit is a change that a member makes on the website.
type ProjectEdit struct {
	ProjectID int `json:"projectId"`
	// Fields has the names and values of an API update.
	Fields map[string]any `json:"fields"`
}

func (s *Server) registerProjectRoutes() {
	s.handleAPI("GET /projects/{username}/list.json", s.listProjects)
	s.handleAPI("POST /projects/{username}/create.json", s.createProject)
	s.handleAPI("GET /projects/{username}/{id}.json", s.showProject)
	s.handleAPI("POST /projects/{username}/{id}.json", s.requireOwnProject(s.updateProject))
	s.handleAPI("DELETE /projects/{username}/{id}.json", s.requireOwnProject(s.deleteProject))
	s.handleAPI("GET /patterns/{id}/projects.json", s.listPatternProjects)
	handleControl(s, "edit-project", func(edit ProjectEdit) (any, error) { return nil, s.editProject(edit) })
	s.registerUploadRoutes()
}

// EditProject changes a project as the website would.
func (s *Server) EditProject(edit ProjectEdit) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.editProject(edit)
}

func (s *Server) editProject(edit ProjectEdit) error {
	target := s.findProject(func(p *project) bool { return p.ID == edit.ProjectID })
	if target == nil {
		return fmt.Errorf("projectId %d is unknown", edit.ProjectID)
	}
	s.applyProjectFields(target, edit.Fields)
	return nil
}

func (s *Server) findProject(isMatch func(*project) bool) *project {
	projects := s.projects().projects
	if index := slices.IndexFunc(projects, isMatch); index >= 0 {
		return projects[index]
	}
	return nil
}

// findPathProject ignores the username if the path has a numeric id, as Ravelry does.
func (s *Server) findPathProject(c *call) *project {
	id, permalink, owner := c.getPathInt("id"), c.getPathValue("id"), s.catalog.findUser(c.getPathValue("username"))
	return s.findProject(func(p *project) bool { return p.ID == id || (id == 0 && p.Owner == owner && p.Permalink == permalink) })
}

func (s *Server) requireOwnProject(handler func(*call, *project) http.Handler) routeHandler {
	return func(c *call) http.Handler {
		target := s.findPathProject(c)
		switch {
		case target == nil:
			return respondStatus(http.StatusNotFound)
		case target.Owner != c.user:
			return respondStatus(http.StatusForbidden)
		default:
			return handler(c, target)
		}
	}
}

func (s *Server) listProjects(c *call) http.Handler {
	owner := s.catalog.findUser(c.getPathValue("username"))
	if owner == nil {
		return respondStatus(http.StatusNotFound)
	}
	matches := filterSlice(s.projects().projects, func(p *project) bool { return p.Owner == owner })
	slices.SortFunc(matches, func(a, b *project) int { return cmp.Or(a.CreatedAt.Compare(b.CreatedAt), a.ID-b.ID) })
	if c.FormValue("sort") == "created_" {
		slices.Reverse(matches)
	}
	page, paginator := paginate(c, matches, len(matches))
	return respondJSON(object{"projects": mapSlice(page, s.renderProjectRow), "paginator": paginator})
}

func (s *Server) listPatternProjects(c *call) http.Handler {
	patternID := c.getPathInt("id")
	if s.catalog.patternsByID[patternID] == nil {
		return respondStatus(http.StatusNotFound)
	}
	matches := filterSlice(s.projects().projects, func(p *project) bool {
		return p.PatternID == patternID && (len(p.Photos) > 0 || c.FormValue("photoless") == "1")
	})
	page, paginator := paginate(c, matches, 100)
	rows := mapSlice(page, func(p *project) object {
		row := s.renderProjectRow(p)
		row["user"] = s.renderUser(p.Owner)
		return row
	})
	return respondJSON(object{"projects": rows, "paginator": paginator})
}

func (s *Server) showProject(c *call) http.Handler {
	target := s.findPathProject(c)
	if target == nil {
		return respondStatus(http.StatusNotFound)
	}
	s.advancePhotoJobs(target)
	return s.respondProject(target)
}

func (s *Server) createProject(c *call) http.Handler {
	fields, err := c.decodeFields()
	if err != nil {
		return respondStatus(http.StatusBadRequest)
	}
	if s.catalog.findUser(c.getPathValue("username")) != c.user {
		return respondStatus(http.StatusForbidden)
	}
	created := &project{ID: s.allocateID(), Owner: c.user, CreatedAt: s.now()}
	s.applyProjectFields(created, fields)
	created.Permalink = cmp.Or(buildPermalink(created.Name), "project") + "-" + strconv.Itoa(created.ID-firstCreatedID)
	s.projects().projects = append(s.projects().projects, created)
	return s.respondProject(created)
}

func (s *Server) updateProject(c *call, target *project) http.Handler {
	fields, err := c.decodeFields()
	if err != nil {
		return respondStatus(http.StatusBadRequest)
	}
	s.applyProjectFields(target, fields)
	return s.respondProject(target)
}

func (s *Server) deleteProject(_ *call, target *project) http.Handler {
	s.projects().projects = slices.DeleteFunc(s.projects().projects, func(p *project) bool { return p == target })
	return s.respondProject(target)
}

func (s *Server) applyProjectFields(target *project, fields object) {
	textFields := map[string]*string{"name": &target.Name, "notes": &target.Notes, "started": &target.Started, "completed": &target.Completed}
	numberFields := map[string]*int{
		"project_status_id": &target.StatusID, "craft_id": &target.CraftID, "progress": &target.Progress, "pattern_id": &target.PatternID,
	}
	for name, value := range fields {
		if field := textFields[name]; field != nil {
			*field, _ = value.(string)
		}
		if field := numberFields[name]; field != nil {
			*field = convertToInt(value)
		}
	}
	target.UpdatedAt = s.now()
}

func (s *Server) renderProjectRow(p *project) object {
	row := object{
		"id": p.ID, "name": nullIfZero(p.Name), "permalink": p.Permalink, "user_id": p.Owner.ID,
		"craft_id": nullIfZero(p.CraftID), "craft_name": nullIfZero(projectCraftNames[p.CraftID]),
		"project_status_id": nullIfZero(p.StatusID), "status_name": nullIfZero(projectStatusNames[p.StatusID]),
		"progress": nullIfZero(p.Progress), "pattern_id": nullIfZero(p.PatternID), "pattern_name": nil,
		"first_photo": s.renderFirstPhoto(p.Photos), "photos_count": len(p.Photos), "tag_names": []string{},
		"comments_count": 0, "favorites_count": p.ID % 17, "made_for": "", "size": "", "rating": nil,
		"links":      object{"self": object{"href": fmt.Sprintf("%s/projects/%s/%s", s.config.PublicURL, p.Owner.Username, p.Permalink)}},
		"created_at": formatTimestamp(p.CreatedAt), "updated_at": formatTimestamp(p.UpdatedAt),
		"project_status_changed": formatTimestamp(p.UpdatedAt),
	}
	if linked := s.catalog.patternsByID[p.PatternID]; linked != nil {
		row["pattern_name"] = linked.Name
	}
	for name, date := range map[string]string{"started": p.Started, "completed": p.Completed} {
		isMonthOnly := len(date) == len("YYYY-MM")
		if isMonthOnly {
			date += "-01"
		}
		row[name], row[name+"_day_set"] = nullIfZero(strings.ReplaceAll(date, "-", "/")), date != "" && !isMonthOnly
	}
	return row
}

func (s *Server) respondProject(p *project) http.Handler {
	full := s.renderProjectRow(p)
	delete(full, "first_photo")
	full["notes"], full["notes_html"] = nullIfZero(p.Notes), nullIfZero(renderMarkdown(p.Notes))
	full["photos"], full["user"] = mapSlice(p.Photos, s.renderPhoto), s.renderUser(p.Owner)
	full["packs"], full["needle_sizes"] = []object{}, []object{}
	return respondJSON(object{"project": full})
}
