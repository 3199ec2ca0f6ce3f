package fakeravelry

import (
	"cmp"
	"net/http"
	"slices"
	"strconv"
)

func (s *Server) registerQueueRoutes() {
	s.handleAPI("GET /people/{username}/queue/list.json", s.withOwnAccount(s.listQueue))
	s.handleAPI("POST /people/{username}/queue/create.json", s.withOwnAccount(s.createQueueEntry))
	s.handleQueueEntry("POST /people/{username}/queue/{id}/reposition.json", func(a *account, entry *queueEntry, fields object) {
		a.moveQueueEntry(entry, convertToInt(fields["insert_at"]))
	})
	s.handleQueueEntry("DELETE /people/{username}/queue/{id}.json", func(a *account, entry *queueEntry, _ object) { a.removeQueueEntry(entry) })
}

// handleQueueEntry registers a route that applies change to one entry and returns that entry.
func (s *Server) handleQueueEntry(route string, change func(a *account, entry *queueEntry, fields object)) {
	s.handleAPI(route, s.withOwnAccount(func(c *call, a *account) http.Handler {
		fields, err := c.decodeFields()
		if err != nil {
			return respondStatus(http.StatusBadRequest)
		}
		entry := findItem(a.queue, func(entry *queueEntry) bool { return entry.id == c.getPathInt("id") })
		if entry == nil {
			return respondStatus(http.StatusNotFound)
		}
		change(a, entry, fields)
		return respondJSON(object{"queued_project": s.renderQueueEntry(a, entry)})
	}))
}

func (s *Server) listQueue(c *call, a *account) http.Handler {
	patternID := c.getFormInt("pattern_id", 0)
	entries := filterSlice(a.queue, func(entry *queueEntry) bool {
		return matchesQuery(entry.name, c.FormValue("query")) && (patternID == 0 || (entry.pattern != nil && entry.pattern.ID == patternID))
	})
	return respondList(c, "queued_projects", entries, 50, func(entry *queueEntry) object { return s.renderQueueEntry(a, entry) })
}

// createQueueEntry accepts a pattern that is already queued, so a repeated request duplicates it.
func (s *Server) createQueueEntry(c *call, a *account) http.Handler {
	fields, err := c.decodeFields()
	p := s.catalog.patternsByID[convertToInt(fields["pattern_id"])]
	if err != nil || p == nil {
		return respondStatus(http.StatusBadRequest)
	}
	entry := &queueEntry{id: s.allocateID(), pattern: p, name: p.Name, createdAt: s.now()}
	a.queue = append(a.queue, entry)
	return respondJSON(object{"queued_project": s.renderQueueEntry(a, entry)})
}

// moveQueueEntry gives entry the 1-based position. A position below 1 changes nothing.
func (a *account) moveQueueEntry(entry *queueEntry, position int) {
	if position >= 1 {
		a.removeQueueEntry(entry)
		a.queue = slices.Insert(a.queue, min(position-1, len(a.queue)), entry)
	}
}

func (a *account) removeQueueEntry(entry *queueEntry) {
	a.queue = slices.DeleteFunc(a.queue, func(other *queueEntry) bool { return other == entry })
}

// renderQueueEntry writes ids as strings, which is how Ravelry's documentation types them.
func (s *Server) renderQueueEntry(a *account, entry *queueEntry) object {
	rendered := object{
		"id": strconv.Itoa(entry.id), "name": entry.name, "pattern_name": entry.name, "short_pattern_name": entry.name, "notes": entry.notes,
		"position_in_queue": cmp.Or(slices.Index(a.queue, entry)+1, 1), "created_at": formatTimestamp(entry.createdAt), "yarn_name": "",
	}
	setNullFields(rendered, "pattern_id yarn_id skeins best_photo")
	if p := entry.pattern; p != nil {
		mergeObjects(rendered, object{"pattern_id": strconv.Itoa(p.ID), "pattern_name": p.Name + " by " + p.Designer, "best_photo": s.renderFirstPhoto(p.Photos)})
	}
	return rendered
}
