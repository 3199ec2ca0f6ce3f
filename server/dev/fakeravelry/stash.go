package fakeravelry

import (
	"cmp"
	"fmt"
	"maps"
	"math"
	"net/http"
	"slices"
	"strings"
	"time"
)

// allocatedProjectID is the project of projects.json that holds the allocated part of a stash entry.
const allocatedProjectID = 5002

var stashStatusNames = map[int]string{1: "In stash", 2: "All used up", 3: "Will trade or sell", 4: "Traded, sold, gifted"}

var stashSortOrders = sortOrders[*stashEntry]{
	"recent":      nil,
	"alpha":       func(a, b *stashEntry) int { return cmp.Compare(a.Name, b.Name) },
	"weight":      func(a, b *stashEntry) int { return cmp.Compare(a.getWeightName(), b.getWeightName()) },
	"colorfamily": func(a, b *stashEntry) int { return cmp.Compare(a.Color, b.Color) },
	"yards":       func(a, b *stashEntry) int { return cmp.Compare(b.TotalYards, a.TotalYards) },
}

// stashEntry is an entry of stash.json or a generated one. A zero quantity is unknown.
type stashEntry struct {
	Name, YarnName, Color, Colorway, PersonalWeight, Notes string
	Skeins, TotalYards, TotalMeters, AllocatedYards        float64
	StatusID                                               int
	IsHandspun                                             bool

	id        int
	permalink string
	owner     *user
	yarn      *yarn
	createdAt time.Time
}

func (entry *stashEntry) getWeightName() string {
	if entry.yarn != nil {
		return entry.yarn.Weight
	}
	return entry.PersonalWeight
}

func (c *catalog) loadStashes(directory string) error {
	var named []*stashEntry
	if err := readSeedFile(directory, "stash.json", &named); err != nil {
		return err
	}
	// The typical member's DK yarn is only what stash.json names, so that stash fit is predictable.
	otherYarns := filterSlice(c.yarns, func(y *yarn) bool { return y.Weight != "" && !strings.Contains(y.Weight, "DK") })
	c.stashes = map[string][]*stashEntry{
		typicalUsername: c.completeStash(typicalUsername, 7001, append(named, c.generateStash(otherYarns, 28)...)),
		largeUsername:   c.completeStash(largeUsername, 20001, c.generateStash(c.yarns, 2000)),
	}
	return nil
}

func (c *catalog) generateStash(yarns []*yarn, count int) []*stashEntry {
	random, colors := newRandom(3), slices.Sorted(maps.Keys(c.Colorways))
	yarns = pickItems(random, yarns, len(yarns))
	entries := make([]*stashEntry, count)
	for index := range entries {
		y, color, skeins := yarns[index%len(yarns)], pickItem(random, colors), pickItem(random, []float64{0.5, 1, 1, 1, 2, 2, 3, 5})
		entries[index] = &stashEntry{
			YarnName: y.Name, Color: color + pickItem(random, []string{"", "", "-variegated"}), Colorway: pickItem(random, c.Colorways[color]),
			Skeins: skeins, TotalYards: skeins * float64(y.Yardage),
		}
	}
	return entries
}

func (c *catalog) completeStash(username string, firstID int, entries []*stashEntry) []*stashEntry {
	nameCounts := map[string]int{}
	for index, entry := range entries {
		entry.id, entry.owner, entry.yarn = firstID+index, c.findUser(username), c.findYarnByName(entry.YarnName)
		entry.Name, entry.StatusID = cmp.Or(entry.Name, entry.YarnName), cmp.Or(entry.StatusID, 1)
		entry.createdAt = seedTime.Add(-time.Duration(index) * 41 * time.Hour)
		entry.permalink = buildPermalink(entry.Name)
		nameCounts[entry.Name]++
		if count := nameCounts[entry.Name]; count > 1 {
			entry.permalink = fmt.Sprintf("%s-%d", entry.permalink, count)
		}
	}
	return entries
}

func (s *Server) registerStashRoutes() {
	s.handleAPI("GET /people/{username}/stash/list.json", s.withStash(func(c *call, entries []*stashEntry) http.Handler {
		page, _ := paginate(c, entries, 50)
		return respondJSON(object{"stash": mapSlice(page, s.renderStashRow), "paginator": nil})
	}))
	s.handleAPI("GET /people/{username}/stash/unified/list.json", s.withStash(s.listUnifiedStash))
	s.handleAPI("GET /people/{username}/stash/{id}.json", s.withStash(func(c *call, entries []*stashEntry) http.Handler {
		entry := findItem(entries, func(entry *stashEntry) bool { return matchesKey(c.getPathValue("id"), entry.id, entry.permalink) })
		if entry == nil {
			return respondStatus(http.StatusNotFound)
		}
		return respondJSON(object{"stash": s.renderStashEntry(entry), "user": s.renderUser(entry.owner)})
	}))
}

