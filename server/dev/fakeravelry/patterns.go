package fakeravelry

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
)

var currencySymbols = map[string]string{"USD": "$", "JPY": "¥"}

func (s *Server) registerPatternRoutes() {
	s.handleAPI("GET /patterns/search.json", s.searchPatterns)
	s.handleAPI("GET /patterns/{id}.json", func(c *call) http.Handler {
		return respondRecord("pattern", s.catalog.findPattern(c.getPathValue("id")), func(p *pattern) object { return s.renderPattern(c.user, p) })
	})
	s.handleAPI("GET /patterns.json", func(c *call) http.Handler {
		return respondBatch(c, "patterns", s.catalog.findPattern, func(p *pattern) object { return s.renderPattern(c.user, p) })
	})
}

func (p *pattern) isFree() bool {
	return p.PDF == pdfFree || p.PDF == pdfExternal
}

// renderPatternRow has no craft, category, weight or yardage, as on Ravelry.
func (s *Server) renderPatternRow(p *pattern) object {
	author := s.renderDesigner(p.author)
	return object{
		"id": p.ID, "name": p.Name, "permalink": p.Permalink, "free": p.isFree(), "first_photo": s.renderFirstPhoto(p.Photos),
		"designer": author, "pattern_author": author, "pattern_sources": []object{renderPatternSource(p.author)}, "personal_attributes": nil,
	}
}

func (s *Server) renderPattern(viewer *user, p *pattern) object {
	craftName := patternCraftNames[p.CraftID]
	rendered := object{
		"id": p.ID, "name": p.Name, "permalink": p.Permalink, "sizes_available": formatSizeList(p.Sizes),
		"notes": p.notes, "notes_html": renderMarkdown(p.notes),
		"created_at": formatTimestamp(p.createdAt), "updated_at": formatTimestamp(p.createdAt.Add(seedTime.Sub(p.createdAt) / 3)),
		"generally_available": formatTimestamp(p.createdAt), "published": p.createdAt.Format("2006/01") + "/01",
		"rating_average": p.Rating, "rating_count": p.ProjectCount / 3, "difficulty_average": p.Difficulty, "difficulty_count": p.ProjectCount * 3 / 10,
		"projects_count": p.ProjectCount, "favorites_count": p.favoriteCount, "queued_projects_count": p.favoriteCount / 6, "comments_count": p.ProjectCount / 25,
		"craft":                object{"id": p.CraftID, "name": craftName, "permalink": buildPermalink(craftName)},
		"pattern_categories":   []object{renderCategoryChain(p.category)},
		"pattern_type":         object{"clothing": true, "id": p.category.parent.id, "name": p.category.parent.Name, "permalink": p.category.parent.Permalink},
		"pattern_author":       s.renderDesignerProfile(p.author),
		"pattern_needle_sizes": mapSlice(p.needles, func(needle needleSize) object { return renderNeedle(needle, p.CraftID == craftCrochet) }),
		"pattern_attributes": mapSlice(slices.Concat(p.Fits, p.attributes), func(permalink string) object {
			return object{"id": hashText(permalink) % 400, "permalink": permalink}
		}),
		"printings":           []object{{"primary_source": true, "pattern_source": renderPatternSourceSummary(p.author)}},
		"languages":           mapSlice(p.Languages, s.renderLanguage),
		"packs":               mapSlice(p.Yarns, func(name string) object { return s.renderSuggestedPack(p, s.catalog.findYarnByName(name)) }),
		"personal_attributes": s.renderPersonalAttributes(viewer, p),
		"photos": mapSlice(p.Photos, func(item photo) object {
			return mergeObjects(s.renderPhoto(item), object{"flickr_url": nil, "shelved_url": s.buildShelvedURL(item), "copyright_holder": p.Designer})
		}),
	}
	s.setGaugeFields(rendered, p)
	setYardageFields(rendered, p)
	s.setDownloadFields(rendered, viewer, p)
	return rendered
}

