package fakeravelry

import (
	"net/http"
	"slices"
	"strings"
)

const maxFavoritesPageSize = 100

var (
	bundleNames      = []string{"Xmas", "Sweaters someday", "One-skein gifts", "Travel knitting"}
	bookmarkTagLists = []string{"gift colorwork", "someday", "gift quick", "", "Colorwork winter", "stashbuster", ""}
	bookmarkComments = []string{"Make this one for Mum.", "", "", "Try it in the sea glass merino.", ""}

	// oversizedTagList has more tags, and a longer tag, than the app allows.
	oversizedTagList = `gift winter quick colorwork stranded ribbed cozy warm soft wool merino classic modern unisex family holiday weekend
		travel beginner chart seamless favorite next maybe an-unreasonably-long-tag-that-somebody-typed-on-the-website-years-ago`
)

type bookmark struct {
	id, itemID, bundleIndex    int
	itemType, comment, tagList string
	renderItem                 func() object
	photos                     []photo
}

// getBookmarks seeds the member's favorites, newest first, at their first use.
func (s *Server) getBookmarks(member *user) []*bookmark {
	a := s.getAccount(member)
	if a.bookmarks != nil || len(a.favoritePatterns) == 0 {
		return a.bookmarks
	}
	add := func(itemType string, itemID int, photos []photo, renderItem func() object) {
		index := len(a.bookmarks)
		a.bookmarks = append(a.bookmarks, &bookmark{
			id: getFirstBookmarkID(member) + index, itemType: itemType, itemID: itemID, photos: photos, renderItem: renderItem,
			// One favorite in five gets an index past bundleNames, and so is in no bundle.
			bundleIndex: index % (len(bundleNames) + 1),
			comment:     bookmarkComments[index/2%len(bookmarkComments)], tagList: bookmarkTagLists[index%len(bookmarkTagLists)],
		})
	}
	yarns, projects := s.catalog.yarns, filterSlice(s.projects().projects, func(p *project) bool { return p.Owner.Username != typicalUsername })
	if member.Username == typicalUsername {
		yarns = yarns[:6]
		projects = pickItems(newRandom(5), filterSlice(projects, func(p *project) bool { return p.ID >= firstGalleryProjectID && len(p.Photos) > 0 }), 3)
	}
	for _, p := range a.favoritePatterns {
		add("pattern", p.ID, p.Photos, func() object { return s.renderPatternRow(p) })
	}
	for _, y := range yarns {
		add("yarn", y.ID, y.photos, func() object { return s.renderYarnRow(y) })
	}
	for _, p := range projects {
		add("project", p.ID, nil, func() object { return mergeObjects(s.renderProjectRow(p), object{"user": s.renderUser(p.Owner)}) })
	}
	author, company, entry := s.catalog.patterns[0].author, s.catalog.companies[0], s.catalog.stashes[largeUsername][0]
	add("designer", author.id, nil, func() object { return s.renderDesigner(author) })
	add("yarnbrand", company.id, nil, func() object { return renderCompany(company) })
	add("stash", entry.id, nil, func() object { return s.renderStashRow(entry) })
	a.bookmarks[11].tagList = strings.Join(strings.Fields(oversizedTagList), " ")
	return a.bookmarks
}

func (s *Server) registerFavoriteRoutes() {
	s.handleFavorites("GET /people/{username}/favorites/list.json", listFavorites)
	s.handleFavorites("GET /people/{username}/bundles/list.json", func(c *call, bookmarks []*bookmark) http.Handler {
		bundles := filterSlice(listBundles(c.user, bookmarks), func(group *bundle) bool { return matchesQuery(group.name, c.FormValue("query")) })
		return respondList(c, "bundles", bundles, 25, s.renderBundleRow)
	})
	s.handleFavorites("GET /people/{username}/bundles/{id}.json", func(c *call, bookmarks []*bookmark) http.Handler {
		return respondRecord("bundle", findItem(listBundles(c.user, bookmarks), func(group *bundle) bool { return group.id == c.getPathInt("id") }), s.renderBundle)
	})
}

func (s *Server) handleFavorites(route string, handler func(c *call, bookmarks []*bookmark) http.Handler) {
	s.handleAPI(route, s.withOwnAccount(func(c *call, _ *account) http.Handler {
		if c.getFormInt("page_size", 0) > maxFavoritesPageSize {
			return respondStatus(http.StatusBadRequest)
		}
		return handler(c, s.getBookmarks(c.user))
	}))
}

func listFavorites(c *call, bookmarks []*bookmark) http.Handler {
	types := strings.Fields(c.FormValue("types"))
	return respondList(c, "favorites", filterSlice(bookmarks, func(b *bookmark) bool {
		return (len(types) == 0 || slices.Contains(types, b.itemType)) &&
			matchesExpression(c.FormValue("tag"), strings.Fields(b.tagList)) && matchesQuery(b.comment+" "+b.tagList, c.FormValue("query"))
	}), 25, renderBookmark)
}

func renderBookmark(b *bookmark) object {
	return object{
		"id": b.id, "type": b.itemType, "favorited": b.renderItem(), "comment": b.comment, "tag_list": nullIfZero(b.tagList),
		"created_at": formatTimestamp(seedTime.AddDate(0, 0, -(b.id % bookmarkIDsPerUser))),
	}
}

type bundle struct {
	id        int
	name      string
	bookmarks []*bookmark
}

func listBundles(member *user, bookmarks []*bookmark) []*bundle {
	var bundles []*bundle
	for index, name := range bundleNames {
		if bundled := filterSlice(bookmarks, func(b *bookmark) bool { return b.bundleIndex == index }); len(bundled) > 0 {
			bundles = append(bundles, &bundle{id: member.ID*10 + index + 1, name: name, bookmarks: bundled})
		}
	}
	return bundles
}

func (s *Server) renderBundleRow(group *bundle) object {
	return object{
		"id": group.id, "name": group.name, "notes": nil, "bundled_items_count": len(group.bookmarks),
		"first_photo": s.renderFirstPhoto(group.bookmarks[0].photos), "bundle_cover": nil,
	}
}

func (s *Server) renderBundle(group *bundle) object {
	return mergeObjects(s.renderBundleRow(group), object{"bundled_items": mapSlice(group.bookmarks, func(b *bookmark) object {
		return object{"id": b.id + 50_000_000, "item_id": b.itemID, "item_type": b.itemType, "bookmark": renderBookmark(b)}
	})})
}