// withStash passes the sorted stash of the path's username. A stash is visible to all members.
func (s *Server) withStash(handler func(c *call, entries []*stashEntry) http.Handler) routeHandler {
	return func(c *call) http.Handler {
		owner := s.catalog.findUser(c.getPathValue("username"))
		if owner == nil {
			return respondStatus(http.StatusNotFound)
		}
		stash := s.catalog.stashes[owner.Username]
		entries := slices.Clone(stash[:min(len(stash), s.maxStashSize)])
		if !sortItems(entries, cmp.Or(c.FormValue("sort"), "alpha"), stashSortOrders) {
			return respondStatus(http.StatusInternalServerError)
		}
		return handler(c, entries)
	}
}

// listUnifiedStash has no paginator. A stash that is not empty ends with one row of spinning fiber.
func (s *Server) listUnifiedStash(c *call, entries []*stashEntry) http.Handler {
	if len(entries) > 0 {
		entries = append(entries, nil)
	}
	page, _ := paginate(c, entries, 50)
	return respondJSON(object{"unified_stash": mapSlice(page, func(entry *stashEntry) object {
		if entry == nil {
			return object{"fiber_stash": object{"id": 6001, "name": "Corriedale top", "permalink": "corriedale-top", "colorway_name": "Natural"}}
		}
		return object{"stash": s.renderUnifiedStashRow(entry)}
	})})
}

func (s *Server) renderStashRow(entry *stashEntry) object {
	rendered := object{
		"id": entry.id, "name": entry.Name, "permalink": entry.permalink, "colorway_name": entry.Colorway, "color_family_name": nil,
		"dye_lot": fmt.Sprint(hashText(entry.permalink) % 9000), "location": []string{"Cedar chest", "Hall closet", ""}[entry.id%3],
		"handspun": entry.IsHandspun, "has_photo": true, "tag_names": []string{}, "comments_count": 0, "favorites_count": 0,
		"stash_status": object{"id": entry.StatusID, "name": stashStatusNames[entry.StatusID]},
		"created_at":   formatTimestamp(entry.createdAt), "updated_at": formatTimestamp(entry.createdAt),
		"first_photo": s.renderFirstPhoto(buildYarnPhotos(entry.id, entry.Color, entry.owner)),
	}
	if entry.yarn != nil {
		rendered["yarn"] = s.renderYarnRow(entry.yarn)
	}
	return rendered
}

func (s *Server) renderUnifiedStashRow(entry *stashEntry) object {
	rendered := mergeObjects(s.renderStashRow(entry), object{
		"primary_pack": s.renderStashPacks(entry)[0], "yarn_weight_name": nullIfZero(entry.getWeightName()), "personal_yarn_weight": nil,
	})
	s.setWeight(rendered, "personal_yarn_weight", entry.PersonalWeight)
	return rendered
}

func (s *Server) renderStashEntry(entry *stashEntry) object {
	rendered := mergeObjects(s.renderUnifiedStashRow(entry), object{
		"packs": s.renderStashPacks(entry), "notes": nullIfZero(entry.Notes), "notes_html": nullIfZero(renderMarkdown(entry.Notes)),
		"photos": mapSlice(buildYarnPhotos(entry.id, entry.Color, entry.owner), s.renderPhoto),
	})
	delete(rendered, "primary_pack")
	delete(rendered, "first_photo")
	if entry.yarn != nil {
		rendered["yarn"] = s.renderYarn(entry.yarn)
	}
	return rendered
}

// renderStashPacks returns the total, the unallocated remainder and, if any, the allocation.
func (s *Server) renderStashPacks(entry *stashEntry) []object {
	primaryID := entry.id * 10
	renderShare := func(id int, share float64, role object) object {
		pack := mergeObjects(s.renderPack(id, entry.yarn), object{
			"stash_id": entry.id, "colorway": entry.Colorway, "skeins": nullIfZero(entry.Skeins * share),
			"total_yards":  nullIfZero(math.Round(entry.TotalYards * share)),
			"total_meters": nullIfZero(math.Round(cmp.Or(entry.TotalMeters, entry.TotalYards*metersPerYard) * share)),
		})
		if entry.yarn != nil {
			pack["yards_per_skein"], pack["grams_per_skein"] = nullIfZero(entry.yarn.Yardage), nullIfZero(entry.yarn.Grams)
			pack["total_grams"] = nullIfZero(entry.Skeins * share * float64(entry.yarn.Grams))
		}
		return mergeObjects(pack, role)
	}
	allocatedShare := entry.AllocatedYards / max(1, entry.TotalYards)
	packs := []object{renderShare(primaryID, 1, nil), renderShare(primaryID+1, 1-allocatedShare, object{"primary_pack_id": primaryID})}
	if allocatedShare > 0 {
		packs = append(packs, renderShare(primaryID+2, allocatedShare, object{"primary_pack_id": primaryID, "project_id": allocatedProjectID}))
	}
	return packs
}
