package fakeravelry

import (
	"hash/crc32"
	"strings"
)

// hashText derives a stable number for the fields of a payload that no client interprets.
func hashText(text string) int {
	return int(crc32.ChecksumIEEE([]byte(text)))
}

func (d *designer) buildSiteURL() string {
	return "https://" + buildPermalink(d.user.Username) + ".example"
}

func (d *designer) renderSummary() object {
	return object{"id": d.id, "name": d.name, "permalink": buildPermalink(d.name), "patterns_count": d.patternCount, "favorites_count": hashText(d.name) % 9000}
}

func (s *Server) renderDesigner(d *designer) object {
	return mergeObjects(d.renderSummary(), object{"crochet_pattern_count": 0, "knitting_pattern_count": d.patternCount, "users": []object{s.renderUser(d.user)}})
}

func (s *Server) renderDesignerProfile(d *designer) object {
	biographyHTML := renderMarkdown(d.biography)
	firstName, _, _ := strings.Cut(d.name, " ")
	profile := mergeObjects(s.renderUser(d.user), object{
		"fave_colors": "", "fave_curse": "", "first_name": firstName, "location": "", "pattern_author": d.renderSummary(),
		"about_me": d.biography, "about_me_html": biographyHTML,
		"user_sites": []object{{
			"id": hashText(d.user.Username) % 900_000, "username": d.user.Username, "url": d.buildSiteURL(),
			"social_site": object{"id": 1, "name": "Website", "favicon_url": d.buildSiteURL() + "/favicon.png", "active": true},
		}},
	})
	return mergeObjects(s.renderDesigner(d), object{"notes": d.biography, "notes_html": biographyHTML, "users": []object{profile}})
}

func renderPatternSourceSummary(d *designer) object {
	name := d.name + "'s Ravelry Store"
	return object{
		"id": d.id + 100_000, "name": name, "permalink": buildPermalink(name), "author": d.name, "patterns_count": d.patternCount, "url": d.buildSiteURL(),
		"amazon_rating": nil, "amazon_url": nil, "list_price": nil, "price": nil, "out_of_print": false, "shelf_image_path": nil,
	}
}

// renderPatternSource returns the long form in search rows, which is most of a row's size.
func renderPatternSource(d *designer) object {
	hash := hashText(d.name)
	createdAt := seedTime.AddDate(-8, 0, -hash%2000)
	rendered := mergeObjects(renderPatternSourceSummary(d), object{
		"author_pattern_author_id": d.id, "author_surname": d.name, "store_id": hash % 90_000, "pattern_source_type_id": 7,
		"created_at": formatTimestamp(createdAt), "updated_at": formatTimestamp(seedTime.AddDate(0, 0, -hash%300)),
		"last_pattern_edit": formatTimestamp(seedTime.AddDate(0, 0, -hash%70)), "lock_version": hash % 700,
		"popularity": float64(hash%100_000) / 37, "popularity_rank": hash % 5000, "favorites_count": hash % 400,
		"approved_patterns_count": d.patternCount, "designer_users_count": d.patternCount, "keywords": "", "notes": "", "label": "",
		"photos_permitted": false, "completed": false, "has_photo": false, "fulfilled_by_ravelry": false, "periodical": false,
		"stickies_count": 0, "designer_pending_patterns_count": 0, "pending_patterns_count": 0, "flaggings_count": 0, "editorships_count": 1,
		"publication_day_set": 0, "publication_date_set": 0,
	})
	setNullFields(rendered, `first_photo_id amazon_updated_at amazon_reviews shelf_image_size publication_sort_order issue medium_image_url isbn_13
		publisher_id large_image_url source_group_id book_binding asin small_image_url publication_year publication_date link_id amazon_sales_rank work_id`)
	return rendered
}
