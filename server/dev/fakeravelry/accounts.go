package fakeravelry

import (
	"slices"
	"time"
)

// account holds the library, the queue and the favorites of one member.
type account struct {
	volumes []*volume
	queue   []*queueEntry
	// favoritePatterns is ordered newest first.
	favoritePatterns  []*pattern
	bookmarks         []*bookmark
	downloadLinkTimes []time.Time
}

type volume struct {
	id        int
	pattern   *pattern
	createdAt time.Time
}

type queueEntry struct {
	id int
	// pattern is nil for an entry that has only a name.
	pattern     *pattern
	name, notes string
	createdAt   time.Time
}

// getAccount seeds the member's account at its first use.
func (s *Server) getAccount(member *user) *account {
	if s.accounts[member] == nil {
		s.accounts[member] = s.seedAccount(member)
	}
	return s.accounts[member]
}

func (s *Server) seedAccount(member *user) *account {
	seeded := &account{}
	listPatterns := func(ids ...int) []*pattern {
		return mapSlice(ids, func(id int) *pattern { return s.catalog.patternsByID[id] })
	}
	var owned, queued []*pattern
	switch member.Username {
	case typicalUsername:
		owned = slices.Concat(listPatterns(102, 113, 105, 111), s.catalog.patterns[20:28])
		queued = listPatterns(110, 114, 104, 108, 109)
		seeded.favoritePatterns = s.catalog.patterns[:28]
	case largeUsername:
		owned, queued = s.catalog.patterns[60:360], s.catalog.patterns[100:220]
		seeded.favoritePatterns = s.catalog.patterns
	}
	for index, p := range owned {
		seeded.volumes = append(seeded.volumes, &volume{id: member.ID*1000 + index + 1, pattern: p, createdAt: seedTime.AddDate(0, 0, -9*index)})
	}
	for index, p := range queued {
		seeded.queue = append(seeded.queue, &queueEntry{id: member.ID*1000 + index + 501, pattern: p, name: p.Name, createdAt: seedTime.AddDate(0, 0, -index)})
	}
	if member.Username == typicalUsername {
		seeded.queue[0].notes = "For Dad, before the first snow."
		seeded.queue = append(seeded.queue, &queueEntry{id: member.ID*1000 + 506, name: "Something for the new baby", createdAt: seedTime})
	}
	return seeded
}

func (a *account) findVolume(p *pattern) *volume {
	return findItem(a.volumes, func(v *volume) bool { return v.pattern == p })
}

const bookmarkIDsPerUser = 10_000

// getFirstBookmarkID returns the id of the member's newest favorite; the others follow in sequence.
func getFirstBookmarkID(member *user) int {
	return member.ID*bookmarkIDsPerUser + 1
}

func (s *Server) renderPersonalAttributes(viewer *user, p *pattern) object {
	a := s.getAccount(viewer)
	rendered := object{
		"favorited": false, "bookmark_id": nil, "in_library": a.findVolume(p) != nil,
		"queued": slices.ContainsFunc(a.queue, func(entry *queueEntry) bool { return entry.pattern == p }),
	}
	if index := slices.Index(a.favoritePatterns, p); index >= 0 {
		rendered["favorited"], rendered["bookmark_id"] = true, getFirstBookmarkID(viewer)+index
	}
	return rendered
}