func (s *Server) setGaugeFields(rendered object, p *pattern) {
	mergeObjects(rendered, object{"gauge": nil, "row_gauge": nil, "gauge_divisor": nil, "gauge_pattern": "", "gauge_description": "", "yarn_weight_description": nil})
	weight := s.catalog.findWeight(p.Weight)
	if weight == nil {
		return
	}
	stitch, rowGauge := "stockinette stitch", weight.Gauge*4/3
	if p.CraftID == craftCrochet {
		stitch = "single crochet"
	}
	mergeObjects(rendered, object{
		"gauge": weight.Gauge, "row_gauge": rowGauge, "gauge_divisor": 4, "gauge_pattern": stitch,
		"gauge_description": fmt.Sprintf("%d stitches and %d rows = 4 inches in %s", weight.Gauge, rowGauge, stitch),
		"yarn_weight":       renderWeight(weight), "yarn_weight_description": weight.Name,
	})
	if weight.WPI != "" {
		rendered["yarn_weight_description"] = fmt.Sprintf("%s (%s wpi)", weight.Name, weight.WPI)
	}
}

func setYardageFields(rendered object, p *pattern) {
	mergeObjects(rendered, object{"yardage": nil, "yardage_max": nil, "yardage_description": " yards"})
	if len(p.Yardages) > 0 {
		rendered["yardage"], rendered["yardage_description"] = p.Yardages[0], fmt.Sprintf("%d yards", p.Yardages[0])
	}
	if len(p.Yardages) > 1 {
		maximum := slices.Max(p.Yardages)
		rendered["yardage_max"], rendered["yardage_description"] = maximum, fmt.Sprintf("%d - %d yards", p.Yardages[0], maximum)
	}
}

func (s *Server) setDownloadFields(rendered object, viewer *user, p *pattern) {
	mergeObjects(rendered, object{
		"free": p.isFree(), "downloadable": p.PDF != pdfNone, "ravelry_download": p.hasRavelryPDF(), "download_location": nil,
		"pdf_in_library": false, "volumes_in_library": []int{}, "pdf_url": "", "url": "",
		"product_id": nil, "price": nil, "currency": nil, "currency_symbol": nil,
	})
	switch p.PDF {
	case pdfFree:
		rendered["product_id"] = p.ID
		rendered["download_location"] = object{"type": "ravelry", "free": true, "url": fmt.Sprintf("%s/dls/%d/%d", s.URL(), p.author.id, p.ID)}
	case pdfPaid:
		mergeObjects(rendered, object{"product_id": p.ID, "price": p.Price, "currency": p.Currency, "currency_symbol": currencySymbols[p.Currency]})
		rendered["download_location"] = object{"type": "ravelry", "free": false, "url": fmt.Sprintf("%s/purchase/%s/%d", s.URL(), p.author.user.Username, p.ID)}
	case pdfExternal:
		rendered["url"] = p.author.buildSiteURL() + "/patterns/" + p.Permalink
		rendered["download_location"] = object{"type": "external", "free": true, "url": rendered["url"]}
	}
	if owned := s.getAccount(viewer).findVolume(p); owned != nil {
		rendered["pdf_in_library"], rendered["volumes_in_library"] = owned.hasDownloads(), []int{owned.id}
	}
}

func (p *pattern) hasRavelryPDF() bool {
	return p.PDF == pdfFree || p.PDF == pdfPaid
}

// renderPack returns a pack whose quantities are all null.
func (s *Server) renderPack(id int, y *yarn) object {
	rendered := object{"id": id, "prefer_metric_weight": true, "prefer_metric_length": false}
	setNullFields(rendered, `primary_pack_id project_id skeins stash_id total_grams total_meters total_ounces total_yards colorway shop_name
		quantity_description personal_name dye_lot color_family_id grams_per_skein yards_per_skein meters_per_skein ounces_per_skein shop_id
		thread_size yarn_id yarn_name`)
	if y != nil {
		rendered["yarn_id"], rendered["yarn_name"] = y.ID, y.getFullName()
	}
	return rendered
}

func (s *Server) renderSuggestedPack(p *pattern, y *yarn) object {
	rendered := s.renderPack(p.ID*1000+y.ID%1000, y)
	rendered["yarn"] = object{"id": y.ID, "name": y.Name, "permalink": y.Permalink, "yarn_company_name": y.company.Name, "yarn_company_id": y.company.id}
	s.setWeight(rendered, "yarn_weight", y.Weight)
	return rendered
}

// setNullFields sets each of the space-delimited keys to null.
func setNullFields(rendered object, keys string) {
	for key := range strings.FieldsSeq(keys) {
		rendered[key] = nil
	}
}
